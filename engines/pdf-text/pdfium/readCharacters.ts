import { allocateCharacters } from '../layout/characters';
import { turnSize } from '../layout/geometry';
import type { Characters, TextStyle } from '../layout/types';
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
  const { codePoints, lefts, rights, baselines, hasSpaceBefore, styles } = characters;
  const readStyle = createStyleReader(pdfium, textPage);
  const turnedCrop = turnSize(crop, 1);
  const originAddress = scratch + 16;
  const boxIndex = scratch >> 2;
  const originIndex = originAddress >> 3;

  let floats = runtime.HEAPF32;
  let doubles = runtime.HEAPF64;
  let count = 0;
  let isAfterSpace = 0;
  let currentObject = 0;
  let style: TextStyle | undefined;
  for (let index = 0; index < totalCount; index++) {
    let codePoint = FPDFText_GetUnicode(textPage, index);
    if (isLineEndHyphen(codePoint)) codePoint = 0x2d;
    else if (isWhiteSpace(codePoint)) {
      isAfterSpace = 1;
      continue;
    }
    const textObject = FPDFText_GetTextObject(textPage, index);
    // The line breaks that PDFium adds have no text object.
    if (textObject === 0) continue;
    if (textObject !== currentObject || !style) {
      currentObject = textObject;
      style = readStyle(index, textObject);
      floats = runtime.HEAPF32;
      doubles = runtime.HEAPF64;
    }

    // The box is left, top, right, bottom, with y upwards. It includes ink that overhangs the origin.
    FPDFText_GetLooseCharBox(textPage, index, scratch);
    FPDFText_GetCharOrigin(textPage, index, originAddress, originAddress + 8);
    const x = doubles[originIndex]!;
    const y = doubles[originIndex + 1]!;
    let left: number, right: number, baseline: number;
    if (style.direction === 0) {
      left = Math.max(x, floats[boxIndex]!) - crop.left;
      right = floats[boxIndex + 2]! - crop.left;
      baseline = crop.top - y;
    } else if (style.direction === 1) {
      left = crop.top - Math.min(y, floats[boxIndex + 1]!);
      right = crop.top - floats[boxIndex + 3]!;
      baseline = crop.right - x;
    } else if (style.direction === 2) {
      left = crop.right - Math.min(x, floats[boxIndex + 2]!);
      right = crop.right - floats[boxIndex]!;
      baseline = y - crop.bottom;
    } else {
      left = Math.max(y, floats[boxIndex + 3]!) - crop.bottom;
      right = floats[boxIndex + 1]! - crop.bottom;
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
    hasSpaceBefore[count++] = isAfterSpace;
    styles.push(style);
    isAfterSpace = 0;
  }
  characters.count = count;
  return characters;
}
