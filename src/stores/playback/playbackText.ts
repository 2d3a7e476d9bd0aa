import { UserError } from '../../domain/errors';
import { FlowSequence, getWordRange } from '../../domain/playback/FlowSequence';
import type { FlowOptions } from '../../domain/readingText/flow';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { documents, markDocumentOpened } from '../documents';
import { extractionOutcomes } from '../extraction';
import { findReadingPosition, progressRecords } from '../progress';
import { loadReadingText } from '../readingTexts';
import { getSetting } from '../settings';
import { reportError } from '../toasts';

export interface PlaybackStart {
  text: ReadingText;
  flowOptions: FlowOptions;
  /** A word of the flow. */
  wordIndex: number;
}

const NO_TEXT_MESSAGE = 'This PDF has only pictures of its pages, so it has no text to play.';
const NO_FLOW_MESSAGE = 'This document has only tables, captions or notes, so it has no running text to play.';
const UNAVAILABLE_MESSAGE = 'This document’s text isn’t available. Open the document to try again.';

function waitForExtraction(documentId: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = extractionOutcomes.subscribe(() => extractionOutcomes.get(documentId) && finishWaiting());
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted || extractionOutcomes.get(documentId)) finishWaiting();
  });
}

async function waitForReadingText(documentId: string, signal: AbortSignal): Promise<ReadingText> {
  let text = await loadReadingText(documentId);
  if (!text && documents.get(documentId)?.type === 'pdf') {
    await waitForExtraction(documentId, signal);
    text = await loadReadingText(documentId);
  }
  if (text && text.wordCount > 0) return text;
  throw new UserError(extractionOutcomes.get(documentId)?.outcome === 'noText' ? NO_TEXT_MESSAGE : UNAVAILABLE_MESSAGE);
}

/**
 * Finds where playback starts: at `requestedIndex`, or else at the reading position, or at the beginning of a finished
 * document. It waits for a PDF that is still being extracted, and rejects with a `UserError` when there is no flow.
 */
export async function loadPlaybackStart(
  documentId: string,
  requestedIndex: number | undefined,
  signal: AbortSignal,
): Promise<PlaybackStart> {
  // This also moves a PDF to the front of the extraction queue.
  markDocumentOpened(documentId).catch(reportError);
  const text = await waitForReadingText(documentId, signal);
  const flowOptions = { skipCitations: getSetting('skipCitations') };
  const sentences = new FlowSequence(text, flowOptions, (all) => all.map(({ words }) => getWordRange(words)));
  const wordIndex = requestedIndex ?? (await findReadingPosition(documentId, text));
  const sentence = (await sentences.findItemFrom(wordIndex)) ?? (await sentences.findItemUpTo(wordIndex));
  if (!sentence) throw new UserError(NO_FLOW_MESSAGE);

  const isFinished = requestedIndex === undefined && progressRecords.get(documentId)?.progressPct === 100;
  if (isFinished && !(await sentences.findItemFrom(sentence.lastWordIndex + 1))) {
    return { text, flowOptions, wordIndex: (await sentences.findItemFrom(0))!.firstWordIndex };
  }
  const isInSentence = wordIndex >= sentence.firstWordIndex && wordIndex <= sentence.lastWordIndex;
  return { text, flowOptions, wordIndex: isInSentence ? wordIndex : sentence.firstWordIndex };
}
