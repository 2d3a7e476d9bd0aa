import type { Block } from '../layout/types';

const MAX_LEVEL = 4;
const SECTION_NUMBER = /^\d+((?:\.\d+)*)\.? /;
/** Headings whose sizes differ by less than this, in points, are of one rank. */
const SIZE_TOLERANCE_POINTS = 0.4;

/** Gives each heading its depth under the more prominent headings before it. */
export class HeadingLevels {
  private readonly openRanks: number[] = [];

  getLevel({ fontSize, lines }: Block): number {
    // Among headings of one size, `2.1` is under `2`.
    const numberDepth = (SECTION_NUMBER.exec(lines[0]!.text)?.[1]?.split('.').length ?? 1) - 1;
    const rank = fontSize - numberDepth * 2 * SIZE_TOLERANCE_POINTS;
    while ((this.openRanks.at(-1) ?? Infinity) < rank + SIZE_TOLERANCE_POINTS) this.openRanks.pop();
    return Math.min(MAX_LEVEL, this.openRanks.push(rank));
  }
}
