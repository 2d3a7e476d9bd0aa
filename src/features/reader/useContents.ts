import { useQuery } from '@tanstack/react-query';
import type { OutlineEntry } from '../../domain/readingText/format';
import { usePdfOutline } from '../../stores/documentFiles';
import { useReader, useReaderState } from './readerContext';

const NO_ENTRIES: OutlineEntry[] = [];

/** The PDF's own outline, or else the headings of the reading text. */
export function useContents(): OutlineEntry[] {
  const { documentId } = useReader();
  const text = useReaderState((state) => state.text);
  const outline = usePdfOutline(documentId);
  const headings = useQuery({
    queryKey: ['headings', documentId, text?.hash],
    queryFn: () => text!.loadHeadings(),
    enabled: !!text && !outline?.length,
    staleTime: Infinity,
  });
  return outline?.length ? outline : (headings.data ?? NO_ENTRIES);
}
