import { loadPdfium } from './loadPdfium';
import type { Pdfium } from './loadPdfium';

/** PDFium keeps every object and stream that it has parsed, so a document is reopened after reading this much. */
const MAX_CACHED_BYTES = 24 * 1024 * 1024;
/** Parsed dictionaries take many times their size in the file, so it is also reopened after this many pages. */
const MAX_USE_COUNT = 500;
/** PDFium frees a font with the last open page that uses it, so open pages save parsing the fonts for every page. */
const RETAINED_PAGE_COUNT = 2;
const PASSWORD_ERROR_CODE = 4;
const FILE_ACCESS_STRUCT_BYTES = 12;

export class PdfOpenError extends Error {
  constructor(readonly errorCode: number) {
    super(`FPDF_LoadCustomDocument failed with errorCode ${errorCode}`);
  }

  get isPasswordRequired(): boolean {
    return this.errorCode === PASSWORD_ERROR_CODE;
  }
}

/** Shares one PDFium instance between files. A trap leaves its memory in an unknown state, so it is then replaced. */
export class PdfiumProvider {
  private instance: Promise<Pdfium> | null = null;

  constructor(private readonly wasmBinary: ArrayBuffer) {}

  getInstance(): Promise<Pdfium> {
    return (this.instance ??= loadPdfium(this.wasmBinary));
  }

  discardInstance(): void {
    this.instance = null;
  }
}

export interface OpenDocument {
  pdfium: Pdfium;
  document: number;
  /** The handles of the pages loaded last, oldest first. */
  retainedPages: number[];
}

/** A PDF's bytes, which stay outside WebAssembly memory: that never shrinks, and is lost with its instance. */
export class PdfFile {
  private opened: (OpenDocument & { accessAddress: number; callback: number }) | null = null;
  private cachedBytes = 0;
  private useCount = 0;

  constructor(
    private readonly provider: PdfiumProvider,
    readonly bytes: Uint8Array,
  ) {}

  /** Runs `readValue` on the open document. Handles from it are invalid afterwards. */
  async withDocument<Value>(readValue: (opened: OpenDocument) => Value): Promise<Value> {
    const pdfium = await this.provider.getInstance();
    if (this.opened?.pdfium !== pdfium) this.opened = null;
    try {
      if (this.cachedBytes > MAX_CACHED_BYTES || ++this.useCount % MAX_USE_COUNT === 0) this.close();
      return readValue(this.opened ?? this.open(pdfium));
    } catch (error) {
      if (!(error instanceof PdfOpenError)) {
        this.provider.discardInstance();
        this.opened = null;
      }
      throw error;
    }
  }

  close(): void {
    if (!this.opened) return;
    const { pdfium, document, retainedPages, accessAddress, callback } = this.opened;
    this.opened = null;
    for (const handle of retainedPages) pdfium.native.FPDF_ClosePage(handle);
    pdfium.native.FPDF_CloseDocument(document);
    pdfium.native.free(accessAddress);
    pdfium.runtime.removeFunction(callback);
  }

  private open(pdfium: Pdfium): OpenDocument {
    const { native, runtime } = pdfium;
    const callback = runtime.addFunction((_: number, offset: number, address: number, length: number): number => {
      if (offset + length > this.bytes.length) return 0;
      runtime.HEAPU8.set(this.bytes.subarray(offset, offset + length), address);
      this.cachedBytes += length;
      return 1;
    }, 'iiiii');
    // FPDF_FILEACCESS: the file's length, the function that reads a block, and its unused first argument.
    const accessAddress = native.malloc(FILE_ACCESS_STRUCT_BYTES);
    runtime.HEAPU32.set([this.bytes.length, callback, 0], accessAddress >> 2);
    const document = native.FPDF_LoadCustomDocument(accessAddress, 0);
    this.opened = { pdfium, document, retainedPages: [], accessAddress, callback };
    // Rebuilding a damaged cross-reference table reads the whole file and keeps none of it.
    this.cachedBytes = 0;
    if (document !== 0) return this.opened;
    const error = new PdfOpenError(native.FPDF_GetLastError());
    this.close();
    throw error;
  }
}

/** Runs `readValue` on a loaded page. Returns null when the page is missing or cannot be parsed. */
export function withPage<Value>(
  { pdfium, document, retainedPages }: OpenDocument,
  page: number,
  readValue: (handle: number) => Value,
): Value | null {
  const handle = pdfium.native.FPDF_LoadPage(document, page - 1);
  if (handle === 0) return null;
  retainedPages.push(handle);
  if (retainedPages.length > RETAINED_PAGE_COUNT) pdfium.native.FPDF_ClosePage(retainedPages.shift()!);
  return readValue(handle);
}
