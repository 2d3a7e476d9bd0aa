import type { Line, Page } from './types';

/** A row of lines near the top or bottom edge of a page. Distances are in points. */
export interface MarginRow {
  lines: Line[];
  text: string;
  /** The longest line without its numbers and punctuation, which is what a header repeats. */
  key: string;
  /** The numbers in that line. */
  numbers: string[];
  fontSize: number;
  /** From the edge to the baseline. */
  distance: number;
  /** The white space between this row and the next one inwards. */
  gap: number;
  /** The row lies where body text seldom does. */
  isOuter: boolean;
  /** The row lies outside the narrowest usual page margin. */
  isAtEdge: boolean;
  hasPageNumber: boolean;
}

export interface Margins {
  /** The rows at each edge, outermost first. */
  edges: [top: MarginRow[], bottom: MarginRow[]];
  lineCount: number;
  /** A gap wider than this is not the page's ordinary line spacing. */
  minSeparation: number;
}

const MAX_ROW_COUNT = 4;
/** Shares of the page height. Uncropped book pages have their headers well inside the sheet. */
const MARGIN_ZONE = 0.25;
const OUTER_ZONE = 0.12;
const EDGE_ZONE = 0.06;
const MIN_SEPARATION_EMS = 0.7;

const ROMAN = '(?=[ivxl])l?x{0,3}(?:ix|iv|v?i{0,3})';
const NUMBER = `(?:\\p{Nd}{1,4}|${ROMAN})`;
const PAGE_NUMBER = new RegExp(
  `^[-–—|[( ]*(?:(?:page|p\\.|seite|página|pagina|第) ?)?${NUMBER}(?: ?(?:/|of|von|de|sur) ?\\d{1,4})?(?: ?[页頁])?[-–—|\\]) ]*$`,
  'iu',
);
/** A page number set off from a title: `12 | Tides`, `Tides • 12`, `Tides, page 12`. */
const LABELLED_PAGE_NUMBER = new RegExp(`^${NUMBER} ?[|•·]|[|•·] ?${NUMBER}$|\\bpage \\d+(?: of \\d+)?$`, 'iu');
const NUMBERS_AND_PUNCTUATION = new RegExp(
  `^${ROMAN}\\b|\\b${ROMAN}$|[^a-z\\u00C0-\\u065F\\u066A-\\u1FFF\\u3040-\\uD7FF]+`,
  'g',
);

export function findMargins({ lines, height }: Page): Margins {
  const gaps: number[] = [];
  for (let index = 1; index < lines.length; index++) {
    const gap = lines[index]!.top - lines[index - 1]!.bottom;
    if (gap > 0 && gap < 2 * lines[index]!.fontSize) gaps.push(gap);
  }
  const usualGap = gaps.length < 4 ? 0 : Float32Array.from(gaps).sort()[gaps.length >> 2]!;
  return {
    edges: [collectRows(lines, height, true), collectRows([...lines].reverse(), height, false)],
    lineCount: lines.length,
    minSeparation: Math.max(1.2 * usualGap, MIN_SEPARATION_EMS * (lines[lines.length >> 1]?.fontSize ?? 0)),
  };
}

/** `lines` are sorted from the edge inwards. */
function collectRows(lines: Line[], height: number, isTop: boolean): MarginRow[] {
  const rows: MarginRow[] = [];
  for (let start = 0, end = 1; start < lines.length && rows.length < MAX_ROW_COUNT; start = end++) {
    const first = lines[start]!;
    const distance = isTop ? first.baseline : height - first.baseline;
    if (distance > MARGIN_ZONE * height) break;
    while (end < lines.length && Math.abs(lines[end]!.baseline - first.baseline) < 0.6 * first.fontSize) end++;
    const rowLines = lines.slice(start, end).sort((left, right) => left.left - right.left);
    const longest = rowLines.reduce((best, line) => (line.text.length > best.text.length ? line : best));
    const [last, next] = [lines[end - 1]!, lines[end]];
    const hasPageNumber =
      rowLines.length <= 3 && rowLines.some(({ text }) => PAGE_NUMBER.test(text) || LABELLED_PAGE_NUMBER.test(text));
    rows.push({
      lines: rowLines,
      text: rowLines.map(({ text }) => text).join(' '),
      key: PAGE_NUMBER.test(longest.text) ? '' : longest.text.toLowerCase().replace(NUMBERS_AND_PUNCTUATION, ''),
      numbers: longest.text.match(/\d+/g) ?? [],
      fontSize: longest.fontSize,
      distance,
      gap: !next ? Infinity : isTop ? next.top - last.bottom : last.top - next.bottom,
      isOuter: distance < OUTER_ZONE * height,
      isAtEdge: distance < EDGE_ZONE * height,
      hasPageNumber,
    });
  }
  return rows;
}
