import { UserError } from '../../domain/errors';
import { ReadingText } from '../../domain/readingText/ReadingText';
import type { DocumentRecord } from '../../domain/records';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { refreshDocumentFiles } from '../documentFiles';
import { getDocumentPaths } from '../documentPaths';
import { documents } from '../documents';
import { downloadFile } from '../transfers';
import { findCloudFile, sumBytes, type CloudFile, type FileKind } from './cloudFiles';
import { hasLocalFile } from './documentContent';
import { unpackText } from './textArchive';

interface DownloadOptions {
  signal: AbortSignal;
  onProgress?: (byteCount: number) => void;
}

type RemoteFile = CloudFile & { documentId: string; kind: FileKind };

/** The text comes before the PDF, whose arrival would otherwise start an extraction. */
const CONTENT_KINDS: readonly FileKind[] = ['text', 'pdf'];

async function installText(archivePath: string, documentId: string): Promise<void> {
  const { files } = getServices();
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    await unpackText(archivePath, directory);
    await ReadingText.open((name) => files.readText(`${directory}/${name}`));
    await files.movePath(directory, getDocumentPaths(documentId).textDirectory);
  } catch (error) {
    // A PDF's text can be extracted again, so one that this release cannot read is no failure.
    if (documents.get(documentId)?.type !== 'pdf') throw error;
  } finally {
    await files.removePath(directory);
  }
}

async function fetchFile({ documentId, kind, sha256, byteCount }: RemoteFile, options: DownloadOptions): Promise<void> {
  const { files } = getServices();
  // The name stays the same between attempts, so that a retry resumes.
  const path = `${TEMPORARY_DIRECTORY}/${documentId}-${sha256}`;
  await downloadFile({
    ...options,
    path,
    sizeBytes: byteCount,
    requestPart: (part) => (api) =>
      api.GET('/files/{documentId}/{kind}', { params: { path: { documentId, kind } }, ...part }),
  });
  try {
    if ((await files.hashFile(path)) !== sha256) throw new UserError('The download was damaged on the way. Try again.');
    if (!documents.get(documentId)) return;
    await (kind === 'text' ? installText(path, documentId) : files.movePath(path, getDocumentPaths(documentId)[kind]));
  } finally {
    await files.removePath(path);
  }
  await refreshDocumentFiles(documentId);
}

async function listMissingFiles(documentId: string, kinds: readonly FileKind[]): Promise<RemoteFile[]> {
  const missingFiles: RemoteFile[] = [];
  for (const kind of kinds) {
    const file = findCloudFile(documentId, kind);
    if (file && !(await hasLocalFile(documentId, kind))) missingFiles.push({ ...file, documentId, kind });
  }
  return missingFiles;
}

export async function downloadCover(documentId: string, signal: AbortSignal): Promise<void> {
  for (const file of await listMissingFiles(documentId, ['cover'])) await fetchFile(file, { signal });
}

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
}

/** Downloads what the cloud has and this device lacks of each document. */
export async function downloadDocuments(
  records: readonly DocumentRecord[],
  signal: AbortSignal,
  onProgress?: (progress: DownloadProgress) => void,
): Promise<void> {
  const missingFiles: RemoteFile[] = [];
  for (const { id } of records) missingFiles.push(...(await listMissingFiles(id, CONTENT_KINDS)));
  const totalBytes = sumBytes(missingFiles);
  let finishedBytes = 0;
  for (const file of missingFiles) {
    await fetchFile(file, {
      signal,
      onProgress: (byteCount) => onProgress?.({ receivedBytes: finishedBytes + byteCount, totalBytes }),
    });
    finishedBytes += file.byteCount;
  }
}
