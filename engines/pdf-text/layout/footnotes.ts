import { isSmallPrint } from './bodyStyle';
import { NOTE_MARK_START } from './patterns';
import type { Block, Graphic, Page } from './types';

const NOTE_NUMBER_START = /^\d{1,3}\.? ?[^\d .,%)]/;
const MAX_NOTE_GAP_EMS = 1.5;
const MAX_RULE_DISTANCE_EMS = 2.5;
/** The work is quadratic in the blocks of small print; a page with more than this is a map or an index. */
const MAX_CANDIDATE_COUNT = 200;

/** Marks small print at the foot of a column that starts with a note's mark or lies under a separating rule. */
export function markFootnotes(blocks: Block[], page: Page, bodySize: number): void {
  const smallBlocks = blocks.filter(
    (block) => block.kind === 'paragraph' && isSmallPrint(block, bodySize) && block.bottom > page.height / 2,
  );
  if (smallBlocks.length > MAX_CANDIDATE_COUNT) return;
  const candidates = smallBlocks.filter(
    (block) =>
      !blocks.some((other) => other.top > block.top && !isSmallPrint(other, bodySize) && isInColumn(block, other)),
  );

  // A note that runs on from the previous column has no mark, so the marked ones are found first.
  for (const block of [...candidates.sort((first, second) => first.top - second.top), ...candidates]) {
    const { text } = block.lines[0]!;
    const above = findBlockAbove(blocks, block);
    // Small print straight under a heading, or under more of itself, is a reference list.
    const isUnderBody = above
      ? (above.kind !== 'paragraph' && above.kind !== 'footnote') ||
        (!isSmallPrint(above, bodySize) && !isHeadingLike(above, bodySize))
      : block.top > page.height / 2;
    const hasEvidence = (): boolean =>
      NOTE_NUMBER_START.test(text) ||
      (above?.kind !== 'table' && page.graphics.some((graphic) => isSeparatorRule(graphic, block, above))) ||
      candidates.some((other) => other.kind === 'footnote' && other.right < block.left && other.top < block.bottom);
    const isUnderNote = above?.kind === 'footnote' && block.top - above.bottom < MAX_NOTE_GAP_EMS * block.fontSize;
    if (isUnderNote || NOTE_MARK_START.test(text) || (isUnderBody && hasEvidence())) block.kind = 'footnote';
  }
}

function isInColumn(block: Block, other: Block): boolean {
  return Math.min(block.columnRight, other.right) > Math.max(block.columnLeft, other.left);
}

function isHeadingLike({ lines, fontSize }: Block, bodySize: number): boolean {
  return (
    lines.length === 1 && (lines[0]!.isBold || fontSize > 1.1 * bodySize || /^\D{1,24}[^.\d]$/.test(lines[0]!.text))
  );
}

function findBlockAbove(blocks: Block[], block: Block): Block | undefined {
  let nearest: Block | undefined;
  for (const other of blocks) {
    if (other.top < block.top && isInColumn(block, other) && (!nearest || other.bottom > nearest.bottom))
      nearest = other;
  }
  return nearest;
}

function isSeparatorRule({ kind, left, top }: Graphic, block: Block, above: Block | undefined): boolean {
  const em = block.fontSize;
  return (
    kind === 'rule' &&
    top > Math.max((above?.bottom ?? 0) + 0.3 * em, block.top - MAX_RULE_DISTANCE_EMS * em) &&
    top < block.top + 0.2 * em &&
    Math.abs(left - block.columnLeft) < MAX_RULE_DISTANCE_EMS * em
  );
}
