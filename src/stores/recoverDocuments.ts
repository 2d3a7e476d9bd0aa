import { documentSchema, type DocumentRecord } from '../domain/records';
import { getServices } from '../services/Services';
import { runInAddQueue } from './addPdf';
import { DOCUMENTS_DIRECTORY, getDocumentPaths } from './documentPaths';
import { documentVisits, documents, findDocumentByHash } from './documents';
import { retryExtraction } from './extraction';
import { loadReadingText } from './readingTexts';

type RecoveredFields = Pick<DocumentRecord, 'type' | 'title' | 'contentHash' | 'fileSize' | 'wordCount'>;

async function recoverPdf(documentId: string, fileSize: number): Promise<RecoveredFields | null> {
  const { files } = getServices();
  const paths = getDocumentPaths(documentId);
  const contentHash = await files.hashFile(paths.pdf);
  if (findDocumentByHash(contentHash)) return null;
  // A new extraction restores the title, the page count and the word count.
  await files.removePath(paths.info);
  await files.removePath(paths.textDirectory);
  await retryExtraction(documentId);
  return { type: 'pdf', title: 'Recovered PDF', contentHash, fileSize, wordCount: 0 };
}

async function recoverArticle(documentId: string): Promise<RecoveredFields | null> {
  // A saved article opens at once, so one without a visit was never saved.
  const text = documentVisits.get(documentId) && (await loadReadingText(documentId).catch(() => null));
  if (!text) return null;
  return {
    type: 'article',
    title: 'Recovered article',
    contentHash: text.hash,
    fileSize: 0,
    wordCount: text.wordCount,
  };
}

async function recoverDocument(documentId: string): Promise<void> {
  const { files, clock } = getServices();
  const paths = getDocumentPaths(documentId);
  const fileSize = await files.getSize(paths.pdf);
  const fields = await (fileSize === null ? recoverArticle(documentId) : recoverPdf(documentId, fileSize));
  if (documents.table.getStored(documentId)) return;
  if (!fields) return files.removePath(paths.directory);
  await documents.amend([
    {
      ...fields,
      id: documentId,
      isTitleAutomatic: true,
      sourceUrl: null,
      pageCount: null,
      speedEnabled: false,
      isInLibrary: true,
      createdAt: clock.getTime(),
      // The oldest possible version, so that the cloud's record replaces it.
      updatedAt: 0,
      deleted: false,
      deviceId: '',
      isDirty: true,
    },
  ]);
}

/**
 * Gives a record to each document whose files have none, after an interrupted add or a damaged record. The id stays the
 * same, so its progress, bookmarks and highlights return. Files that make no document are removed.
 */
export function recoverDocuments(): Promise<void> {
  return runInAddQueue(async () => {
    for (const name of await getServices().files.listNames(DOCUMENTS_DIRECTORY)) {
      if (!documents.table.getStored(name) && documentSchema.shape.id.safeParse(name).success)
        await recoverDocument(name);
    }
  });
}
