import type { DocumentRecord } from '../../domain/records';
import { NetworkError } from '../../services/api/client';
import { TEMPORARY_DIRECTORY } from '../../services/files';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { getDocumentPaths } from '../documentPaths';
import { documents } from '../documents';
import { uploadFile } from '../transfers';
import { cloudFiles, findCloudFile, getCloudFileId, sumBytes, type FileKind } from './cloudFiles';
import { hasLocalFile } from './documentContent';
import { downloadCover } from './downloads';
import { syncState, throwIfAborted, useSyncActivity } from './syncState';
import { packText } from './textArchive';

/** Smallest first. The PDF is last also so that a device which can download it can download its text. */
const UPLOAD_ORDER: readonly FileKind[] = ['cover', 'text', 'pdf'];

interface FileRun {
  signal: AbortSignal;
  /** What is left of the quota. A server's refusal in mid-upload can look like a lost connection, so it is checked here. */
  freeBytes: number;
}

class QuotaError extends Error {}

async function sendFile(document: DocumentRecord, kind: FileKind, path: string, run: FileRun): Promise<void> {
  const { files } = getServices();
  const { signal } = run;
  const byteCount = (await files.getSize(path)) ?? 0;
  if (byteCount > run.freeBytes) throw new QuotaError(`byteCount ${byteCount} exceeds freeBytes ${run.freeBytes}`);
  const sha256 = await files.hashFile(path);
  const showProgress = (sentBytes: number): void =>
    useSyncActivity.setState({
      fileStatus: 'syncing',
      upload: { title: document.title, fraction: sentBytes / byteCount },
    });
  await uploadFile({
    urlPath: `/files/${document.id}/${kind}?sha256=${sha256}`,
    path,
    signal,
    onProgress: showProgress,
  });
  throwIfAborted(signal);
  run.freeBytes -= byteCount;
  await cloudFiles.putRows([{ id: getCloudFileId(document.id, kind), sha256, byteCount }]);
}

async function sendText(document: DocumentRecord, run: FileRun): Promise<void> {
  const archivePath = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    await packText(getDocumentPaths(document.id).textDirectory, archivePath);
    await sendFile(document, 'text', archivePath, run);
  } finally {
    await getServices().files.removePath(archivePath);
  }
}

async function syncDocumentFiles(documentId: string, run: FileRun): Promise<void> {
  const document = documents.get(documentId);
  // The server takes a file only for a document that it has. Acknowledging the record brings the document back here.
  if (!document || document.isDirty) return;
  await downloadCover(documentId, run.signal);
  for (const kind of UPLOAD_ORDER) {
    if (findCloudFile(documentId, kind) || !(await hasLocalFile(documentId, kind))) continue;
    useSyncActivity.setState({ fileStatus: 'syncing' });
    await (kind === 'text'
      ? sendText(document, run)
      : sendFile(document, kind, getDocumentPaths(documentId)[kind], run));
  }
}

/**
 * Uploads the files that the cloud lacks, and downloads covers, for each id in `pendingIds`. An id that fails stays in
 * the set, and does not hold up the others.
 */
export async function syncFiles(pendingIds: Set<string>, signal: AbortSignal): Promise<void> {
  const run = { signal, freeBytes: syncState.get().fileQuotaBytes - sumBytes(cloudFiles.getAll()) };
  const failures: unknown[] = [];
  let isCloudFull = false;
  for (const documentId of [...pendingIds]) {
    pendingIds.delete(documentId);
    try {
      await syncDocumentFiles(documentId, run);
    } catch (error) {
      pendingIds.add(documentId);
      if (error instanceof NetworkError || signal.aborted) throw error;
      if (error instanceof QuotaError) isCloudFull = true;
      else failures.push(error);
    }
  }
  useSyncActivity.setState({ isCloudFull });
  if (failures.length > 0) throw failures[0];
  useSyncActivity.setState({ fileStatus: 'upToDate', upload: null });
}
