import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createSectionFinder, type ReaderPosition } from '../../domain/reader/outline';
import type { OutlineEntry } from '../../domain/readingText/format';
import { usePdfOutline } from '../../stores/documentFiles';
import { useReader, useReaderState } from './readerContext';

const NO_ENTRIES: OutlineEntry[] = [];

interface Contents {
  entries: OutlineEntry[];
  findSectionIndex(position: ReaderPosition): number;
}

/** The PDF's own outline, or else the headings of the reading text. */
export function useContents(): Contents {
  const { documentId } = useReader();
  const text = useReaderState((state) => state.text);
  const outline = usePdfOutline(documentId);
  const headings = useQuery({
    queryKey: ['headings', documentId, text?.hash],
    queryFn: () => text!.loadHeadings(),
    enabled: !!text && !outline?.length,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const entries = outline?.length ? outline : (headings.data ?? NO_ENTRIES);
  return useMemo(() => ({ entries, findSectionIndex: createSectionFinder(entries) }), [entries]);
}
