import {
  containsCentre,
  extendRectangle,
  getBounds,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
} from './geometry';
import { createBlock } from './paragraphs';
import { LETTER, LOWERCASE_START } from './patterns';
import type { Block, Graphic, Line, Rectangle } from './types';

/** A line this wide is prose; so is a narrower one among wrapped sentences. */
const MIN_PROSE_WIDTH_EMS = 22;
const MIN_WRAPPED_WIDTH_EMS = 10;
const MAX_ROW_SPACING_EMS = 3.2;
const PAGE_REFERENCE = /(?:^|\. ?)(?:\d{1,4}|[ivxl]{1,6})$/;

interface Grid extends Rectangle {
  rows: Line[][];
}

export function findProseLines(stacks: Line[][]): Set<Line> {
  const proseLines = new Set<Line>();
  for (const stack of stacks) {
    let wrapCount = 0;
    let wideCount = 0;
    stack.forEach((line, index) => {
      const widthEms = getWidth(line) / line.fontSize;
      if (widthEms >= MIN_PROSE_WIDTH_EMS) wideCount++;
      const next = stack[index + 1];
      // A script without case gives no sign of a wrapped sentence but the line's length.
      const isWrapped = next && (LOWERCASE_START.test(next.text) || next.text.charCodeAt(0) >= 0x590);
      if (widthEms >= MIN_WRAPPED_WIDTH_EMS && isWrapped) wrapCount++;
    });
    const isProse = wideCount >= stack.length / 3 || wrapCount >= Math.max(1, 0.4 * stack.length);
    for (const line of stack) {
      if (isProse || getWidth(line) >= MIN_PROSE_WIDTH_EMS * line.fontSize) proseLines.add(line);
    }
  }
  return proseLines;
}

/** Returns one block for each table row, and the areas of contents lists, whose rows are read as lines. */
export function findTables(lines: Line[], proseLines: Set<Line>, graphics: Graphic[]): Block[] {
  const rules = graphics.filter(({ kind }) => kind === 'rule');
  const grids = groupRows(findRows(lines, proseLines), proseLines).filter((grid) => isTable(grid, rules));
  const usedLines = new Set<Line>();
  return grids.flatMap((grid) => {
    const area = extendToRules(grid, rules, proseLines);
    const cells = lines.filter((line) => !usedLines.has(line) && containsCentre(area, line));
    for (const line of cells) usedLines.add(line);
    return splitRows(cells).map((row) => createBlock('table', row));
  });
}

/** Splits lines, sorted by baseline, into rows that are each sorted from left to right. */
export function splitRows(lines: Line[]): Line[][] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    if (row && line.baseline - row[0]!.baseline < 0.4 * line.fontSize) row.push(line);
    else rows.push([line]);
  }
  for (const row of rows) if (row.length > 1) row.sort((first, second) => first.left - second.left);
  return rows;
}

/** Returns the runs of two or more short lines that stand side by side. */
function findRows(lines: Line[], proseLines: Set<Line>): Line[][] {
  const runs: Line[][] = [];
  const shortLines = lines.filter((line) => !proseLines.has(line));
  if (shortLines.length < 4) return runs;
  const prose = [...proseLines];
  for (const row of splitRows(shortLines)) {
    if (row.length < 2) continue;
    const proseBeside = prose.filter((line) => getVerticalOverlap(line, row[0]!) > 0);
    let run: Line[] = [];
    for (const cell of row) {
      const left = run.at(-1)?.right;
      if (left === undefined || proseBeside.some((line) => line.left >= left && line.right <= cell.left))
        runs.push((run = []));
      run.push(cell);
    }
  }
  return runs.filter((run) => run.length >= 2);
}

function groupRows(rows: Line[][], proseLines: Set<Line>): Grid[] {
  const grids: Grid[] = [];
  for (const row of rows) {
    const bounds = getBounds(row);
    const grid = grids.find((candidate) => {
      const between = { ...bounds, top: candidate.bottom, bottom: bounds.top };
      return (
        between.bottom - between.top < MAX_ROW_SPACING_EMS * row[0]!.fontSize &&
        getHorizontalOverlap(candidate, bounds) > 0 &&
        !hasSpanningProse(between, proseLines)
      );
    });
    if (grid) {
      extendRectangle(grid, bounds);
      grid.rows.push(row);
    } else grids.push({ ...bounds, rows: [row] });
  }
  return grids;
}

function hasSpanningProse(area: Rectangle, proseLines: Set<Line>): boolean {
  for (const line of proseLines) {
    const centre = (line.top + line.bottom) / 2;
    if (centre > area.top && centre < area.bottom && getHorizontalOverlap(area, line) > 0.6 * getWidth(area))
      return true;
  }
  return false;
}

function isTable(grid: Grid, rules: Graphic[]): boolean {
  const { rows } = grid;
  if (rows.length < 2 || isContentsList(rows) || rows.flat().every((cell) => cell.isMonospace)) return false;
  const wideRowCount = rows.filter((row) => row.length >= 3).length;
  const numericRowCount = rows.filter((row) =>
    row.slice(1).some(({ text }) => /\d/.test(text) && !LETTER.test(text)),
  ).length;
  const margin = 2 * rows[0]![0]!.fontSize;
  const ruleCount = new Set(
    rules.filter((rule) => containsCentre(grid, rule, margin)).map(({ top }) => Math.round(top)),
  ).size;
  if (ruleCount >= 3 || (ruleCount === 2 && wideRowCount >= 2)) return true;
  if (rows.length === 2) return wideRowCount === 2 && numericRowCount > 0;
  const cells = rows.flat();
  const hasShortCells = cells.filter(({ text }) => text.length <= 15).length > 0.6 * cells.length;
  return numericRowCount >= rows.length / 2 || (wideRowCount >= 3 && hasShortCells);
}

/** Rows of a title and a page number, where the numbers do not decrease. */
function isContentsList(rows: Line[][]): boolean {
  const entries = rows.filter(
    (row) => row.length <= 3 && LETTER.test(row.at(-2)!.text) && PAGE_REFERENCE.test(row.at(-1)!.text),
  );
  const numbers = entries.map((row) => Number(/\d+$/.exec(row.at(-1)!.text)?.[0] ?? 0));
  const decreaseCount = numbers.filter((number, index) => number < (numbers[index - 1] ?? 0)).length;
  return entries.length >= 0.7 * rows.length && decreaseCount <= numbers.length / 10;
}

/** A table's header and its wrapped last row lie outside its complete rows, but inside its rules. */
function extendToRules(grid: Grid, rules: Graphic[], proseLines: Set<Line>): Rectangle {
  const area = getBounds([grid]);
  const reach = MAX_ROW_SPACING_EMS * grid.rows[0]![0]!.fontSize;
  for (const rule of rules) {
    if (getHorizontalOverlap(rule, grid) <= 0 || getVerticalOverlap(rule, grid) < -reach) continue;
    const between = { ...area, top: Math.min(rule.bottom, grid.bottom), bottom: Math.max(rule.top, grid.top) };
    const isOutside = rule.bottom < grid.top || rule.top > grid.bottom;
    if (isOutside && !hasSpanningProse(between, proseLines))
      extendRectangle(area, { ...grid, top: rule.top, bottom: rule.bottom });
  }
  return area;
}
