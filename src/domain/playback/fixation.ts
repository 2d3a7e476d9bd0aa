import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const READABLE = /[\p{L}\p{N}\p{So}]/u;
/** The eye recognises a word fastest when it lands this far into it. */
const FOCUS_FRACTION = 0.27;

export interface FixationParts {
  before: string;
  focus: string;
  after: string;
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/**
 * Splits a flash round its optimal recognition point: one whole grapheme cluster, never punctuation or a space.
 * Right-to-left text stays one run, because cutting it would break its letter joins and its order.
 */
export function splitAtFocus(text: string): FixationParts {
  if (isRightToLeft(text)) return { before: '', focus: text, after: '' };
  const graphemes = [...splitGraphemes(text)];
  const readableIndexes = graphemes.flatMap((grapheme, index) => (READABLE.test(grapheme) ? [index] : []));
  const focusIndex = readableIndexes[Math.round(readableIndexes.length * FOCUS_FRACTION)] ?? 0;
  return {
    before: graphemes.slice(0, focusIndex).join(''),
    focus: graphemes[focusIndex] ?? '',
    after: graphemes.slice(focusIndex + 1).join(''),
  };
}
