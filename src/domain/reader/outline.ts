import type { OutlineEntry } from '../readingText/format';

/** Where the reader is or goes. Without `wordIndex` it is the start of `page`; an article has no `page`. */
export interface ReaderPosition {
  page: number | null;
  wordIndex: number | null;
}

/** Orders by page, then by word; the start of a page comes before its words. */
export function comparePositions(first: ReaderPosition, second: ReaderPosition): number {
  return (first.page ?? 0) - (second.page ?? 0) || (first.wordIndex ?? -1) - (second.wordIndex ?? -1);
}

/** The index of the entry whose section holds `position`, or -1 before the first. Entries can be in any order. */
export function findSectionIndex(entries: readonly OutlineEntry[], position: ReaderPosition): number {
  const end = { page: position.page, wordIndex: position.wordIndex ?? Number.MAX_SAFE_INTEGER };
  let found = -1;
  entries.forEach((entry, index) => {
    if (comparePositions(entry, end) <= 0 && (found < 0 || comparePositions(entry, entries[found]!) >= 0))
      found = index;
  });
  return found;
}
