/** Ligatures, presentation forms, radicals that stand in for ideographs, and mathematical letters. */
const COMPATIBILITY_FORM =
  /[\u0132\u0133\u017F\u2E80-\u2FDF\uFB00-\uFDFF\uFE10-\uFE19\uFE30-\uFE4F\uFE70-\uFEFC\u{1D400}-\u{1D7FF}]/u;
/** Controls, soft hyphens, zero-width spaces, direction marks, the Arabic justification stroke and unmapped glyphs. */
const INVISIBLE = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u0640\uFEFF\uFFFC-\uFFFF]/u;
/** Symbol and Wingdings codes in the private use area; nearly all of them are list bullets. */
const SYMBOL_FONT_BULLET = /[\uF06C\uF06E\uF071\uF075\uF076\uF0A7\uF0A8\uF0B7\uF0D8\uF0FC]/;

/** TeX draws an accent as a separate glyph over its letter. */
export const COMBINING_ACCENTS: ReadonlyMap<number, string> = new Map(
  Object.entries({
    '`': '\u0300',
    '´': '\u0301',
    ˆ: '\u0302',
    '˜': '\u0303',
    '¯': '\u0304',
    '˘': '\u0306',
    '˙': '\u0307',
    '¨': '\u0308',
    '˚': '\u030A',
    '˝': '\u030B',
    ˇ: '\u030C',
    '¸': '\u0327',
    '˛': '\u0328',
  }).map(([accent, mark]) => [accent.charCodeAt(0), mark]),
);

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const cache = new Map<number, string>();

/** Returns the text that a reader would type for `codePoint`; empty when it is invisible. */
export function normalizeCharacter(codePoint: number): string {
  let text = cache.get(codePoint);
  if (text !== undefined) return text;
  text = String.fromCodePoint(codePoint);
  if (INVISIBLE.test(text)) text = '';
  else if (SYMBOL_FONT_BULLET.test(text)) text = '•';
  else if (COMPATIBILITY_FORM.test(text)) text = text.normalize('NFKC').trim();
  else if (codePoint === 0x2010 || codePoint === 0x2011) text = '-';
  cache.set(codePoint, text);
  return text;
}

export function addAccent(letterCode: number, mark: string): string {
  const DOTLESS_I = 0x131;
  return ((letterCode === DOTLESS_I ? 'i' : String.fromCharCode(letterCode)) + mark).normalize('NFC');
}
