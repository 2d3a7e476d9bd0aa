import { isSmallPrint } from './bodyStyle';
import { isSameSize } from './geometry';
import type { MarginRow, Margins } from './margins';
import { LETTER, LOWERCASE_START, NOTE_MARK_START } from './patterns';
import type { Line } from './types';

const POSITION_TOLERANCE_POINTS = 3;
/** Larger repeated text is a heading, like the title of consecutive slides, unless nearly every page has it. */
const MAX_SIZE_RATIO = 1.2;
const EVERY_PAGE_SHARE = 0.8;
const MAX_PAGE_NUMBER_SIZE_RATIO = 1.8;
const MIN_FOOTER_GAP_EMS = 2;
/** A header has a left, a centre and a right part; a row with more belongs to a table. */
const MAX_PART_COUNT = 3;

/** A header can end in an abbreviation or in capitals, but not as a sentence does. */
const PLAIN_SENTENCE_END = /(?: \p{Ll}{3,}|\d)[.!?]$/u;

interface Evidence {
  /** The rows at the same position and size on the pages nearby. */
  peers: MarginRow[];
  neighborCount: number;
  /** How many of those pages have body text this near the edge. */
  bodyPageCount: number;
  bodySize: number;
  isTop: boolean;
}

/** Returns the running headers, footers and page numbers of a page, judged against the pages around it. */
export function findRunningLines(margins: Margins, neighbors: Margins[], bodySize: number): Set<Line> {
  const [topRows = [], bottomRows = []] = margins.edges.map((rows, edge) => {
    let runningCount = 0;
    for (const [index, row] of rows.entries()) {
      const evidence = {
        peers: findPeers(row, neighbors, edge),
        neighborCount: neighbors.length,
        bodyPageCount: neighbors.filter((neighbor) => hasBodyAt(row.distance, neighbor, edge)).length,
        bodySize,
        isTop: edge === 0,
      };
      const isSmall = isSmallPrint(row, bodySize);
      const isSeparate = row.gap > (isSmall ? 0.7 * row.fontSize : margins.minSeparation);
      if (isRepeated(row, evidence)) {
        // A repeated line that touches the body is part of it, like a table's header row or a refrain.
        if (isSeparate || (row.hasPageNumber && index === 0)) runningCount = index + 1;
        else if (!isSmall && (index > 0 || LOWERCASE_START.test(rows[1]?.lines[0]?.text ?? ''))) break;
      } else if (index === runningCount && isSeparate && isRunningRow(rows, index, evidence)) {
        runningCount = index + 1;
      } else break;
    }
    if (edge === 1 && neighbors.length === 0) runningCount = Math.max(runningCount, countFooterRows(rows, bodySize));
    return rows.slice(0, runningCount);
  });

  const lines = new Set([...topRows, ...bottomRows].flatMap((row) => row.lines));
  // Where pages hold nothing but one line each, such as flash cards, that line is the body.
  if (lines.size === margins.lineCount && neighbors.every(({ lineCount }) => lineCount <= lines.size)) {
    for (const line of topRows.findLast(({ key }) => key !== '')?.lines ?? []) lines.delete(line);
  }
  return lines;
}

/** On a single page, a few rows of small print far below the text are a footer, unless they are notes. */
function countFooterRows(rows: MarginRow[], bodySize: number): number {
  const rowCount =
    1 + rows.findLastIndex((row) => row.isOuter && row.gap > MIN_FOOTER_GAP_EMS * bodySize && row.gap < Infinity);
  const isFooterRow = (row: MarginRow): boolean =>
    row.lines.length <= MAX_PART_COUNT &&
    (row.hasPageNumber || (isSmallPrint(row, bodySize) && !NOTE_MARK_START.test(row.text) && !/^\d/.test(row.text)));
  return rowCount > 1 && rows.slice(0, rowCount).every(isFooterRow) ? rowCount : 0;
}

function hasBodyAt(distance: number, { edges, minSeparation }: Margins, edge: number): boolean {
  const [first, second] = edges[edge]!;
  return (
    !!first &&
    !!second &&
    first.distance < distance + POSITION_TOLERANCE_POINTS &&
    Math.max(first.gap, second.gap) < minSeparation
  );
}

function findPeers(row: MarginRow, neighbors: Margins[], edge: number): MarginRow[] {
  const peers: MarginRow[] = [];
  for (const neighbor of neighbors) {
    for (const other of neighbor.edges[edge]!) {
      const isSamePosition = Math.abs(row.distance - other.distance) < POSITION_TOLERANCE_POINTS;
      if (isSamePosition && isSameSize(row.fontSize, other.fontSize)) peers.push(other);
    }
  }
  return peers;
}

/** From page to page, a header changes by its page number at most. */
function repeatsText(row: MarginRow, peer: MarginRow): boolean {
  if (peer.key !== row.key) return false;
  return row.hasPageNumber || row.numbers.filter((number) => !peer.numbers.includes(number)).length <= 1;
}

function isRepeated(row: MarginRow, { peers, neighborCount, bodyPageCount, bodySize, isTop }: Evidence): boolean {
  const { isOuter, hasPageNumber, text } = row;
  if (row.key === '') return hasPageNumber && peers.some((peer) => peer.hasPageNumber && peer.text !== text);
  const repeats = peers.filter((peer) => repeatsText(row, peer));
  if (repeats.length === 0) return false;
  if (row.fontSize > MAX_SIZE_RATIO * bodySize || row.lines.length > MAX_PART_COUNT) {
    const isNumberedHeading = !hasPageNumber && repeats.some((peer) => peer.text !== text);
    return isOuter && !isNumberedHeading && repeats.length >= Math.max(2, EVERY_PAGE_SHARE * neighborCount);
  }
  if (hasPageNumber || isSmallPrint(row, bodySize)) return true;
  if (bodyPageCount > repeats.length || (isTop && PLAIN_SENTENCE_END.test(text))) return false;
  return isOuter || repeats.length >= 3;
}

/** Judges a separate row whose text occurs on no page nearby. The rows before `index` are running rows. */
function isRunningRow(rows: MarginRow[], index: number, { peers, bodySize }: Evidence): boolean {
  const row = rows[index]!;
  const outerRows = rows.slice(0, index);
  const { text, isOuter, hasPageNumber, fontSize } = row;
  if (row.lines.length > MAX_PART_COUNT || NOTE_MARK_START.test(text)) return false;
  if (outerRows.some((other) => other.hasPageNumber)) return false;
  const isSetOff = (other: MarginRow): boolean => other.gap > 1.2 * other.fontSize;
  const isNumbered = (other: MarginRow): boolean => other.hasPageNumber || /^\d{1,4} | \d{1,4}$/.test(other.text);
  const numberedPeerCount = peers.filter((peer) => isSetOff(peer) && isNumbered(peer)).length;

  if (row.key === '' || !LETTER.test(text)) {
    // On its own, a number that could be a year is text.
    const isPlausible = numberedPeerCount > 0 || (!/^\d{4}$/.test(text) && (isOuter || row.gap > 4 * bodySize));
    return hasPageNumber && fontSize < MAX_PAGE_NUMBER_SIZE_RATIO * bodySize && isPlausible;
  }
  const maxSizeRatio = row.isAtEdge && row.lines.length > 1 ? MAX_SIZE_RATIO : 1.05;
  if (fontSize > maxSizeRatio * bodySize || outerRows.length > 0) return false;
  if (hasPageNumber) return isOuter || numberedPeerCount > 0;
  if (!isSetOff(row)) return false;
  if (isNumbered(row) && numberedPeerCount > peers.length / 2 && !text.endsWith('.')) return true;
  if (!isOuter || !peers.every(isSetOff)) return false;
  if (isSmallPrint(row, bodySize)) return true;
  // The entries of a contents page are numbered too.
  return peers.length === 0 && hasHeaderForm(row) && !rows.slice(1, 3).some(isNumbered);
}

/** Judges a row in the size of the body without other pages: it has a page number, has parts, or is at the very edge. */
function hasHeaderForm({ lines, text, isAtEdge }: MarginRow): boolean {
  if (PLAIN_SENTENCE_END.test(text) || text.endsWith(':')) return false;
  if (isAtEdge) return true;
  if (lines.length > 1) return lines.some((line) => /^\d{1,4}$|^\d{1,4} | \d{1,4}$/.test(line.text));
  return !lines[0]!.isBold && /^\d{2,3} \p{L}|\S+ \S+ \S+ \d{1,3}$/u.test(text);
}
