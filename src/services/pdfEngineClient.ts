import { ENGINE_PAYLOAD_BYTES } from '../domain/engineMessages';
import type { PdfEngineMethods, PdfRefusal } from '../domain/pdfEngine';

export interface PdfEngine {
  request<Method extends keyof PdfEngineMethods>(
    method: Method,
    parameters: Parameters<PdfEngineMethods[Method]>[0],
  ): Promise<Awaited<ReturnType<PdfEngineMethods[Method]>>>;
}

/** Base64 turns three bytes into four characters. */
const TRANSFER_BYTES = (ENGINE_PAYLOAD_BYTES / 4) * 3;

export interface PdfSource {
  fileId: string;
  fileSize: number;
  readBase64(offset: number, length: number): Promise<string>;
}

/** Sends a PDF in bounded parts and opens it. The caller sends `closeFile`, also after a refusal. */
export async function openPdf(
  engine: PdfEngine,
  { fileId, fileSize, readBase64 }: PdfSource,
): Promise<{ pageCount: number } | { refusal: PdfRefusal }> {
  await engine.request('createFile', { fileId, fileSize });
  for (let offset = 0; offset < fileSize; offset += TRANSFER_BYTES) {
    await engine.request('writeBytes', {
      fileId,
      offset,
      base64: await readBase64(offset, TRANSFER_BYTES),
    });
  }
  return engine.request('openFile', { fileId });
}
