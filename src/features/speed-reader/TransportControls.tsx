import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { playSelectionHaptic } from '../../components/haptics';
import { PlayButton } from '../../components/PlayButton';
import { CaptionedProgress } from '../../components/Progress';
import { ToolButton } from '../../components/ToolButton';
import { JUMP_WORD_COUNT, type SpeedSession } from '../../stores/playback/SpeedSession';
import { setSetting, useSetting } from '../../stores/settings';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

function ReadingProgress({ session }: { session: SpeedSession }): ReactElement {
  const percentage = useStore(session.state, ({ status, position }) =>
    status === 'finished' ? 100 : Math.floor((100 * (position?.wordIndex ?? 0)) / session.wordCount),
  );
  return <CaptionedProgress label="Read" fraction={percentage / 100} caption={`${percentage}%`} />;
}

export function TransportControls({ session }: { session: SpeedSession }): ReactElement {
  const { colors } = useTheme();
  const status = useStore(session.state, (state) => state.status);
  const hasFixation = useSetting('fixation');
  return (
    <View style={styles.controls}>
      <ReadingProgress session={session} />
      <View style={styles.buttons}>
        <View style={styles.side}>
          <ToolButton
            accessibilityLabel={`Back ${JUMP_WORD_COUNT} words`}
            icon="arrow-undo-outline"
            label={`${JUMP_WORD_COUNT} words`}
            color={colors.text}
            onPress={() => session.jumpBack()}
          />
        </View>
        <PlayButton status={status} size={68} onPress={() => session.togglePlaying()} />
        <View style={styles.side}>
          <ToolButton
            isOn={hasFixation}
            icon={hasFixation ? 'eye' : 'eye-off-outline'}
            label="Fixation"
            color={hasFixation ? colors.accent : colors.textSecondary}
            onPress={() => {
              playSelectionHaptic();
              setSetting('fixation', !hasFixation);
            }}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  // Equal widths keep the play button centred.
  side: { width: 96 },
});
