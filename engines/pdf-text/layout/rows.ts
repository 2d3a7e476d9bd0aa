import { FIRST_COMPLEX_SCRIPT } from './characters';
import { getBounds, getWidth } from './geometry';
import { createBlock } from './paragraphs';
import { LETTER, LOWERCASE_START } from './patterns';
import type { Block, Line } from './types';

/** A line this wide is prose; so is a narrower one among wrapped sentences. */
const MIN_PROSE_WIDTH_EMS = 22;
const MIN_WRAPPED_WIDTH_EMS = 10;
const SAME_ROW_TOLERANCE_EMS = 0.4;
const MAX_LABEL_WIDTH_EMS = 12;
/** A column of labels is narrower than this share of what it labels; two columns of text are about equal. */
const MAX_LABEL_WIDTH_SHARE = 0.55;
/** Bounds the copying on a page of thousands of scattered labels. */
const MAX_JOINED_LINE_COUNT = 60;

export function findProseLines(stacks: Line[][]): Set<Line> {
  const proseLines = new Set<Line>();
  const isWide = (line: Line): boolean => getWidth(line) >= MIN_PROSE_WIDTH_EMS * line.fontSize;
  for (const stack of stacks) {
    const isProse =
      stack.filter(isWide).length >= stack.length / 3 || countWraps(stack) >= Math.max(1, 0.4 * stack.length);
    for (const line of stack) if (isProse || isWide(line)) proseLines.add(line);
  }
  return proseLines;
}

function countWraps(stack: Line[]): number {
  return stack.filter((line, index) => {
    const next = stack[index + 1];
    if (!next || getWidth(line) < MIN_WRAPPED_WIDTH_EMS * line.fontSize) return false;
    // A script without case gives no sign of a wrapped sentence but the line's length.
    return (
      LOWERCASE_START.test(next.text) || (next.text.charCodeAt(0) >= FIRST_COMPLEX_SCRIPT && LETTER.test(next.text[0]!))
    );
  }).length;
}

const isSameRow = (first: Line, second: Line): boolean =>
  Math.abs(first.baseline - second.baseline) < SAME_ROW_TOLERANCE_EMS * second.fontSize;

/** Splits lines, sorted by baseline, into rows that are each sorted from left to right. */
export function splitRows(lines: Line[]): Line[][] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    if (row && isSameRow(row[0]!, line)) row.push(line);
    else rows.push([line]);
  }
  for (const row of rows) if (row.length > 1) row.sort((first, second) => first.left - second.left);
  return rows;
}

/** Cuts stacks at each row where a label stands before its description, or a page number after its title. */
export function splitLabelledRows(stacks: Line[][], lines: Line[]): Line[][] {
  const rows = splitRows(lines).filter((row) => row.length > 1);
  if (rows.length === 0) return stacks;
  const stackWidths = new Map<Line, number>();
  for (const stack of stacks) {
    const width = getWidth(getBounds(stack));
    for (const line of stack) stackWidths.set(line, width);
  }
  const isLabel = (label: Line, other: Line): boolean =>
    stackWidths.get(label)! <
    Math.min(MAX_LABEL_WIDTH_EMS * label.fontSize, MAX_LABEL_WIDTH_SHARE * stackWidths.get(other)!);

  const firstLines = new Set<Line>();
  const lastLines = new Set<Line>();
  for (const row of rows) {
    for (let index = 1; index < row.length; index++) {
      const [left, right] = [row[index - 1]!, row[index]!];
      if (isLabel(left, right) && (left.drawEnd === right.drawStart || !LETTER.test(left.text))) {
        firstLines.add(left).add(right);
        lastLines.add(left);
      } else if (isLabel(right, left) && /^(?:\d+|[ivxl]+)$/i.test(right.text)) {
        lastLines.add(left).add(right);
        firstLines.add(right);
      }
    }
  }
  return stacks.flatMap((stack) => {
    const parts: Line[][] = [];
    stack.forEach((line, index) => {
      if (index === 0 || firstLines.has(line) || lastLines.has(stack[index - 1]!)) parts.push([]);
      parts.at(-1)!.push(line);
    });
    return parts;
  });
}

/** Joins consecutive blocks that read as one row: a label and its description, or a title and its page number. */
export function joinRowBlocks(blocks: Block[]): Block[] {
  const joined: Block[] = [];
  for (const block of blocks) {
    const previous = joined.at(-1);
    if (!previous || !isRowContinued(previous, block)) {
      joined.push(block);
      continue;
    }
    const { columnLeft, columnRight, kind } = previous.kind === 'code' || block.lines.length > 1 ? block : previous;
    const isContentsEntry =
      kind === 'heading' && /^\d+$/.test(block.lines[0]!.text) && block.fontSize > 0.8 * previous.fontSize;
    const lines = [...previous.lines, ...block.lines];
    joined[joined.length - 1] = {
      ...createBlock(isContentsEntry ? 'paragraph' : kind, lines),
      columnLeft,
      columnRight,
    };
  }
  return joined;
}

function isRowContinued(previous: Block, block: Block): boolean {
  const [last, first] = [previous.lines.at(-1)!, block.lines[0]!];
  if (!isSameRow(last, first) || first.left < last.right || previous.lines.length >= MAX_JOINED_LINE_COUNT)
    return false;
  if (previous.kind === 'formula' || block.kind === 'formula') return false;
  if (previous.kind === 'heading' && block.kind !== 'heading' && LETTER.test(first.text)) return false;
  return Math.min(getWidth(last), getWidth(first)) < MAX_LABEL_WIDTH_EMS * first.fontSize;
}
