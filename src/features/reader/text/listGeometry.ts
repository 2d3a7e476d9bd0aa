import type { FlashListRef } from '@shopify/flash-list';
import { findRowIndex, findWordAtFraction, getWordFraction, type TextRow } from '../../../domain/reader/textRows';

export type TextListRef = FlashListRef<TextRow>;

function getScrollOffset(list: TextListRef): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

/** A word on the first line that shows whole below `viewportY`. */
export function findWordAtY(
  list: TextListRef,
  viewportY: number,
  lineHeight: number,
): { wordIndex: number; page: number | null } | null {
  const rows = list.props.data ?? [];
  const y = getScrollOffset(list) + viewportY;
  for (let index = Math.max(0, list.getFirstVisibleIndex()); index < rows.length; index += 1) {
    const layout = list.getLayout(index);
    if (!layout || (layout.y + layout.height - lineHeight <= y && index < rows.length - 1)) continue;
    const { chunk } = rows[index]!;
    const wordIndex = findWordAtFraction(rows[index]!, y <= layout.y ? 0 : (y + lineHeight - layout.y) / layout.height);
    return { wordIndex, page: chunk.wordPages[wordIndex - chunk.firstWordIndex] ?? null };
  }
  return null;
}

/** `offsetInRow` and `viewportY` rest on an estimate while the word's row has not been rendered. */
export function locateWord(
  list: TextListRef,
  wordIndex: number,
): { index: number; offsetInRow: number; viewportY: number } | null {
  const rows = list.props.data ?? [];
  const index = findRowIndex(rows, wordIndex);
  const layout = list.getLayout(index);
  if (!layout) return null;
  const offsetInRow = getWordFraction(rows[index]!, wordIndex) * layout.height;
  return { index, offsetInRow, viewportY: layout.y + offsetInRow - getScrollOffset(list) };
}
