import type { Direction, Font, TextStyle } from '../layout/types';
import { readString } from './loadPdfium';
import type { Pdfium } from './loadPdfium';

// Declared weights and flags are often wrong; names, including TeX's abbreviations, are more reliable.
const BOLD_NAME = /bold|black|heavy|demi|-medi(?:ital)?$|[-,](?:bd|sb)|^(?:cm|sf|ec)(?:ss)?bx|^cmb\d|^lin\w+[TO]B/i;
const ITALIC_NAME = /ital|obli|-\w*it$|^(?:cm|sf|ec)(?:bx)?(?:ti|sl|mi)/i;
const MONOSPACE_NAME = /mono(?!type)|courier|consol|menlo|typewriter|nimbusmon|code|^(?:cm|sf|ec|tx)\w?tt/i;
const SUBSET_PREFIX = /^[A-Z]{6}\+/;

/** The tangent of 15 degrees: the skew of a scanned page stays below it. */
const MAX_SKEW = 0.27;

/** Returns a function that gives the style of a character. Equal styles on the page are one object. */
export function createStyleReader(pdfium: Pdfium, textPage: number): (index: number, textObject: number) => TextStyle {
  const { native, runtime, scratch } = pdfium;
  const stylesByFont = new Map<number, { font: Font; styles: Map<number, TextStyle> }>();

  return (index, textObject) => {
    const fontHandle = native.FPDFTextObj_GetFont(textObject);
    let entry = stylesByFont.get(fontHandle);
    if (!entry) stylesByFont.set(fontHandle, (entry = { font: readFont(pdfium, fontHandle), styles: new Map() }));

    const nominalSize = native.FPDFText_GetFontSize(textPage, index);
    native.FPDFText_GetMatrix(textPage, index, scratch);
    const matrix = runtime.HEAPF32;
    const a = matrix[scratch >> 2]! * nominalSize;
    const b = matrix[(scratch >> 2) + 1]! * nominalSize;
    const c = matrix[(scratch >> 2) + 2]! * nominalSize;
    const d = matrix[(scratch >> 2) + 3]! * nominalSize;
    // The height perpendicular to the baseline, so that slanting and horizontal scaling leave the size alone.
    const tenths = Math.max(1, Math.round((10 * Math.abs(a * d - b * c)) / Math.sqrt(a * a + b * b)) || 1);
    const isUpright = Math.abs(a) >= Math.abs(b);
    const direction: Direction = isUpright ? (a >= 0 ? 0 : 2) : b < 0 ? 1 : 3;
    const isDiagonal = Math.abs(isUpright ? b / a : a / b) > MAX_SKEW;

    const key = tenths * 8 + direction * 2 + Number(isDiagonal);
    let style = entry.styles.get(key);
    if (!style) entry.styles.set(key, (style = { font: entry.font, fontSize: tenths / 10, direction, isDiagonal }));
    return style;
  };
}

function readFont(pdfium: Pdfium, fontHandle: number): Font {
  const name = readString(pdfium, 'utf8', (address, capacity) =>
    pdfium.native.FPDFFont_GetBaseFontName(fontHandle, address, capacity),
  ).replace(SUBSET_PREFIX, '');
  return {
    name,
    isBold: BOLD_NAME.test(name),
    isItalic: ITALIC_NAME.test(name),
    isMonospace: MONOSPACE_NAME.test(name),
  };
}
