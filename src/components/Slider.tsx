import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { TOUCH_TARGET } from '../theme/tokens';

interface SliderProps {
  label: string;
  value: number;
  range: { minimum: number; maximum: number; step: number };
  /** Called at each step of a drag. */
  onChange?: (value: number) => void;
  /** Called when the drag ends. */
  onCommit?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ label, value, range, onChange, onCommit, style }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      // A native component that is not a View does not translate aria-label.
      accessibilityLabel={label}
      aria-valuemin={range.minimum}
      aria-valuemax={range.maximum}
      aria-valuenow={value}
      value={value}
      minimumValue={range.minimum}
      maximumValue={range.maximum}
      step={range.step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={applyOpacity(colors.textSecondary, 0.25)}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { minHeight: TOUCH_TARGET } });
