import { getBounds, getHorizontalOverlap, getWidth } from './geometry';
import type { Block } from './types';

/** Columns narrower than this are labels, numbers or cells, and are read across. */
const MIN_COLUMN_WIDTH_EMS = 8;
const MAX_DEPTH = 24;

/** Orders blocks by recursive cuts: into columns where a gutter runs the full height, else into bands. */
export function orderBlocks(blocks: Block[], depth = 0): Block[] {
  if (blocks.length <= 1) return blocks;
  if (depth < MAX_DEPTH) {
    const columns = splitColumns(blocks);
    const bands = splitBands(blocks);
    let parts = columns;
    if (columns.length === 1) parts = mergeColumnBands(bands);
    else if (bands.length > 1 && !isReadByColumn(columns)) parts = bands;
    else if (bands.length > 1) parts = splitAtDrawingOrder(bands, columns);
    if (parts.length > 1) return parts.flatMap((part) => orderBlocks(part, depth + 1));
  }
  // Text that wraps round a picture or overlaps has no clean cut; it is usually drawn in reading order.
  return [...blocks].sort((first, second) => getDrawIndex(first) - getDrawIndex(second));
}

const getDrawIndex = (block: Block): number => block.lines[0]!.drawIndex;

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

/** Columns of text are read one by one; a column of labels beside their descriptions is read row by row. */
function isReadByColumn(columns: Block[][]): boolean {
  const isTextColumn = (column: Block[]): boolean =>
    column.some((block) => block.lines.length > 1 && getWidth(block) > MIN_COLUMN_WIDTH_EMS * block.fontSize);
  if (columns.every(isTextColumn)) return true;
  const isWide = (column: Block[]): boolean => getWidth(getBounds(column)) > MIN_COLUMN_WIDTH_EMS * column[0]!.fontSize;
  if (countSwitches(columns) < columns.length)
    return columns.every((column) => isWide(column) || column.length > 1) && !hasRowPairs(columns);
  return false;
}

/** Whether a narrow column only holds numbers or labels for the lines of its neighbour. */
function hasRowPairs(columns: Block[][]): boolean {
  return columns.some((column) => column.every((block) => getWidth(block) < 3 * block.fontSize));
}

/** How often the drawing order moves from one group to another. */
function countSwitches(groups: Block[][]): number {
  const entries = groups.flatMap((group, groupIndex) =>
    group.map((block) => ({ groupIndex, drawIndex: getDrawIndex(block) })),
  );
  entries.sort((first, second) => first.drawIndex - second.drawIndex);
  return entries.filter((entry, index) => index > 0 && entry.groupIndex !== entries[index - 1]!.groupIndex).length;
}

/** Two sets of columns, one above the other, can share a gutter: a wide gap that drawing does not cross divides them. */
function splitAtDrawingOrder(bands: Block[][], columns: Block[][]): Block[][] {
  for (let index = 1; index < bands.length; index++) {
    const upper = bands.slice(0, index).flat();
    const gap = getBounds(bands[index]!).top - getBounds(upper).bottom;
    if (gap < 2 * upper[0]!.fontSize) continue;
    const lower = bands.slice(index).flat();
    if (countSwitches([upper, lower]) === 1 && countSwitches(columns) >= columns.length) return [upper, lower];
  }
  return columns;
}

/** Rejoins consecutive bands that are parts of the same columns, where gaps in both columns happened to line up. */
function mergeColumnBands(bands: Block[][]): Block[][] {
  const sections: Block[][] = [];
  let isInColumns = false;
  for (const band of bands) {
    const hasColumns = band.length > 1 && splitColumns(band).length > 1;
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

/** Puts each aside after the body block above it. Footnotes and footers end the page; headers start it. */
export function insertAsides(body: Block[], asides: Block[]): Block[] {
  const groups: Block[][] = [[], ...body.map((block) => [block])];
  const bodyTop = getBounds(body).top;
  for (const aside of asides) {
    let groupIndex = 0;
    if (aside.kind === 'footnote' || aside.kind === 'runningHeader') {
      groupIndex = aside.bottom < bodyTop ? 0 : body.length;
    } else {
      body.forEach((block, index) => {
        if (
          block.top < aside.top
            ? block.left < aside.right
            : getHorizontalOverlap(block, aside) < 0 && block.left < aside.left
        ) {
          groupIndex = index + 1;
        }
      });
    }
    groups[groupIndex]!.push(aside);
  }
  return groups.flat();
}
