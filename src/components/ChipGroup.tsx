import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Chip } from './Chip';
import { playSelectionHaptic } from './haptics';

interface ChipGroupProps {
  label: string;
  options: readonly { value: number; label: string; accessibilityLabel?: string }[];
  value: number | null;
  onChange: (value: number) => void;
}

/** One choice among preset numbers, in rows of up to four equal chips. */
export function ChipGroup({ label, options, value, onChange }: ChipGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          style={styles.chip}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  chip: { minWidth: '25%', paddingHorizontal: SPACING.xs },
});
