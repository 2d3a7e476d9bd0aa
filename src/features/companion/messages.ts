import { anchorRange, readPreview, resolveRange, verifyQuotations } from '../../domain/companion/excerpts';
import type { ChatKind, UserMessage } from '../../domain/companion/messages';
import {
  describePassage,
  readPassage,
  readPassageAround,
  readSelectedPassage,
  type Passage,
} from '../../domain/companion/passage';
import type { WordRange } from '../../domain/readingText/format';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import type { ApiSchemas } from '../../services/api/client';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { chatMessages } from '../../stores/chat';
import { findReadingPosition } from '../../stores/progress';
import { callApi } from '../../stores/session';
import { hasErrorCode } from './failures';

/** The server gives up, and refunds, at 25 seconds. */
const REQUEST_TIMEOUT_MS = 30_000;

export async function choosePassage(
  documentId: string,
  text: ReadingText,
  selection: WordRange | null,
): Promise<Passage> {
  if (selection) return readSelectedPassage(text, selection);
  return readPassageAround(text, await findReadingPosition(documentId, text));
}

export interface Prompt {
  kind: ChatKind;
  /** Empty for a summary. */
  question: string;
  selection: WordRange | null;
}

/** Adds the user's message to the chat, with the range of text that it sends. */
export async function storeMessage(
  id: string,
  documentId: string,
  text: ReadingText,
  prompt: Prompt,
): Promise<UserMessage> {
  const { range } = await choosePassage(documentId, text, prompt.selection);
  // The chat is ordered by this time, so it must rise even when the device's clock is set back.
  const latestTime = chatMessages.getGroup(documentId).reduce((time, other) => Math.max(time, other.createdAt), 0);
  const message: UserMessage = {
    id,
    documentId,
    role: 'user',
    kind: prompt.kind,
    text: prompt.question,
    createdAt: Math.max(getServices().clock.getTime(), latestTime + 1),
    requestId: createId(),
    passageRange: await anchorRange(text, range),
    passageLabel: await describePassage(text, range, prompt.selection),
    selectionPreview: prompt.selection && (await readPreview(text, range)),
  };
  await chatMessages.putRows([message]);
  return message;
}

async function fetchAnswer(
  message: UserMessage,
  passage: Passage,
  signal: AbortSignal,
): Promise<ApiSchemas['CompanionAnswer']> {
  const { documentId, kind, text } = message;
  const isSelection = message.selectionPreview !== null;
  const postRequest = (requestId: string): Promise<ApiSchemas['CompanionAnswer']> => {
    const body = {
      requestId,
      documentId,
      kind,
      passage: passage.text,
      isSelection,
      ...(kind === 'question' && { question: text }),
    };
    return callApi((api) => api.POST('/ai', { body }), { timeoutMs: REQUEST_TIMEOUT_MS, signal });
  };
  try {
    return await postRequest(message.requestId);
  } catch (error) {
    if (signal.aborted || !hasErrorCode(error, 'conflict')) throw error;
    // Only the server knows which attempts reached it, so an id is replaced when it says that the id is spent.
    const requestId = createId();
    await chatMessages.putRows([{ ...message, requestId }]);
    return postRequest(requestId);
  }
}

/** Asks the server, and adds its answer to the chat with the quotations that pass the check. */
export async function storeAnswer(message: UserMessage, text: ReadingText, signal: AbortSignal): Promise<void> {
  const passage = await readPassage(text, await resolveRange(text, message.passageRange));
  const answer = await fetchAnswer(message, passage, signal);
  const quotations = await verifyQuotations(text, passage, answer.quotations);
  if (signal.aborted) return;
  if (answer.source === 'extracted' && quotations.length === 0) {
    throw new Error(`no quotation in the answer to requestId ${message.requestId} is in the passage`);
  }
  await chatMessages.putRows([
    {
      id: createId(),
      documentId: message.documentId,
      role: 'assistant',
      kind: message.kind,
      text: answer.source === 'extracted' ? '' : answer.text,
      createdAt: getServices().clock.getTime(),
      userMessageId: message.id,
      source: answer.source,
      quotations,
      isTruncated: answer.isTruncated,
    },
  ]);
}
