import type { OffsetRange } from './format';

const HAN = '\\u3005\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}';
const HIRAGANA = '\\u3041-\\u309F';
const KATAKANA = '\\u30A1-\\u30FA\\u30FC-\\u30FF';
/** Thai, Lao, Myanmar and Khmer. */
const SOUTH_EAST_ASIAN = '\\u0E01-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF';
const UNSPACED = `${HAN}${HIRAGANA}${KATAKANA}${SOUTH_EAST_ASIAN}`;
const OPENING_PUNCTUATION = '（「『《〈【〔“‘(\\[';
const CLOSING_PUNCTUATION = '。、，．！？；：）」』》〉】〕”’…・';

/** The first code unit at which a token can need more than a split at white space. */
const FIRST_SPECIAL_CODE_UNIT = 0x0e01;
const HAS_UNSPACED_SCRIPT = new RegExp(`[${UNSPACED}]`, 'u');

/** Scripts without spaces are cut into units of about a word's length, each with its punctuation. */
const UNSPACED_UNIT = new RegExp(
  `[${OPENING_PUNCTUATION}]*(?:` +
    `(?:[${HAN}]\\p{M}*){1,2}[${HIRAGANA}]{0,3}|[${KATAKANA}]{1,12}[${HIRAGANA}]{0,3}|[${HIRAGANA}]{1,4}|` +
    `(?:[\\u0E40-\\u0E44\\u0EC0-\\u0EC4]?[${SOUTH_EAST_ASIAN}](?:\\u17D2[${SOUTH_EAST_ASIAN}]|[\\p{M}\\u0E30\\u0E32\\u0E33])*){1,4}|` +
    `[^${UNSPACED}${OPENING_PUNCTUATION}${CLOSING_PUNCTUATION}]+|[^]` +
    `)[${CLOSING_PUNCTUATION},.!?;:)\\]]*`,
  'gu',
);

/** An em dash ends a word when another word follows it directly. */
const DASH_SEPARATED_UNIT = /—*[^—]+(?:—+[^\p{L}\p{N}“‘]*)?|—+/gu;

const NON_ASCII_WHITE_SPACE = /\s/;

function isWhiteSpace(code: number): boolean {
  if (code < 0xa0) return code === 0x20 || (code >= 0x09 && code <= 0x0d);
  return (code === 0xa0 || code >= 0x1680) && NON_ASCII_WHITE_SPACE.test(String.fromCharCode(code));
}

/** Finds the words of `text`. They cover every character other than white space, in order. */
export function splitWords(text: string): OffsetRange[] {
  const words: OffsetRange[] = [];
  for (let start = 0, end = 0; start < text.length; start = ++end) {
    let isPlain = true;
    for (; end < text.length; end += 1) {
      const code = text.charCodeAt(end);
      if (isWhiteSpace(code)) break;
      if (code >= FIRST_SPECIAL_CODE_UNIT) isPlain = false;
    }
    if (end === start) continue;
    if (isPlain) {
      words.push({ start, end });
      continue;
    }
    const token = text.slice(start, end);
    for (const unit of token.match(HAS_UNSPACED_SCRIPT.test(token) ? UNSPACED_UNIT : DASH_SEPARATED_UNIT) ?? []) {
      words.push({ start, end: (start += unit.length) });
    }
  }
  return words;
}
