import { isSmallPrint } from './bodyStyle';
import {
  containsCentre,
  getBounds,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  isSameSize,
} from './geometry';
import { createBlock } from './paragraphs';
import { CONTENTS_ENTRY_END, endsSentence, isCaptionStart, LETTER, LIST_ITEM_START } from './patterns';
import type { Block, Line, Page } from './types';

const ORNAMENT = /^[-–—_*•·■□●○◆❦⁂\u00AD\uE000-\uF8FF ]+$/;
const MIN_FIGURE_LIST_LENGTH = 7;
const MAX_LABEL_ONLY_LENGTH = 13;
/** Under a bare label, a longer block in the size of the body is the next paragraph. */
const MAX_TITLE_LINE_COUNT = 2;
/** A larger drawing is the page's background. */
const MAX_DRAWING_AREA_SHARE = 0.6;
const MAX_FIGURE_LABEL_WORD_COUNT = 4;
const MAX_FIGURE_LABEL_DISTANCE_EMS = 3;
const MIN_FIGURE_LABEL_COUNT = 3;
/** Labels further apart than this belong to different figures. */
const MAX_FIGURE_GAP_EMS = 8;

/** Marks the blocks that start with a label such as `Figure 2.`, and the block in which such a caption goes on. */
export function markCaptions(blocks: Block[], bodySize: number): void {
  // A page that is mostly such labels is a list of figures.
  const labelCount = blocks.filter(({ lines }) => isCaptionStart(lines[0]!.text)).length;
  if (labelCount === 0 || (labelCount >= MIN_FIGURE_LIST_LENGTH && labelCount > blocks.length / 3)) return;
  for (const caption of blocks) {
    const { lines, fontSize } = caption;
    if (!isCaptionStart(lines[0]!.text) || CONTENTS_ENTRY_END.test(lines.at(-1)!.text)) continue;
    if (blocks.some((block) => isContentsEntryAfter(caption, block))) continue;
    caption.kind = 'caption';
    const isLabelOnly = lines.length === 1 && lines[0]!.text.length <= MAX_LABEL_ONLY_LENGTH;
    if (!isLabelOnly && !isSmallPrint(caption, bodySize)) continue;
    const rest = blocks.find(
      (block) =>
        block.top > caption.top &&
        block.top - caption.bottom < 0.6 * fontSize &&
        getHorizontalOverlap(block, caption) > 0 &&
        !block.lines[0]!.isMonospace &&
        (isSmallPrint(block, bodySize) ||
          (isSameSize(block.fontSize, fontSize) && block.lines.length <= MAX_TITLE_LINE_COUNT)),
    );
    if (rest) rest.kind = 'caption';
  }
}

function isContentsEntryAfter(label: Block, block: Block): boolean {
  return (
    block.lines[0]!.drawStart === label.lines.at(-1)!.drawEnd &&
    block.left > label.right &&
    CONTENTS_ENTRY_END.test(block.lines.at(-1)!.text)
  );
}

/** A lone dash or ornament has nothing to read, and would divide the paragraph round it. */
export function markOrnaments(blocks: Block[]): void {
  for (const block of blocks)
    if (block.lines.length === 1 && ORNAMENT.test(block.lines[0]!.text)) block.kind = 'caption';
}

/** Replaces the labels of each chart or diagram (numbers and short small print on or beside a drawing) by one block. */
export function groupFigureLabels(blocks: Block[], page: Page, proseLines: Set<Line>, bodySize: number): Block[] {
  const drawings = page.graphics.filter(
    (graphic) => getWidth(graphic) * getHeight(graphic) < MAX_DRAWING_AREA_SHARE * page.width * page.height,
  );
  if (!drawings.some(({ kind }) => kind !== 'rule')) return blocks;
  const isNumeric = ({ lines }: Block): boolean => !lines.some(({ text }) => LETTER.test(text));
  const titlesByDrawEnd = new Map(
    page.lines
      .filter((line) => !isSmallPrint(line, bodySize) && LETTER.test(line.text))
      .map((line) => [line.drawEnd, line]),
  );
  const isPageReference = ({ drawStart, baseline }: Line): boolean =>
    Math.abs((titlesByDrawEnd.get(drawStart)?.baseline ?? Infinity) - baseline) < 1;
  const isLabelLine = (line: Line): boolean =>
    !proseLines.has(line) &&
    !isPageReference(line) &&
    (!LETTER.test(line.text) ||
      (line.text.split(' ').length <= MAX_FIGURE_LABEL_WORD_COUNT &&
        !LIST_ITEM_START.test(line.text) &&
        !endsSentence(line.text)));
  const labels = blocks.filter(
    (block) =>
      block.kind === 'paragraph' &&
      (isSmallPrint(block, bodySize) || isNumeric(block)) &&
      block.lines.every(isLabelLine) &&
      drawings.some((drawing) => containsCentre(drawing, block, MAX_FIGURE_LABEL_DISTANCE_EMS * block.fontSize)),
  );

  const figures: Block[][] = [];
  let bottom = -Infinity;
  for (const label of labels.sort((first, second) => first.top - second.top)) {
    if (label.top - bottom > MAX_FIGURE_GAP_EMS * bodySize) figures.push([]);
    figures.at(-1)!.push(label);
    bottom = Math.max(bottom, label.bottom);
  }
  // Short text on shapes is also how slides and covers are made, so a figure needs numbers or a caption near it.
  const hasCaption = (figure: Block[]): boolean =>
    blocks.some(
      (block) =>
        block.kind === 'caption' && getVerticalOverlap(block, getBounds(figure)) > -MAX_FIGURE_GAP_EMS * bodySize,
    );
  const confirmed = figures.filter(
    (figure) => (hasCaption(figure) ? figure : figure.filter(isNumeric)).length >= MIN_FIGURE_LABEL_COUNT,
  );
  const grouped = new Set(confirmed.flat());
  return [
    ...blocks.filter((block) => !grouped.has(block)),
    ...confirmed.map((figure) =>
      createBlock(
        'caption',
        figure.flatMap(({ lines }) => lines),
      ),
    ),
  ];
}
