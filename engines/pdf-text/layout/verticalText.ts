import { isHangul, isUnspacedScript } from './characters';
import { ASCENT_EMS, DESCENT_EMS } from './geometry';
import type { Characters, TextStyle } from './types';

/** An ideograph's square extends this far above its baseline. */
const IDEOGRAPH_ASCENT_EMS = 0.88;
/** Two stacked characters also occur where a horizontal label wraps. */
const MIN_VERTICAL_RUN_LENGTH = 3;

const isSquare = (codePoint: number): boolean => isUnspacedScript(codePoint) || isHangul(codePoint);

/** Gives upright characters that are written top to bottom direction 1, whose lines also progress right to left. */
export function turnVerticalText(characters: Characters, pageWidth: number): void {
  const { count, codePoints, lefts, rights, baselines, styles } = characters;
  const isBelowPrevious = (index: number): boolean => {
    const { fontSize, direction } = styles[index]!;
    const drop = (baselines[index]! - baselines[index - 1]!) / fontSize;
    // Punctuation is shifted up and right within its square, and digits are narrower than it.
    const isAligned = Math.abs(lefts[index]! - lefts[index - 1]!) < 0.7 * fontSize;
    return direction === 0 && styles[index - 1]!.direction === 0 && isAligned && drop > 0.25 && drop < 2.1;
  };

  const runs: { start: number; end: number }[] = [];
  let squareCount = 0;
  let stackedCount = 0;
  for (let start = 0, end = 1; start < count; start = end++) {
    while (end < count && isBelowPrevious(end)) end++;
    let runSquareCount = 0;
    for (let index = start; index < end; index++) if (isSquare(codePoints[index]!)) runSquareCount++;
    squareCount += runSquareCount;
    if (runSquareCount === 0 || styles[start]!.direction !== 0) continue;
    if (end - start >= MIN_VERTICAL_RUN_LENGTH) stackedCount += runSquareCount;
    runs.push({ start, end });
  }

  const isBesideNext = (index: number): boolean =>
    index >= 0 &&
    index + 1 < count &&
    Math.abs(baselines[index + 1]! - baselines[index]!) < 0.2 * styles[index]!.fontSize &&
    Math.abs(lefts[index + 1]! - rights[index]!) < 0.3 * styles[index]!.fontSize;
  const isVerticalPage = stackedCount > squareCount / 2;
  const verticalRuns = runs.filter(
    ({ start, end }) =>
      end - start >= MIN_VERTICAL_RUN_LENGTH || (isVerticalPage && !isBesideNext(start - 1) && !isBesideNext(end - 1)),
  );

  const turnedStyles = new Map<TextStyle, TextStyle>();
  for (const { start, end } of verticalRuns) {
    const centre = (lefts[start]! + rights[start]!) / 2;
    for (let index = start; index < end; index++) {
      const style = styles[index]!;
      if (!turnedStyles.has(style)) turnedStyles.set(style, { ...style, direction: 1 });
      styles[index] = turnedStyles.get(style)!;
      lefts[index] = baselines[index]! - IDEOGRAPH_ASCENT_EMS * style.fontSize;
      rights[index] = lefts[index]! + style.fontSize;
      baselines[index] = pageWidth - centre + ((ASCENT_EMS - DESCENT_EMS) / 2) * style.fontSize;
    }
  }
}
