import { clampNumber } from '../numbers';
import type { FlowSentence } from '../readingText/flow';
import { endsClause } from './punctuation';

/** Extra time, in multiples of a plain word's. */
const EXTRA_WEIGHTS = { number: 0.3, clauseEnd: 0.5, sentenceEnd: 1, blockEnd: 1.4 };
const PLAIN_WORD_LENGTH = 6;
const WEIGHT_PER_EXTRA_CHARACTER = 0.05;
const MAX_LENGTH_WEIGHT = 1.6;
/** Pauses are paid for within a window of about this many words. */
const WINDOW_WORD_COUNT = 24;
/** The most that playback is ahead of or behind an even pace, in words. Twice this is under 0.5% of 600 words. */
const MAX_DRIFT = 1.45;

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

function convertToShares(weights: readonly number[]): number[] {
  const meanWeight = weights.reduce((sum, weight) => sum + weight, 0) / weights.length;
  let drift = 0;
  return weights.map((weight) => {
    const previousDrift = clampNumber(drift, -MAX_DRIFT, MAX_DRIFT);
    drift += weight / meanWeight - 1;
    return 1 + clampNumber(drift, -MAX_DRIFT, MAX_DRIFT) - previousDrift;
  });
}

/** Each word's share of the time, in order. The shares average exactly 1, so the rate delivered is the rate set. */
export function computeTimeShares(sentences: readonly FlowSentence[]): number[] {
  const weights = sentences.flatMap(computeWeights);
  const windowCount = Math.max(1, Math.floor(weights.length / WINDOW_WORD_COUNT));
  const getWindowStart = (windowIndex: number): number => Math.round((windowIndex * weights.length) / windowCount);
  return Array.from({ length: windowCount }).flatMap((_, windowIndex) =>
    convertToShares(weights.slice(getWindowStart(windowIndex), getWindowStart(windowIndex + 1))),
  );
}

export function computeDurationMs(timeShare: number, wordsPerMinute: number): number {
  return (timeShare * 60_000) / wordsPerMinute;
}
