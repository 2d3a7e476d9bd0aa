import { utf8ToBytes } from '@noble/hashes/utils.js';
import { clampNumber, findFloorIndex } from '../numbers';
import type { WordRange } from '../readingText/format';
import type { ReadingText } from '../readingText/ReadingText';

export const MAX_PASSAGE_WORDS = 12_000;
export const MAX_PASSAGE_BYTES = 200_000;

/** The part of a document that one request sends. */
export interface Passage {
  range: WordRange;
  /** The document offset of `text`. */
  startOffset: number;
  text: string;
}

/** Replaces running headers and page numbers with spaces, which keeps every offset. */
async function blankRunningHeaders(text: ReadingText, passage: Passage): Promise<Passage> {
  const lastChunkIndex = text.findChunkIndex(passage.range.lastWordIndex);
  let blankedText = '';
  for (let index = text.findChunkIndex(passage.range.firstWordIndex); index <= lastChunkIndex; index += 1) {
    const chunk = await text.loadChunk(index);
    const shift = chunk.firstOffset - passage.startOffset;
    for (const block of chunk.blocks.filter(({ kind }) => kind === 'runningHeader')) {
      const start = Math.max(0, shift + chunk.wordStarts[block.wordStart]!);
      const end = Math.min(passage.text.length, shift + chunk.wordEnds[block.wordStart + block.wordCount - 1]!);
      if (start < end) blankedText += passage.text.slice(blankedText.length, start) + ' '.repeat(end - start);
    }
  }
  blankedText += passage.text.slice(blankedText.length);
  return blankedText.trim() ? { ...passage, text: blankedText } : passage;
}

export async function readPassage(text: ReadingText, range: WordRange): Promise<Passage> {
  const content = await text.readRange(range);
  return blankRunningHeaders(text, { range, startOffset: content.start, text: content.text });
}

/** Narrows `range` to the whole sentences inside it. */
async function trimToSentences(text: ReadingText, range: WordRange): Promise<WordRange> {
  const firstChunk = await text.loadChunkAtWord(range.firstWordIndex);
  const firstStart = firstChunk.sentenceStarts.find(
    (start) => firstChunk.firstWordIndex + start >= range.firstWordIndex,
  );
  const firstWordIndex = firstChunk.firstWordIndex + (firstStart ?? firstChunk.wordStarts.length);
  let end = range.lastWordIndex + 1;
  if (end < text.wordCount) {
    const { firstWordIndex: chunkStart, sentenceStarts } = await text.loadChunkAtWord(end);
    end = chunkStart + sentenceStarts[findFloorIndex(sentenceStarts, end - chunkStart)]!;
  }
  return firstWordIndex < end ? { firstWordIndex, lastWordIndex: end - 1 } : range;
}

/** Reads the range that `findRange` gives for the largest word count whose text is within the byte limit. */
async function fitPassage(text: ReadingText, findRange: (wordCount: number) => Promise<WordRange>): Promise<Passage> {
  for (let maxWordCount = MAX_PASSAGE_WORDS; ;) {
    const passage = await readPassage(text, await findRange(maxWordCount));
    const wordCount = passage.range.lastWordIndex - passage.range.firstWordIndex + 1;
    const byteCount = utf8ToBytes(passage.text).length;
    if (byteCount <= MAX_PASSAGE_BYTES || wordCount === 1) return passage;
    maxWordCount = Math.max(1, Math.floor((0.98 * wordCount * MAX_PASSAGE_BYTES) / byteCount));
  }
}

/** The selection, or as much of its start as the limits allow. */
export function readSelectedPassage(text: ReadingText, selection: WordRange): Promise<Passage> {
  return fitPassage(text, async (wordCount) => ({
    firstWordIndex: selection.firstWordIndex,
    lastWordIndex: Math.min(selection.lastWordIndex, selection.firstWordIndex + wordCount - 1),
  }));
}

/** The whole text when the limits allow, and otherwise the sentences around `wordIndex`. */
export function readPassageAround(text: ReadingText, wordIndex: number): Promise<Passage> {
  return fitPassage(text, (maxWordCount) => {
    const wordCount = Math.min(maxWordCount, text.wordCount);
    const firstWordIndex = clampNumber(wordIndex - Math.floor(wordCount / 2), 0, text.wordCount - wordCount);
    return trimToSentences(text, { firstWordIndex, lastWordIndex: firstWordIndex + wordCount - 1 });
  });
}

/** `your selection`, `pages 86–121`, `page 3`, `the whole article` or `40–75% of the article` */
export async function describePassage(
  text: ReadingText,
  range: WordRange,
  selection: WordRange | null,
): Promise<string> {
  const { firstWordIndex, lastWordIndex } = range;
  if (selection) return lastWordIndex < selection.lastWordIndex ? 'the start of your selection' : 'your selection';
  const firstPage = await text.findWordPage(firstWordIndex);
  const lastPage = await text.findWordPage(lastWordIndex);
  if (firstPage !== null) return firstPage === lastPage ? `page ${firstPage}` : `pages ${firstPage}–${lastPage}`;
  if (lastWordIndex - firstWordIndex + 1 === text.wordCount) return 'the whole article';
  const startPercentage = Math.floor((100 * firstWordIndex) / text.wordCount);
  return `${startPercentage}–${Math.ceil((100 * (lastWordIndex + 1)) / text.wordCount)}% of the article`;
}
