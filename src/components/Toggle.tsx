import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { FIXED_COLORS, applyOpacity } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { RADII, SPRING, TOUCH_TARGET } from '../theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, isOn, onChange, disabled }: ToggleProps & { label: string }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  const toggleValue = (): void => {
    playSelectionHaptic();
    onChange(!isOn);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function ToggleRow({
  title,
  detail,
  icon,
  ...toggle
}: ToggleProps & Pick<RowProps, 'title' | 'detail' | 'icon'>): ReactElement {
  return <Row title={title} detail={detail} icon={icon} trailing={<Toggle label={title} {...toggle} />} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: TOUCH_TARGET, marginVertical: -4, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: applyOpacity(colors.textSecondary, 0.45) },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.white },
  disabled: { opacity: 0.4 },
}));
