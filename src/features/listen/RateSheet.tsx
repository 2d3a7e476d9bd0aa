import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { SPEECH_RATE_RANGE } from '../../domain/settings';
import { setSpeechRate } from '../../stores/listening';
import { useSetting } from '../../stores/settings';

const { minimum, maximum, step } = SPEECH_RATE_RANGE;
const RATES = Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => minimum + index * step);

export function formatRate(rate: number): string {
  return `${rate}×`;
}

export function RateSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const chosenRate = useSetting('speechRate');
  return (
    <Sheet isOpen={isOpen} title="Listening speed" onClose={onClose}>
      <ChipGroup
        label="Listening speed"
        options={RATES.map((rate) => ({ value: rate, label: formatRate(rate) }))}
        value={chosenRate}
        onChange={(rate) => {
          setSpeechRate(rate);
          onClose();
        }}
      />
    </Sheet>
  );
}
