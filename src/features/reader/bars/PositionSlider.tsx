import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../domain/formatting';
import { documents } from '../../../stores/documents';
import { extractionOutcomes, retryExtraction } from '../../../stores/extraction';
import { progressRecords } from '../../../stores/progress';
import { reportError } from '../../../stores/toasts';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';

/** The slider lists its steps at each render, so a longer range is continuous and rounded here. */
const MAX_STEP_COUNT = 1000;

interface ScrubberProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  formatValue: (value: number) => string;
  onCommit: (value: number) => void;
  onPressValue?: () => void;
}

/** The view moves when the drag ends; until then only the figure does. */
function Scrubber({
  label,
  value,
  minimum,
  maximum,
  formatValue,
  onCommit,
  onPressValue,
}: ScrubberProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const commitValue = (committed: number): void => {
    setDraggedValue(null);
    if (Math.round(committed) !== value) onCommit(Math.round(committed));
  };
  const figure = (
    <Text variant="detail" tone={draggedValue === null ? 'textSecondary' : 'accent'} style={styles.figure}>
      {formatValue(draggedValue ?? value)}
    </Text>
  );
  return (
    <View style={styles.row}>
      {maximum > minimum && (
        <Slider
          label={label}
          value={value}
          range={{ minimum, maximum, step: maximum > MAX_STEP_COUNT ? 0 : 1 }}
          onChange={(dragged) => setDraggedValue(Math.round(dragged) === value ? null : Math.round(dragged))}
          onCommit={commitValue}
          style={styles.slider}
        />
      )}
      {onPressValue ? (
        <Touchable aria-label={`Go to page, now ${formatValue(value)}`} onPress={onPressValue} style={styles.value}>
          {figure}
        </Touchable>
      ) : (
        <View style={styles.value}>{figure}</View>
      )}
    </View>
  );
}

function PercentageScrubber(): ReactElement {
  const reader = useReader();
  const lastWordIndex = useReaderState((state) => (state.text?.wordCount ?? 1) - 1);
  const percentage = Math.floor(progressRecords.useRow(reader.documentId)?.progressPct ?? 0);
  return (
    <Scrubber
      label="Position"
      value={percentage}
      minimum={0}
      maximum={100}
      formatValue={(value) => `${value}%`}
      onCommit={(value) =>
        reader.jumpTo({ page: null, wordIndex: Math.ceil((value / 100) * lastWordIndex) }).catch(reportError)
      }
    />
  );
}

/** Until the engine has counted the pages, only the first can be shown. */
function UncountedPages(): ReactElement {
  const reader = useReader();
  const isPending = !extractionOutcomes.useRow(reader.documentId);
  return (
    <Button
      isCompact
      variant={isPending ? 'plain' : 'link'}
      label={isPending ? 'Counting pages…' : 'Prepare this PDF to turn its pages'}
      disabled={isPending}
      onPress={() => retryExtraction(reader.documentId).catch(reportError)}
    />
  );
}

export function PositionSlider(): ReactElement {
  const reader = useReader();
  const page = useReaderState((state) => state.position.page);
  const pageCount = documents.useRow(reader.documentId)?.pageCount;
  if (page === null) return <PercentageScrubber />;
  if (!pageCount) return <UncountedPages />;
  return (
    <Scrubber
      label="Page"
      value={page}
      minimum={1}
      maximum={pageCount}
      formatValue={(value) => `${formatNumber(value)} of ${formatNumber(pageCount)}`}
      onCommit={(value) => reader.jumpTo({ page: value, wordIndex: null }).catch(reportError)}
      onPressValue={() => reader.openSheet({ name: 'goToPage' })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md, paddingHorizontal: 20 },
  slider: { flex: 1 },
  value: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
