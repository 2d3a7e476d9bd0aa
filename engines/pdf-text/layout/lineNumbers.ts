import { getFragmentText, getLength } from './fragments';
import type { Fragment } from './fragments';
import type { Characters } from './types';

/** A numbered list or a contents page rarely has more entries than this in the size of its text. */
const MIN_COUNT = 25;
const MIN_SMALL_PRINT_COUNT = 8;
const ALIGNMENT_TOLERANCE_EMS = 1.5;

/** Finds the line numbers in the margins of a manuscript or a legal document. */
export function findLineNumbers(fragments: Fragment[], characters: Characters): Fragment[] {
  const numbers = fragments.filter(
    (fragment) => getLength(fragment) <= 4 && /^\d+$/.test(getFragmentText(fragment, characters)),
  );
  if (numbers.length < MIN_SMALL_PRINT_COUNT) return [];
  const longLines = fragments.filter((fragment) => getLength(fragment) > 30);
  if (longLines.length < numbers.length / 2) return [];
  const textLeft = longLines.reduce((left, line) => Math.min(left, line.left), Infinity);
  const textRight = longLines.reduce((right, line) => Math.max(right, line.right), -Infinity);
  const textSize = longLines[longLines.length >> 1]!.fontSize;

  return [numbers.filter(({ right }) => right < textLeft), numbers.filter(({ left }) => left > textRight)].flatMap(
    (side) => {
      const middle = side[side.length >> 1];
      if (!middle) return [];
      const column = side
        .filter(({ right }) => Math.abs(right - middle.right) < ALIGNMENT_TOLERANCE_EMS * middle.fontSize)
        .sort((first, second) => first.baseline - second.baseline);
      const values = column.map((fragment) => Number(getFragmentText(fragment, characters)));
      const stepCount = values.filter((value, index) => [1, 5].includes(value - values[index - 1]!)).length;
      const minCount = middle.fontSize < 0.8 * textSize ? MIN_SMALL_PRINT_COUNT : MIN_COUNT;
      return column.length >= minCount && stepCount >= column.length - 2 ? column : [];
    },
  );
}
