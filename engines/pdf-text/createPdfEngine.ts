import { toByteArray } from 'base64-js';
import type { PdfEngineMethods } from '../../src/domain/pdfEngine';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '../../src/domain/pdfInfo';
import type { PdfLink } from '../../src/domain/pdfInfo';
import { PdfFile, PdfiumProvider, PdfOpenError } from './pdfium/PdfFile';
import { readLinks } from './pdfium/readLinks';
import { readSummary } from './pdfium/readSummary';
import { renderCover } from './pdfium/renderCover';
import type { Bitmap } from './pdfium/renderCover';
import { TextExtraction } from './TextExtraction';

interface Session {
  file: PdfFile;
  extraction?: TextExtraction;
}

/** `encodeJpeg` returns base64. */
export function createPdfEngine(
  wasmBinary: ArrayBuffer,
  encodeJpeg: (bitmap: Bitmap) => string | null,
): PdfEngineMethods {
  const provider = new PdfiumProvider(wasmBinary);
  const sessions = new Map<string, Session>();

  function getSession(fileId: string): Session {
    const session = sessions.get(fileId);
    if (!session) throw new Error(`fileId ${fileId} is not open`);
    return session;
  }

  return {
    createFile({ fileId, fileSize }) {
      if (fileSize > MAX_PDF_BYTES) throw new RangeError(`fileSize ${fileSize} exceeds ${MAX_PDF_BYTES}`);
      sessions.set(fileId, { file: new PdfFile(provider, new Uint8Array(fileSize)) });
    },

    writeBytes({ fileId, offset, base64 }) {
      getSession(fileId).file.bytes.set(toByteArray(base64), offset);
    },

    async openFile({ fileId }) {
      const session = getSession(fileId);
      // A failure to start PDFium says nothing about the file, so it is not caught below.
      await provider.getInstance();
      try {
        const pageCount = await session.file.withDocument(({ pdfium, document }) =>
          pdfium.native.FPDF_GetPageCount(document),
        );
        if (pageCount < 1) return { refusal: 'corrupt' };
        if (pageCount > MAX_PDF_PAGE_COUNT) return { refusal: 'tooManyPages' };
        session.extraction = new TextExtraction(session.file, pageCount);
        return { pageCount };
      } catch (error) {
        return { refusal: error instanceof PdfOpenError && error.isPasswordRequired ? 'passwordRequired' : 'corrupt' };
      }
    },

    readSummary: ({ fileId }) => getSession(fileId).file.withDocument(readSummary),

    async renderCover({ fileId }) {
      const bitmap = await getSession(fileId)
        .file.withDocument(renderCover)
        .catch(() => null);
      return bitmap && encodeJpeg(bitmap);
    },

    async readLinks({ fileId, firstPage, lastPage }) {
      const { file } = getSession(fileId);
      const linksByPage: Record<number, PdfLink[]> = {};
      for (let page = firstPage; page <= lastPage; page++) {
        const links = await file.withDocument((opened) => readLinks(opened, page)).catch(() => []);
        if (links.length > 0) linksByPage[page] = links;
      }
      return linksByPage;
    },

    extractText({ fileId, lastPage, skippedPages }) {
      const { extraction } = getSession(fileId);
      if (!extraction) throw new Error(`extractText was called before openFile (fileId=${fileId})`);
      return extraction.extractBatch(lastPage, skippedPages);
    },

    closeFile({ fileId }) {
      sessions.get(fileId)?.file.close();
      sessions.delete(fileId);
    },
  };
}
