import { z } from 'zod';
import { documentSchema, timestampSchema, type DocumentRecord } from '../domain/records';
import { normalizeTitle } from '../domain/titles';
import { getServices } from '../services/Services';
import { createCollection } from './storage/createCollection';
import { createTable } from './storage/createTable';

export const documents = createCollection('document', documentSchema, { getGroupKey: (record) => record.contentHash });

/** When each document was last opened on this device; opening one writes no synced record. */
export const documentVisits = createTable('documentVisit', z.object({ id: z.string(), openedAt: timestampSchema }));

export function findDocumentByHash(contentHash: string): DocumentRecord | undefined {
  return documents.getGroup(contentHash)[0];
}

export function markDocumentOpened(documentId: string): Promise<void> {
  return documentVisits.putRows([{ id: documentId, openedAt: getServices().clock.getTime() }]);
}

export function renameDocument(documentId: string, title: string): Promise<void> {
  return documents.update(documentId, { title: normalizeTitle(title), isTitleAutomatic: false });
}
