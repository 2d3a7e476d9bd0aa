import { useMemo } from 'react';
import { areRangesOverlapping, createWordRange, type Mark, type MarkKind } from '../../domain/reader/marks';
import type { WordRange } from '../../domain/readingText/format';
import { useSpokenMark } from '../../stores/listening';
import { useReader, useReaderState } from './readerContext';

function selectOverlapping(range: WordRange | null | undefined, bounds: WordRange | null): WordRange | null {
  return range && bounds && areRangesOverlapping(range, bounds) ? range : null;
}

function createMarks(ranges: [MarkKind, WordRange | null][]): Mark[] {
  return ranges.flatMap(([kind, range]) => (range ? [{ ...range, kind }] : []));
}

/** The marks on `bounds` that change often. A change elsewhere in the text renders nothing. */
export function useLiveMarks(bounds: WordRange | null): Mark[] {
  const { documentId } = useReader();
  const focus = useReaderState((state) => selectOverlapping(state.focus, bounds));
  const selection = useReaderState((state) => selectOverlapping(state.selection, bounds));
  const sentence = useSpokenMark(({ mark }) =>
    mark?.documentId === documentId ? selectOverlapping(mark.sentence, bounds) : null,
  );
  const wordIndex = useSpokenMark(({ mark }) => (sentence && mark?.isWordMarked ? mark.wordIndex : null));
  return useMemo(
    () =>
      createMarks([
        ['spokenSentence', sentence],
        ['spokenWord', wordIndex === null ? null : createWordRange(wordIndex)],
        ['focus', focus],
        ['selection', selection],
      ]),
    [sentence, wordIndex, focus, selection],
  );
}
