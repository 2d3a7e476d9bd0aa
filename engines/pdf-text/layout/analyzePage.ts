import { classifyBodyBlock } from './bodyKinds';
import { findLocalBodySize } from './bodyStyle';
import type { BodyStyle } from './bodyStyle';
import { groupFigureLabels, markCaptions, markOrnaments } from './captions';
import { markFootnotes } from './footnotes';
import { groupFormulas } from './formulas';
import { getBounds, getHorizontalOverlap } from './geometry';
import { createBlock, measureLeading, splitParagraphs } from './paragraphs';
import { orderBlocks } from './readingOrder';
import { findProseLines, joinRowBlocks, splitLabelledRows, splitRows } from './rows';
import { findStacks } from './stacks';
import { findTables } from './tables';
import type { Block, Line, Page } from './types';

/** Turned text shorter than this is a margin stamp, a watermark or an axis label. */
const MIN_TURNED_BODY_LENGTH = 200;

/** Finding tables compares short lines with prose lines. No page of text has this many pairs; a large map can. */
const MAX_LINE_PAIR_COUNT = 1_000_000;

/** Groups, classifies and orders the lines of a page. Every line ends up in exactly one block. */
export function analyzePage(page: Page, runningLines: Set<Line>, bodyStyle: BodyStyle): Block[] {
  const { blocks, tables } = findBlocks(page, runningLines, bodyStyle);
  const selectBlocks = (kind: Block['kind']): Block[] => blocks.filter((block) => block.kind === kind);
  const body = orderBlocks(selectBlocks('paragraph'));
  for (const block of body) block.kind = classifyBodyBlock(block, bodyStyle);
  const floats = [...tables, ...selectBlocks('caption').map((caption) => [caption])];

  const runningRows = splitRows(page.lines.filter((line) => runningLines.has(line))).map((row) =>
    createBlock('runningHeader', row),
  );
  return [
    ...runningRows.filter(({ top }) => top < page.height / 2),
    ...insertFloats(joinRowBlocks(groupFormulas(body)), floats),
    ...findTurnedBlocks(page.turnedLines, body.length > 0),
    ...orderBlocks(selectBlocks('footnote')),
    ...(page.annotationLines.length > 0 ? [createBlock('runningHeader', page.annotationLines)] : []),
    ...runningRows.filter(({ top }) => top >= page.height / 2),
  ];
}

/** The blocks are paragraphs, captions and footnotes, in no order. */
function findBlocks(page: Page, runningLines: Set<Line>, bodyStyle: BodyStyle): { blocks: Block[]; tables: Block[][] } {
  let lines = page.lines.filter((line) => !runningLines.has(line));
  let stacks = findStacks(lines);
  const proseLines = findProseLines(stacks);
  const isMap = proseLines.size * (lines.length - proseLines.size) > MAX_LINE_PAIR_COUNT;
  const tables = isMap ? [] : findTables(lines, proseLines, page.graphics);
  if (tables.length > 0) {
    const cells = new Set(tables.flat().flatMap((row) => row.lines));
    lines = lines.filter((line) => !cells.has(line));
    stacks = findStacks(lines);
  }

  const leadingEms = measureLeading(stacks);
  const blocks: Block[] = [];
  for (const stack of splitLabelledRows(stacks, lines)) blocks.push(...splitParagraphs(stack, leadingEms));
  const bodySize = findLocalBodySize(blocks, bodyStyle.fontSize);
  markCaptions(blocks, bodySize);
  markFootnotes([...blocks, ...tables.flat()], page, bodySize);
  const grouped = isMap ? blocks : groupFigureLabels(blocks, page, proseLines, bodySize);
  markOrnaments(grouped);
  // In a timetable or a price list, the tables are what there is to read.
  const isTablePage = bodyStyle.isTabular && lines.length < page.lines.length / 2;
  if (isTablePage) for (const row of tables.flat()) row.kind = 'paragraph';
  return { blocks: grouped, tables };
}

/** Puts each table or caption after the last body block that is above it or in an earlier column. */
function insertFloats(body: Block[], floats: Block[][]): Block[] {
  if (floats.length === 0) return body;
  const groups: Block[][] = [[], ...body.map((block) => [block])];
  for (const float of floats.sort((first, second) => first[0]!.top - second[0]!.top)) {
    const bounds = getBounds(float);
    const isInColumn = (block: Block): boolean => getHorizontalOverlap(block, bounds) > 0;
    const aboveIndex = body.findLastIndex((block) => isInColumn(block) && block.top < bounds.top);
    const belowIndex = body.findIndex(isInColumn);
    groups[aboveIndex >= 0 ? aboveIndex + 1 : belowIndex >= 0 ? belowIndex : body.length]!.push(...float);
  }
  return groups.flat();
}

function findTurnedBlocks(turnedLines: Line[], hasBody: boolean): Block[] {
  const directions = new Set(turnedLines.map(({ style }) => style.direction));
  return [...directions].flatMap((direction) => {
    const lines = turnedLines.filter(({ style }) => style.direction === direction);
    return findStacks(lines.sort((first, second) => first.baseline - second.baseline)).flatMap((stack) => {
      const length = stack.reduce((sum, line) => sum + line.text.length, 0);
      const isBody = !hasBody || (stack.length > 2 && length >= MIN_TURNED_BODY_LENGTH);
      return isBody ? splitParagraphs(stack, measureLeading([stack])) : [createBlock('runningHeader', stack)];
    });
  });
}
