import type { Characters, TextStyle } from './types';

/** A run of characters on one line with no gap wider than a word space can be. */
export interface Fragment {
  /** The range in `Characters`; `end` is exclusive. */
  start: number;
  end: number;
  left: number;
  right: number;
  baseline: number;
  /** The style of most characters. */
  style: TextStyle;
  fontSize: number;
}

/** Narrower than any gutter. A wider gap can still be a justified space, which `joinFragments` decides. */
export const MAX_WORD_GAP_EMS = 0.7;
export const MAX_BASELINE_SHIFT_EMS = 0.6;
export const MIN_DROP_CAP_RATIO = 1.9;
/** A note mark, a radical or a large operator, each in a style of its own, can sit this far from the baseline. */
const MAX_SYMBOL_SHIFT_EMS = 1.15;
/** Accents and kerning move backwards by less than this. */
const MAX_BACKSTEP_EMS = 1.2;
/** The denominator of an inline fraction starts back under its numerator. */
const MAX_FRACTION_BACKSTEP_EMS = 6;
/** Following shifts smaller than this keeps a skewed line of a scan in one piece. */
const MAX_SKEW_STEP_EMS = 0.1;
/** More consecutive small characters than this are the line's own text, not a superscript. */
const MAX_SCRIPT_LENGTH = 12;

export function findFragments(characters: Characters): Fragment[] {
  const fragments: Fragment[] = [];
  for (let start = 0; start < characters.count; start = fragments[fragments.length - 1]!.end) {
    fragments.push(readFragment(characters, start));
  }
  return fragments;
}

function readFragment({ count, lefts, rights, baselines, styles }: Characters, start: number): Fragment {
  let style = styles[start]!;
  let left = lefts[start]!;
  let right = rights[start]!;
  let baseline = baselines[start]!;
  // A Boyer-Moore majority vote picks the style, so that a leading marker does not set the size or the baseline.
  let voteCount = 1;
  let end = start + 1;
  for (; end < count; end++) {
    const nextStyle = styles[end]!;
    const nextLeft = lefts[end]!;
    let em = style.fontSize;
    let maxShiftEms = MAX_BASELINE_SHIFT_EMS;
    let maxBackstepEms = MAX_BACKSTEP_EMS;
    if (nextStyle !== style) {
      if (nextStyle.direction !== style.direction || nextStyle.isDiagonal !== style.isDiagonal) break;
      if (end - start <= 2 && em > MIN_DROP_CAP_RATIO * nextStyle.fontSize) break;
      if (nextStyle.fontSize > MIN_DROP_CAP_RATIO * em && end - start > 2) break;
      if (nextStyle.fontSize < em && baselines[end - 1]! < baseline) maxBackstepEms = MAX_FRACTION_BACKSTEP_EMS;
      em = Math.max(em, nextStyle.fontSize);
      if (nextLeft > right - 0.3 * em) maxShiftEms = MAX_SYMBOL_SHIFT_EMS;
    }
    const shift = style.isDiagonal ? 0 : Math.abs(baselines[end]! - baseline);
    if (shift > maxShiftEms * em) break;
    if (nextLeft - right > MAX_WORD_GAP_EMS * em || lefts[end - 1]! - nextLeft > maxBackstepEms * em) break;

    if (nextLeft < left) left = nextLeft;
    if (rights[end]! > right) right = rights[end]!;
    if (nextStyle === style) {
      voteCount++;
      if (shift < MAX_SKEW_STEP_EMS * em) baseline = baselines[end]!;
    } else if (--voteCount <= (nextStyle.fontSize >= style.fontSize ? 0 : -MAX_SCRIPT_LENGTH)) {
      style = nextStyle;
      baseline = baselines[end]!;
      voteCount = 1;
    }
  }
  return { start, end, left, right, baseline, style, fontSize: style.fontSize };
}

export const getLength = ({ start, end }: Fragment): number => end - start;

/** For short fragments: each character is an argument. */
export function getFragmentText({ start, end }: Fragment, { codePoints }: Characters): string {
  return String.fromCodePoint(...codePoints.subarray(start, end));
}
