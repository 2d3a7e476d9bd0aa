import { useEffect } from 'react';
import { compareRanges, containsWord, createWordRange } from '../../../domain/reader/marks';
import { resolveAnchor } from '../../../domain/readingText/anchors';
import type { WordRange } from '../../../domain/readingText/format';
import type { ReadingText } from '../../../domain/readingText/ReadingText';
import type { HighlightRecord } from '../../../domain/records';
import { highlights } from '../../../stores/annotations';
import { reportError } from '../../../stores/toasts';
import type { ReaderController } from '../ReaderController';
import { useReader, useReaderState } from '../readerContext';
import type { HighlightMark } from '../readerState';

/** Finding a highlight again in a rebuilt text reads its chunks, so each version of a record is resolved once. */
const resolvedRanges = new WeakMap<HighlightRecord, WordRange & { textHash: string }>();

export async function resolveHighlight(text: ReadingText, record: HighlightRecord): Promise<WordRange> {
  if (resolvedRanges.get(record)?.textHash !== text.hash) {
    const range = createWordRange(await resolveAnchor(text, record.start), await resolveAnchor(text, record.end));
    resolvedRanges.set(record, { ...range, textHash: text.hash });
  }
  const { firstWordIndex, lastWordIndex } = resolvedRanges.get(record)!;
  return { firstWordIndex, lastWordIndex };
}

/** In reading order. */
export async function createHighlightMarks(
  text: ReadingText,
  records: readonly HighlightRecord[],
): Promise<HighlightMark[]> {
  const marks: HighlightMark[] = [];
  for (const record of records) {
    marks.push({
      ...(await resolveHighlight(text, record)),
      id: record.id,
      kind: record.color,
      hasNote: !!record.note,
    });
  }
  return marks.sort(compareRanges);
}

/** Keeps the reader's marks equal to the stored highlights, whichever device changes them. */
export function useHighlightMarks(): void {
  const reader = useReader();
  const text = useReaderState((state) => state.text);
  const records = highlights.useGroup(reader.documentId);
  useEffect(() => {
    if (!text) return;
    let isCurrent = true;
    createHighlightMarks(text, records).then((highlightMarks) => {
      if (!isCurrent) return;
      const selectedId = reader.state.selection?.highlightId;
      if (selectedId && !highlights.get(selectedId)) reader.clearSelection();
      reader.store.setState({ highlightMarks });
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [reader, text, records]);
}

/** Selects the topmost highlight on the word, and returns whether there is one. */
export function selectHighlightAt(reader: ReaderController, wordIndex: number): boolean {
  const mark = reader.state.highlightMarks.findLast((candidate) => containsWord(candidate, wordIndex));
  if (!mark) return false;
  const { firstWordIndex, lastWordIndex, id } = mark;
  reader.store.setState({ selection: { firstWordIndex, lastWordIndex, highlightId: id } });
  return true;
}
