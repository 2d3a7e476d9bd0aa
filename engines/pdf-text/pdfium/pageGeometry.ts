import type { Direction, Rectangle, Size } from '../layout/types';
import { readFloats } from './loadPdfium';
import type { OpenDocument } from './PdfFile';

/** The visible area in PDF coordinates, where y runs upwards. */
export type CropBox = Rectangle & Size;

export interface PageGeometry {
  crop: CropBox;
  rotation: Direction;
}

const MEDIA_BOX = 0;
const CROP_BOX = 1;
const US_LETTER: Rectangle = { left: 0, top: 792, right: 612, bottom: 0 };

/** Reads an FS_RECTF from the scratch buffer, whichever corners it names. */
export function readRectangle({ pdfium }: OpenDocument): Rectangle {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = readFloats(pdfium, 4);
  return { left: Math.min(x1, x2), top: Math.max(y1, y2), right: Math.max(x1, x2), bottom: Math.min(y1, y2) };
}

/** Does not parse the page's content. */
export function readPageGeometry(opened: OpenDocument, page: number): PageGeometry {
  const { native, scratch } = opened.pdfium;
  const readBox = (boxType: number): Rectangle | undefined =>
    native.EPDF_GetPageBoxByIndex(opened.document, page - 1, boxType, scratch) ? readRectangle(opened) : undefined;
  const media = readBox(MEDIA_BOX) ?? US_LETTER;
  const crop = readBox(CROP_BOX) ?? media;
  const visible = {
    left: Math.max(media.left, crop.left),
    top: Math.min(media.top, crop.top),
    right: Math.min(media.right, crop.right),
    bottom: Math.max(media.bottom, crop.bottom),
  };
  const box = [visible, media].find(({ left, top, right, bottom }) => right > left && top > bottom) ?? US_LETTER;
  return {
    crop: { ...box, width: box.right - box.left, height: box.top - box.bottom },
    rotation: (Math.max(0, native.EPDF_GetPageRotationByIndex(opened.document, page - 1)) & 3) as Direction,
  };
}
