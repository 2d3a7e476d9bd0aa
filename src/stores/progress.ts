import { z } from 'zod';
import { createPageAnchor, createWordAnchor, resolveAnchor } from '../domain/readingText/anchors';
import type { ReadingText } from '../domain/readingText/ReadingText';
import { progressSchema } from '../domain/records';
import { documents } from './documents';
import { createCollection } from './storage/createCollection';
import { createTable } from './storage/createTable';

export const progressRecords = createCollection('progress', progressSchema);

/** The PDFs that were last read in the text view on this device. */
export const textViewChoices = createTable('textViewChoice', z.object({ id: z.string() }));

/** Counts saves, so that one which waits for a chunk never overwrites a later one. */
const saveCounts = new Map<string, number>();

function countSave(documentId: string): number {
  const saveCount = (saveCounts.get(documentId) ?? 0) + 1;
  saveCounts.set(documentId, saveCount);
  return saveCount;
}

function computePercentage(index: number, count: number): number {
  return count > 1 ? Math.min(100, (100 * index) / (count - 1)) : 0;
}

/** Saves that the user turned to `page`. The saved word is kept when it is on that page. */
export async function savePagePosition(documentId: string, page: number): Promise<void> {
  const document = documents.get(documentId);
  countSave(documentId);
  if (!document || (progressRecords.get(documentId)?.position.page ?? 1) === page) return;
  const progressPct = computePercentage(page - 1, document.pageCount ?? 0);
  await progressRecords.save({ id: documentId, position: createPageAnchor(page), progressPct });
}

/** Saves that the user moved to a word. `isFinished` says that the flow has ended, whatever text follows it. */
export async function saveWordPosition(
  documentId: string,
  text: ReadingText,
  wordIndex: number,
  isFinished = false,
): Promise<void> {
  const saveCount = countSave(documentId);
  const position = await createWordAnchor(text, wordIndex);
  const progressPct = isFinished ? 100 : computePercentage(wordIndex, text.wordCount);
  const saved = progressRecords.get(documentId);
  const isUnchanged =
    saved?.position.wordIndex === wordIndex &&
    saved.position.textHash === text.hash &&
    saved.progressPct >= progressPct;
  if (isUnchanged || saveCount !== saveCounts.get(documentId) || !documents.get(documentId)) return;
  await progressRecords.save({ id: documentId, position, progressPct });
}

/** The word at which every mode continues. */
export async function findReadingPosition(documentId: string, text: ReadingText): Promise<number> {
  return resolveAnchor(text, progressRecords.get(documentId)?.position ?? createPageAnchor(1));
}
