import { useQuery } from '@tanstack/react-query';
import { EMPTY_PAGE_WORDS, loadPageWords, type PageWords } from '../../../domain/reader/pageWords';
import { useReader, useReaderState } from '../readerContext';

/** Empty until they have loaded. */
export function usePageWords(page: number, isEnabled: boolean): PageWords {
  const { documentId } = useReader();
  const text = useReaderState((state) => state.text);
  const { data } = useQuery({
    queryKey: ['pageWords', documentId, text?.hash, page],
    queryFn: () => loadPageWords(text!, page),
    enabled: isEnabled && !!text,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  return data ?? EMPTY_PAGE_WORDS;
}
