import { fromByteArray } from 'base64-js';
import type { PdfRefusal, TextBatch } from '../../src/domain/pdfEngine';
import { MAX_PDF_BYTES } from '../../src/domain/pdfInfo';
import { isFlowKind, type BlockKind, type TextFile } from '../../src/domain/readingText/format';
import { ReadingText } from '../../src/domain/readingText/ReadingText';
import { openPdf, type PdfEngine } from '../../src/services/pdfEngineClient';

export interface ExtractedPdf {
  outcome: PdfRefusal | 'tooLarge' | 'ready' | 'noText';
  pageCount: number;
  files: TextFile[];
}

export interface TextBlock {
  kind: BlockKind;
  text: string;
}

/** Extracts a PDF that is held in memory, with the requests that the app sends. */
export async function extractPdf(engine: PdfEngine, bytes: Uint8Array, fileId = 'input'): Promise<ExtractedPdf> {
  if (bytes.length > MAX_PDF_BYTES) return { outcome: 'tooLarge', pageCount: 0, files: [] };
  const readBase64 = async (offset: number, length: number): Promise<string> =>
    fromByteArray(bytes.subarray(offset, offset + length));
  try {
    const opened = await openPdf(engine, { fileId, fileSize: bytes.length, readBase64 });
    return 'refusal' in opened
      ? { outcome: opened.refusal, pageCount: 0, files: [] }
      : await extractOpenPdf(engine, fileId, opened.pageCount);
  } finally {
    await engine.request('closeFile', { fileId });
  }
}

async function extractOpenPdf(engine: PdfEngine, fileId: string, pageCount: number): Promise<ExtractedPdf> {
  const files: TextFile[] = [];
  let batch: TextBatch;
  do {
    batch = await engine.request('extractText', { fileId, lastPage: pageCount, skippedPages: [] });
    files.push(...batch.files);
  } while (!batch.result);
  return { outcome: batch.result.outcome, pageCount, files };
}

export function openReadingText(files: readonly TextFile[]): Promise<ReadingText> {
  const contents = new Map(files.map(({ name, content }) => [name, content]));
  return ReadingText.open(async (name) => contents.get(name)!);
}

export async function readBlocks(text: ReadingText): Promise<TextBlock[]> {
  const blocks: TextBlock[] = [];
  for (let chunkIndex = 0; chunkIndex < text.chunkCount; chunkIndex++) {
    const chunk = await text.loadChunk(chunkIndex);
    for (const { kind, wordStart, wordCount } of chunk.blocks) {
      blocks.push({
        kind,
        text: chunk.text.slice(chunk.wordStarts[wordStart], chunk.wordEnds[wordStart + wordCount - 1]),
      });
    }
  }
  return blocks;
}

/** The paragraphs that speed reading and speech present. */
export async function readFlowParagraphs(text: ReadingText): Promise<string[]> {
  return (await readBlocks(text)).filter(({ kind }) => isFlowKind(kind)).map((block) => block.text);
}
