import { isFlowKind, type BlockKind, type TextChunk } from './format';

export interface FlowWord {
  wordIndex: number;
  text: string;
  /** False inside unspaced scripts and after an em dash. */
  hasSpaceBefore: boolean;
}

export interface FlowSentence {
  words: FlowWord[];
  blockKind: BlockKind;
  isBlockEnd: boolean;
}

export interface FlowOptions {
  skipCitations: boolean;
}

const LETTER_OR_NUMBER = /[\p{L}\p{N}]/u;

const EMPTY_BRACKETS = /\(\)|\[\]|<>/g;

function appendPunctuation(word: string, punctuation: string): string {
  if (/[.!?]$/.test(word) && punctuation === '.') return word;
  return (/^[.,;:!?)]/.test(punctuation) ? word.replace(/[,;:]$/, '') : word) + punctuation;
}

/** Marks the code units of `chunk.text` that belong to a citation. */
function createCitationMask(chunk: TextChunk): Uint8Array {
  const mask = new Uint8Array(chunk.text.length);
  for (const { start, end } of chunk.citationRanges) mask.fill(1, start, end);
  return mask;
}

function readSentenceWords(chunk: TextChunk, first: number, end: number, mask: Uint8Array | null): FlowWord[] {
  const words: FlowWord[] = [];
  for (let index = first; index < end; index += 1) {
    const start = chunk.wordStarts[index]!;
    let text = chunk.text.slice(start, chunk.wordEnds[index]);
    if (mask?.subarray(start, start + text.length).includes(1)) {
      text = text.replace(/[^]/g, (unit, offset: number) => (mask[start + offset] ? '' : unit));
      if (!LETTER_OR_NUMBER.test(text)) {
        // Punctuation after a dropped citation closes the word before it.
        const previous = words.at(-1);
        const punctuation = text.replace(EMPTY_BRACKETS, '');
        if (previous && punctuation) previous.text = appendPunctuation(previous.text, punctuation);
        continue;
      }
    }
    words.push({ wordIndex: chunk.firstWordIndex + index, text, hasSpaceBefore: chunk.wordEnds[index - 1] !== start });
  }
  return words;
}

/** The sentences of a chunk that speed reading and speech present, in order. */
export function getFlowSentences(chunk: TextChunk, { skipCitations }: FlowOptions): FlowSentence[] {
  const mask = skipCitations ? createCitationMask(chunk) : null;
  const sentences: FlowSentence[] = [];
  let sentenceIndex = 0;
  for (const block of chunk.blocks) {
    const blockEnd = block.wordStart + block.wordCount;
    const firstSentenceCount = sentences.length;
    for (; (chunk.sentenceStarts[sentenceIndex] ?? blockEnd) < blockEnd; sentenceIndex += 1) {
      if (!isFlowKind(block.kind)) continue;
      const end = chunk.sentenceStarts[sentenceIndex + 1] ?? blockEnd;
      const words = readSentenceWords(chunk, chunk.sentenceStarts[sentenceIndex]!, end, mask);
      if (words.length > 0) sentences.push({ words, blockKind: block.kind, isBlockEnd: false });
    }
    if (sentences.length > firstSentenceCount) sentences.at(-1)!.isBlockEnd = true;
  }
  return sentences;
}

export function joinFlowWords(words: readonly FlowWord[]): string {
  return words.map((word, index) => (index > 0 && word.hasSpaceBefore ? ` ${word.text}` : word.text)).join('');
}
