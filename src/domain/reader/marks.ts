import type { WordRange } from '../readingText/format';
import type { HighlightColor } from '../records';

export type MarkKind = HighlightColor | 'searchHit' | 'focus' | 'selection' | 'spokenSentence' | 'spokenWord';

/** Words that both views draw on a coloured ground. */
export interface Mark extends WordRange {
  kind: MarkKind;
}

export function createWordRange(wordIndex: number, otherWordIndex = wordIndex): WordRange {
  return { firstWordIndex: Math.min(wordIndex, otherWordIndex), lastWordIndex: Math.max(wordIndex, otherWordIndex) };
}

export function containsWord(range: WordRange, wordIndex: number): boolean {
  return range.firstWordIndex <= wordIndex && wordIndex <= range.lastWordIndex;
}

export function areRangesOverlapping(first: WordRange, second: WordRange): boolean {
  return first.firstWordIndex <= second.lastWordIndex && second.firstWordIndex <= first.lastWordIndex;
}

export function compareRanges(first: WordRange, second: WordRange): number {
  return first.firstWordIndex - second.firstWordIndex || second.lastWordIndex - first.lastWordIndex;
}

/** Moves the end of `range` that is nearer to `wordIndex` onto it. */
export function extendRange({ firstWordIndex, lastWordIndex }: WordRange, wordIndex: number): WordRange {
  const isNearerToStart = wordIndex - firstWordIndex < lastWordIndex - wordIndex;
  return createWordRange(isNearerToStart ? lastWordIndex : firstWordIndex, wordIndex);
}

/** The kind of the last mark on each word of `range`, and on the space after each word. */
export function paintWords(
  range: WordRange,
  marks: readonly Mark[],
): { wordKinds: (MarkKind | undefined)[]; spaceKinds: (MarkKind | undefined)[] } {
  const wordCount = range.lastWordIndex - range.firstWordIndex + 1;
  const wordKinds = new Array<MarkKind | undefined>(wordCount);
  const spaceKinds = new Array<MarkKind | undefined>(wordCount);
  for (const { kind, firstWordIndex, lastWordIndex } of marks) {
    const start = Math.max(0, firstWordIndex - range.firstWordIndex);
    const last = lastWordIndex - range.firstWordIndex;
    if (last < 0) continue;
    wordKinds.fill(kind, start, last + 1);
    spaceKinds.fill(kind, start, last);
  }
  return { wordKinds, spaceKinds };
}
