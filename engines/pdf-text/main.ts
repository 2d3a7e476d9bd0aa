import wasmBytes from '@embedpdf/pdfium/pdfium.wasm';
import { serveEngine } from '../serveEngine';
import { createPdfEngine } from './createPdfEngine';
import type { Bitmap } from './pdfium/renderCover';

const COVER_QUALITY = 0.82;

function encodeJpeg({ width, height, rgba }: Bitmap): string | null {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.putImageData(new ImageData(rgba, width, height), 0, 0);
  return canvas.toDataURL('image/jpeg', COVER_QUALITY).split(',')[1] ?? null;
}

serveEngine(createPdfEngine(wasmBytes.buffer, encodeJpeg));
