import { getBounds, getHorizontalOverlap, getMedian, getVerticalOverlap, getWidth } from './geometry';
import type { Block } from './types';

/** Columns narrower than this are labels, numbers or cells, and are read across. */
const MIN_COLUMN_WIDTH_EMS = 8;
/** Columns of running text are at least this share of each other's width. */
const EQUAL_WIDTH_SHARE = 0.6;
/** A narrow block with this many lines is a sidebar, not a label. */
const MIN_NARROW_LINE_COUNT = 5;
/** An overfull line or a wide formula reaches into the next column by up to this share of its width. */
const MAX_OVERHANG_SHARE = 0.12;
const MIN_SECTION_GAP_EMS = 2;
/** Bound the work on a page of thousands of scattered labels. */
const MAX_DEPTH = 16;
const MAX_BLOCK_COUNT = 400;

const getDrawStart = (block: Block): number => block.lines[0]!.drawStart;
const isWide = (block: Block): boolean => getWidth(block) > MIN_COLUMN_WIDTH_EMS * block.fontSize;
const isRunningText = (block: Block): boolean => block.lines.length >= (isWide(block) ? 2 : MIN_NARROW_LINE_COUNT);
const sortByDrawing = (blocks: Block[]): Block[] =>
  [...blocks].sort((first, second) => getDrawStart(first) - getDrawStart(second));

/** Most writers draw text in reading order, so that order stands wherever the geometry allows it. */
export function orderBlocks(blocks: Block[], depth = 0): Block[] {
  const drawn = sortByDrawing(blocks);
  if (blocks.length > MAX_BLOCK_COUNT || depth >= MAX_DEPTH || isReadable(drawn)) return drawn;
  const parts = cutRegion(blocks);
  if (parts.length > 1) return parts.flatMap((part) => orderBlocks(part, depth + 1));
  // Sorting from top to bottom would interleave columns that no straight cut divides.
  return hasParallelText(blocks) ? drawn : [...blocks].sort((first, second) => first.top - second.top);
}

function hasParallelText(blocks: Block[]): boolean {
  const texts = blocks.filter(isRunningText);
  return texts.some((left) => texts.some((right) => right.left > left.right && getVerticalOverlap(left, right) > 0));
}

/** Whether a reader could follow `blocks`: each step goes down or right, and no block lies over an earlier one. */
function isReadable(blocks: Block[]): boolean {
  for (let index = 1; index < blocks.length; index++) {
    const [previous, block] = [blocks[index - 1]!, blocks[index]!];
    const em = block.fontSize;
    const isToRight = block.left > (previous.left + previous.right) / 2;
    if (!isToRight && block.bottom < previous.top + em / 2) return false;
    if (block.lines[0]!.right < previous.left && block.top < previous.bottom - em && isRunningText(previous))
      return false;
    // Columns that are drawn row by row alternate line by line.
    if (getDrawStart(block) < previous.lines.at(-1)!.drawStart && previous.lines.length > 1) return false;
    const isBeside = isToRight && Math.abs(block.top - previous.top) < em / 2 && isWide(block) && isWide(previous);
    if (isBeside && previous.lines.length === 1) return false;
    for (let earlier = 0; earlier < index; earlier++) {
      const other = blocks[earlier]!;
      if (block.bottom < other.top + em / 2 && getHorizontalOverlap(block, other) > 2 * em) return false;
    }
  }
  return true;
}

/** Cuts into columns where a gutter runs the full height, else into bands. */
function cutRegion(blocks: Block[]): Block[][] {
  const columns = splitColumns(blocks);
  const bands = splitBands(blocks);
  if (columns.length === 1) {
    const overlappingColumns = splitInsetColumns(blocks);
    const isDrawnByColumn =
      overlappingColumns.filter((column) => column.some(isRunningText)).length >= 2 &&
      countSwitches(overlappingColumns) < overlappingColumns.length &&
      overlappingColumns.every(
        (column, index) => index === 0 || hasParallelText([...overlappingColumns[index - 1]!, ...column]),
      );
    if (isDrawnByColumn) return overlappingColumns;
    const sections = mergeColumnBands(bands);
    return sections.length > 1 ? sections : splitWrappedColumns(blocks);
  }
  if (bands.length === 1) return columns;
  if (!isReadByColumn(columns)) return bands;
  return splitStackedSections(bands, columns) ?? columns;
}

function splitAlong(blocks: Block[], start: 'left' | 'top', end: 'right' | 'bottom', overlapEms: number): Block[][] {
  const groups: Block[][] = [];
  let reach = -Infinity;
  for (const block of [...blocks].sort((first, second) => first[start] - second[start])) {
    if (block[start] >= reach - overlapEms * block.fontSize) groups.push([]);
    groups.at(-1)!.push(block);
    reach = Math.max(reach, block[end]);
  }
  return groups;
}

const splitColumns = (blocks: Block[]): Block[][] => splitAlong(blocks, 'left', 'right', 0);
const splitBands = (blocks: Block[]): Block[][] => splitAlong(blocks, 'top', 'bottom', 0.2);

function splitColumnsBy(blocks: Block[], getExtent: (block: Block) => Pick<Block, 'left' | 'right'>): Block[][] {
  const originals = new Map(blocks.map((block) => [{ ...block, ...getExtent(block) }, block]));
  return splitColumns([...originals.keys()]).map((column) => column.map((block) => originals.get(block)!));
}

/** Text that wraps round a box runs under it for a line or two, so here a block is as wide as most of its lines. */
function splitWrappedColumns(blocks: Block[]): Block[][] {
  return splitColumnsBy(blocks, ({ lines }) => ({
    left: getMedian(lines.map((line) => line.left)),
    right: getMedian(lines.map((line) => line.right)),
  }));
}

/** Finds the columns whose gutter a few lines overhang. */
function splitInsetColumns(blocks: Block[]): Block[][] {
  return splitColumnsBy(blocks, (block) => ({
    left: block.left,
    right: block.right - (block.right < block.columnRight - block.fontSize ? 0 : MAX_OVERHANG_SHARE * getWidth(block)),
  }));
}

/** Columns of text are read one by one; a column of labels or numbers is read across, with its neighbour. */
function isReadByColumn(columns: Block[][]): boolean {
  const textColumns = columns.filter((column) => column.some(isRunningText));
  if (textColumns.length >= 2) return true;
  if (!columns.every((column) => column.some(isWide))) return false;
  const widths = columns.map((column) => getWidth(getBounds(column)));
  const hasEqualWidths = Math.min(...widths) > EQUAL_WIDTH_SHARE * Math.max(...widths);
  return (hasEqualWidths && columns.every((column) => column.length > 1)) || countSwitches(columns) < columns.length;
}

/** How often the drawing order moves from one group to another. */
function countSwitches(groups: Block[][]): number {
  const groupIndexes = new Map(groups.flatMap((group, index) => group.map((block) => [block, index] as const)));
  const sequence = sortByDrawing(groups.flat()).map((block) => groupIndexes.get(block));
  return sequence.filter((groupIndex, index) => index > 0 && groupIndex !== sequence[index - 1]).length;
}

/** Two sets of columns, one above the other, can share a gutter: a wide gap that drawing crosses once divides them. */
function splitStackedSections(bands: Block[][], columns: Block[][]): Block[][] | undefined {
  if (countSwitches(columns) < columns.length) return undefined;
  for (let index = 1; index < bands.length; index++) {
    const gap = getBounds(bands[index]!).top - getBounds(bands[index - 1]!).bottom;
    if (gap < MIN_SECTION_GAP_EMS * bands[index]![0]!.fontSize) continue;
    const sections = [bands.slice(0, index).flat(), bands.slice(index).flat()];
    if (countSwitches(sections) === 1) return sections;
  }
  return undefined;
}

/** Rejoins consecutive bands that are parts of the same columns, where gaps in both columns happened to line up. */
function mergeColumnBands(bands: Block[][]): Block[][] {
  const sections: Block[][] = [];
  let isInColumns = false;
  for (const band of bands) {
    const hasColumns = splitColumns(band).length > 1;
    const section = sections.at(-1);
    if (section && (isInColumns || hasColumns) && splitColumns([...section, ...band]).length > 1) {
      section.push(...band);
      isInColumns = true;
    } else {
      sections.push([...band]);
      isInColumns = hasColumns;
    }
  }
  return sections;
}
