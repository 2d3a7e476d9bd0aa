import { z } from 'zod';
import { timestampSchema } from '../records';
import { anchoredRangeSchema, quotationSchema } from './excerpts';

export const MAX_QUESTION_LENGTH = 2000;

const messageSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  kind: z.enum(['question', 'summary']),
  text: z.string(),
  createdAt: timestampSchema,
});

const userMessageSchema = messageSchema.extend({
  role: z.literal('user'),
  /** Stored with the passage's range, so that a retry after a restart repeats the request and is not charged again. */
  requestId: z.string(),
  passageRange: anchoredRangeSchema,
  /** What was sent, as in `pages 86–121`. */
  passageLabel: z.string(),
  /** The first words of the selection, when a selection was sent. */
  selectionPreview: z.string().nullable(),
});

const assistantMessageSchema = messageSchema.extend({
  role: z.literal('assistant'),
  userMessageId: z.string(),
  /** An `extracted` answer has no text of its own, only quotations. */
  source: z.enum(['generated', 'extracted', 'noMatch']),
  quotations: z.array(quotationSchema),
  isTruncated: z.boolean(),
});

export const chatMessageSchema = z.discriminatedUnion('role', [userMessageSchema, assistantMessageSchema]);

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type UserMessage = z.infer<typeof userMessageSchema>;
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
export type ChatKind = ChatMessage['kind'];

export interface Exchange {
  request: UserMessage;
  answer: AssistantMessage | null;
}

/** Pairs each request with its answer, oldest first. */
export function groupExchanges(messages: readonly ChatMessage[]): Exchange[] {
  const answers = new Map(
    messages.filter((message) => message.role === 'assistant').map((answer) => [answer.userMessageId, answer]),
  );
  return messages
    .filter((message) => message.role === 'user')
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((request) => ({ request, answer: answers.get(request.id) ?? null }));
}

/** The answer as plain text, for the clipboard and for a report. */
export function formatAnswer({ text, quotations }: AssistantMessage): string {
  const quotationLines = quotations.map(
    (quotation) => `“${quotation.text}”${quotation.first.page === null ? '' : ` (page ${quotation.first.page})`}`,
  );
  return [text, ...quotationLines].filter(Boolean).join('\n\n');
}
