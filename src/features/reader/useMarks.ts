import { useMemo } from 'react';
import { useStore } from 'zustand';
import { areRangesOverlapping, createWordRange, type Mark, type MarkKind } from '../../domain/reader/marks';
import type { WordRange } from '../../domain/readingText/format';
import { useSpokenMark } from '../../stores/listening';
import { useReader, useReaderState } from './readerContext';
import type { HighlightMark } from './readerState';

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
  const selection = useReaderState((state) =>
    state.selection?.highlightId ? null : selectOverlapping(state.selection, bounds),
  );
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

/** The highlights and search hits on `bounds`, which change rarely. */
export function useStaticMarks(bounds: WordRange | null): { highlightMarks: HighlightMark[]; hitMarks: Mark[] } {
  const highlightMarks = useReaderState((state) => state.highlightMarks);
  const hits = useStore(useReader().search.store, (state) => state.hits);
  return useMemo(
    () => ({
      highlightMarks: highlightMarks.filter((mark) => selectOverlapping(mark, bounds)),
      hitMarks: createMarks(hits.filter((hit) => selectOverlapping(hit, bounds)).map((hit) => ['searchHit', hit])),
    }),
    [highlightMarks, hits, bounds],
  );
}
