import type { OffsetRange } from './format';

const AUTHOR_YEAR = String.raw`\((?:see |e\.g\.,? |cf\. )?[A-ZÀ-Þ][^()]{1,200}?,? (?:1[5-9]|20)\d\d[a-z]?(?:, pp?\. ?[\d–-]+)?\)`;
const NUMBERED = String.raw`\[\d{1,3}(?:(?:, ?|[–-])\d{1,3})*\]`;
const WEB_ADDRESS = String.raw`(?:https?://|www\.)[^\s()]*[^\s().,;:!?"”]`;
const CITATION = new RegExp(`${AUTHOR_YEAR}|${NUMBERED}|${WEB_ADDRESS}`, 'g');

/** Finds the citations and URLs in the text of one block, in order. */
export function findCitationRanges(text: string): OffsetRange[] {
  return Array.from(text.matchAll(CITATION), (match) => ({ start: match.index, end: match.index + match[0].length }));
}
