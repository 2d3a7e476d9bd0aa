import type { DocumentRecord } from '../../domain/records';
import { documents } from '../documents';

/** Stores what extraction has found. It is no edit by the user, so it must not win over one made on another device. */
export async function amendDocument(
  documentId: string,
  changes: Partial<Pick<DocumentRecord, 'title' | 'pageCount' | 'wordCount'>>,
): Promise<void> {
  const record = documents.get(documentId);
  const hasChange = Object.entries(changes).some(([key, value]) => record?.[key as keyof typeof changes] !== value);
  if (record && hasChange) await documents.amend([{ ...record, ...changes }]);
}
