import type { BlockKind, TextChunk, WordRange } from '../readingText/format';
import { containsWord } from './marks';

export interface BlockRange extends WordRange {
  kind: BlockKind;
  level: number;
}

/** The blocks of a chunk, by document word indexes. */
export function getBlockRanges(chunk: TextChunk): BlockRange[] {
  return chunk.blocks.map(({ kind, level = 1, wordStart, wordCount }) => ({
    kind,
    level,
    firstWordIndex: chunk.firstWordIndex + wordStart,
    lastWordIndex: chunk.firstWordIndex + wordStart + wordCount - 1,
  }));
}

/** Whether `block` is a running header or page number in which `range` neither starts nor ends. */
export function isPassedHeader(block: BlockRange, range: WordRange): boolean {
  return (
    block.kind === 'runningHeader' &&
    !containsWord(block, range.firstWordIndex) &&
    !containsWord(block, range.lastWordIndex)
  );
}
