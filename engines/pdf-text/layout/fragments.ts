import type { Characters, TextStyle } from './types';

/** A run of characters on one baseline with no gap wider than a word space can be. */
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
/** Superscripts and subscripts stay within this distance of the baseline. */
export const MAX_BASELINE_SHIFT_EMS = 0.6;
/** Accents and kerning move backwards by less than this. */
const MAX_BACKSTEP_EMS = 1.2;
export const MIN_DROP_CAP_RATIO = 1.9;

export function findFragments({ count, lefts, rights, baselines, styles }: Characters): Fragment[] {
  const fragments: Fragment[] = [];
  for (let start = 0, end = 1; start < count; start = end++) {
    let style = styles[start]!;
    let left = lefts[start]!;
    let right = rights[start]!;
    let baseline = baselines[start]!;
    // Boyer-Moore majority vote for the style, so that a leading marker does not set the size or the baseline.
    let voteCount = 1;
    for (; end < count; end++) {
      const nextStyle = styles[end]!;
      let em = style.fontSize;
      if (nextStyle !== style) {
        if (nextStyle.direction !== style.direction || nextStyle.isDiagonal !== style.isDiagonal) break;
        if (end - start <= 2 && em > MIN_DROP_CAP_RATIO * nextStyle.fontSize) break;
        em = Math.max(em, nextStyle.fontSize);
      }
      const shift = Math.abs(baselines[end]! - (style.isDiagonal ? baselines[end - 1]! : baseline));
      if (shift > (style.isDiagonal ? 1.5 : MAX_BASELINE_SHIFT_EMS) * em) break;
      if (lefts[end]! - right > MAX_WORD_GAP_EMS * em || lefts[end - 1]! - lefts[end]! > MAX_BACKSTEP_EMS * em) break;

      if (lefts[end]! < left) left = lefts[end]!;
      if (rights[end]! > right) right = rights[end]!;
      if (nextStyle === style) {
        voteCount++;
        // Following small shifts keeps a skewed line of a scan in one piece.
        if (shift < 0.1 * em) baseline = baselines[end]!;
      } else if (--voteCount <= 0 && (nextStyle.fontSize >= style.fontSize || voteCount < -3)) {
        style = nextStyle;
        baseline = baselines[end]!;
        voteCount = 1;
      }
    }
    fragments.push({ start, end, left, right, baseline, style, fontSize: style.fontSize });
  }
  return fragments;
}
