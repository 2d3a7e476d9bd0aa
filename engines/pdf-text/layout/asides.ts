import { containsCentre, getHeight, getHorizontalOverlap, getWidth, isSameSize } from './geometry';
import { LETTER } from './patterns';
import type { Block, Graphic, Line, Page } from './types';

/** Text at most this share of the body size is small print. */
const SMALL_PRINT_RATIO = 0.94;

const CAPTION_LABEL =
  /^(?:(?:supplementary |appendix )?(?:fig(?:ure|ura)?|tab(?:le|leau|elle|la)?|abb(?:ildung)?|chart|diagram|graph|exhibit|plate|scheme|photo|map)\.? ?(?:[A-Z]?[.-]?\d+(?:[.-]\d+)*[a-z]?|[IVX]+\b)|[图圖図表] ?\d+(?:[.-]\d+)*|(?:그림|표) ?\d+)/i;
/** After the label, a sentence about the figure goes on in lower case or with a comma: `Table 2 shows`. */
const CAPTION_SEPARATOR = /^(?:$| ?[.:：|–—-]| [^\p{Ll}(])/u;
const FOOTNOTE_MARKER = /^(?:[⁰¹²³⁴-⁹*∗†‡§¶]|\d{1,3}\.? ?[^\d .,%)])/;

export function markCaptions(blocks: Block[]): void {
  for (const block of blocks) {
    const { text } = block.lines[0]!;
    const label = CAPTION_LABEL.exec(text)?.[0];
    if (label && text[0] !== text[0]!.toUpperCase()) continue;
    if (label && CAPTION_SEPARATOR.test(text.slice(label.length))) block.kind = 'caption';
  }
}

/** Marks small print at the foot of a column that starts with a note's marker or lies under a short rule. */
export function markFootnotes(blocks: Block[], page: Page, bodySize: number): void {
  const isSmall = (block: Block): boolean => block.fontSize <= SMALL_PRINT_RATIO * bodySize;
  const candidates = blocks.filter(
    (block) =>
      block.kind === 'paragraph' &&
      isSmall(block) &&
      block.bottom > page.height / 2 &&
      !blocks.some((other) => !isSmall(other) && other.top > block.top && isInColumn(block, other)),
  );
  for (const block of candidates.sort((first, second) => first.top - second.top)) {
    const above = findBlockAbove(blocks, block);
    const hasMarker = FOOTNOTE_MARKER.test(block.lines[0]!.text);
    const hasRule = page.graphics.some((graphic) => isSeparatorRule(graphic, block, above));
    const isUnderFootnote = above?.kind === 'footnote';
    // Small print straight under a heading, or under more of itself, is a reference list.
    const isUnderBody = !above || above.kind !== 'paragraph' || (!isSmall(above) && !isHeadingLike(above, bodySize));
    const isRaised = /^[⁰¹²³⁴-⁹*∗†‡]/.test(block.lines[0]!.text);
    const isBesideFootnote =
      !hasMarker &&
      isUnderBody &&
      candidates.some((other) => other.kind === 'footnote' && other.right < block.left && other.top < block.bottom);
    const isLow = block.top > page.height / 2 || above !== undefined;
    if (isUnderFootnote || isRaised || isBesideFootnote || (isUnderBody && isLow && (hasMarker || hasRule)))
      block.kind = 'footnote';
  }
}

function isInColumn(block: Block, other: Block): boolean {
  return Math.min(block.columnRight, other.right) > Math.max(block.columnLeft, other.left);
}

function isHeadingLike({ lines, fontSize }: Block, bodySize: number): boolean {
  return lines.length === 1 && (lines[0]!.isBold || fontSize > 1.1 * bodySize);
}

function findBlockAbove(blocks: Block[], block: Block): Block | undefined {
  let nearest: Block | undefined;
  for (const other of blocks) {
    if (other.top < block.top && isInColumn(block, other) && (!nearest || other.bottom > nearest.bottom))
      nearest = other;
  }
  return nearest;
}

function isSeparatorRule(graphic: Graphic, block: Block, above: Block | undefined): boolean {
  return (
    graphic.kind === 'rule' &&
    graphic.top > Math.max((above?.bottom ?? 0) + 0.3 * block.fontSize, block.top - 2.5 * block.fontSize) &&
    graphic.top < block.top + 0.2 * block.fontSize &&
    Math.abs(graphic.left - block.columnLeft) < 2.5 * block.fontSize &&
    (above === undefined || above.kind === 'paragraph')
  );
}

/** Marks the labels of charts and diagrams: short lines in a size other than the body's, on or beside a drawing. */
export function markFigureLabels(blocks: Block[], page: Page, proseLines: Set<Line>, bodySize: number): void {
  const drawings = page.graphics.filter(
    (graphic) => graphic.kind !== 'rule' && getWidth(graphic) * getHeight(graphic) < 0.6 * page.width * page.height,
  );
  if (drawings.length === 0) return;
  const labels = blocks.filter(
    (block) =>
      block.kind === 'paragraph' &&
      !block.lines.some((line) => proseLines.has(line)) &&
      (block.fontSize <= SMALL_PRINT_RATIO * bodySize || !block.lines.some(({ text }) => LETTER.test(text))) &&
      drawings.some((drawing) => containsCentre(drawing, block, 3 * block.fontSize)),
  );
  if (labels.length >= 3) for (const label of labels) label.kind = 'caption';
}

/** A caption that was split at a short line or a change of weight goes on in the block under it. */
export function extendCaptions(blocks: Block[], bodySize: number): void {
  for (const caption of blocks) {
    if (caption.kind !== 'caption') continue;
    const isLabelOnly = caption.lines.length === 1 && caption.lines[0]!.text.length < 14;
    if (!isLabelOnly && caption.fontSize > SMALL_PRINT_RATIO * bodySize) continue;
    const next = blocks.find(
      (block) =>
        block.kind === 'paragraph' &&
        block.top > caption.top &&
        block.top - caption.bottom < 0.6 * caption.fontSize &&
        getHorizontalOverlap(block, caption) > 0 &&
        (isSameSize(block.fontSize, caption.fontSize) || block.fontSize <= SMALL_PRINT_RATIO * bodySize),
    );
    if (next) next.kind = 'caption';
  }
}
