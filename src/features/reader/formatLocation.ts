import { formatNumber } from '../../domain/formatting';
import type { ReaderPosition } from '../../domain/reader/outline';

/** `Page 12`, or `40%` in an article of `wordCount` words. */
export function formatLocation({ page, wordIndex }: ReaderPosition, wordCount: number): string {
  if (page !== null) return `Page ${formatNumber(page)}`;
  return `${Math.min(100, Math.floor((100 * (wordIndex ?? 0)) / Math.max(1, wordCount - 1)))}%`;
}
