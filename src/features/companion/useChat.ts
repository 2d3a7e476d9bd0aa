import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { resolveRange, type Quotation } from '../../domain/companion/excerpts';
import { groupExchanges, type Exchange, type UserMessage } from '../../domain/companion/messages';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { getAllowance } from '../../stores/allowances';
import { chatMessages } from '../../stores/chat';
import { closeCompanion } from '../../stores/companion';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { ALLOWANCE_KINDS, sendMessage, showLimit, storeMessage, useRequests, type Prompt } from './requests';

export interface Chat {
  exchanges: Exchange[];
  isBusy: boolean;
  /** Calls `onStored` once the message is in the chat. With no allowance left, it opens the Limit sheet instead. */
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
  const storing = useMutation({
    async mutationFn({ prompt, onStored }: { prompt: Prompt; onStored?: () => void }): Promise<void> {
      const message = await storeMessage(documentId, text, prompt);
      onStored?.();
      sendMessage(message, text).catch(reportError);
    },
    onError: reportError,
  });

  function submitPrompt(prompt: Prompt, onStored?: () => void): void {
    const storePrompt = (): void => storing.mutate({ prompt, onStored });
    if (getAllowance(ALLOWANCE_KINDS[prompt.kind]).remaining > 0) storePrompt();
    // A question waits in the input after a reward, where the user can still change it.
    else showLimit(prompt.kind, prompt.kind === 'summary' ? storePrompt : undefined);
  }

  async function repeatMessage(message: UserMessage, isSelectionKept: boolean): Promise<void> {
    const hasSelection = isSelectionKept && message.selectionPreview !== null;
    const selection = hasSelection ? await resolveRange(text, message.passageRange) : null;
    submitPrompt({ kind: message.kind, question: message.text, selection });
  }

  async function openQuotation(quotation: Quotation): Promise<void> {
    const focus = await resolveRange(text, quotation);
    closeCompanion();
    navigation.navigate('Reader', { documentId, focus }, { pop: true });
  }

  return {
    exchanges: useMemo(() => groupExchanges(messages), [messages]),
    isBusy: isPending || storing.isPending,
    submitPrompt,
    retryMessage: (message) => void sendMessage(message, text).catch(reportError),
    repeatMessage: (message, isSelectionKept) => void repeatMessage(message, isSelectionKept).catch(reportError),
    openQuotation: (quotation) => void openQuotation(quotation).catch(reportError),
  };
}
