import type { FlowSentence } from '../readingText/flow';
import { endsClause } from './punctuation';

/** Extra time, in multiples of a plain word's. */
const EXTRA_WEIGHTS = { number: 0.3, clauseEnd: 0.5, sentenceEnd: 1, blockEnd: 1.4 };
const PLAIN_WORD_LENGTH = 6;
const WEIGHT_PER_EXTRA_CHARACTER = 0.05;
const MAX_LENGTH_WEIGHT = 1.6;
/** Pauses are paid for within a window of about this many words, so any 600 words run at the set rate. */
const WINDOW_WORD_COUNT = 24;

const DIGIT = /\d/;

function computeWeights({ words, isBlockEnd }: FlowSentence): number[] {
  return words.map(({ text }, index) => {
    const extraLength = Math.max(0, text.length - PLAIN_WORD_LENGTH);
    const weight = 1 + Math.min(MAX_LENGTH_WEIGHT, extraLength * WEIGHT_PER_EXTRA_CHARACTER);
    const numberWeight = DIGIT.test(text) ? EXTRA_WEIGHTS.number : 0;
    if (index === words.length - 1)
      return weight + numberWeight + EXTRA_WEIGHTS[isBlockEnd ? 'blockEnd' : 'sentenceEnd'];
    return weight + numberWeight + (endsClause(text) ? EXTRA_WEIGHTS.clauseEnd : 0);
  });
}

/** Each word's share of the time, in order. The shares average exactly 1, so the rate delivered is the rate set. */
export function computeTimeShares(sentences: readonly FlowSentence[]): number[] {
  const weights = sentences.flatMap(computeWeights);
  const windowCount = Math.max(1, Math.floor(weights.length / WINDOW_WORD_COUNT));
  const getWindowStart = (windowIndex: number): number => Math.round((windowIndex * weights.length) / windowCount);
  return Array.from({ length: windowCount }).flatMap((_, windowIndex) => {
    const windowWeights = weights.slice(getWindowStart(windowIndex), getWindowStart(windowIndex + 1));
    const meanWeight = windowWeights.reduce((sum, weight) => sum + weight, 0) / windowWeights.length;
    return windowWeights.map((weight) => weight / meanWeight);
  });
}

export function computeDurationMs(timeShare: number, wordsPerMinute: number): number {
  return (timeShare * 60_000) / wordsPerMinute;
}
