import type { Characters, TextStyle } from './types';

export const NO_SPACE = 0;
/** The file draws it, or PDFium has added it for a gap. The two are told apart only on a page with a complex script. */
export const UNVERIFIED_SPACE = 1;
export const DRAWN_SPACE = 2;

/** From Hebrew on, a character can be a mark, a shaped glyph, or be set vertically. */
export const FIRST_COMPLEX_SCRIPT = 0x590;

export function allocateCharacters(capacity: number): Characters {
  // One buffer, because allocating it costs more than filling it.
  const buffer = new ArrayBuffer(21 * capacity);
  return {
    count: 0,
    codePoints: new Uint32Array(buffer, 0, capacity),
    lefts: new Float32Array(buffer, 4 * capacity, capacity),
    rights: new Float32Array(buffer, 8 * capacity, capacity),
    baselines: new Float32Array(buffer, 12 * capacity, capacity),
    spaceCentres: new Float32Array(buffer, 16 * capacity, capacity),
    spaces: new Uint8Array(buffer, 20 * capacity, capacity),
    styles: new Array<TextStyle>(capacity),
  };
}

/** Han, kana and their punctuation: the scripts written without spaces between words. */
export function isUnspacedScript(codePoint: number): boolean {
  return (
    codePoint >= 0x2e80 &&
    ((codePoint <= 0x9fff && (codePoint < 0x3130 || codePoint > 0x318f)) ||
      (codePoint >= 0xf900 && codePoint <= 0xfaff) ||
      (codePoint >= 0xfe10 && codePoint <= 0xfe4f) ||
      (codePoint >= 0xff00 && codePoint <= 0xff9f) ||
      (codePoint >= 0x20000 && codePoint <= 0x3ffff))
  );
}

export function isHangul(codePoint: number): boolean {
  return codePoint >= 0xac00 && codePoint <= 0xd7af;
}

/** Hebrew, Arabic and their neighbours, with their presentation forms. */
export function isRightToLeft(codePoint: number): boolean {
  return (
    codePoint >= 0x590 &&
    (codePoint <= 0x8ff || (codePoint >= 0xfb1d && codePoint <= 0xfdff) || (codePoint >= 0xfe70 && codePoint <= 0xfefc))
  );
}

export function countCharacters({ codePoints, count }: Characters, predicate: (codePoint: number) => boolean): number {
  let matchCount = 0;
  for (let index = 0; index < count; index++) {
    const codePoint = codePoints[index]!;
    if (codePoint > 0x7f && predicate(codePoint)) matchCount++;
  }
  return matchCount;
}

/** Hebrew, Arabic, and the scripts of South and South-East Asia, whose glyphs depend on their neighbours. */
export function isShapedScript(codePoint: number): boolean {
  return codePoint >= FIRST_COMPLEX_SCRIPT && (codePoint < 0x1e00 || isRightToLeft(codePoint));
}

export function isComplexScript(codePoint: number): boolean {
  return isShapedScript(codePoint) || isUnspacedScript(codePoint) || isHangul(codePoint);
}
