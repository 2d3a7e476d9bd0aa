import {
  allocateCharacters,
  DRAWN_SPACE,
  isComplexScript,
  isShapedScript,
  UNVERIFIED_SPACE,
} from '../layout/characters';
import type { Characters, TextStyle } from '../layout/types';
import type { Pdfium } from './loadPdfium';
import type { CropBox } from './pageGeometry';
import { createStyleReader } from './readStyles';

const HYPHEN = 0x2d;
const MAX_WORD_LENGTH = 40;
const MAX_CODE_POINT = 0x10ffff;
/** Replaces the second half of a surrogate pair once it is read. */
const NO_CHARACTER = MAX_CODE_POINT + 1;
/** The middle of a lower-case letter is about this far above the baseline. */
const CENTRE_HEIGHT_EMS = 0.3;

/** Leaves out the grave accent, which TeX draws over a letter. */
const isPlainAscii = (codePoint: number): boolean => codePoint > 0x20 && codePoint < 0x7f && codePoint !== 0x60;

function isWhiteSpace(codePoint: number): boolean {
  if (codePoint < 0xa0) return codePoint === 0x20 || codePoint === 0x09;
  return (
    codePoint === 0xa0 || (codePoint >= 0x2000 && codePoint <= 0x200a) || codePoint === 0x202f || codePoint === 0x3000
  );
}

/** Reads the characters whose centre is inside the crop box, except those of `clippedObjects`. PDFium returns all. */
export function readCharacters(
  pdfium: Pdfium,
  textPage: number,
  crop: CropBox,
  clippedObjects: ReadonlySet<number>,
): Characters {
  return new CharacterReader(pdfium, textPage, crop, clippedObjects).readAll();
}

class CharacterReader {
  private readonly characters: Characters;
  /** PDFium's characters, white space included. */
  private readonly codePoints: Uint32Array;
  private readonly readStyle: (index: number, textObject: number) => TextStyle;
  private hasComplexScript = false;
  private textObject = 0;
  private style: TextStyle | undefined;
  private originY = 0;
  /** Views of the scratch buffer: a box (left, top, right, bottom, with y upwards), then an origin (x, y). */
  private box = new Float32Array(4);
  private origin = new Float64Array(2);

  constructor(
    private readonly pdfium: Pdfium,
    private readonly textPage: number,
    private readonly crop: CropBox,
    private readonly clippedObjects: ReadonlySet<number>,
  ) {
    const { FPDFText_CountChars, FPDFText_GetUnicode } = pdfium.native;
    const codePoints = new Uint32Array(Math.max(0, FPDFText_CountChars(textPage)));
    for (let index = 0; index < codePoints.length; index++) {
      const codePoint = FPDFText_GetUnicode(textPage, index);
      codePoints[index] = codePoint;
      if (codePoint > 0xff && isComplexScript(codePoint)) this.hasComplexScript = true;
    }
    this.codePoints = codePoints;
    this.characters = allocateCharacters(codePoints.length);
    this.readStyle = createStyleReader(pdfium, textPage);
  }

  readAll(): Characters {
    const { codePoints } = this;
    let spaceIndex = -1;
    for (let index = 0; index < codePoints.length; index++) {
      const codePoint = codePoints[index]!;
      if (isWhiteSpace(codePoint)) spaceIndex = index;
      else if (codePoint <= MAX_CODE_POINT && this.readCharacter(index, this.decodeCharacter(index))) {
        if (spaceIndex >= 0) this.recordSpace(spaceIndex);
        spaceIndex = -1;
        if (isPlainAscii(codePoint) && !this.hasComplexScript) index = this.readRestOfWord(index);
      }
    }
    return this.characters;
  }

  private decodeCharacter(index: number): number {
    const { codePoints, textPage } = this;
    const codePoint = codePoints[index]!;
    // PDFium puts one of these in place of a line-end hyphen, but an unmapped glyph can have the code too.
    if (codePoint === 0x02 || codePoint === 0xfffe)
      return this.pdfium.native.FPDFText_IsHyphen(textPage, index) === 1 ? HYPHEN : codePoint;
    const isPair = codePoint >> 10 === 0xd800 >> 10 && (codePoints[index + 1] ?? 0) >> 10 === 0xdc00 >> 10;
    if (!isPair) return codePoint;
    const pair = String.fromCharCode(codePoint, codePoints[index + 1]!).codePointAt(0)!;
    codePoints[index + 1] = NO_CHARACTER;
    return pair;
  }

  /** Returns whether the character is visible, and so was added. */
  private readCharacter(index: number, codePoint: number): boolean {
    const { pdfium, textPage, crop } = this;
    const { native, scratch } = pdfium;
    const textObject = native.FPDFText_GetTextObject(textPage, index);
    // The line breaks that PDFium adds have no text object.
    if (textObject === 0) return false;
    const isNewObject = textObject !== this.textObject;
    if (isNewObject && this.clippedObjects.has(textObject)) return false;
    if (isNewObject) this.startObject(index, textObject);
    const { box, origin } = this;
    const style = this.style!;

    // The box includes ink that overhangs the origin. A horizontal text object has one baseline.
    native.FPDFText_GetLooseCharBox(textPage, index, scratch);
    let x = box[0]!;
    if (isNewObject || this.hasComplexScript || style.direction !== 0) {
      native.FPDFText_GetCharOrigin(textPage, index, scratch + 16, scratch + 24);
      x = origin[0]!;
      this.originY = origin[1]!;
    }
    const y = this.originY;

    let left: number, right: number, baseline: number;
    if (style.direction === 0) {
      // The characters of one shaped glyph share an origin, which keeps them together.
      left = (isShapedScript(codePoint) ? x : Math.max(x, box[0]!)) - crop.left;
      right = box[2]! - crop.left;
      baseline = crop.top - y;
    } else if (style.direction === 1) {
      left = crop.top - Math.min(y, box[1]!);
      right = crop.top - box[3]!;
      baseline = crop.right - x;
    } else if (style.direction === 2) {
      left = crop.right - Math.min(x, box[2]!);
      right = crop.right - box[0]!;
      baseline = y - crop.bottom;
    } else {
      left = Math.max(y, box[3]!) - crop.bottom;
      right = box[1]! - crop.bottom;
      baseline = x - crop.left;
    }

    const isTurned = style.direction % 2 === 1;
    const centreX = (left + right) / 2;
    const centreY = baseline - CENTRE_HEIGHT_EMS * style.fontSize;
    const isVisible =
      centreX >= 0 &&
      centreX <= (isTurned ? crop.height : crop.width) &&
      centreY >= 0 &&
      centreY <= (isTurned ? crop.width : crop.height);
    if (isVisible) this.addCharacter(codePoint, Math.min(left, right), right, baseline);
    return isVisible;
  }

  private startObject(index: number, textObject: number): void {
    this.textObject = textObject;
    this.style = this.readStyle(index, textObject);
    const { buffer } = this.pdfium.runtime.HEAPU8;
    if (buffer === this.box.buffer) return;
    this.box = new Float32Array(buffer as ArrayBuffer, this.pdfium.scratch, 4);
    this.origin = new Float64Array(buffer as ArrayBuffer, this.pdfium.scratch + 16, 2);
  }

  /**
   * Adds the rest of an ASCII word in one text object from the box of its last character alone, sharing the width out
   * evenly: only the ends of such a word are ever used. Returns the index of the last character added.
   */
  private readRestOfWord(firstIndex: number): number {
    const { codePoints, characters, textPage } = this;
    const { native, scratch } = this.pdfium;
    let lastIndex = firstIndex;
    while (
      lastIndex + 1 < codePoints.length &&
      lastIndex - firstIndex < MAX_WORD_LENGTH &&
      isPlainAscii(codePoints[lastIndex + 1]!)
    )
      lastIndex++;
    if (lastIndex - firstIndex < 2 || this.style!.direction !== 0) return firstIndex;
    if (native.FPDFText_GetTextObject(textPage, lastIndex) !== this.textObject) return firstIndex;

    native.FPDFText_GetLooseCharBox(textPage, lastIndex, scratch);
    const start = characters.rights[characters.count - 1]!;
    const end = this.box[2]! - this.crop.left;
    const advance = (end - start) / (lastIndex - firstIndex);
    if (!(advance > 0 && advance < this.style!.fontSize && end <= this.crop.width)) return firstIndex;
    const baseline = characters.baselines[characters.count - 1]!;
    for (let index = firstIndex + 1, left = start; index <= lastIndex; index++, left += advance) {
      this.addCharacter(codePoints[index]!, left, left + advance, baseline);
    }
    return lastIndex;
  }

  private addCharacter(codePoint: number, left: number, right: number, baseline: number): void {
    const { characters } = this;
    const index = characters.count++;
    characters.codePoints[index] = codePoint;
    characters.lefts[index] = left;
    characters.rights[index] = right;
    characters.baselines[index] = baseline;
    characters.styles[index] = this.style!;
  }

  /** Records the space at `spaceIndex` before the character just added. */
  private recordSpace(spaceIndex: number): void {
    const { characters, box } = this;
    const index = characters.count - 1;
    characters.spaces[index] = UNVERIFIED_SPACE;
    if (!this.hasComplexScript || this.style!.direction !== 0) return;
    this.pdfium.native.FPDFText_GetLooseCharBox(this.textPage, spaceIndex, this.pdfium.scratch);
    // A space that PDFium adds has no width.
    if (box[2]! <= box[0]!) return;
    characters.spaces[index] = DRAWN_SPACE;
    characters.spaceCentres[index] = (box[0]! + box[2]!) / 2 - this.crop.left;
  }
}
