import type { DocumentRecord } from '../domain/records';
import { getAllowance } from './allowances';
import { documents } from './documents';
import { extractionOutcomes, retryExtraction, type ExtractionOutcome } from './extraction';
import { openLimitSheet } from './limitSheet';
import { navigation } from './navigation';
import { reportError, showToast } from './toasts';

const REFUSAL_MESSAGES: Record<Exclude<ExtractionOutcome, 'ready'>, string> = {
  noText: 'This PDF has only pictures of its pages, so there’s no text to speed read.',
  passwordRequired: 'This PDF needs a password, so it can’t be speed read.',
  corrupt: 'This PDF is damaged, so it can’t be speed read.',
  tooManyPages: 'This PDF has too many pages to speed read.',
  cancelled: 'Preparing this PDF’s text was cancelled.',
  failed: 'This PDF’s text couldn’t be prepared.',
};

/** For each document whose text is awaited, the function that ends the wait. */
const textWaits = new Map<string, () => void>();

/** A document from another device has a word count but no extraction on this one. */
function getTextStatus(record: DocumentRecord): ExtractionOutcome | 'pending' {
  if (record.type === 'article' || record.wordCount > 0) return 'ready';
  return extractionOutcomes.get(record.id)?.outcome ?? 'pending';
}

function getRouteKey(): string | undefined {
  return navigation.isReady() ? navigation.getCurrentRoute()?.key : undefined;
}

function enableWhenTextIsReady(documentId: string, onEnabled?: () => void): void {
  showToast({ message: 'Preparing the text for speed reading…' });
  const routeKey = getRouteKey();
  const stopWaiting = extractionOutcomes.subscribe((ids) => {
    if (!ids.includes(documentId) || !extractionOutcomes.get(documentId)) return;
    stopWaiting();
    textWaits.delete(documentId);
    // A user who has moved to another screen is not pulled away from it.
    const showReadyToast = (): void =>
      showToast({ message: `“${documents.get(documentId)?.title}” is ready to speed read.` });
    enableSpeedReading(documentId, getRouteKey() === routeKey ? onEnabled : showReadyToast);
  });
  textWaits.get(documentId)?.();
  textWaits.set(documentId, stopWaiting);
}

/**
 * Makes a document a speed book, if it is not one yet, and then calls `onEnabled`. At the book limit the Limit sheet
 * opens first. A PDF without text is refused with a message.
 */
export function enableSpeedReading(documentId: string, onEnabled?: () => void): void {
  const record = documents.get(documentId);
  if (!record) return;
  if (record.speedEnabled) {
    onEnabled?.();
    return;
  }
  const textStatus = getTextStatus(record);
  if (textStatus !== 'ready' && textStatus !== 'pending') {
    const retryText = (): void =>
      void retryExtraction(documentId).then(() => enableSpeedReading(documentId, onEnabled), reportError);
    const canRetry = textStatus === 'cancelled' || textStatus === 'failed';
    showToast({
      message: REFUSAL_MESSAGES[textStatus],
      action: canRetry ? { label: 'Try again', onPress: retryText } : undefined,
    });
  } else if (getAllowance('speedBooks').remaining === 0) {
    openLimitSheet('speedBooks', () => enableSpeedReading(documentId, onEnabled));
  } else if (textStatus === 'pending') {
    enableWhenTextIsReady(documentId, onEnabled);
  } else {
    // A speed book counts until it is deleted, so it must be listed in the library.
    documents.update(documentId, { speedEnabled: true, isInLibrary: true }).then(onEnabled).catch(reportError);
  }
}
