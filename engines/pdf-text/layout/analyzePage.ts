import { extendCaptions, markCaptions, markFigureLabels, markFootnotes } from './asides';
import { classifyBodyBlock } from './bodyKinds';
import type { BodyStyle } from './bodyStyle';
import { createBlock, measureLeading, splitParagraphs } from './paragraphs';
import { insertAsides, orderBlocks } from './readingOrder';
import { findStacks } from './stacks';
import { findProseLines, findTables, splitRows } from './tables';
import type { Block, Line, Page } from './types';

/** Turned text shorter than this is a margin stamp, a watermark or an axis label. */
const MIN_TURNED_BODY_LENGTH = 200;

/** Groups, classifies and orders the lines of a page. Every line ends up in exactly one block. */
export function analyzePage(page: Page, runningLines: Set<Line>, bodyStyle: BodyStyle): Block[] {
  let lines = page.lines.filter((line) => !runningLines.has(line));
  let stacks = findStacks(lines);
  const proseLines = findProseLines(stacks);
  const tableRows = findTables(lines, proseLines, page.graphics);
  if (tableRows.length > 0) {
    const cells = new Set(tableRows.flatMap((row) => row.lines));
    lines = lines.filter((line) => !cells.has(line));
    stacks = findStacks(lines);
  }

  const leadingEms = measureLeading(stacks);
  const blocks = stacks.flatMap((stack) => splitParagraphs(stack, leadingEms));
  markCaptions(blocks);
  extendCaptions(blocks, bodyStyle.fontSize);
  markFootnotes(blocks, page, bodyStyle.fontSize);
  markFigureLabels(blocks, page, proseLines, bodyStyle.fontSize);

  const body = orderBlocks(blocks.filter(({ kind }) => kind === 'paragraph'));
  const asides = [
    ...splitRows(page.lines.filter((line) => runningLines.has(line))).map((row) => createBlock('runningHeader', row)),
    ...tableRows,
    ...blocks.filter(({ kind }) => kind !== 'paragraph'),
  ].sort((first, second) => first.top - second.top);
  addTurnedLines(page.turnedLines, body, asides);
  for (const block of body) block.kind = classifyBodyBlock(block, bodyStyle);
  return insertAsides(body, asides);
}

function addTurnedLines(turnedLines: Line[], body: Block[], asides: Block[]): void {
  const hasBody = body.length > 0;
  for (const direction of new Set(turnedLines.map(({ style }) => style.direction))) {
    const lines = turnedLines.filter(({ style }) => style.direction === direction);
    for (const stack of findStacks(lines.sort((first, second) => first.baseline - second.baseline))) {
      const length = stack.reduce((sum, line) => sum + line.text.length, 0);
      const isBody = !hasBody || (stack.length > 2 && length >= MIN_TURNED_BODY_LENGTH);
      if (isBody) body.push(...splitParagraphs(stack, measureLeading([stack])));
      else asides.push(createBlock('runningHeader', stack));
    }
  }
}
