import { z } from 'zod';
import { create } from 'zustand';
import { createTable } from './storage/createTable';

const extractionOutcomeSchema = z.enum([
  'ready',
  'noText',
  'passwordRequired',
  'corrupt',
  'tooManyPages',
  'cancelled',
  'failed',
]);

export type ExtractionOutcome = z.infer<typeof extractionOutcomeSchema>;

export interface ExtractionState {
  /** `pending` until an outcome is stored. */
  status: ExtractionOutcome | 'pending';
  /** From 0 to 1 while the extraction runs, otherwise null. */
  progress: number | null;
}

/** How each PDF's extraction ended on this device. A PDF without a row is still to be extracted. */
export const extractionOutcomes = createTable(
  'extractionOutcome',
  z.object({ id: z.string(), outcome: extractionOutcomeSchema }),
);

export const useRunningExtraction = create<{ documentId: string | null; progress: number }>(() => ({
  documentId: null,
  progress: 0,
}));

/** The state of a PDF's text. An article has no extraction. */
export function useExtractionState(documentId: string): ExtractionState {
  const status = extractionOutcomes.useRow(documentId)?.outcome ?? 'pending';
  const progress = useRunningExtraction((running) => (running.documentId === documentId ? running.progress : null));
  return { status, progress };
}

/** Stops a pending extraction and discards its partial text. `retryExtraction` starts it again. */
export async function cancelExtraction(documentId: string): Promise<void> {
  if (!extractionOutcomes.get(documentId)) await extractionOutcomes.putRows([{ id: documentId, outcome: 'cancelled' }]);
}

export function retryExtraction(documentId: string): Promise<void> {
  return extractionOutcomes.removeRows([documentId]);
}
