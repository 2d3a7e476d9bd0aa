import { init } from '@embedpdf/pdfium';
import type { Methods, WrappedPdfiumModule } from '@embedpdf/pdfium';

/** PDFium's C functions as WebAssembly exports them: every argument and result is a number. */
export type NativeFunctions = Record<keyof Methods | 'malloc' | 'free', (...values: number[]) => number>;

export interface Pdfium {
  /** The package's wrappers build an argument array for each call, which would dominate the loop over characters. */
  native: NativeFunctions;
  /** Its `HEAP*` views are replaced when memory grows, so they are read again after any call that can allocate. */
  runtime: WrappedPdfiumModule['pdfium'];
  /** The address of `SCRATCH_BYTES` bytes for out-parameters. */
  scratch: number;
}

export const SCRATCH_BYTES = 8192;

export async function loadPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  // Without `locateFile`, the loader resolves a URL against `import.meta.url`, which a classic script does not have.
  const { pdfium: runtime } = await init({ wasmBinary, locateFile: (path: string) => path });
  const native = { ...runtime.wasmExports } as NativeFunctions;
  native.PDFiumExt_Init();
  return { native, runtime, scratch: native.malloc(SCRATCH_BYTES) };
}

/** Calls a PDFium getter that fills a buffer and returns the length it needs. A longer value reads as empty. */
export function readString(
  { runtime, scratch }: Pdfium,
  encoding: 'utf8' | 'utf16',
  fillBuffer: (address: number, capacity: number) => number,
): string {
  const byteLength = fillBuffer(scratch, SCRATCH_BYTES);
  if (byteLength === 0 || byteLength > SCRATCH_BYTES) return '';
  return encoding === 'utf8' ? runtime.UTF8ToString(scratch) : runtime.UTF16ToString(scratch);
}

export function readFloats({ runtime, scratch }: Pdfium, count: number): Float32Array {
  return runtime.HEAPF32.slice(scratch >> 2, (scratch >> 2) + count);
}
