import type { OffsetRange } from './format';

const LAST_CHARACTERS = new Set('.!?…。！？؟।"\'”’»)]」』）⁰¹²³⁴⁵⁶⁷⁸⁹');
const SENTENCE_END = /[.!?…。！？؟।]["'”’»)\]」』）⁰¹²³⁴-⁹]*$/;
const STARTS_IN_LOWER_CASE = /^["'“‘([]*\p{Ll}/u;
const INITIALS = /^["'“‘([]*(?:\p{Lu}\.|(?:\p{L}\.){2,})$/u;
const ABBREVIATION = /^["'“‘([]*(?:mr|mrs|ms|dr|prof|st|mt|sr|jr|rev|hon|gen|col|capt|lt|sgt|gov|sen|vs|cf|viz|al)\.$/i;
const ABBREVIATION_BEFORE_NUMBER =
  /^[([]*(?:no|nos|p|pp|fig|figs|eq|eqs|ref|refs|vol|ch|sec|art|approx|ca|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.$/i;
const STARTS_WITH_NUMBER = /^[([]*\d/;
const LIST_NUMBER = /^(?:\d+\.)+$/;

function endsSentence(word: string, nextWord: string, isFirstInSentence: boolean): boolean {
  if (!SENTENCE_END.test(word) || STARTS_IN_LOWER_CASE.test(nextWord)) return false;
  if (word !== 'I.' && INITIALS.test(word)) return false;
  if (ABBREVIATION.test(word)) return false;
  if (isFirstInSentence && LIST_NUMBER.test(word)) return false;
  return !(ABBREVIATION_BEFORE_NUMBER.test(word) && STARTS_WITH_NUMBER.test(nextWord));
}

/** Returns the indexes into `words`, the words of one block, at which a sentence starts. */
export function findSentenceStarts(text: string, words: readonly OffsetRange[]): number[] {
  const starts: number[] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous) {
      starts.push(index);
    } else if (LAST_CHARACTERS.has(text.charAt(previous.end - 1))) {
      const isFirstInSentence = starts.at(-1) === index - 1;
      if (endsSentence(text.slice(previous.start, previous.end), text.slice(word.start, word.end), isFirstInSentence)) {
        starts.push(index);
      }
    }
  });
  return starts;
}
