import { findFloorIndex } from '../numbers';
import type { OutlineEntry } from '../readingText/format';

const WORD_INDEX_LIMIT = 2 ** 32;

/** Where the reader is or goes. Without `wordIndex` it is the start of `page`; an article has no `page`. */
export interface ReaderPosition {
  page: number | null;
  wordIndex: number | null;
}

/** Orders by page, then by word; the start of a page comes before its words. */
export function comparePositions(first: ReaderPosition, second: ReaderPosition): number {
  return (first.page ?? 0) - (second.page ?? 0) || (first.wordIndex ?? -1) - (second.wordIndex ?? -1);
}

/**
 * Returns the function that finds the index of the entry whose section holds a position, or -1 before the first.
 * An outline can list its entries in any order.
 */
export function createSectionFinder(entries: readonly OutlineEntry[]): (position: ReaderPosition) => number {
  const toKey = (page: number | null, wordIndex: number): number => (page ?? 0) * WORD_INDEX_LIMIT + wordIndex;
  const entryKeys = entries.map(({ page, wordIndex }) => toKey(page, wordIndex ?? 0));
  const order = entries.map((_, index) => index).sort((first, second) => entryKeys[first]! - entryKeys[second]!);
  const sortedKeys = order.map((index) => entryKeys[index]!);
  return ({ page, wordIndex }) => {
    // A page that is shown whole belongs to the last section that starts on it.
    const key = toKey(page, wordIndex ?? (page === null ? 0 : WORD_INDEX_LIMIT - 1));
    const floorIndex = findFloorIndex(sortedKeys, key);
    return sortedKeys[floorIndex]! <= key ? order[floorIndex]! : -1;
  };
}
