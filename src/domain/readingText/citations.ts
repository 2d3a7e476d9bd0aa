import type { OffsetRange } from './format';

const YEAR = String.raw`(?:(?:1[5-9]|20)\d\d[a-z]?|n\.d\.|in press|forthcoming)`;
const PAGES = String.raw`(?:(?:, ?|: ?)(?:pp?\. ?)?\d{1,4}(?:[–-]\d{1,4})?)?`;
const NAME = String.raw`(?:(?:van|von|de|der|den|da|di|del|la|le) ){0,2}\p{Lu}[\p{L}\p{M}'’.-]{0,30}`;
const AUTHORS = String.raw`${NAME}(?:(?:,? (?:and|&|of|for) |,? )${NAME}){0,7}(?: et al\.?)?`;
/** A date is not a source: `(March 2019)`, `(Since 1984)`. */
const NOT_A_DATE = String.raw`(?!(?:Jan(?:uary)?|Feb(?:ruary)?|March|April|May|June|July|Aug(?:ust)?|Sept?(?:ember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?|Spring|Summer|Autumn|Winter|Since|From|Until|In|Born|Died|Founded|Est|Updated|Revised|AD|FY)\.?,? \d)`;
const SOURCE = String.raw`(?:(?:[Ss]ee(?: also)?|e\.g\.|cf\.),? ){0,2}${NOT_A_DATE}${AUTHORS},? ${YEAR}(?:, ?${YEAR}){0,5}${PAGES}`;
const AUTHOR_YEAR = String.raw`[([]${SOURCE}(?:[;,] ?${SOURCE}){0,40}[)\]]`;
/** In `Lee et al. (2019) showed`, the names are part of the sentence. */
const YEAR_AFTER_AUTHORS = String.raw`(?<=(?:et al\.?|(?:and|&) \p{Lu}\p{L}{1,30}) )\(${YEAR}${PAGES}\)`;

const NUMBERS = String.raw`\[[1-9]\d{0,2}(?:(?:[,;] ?| ?[–-] ?)[1-9]\d{0,2}){0,40}(?:, pp?\. ?[\d–-]{1,9})?\]`;
/** After a short name, brackets are an index: `x[1]`. */
const NUMBERED = String.raw`(?<!(?:^|[^\p{L}])\p{L}{1,2})${NUMBERS}(?:(?:, ?|[–-])${NUMBERS}){0,40}`;

const SUPERSCRIPT = '[⁰¹²³⁴-⁹]';
/** After a number or a unit, a superscript is a power: `10²`, `km²`. */
const NOTE_MARK = String.raw`(?<=\p{Ll}{4}|[.,;:!?"”’])${SUPERSCRIPT}{1,3}(?:[,–-]${SUPERSCRIPT}{1,3}){0,20}`;

const ADDRESS_PART = String.raw`[^\s()<>\u3000-\u9FFF\uFF00-\uFFEF]`;
const WEB_ADDRESS = String.raw`\b(?:https?://|www\.|(?:doi|DOI): ?10\.)(?:${ADDRESS_PART}|\(${ADDRESS_PART}{1,100}\))+(?<![.,;:!?"”’'\]])`;

const CITATION = new RegExp([AUTHOR_YEAR, YEAR_AFTER_AUTHORS, NUMBERED, NOTE_MARK, WEB_ADDRESS].join('|'), 'uy');
/** Trying the full pattern only where it can start is many times faster than searching with it. */
const CITATION_START = new RegExp(String.raw`[([]|${SUPERSCRIPT}|http|www\.|doi:|DOI:`, 'g');

/** Finds the citations, note marks and URLs in the text of one block, in order. */
export function findCitationRanges(text: string): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  CITATION_START.lastIndex = 0;
  for (let start = CITATION_START.exec(text); start; start = CITATION_START.exec(text)) {
    CITATION.lastIndex = start.index;
    if (!CITATION.test(text)) continue;
    ranges.push({ start: start.index, end: CITATION.lastIndex });
    CITATION_START.lastIndex = CITATION.lastIndex;
  }
  return ranges;
}
