import { isFlowKind } from '../../../src/domain/readingText/format';
import { isComplexScript } from '../layout/characters';
import { getWidth, isSameSize } from '../layout/geometry';
import { hasRoomForWord } from '../layout/paragraphs';
import { endsSentence, LOWERCASE_START } from '../layout/patterns';
import type { Block } from '../layout/types';

/** A sentence can resume after a page or two of figures, but not after more. */
const MAX_PAGE_DISTANCE = 3;
/** Bounds memory when a book has no paragraph breaks. */
const MAX_PART_COUNT = 200;
/** A sidebar, a listing or the labels of a figure between the halves of a sentence are at most this many blocks. */
const MAX_INTERRUPTION_COUNT = 40;
/** A sidebar is narrower than this share of the main column. */
const MAX_SIDEBAR_WIDTH_SHARE = 0.7;
const MIN_BODY_WIDTH_SHARE = 0.85;
const MIN_WRAPPED_LINE_EMS = 10;
const MIN_INDENT_EMS = 0.6;

const isProse = ({ kind }: Block): boolean => kind === 'paragraph' || kind === 'quotation';
const getPageNumber = (block: Block): number => block.lines[0]!.page.pageNumber;
const getColumnWidth = (block: Block): number => block.columnRight - block.columnLeft;
const isOpen = (block: Block): boolean => !endsSentence(block.lines.at(-1)!.text);

/** Rejoins paragraphs that a column break, a page break or an aside divides. What interrupted one then follows it. */
export class ParagraphJoiner {
  private parts: Block[] = [];
  private interruptions: Block[] = [];
  private remainingInterruptionCount = 0;
  /** A page waits for the next, where a sentence that a sidebar interrupts can resume. */
  private pendingBlocks: Block[] = [];

  /** `emitParts` receives the parts of one block. */
  constructor(private readonly emitParts: (parts: Block[]) => void) {}

  addPage(pageBlocks: Block[]): void {
    const blocks = this.pendingBlocks.concat(pageBlocks);
    for (let index = 0; index < this.pendingBlocks.length; index++) this.addBlock(blocks, index);
    this.pendingBlocks = pageBlocks;
  }

  finish(): void {
    this.addPage([]);
    this.flush();
  }

  private addBlock(blocks: Block[], index: number): void {
    const block = blocks[index]!;
    const last = this.parts.at(-1);
    if (last && getPageNumber(block) - getPageNumber(last) <= MAX_PAGE_DISTANCE && this.parts.length < MAX_PART_COUNT) {
      // A formula is part of its sentence, so it keeps its position.
      const isAside = !isFlowKind(block.kind) && block.kind !== 'formula';
      if (!isAside && this.remainingInterruptionCount <= 0)
        this.remainingInterruptionCount =
          countInterruptions(last, blocks, index) || countFloatBlocks(last, blocks, index, this.interruptions);
      if (this.remainingInterruptionCount-- > 0 || isAside) return void this.interruptions.push(block);
      if (continuesParagraph(last, block)) return void this.parts.push(block);
    }
    this.flush();
    this.parts = [block];
  }

  private flush(): void {
    if (this.parts.length > 0) this.emitParts(this.parts);
    for (const block of this.interruptions) this.emitParts([block]);
    this.parts = [];
    this.interruptions = [];
    this.remainingInterruptionCount = 0;
  }
}

function continuesParagraph(previous: Block, next: Block): boolean {
  if (!(isProse(previous) || previous.kind === 'listItem') || !isProse(next)) return false;
  if (!isSameSize(previous.fontSize, next.fontSize)) return false;
  const lastLine = previous.lines.at(-1)!;
  const firstLine = next.lines[0]!;
  const isFull =
    getWidth(lastLine) > MIN_WRAPPED_LINE_EMS * lastLine.fontSize &&
    !hasRoomForWord(lastLine, firstLine, previous.columnRight);
  const isNewColumn = isInNewColumn(previous, next);
  const isNextLine = !isNewColumn && next.top - previous.bottom < lastLine.fontSize;

  if (/\p{L}[-\u00AD]$/u.test(lastLine.text.slice(-3))) return true;
  if (LOWERCASE_START.test(firstLine.text)) {
    if (isNewColumn) return isOpen(previous) || isFull;
    return (
      isOpen(previous) &&
      (isNextLine || (isFull && previous.lines.length > 1)) &&
      firstLine.left < lastLine.left + lastLine.fontSize
    );
  }
  // A script without case shows an unfinished sentence only by its missing punctuation.
  if (isNextLine && isComplexScript(firstLine.text.charCodeAt(0)))
    return isOpen(previous) && isFull && !isIndented(next);
  if (!isNewColumn || !isFull || isIndented(next) || firstLine.hasDropCap) return false;
  if (isOpen(previous)) return previous.lines.length > 1 || next.lines.length > 1 || endsSentence(firstLine.text);
  // Where paragraphs are indented, a line that is not indented continues one.
  return isIndented(previous) && next.lines.length > 1;
}

function isIndented({ lines: [first, second], fontSize }: Block): boolean {
  return second !== undefined && first!.left - second.left > MIN_INDENT_EMS * fontSize;
}

/**
 * Counts the blocks, from `blocks[index]` on, that are a sidebar, a pull quotation or a float between the halves of the
 * sentence that `previous` leaves open.
 */
function countInterruptions(previous: Block, blocks: Block[], index: number): number {
  if (previous.lines.length < 2 || !isOpen(previous)) return 0;
  const isSidebar = (block: Block): boolean =>
    getPageNumber(block) === getPageNumber(previous) &&
    block.left > previous.columnRight &&
    getColumnWidth(block) < MAX_SIDEBAR_WIDTH_SHARE * getColumnWidth(previous) &&
    !LOWERCASE_START.test(block.lines[0]!.text);
  const isSetApart = (block: Block): boolean => !isSameSize(block.fontSize, previous.fontSize) || isSidebar(block);
  const resumesSentence = (block: Block): boolean =>
    LOWERCASE_START.test(block.lines[0]!.text) && continuesParagraph(previous, block);

  let flowCount = 0;
  for (let end = index; end < Math.min(blocks.length, index + 3 * MAX_INTERRUPTION_COUNT); end++) {
    const block = blocks[end]!;
    if (!isFlowKind(block.kind) || (isSetApart(block) && ++flowCount < MAX_INTERRUPTION_COUNT)) continue;
    return resumesSentence(block) ? end - index : 0;
  }
  return 0;
}

/** Counts the blocks, from `blocks[index]` on, of the captioned floats that precede the rest of a sentence in a new column. */
function countFloatBlocks(previous: Block, blocks: Block[], index: number, asides: Block[]): number {
  if (!isProse(previous) || !isOpen(previous) || !isInNewColumn(previous, blocks[index]!)) return 0;
  let hasCaption = asides.some(({ kind }) => kind === 'caption');
  for (let end = index; end < Math.min(blocks.length, index + 3 * MAX_INTERRUPTION_COUNT); end++) {
    const block = blocks[end]!;
    hasCaption ||= block.kind === 'caption';
    const isBodyText =
      isProse(block) &&
      block.lines.length > 1 &&
      isSameSize(block.fontSize, previous.fontSize) &&
      getWidth(block.lines[0]!) > MIN_BODY_WIDTH_SHARE * getColumnWidth(previous);
    if (isBodyText)
      return hasCaption && LOWERCASE_START.test(block.lines[0]!.text) && continuesParagraph(previous, block)
        ? end - index
        : 0;
  }
  return 0;
}

function isInNewColumn(previous: Block, next: Block): boolean {
  const lastLine = previous.lines.at(-1)!;
  return (
    lastLine.page !== next.lines[0]!.page ||
    next.top < lastLine.top + lastLine.fontSize / 2 ||
    next.left > previous.columnRight
  );
}
