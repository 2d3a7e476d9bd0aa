import { getHorizontalOverlap } from './geometry';
import type { Line } from './types';

/** Double-spaced text has its baselines this far apart. */
const MAX_LEADING_EMS = 2.7;
/** Small capitals and inline code change a line's apparent size by less than this. */
const MAX_SIZE_RATIO = 1.08;
const MAX_SEARCH_COUNT = 200;

/** Groups lines, sorted by baseline, into stacks: runs of one size in which each line is the only one under the last. */
export function findStacks(lines: Line[]): Line[][] {
  const stacks: Line[][] = [];
  const stacksByLastLine = new Map<Line, Line[]>();
  lines.forEach((line, index) => {
    const aboveIndex = findOnlyNeighbor(lines, index, -1);
    const above = lines[aboveIndex];
    const isContinued = above && isSameType(above, line) && findOnlyNeighbor(lines, aboveIndex, 1) === index;
    let stack = isContinued ? stacksByLastLine.get(above) : undefined;
    if (!stack) stacks.push((stack = []));
    stack.push(line);
    stacksByLastLine.set(line, stack);
  });
  return stacks;
}

function isSameType(above: Line, line: Line): boolean {
  const ratio = Math.max(above.fontSize / line.fontSize, line.fontSize / above.fontSize);
  return ratio < (above.isMonospace === line.isMonospace ? MAX_SIZE_RATIO : 1.25);
}

/** Returns the index of the nearest overlapping line above or below, or -1 when there is none or that row has two. */
function findOnlyNeighbor(lines: Line[], index: number, step: 1 | -1): number {
  const line = lines[index]!;
  let nearestIndex = -1;
  let maxDistance = MAX_LEADING_EMS * line.fontSize;
  for (let offset = 1; offset <= MAX_SEARCH_COUNT; offset++) {
    const other = lines[index + step * offset];
    if (!other) break;
    const distance = Math.abs(other.baseline - line.baseline);
    if (distance > maxDistance) break;
    if (distance < 0.5 * line.fontSize) continue;
    // A paragraph's last word can end before the indentation of the next line begins.
    if (getHorizontalOverlap(line, other) <= 0 && Math.abs(line.left - other.left) > 2.5 * line.fontSize) continue;
    if (nearestIndex >= 0) return -1;
    nearestIndex = index + step * offset;
    maxDistance = distance + 0.5 * line.fontSize;
  }
  return nearestIndex;
}
