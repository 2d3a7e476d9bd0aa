import { useMemo } from 'react';
import { resolveRange, type Quotation } from '../../domain/companion/excerpts';
import { groupExchanges, type Exchange, type UserMessage } from '../../domain/companion/messages';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { chatMessages } from '../../stores/chat';
import { closeCompanion } from '../../stores/companion';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import type { Prompt } from './messages';
import { retryMessage, submitPrompt, useRequests } from './requests';

export interface Chat {
  exchanges: Exchange[];
  isBusy: boolean;
  submitPrompt: (prompt: Prompt, onStored?: () => void) => void;
  /** Sends a message that has no answer again. */
  retryMessage: (message: UserMessage) => void;
  /** Asks for another answer, as a new message, with or without the original selection. */
  repeatMessage: (message: UserMessage, isSelectionKept: boolean) => void;
  openQuotation: (quotation: Quotation) => void;
}

export function useChat(documentId: string, text: ReadingText): Chat {
  const messages = chatMessages.useGroup(documentId);
  const isPending = useRequests(({ pending }) => pending[documentId] !== undefined);

  async function repeatMessage(message: UserMessage, isSelectionKept: boolean): Promise<void> {
    const hasSelection = isSelectionKept && message.selectionPreview !== null;
    const selection = hasSelection ? await resolveRange(text, message.passageRange) : null;
    submitPrompt(documentId, text, { kind: message.kind, question: message.text, selection });
  }

  async function openQuotation(quotation: Quotation): Promise<void> {
    const focus = await resolveRange(text, quotation);
    closeCompanion();
    navigation.navigate('Reader', { documentId, focus }, { pop: true });
  }

  return {
    exchanges: useMemo(() => groupExchanges(messages), [messages]),
    isBusy: isPending,
    submitPrompt: (prompt, onStored) => submitPrompt(documentId, text, prompt, onStored),
    retryMessage: (message) => retryMessage(message, text),
    repeatMessage: (message, isSelectionKept) => void repeatMessage(message, isSelectionKept).catch(reportError),
    openQuotation: (quotation) => void openQuotation(quotation).catch(reportError),
  };
}
