import { readFileSync } from 'node:fs';
import { createPdfEngine } from '../../engines/pdf-text/createPdfEngine';
import type { PdfEngineMethods } from '../../src/domain/pdfEngine';
import type { PdfEngine } from '../../src/services/pdfEngineClient';

/** The engine's methods in this Node process. Node has no JPEG encoder, so a cover is its size as text. */
export function createInProcessMethods(): PdfEngineMethods {
  const wasmBytes = new Uint8Array(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')));
  return createPdfEngine(wasmBytes.buffer, ({ width, height }) => Buffer.from(`${width}x${height}`).toString('base64'));
}

export function createInProcessEngine(): PdfEngine {
  const methods = createInProcessMethods();
  return { request: async (method, parameters) => methods[method](parameters as never) } as PdfEngine;
}
