import { isHangul } from '../layout/characters';
import type { Line } from '../layout/types';

const HYPHEN = 0x2d;
const SOFT_HYPHEN = 0xad;
/** Shorter lines are not wrapped, so they say nothing about hyphenation. */
const MIN_WRAPPED_LINE_LENGTH = 25;
const MIN_SAMPLE_LINE_COUNT = 40;
const INITIAL_SLOT_COUNT = 1 << 13;
/** Bounds memory on a file of random text; a long book has a tenth as many distinct words. */
const MAX_SLOT_COUNT = 1 << 21;

const isLetter = (code: number): boolean =>
  code < 0x80 ? ((code | 0x20) - 0x61) >>> 0 < 26 : (code >= 0xc0 && code < 0x2000) || isHangul(code);

/** FNV's multiplier, with a shift that brings the high bits down. Ignores the case of ASCII letters. */
function addToHash(hash: number, code: number): number {
  const product = Math.imul(hash ^ (code < 0x80 ? code | 0x20 : code), 0x01000193);
  return product ^ (product >>> 15);
}

/**
 * Counts a document's words and hyphenated pairs of words. It keeps their hashes in an open-addressed table, because a
 * string and a Map entry for each word would cost as much as the rest of layout.
 */
export class Vocabulary {
  /** Pairs of a hash and its count; a count of 0 marks a free slot. */
  private slots = new Int32Array(2 * INITIAL_SLOT_COUNT);
  private entryCount = 0;
  private lineCount = 0;
  private hyphenatedLineCount = 0;

  addLines(lines: readonly Pick<Line, 'text'>[]): this {
    for (const { text } of lines) {
      this.addText(text);
      if (text.length < MIN_WRAPPED_LINE_LENGTH) continue;
      this.lineCount++;
      const lastCode = text.charCodeAt(text.length - 1);
      if (lastCode === HYPHEN || lastCode === SOFT_HYPHEN) this.hyphenatedLineCount++;
    }
    return this;
  }

  /** How often `word`, or a pair such as `two-sided`, occurs within a line. The halves of a split word count too. */
  getCount(word: string): number {
    let hash = 0;
    for (let offset = 0; offset < word.length; offset++) hash = addToHash(hash, word.charCodeAt(offset));
    return this.slots[this.findSlot(hash) + 1]!;
  }

  /** The share of full lines that end in a hyphen, or undefined when there are too few to tell. */
  getHyphenationRate(): number | undefined {
    return this.lineCount < MIN_SAMPLE_LINE_COUNT ? undefined : this.hyphenatedLineCount / this.lineCount;
  }

  private addText(text: string): void {
    let hash = 0;
    let pairHash = 0;
    for (let offset = 0; offset <= text.length; offset++) {
      const code = offset < text.length ? text.charCodeAt(offset) : 0;
      if (isLetter(code)) {
        hash = addToHash(hash, code);
        if (pairHash !== 0) pairHash = addToHash(pairHash, code);
        continue;
      }
      if (hash !== 0) this.addCount(hash, 1);
      if (hash !== 0 && pairHash !== 0) this.addCount(pairHash, 1);
      pairHash = code === HYPHEN && hash !== 0 ? addToHash(hash, HYPHEN) : 0;
      hash = 0;
    }
  }

  private findSlot(hash: number): number {
    const { slots } = this;
    const mask = slots.length - 2;
    let slot = (hash << 1) & mask;
    while (slots[slot + 1] !== 0 && slots[slot] !== hash) slot = (slot + 2) & mask;
    return slot;
  }

  private addCount(hash: number, count: number): void {
    const { slots } = this;
    const slot = this.findSlot(hash);
    const isNew = slots[slot + 1] === 0;
    const isHalfFull = 4 * this.entryCount >= slots.length;
    if (isNew && isHalfFull) {
      if (slots.length >= 2 * MAX_SLOT_COUNT) return;
      this.slots = new Int32Array(2 * slots.length);
      this.entryCount = 0;
      for (let index = 0; index < slots.length; index += 2)
        if (slots[index + 1] !== 0) this.addCount(slots[index]!, slots[index + 1]!);
      return this.addCount(hash, count);
    }
    if (isNew) this.entryCount++;
    slots[slot] = hash;
    slots[slot + 1]! += count;
  }
}
