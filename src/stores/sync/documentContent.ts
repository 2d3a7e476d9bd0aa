import { useQuery } from '@tanstack/react-query';
import { MANIFEST_FILE_NAME } from '../../domain/readingText/format';
import type { DocumentRecord } from '../../domain/records';
import { getServices } from '../../services/Services';
import { getDocumentPaths } from '../documentPaths';
import type { FileKind } from './cloudFiles';
import { syncState } from './syncState';

/** The file without which the document cannot be read. */
export function getContentKind(document: DocumentRecord): FileKind {
  return document.type === 'pdf' ? 'pdf' : 'text';
}

export async function hasLocalFile(documentId: string, kind: FileKind): Promise<boolean> {
  const paths = getDocumentPaths(documentId);
  const path = kind === 'text' ? `${paths.textDirectory}/${MANIFEST_FILE_NAME}` : paths[kind];
  return (await getServices().files.getSize(path)) !== null;
}

export function hasContent(document: DocumentRecord): Promise<boolean> {
  return hasLocalFile(document.id, getContentKind(document));
}

/** False in a library that has never synced, where a missing file is lost rather than elsewhere. */
export async function checkNeedsDownload(document: DocumentRecord): Promise<boolean> {
  return syncState.get().accountId !== null && !(await hasContent(document));
}

/** Whether the document came by sync and its content is not on this device yet. */
export function useNeedsDownload(document: DocumentRecord): boolean {
  const hasSynced = syncState.useValue().accountId !== null;
  const { data } = useQuery({
    // `refreshDocumentFiles` invalidates the keys with this prefix.
    queryKey: ['documentFiles', document.id, 'hasContent'],
    queryFn: () => hasContent(document),
    enabled: hasSynced,
    staleTime: Infinity,
  });
  return hasSynced && data === false;
}
