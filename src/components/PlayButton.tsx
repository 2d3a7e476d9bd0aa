import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PlayerStatus } from '../domain/playback/Player';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type PlayButtonStatus = PlayerStatus | 'loading';

const APPEARANCES: Record<PlayButtonStatus, { label: string; icon: IconName | null }> = {
  loading: { label: 'Pause', icon: null },
  playing: { label: 'Pause', icon: 'pause' },
  paused: { label: 'Play', icon: 'play' },
  failed: { label: 'Try again', icon: 'refresh' },
  finished: { label: 'Play from the start', icon: 'refresh' },
};

export function PlayButton(props: { status: PlayButtonStatus; size: number; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { size } = props;
  const { label, icon } = APPEARANCES[props.status];
  // A triangle looks centred only when it stands a little to the right.
  const shape = { width: size, height: size, paddingLeft: icon === 'play' ? size * 0.06 : 0 };
  return (
    <Touchable
      aria-label={label}
      onPress={() => props.onPress()}
      style={[styles.button, shape, { backgroundColor: colors.accent }]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.45} color={colors.textOnAccent} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textOnAccent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
