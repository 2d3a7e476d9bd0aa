import {
  allocateCharacters,
  DRAWN_SPACE,
  FIRST_COMPLEX_SCRIPT,
  isComplexScript,
  isUnspacedScript,
  UNVERIFIED_SPACE,
} from '../layout/characters';
import { turnSize } from '../layout/geometry';
import type { Characters, TextStyle } from '../layout/types';
import { readFloats } from './loadPdfium';
import type { Pdfium } from './loadPdfium';
import type { CropBox } from './pageGeometry';
import { createStyleReader } from './readStyles';

/** PDFium puts one of these in place of a hyphen at the end of a line. */
const isLineEndHyphen = (codePoint: number): boolean => codePoint === 0x02 || codePoint === 0xfffe;

function isWhiteSpace(codePoint: number): boolean {
  if (codePoint <= 0x20) return codePoint === 0x20 || codePoint === 0x09;
  return (
    codePoint === 0xa0 || (codePoint >= 0x2000 && (codePoint <= 0x200a || codePoint === 0x202f || codePoint === 0x3000))
  );
}

/** Reads the characters whose centre is inside the crop box. PDFium also returns those outside it. */
export function readCharacters(pdfium: Pdfium, textPage: number, crop: CropBox): Characters {
  const { native, runtime, scratch } = pdfium;
  const { FPDFText_GetUnicode, FPDFText_GetTextObject, FPDFText_GetLooseCharBox, FPDFText_GetCharOrigin } = native;
  const totalCount = Math.max(0, native.FPDFText_CountChars(textPage));
  const characters = allocateCharacters(totalCount);
  const { codePoints, lefts, rights, baselines, spaces, styles } = characters;
  const readStyle = createStyleReader(pdfium, textPage);
  const turnedCrop = turnSize(crop, 1);
  const originAddress = scratch + 16;
  const boxIndex = scratch >> 2;
  const originIndex = originAddress >> 3;

  let floats = runtime.HEAPF32;
  let doubles = runtime.HEAPF64;
  let count = 0;
  let spaceIndex = -1;
  let hasComplexScript = false;
  let currentObject = 0;
  let [x, y, runTop, runBottom] = [0, 0, NaN, NaN];
  let style: TextStyle | undefined;
  for (let index = 0; index < totalCount; index++) {
    let codePoint = FPDFText_GetUnicode(textPage, index);
    if (codePoint >>> 0 > 0x10ffff) continue;
    if (isLineEndHyphen(codePoint)) codePoint = 0x2d;
    else if (isWhiteSpace(codePoint)) {
      spaceIndex = index;
      continue;
    }
    // The box is left, top, right, bottom, with y upwards. It includes ink that overhangs the origin.
    FPDFText_GetLooseCharBox(textPage, index, scratch);
    const boxLeft = floats[boxIndex]!;
    const boxTop = floats[boxIndex + 1]!;
    const boxRight = floats[boxIndex + 2]!;
    const boxBottom = floats[boxIndex + 3]!;
    // Within a word, a box as tall as the last has its font and baseline too, which saves half of the calls.
    const isSameRun =
      boxTop === runTop &&
      boxBottom === runBottom &&
      spaceIndex < 0 &&
      codePoint < FIRST_COMPLEX_SCRIPT &&
      style?.direction === 0;
    if (isSameRun) x = boxLeft;
    else {
      const textObject = FPDFText_GetTextObject(textPage, index);
      // The line breaks that PDFium adds have no text object.
      if (textObject === 0) continue;
      if (textObject !== currentObject) {
        currentObject = textObject;
        style = readStyle(index, textObject);
        floats = runtime.HEAPF32;
        doubles = runtime.HEAPF64;
      }
      FPDFText_GetCharOrigin(textPage, index, originAddress, originAddress + 8);
      x = doubles[originIndex]!;
      y = doubles[originIndex + 1]!;
      runTop = boxTop;
      runBottom = boxBottom;
    }
    if (!style) continue;

    let left: number, right: number, baseline: number;
    if (style.direction === 0) {
      // The characters of one shaped glyph share an origin, which keeps them together.
      left = (isComplexScript(codePoint) && !isUnspacedScript(codePoint) ? x : Math.max(x, boxLeft)) - crop.left;
      right = boxRight - crop.left;
      baseline = crop.top - y;
    } else if (style.direction === 1) {
      left = crop.top - Math.min(y, boxTop);
      right = crop.top - boxBottom;
      baseline = crop.right - x;
    } else if (style.direction === 2) {
      left = crop.right - Math.min(x, boxRight);
      right = crop.right - boxLeft;
      baseline = y - crop.bottom;
    } else {
      left = Math.max(y, boxBottom) - crop.bottom;
      right = boxTop - crop.bottom;
      baseline = x - crop.left;
    }
    if (left > right) left = right;

    const frame = style.direction % 2 === 0 ? crop : turnedCrop;
    const centreX = (left + right) / 2;
    const centreY = baseline - 0.3 * style.fontSize;
    if (!(centreX >= 0 && centreX <= frame.width && centreY >= 0 && centreY <= frame.height)) continue;

    codePoints[count] = codePoint;
    lefts[count] = left;
    rights[count] = right;
    baselines[count] = baseline;
    styles.push(style);
    if (spaceIndex >= 0) {
      spaces[count] = UNVERIFIED_SPACE;
      if (isComplexScript(codePoint) || (count > 0 && isComplexScript(codePoints[count - 1]!))) hasComplexScript = true;
      if (hasComplexScript) verifySpace(pdfium, textPage, spaceIndex, crop, characters, count);
    }
    count++;
    spaceIndex = -1;
  }
  characters.count = count;
  return characters;
}

/** Records whether the file draws the space at `spaceIndex`, before character `index`, and where. */
function verifySpace(
  pdfium: Pdfium,
  textPage: number,
  spaceIndex: number,
  crop: CropBox,
  characters: Characters,
  index: number,
): void {
  pdfium.native.FPDFText_GetLooseCharBox(textPage, spaceIndex, pdfium.scratch);
  const [left = 0, , right = 0] = readFloats(pdfium, 4);
  // A space that PDFium adds has no width.
  if (right <= left || characters.styles[index]!.direction !== 0) return;
  characters.spaces[index] = DRAWN_SPACE;
  characters.spaceCentres[index] = (left + right) / 2 - crop.left;
}
