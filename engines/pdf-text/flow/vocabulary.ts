import type { Line } from '../layout/types';

const HYPHEN = 0x2d;
const SOFT_HYPHEN = 0xad;
/** Bounds memory on a file of random text; a long book has a tenth as many distinct words. */
const MAX_ENTRY_COUNT = 1_000_000;
/** Keeps hashes within V8's small integers, which a Map handles without allocating. */
const HASH_MASK = 0x3fffffff;

function isLetter(code: number): boolean {
  return (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a ? true : code >= 0xc0 && code < 0x2000;
}

/** Ignores the case of ASCII letters. */
const addToHash = (hash: number, code: number): number =>
  (Math.imul(hash, 31) + (code < 0x80 ? code | 0x20 : code)) | 0;

function hashText(text: string): number {
  let hash = 0;
  for (let offset = 0; offset < text.length; offset++) hash = addToHash(hash, text.charCodeAt(offset));
  return hash & HASH_MASK;
}

/** Counts a document's words and hyphenated pairs of words. It keeps hashes, which avoids a string for each word. */
export class Vocabulary {
  private readonly counts = new Map<number, number>();
  private lineCount = 0;
  private hyphenatedLineCount = 0;

  addLines(lines: readonly Pick<Line, 'text'>[]): this {
    for (const { text } of lines) {
      this.addText(text);
      if (text.length < 25) continue;
      this.lineCount++;
      const lastCode = text.charCodeAt(text.length - 1);
      if (lastCode === HYPHEN || lastCode === SOFT_HYPHEN) this.hyphenatedLineCount++;
    }
    return this;
  }

  /** How often `word`, or a pair such as `two-sided`, occurs within a line. The halves of a split word count too. */
  getCount(word: string): number {
    return this.counts.get(hashText(word)) ?? 0;
  }

  /** The share of full lines that end in a hyphen, or undefined when there are too few to tell. */
  getHyphenationRate(): number | undefined {
    return this.lineCount < 40 ? undefined : this.hyphenatedLineCount / this.lineCount;
  }

  private addText(text: string): void {
    let hash = 0;
    let pairHash = 0;
    for (let offset = 0; offset <= text.length; offset++) {
      const code = offset < text.length ? text.charCodeAt(offset) : 0;
      if (isLetter(code)) {
        hash = addToHash(hash, code);
        if (pairHash !== 0) pairHash = addToHash(pairHash, code);
      } else {
        if (hash !== 0) {
          this.countHash(hash & HASH_MASK);
          if (pairHash !== 0) this.countHash(pairHash & HASH_MASK);
        }
        pairHash = code === HYPHEN && hash !== 0 ? addToHash(hash, HYPHEN) : 0;
        hash = 0;
      }
    }
  }

  private countHash(hash: number): void {
    const count = this.counts.get(hash);
    if (count !== undefined || this.counts.size < MAX_ENTRY_COUNT) this.counts.set(hash, (count ?? 0) + 1);
  }
}
