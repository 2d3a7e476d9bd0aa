import { isRule } from '../layout/geometry';
import type { Graphic, PageContent } from '../layout/types';
import { findClippedText, FORM_OBJECT, TEXT_OBJECT } from './clippedText';
import type { Pdfium } from './loadPdfium';
import { readPageGeometry } from './pageGeometry';
import type { CropBox } from './pageGeometry';
import { withPage } from './PdfFile';
import type { OpenDocument } from './PdfFile';
import { readCharacters } from './readCharacters';

const PATH_OBJECT = 2;
/** A map or a plot can have a million paths; layout needs only the first of them. */
const MAX_GRAPHIC_COUNT = 1500;

/** Returns null when the page is missing or cannot be parsed. */
export function readPage(opened: OpenDocument, page: number): PageContent | null {
  const { pdfium } = opened;
  return withPage(opened, page, (handle) => {
    const { crop, rotation } = readPageGeometry(opened, page);
    const { graphics, forms } = readGraphics(pdfium, handle, crop);
    const textPage = pdfium.native.FPDFText_LoadPage(handle);
    const characters = readCharacters(pdfium, textPage, crop, findClippedText(pdfium, forms));
    pdfium.native.FPDFText_ClosePage(textPage);
    return {
      width: crop.width,
      height: crop.height,
      rotation,
      characters,
      graphics,
    };
  });
}

function readGraphics(
  { native, runtime, scratch }: Pdfium,
  page: number,
  crop: CropBox,
): { graphics: Graphic[]; forms: number[] } {
  const forms: number[] = [];
  const graphics: Graphic[] = [];
  const objectCount = native.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount && graphics.length < MAX_GRAPHIC_COUNT; index++) {
    const object = native.FPDFPage_GetObject(page, index);
    const type = native.FPDFPageObj_GetType(object);
    if (type === TEXT_OBJECT) continue;
    if (type === FORM_OBJECT) forms.push(object);
    if (!native.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12)) continue;
    const bounds = runtime.HEAPF32;
    const left = bounds[scratch >> 2]! - crop.left;
    const bottom = crop.top - bounds[(scratch >> 2) + 1]!;
    const right = bounds[(scratch >> 2) + 2]! - crop.left;
    const top = crop.top - bounds[(scratch >> 2) + 3]!;
    const graphic: Graphic = { left, top, right, bottom, kind: type === PATH_OBJECT ? 'shape' : 'image' };
    if (isRule(graphic)) graphic.kind = 'rule';
    graphics.push(graphic);
  }
  return { graphics, forms };
}
