import { useMemo } from 'react';
import { areRangesOverlapping, type Mark, type MarkKind } from '../../domain/reader/marks';
import type { WordRange } from '../../domain/readingText/format';
import { useReaderState } from './readerContext';

function selectOverlapping(range: WordRange | null | undefined, bounds: WordRange | null): WordRange | null {
  return range && bounds && areRangesOverlapping(range, bounds) ? range : null;
}

function createMarks(ranges: [MarkKind, WordRange | null][]): Mark[] {
  return ranges.flatMap(([kind, range]) => (range ? [{ ...range, kind }] : []));
}

/** The marks on `bounds` that change often. A change elsewhere in the text renders nothing. */
export function useLiveMarks(bounds: WordRange | null): Mark[] {
  const focus = useReaderState((state) => selectOverlapping(state.focus, bounds));
  const selection = useReaderState((state) => selectOverlapping(state.selection, bounds));
  return useMemo(
    () =>
      createMarks([
        ['focus', focus],
        ['selection', selection],
      ]),
    [focus, selection],
  );
}
