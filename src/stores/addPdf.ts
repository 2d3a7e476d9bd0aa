import pLimit from 'p-limit';
import { UserError, isDiskFullError } from '../domain/errors';
import { formatFileSize } from '../domain/formatting';
import { MAX_PDF_BYTES } from '../domain/pdfInfo';
import { getTitleFromFileName } from '../domain/titles';
import { TEMPORARY_DIRECTORY } from '../services/files';
import { createId } from '../services/ids';
import type { ExternalFile } from '../services/picker';
import { getServices } from '../services/Services';
import { refreshDocumentFiles } from './documentFiles';
import { getDocumentPaths } from './documentPaths';
import { documents, findDocumentByHash } from './documents';

export const FILE_UNAVAILABLE_MESSAGE = 'File unavailable, re-add it';

export interface AddedPdf {
  documentId: string;
  /** Whether the same bytes were already in the library. */
  isDuplicate: boolean;
}

/** One at a time, so that the same file added twice at once makes one entry. */
export const runInAddQueue = pLimit(1);

function checkFileSize(fileSize: number | null): number {
  if (fileSize === null) throw new UserError(FILE_UNAVAILABLE_MESSAGE);
  if (fileSize > MAX_PDF_BYTES) {
    throw new UserError(`This PDF is ${formatFileSize(fileSize)}. The limit is ${formatFileSize(MAX_PDF_BYTES)}.`);
  }
  return fileSize;
}

async function copyAndRegisterPdf(file: ExternalFile, temporaryPath: string, isInLibrary: boolean): Promise<AddedPdf> {
  const { files, clock } = getServices();
  try {
    checkFileSize(await files.getExternalSize(file.uri));
    await files.copyExternalFile(file.uri, temporaryPath);
  } catch (error) {
    if (error instanceof UserError || isDiskFullError(error)) throw error;
    throw new UserError(FILE_UNAVAILABLE_MESSAGE, { cause: error });
  }
  // Some content providers report no size until the file is read.
  const fileSize = checkFileSize(await files.getSize(temporaryPath));
  const contentHash = await files.hashFile(temporaryPath);
  const existing = findDocumentByHash(contentHash);
  const documentId = existing?.id ?? createId();
  const paths = getDocumentPaths(documentId);

  if ((await files.getSize(paths.pdf)) !== fileSize) await files.movePath(temporaryPath, paths.pdf);
  if (existing) {
    await documents.update(documentId, { isInLibrary: isInLibrary || existing.isInLibrary });
    await refreshDocumentFiles(documentId);
    return { documentId, isDuplicate: existing.isInLibrary };
  }
  try {
    await documents.save({
      id: documentId,
      type: 'pdf',
      title: getTitleFromFileName(file.name),
      isTitleAutomatic: true,
      sourceUrl: null,
      contentHash,
      fileSize,
      pageCount: null,
      wordCount: 0,
      speedEnabled: false,
      isInLibrary,
      createdAt: clock.getTime(),
    });
  } catch (error) {
    await files.removePath(paths.directory);
    throw error;
  }
  return { documentId, isDuplicate: false };
}

/** Copies a PDF into app storage. Known bytes give the existing document, and restore its file if that is missing. */
export function addPdf(file: ExternalFile, { isInLibrary }: { isInLibrary: boolean }): Promise<AddedPdf> {
  return runInAddQueue(async () => {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}.pdf`;
    try {
      return await copyAndRegisterPdf(file, temporaryPath, isInLibrary);
    } finally {
      await getServices().files.removePath(temporaryPath);
    }
  });
}
