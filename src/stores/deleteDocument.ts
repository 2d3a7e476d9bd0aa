import { isDiskFullError } from '../domain/errors';
import { getServices } from '../services/Services';
import { bookmarks, highlights } from './annotations';
import { clearChat } from './chat';
import { refreshDocumentFiles } from './documentFiles';
import { DOCUMENTS_DIRECTORY, getDocumentPaths } from './documentPaths';
import { documentVisits, documents } from './documents';
import { extractionOutcomes } from './extraction';
import { progressRecords, textViewChoices } from './progress';

/** Removes what belongs to a deleted document. The files go last, so that an interrupted run is found and repeated. */
export async function removeDocumentData(documentId: string): Promise<void> {
  await progressRecords.remove(documentId);
  await bookmarks.remove(...bookmarks.getGroup(documentId).map(({ id }) => id));
  await highlights.remove(...highlights.getGroup(documentId).map(({ id }) => id));
  await clearChat(documentId);
  await documentVisits.removeRows([documentId]);
  await textViewChoices.removeRows([documentId]);
  await extractionOutcomes.removeRows([documentId]);
  await getServices().files.removePath(getDocumentPaths(documentId).directory);
  await refreshDocumentFiles(documentId);
}

export async function deleteDocument(documentId: string): Promise<void> {
  await documents.remove(documentId).catch(async (error: unknown) => {
    if (!isDiskFullError(error)) throw error;
    // Deleting is how the user frees space, so the files make room for the record.
    await getServices().files.removePath(getDocumentPaths(documentId).directory);
    await documents.remove(documentId);
  });
  await removeDocumentData(documentId);
}

export async function finishInterruptedDeletions(): Promise<void> {
  for (const documentId of await getServices().files.listNames(DOCUMENTS_DIRECTORY)) {
    if (documents.table.getStored(documentId)?.deleted) await removeDocumentData(documentId);
  }
}
