import {
  DRAWN_SPACE,
  FIRST_COMPLEX_SCRIPT,
  isComplexScript,
  isShapedScript,
  isUnspacedScript,
  NO_SPACE,
} from './characters';
import type { Fragment } from './fragments';
import type { Characters } from './types';

/** A gap this wide between styles is a space even where PDFium reports none. */
const IMPLIED_SPACE_EMS = 0.2;
/** CJK justification, and the margin that word processors put round Latin text in it, stay below this. */
const MAX_UNSPACED_GAP_EMS = 0.45;
const MIN_TRACKING_EMS = 0.06;
/** In letter-spaced text, a word space is this much wider than the usual gap. */
const MIN_TRACKED_SPACE_EMS = 0.13;
const MIN_TRACKED_LENGTH = 5;

/** Whether a space stands between two characters that are neighbours on their line. */
export function isSpaceBetween(characters: Characters, previous: number, index: number, em: number): boolean {
  const { codePoints, lefts, rights, baselines, spaces, styles } = characters;
  const gapEms = (lefts[index]! - rights[previous]!) / em;
  const space = previous === index - 1 ? spaces[index] : undefined;
  if (space === DRAWN_SPACE || gapEms > MAX_UNSPACED_GAP_EMS) return true;
  if (isUnspacedScript(codePoints[index]!) || isUnspacedScript(codePoints[previous]!)) return false;
  if (space === undefined) return gapEms > IMPLIED_SPACE_EMS / 2;
  if (space !== NO_SPACE) return true;
  // A denominator would otherwise run on from its numerator.
  if (styles[index] === styles[previous])
    return gapEms < -IMPLIED_SPACE_EMS && baselines[index]! - baselines[previous]! > em / 2;
  if (isScriptName(characters, previous, index, em)) return true;
  return gapEms > IMPLIED_SPACE_EMS && !isComplexScript(codePoints[index]!);
}

/** An italic variable and the name in its subscript or superscript are spoken as two words: `q max`, not `qmax`. */
function isScriptName(
  { codePoints, baselines, styles }: Characters,
  previous: number,
  index: number,
  em: number,
): boolean {
  const isShifted =
    styles[index]!.fontSize < 0.85 * em && Math.abs(baselines[index]! - baselines[previous]!) > 0.1 * em;
  return (
    isShifted &&
    styles[previous]!.font.isItalic &&
    /^\p{L}{2}$/u.test(String.fromCodePoint(codePoints[previous]!, codePoints[index]!))
  );
}

/**
 * The boxes of shaped glyphs leave gaps that PDFium takes for spaces. Where a page draws the spaces of such a
 * script, the ones that PDFium adds inside it are dropped.
 */
export function dropFalseSpaces({ count, codePoints, spaces }: Characters): void {
  const addedIndexes: number[] = [];
  let drawnCount = 0;
  for (let index = 1; index < count; index++) {
    if (spaces[index] === NO_SPACE || !isShapedScript(codePoints[index]!) || !isShapedScript(codePoints[index - 1]!))
      continue;
    if (spaces[index] === DRAWN_SPACE) drawnCount++;
    else addedIndexes.push(index);
  }
  if (drawnCount >= addedIndexes.length / 2) for (const index of addedIndexes) spaces[index] = NO_SPACE;
}

/** PDFium takes the gaps in a letter-spaced title for spaces; only those wider than the rest are. */
export function correctTrackedSpaces({ start, end, fontSize, style }: Fragment, characters: Characters): void {
  const { codePoints, lefts, rights, spaces } = characters;
  const length = end - start;
  const getGapEms = (index: number): number => (lefts[index]! - rights[index - 1]!) / fontSize;
  if (length < MIN_TRACKED_LENGTH || style.font.isItalic || style.font.isMonospace) return;
  let tightCount = 0;
  for (let index = start + 1; index < end; index++) {
    if (getGapEms(index) < MIN_TRACKING_EMS && ++tightCount > length / 3) return;
  }

  const isLetter = (codePoint: number): boolean =>
    codePoint < FIRST_COMPLEX_SCRIPT && /\p{L}/u.test(String.fromCodePoint(codePoint));
  if (codePoints.subarray(start, end).filter(isLetter).length < 0.7 * length) return;
  const gaps = Float32Array.from({ length: length - 1 }, (_, offset) => getGapEms(start + offset + 1)).sort();
  const trackingEms = gaps[gaps.length >> 1]!;
  if (trackingEms > MAX_UNSPACED_GAP_EMS) return;
  for (let index = start + 1; index < end; index++) {
    spaces[index] = getGapEms(index) > trackingEms + MIN_TRACKED_SPACE_EMS ? DRAWN_SPACE : NO_SPACE;
  }
}
