import type { Block, Line } from './types';

/** What most of a document's text looks like. */
export interface BodyStyle {
  fontSize: number;
  isBold: boolean;
  isMonospace: boolean;
  /** Most lines are cells. */
  isTabular: boolean;
}

/** Lines shorter than this are mostly cells and labels, and count for little. */
const MIN_PROSE_LENGTH = 25;
const MIN_TABULAR_SHARE = 0.7;
const SHORT_LINE_WEIGHT = 0.1;
/** Notes and references can outweigh the body; a larger size with this share of the commonest one's text wins. */
const MIN_LARGER_SIZE_SHARE = 0.5;

const SMALL_PRINT_RATIO = 0.94;

export function isSmallPrint({ fontSize }: { fontSize: number }, bodySize: number): boolean {
  return fontSize <= SMALL_PRINT_RATIO * bodySize;
}

/** A page can be set smaller than the rest of its document; its own paragraphs then are not small print. */
export function findLocalBodySize(blocks: Block[], documentBodySize: number): number {
  let largestSize = 0;
  for (const { lines, fontSize } of blocks) {
    const isParagraph = lines.length >= 2 && lines[0]!.text.length >= MIN_PROSE_LENGTH;
    if (isParagraph) largestSize = Math.max(largestSize, fontSize);
  }
  return Math.min(largestSize || documentBodySize, documentBodySize);
}

export class BodyStyleCounter {
  private readonly weightsBySize = new Map<number, number>();
  private totalWeight = 0;
  private lineCount = 0;
  private shortLineCount = 0;
  private boldWeight = 0;
  private monospaceWeight = 0;

  addLines(lines: readonly Line[]): this {
    for (const { fontSize, text, isBold, isMonospace } of lines) {
      const weight = text.length * (text.length < MIN_PROSE_LENGTH ? SHORT_LINE_WEIGHT : 1);
      const halfPoints = Math.round(2 * fontSize);
      this.weightsBySize.set(halfPoints, (this.weightsBySize.get(halfPoints) ?? 0) + weight);
      this.totalWeight += weight;
      this.lineCount++;
      if (text.length < MIN_PROSE_LENGTH) this.shortLineCount++;
      if (isBold) this.boldWeight += weight;
      if (isMonospace) this.monospaceWeight += weight;
    }
    return this;
  }

  getBodyStyle(): BodyStyle {
    let highestWeight = 0;
    for (const weight of this.weightsBySize.values()) highestWeight = Math.max(highestWeight, weight);
    let bodyHalfPoints = 0;
    for (const [halfPoints, weight] of this.weightsBySize) {
      if (weight >= MIN_LARGER_SIZE_SHARE * highestWeight) bodyHalfPoints = Math.max(bodyHalfPoints, halfPoints);
    }
    return {
      fontSize: bodyHalfPoints / 2,
      isTabular: this.shortLineCount > MIN_TABULAR_SHARE * this.lineCount,
      isBold: this.boldWeight > this.totalWeight / 2,
      isMonospace: this.monospaceWeight > 0.8 * this.totalWeight,
    };
  }
}
