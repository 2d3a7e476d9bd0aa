import { z } from 'zod';
import { create } from 'zustand';
import type { WordRange } from '../domain/readingText/format';
import { timestampSchema } from '../domain/records';
import { getServices } from '../services/Services';
import { createLocalValue } from './storage/createLocalValue';

/** Raise it when the disclosure changes what is sent or where, so that everyone is asked again. */
export const DISCLOSURE_VERSION = 1;

const consentSchema = z.object({
  status: z.enum(['notAsked', 'accepted', 'withdrawn']),
  aiConsentAt: timestampSchema.nullable(),
  disclosureVersion: z.int().min(0),
});

type Consent = z.infer<typeof consentSchema>;

export const aiConsent = createLocalValue<Consent>('aiConsent', consentSchema, {
  status: 'notAsked',
  aiConsentAt: null,
  disclosureVersion: 0,
});

export function getConsentStatus({ status, disclosureVersion }: Consent = aiConsent.get()): Consent['status'] {
  return status === 'accepted' && disclosureVersion < DISCLOSURE_VERSION ? 'notAsked' : status;
}

export function useConsentStatus(): Consent['status'] {
  return getConsentStatus(aiConsent.useValue());
}

/** Whether to show the Ask AI entry points. */
export function useIsCompanionAvailable(): boolean {
  return useConsentStatus() !== 'withdrawn';
}

export function acceptDisclosure(): Promise<void> {
  const aiConsentAt = getServices().clock.getTime();
  return aiConsent.set({ status: 'accepted', aiConsentAt, disclosureVersion: DISCLOSURE_VERSION });
}

export function withdrawConsent(): Promise<void> {
  return aiConsent.set({ status: 'withdrawn', aiConsentAt: null, disclosureVersion: DISCLOSURE_VERSION });
}

/** The sheet is open while `documentId` is set. */
export const useCompanionSheet = create<{ documentId: string | null; selection: WordRange | null }>(() => ({
  documentId: null,
  selection: null,
}));

/** Opens the document's chat, after the disclosure when that has not been accepted. */
export function openCompanion(documentId: string, selection?: WordRange): void {
  useCompanionSheet.setState({ documentId, selection: selection ?? null });
}

export function closeCompanion(): void {
  useCompanionSheet.setState({ documentId: null });
}
