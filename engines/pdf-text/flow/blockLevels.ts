import type { Block } from '../layout/types';

const MAX_LEVEL = 4;
const SECTION_NUMBER = /^\d+((?:\.\d+)*)\.? /;
/** Headings whose sizes differ by less than this are of one rank. */
const SIZE_TOLERANCE_POINTS = 0.4;
/** Right-aligned numbers shift their items by less than this. */
const INDENT_TOLERANCE_EMS = 0.8;
/** An item further right than this is in the next column. */
const MAX_INDENT_STEP_EMS = 5;

/** Closes the entries of `openRanks` that do not outrank `rank`, opens it, and returns its depth. */
function pushRank(openRanks: number[], rank: number, tolerance: number): number {
  while ((openRanks.at(-1) ?? Infinity) < rank + tolerance) openRanks.pop();
  return Math.min(MAX_LEVEL, openRanks.push(rank));
}

/** Gives headings their depth by size and section number, and list items theirs by indentation. */
export class BlockLevels {
  private readonly headingRanks: number[] = [];
  private listRanks: number[] = [];

  /** Call it for every block, in order. */
  getLevel({ kind, fontSize, left, lines }: Block): number | undefined {
    if (kind === 'listItem') {
      if (left + (this.listRanks.at(-1) ?? 0) > MAX_INDENT_STEP_EMS * fontSize) this.listRanks = [];
      return pushRank(this.listRanks, -left, INDENT_TOLERANCE_EMS * fontSize);
    }
    if (kind === 'heading' || kind === 'paragraph') this.listRanks = [];
    if (kind !== 'heading') return undefined;
    // Among headings of one size, `2.1` is under `2`.
    const numberDepth = (SECTION_NUMBER.exec(lines[0]!.text)?.[1]?.split('.').length ?? 1) - 1;
    return pushRank(this.headingRanks, fontSize - numberDepth * 2 * SIZE_TOLERANCE_POINTS, SIZE_TOLERANCE_POINTS);
  }
}
