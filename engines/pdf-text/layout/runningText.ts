import { isSameSize } from './geometry';
import { LETTER, LOWERCASE_START } from './patterns';
import type { Line, Page } from './types';

/** A row of lines near the top or bottom edge of a page. Distances are in points from that edge. */
export interface MarginRow {
  lines: Line[];
  /** The text of each line without its numbers. */
  keys: string[];
  distance: number;
  fontSize: number;
  /** The white space between this row and the next one inwards. */
  gap: number;
}

/** The rows at each edge, outermost first. */
export interface Margins {
  height: number;
  edges: [top: MarginRow[], bottom: MarginRow[]];
}

const MAX_ROW_COUNT = 4;
/** Shares of the page height. Uncropped book pages have their headers well inside the sheet. */
const REPEATED_ZONE = 0.25;
const UNREPEATED_ZONE = 0.12;
const POSITION_TOLERANCE_POINTS = 3;
/** Lines of one paragraph are closer than this. */
const MIN_SEPARATION_EMS = 0.7;
/** Larger repeated text is a heading, like the title of consecutive slides. */
const MAX_SIZE_RATIO = 1.2;

const ROMAN = '(?=[ivxl])l?x{0,3}(?:ix|iv|v?i{0,3})';
const NUMBER = `(?:\\p{Nd}{1,4}|${ROMAN})`;
const PAGE_NUMBER = new RegExp(
  `^[-–—|[( ]*(?:(?:page|p\\.|seite|página|pagina|第) ?)?${NUMBER}(?: ?(?:/|of|von|de|sur) ?\\d{1,4})?(?: ?[页頁])?[-–—|\\]) ]*$`,
  'iu',
);
/** A page number set off from a title: `12 | Tides`, `Tides • 12`. */
const LABELLED_PAGE_NUMBER = new RegExp(
  `^${NUMBER} ?[|•·]|[|•·] ?(?:page )?${NUMBER}$|\\bpage \\d+(?: of \\d+)?$`,
  'iu',
);
const NUMBER_AT_END = /^\d{1,4} | \d{1,4}$/;
const NUMBERS = new RegExp(`^${ROMAN}\\b|\\b${ROMAN}$|[^\\p{L}]+`, 'gu');

export function findMargins({ lines, height }: Page): Margins {
  return { height, edges: [collectRows(lines, height, 1), collectRows([...lines].reverse(), height, -1)] };
}

function collectRows(lines: Line[], height: number, sign: 1 | -1): MarginRow[] {
  const rows: MarginRow[] = [];
  for (let start = 0, end = 1; start < lines.length && rows.length < MAX_ROW_COUNT; start = end++) {
    const first = lines[start]!;
    const distance = sign === 1 ? first.baseline : height - first.baseline;
    if (distance > REPEATED_ZONE * height) break;
    while (end < lines.length && Math.abs(lines[end]!.baseline - first.baseline) < 0.6 * first.fontSize) end++;
    const rowLines = lines.slice(start, end);
    const last = rowLines.at(-1)!;
    const next = lines[end];
    rows.push({
      lines: rowLines,
      keys: rowLines.map(({ text }) => text.toLowerCase().replace(NUMBERS, '')),
      distance,
      fontSize: rowLines.reduce((longest, line) => (line.text.length > longest.text.length ? line : longest)).fontSize,
      gap: !next ? Infinity : sign === 1 ? next.top - last.bottom : last.top - next.bottom,
    });
  }
  return rows;
}

/** Returns the running headers, footers and page numbers of a page, judged against the pages around it. */
export function findRunningLines(margins: Margins, neighbors: Margins[], bodySize: number): Set<Line> {
  const runningLines = new Set<Line>();
  margins.edges.forEach((rows, edge) => {
    const neighborRows = neighbors.map((neighbor) => neighbor.edges[edge]!);
    let runningCount = 0;
    for (const [index, row] of rows.entries()) {
      const isOuter = row.distance < UNREPEATED_ZONE * margins.height;
      const isSeparate = row.gap > MIN_SEPARATION_EMS * Math.min(bodySize, row.fontSize);
      const peers = neighborRows.flatMap((others) => others.filter((other) => isSamePosition(row, other)));
      if (isRepeated(row, peers, neighbors.length, bodySize, isOuter)) {
        // A repeated line that touches the body is part of it, like a table's header row or a refrain.
        if (isSeparate || (hasPageNumber(row) && index === 0)) runningCount = index + 1;
      } else if (
        index === runningCount &&
        isSeparate &&
        isRunningRow(row, rows.slice(0, index), peers, bodySize, isOuter)
      ) {
        runningCount = index + 1;
      } else break;
    }
    for (const row of rows.slice(0, runningCount)) for (const line of row.lines) runningLines.add(line);
  });
  return runningLines;
}

function isSamePosition(row: MarginRow, other: MarginRow): boolean {
  return (
    Math.abs(row.distance - other.distance) < POSITION_TOLERANCE_POINTS && isSameSize(row.fontSize, other.fontSize)
  );
}

function hasPageNumber({ lines }: MarginRow): boolean {
  return lines.length <= 3 && lines.some(({ text }) => PAGE_NUMBER.test(text) || LABELLED_PAGE_NUMBER.test(text));
}

function isRepeated(
  row: MarginRow,
  peers: MarginRow[],
  neighborCount: number,
  bodySize: number,
  isOuter: boolean,
): boolean {
  const key = row.keys.reduce((longest, other) => (other.length > longest.length ? other : longest));
  if (key === '')
    return (
      hasPageNumber(row) && peers.some((peer) => hasPageNumber(peer) && peer.lines[0]!.text !== row.lines[0]!.text)
    );
  const repeatCount = peers.filter((peer) => peer.keys.includes(key)).length;
  if (row.fontSize > MAX_SIZE_RATIO * bodySize) return isOuter && repeatCount >= Math.max(2, 0.8 * neighborCount);
  if (row.lines.length > 3) return repeatCount >= Math.max(2, 0.8 * neighborCount) && isOuter;
  return repeatCount >= (isOuter || row.fontSize < bodySize || hasPageNumber(row) ? 1 : 3);
}

/** Judges a separate row whose text occurs on no page nearby. */
function isRunningRow(
  row: MarginRow,
  outerRows: MarginRow[],
  peers: MarginRow[],
  bodySize: number,
  isOuter: boolean,
): boolean {
  const text = row.lines.map((line) => line.text).join(' ');
  const isNumbered = (other: MarginRow): boolean => hasPageNumber(other) || NUMBER_AT_END.test(other.lines[0]!.text);
  const isSetOff = (other: MarginRow): boolean => other.gap > 1.2 * other.fontSize;
  const runningPeerCount = peers.filter((peer) => isSetOff(peer) && isNumbered(peer)).length;
  if (row.lines.length > 3 || outerRows.some(hasPageNumber)) return false;
  if (!LETTER.test(text) || PAGE_NUMBER.test(text)) {
    return (
      hasPageNumber(row) && row.fontSize < 1.6 * bodySize && (isOuter || runningPeerCount > 0 || row.gap > 4 * bodySize)
    );
  }
  if (row.fontSize > 1.05 * bodySize || outerRows.length > 0) return false;
  if (hasPageNumber(row)) return isOuter || runningPeerCount > 0;
  if (isNumbered(row) && isSetOff(row) && runningPeerCount > peers.length / 2 && !text.endsWith('.')) return true;
  const isSmall = row.fontSize < 0.93 * bodySize;
  return isOuter && isSmall && isSetOff(row) && !LOWERCASE_START.test(text) && peers.every(isSetOff);
}
