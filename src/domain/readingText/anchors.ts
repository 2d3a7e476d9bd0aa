import { z } from 'zod';
import { clampNumber } from '../numbers';
import type { TextChunk } from './format';
import { getWordText, type ReadingText } from './ReadingText';

/** Words kept on each side of the anchored word, to tell its repetitions apart. */
const CONTEXT_WORD_COUNT = 5;
/** Bounds the record when a word is a long URL or a line of symbols. */
const MAX_CONTEXT_WORD_LENGTH = 40;

/** A stored position. Without `wordIndex`, it is the start of `page`. */
export const anchorSchema = z.object({
  page: z.int().min(1).nullable(),
  wordIndex: z.int().min(0).nullable(),
  textHash: z.string().nullable(),
  /** The words before the anchored word, joined by spaces. */
  prefix: z.string(),
  /** The anchored word and the words after it, joined by spaces. */
  quote: z.string(),
});

export type Anchor = z.infer<typeof anchorSchema>;

function readContextWords(chunk: TextChunk): string[] {
  return chunk.wordStarts.map((_, index) => readContextWord(chunk, index));
}

function readContextWord(chunk: TextChunk, index: number): string {
  return Array.from(getWordText(chunk, index)).slice(0, MAX_CONTEXT_WORD_LENGTH).join('');
}

function joinContextWords(chunk: TextChunk, start: number, end: number): string {
  const first = Math.max(0, start);
  const length = Math.min(end, chunk.wordStarts.length) - first;
  return Array.from({ length }, (_, index) => readContextWord(chunk, first + index)).join(' ');
}

export function createPageAnchor(page: number): Anchor {
  return { page, wordIndex: null, textHash: null, prefix: '', quote: '' };
}

export async function createWordAnchor(text: ReadingText, wordIndex: number): Promise<Anchor> {
  const chunk = await text.loadChunkAtWord(wordIndex);
  const index = wordIndex - chunk.firstWordIndex;
  return {
    page: chunk.wordPages[index] ?? null,
    wordIndex,
    textHash: text.hash,
    prefix: joinContextWords(chunk, index - CONTEXT_WORD_COUNT, index),
    quote: joinContextWords(chunk, index, index + CONTEXT_WORD_COUNT + 1),
  };
}

/** Returns the word index of `anchor` in `text`, finding it again by page and quotation when the text differs. */
export async function resolveAnchor(text: ReadingText, anchor: Anchor): Promise<number> {
  if (anchor.wordIndex === null) return text.getPageStart(anchor.page ?? 1);
  const storedIndex = clampNumber(anchor.wordIndex, 0, text.wordCount - 1);
  if (anchor.textHash === text.hash) return storedIndex;

  const nearestChunk = text.findChunkIndex(storedIndex);
  const chunkIndexes =
    anchor.page === null
      ? [nearestChunk - 1, nearestChunk, nearestChunk + 1].filter((index) => index >= 0 && index < text.chunkCount)
      : text.findPageChunkIndexes(anchor.page);
  const prefixWords = anchor.prefix ? anchor.prefix.split(' ') : [];
  const context = [...prefixWords, ...anchor.quote.split(' ')];

  let best = { wordIndex: anchor.page === null ? storedIndex : text.getPageStart(anchor.page), score: 1 };
  for (const chunkIndex of chunkIndexes) {
    const chunk = await text.loadChunk(chunkIndex);
    const words = readContextWords(chunk);
    words.forEach((word, index) => {
      if ((chunk.wordPages[index] ?? null) !== anchor.page) return;
      const matchCount = context.filter((other, offset) => other === words[index - prefixWords.length + offset]).length;
      const score = matchCount + (word === context[prefixWords.length] ? CONTEXT_WORD_COUNT : 0);
      const wordIndex = chunk.firstWordIndex + index;
      const isNearer = Math.abs(wordIndex - storedIndex) < Math.abs(best.wordIndex - storedIndex);
      if (score > best.score || (score === best.score && score > 1 && isNearer)) best = { wordIndex, score };
    });
  }
  return best.wordIndex;
}
