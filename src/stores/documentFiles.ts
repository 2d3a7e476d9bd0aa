import { queryOptions, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { PdfInfo, PdfLink } from '../domain/pdfInfo';
import type { OutlineEntry } from '../domain/readingText/format';
import { getServices } from '../services/Services';
import { getDocumentPaths } from './documentPaths';
import { queryClient } from './queryClient';

/** Links are stored as `Record<page, PdfLink[]>`, in one file for this many pages. */
export const PAGES_PER_LINKS_FILE = 50;

export function getLinksFileName(page: number): string {
  return `${Math.floor((page - 1) / PAGES_PER_LINKS_FILE)}.json`;
}

/** A query that reads one of a document's files, and is null while the file does not exist. */
export function createDocumentFileQuery<Content>(
  documentId: string,
  path: string,
  readContent: () => Promise<Content>,
): UseQueryOptions<Content | null> {
  return queryOptions<Content | null>({
    queryKey: ['documentFiles', documentId, path],
    queryFn: async () => ((await getServices().files.getSize(path)) === null ? null : readContent()),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

const lastChange = createStore(() => ({ documentId: '' }));

/** Calls `listener` at each `refreshDocumentFiles`. Returns the function that unsubscribes. */
export function subscribeToDocumentFiles(listener: (documentId: string) => void): () => void {
  return lastChange.subscribe(({ documentId }) => listener(documentId));
}

/** Call it after writing or removing any of a document's files, so that open screens read them again. */
export function refreshDocumentFiles(documentId: string): Promise<void> {
  lastChange.setState({ documentId });
  const filters = { queryKey: ['documentFiles', documentId] };
  // A first read that is in flight may predate the change, and invalidating alone would let it finish.
  return queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

function useFileUri(documentId: string, path: string): UseQueryResult<string | null> {
  return useQuery(createDocumentFileQuery(documentId, path, () => getServices().files.resolveUri(path)));
}

function useJsonFile<Content>(documentId: string, path: string): UseQueryResult<Content | null> {
  const readContent = async (): Promise<Content> => JSON.parse(await getServices().files.readText(path)) as Content;
  return useQuery(createDocumentFileQuery(documentId, path, readContent));
}

export function usePdfUri(documentId: string): UseQueryResult<string | null> {
  return useFileUri(documentId, getDocumentPaths(documentId).pdf);
}

export function useCoverUri(documentId: string): string | null {
  return useFileUri(documentId, getDocumentPaths(documentId).cover).data ?? null;
}

export function usePdfInfo(documentId: string): PdfInfo | null {
  return useJsonFile<PdfInfo>(documentId, getDocumentPaths(documentId).info).data ?? null;
}

/** The PDF's own outline. When it is empty, the reading text's headings stand in. */
export function usePdfOutline(documentId: string): OutlineEntry[] | null {
  return useJsonFile<OutlineEntry[]>(documentId, getDocumentPaths(documentId).outline).data ?? null;
}

export function usePageLinks(documentId: string, page: number): PdfLink[] | undefined {
  const path = `${getDocumentPaths(documentId).linksDirectory}/${getLinksFileName(page)}`;
  return useJsonFile<Record<number, PdfLink[]>>(documentId, path).data?.[page];
}
