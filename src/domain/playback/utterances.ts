import type { FlowSentence, FlowWord } from '../readingText/flow';
import type { TextChunk, WordRange } from '../readingText/format';
import { getWordPage, getWordRange } from './FlowSequence';
import { endsClause } from './punctuation';

/** Sentences are joined up to this length: engines phrase a few sentences better than one. */
const TARGET_UTTERANCE_LENGTH = 300;
/** A longer sentence is cut, to stay well within every engine's input limit. */
export const MAX_UTTERANCE_LENGTH = 600;
/** A longer word is a hash or encoded data, and only its start is spoken. */
const MAX_WORD_LENGTH = 100;

export interface SpokenWord {
  wordIndex: number;
  /** Null in an article. */
  page: number | null;
  /** The word's offset in its utterance's text. */
  offset: number;
  sentence: WordRange;
}

export interface Utterance extends WordRange {
  text: string;
  words: SpokenWord[];
}

function getSpokenText({ text }: FlowWord): string {
  return text.length > MAX_WORD_LENGTH ? Array.from(text).slice(0, MAX_WORD_LENGTH).join('') : text;
}

function measureWords(words: readonly FlowWord[]): number {
  return words.reduce((length, word) => length + getSpokenText(word).length + 1, 0);
}

/** Cuts a sentence into parts within the maximum length, after a clause where there is one. */
function splitSentence(words: readonly FlowWord[]): FlowWord[][] {
  const parts: FlowWord[][] = [];
  for (let start = 0; start < words.length;) {
    let end = start;
    let clauseEnd = start;
    for (let length = 0; end < words.length; end += 1) {
      length += getSpokenText(words[end]!).length + 1;
      if (length > MAX_UTTERANCE_LENGTH) break;
      if (endsClause(words[end]!.text)) clauseEnd = end + 1;
    }
    if (end < words.length && clauseEnd > start) end = clauseEnd;
    parts.push(words.slice(start, end));
    start = end;
  }
  return parts;
}

/** An utterance ends with its block, so that a heading is not run into the paragraph after it. */
export function createUtterances(sentences: readonly FlowSentence[], chunk: TextChunk): Utterance[] {
  const utterances: Utterance[] = [];
  let utterance: Utterance | null = null;
  for (const { words, isBlockEnd } of sentences) {
    const sentence = getWordRange(words);
    for (const part of splitSentence(words)) {
      if (!utterance || utterance.text.length + measureWords(part) > TARGET_UTTERANCE_LENGTH) {
        utterance = { ...getWordRange(part), text: '', words: [] };
        utterances.push(utterance);
      }
      for (const word of part) {
        const { wordIndex } = word;
        if (utterance.text && word.hasSpaceBefore) utterance.text += ' ';
        utterance.words.push({
          wordIndex,
          page: getWordPage(chunk, wordIndex),
          offset: utterance.text.length,
          sentence,
        });
        utterance.text += getSpokenText(word);
        utterance.lastWordIndex = wordIndex;
      }
    }
    if (isBlockEnd) utterance = null;
  }
  return utterances;
}
