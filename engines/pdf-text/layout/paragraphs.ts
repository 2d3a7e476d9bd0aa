import type { BlockKind } from '../../../src/domain/readingText/format';
import { isUnspacedScript } from './characters';
import { getBounds, getWidth } from './geometry';
import {
  BULLET_START,
  CONTENTS_ENTRY_END,
  endsSentence,
  isCaptionStart,
  LIST_ITEM_START,
  LOWERCASE_START,
  NOTE_MARK_START,
} from './patterns';
import type { Block, Line, Rectangle } from './types';

const DEFAULT_LEADING_EMS = 1.3;
/** Baselines further apart than this multiple of the usual leading have paragraph spacing between them. */
const PARAGRAPH_SPACING_RATIO = 1.2;
const MIN_WRAPPED_WIDTH_EMS = 12;
/** The ends of unjustified lines differ by up to this. */
const MAX_RAG_EMS = 4;
const MIN_INDENT_EMS = 0.6;
/** A line narrower than this share of its column was ended on purpose, even without punctuation. */
const SHORT_LINE_SHARE = 0.7;

export function createBlock(kind: BlockKind, lines: Line[], column?: Rectangle): Block {
  const { left, top, right, bottom } = getBounds(lines);
  const { fontSize } = lines[lines.length >> 1]!;
  return {
    left,
    top,
    right,
    bottom,
    kind,
    lines,
    fontSize,
    columnLeft: column?.left ?? left,
    columnRight: column?.right ?? right,
  };
}

/** Returns the usual distance between baselines, in ems: the lower quartile, since paragraph spacing only adds. */
export function measureLeading(stacks: Line[][], fallbackEms = DEFAULT_LEADING_EMS): number {
  const distances: number[] = [];
  for (const stack of stacks) {
    for (let index = 1; index < stack.length; index++) {
      const above = stack[index - 1]!;
      if (!endsSentence(above.text)) distances.push((stack[index]!.baseline - above.baseline) / above.fontSize);
    }
  }
  if (distances.length < 2) return fallbackEms;
  return Math.max(1, distances.sort((first, second) => first - second)[distances.length >> 2]!);
}

export function splitParagraphs(stack: Line[], pageLeadingEms: number): Block[] {
  const column = getBounds(stack);
  const leadingEms = measureLeading([stack], pageLeadingEms);
  const blocks: Block[] = [];
  let start = 0;
  for (let index = 1; index <= stack.length; index++) {
    if (index < stack.length && !startsParagraph(stack, start, index, column, leadingEms)) continue;
    blocks.push(createBlock('paragraph', stack.slice(start, index), column));
    start = index;
  }
  return blocks;
}

/** Whether the first word of `next` would have fitted at the end of `line`, with room to spare. */
export function hasRoomForWord(line: Line, next: Line, columnRight: number): boolean {
  const spaceOffset = next.text.indexOf(' ');
  const wordLength = isUnspacedScript(next.text.charCodeAt(0)) ? 1 : spaceOffset < 0 ? next.text.length : spaceOffset;
  const wordWidth = Math.max(
    next.edges[2 * wordLength - 1]! - next.edges[0]!,
    next.edges[1]! - next.edges[2 * wordLength - 2]!,
  );
  return line.right + wordWidth + line.fontSize < columnRight;
}

/** `start` is the index of the current paragraph's first line. The rules run from the strongest sign to the weakest. */
function startsParagraph(stack: Line[], start: number, index: number, column: Rectangle, leadingEms: number): boolean {
  const line = stack[index]!;
  const above = stack[index - 1]!;
  const distanceEms = (line.baseline - above.baseline) / Math.max(line.fontSize, above.fontSize);
  if (distanceEms > PARAGRAPH_SPACING_RATIO * leadingEms) return true;
  if (line.isMonospace && above.isMonospace && isCodeStack(stack, start, index)) return false;
  if (line.hasDropCap || BULLET_START.test(line.text) || CONTENTS_ENTRY_END.test(above.text)) return true;

  const isAfterSentence = endsSentence(above.text);
  const isAfterShortLine = hasRoomForWord(above, line, findRightEdge(stack, index - 1, column));
  const isInList = LIST_ITEM_START.test(stack[start]!.text);
  if (isItemStart(above, line) && (isAfterSentence || isAfterShortLine || isInList)) return true;
  if (isAfterShortLine && (NOTE_MARK_START.test(line.text) || changesStyle(above, line))) return true;
  if (isAfterShortLine && endsCaption(stack, start, index, column)) return true;
  if (isAfterSentence && line.isBold && !above.isBold) return true;
  if (LOWERCASE_START.test(line.text) || isCentredUnder(above, line)) return isAfterSentence && isAfterShortLine;

  const indentEms = (line.left - above.left) / line.fontSize;
  const isSecondLine = index === start + 1;
  if (indentEms < -MIN_INDENT_EMS && !isSecondLine) return isAfterSentence || isAfterShortLine;
  const isHanging =
    isSecondLine && (isInList || Math.abs((stack[index + 1]?.left ?? 0) - line.left) < 0.2 * line.fontSize);
  if (indentEms > MIN_INDENT_EMS && isAfterSentence && !isHanging) return true;
  if (!isAfterShortLine || isAfterSentence) return isAfterShortLine;
  // A short first line without punctuation is a title.
  return isSecondLine && getWidth(above) < SHORT_LINE_SHARE * getWidth(column) && !/[,;-]$/.test(above.text);
}

/** A caption needs no full stop, and when centred it shares its axis with the justified paragraph under it. */
function endsCaption(stack: Line[], start: number, index: number, column: Rectangle): boolean {
  const line = stack[index]!;
  return (
    stack.length - index > 2 &&
    getWidth(line) > SHORT_LINE_SHARE * getWidth(column) &&
    !LOWERCASE_START.test(line.text) &&
    isCaptionStart(stack[start]!.text)
  );
}

/** A line that starts `12)` may only close a parenthesis. */
function isItemStart(above: Line, line: Line): boolean {
  return LIST_ITEM_START.test(line.text) && above.text.lastIndexOf('(') <= above.text.lastIndexOf(')');
}

function changesStyle(above: Line, line: Line): boolean {
  return (
    line.isBold !== above.isBold ||
    line.isMonospace !== above.isMonospace ||
    line.style.font.isItalic !== above.style.font.isItalic
  );
}

function isCentredUnder(above: Line, line: Line): boolean {
  const em = line.fontSize;
  return (
    Math.abs(line.left - above.left) > 0.2 * em &&
    Math.abs(line.left + line.right - above.left - above.right) < 0.5 * em
  );
}

/** Text that wraps round a picture has a right edge of its own, which the lines on both sides of `index` share. */
function findRightEdge(stack: Line[], index: number, column: Rectangle): number {
  const line = stack[index]!;
  const [before, after] = [stack[index - 1] ?? stack[index + 2], stack[index + 1]];
  if (!before || !after || getWidth(line) < MIN_WRAPPED_WIDTH_EMS * line.fontSize) return column.right;
  const isNarrowed =
    Math.abs(before.right - after.right) < MAX_RAG_EMS * line.fontSize &&
    !endsSentence(before.text) &&
    !endsSentence(after.text);
  return isNarrowed ? Math.max(before.right, after.right) : column.right;
}

/** A document typed wholly in a monospaced font has prose, not code, in it. */
function isCodeStack(stack: Line[], start: number, index: number): boolean {
  return !endsSentence(stack[index - 1]!.text) || stack[start]!.text.length < 40;
}
