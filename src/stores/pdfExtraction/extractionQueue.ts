import { documents } from '../documents';
import { subscribeToDocumentFiles } from '../documentFiles';
import { extractionOutcomes } from '../extraction';
import { reportError } from '../toasts';
import { ExtractionWorker } from './ExtractionWorker';

/** Extracts every PDF that has no outcome, now and whenever one or its file arrives. Returns the function that stops. */
export function startExtractionQueue(): () => void {
  const worker = new ExtractionWorker();
  const addDocuments = (documentIds: readonly string[]): void => {
    for (const documentId of documentIds) worker.addDocument(documentId).catch(reportError);
  };
  const stopFunctions = [
    documents.subscribe(addDocuments),
    extractionOutcomes.subscribe(addDocuments),
    subscribeToDocumentFiles((documentId) => addDocuments([documentId])),
    () => worker.stop(),
  ];
  addDocuments(documents.getAll().map(({ id }) => id));
  return () => stopFunctions.forEach((stop) => stop());
}
