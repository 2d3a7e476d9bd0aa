import { create } from 'zustand';
import type { DocumentRecord } from '../../domain/records';
import { documents } from '../documents';
import { reportError } from '../toasts';
import { checkNeedsDownload } from './documentContent';

export interface DownloadRequest {
  records: readonly DocumentRecord[];
  onDownloaded?: () => void;
}

export const useDownloadSheet = create<{ request: DownloadRequest | null }>(() => ({ request: null }));

export function openDownloadSheet(request: DownloadRequest): void {
  useDownloadSheet.setState({ request });
}

export function closeDownloadSheet(): void {
  useDownloadSheet.setState({ request: null });
}

/** Runs `action` once the document's content is on this device. If it is not, the download sheet fetches it first. */
export function runWhenDownloaded(documentId: string, action: () => void): void {
  const document = documents.get(documentId);
  if (!document) return;
  checkNeedsDownload(document)
    .then((needsDownload) =>
      needsDownload ? openDownloadSheet({ records: [document], onDownloaded: action }) : action(),
    )
    .catch(reportError);
}
