import { findFloorIndex } from '../numbers';
import type { PageSize } from '../pdfInfo';
import type { Box, WordRange } from '../readingText/format';
import type { ReadingText, WordBox } from '../readingText/ReadingText';
import { getBlockRanges, isPassedHeader, type BlockRange } from './blocks';
import type { Point } from './pageTransform';

export interface PageWord extends WordBox {
  /** Counts the page's lines, in reading order. */
  lineIndex: number;
  block: BlockRange;
}

/** The words of one page, by ascending word index. A word split over two lines appears twice. */
export interface PageWords {
  words: PageWord[];
  wordIndexes: number[];
  /** From the page's first word to its last; null for a page without text. */
  range: WordRange | null;
}

export const EMPTY_PAGE_WORDS: PageWords = { words: [], wordIndexes: [], range: null };

/** Boxes on one line share most of their extent across it, and are at most this many line heights apart along it. */
const MIN_LINE_OVERLAP = 0.6;
const MAX_WORD_GAP = 4;

function isSameLine(first: Box, second: Box): boolean {
  const overlapY = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  const overlapX = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom - first.top, second.bottom - second.top);
  if (overlapY > MIN_LINE_OVERLAP * height) return -overlapX < MAX_WORD_GAP * height;
  // On a rotated page, and in vertical writing, a line runs down the page and its boxes have the same sides.
  const width = first.right - first.left;
  const hasSameSides = Math.abs(first.left - second.left) + Math.abs(first.right - second.right) < 0.05 * width;
  return hasSameSides && -overlapY < MAX_WORD_GAP * width;
}

export async function loadPageWords(text: ReadingText, page: number): Promise<PageWords> {
  const [boxes, ...chunks] = await Promise.all([
    text.loadPageBoxes(page),
    ...text.findPageChunkIndexes(page).map((chunkIndex) => text.loadChunk(chunkIndex)),
  ]);
  if (boxes.length === 0) return EMPTY_PAGE_WORDS;
  const blocks = chunks.flatMap(getBlockRanges);
  let blockIndex = 0;
  let lineIndex = -1;
  const words = boxes.map((box, index): PageWord => {
    const previousBlockIndex = blockIndex;
    while (blocks[blockIndex]!.lastWordIndex < box.wordIndex) blockIndex += 1;
    if (index === 0 || blockIndex !== previousBlockIndex || !isSameLine(boxes[index - 1]!, box)) lineIndex += 1;
    return { ...box, lineIndex, block: blocks[blockIndex]! };
  });
  const wordIndexes = words.map(({ wordIndex }) => wordIndex);
  return { words, wordIndexes, range: { firstWordIndex: wordIndexes[0]!, lastWordIndex: wordIndexes.at(-1)! } };
}

export function uniteBoxes(boxes: readonly Box[]): Box | null {
  return boxes.length > 0 ? boxes.reduce(uniteBoxPair) : null;
}

function uniteBoxPair(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** One box for each line of `range` on the page. A running header that the range only passes over is left out. */
export function getLineBoxes({ words, wordIndexes }: PageWords, range: WordRange): Box[] {
  const boxes: Box[] = [];
  let lineIndex = -1;
  for (let index = findFloorIndex(wordIndexes, range.firstWordIndex - 1); index < words.length; index += 1) {
    const word = words[index]!;
    if (word.wordIndex > range.lastWordIndex) break;
    if (word.wordIndex < range.firstWordIndex || isPassedHeader(word.block, range)) continue;
    boxes.push(word.lineIndex === lineIndex ? uniteBoxPair(boxes.pop()!, word) : word);
    lineIndex = word.lineIndex;
  }
  return boxes;
}

/** Whether the line of `word` runs from right to left. */
export function isLineReversed({ words }: PageWords, word: PageWord): boolean {
  const line = words.filter(({ lineIndex }) => lineIndex === word.lineIndex);
  return line.at(-1)!.right <= line[0]!.left;
}

/** In points, on a page that is drawn at `size`; 0 inside the box. */
function measureDistance(box: Box, point: Point, size: PageSize): number {
  return Math.hypot(
    Math.max(box.left - point.x, 0, point.x - box.right) * size.width,
    Math.max(box.top - point.y, 0, point.y - box.bottom) * size.height,
  );
}

/** The box nearest to `point`, when it is within `maxDistance` points on a page that is drawn at `size`. */
export function findNearestBox<Item extends Box>(
  boxes: readonly Item[],
  point: Point,
  size: PageSize,
  maxDistance = Infinity,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = maxDistance;
  for (const box of boxes) {
    const distance = measureDistance(box, point, size);
    if (distance < nearestDistance) [nearest, nearestDistance] = [box, distance];
  }
  return nearest;
}

/** The extent of the column that holds `word`: the lines of its block that lie above and below its own. */
export function findColumnBox(pageWords: PageWords, word: PageWord): Box {
  const lines = getLineBoxes(pageWords, word.block);
  const ownLine = uniteBoxes(pageWords.words.filter(({ lineIndex }) => lineIndex === word.lineIndex))!;
  return uniteBoxes(lines.filter((line) => line.left < ownLine.right && line.right > ownLine.left)) ?? ownLine;
}

/** An SVG path in a unit square. */
export function formatBoxesPath(boxes: readonly Box[]): string {
  let path = '';
  for (const { left, top, right, bottom } of boxes) path += `M${left} ${top}H${right}V${bottom}H${left}Z`;
  return path;
}
