import { formatNumber } from '../../domain/formatting';
import type { ReaderPosition } from '../../domain/reader/outline';
import { createPageAnchor, createWordAnchor } from '../../domain/readingText/anchors';
import type { BookmarkRecord } from '../../domain/records';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { bookmarks } from '../../stores/annotations';
import { reportError, showToast } from '../../stores/toasts';
import type { ReaderController } from './ReaderController';

/** An article has no pages, so a bookmark counts as here within about half a screen of words. */
const NEARBY_WORD_COUNT = 50;

export function findBookmarksAt(
  records: readonly BookmarkRecord[],
  { page, wordIndex }: ReaderPosition,
): BookmarkRecord[] {
  return records.filter(({ position }) =>
    page === null
      ? Math.abs((position.wordIndex ?? 0) - (wordIndex ?? 0)) <= NEARBY_WORD_COUNT
      : position.page === page,
  );
}

export async function removeBookmarks(records: readonly BookmarkRecord[]): Promise<void> {
  await bookmarks.remove(...records.map(({ id }) => id));
  const restoreBookmarks = (): void => records.forEach((record) => bookmarks.save(record).catch(reportError));
  showToast({ message: 'Bookmark removed', action: { label: 'Undo', onPress: restoreBookmarks } });
}

export async function toggleBookmark(reader: ReaderController): Promise<void> {
  const { documentId } = reader;
  const { text, position, viewMode } = reader.state;
  const existing = findBookmarksAt(bookmarks.getGroup(documentId), position);
  if (existing.length > 0) return removeBookmarks(existing);

  const anchor =
    text && viewMode === 'text'
      ? await createWordAnchor(text, reader.getWordIndex(text))
      : createPageAnchor(position.page ?? 1);
  await bookmarks.save({
    id: createId(),
    documentId,
    position: anchor,
    label: anchor.page === null ? `${anchor.quote}…` : `Page ${formatNumber(anchor.page)}`,
    createdAt: getServices().clock.getTime(),
  });
}
