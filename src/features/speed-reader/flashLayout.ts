import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { FixationParts } from '../../domain/playback/fixation';

/** Where the focus letter stands, as a fraction of the stage's width. More of a word follows it than precedes it. */
export const FOCUS_POSITION = 0.39;
export const MIN_FLASH_FONT_SIZE = 12;

/** Inter Medium's advance widths in ems, rounded up by class. Measuring would cost each flash a second layout. */
const WIDTH_CLASSES: [pattern: RegExp, width: number][] = [
  [/^[ijlI.,:;!'’‘|\s]/, 0.31],
  [/^[ftr()[\]/]/, 0.41],
  [/^[mwMW@%—…ÆæŒœЖШЩЮжшщюф]/, 1.02],
  [/^[\p{Lu}&#]/u, 0.79],
  [/^[\u0020-\u06FF\u1E00-\u206F]/, 0.64],
  [/^[\u2E80-\uD7FF\uFF00-\uFFEF]/, 1],
];
/** Emoji, and the syllable clusters of Indic scripts. */
const OTHER_WIDTH = 1.35;

export function estimateWidth(text: string): number {
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    width += WIDTH_CLASSES.find(([pattern]) => pattern.test(grapheme))?.[1] ?? OTHER_WIDTH;
  }
  return width;
}

/** The largest size, up to `maxFontSize`, at which the parts fit on one line with the focus at `focusPosition`. */
export function computeFlashFontSize(
  { before, focus, after }: FixationParts,
  focusPosition: number,
  stageWidth: number,
  maxFontSize: number,
): number {
  const halfFocusWidth = estimateWidth(focus) / 2;
  return Math.min(
    maxFontSize,
    (stageWidth * focusPosition) / (estimateWidth(before) + halfFocusWidth),
    (stageWidth * (1 - focusPosition)) / (estimateWidth(after) + halfFocusWidth),
  );
}
