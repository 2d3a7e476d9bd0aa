import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { playSelectionHaptic } from '../../components/haptics';
import { Sheet } from '../../components/Sheet';
import { SPEECH_RATE_RANGE } from '../../domain/settings';
import { setSpeechRate } from '../../stores/listening';
import { useSetting } from '../../stores/settings';
import { SPACING } from '../../theme/tokens';

const { minimum, maximum, step } = SPEECH_RATE_RANGE;
const RATES = Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => minimum + index * step);

export function formatRate(rate: number): string {
  return `${rate}×`;
}

export function RateSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const chosenRate = useSetting('speechRate');
  return (
    <Sheet isOpen={isOpen} title="Listening speed" onClose={onClose}>
      <View role="radiogroup" aria-label="Listening speed" style={styles.rates}>
        {RATES.map((rate) => (
          <Chip
            key={rate}
            role="radio"
            label={formatRate(rate)}
            isSelected={rate === chosenRate}
            style={styles.rate}
            onPress={() => {
              playSelectionHaptic();
              setSpeechRate(rate);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  rate: { minWidth: '22%' },
});
