import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useBottomInset } from '../../components/bottomInset';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { StateView } from '../../components/StateView';
import { findLastOpenedEntry, type LibraryEntry, type LibraryFilter } from '../../domain/library';
import { CONTENT_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { DocumentActions } from './DocumentActions';
import { DocumentRow, DocumentTile } from './DocumentItems';
import { isShelfView } from './libraryPreferences';
import { ResumeCard } from './ResumeCard';
import { useLibraryMatches } from './useLibraryMatches';

/** In points at normal text size, with the gap between tiles. */
const MIN_TILE_WIDTH = 120;
const LIST_PADDING = SPACING.sm;

const EMPTY_FILTER_MESSAGES: Record<LibraryFilter, string> = {
  all: '',
  pdf: 'Tap + to add a PDF from this phone.',
  article: 'Tap + to import an article, or share a link to Pagelark.',
  speed: 'Press and hold a document, then choose “Enable speed reading”.',
};

interface DocumentListProps {
  entries: LibraryEntry[];
  filter: LibraryFilter;
  query: string;
  banner: ReactNode;
  onShowAll: () => void;
}

/** Memoised, so that a keystroke renders the search box first and the list at a lower priority. */
export const DocumentList = memo(function DocumentList({
  entries,
  filter,
  query,
  banner,
  onShowAll,
}: DocumentListProps): ReactElement {
  const [menuDocumentId, setMenuDocumentId] = useState<string | null>(null);
  const { matches, countLabel, loadMoreMatches } = useLibraryMatches(entries, filter, query);
  const lastOpened = useMemo(() => findLastOpenedEntry(entries), [entries]);
  const isSearching = query.trim() !== '';

  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter, query]);

  const isShelf = isShelfView.useValue();
  const { width, fontScale } = useWindowDimensions();
  const listWidth = Math.min(width, CONTENT_MAX_WIDTH) - 2 * LIST_PADDING;
  const columnCount = isShelf ? Math.max(2, Math.floor(listWidth / (MIN_TILE_WIDTH * fontScale))) : 1;
  const tileWidth = listWidth / columnCount - SPACING.lg;
  const renderItem = useCallback<ListRenderItem<LibraryEntry>>(
    ({ item }) =>
      isShelf ? (
        <DocumentTile entry={item} width={tileWidth} onShowActions={setMenuDocumentId} />
      ) : (
        <DocumentRow entry={item} onShowActions={setMenuDocumentId} />
      ),
    [isShelf, tileWidth],
  );

  return (
    <>
      <FlashList
        key={columnCount}
        ref={listRef}
        data={matches}
        onEndReached={loadMoreMatches}
        onEndReachedThreshold={2}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.document.id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new or reopened document moves to the top, where it must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: useBottomInset() + SPACING.lg }}
        ListHeaderComponent={
          <View style={styles.header}>
            {lastOpened && filter === 'all' && !isSearching && <ResumeCard document={lastOpened.document} />}
            {!isSearching && matches.length > 0 && banner}
            {matches.length > 0 && <Section title={countLabel} />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <StateView
              icon={isSearching ? 'search-outline' : 'albums-outline'}
              title={isSearching ? 'No matches' : 'Nothing here yet'}
              message={isSearching ? `No title here has “${query.trim()}”.` : EMPTY_FILTER_MESSAGES[filter]}
            >
              <Button label="Show all documents" variant="secondary" onPress={onShowAll} />
            </StateView>
          </View>
        }
      />
      <DocumentActions documentId={menuDocumentId} onClose={() => setMenuDocumentId(null)} />
    </>
  );
});

const styles = StyleSheet.create({
  empty: { paddingTop: SPACING.xl },
  header: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
});
