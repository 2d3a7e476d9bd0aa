import { create } from 'zustand';
import type { ChatKind, UserMessage } from '../../domain/companion/messages';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { createId } from '../../services/ids';
import { getAllowance, refreshAllowances } from '../../stores/allowances';
import { chatMessages } from '../../stores/chat';
import { aiConsent, closeCompanion, getConsentStatus, useCompanionSheet } from '../../stores/companion';
import { openLimitSheet } from '../../stores/limitSheet';
import { reportError } from '../../stores/toasts';
import { describeFailure, hasErrorCode } from './failures';
import { storeAnswer, storeMessage, type Prompt } from './messages';

const ALLOWANCE_KINDS = { question: 'aiMessages', summary: 'aiSummaries' } as const;

interface PendingRequest {
  messageId: string;
  /** The AI messages that remain if this request is answered. */
  remainingMessageCount: number;
}

export const useRequests = create<{
  /** By document: each has one request at a time. */
  pending: Record<string, PendingRequest | undefined>;
  /** Display text, by user message. */
  failures: Record<string, string | undefined>;
}>(() => ({ pending: {}, failures: {} }));

function setPending(documentId: string, request: PendingRequest | undefined): void {
  useRequests.setState(({ pending }) => ({ pending: { ...pending, [documentId]: request } }));
}

function setFailure(messageId: string, failure: string | undefined): void {
  useRequests.setState(({ failures }) => ({ failures: { ...failures, [messageId]: failure } }));
}

export function showLimit(kind: ChatKind, onGranted?: () => void): void {
  openLimitSheet(ALLOWANCE_KINDS[kind], onGranted, closeCompanion);
}

/** Records the answer or the failure. Clearing the chat or withdrawing consent cancels the request. */
async function sendMessage(message: UserMessage, text: ReadingText): Promise<void> {
  const { id, documentId, kind } = message;
  const isPermitted = (): boolean => getConsentStatus() === 'accepted' && chatMessages.get(id) !== undefined;
  if (!isPermitted()) return;
  const controller = new AbortController();
  const stopFunctions = [aiConsent, chatMessages].map((store) =>
    store.subscribe(() => isPermitted() || controller.abort()),
  );
  setFailure(id, undefined);
  try {
    await storeAnswer(message, text, controller.signal);
    await refreshAllowances();
  } catch (error) {
    if (controller.signal.aborted) return;
    setFailure(id, describeFailure(error));
    if (hasErrorCode(error, 'limit_reached')) {
      await refreshAllowances();
      if (useCompanionSheet.getState().documentId === documentId) showLimit(kind);
    }
  } finally {
    stopFunctions.forEach((stop) => stop());
  }
}

/** Runs `request` as the document's pending request, unless it already has one. */
async function runRequest(
  { id, documentId, kind }: Pick<UserMessage, 'id' | 'documentId' | 'kind'>,
  request: () => Promise<void>,
): Promise<void> {
  if (useRequests.getState().pending[documentId]) return;
  const remainingMessageCount = Math.max(0, getAllowance('aiMessages').remaining - (kind === 'question' ? 1 : 0));
  setPending(documentId, { messageId: id, remainingMessageCount });
  await request().catch(reportError);
  setPending(documentId, undefined);
}

/** Adds a message to the chat, calls `onStored`, and sends it. With no allowance left, it opens the Limit sheet. */
export function submitPrompt(documentId: string, text: ReadingText, prompt: Prompt, onStored?: () => void): void {
  const { kind } = prompt;
  if (getAllowance(ALLOWANCE_KINDS[kind]).remaining === 0) {
    // A question waits in the input after a reward, where the user can still change it.
    showLimit(kind, kind === 'summary' ? () => submitPrompt(documentId, text, prompt, onStored) : undefined);
    return;
  }
  const id = createId();
  void runRequest({ id, documentId, kind }, async () => {
    const message = await storeMessage(id, documentId, text, prompt);
    onStored?.();
    await sendMessage(message, text);
  });
}

/** Leaves the allowance to the server, which does not charge again for an answer that was lost on its way. */
export function retryMessage(message: UserMessage, text: ReadingText): void {
  void runRequest(message, () => sendMessage(message, text));
}
