import { joinFlowWords, type FlowSentence, type FlowWord } from '../readingText/flow';
import type { TextChunk, WordRange } from '../readingText/format';
import { getWordPage, getWordRange } from './FlowSequence';
import { computeTimeShares } from './pacing';
import { endsClause } from './punctuation';

/** Words are grouped up to this many characters, about the most that one glance takes in. */
const MAX_GROUP_LENGTH = 26;

export interface Flash extends WordRange {
  text: string;
  words: FlowWord[];
  sentence: FlowSentence;
  /** Null in an article. */
  page: number | null;
  /** The flash's time, in multiples of the average word's. */
  timeShare: number;
}

/** A group never continues past a clause, so that its pause falls between two flashes. */
function groupWords(words: readonly FlowWord[], wordsPerFlash: number): FlowWord[][] {
  const groups: FlowWord[][] = [];
  let length = 0;
  for (const word of words) {
    const group = groups.at(-1);
    length += word.text.length + 1;
    if (group && group.length < wordsPerFlash && length <= MAX_GROUP_LENGTH && !endsClause(group.at(-1)!.text)) {
      group.push(word);
    } else {
      groups.push([word]);
      length = word.text.length;
    }
  }
  return groups;
}

export function createFlashes(sentences: readonly FlowSentence[], chunk: TextChunk, wordsPerFlash: number): Flash[] {
  const timeShares = computeTimeShares(sentences);
  let shareIndex = 0;
  return sentences.flatMap((sentence) =>
    groupWords(sentence.words, wordsPerFlash).map((words) => {
      const { firstWordIndex, lastWordIndex } = getWordRange(words);
      const timeShare = words.reduce((sum) => sum + timeShares[shareIndex++]!, 0);
      const page = getWordPage(chunk, firstWordIndex);
      return { firstWordIndex, lastWordIndex, text: joinFlowWords(words), words, sentence, page, timeShare };
    }),
  );
}
