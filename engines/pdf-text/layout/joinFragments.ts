import { getFragmentText, getLength, MAX_BASELINE_SHIFT_EMS, MAX_WORD_GAP_EMS, MIN_DROP_CAP_RATIO } from './fragments';
import type { Fragment } from './fragments';
import { isSameSize } from './geometry';
import { MARKER_ONLY } from './patterns';
import type { Characters } from './types';

/** The farthest that a list marker or a section number stands from its text. */
const MAX_MARKER_GAP_EMS = 4;
const MAX_MARKER_LENGTH = 8;
/** Fragments that are not drawn one after the other are one line only when they are this close. */
const MAX_UNORDERED_GAP_EMS = 0.45;
/** The limits of an inline sum are drawn between the two halves of their line. */
const MAX_SYMBOL_COUNT = 6;
/** A justified space is wider than this only between lines that span it. */
const WIDE_GAP_EMS = 2.5;
/** A gutter is followed for this distance up and down. */
const GUTTER_SEARCH_EMS = 7;
const MAX_INDENT_EMS = 2;
const ALIGNMENT_TOLERANCE_EMS = 0.08;
/** A fragment this long is a line of text, not a cell or a label. */
const MIN_COLUMN_LINE_LENGTH = 20;
/** Bounds the work for each fragment on a page with thousands in a row, such as a map. */
const MAX_SEARCH_COUNT = 200;

/** Groups the fragments of one direction into lines, each from left to right. */
export function joinFragments(fragments: Fragment[], characters: Characters): Fragment[][] {
  const sorted = [...fragments].sort((first, second) => first.baseline - second.baseline);
  const hasCode = fragments.some(({ style }) => !style.font.isMonospace);
  const nextFragments = new Map<Fragment, Fragment>();
  const followers = new Set<Fragment>();
  sorted.forEach((fragment, index) => {
    const next = findRightNeighbor(sorted, index);
    if (!next || followers.has(next) || !isSameLine(sorted, index, next, characters, hasCode)) return;
    nextFragments.set(fragment, next);
    followers.add(next);
  });

  const lines: Fragment[][] = [];
  for (const first of sorted) {
    if (followers.has(first)) continue;
    const line = [first];
    for (let next = nextFragments.get(first); next; next = nextFragments.get(next)) line.push(next);
    lines.push(line);
  }
  return lines;
}

function findRightNeighbor(sorted: Fragment[], index: number): Fragment | undefined {
  const fragment = sorted[index]!;
  let nearest: Fragment | undefined;
  for (let step = -1; step <= 1; step += 2) {
    for (let offset = 1; offset <= MAX_SEARCH_COUNT; offset++) {
      const other = sorted[index + step * offset];
      if (!other) break;
      const shift = Math.abs(other.baseline - fragment.baseline);
      if (shift > fragment.fontSize) break;
      if (shift > MAX_BASELINE_SHIFT_EMS * Math.max(fragment.fontSize, other.fontSize)) continue;
      if (other.left <= fragment.left || other.left < fragment.right - 0.5 * fragment.fontSize) continue;
      if (!nearest || other.left < nearest.left) nearest = other;
    }
  }
  return nearest;
}

function isSameLine(
  sorted: Fragment[],
  index: number,
  next: Fragment,
  characters: Characters,
  hasCode: boolean,
): boolean {
  const fragment = sorted[index]!;
  const em = Math.max(fragment.fontSize, next.fontSize);
  const gapEms = (next.left - fragment.right) / em;
  const isDrawnInOrder = Math.abs(next.start - fragment.end) <= MAX_SYMBOL_COUNT || fragment.start === next.end;
  const [smaller, larger] = fragment.fontSize < next.fontSize ? [fragment, next] : [next, fragment];
  if (
    larger.fontSize > MIN_DROP_CAP_RATIO * smaller.fontSize &&
    (getLength(larger) <= 2 || getLength(smaller) > MAX_MARKER_LENGTH)
  ) {
    return false;
  }
  if (!isDrawnInOrder && !isSameSize(fragment.fontSize, next.fontSize) && getLength(smaller) > MAX_MARKER_LENGTH)
    return false;
  if (!isDrawnInOrder && isColumnBoundary(sorted, index, next)) return false;
  if (gapEms < (isDrawnInOrder ? MAX_WORD_GAP_EMS : MAX_UNORDERED_GAP_EMS)) return true;
  if (gapEms < MAX_MARKER_GAP_EMS && isMarkerOf(fragment, next, characters, isDrawnInOrder)) return true;
  if (Math.abs(next.baseline - fragment.baseline) > 0.2 * em && gapEms > 1.5) return false;
  // Code aligns its comments and arguments with spaces.
  if (hasCode && isDrawnInOrder && fragment.style.font.isMonospace && next.style.font.isMonospace) return true;
  return (isDrawnInOrder || gapEms < 1) && !isGutter(sorted, index, next, em);
}

/**
 * Whether the lines nearby show one column that holds `sorted[index]` and another that starts at `next`. An equation
 * number or an overfull line comes as close to the next column as a list marker or a word does to its line.
 */
function isColumnBoundary(sorted: Fragment[], index: number, next: Fragment): boolean {
  const fragment = sorted[index]!;
  const em = next.fontSize;
  let leftCount = 0;
  let rightCount = 0;
  let spanningCount = 0;
  for (let step = -1; step <= 1; step += 2) {
    for (let offset = 1; offset <= MAX_SEARCH_COUNT; offset++) {
      const other = sorted[index + step * offset];
      if (!other || Math.abs(other.baseline - fragment.baseline) > GUTTER_SEARCH_EMS * em) break;
      if (other === next || getLength(other) < MIN_COLUMN_LINE_LENGTH) continue;
      if (other.right <= next.left) leftCount += Number(other.right > fragment.left);
      else if (other.left < next.left - MAX_INDENT_EMS * em) spanningCount++;
      else rightCount += Number(other.left < next.left + MAX_INDENT_EMS * em);
    }
  }
  return Math.min(leftCount, rightCount) >= 2 + 2 * spanningCount;
}

function isMarkerOf(marker: Fragment, next: Fragment, characters: Characters, isDrawnInOrder: boolean): boolean {
  if (getLength(marker) > MAX_MARKER_LENGTH || getLength(next) <= 2) return false;
  const text = getFragmentText(marker, characters);
  // Drawn apart from `next`, a number in parentheses belongs to an equation in the column before.
  if (!MARKER_ONLY.test(text) || (!isDrawnInOrder && (text[0] === '(' || isInsideLine(marker, characters))))
    return false;
  if (/^\p{Lu}$/u.test(text)) return isDrawnInOrder;
  // A bare number is also a table cell, or a page number in the column before.
  return (
    !/\d$/.test(text) ||
    (isDrawnInOrder && /^["'‘“([\p{L}]/u.test(String.fromCodePoint(characters.codePoints[next.start]!)))
  );
}

/** The last word of a widely justified line can look like a marker for the next column. */
function isInsideLine({ start, left, baseline, fontSize }: Fragment, { rights, baselines }: Characters): boolean {
  const gap = left - (rights[start - 1] ?? -Infinity);
  return gap > 0 && gap < WIDE_GAP_EMS * fontSize && Math.abs(baselines[start - 1]! - baseline) < 0.2 * fontSize;
}

/** Whether the gap between two fragments belongs to a channel of white space between columns or table cells. */
function isGutter(sorted: Fragment[], index: number, next: Fragment, em: number): boolean {
  const fragment = sorted[index]!;
  const tolerance = ALIGNMENT_TOLERANCE_EMS * em;
  let left = fragment.right;
  let right = next.left;
  const leftEdges = [left];
  const rightEdges = [right];
  let isSpanned = false;

  for (let step = -1; step <= 1; step += 2) {
    for (let offset = 1; offset <= MAX_SEARCH_COUNT; offset++) {
      const other = sorted[index + step * offset];
      if (!other) break;
      const distanceEms = Math.abs(other.baseline - fragment.baseline) / em;
      if (distanceEms > GUTTER_SEARCH_EMS) break;
      if (distanceEms < MAX_BASELINE_SHIFT_EMS || other.right < fragment.left || other.left > next.right) continue;
      const spaceOnLeft = other.left - left;
      const spaceOnRight = right - other.right;
      if (Math.max(spaceOnLeft, spaceOnRight) < MAX_WORD_GAP_EMS * em) {
        // Wide justified spaces can line up in two rows, but the third closes the channel.
        isSpanned ||= distanceEms < (leftEdges.length > 1 ? 3.5 : 2);
        break;
      }
      if (spaceOnRight > spaceOnLeft) {
        left = Math.max(left, other.right);
        leftEdges.push(other.right);
      } else {
        right = Math.min(right, other.left);
        rightEdges.push(other.left);
      }
    }
  }

  const widthEms = (right - left) / em;
  const rowCount = Math.min(leftEdges.length, rightEdges.length);
  const alignedCount = Math.max(
    leftEdges.filter((edge) => left - edge < tolerance).length,
    rightEdges.filter((edge) => edge - right < tolerance).length,
  );
  if (rowCount >= 2 && (alignedCount >= 3 || (alignedCount === 2 && widthEms > 1.5))) return true;
  if ((rowCount >= 4 && widthEms > 1.2) || (rowCount === 3 && widthEms > WIDE_GAP_EMS)) return true;
  return next.left - fragment.right > WIDE_GAP_EMS * em && !isSpanned;
}
