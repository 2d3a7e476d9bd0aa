import { chatMessageSchema } from '../domain/companion/messages';
import { createTable } from './storage/createTable';

/** Grouped by document. Chat stays on this device. */
export const chatMessages = createTable('chatMessage', chatMessageSchema, {
  getGroupKey: (message) => message.documentId,
});

export function clearChat(documentId: string): Promise<void> {
  return chatMessages.removeRows(chatMessages.getGroup(documentId).map(({ id }) => id));
}
