import { useQuery } from '@tanstack/react-query';
import type { DocumentRecord } from '../../domain/records';
import { documents } from '../../stores/documents';
import { cloudFiles, findCloudFile } from '../../stores/sync/cloudFiles';
import { getContentKind, hasContent } from '../../stores/sync/documentContent';
import { useDownloadSheet } from '../../stores/sync/downloadSheet';
import { isSyncAccountSignedIn } from '../../stores/sync/syncState';

async function listCloudOnlyDocuments(): Promise<DocumentRecord[]> {
  const records: DocumentRecord[] = [];
  for (const document of isSyncAccountSignedIn() ? documents.getAll() : []) {
    if (findCloudFile(document.id, getContentKind(document)) && !(await hasContent(document))) records.push(document);
  }
  return records;
}

/** The documents that the signed-in account can download and this device lacks. */
export function useCloudOnlyDocuments(): readonly DocumentRecord[] {
  const isDownloading = useDownloadSheet(({ request }) => request !== null);
  const { data } = useQuery({
    queryKey: ['cloudOnlyDocuments', cloudFiles.useAll().length, isDownloading],
    queryFn: listCloudOnlyDocuments,
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  return data ?? [];
}
