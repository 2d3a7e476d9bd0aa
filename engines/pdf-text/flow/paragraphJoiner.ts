import { isFlowKind } from '../../../src/domain/readingText/format';
import { getWidth, isSameSize } from '../layout/geometry';
import { hasRoomForWord } from '../layout/paragraphs';
import { endsSentence, LOWERCASE_START } from '../layout/patterns';
import type { Block } from '../layout/types';

/** A sentence can resume after a page or two of figures, but not after more. */
const MAX_PAGE_DISTANCE = 3;
/** Bounds memory when a book has no paragraph breaks. */
const MAX_PART_COUNT = 50;
/** A sidebar or a pull quotation between the halves of a sentence has at most this many blocks. */
const MAX_INTERRUPTION_COUNT = 12;
const MIN_WRAPPED_LINE_EMS = 10;
const MIN_INDENT_EMS = 0.6;

const isProse = ({ kind }: Block): boolean => kind === 'paragraph' || kind === 'quotation';
const getPageNumber = (block: Block): number => block.lines[0]!.page.pageNumber;

/** Rejoins paragraphs that a column break, a page break or an aside divides. What interrupted one then follows it. */
export class ParagraphJoiner {
  private parts: Block[] = [];
  private interruptions: Block[] = [];

  /** `emitParts` receives the parts of one block. */
  constructor(private readonly emitParts: (parts: Block[]) => void) {}

  addPage(blocks: Block[]): void {
    blocks.forEach((block, index) => {
      const last = this.parts.at(-1);
      if (
        last &&
        (getPageNumber(block) - getPageNumber(last) > MAX_PAGE_DISTANCE || this.parts.length >= MAX_PART_COUNT)
      ) {
        this.flush();
      } else if (last && continuesParagraph(last, block)) {
        this.parts.push(block);
        return;
      } else if (last && (!isFlowKind(block.kind) || isInterruption(last, blocks, index))) {
        this.interruptions.push(block);
        return;
      }
      this.flush();
      this.parts = [block];
    });
  }

  flush(): void {
    if (this.parts.length > 0) this.emitParts(this.parts);
    for (const block of this.interruptions) this.emitParts([block]);
    this.parts = [];
    this.interruptions = [];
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
  const isNewColumn = lastLine.page !== firstLine.page || next.top < previous.top;
  const isOpen = !endsSentence(lastLine.text);
  if (LOWERCASE_START.test(firstLine.text))
    return isNewColumn ? isOpen || isFull : isOpen && isFull && previous.lines.length > 1;
  if (isOpen && /\p{L}[-\u00AD]$/u.test(lastLine.text.slice(-3))) return true;
  if (!isNewColumn || !isFull || isIndented(next) || firstLine.hasDropCap) return false;
  if (isOpen) return previous.lines.length > 1 || next.lines.length > 1 || endsSentence(firstLine.text);
  // Where paragraphs are indented, a line that is not indented continues one.
  return isIndented(previous) && next.lines.length > 1;
}

function isIndented({ lines: [first, second], fontSize }: Block): boolean {
  return second !== undefined && first!.left - second.left > MIN_INDENT_EMS * fontSize;
}

/** Whether `blocks[index]`, in a size of its own, stands between the halves of the sentence that `previous` leaves open. */
function isInterruption(previous: Block, blocks: Block[], index: number): boolean {
  if (previous.lines.length < 2 || endsSentence(previous.lines.at(-1)!.text)) return false;
  const resumption = blocks
    .slice(index, index + MAX_INTERRUPTION_COUNT)
    .find((block) => isFlowKind(block.kind) && isSameSize(block.fontSize, previous.fontSize));
  return (
    resumption !== undefined &&
    resumption !== blocks[index] &&
    LOWERCASE_START.test(resumption.lines[0]!.text) &&
    (resumption.top < previous.top || getPageNumber(resumption) !== getPageNumber(previous)) &&
    continuesParagraph(previous, resumption)
  );
}
