import {
  containsCentre,
  extendRectangle,
  getBounds,
  getHorizontalOverlap,
  getMedian,
  getVerticalOverlap,
  getWidth,
} from './geometry';
import { createBlock } from './paragraphs';
import { isCaptionStart, LETTER, LIST_ITEM_START } from './patterns';
import { splitRows } from './rows';
import { findRuledAreas } from './ruledAreas';
import type { Block, Graphic, Line, Rectangle } from './types';

const MAX_ROW_SPACING_EMS = 3.2;
const MIN_TITLE_SIZE_RATIO = 1.5;
const MAX_SHORT_CELL_LENGTH = 15;
const MAX_PROSE_SHARE = 0.6;
const MIN_SENTENCE_LINE_WORD_COUNT = 5;
const PAGE_REFERENCE = /(?:^|… )(\d{1,4}|[ivxl]{1,6})$/i;

interface Grid extends Rectangle {
  rows: Line[][];
}

/** Returns each table as one block a row. A table shows itself by its rules, or by rows of short aligned cells. */
export function findTables(lines: Line[], proseLines: Set<Line>, graphics: Graphic[]): Block[][] {
  const areas = findRuledAreas(lines, proseLines, graphics);
  for (const grid of groupRows(findCellRows(lines, proseLines), proseLines).filter(isTable)) {
    const area = trimToColumn(grid, proseLines);
    const ruledArea = areas.find(
      (other) => getHorizontalOverlap(other, area) > 0 && getVerticalOverlap(other, area) > 0,
    );
    if (ruledArea) extendRectangle(ruledArea, { ...ruledArea, top: area.top, bottom: area.bottom });
    else areas.push(area);
  }
  const usedLines = new Set<Line>();
  return areas.flatMap((area) => {
    const areaLines = lines.filter((line) => !usedLines.has(line) && containsCentre(area, line));
    const cellSize = areaLines[areaLines.length >> 1]?.fontSize ?? 0;
    const cells = areaLines.filter(({ fontSize }) => fontSize < MIN_TITLE_SIZE_RATIO * cellSize);
    const rows = splitRows(cells);
    if (rows.length === 0 || isContentsList(rows) || cells.every((cell) => cell.isMonospace)) return [];
    if (isProseLayout(rows, proseLines) && !lines.some(({ text }) => isCaptionStart(text))) return [];
    if (rows.every((row) => row.length === 1) && cells.some((cell) => proseLines.has(cell))) return [];
    for (const line of cells) usedLines.add(line);
    return [rows.map((row) => createBlock('table', row))];
  });
}

/** Returns the runs of two or more short lines that stand side by side with no prose between them. */
function findCellRows(lines: Line[], proseLines: Set<Line>): Line[][] {
  const runs: Line[][] = [];
  for (const row of splitRows(lines.filter((line) => !proseLines.has(line)))) {
    if (row.length < 2) continue;
    const proseBeside = lines.filter((line) => getVerticalOverlap(line, row[0]!) > 0 && proseLines.has(line));
    row.forEach((cell, index) => {
      const left = row[index - 1]?.right;
      if (left === undefined || proseBeside.some((line) => line.left >= left && line.right <= cell.left)) runs.push([]);
      runs.at(-1)!.push(cell);
    });
  }
  return runs.filter((run) => run.length >= 2);
}

function groupRows(rows: Line[][], proseLines: Set<Line>): Grid[] {
  const grids: Grid[] = [];
  for (const row of rows) {
    const bounds = getBounds(row);
    const grid = grids.find(
      (candidate) =>
        bounds.top - candidate.bottom < MAX_ROW_SPACING_EMS * row[0]!.fontSize &&
        getHorizontalOverlap(candidate, bounds) > 0 &&
        !hasProseBetween(candidate, bounds, proseLines),
    );
    if (grid) {
      extendRectangle(grid, bounds);
      grid.rows.push(row);
    } else grids.push({ ...bounds, rows: [row] });
  }
  return grids;
}

/** A short line in the next column of text can pass for a cell, and would draw that whole column into the table. */
function trimToColumn(grid: Grid, proseLines: Set<Line>): Rectangle {
  const area = getBounds([grid]);
  const rowBounds = grid.rows.map(getBounds);
  const left = getMedian(rowBounds.map((row) => row.left));
  const right = getMedian(rowBounds.map((row) => row.right));
  for (const line of proseLines) {
    if (getVerticalOverlap(line, grid) <= 0) continue;
    if (line.left > right) area.right = Math.min(area.right, line.left - 1);
    if (line.right < left) area.left = Math.max(area.left, line.right + 1);
  }
  return area;
}

function hasProseBetween(upper: Rectangle, lower: Rectangle, proseLines: Set<Line>): boolean {
  for (const line of proseLines) {
    const isBetween = line.baseline > upper.bottom && line.baseline < lower.bottom;
    if (isBetween && getHorizontalOverlap(lower, line) > 0.5 * Math.min(getWidth(lower), getWidth(line))) return true;
  }
  return false;
}

function isTable({ rows }: Grid): boolean {
  const isNumber = ({ text }: Line): boolean => /^[^(\p{L}]*\d\P{L}*$/u.test(text);
  // Lists side by side, as on a slide, line up like cells.
  const isItem = ({ text }: Line): boolean => LIST_ITEM_START.test(text) && LETTER.test(text);
  if (rows.filter((row) => row.some(isItem) && !row.some(isNumber)).length > rows.length / 2) return false;
  const wideRowCount = rows.filter((row) => row.length >= 3).length;
  const numericRowCount = rows.filter((row) => row.slice(1).some(isNumber)).length;
  if (rows.length <= 2) return wideRowCount === 2 && numericRowCount > 0;
  const cells = rows.flat();
  const hasShortCells = cells.filter(({ text }) => text.length <= MAX_SHORT_CELL_LENGTH).length > 0.6 * cells.length;
  return numericRowCount >= rows.length / 2 || (wideRowCount >= 3 && hasShortCells);
}

/** Rules also frame sentences: on a lined background, in a form, or in a page laid out as a grid. */
function isProseLayout(rows: Line[][], proseLines: Set<Line>): boolean {
  const measureText = (lines: Line[]): number => lines.reduce((sum, { text }) => sum + text.length, 0);
  const cells = rows.flat();
  const sentenceLines = cells.filter(
    (cell) => proseLines.has(cell) || (cell.text.match(/ \p{Ll}{2}/gu)?.length ?? 0) >= MIN_SENTENCE_LINE_WORD_COUNT,
  );
  return measureText(sentenceLines) > MAX_PROSE_SHARE * measureText(cells);
}

/** Rows of a title and a page number, where the numbers do not decrease. */
function isContentsList(rows: Line[][]): boolean {
  const numbers = rows.flatMap((row) => {
    const reference = PAGE_REFERENCE.exec(row.at(-1)!.text)?.[1];
    const titleCount = row.filter(({ text }) => LETTER.test(text)).length;
    const isEntry = row.length <= 3 && (row.length === 1 ? titleCount === 1 : LETTER.test(row.at(-2)!.text));
    return reference && isEntry ? [Number(reference) || 0] : [];
  });
  const decreaseCount = numbers.filter((number, index) => number < (numbers[index - 1] ?? 0)).length;
  return (
    numbers.length >= Math.max(3, 0.7 * rows.filter((row) => row.length > 1).length) &&
    decreaseCount <= numbers.length / 10
  );
}
