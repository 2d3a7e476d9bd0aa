import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon, type IconName } from '../../components/Icon';
import { PlayButton } from '../../components/PlayButton';
import { CaptionedProgress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { JUMP_WORD_COUNT, type SpeedSession } from '../../stores/playback/SpeedSession';
import { setSetting, useSetting } from '../../stores/settings';
import { useTheme } from '../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

function ReadingProgress({ session }: { session: SpeedSession }): ReactElement {
  const percentage = useStore(session.state, ({ status, position }) =>
    status === 'finished' ? 100 : Math.floor((100 * (position?.wordIndex ?? 0)) / session.wordCount),
  );
  return <CaptionedProgress label="Read" fraction={percentage / 100} caption={`${percentage}%`} />;
}

function SideButton({
  icon,
  text,
  color,
  ...props
}: TouchableProps & { icon: IconName; text: string; color: string }): ReactElement {
  return (
    <Touchable {...props} style={styles.sideButton}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </Touchable>
  );
}

export function TransportControls({ session }: { session: SpeedSession }): ReactElement {
  const { colors } = useTheme();
  const status = useStore(session.state, (state) => state.status);
  const hasFixation = useSetting('fixation');
  return (
    <View style={styles.controls}>
      <ReadingProgress session={session} />
      <View style={styles.buttons}>
        <SideButton
          aria-label={`Back ${JUMP_WORD_COUNT} words`}
          icon="arrow-undo-outline"
          text={`${JUMP_WORD_COUNT} words`}
          color={colors.text}
          onPress={() => session.jumpBack()}
        />
        <PlayButton status={status} size={68} onPress={() => session.togglePlaying()} />
        <SideButton
          role="switch"
          aria-label="Fixation"
          aria-checked={hasFixation}
          icon={hasFixation ? 'eye' : 'eye-off-outline'}
          text="Fixation"
          color={hasFixation ? colors.accent : colors.textSecondary}
          onPress={() => {
            playSelectionHaptic();
            setSetting('fixation', !hasFixation);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  sideButton: { minWidth: 88, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
