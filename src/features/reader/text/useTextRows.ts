import { useInfiniteQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { createTextRows, type TextRow } from '../../../domain/reader/textRows';
import type { ReadingText } from '../../../domain/readingText/ReadingText';

export interface TextRows {
  /** Null until the first chunks have loaded. */
  rows: TextRow[] | null;
  hasFailed: boolean;
  hasEnd: boolean;
  loadPrevious(): void;
  loadNext(): void;
  retryLoad(): void;
}

interface ChunkRange {
  first: number;
  last: number;
}

/** The rows of the chunk at `wordIndex` and its neighbours. More chunks join as the user scrolls to either end. */
export function useTextRows(text: ReadingText, wordIndex: number): TextRows {
  const chunkIndex = text.findChunkIndex(wordIndex);
  const query = useInfiniteQuery({
    queryKey: ['textRows', useId(), text.hash, chunkIndex],
    initialPageParam: { first: Math.max(0, chunkIndex - 1), last: Math.min(text.chunkCount - 1, chunkIndex + 1) },
    queryFn: async ({ pageParam: { first, last } }) => {
      const loads = Array.from({ length: last - first + 1 }, (_, index) => text.loadChunk(first + index));
      return (await Promise.all(loads)).flatMap(createTextRows);
    },
    getPreviousPageParam: (_rows, _all, { first }): ChunkRange | null =>
      first > 0 ? { first: first - 1, last: first - 1 } : null,
    getNextPageParam: (_rows, _all, { last }): ChunkRange | null =>
      last < text.chunkCount - 1 ? { first: last + 1, last: last + 1 } : null,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const pages = query.data?.pages;
  return {
    rows: useMemo(() => pages?.flat() ?? null, [pages]),
    hasFailed: query.isError,
    hasEnd: !query.hasNextPage,
    loadPrevious: () => void (query.hasPreviousPage && query.fetchPreviousPage({ cancelRefetch: false })),
    loadNext: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    retryLoad: () => void query.refetch(),
  };
}
