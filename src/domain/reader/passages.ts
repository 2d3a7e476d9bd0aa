import { BLOCK_SEPARATOR, type WordRange } from '../readingText/format';
import type { ReadingText } from '../readingText/ReadingText';
import { getBlockRanges, isPassedHeader } from './blocks';
import { areRangesOverlapping } from './marks';

/** The text of `range` as a user would quote it: without the running headers and page numbers that it passes over. */
export async function readPassage(text: ReadingText, range: WordRange): Promise<string> {
  const parts: string[] = [];
  const lastChunkIndex = text.findChunkIndex(range.lastWordIndex);
  for (let chunkIndex = text.findChunkIndex(range.firstWordIndex); chunkIndex <= lastChunkIndex; chunkIndex += 1) {
    const chunk = await text.loadChunk(chunkIndex);
    for (const block of getBlockRanges(chunk)) {
      if (!areRangesOverlapping(block, range) || isPassedHeader(block, range)) continue;
      const first = Math.max(block.firstWordIndex, range.firstWordIndex) - chunk.firstWordIndex;
      const last = Math.min(block.lastWordIndex, range.lastWordIndex) - chunk.firstWordIndex;
      parts.push(chunk.text.slice(chunk.wordStarts[first], chunk.wordEnds[last]));
    }
  }
  return parts.join(BLOCK_SEPARATOR);
}
