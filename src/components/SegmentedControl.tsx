import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; fontFamily?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          {option.value === value && <View style={styles.selection} />}
          <Text
            variant="control"
            tone={option.value === value ? 'textOnAccent' : 'textSecondary'}
            align="center"
            style={option.fontFamily ? { fontFamily: option.fontFamily } : undefined}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.tile + 2, backgroundColor: colors.muted },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  selection: { position: 'absolute', inset: 3, borderRadius: RADII.tile - 1, backgroundColor: colors.accent },
}));
