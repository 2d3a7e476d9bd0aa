/** Text patterns that several layout stages share. */

// Word processors draw bullets from symbol fonts, which map them to the private use area.
const BULLET = '[•◦▪▫■□●○◆◇►▶▸‣⁃∙·➢➤✓✔❖❑\\uE000-\\uF8FF]';
const DASH = '[-–—*]';
const ORDINAL = '(?:\\d{1,3}|[a-zA-Z]|[ivx]{2,5}|[IVX]{2,5})';
const ENUMERATOR = `(?:\\(?${ORDINAL}\\)|${ORDINAL}\\.|\\[\\d{1,3}\\])`;

export const BULLET_START = new RegExp(`^${BULLET}`);
export const LIST_ITEM_START = new RegExp(`^(?:${BULLET}|(?:${DASH}|${ENUMERATOR}) )`);
/** A list marker, a section number or a footnote number, and nothing else. */
export const MARKER_ONLY = new RegExp(`^(?:${BULLET}|${DASH}|o|${ENUMERATOR}|[A-Z\\d]\\d{0,2}(?:\\.\\d{1,2})*\\.?)$`);

/** The end of a sentence or of a clause that introduces something, with closing quotes and a footnote mark. */
const SENTENCE_END = /[.!?:…。！？：؟।][\s"'’”»)\]」』）]*(?:[\d⁰¹²³⁴-⁹*†]{1,3}|\[[\d,– -]+\])?$/;
export const LOWERCASE_START = /^[("'‘“]?\p{Ll}/u;
export const NOTE_MARK_START = /^[⁰¹²³⁴-⁹*∗†‡]/;
export const CONTENTS_ENTRY_END = /(?: …|\. \.) \w+$/;
export const LETTER = /\p{L}/u;

const LABEL_WORD =
  'fig(?:ure|ura)?|tab(?:le|leau|elle|la)?|abb(?:ildung)?|chart|diagram|graph|exhibit|plate|scheme|photo|map';
const CAPTION_LABEL = new RegExp(
  `^(?:(?:supplementary |appendix )?(?:${LABEL_WORD})\\.? ?(?:[A-Z]?[.-]?\\d+(?:[.-]\\d+)*[a-z]?|[IVX]+\\b)|(?:[图圖図表표]|그림) ?\\d+(?:[.-]\\d+)*)`,
  'i',
);
/** After the label, a sentence about the figure goes on in lower case or with a comma: `Table 2 shows`. */
const CAPTION_SEPARATOR = /^(?:$| ?[.:：|–—-]| [^\p{Ll}(])/u;

export function isCaptionStart(text: string): boolean {
  const label = CAPTION_LABEL.exec(text)?.[0];
  return label !== undefined && text[0] === text[0]!.toUpperCase() && CAPTION_SEPARATOR.test(text.slice(label.length));
}

export function endsSentence(text: string): boolean {
  const lastCode = text.charCodeAt(text.length - 1);
  // Most lines end in a lower-case letter, and only the last characters of the rest can match.
  if (lastCode >= 0x61 && lastCode <= 0x7a) return false;
  const ending = text.slice(-12);
  return SENTENCE_END.test(ending) && !/\d[.:]\d+$/.test(ending);
}
