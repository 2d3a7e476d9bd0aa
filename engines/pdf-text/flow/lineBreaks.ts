import { isHangul, isUnspacedScript } from '../layout/characters';
import type { Vocabulary } from './vocabulary';

/** What replaces a line end: a space, nothing, or nothing with the line's last character (a hyphen) removed too. */
export type LineBreak = 'space' | 'join' | 'dehyphenate';

/** Automatic hyphenation ends far more lines than this; below it, line-end hyphens are mostly real. */
const MIN_AUTOMATIC_HYPHENATION_RATE = 0.025;
/** Words that take a hyphen in nearly every English compound that they start. */
const COMPOUND_FIRST_WORD =
  /^(?:self|well|non|half|cross|high|low|long|short|full|open|real|two|three|four|five|first|second|third|single|quasi)$/i;
/** And those that take one in nearly every compound that they end. */
const COMPOUND_LAST_WORD =
  /^(?:based|related|specific|driven|oriented|dependent|level|scale|term|known|friendly|free|up|defined|order|only|speed|solving|income|owned)$/;
/** `pre- and post-war`: the hyphen is suspended, and the next word is not its other half. */
const CONJUNCTION = /^(?:and|or|to|und|oder)$/;
/** Particles and endings, which never start a word. */
const KOREAN_SUFFIX = /^(?:[은는을를의에와과로다며고서]|에서|으로|에게|적으로|적인|니다|습니다)$/;
const OPEN_WEB_ADDRESS = /(?:https?:|www\.|doi\.org)\S*$/;

export function classifyLineBreak(before: string, after: string, vocabulary: Vocabulary): LineBreak {
  const last = before.charAt(before.length - 1);
  if (last === '\u00AD') return 'dehyphenate';
  const lastWord = before.slice(before.lastIndexOf(' ') + 1);
  if (lastWord.length > 4 && OPEN_WEB_ADDRESS.test(lastWord))
    return continuesWebAddress(last, after) ? 'join' : 'space';
  if (last === '-') return classifyHyphen(lastWord, after, vocabulary);
  if (last === '—' || last === '–' || last === '/') return lastWord.length > 1 ? 'join' : 'space';
  if (isHangul(last.charCodeAt(0))) return continuesKoreanWord(lastWord, after, vocabulary) ? 'join' : 'space';
  return isUnspacedScript(last.charCodeAt(0)) || isUnspacedScript(after.charCodeAt(0)) ? 'join' : 'space';
}

/** Korean has spaces, but its lines also break inside words. */
function continuesKoreanWord(lastWord: string, after: string, vocabulary: Vocabulary): boolean {
  const tail = /^[가-힣]+/.exec(after)?.[0];
  return (
    tail !== undefined &&
    (KOREAN_SUFFIX.test(tail) || vocabulary.getCount(/[가-힣]+$/.exec(lastWord.slice(-30))![0] + tail) > 0)
  );
}

function continuesWebAddress(last: string, after: string): boolean {
  const firstWord = after.split(' ', 1)[0]!;
  if ('-_=&?#:'.includes(last)) return true;
  return (
    /[/\w.]/.test(last) &&
    (/\w[/_=]|^\/|[a-z\d]\.[a-z\d]/.test(firstWord) || ('/.'.includes(last) && /^[a-z\d]\S*\d/.test(firstWord)))
  );
}

function classifyHyphen(lastWord: string, after: string, vocabulary: Vocabulary): LineBreak {
  if (lastWord.length === 1) return 'space';
  const head = /[\p{L}\p{M}]+(?=-$)/u.exec(lastWord.slice(-60))?.[0];
  const tail = /^[\p{L}\p{M}]+/u.exec(after)?.[0];
  if (!head || !tail) return 'join';

  const joinedCount = vocabulary.getCount(head + tail);
  const hyphenatedCount = vocabulary.getCount(`${head}-${tail}`);
  if (joinedCount > 0 || hyphenatedCount > 0) return hyphenatedCount >= joinedCount ? 'join' : 'dehyphenate';

  const isCapitals = (text: string): boolean => text !== text.toLowerCase() && text === text.toUpperCase();
  if (head.length === 1 || isCapitals(head) !== isCapitals(tail) || (isCapitals(tail[0]!) && !isCapitals(tail)))
    return 'join';
  // Each half is counted once where it stands, so a second occurrence shows that it is a word.
  const isHeadWord = vocabulary.getCount(head) > 1;
  const isTailWord = vocabulary.getCount(tail) > 1;
  if (CONJUNCTION.test(tail) && after[tail.length] === ' ' && /^\S+ \S+-/.test(after)) return 'space';
  if (COMPOUND_LAST_WORD.test(tail) && head.length > 3) return 'join';
  if (COMPOUND_FIRST_WORD.test(head) && (tail.length > 4 || (isTailWord && tail.length > 3))) return 'join';
  const isInCompound = lastWord.at(-head.length - 2) === '-' || after[tail.length] === '-';
  if (isHeadWord && isTailWord && (isInCompound || (head.length > 3 && tail.length > 4))) return 'join';
  const isHyphenatedByHand = (vocabulary.getHyphenationRate() ?? 1) < MIN_AUTOMATIC_HYPHENATION_RATE;
  return isHyphenatedByHand && ((isHeadWord && head.length > 2) || isTailWord) ? 'join' : 'dehyphenate';
}

/** Whether a drop cap is a word of its own (`A boat`) and not the first letter of one (`After`). */
export function isDropCapWord(text: string, vocabulary: Vocabulary): boolean {
  const [, initial, rest] = /^([AIO])(\p{L}+)/u.exec(text) ?? [];
  return !!initial && !!rest && vocabulary.getCount(initial + rest) <= 1 && vocabulary.getCount(rest) > 0;
}
