import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../domain/formatting';
import type { OutlineEntry } from '../../../domain/readingText/format';
import { reportError } from '../../../stores/toasts';
import { SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { useContents } from '../useContents';
import { formatLocation } from '../formatLocation';
import { SheetList } from './SheetList';

const MAX_INDENTED_LEVEL = 4;
/** The list opens with this many entries above the current one. */
const LEADING_ENTRY_COUNT = 3;

function ContentsRow({ entry, isCurrent }: { entry: OutlineEntry; isCurrent: boolean }): ReactElement {
  const reader = useReader();
  const location = formatLocation(entry, reader.state.text?.wordCount ?? 0);
  return (
    <Touchable
      aria-label={`${entry.title}, ${location}${isCurrent ? ', current' : ''}`}
      feedback="dim"
      onPress={() => reader.jumpTo(entry).catch(reportError)}
      style={[styles.row, { paddingLeft: (Math.min(entry.level, MAX_INDENTED_LEVEL) - 1) * SPACING.lg }]}
    >
      <Text
        variant={entry.level === 1 ? 'row' : 'body'}
        tone={isCurrent ? 'accent' : 'text'}
        numberOfLines={3}
        style={styles.title}
      >
        {entry.title}
      </Text>
      <Text variant="detail" tone={isCurrent ? 'accent' : 'textSecondary'}>
        {entry.page === null ? location : formatNumber(entry.page)}
      </Text>
    </Touchable>
  );
}

export function ContentsList(): ReactElement {
  const { entries, findSectionIndex } = useContents();
  const currentIndex = useReaderState((state) => findSectionIndex(state.position));
  return (
    <SheetList
      data={entries}
      startIndex={currentIndex - LEADING_ENTRY_COUNT}
      renderItem={({ item, index }) => <ContentsRow entry={item} isCurrent={index === currentIndex} />}
      emptyState={
        <StateView
          icon="list-outline"
          title="No contents"
          message="This document has no headings. Add bookmarks to find your way back."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
});
