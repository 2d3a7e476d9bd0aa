import { createStore } from 'zustand';
import type { DocumentRecord } from '../../domain/records';
import { chooseSurvivor, mergeDocumentFields } from '../../domain/sync/duplicates';
import { getServices } from '../../services/Services';
import { bookmarks, highlights } from '../annotations';
import { chatMessages } from '../chat';
import { deleteDocument, removeDocumentData } from '../deleteDocument';
import { refreshDocumentFiles } from '../documentFiles';
import { getDocumentPaths } from '../documentPaths';
import { documentVisits, documents } from '../documents';
import { progressRecords } from '../progress';
import { hasContent } from './documentContent';

export interface DocumentMerge {
  fromId: string;
  toId: string;
}

/** Set once the surviving document has everything of its duplicate. */
export const lastMerge = createStore<DocumentMerge>(() => ({ fromId: '', toId: '' }));

async function moveRecords(fromId: string, toId: string): Promise<void> {
  await bookmarks.amend(bookmarks.getGroup(fromId).map((bookmark) => ({ ...bookmark, documentId: toId })));
  await highlights.amend(highlights.getGroup(fromId).map((highlight) => ({ ...highlight, documentId: toId })));
  const progress = progressRecords.get(fromId);
  if (progress && progress.updatedAt > (progressRecords.get(toId)?.updatedAt ?? 0)) {
    await progressRecords.amend([{ ...progress, id: toId }]);
  }
  await chatMessages.putRows(chatMessages.getGroup(fromId).map((message) => ({ ...message, documentId: toId })));
  const visit = documentVisits.get(fromId);
  if (visit && !documentVisits.get(toId)) await documentVisits.putRows([{ ...visit, id: toId }]);
}

async function moveContent(from: DocumentRecord, to: DocumentRecord): Promise<void> {
  if (!(await hasContent(from)) || (await hasContent(to))) return;
  await getServices().files.movePath(getDocumentPaths(from.id).directory, getDocumentPaths(to.id).directory);
  await refreshDocumentFiles(to.id);
}

async function moveDocumentData(from: DocumentRecord, to: DocumentRecord): Promise<void> {
  await moveRecords(from.id, to.id);
  await moveContent(from, to);
  lastMerge.setState({ fromId: from.id, toId: to.id });
}

async function mergeDuplicates(contentHash: string): Promise<void> {
  const duplicates = documents.getGroup(contentHash);
  const survivorId = chooseSurvivor(duplicates)?.id;
  for (const duplicate of duplicates) {
    const survivor = documents.get(survivorId!);
    if (!survivor || duplicate.id === survivor.id) continue;
    const merged = mergeDocumentFields(survivor, duplicate);
    if (merged) await documents.amend([merged]);
    await moveDocumentData(duplicate, survivor);
    await deleteDocument(duplicate.id);
  }
}

async function hasLocalData(documentId: string): Promise<boolean> {
  const recordCount = bookmarks.getGroup(documentId).length + highlights.getGroup(documentId).length;
  if (recordCount > 0 || progressRecords.get(documentId)) return true;
  return (await getServices().files.listNames(getDocumentPaths(documentId).directory)).length > 0;
}

/** A deleted document with a live duplicate was merged on another device, which may not have had all its records. */
async function applyDocumentDelete(deleted: DocumentRecord): Promise<void> {
  if (!(await hasLocalData(deleted.id))) return;
  const survivor = chooseSurvivor(documents.getGroup(deleted.contentHash));
  if (survivor) await moveDocumentData(deleted, survivor);
  await removeDocumentData(deleted.id);
}

/** Merges duplicates and completes deletes for documents that sync has changed. Each id leaves the set when done. */
export async function reconcileDocuments(documentIds: Set<string>): Promise<void> {
  for (const documentId of documentIds) {
    const document = documents.table.getStored(documentId);
    if (document?.deleted) await applyDocumentDelete(document);
    else if (document) await mergeDuplicates(document.contentHash);
    documentIds.delete(documentId);
  }
}
