import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../domain/formatting';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../domain/records';
import { reportError } from '../../../stores/toasts';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { ColorDot } from '../selection/ColorDot';

/** Says how to use the highlighter, and offers its colours. */
export function HighlighterStrip({ chosenColor }: { chosenColor: HighlightColor }): ReactElement {
  const reader = useReader();
  const hint = useReaderState(({ viewMode, selection }) => {
    if (viewMode === 'page') return 'Drag over the words';
    return selection && !selection.highlightId ? 'Tap the last word' : 'Tap the first word';
  });
  return (
    <View style={styles.strip}>
      <Text aria-live="polite" variant="detail" tone="textSecondary" style={styles.fill}>
        {hint}
      </Text>
      <View role="radiogroup" aria-label="Highlighter colour" style={styles.dots}>
        {HIGHLIGHT_COLORS.map((color) => (
          <ColorDot
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === chosenColor}
            color={color}
            icon={color === chosenColor ? 'checkmark' : undefined}
            onPress={() => reader.store.setState({ highlighterColor: color })}
          />
        ))}
      </View>
    </View>
  );
}

/** Steps through the search hits. */
export function SearchStrip({ hitIndex }: { hitIndex: number }): ReactElement {
  const reader = useReader();
  const { query, hits, status } = useStore(reader.search.store);
  const stepBy = (step: number): void =>
    void reader.jumpToHit((hitIndex + step + hits.length) % hits.length).catch(reportError);
  const count = `${formatNumber(hitIndex + 1)} of ${formatNumber(hits.length)}${status === 'complete' ? '' : '+'}`;
  return (
    <View style={styles.strip}>
      <Touchable
        aria-label={`${query}, match ${count}`}
        feedback="dim"
        onPress={() => reader.openSheet({ name: 'search' })}
        style={[styles.fill, styles.summary]}
      >
        <Text variant="control" numberOfLines={1} style={styles.query}>
          “{query.trim()}”
        </Text>
        <Text variant="detail" tone="textSecondary">
          {count}
        </Text>
      </Touchable>
      <IconButton icon="chevron-up" label="Previous match" onPress={() => stepBy(-1)} />
      <IconButton icon="chevron-down" label="Next match" onPress={() => stepBy(1)} />
      <IconButton icon="close" label="End search" onPress={() => reader.endSearch()} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: SPACING.sm },
  fill: { flex: 1 },
  dots: { flexDirection: 'row' },
  summary: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  query: { flexShrink: 1 },
});
