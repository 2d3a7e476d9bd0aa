import { turnSize } from '../layout/geometry';
import { readPageGeometry } from './pageGeometry';
import { withPage } from './PdfFile';
import type { OpenDocument } from './PdfFile';

/** Sharp on a shelf at three pixels a point. */
const COVER_LONG_SIDE_PIXELS = 600;
const OPAQUE_WHITE = 0xffffffff;
/** FPDF_ANNOT, and FPDF_REVERSE_BYTE_ORDER for RGBA. */
const RENDER_FLAGS = 0x01 | 0x10;

export interface Bitmap {
  width: number;
  height: number;
  rgba: Uint8ClampedArray<ArrayBuffer>;
}

export function renderCover(opened: OpenDocument): Bitmap | null {
  const { native, runtime } = opened.pdfium;
  const { crop, rotation } = readPageGeometry(opened, 1);
  const size = turnSize(crop, rotation);
  const scale = COVER_LONG_SIDE_PIXELS / Math.max(size.width, size.height);
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return withPage(opened, 1, (page) => {
    const bitmap = native.FPDFBitmap_Create(width, height, 1);
    native.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    native.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    const address = native.FPDFBitmap_GetBuffer(bitmap);
    const rgba = new Uint8ClampedArray(runtime.HEAPU8.subarray(address, address + 4 * width * height));
    native.FPDFBitmap_Destroy(bitmap);
    return { width, height, rgba };
  });
}
