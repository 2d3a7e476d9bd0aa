import type { PdfInfo, PdfLink } from './pdfInfo';
import type { OutlineEntry, TextFile } from './readingText/format';

export type PdfRefusal = 'passwordRequired' | 'corrupt' | 'tooManyPages';

export type TextOutcome = 'ready' | 'noText' | 'corrupt';

export interface PdfSummary {
  info: PdfInfo;
  /** The PDF's own title, or an empty string. */
  title: string;
  outline: OutlineEntry[];
}

export interface TextBatch {
  files: TextFile[];
  readPageCount: number;
  /** Null until the last batch. */
  result: { outcome: TextOutcome; wordCount: number } | null;
}

/** The requests that the PDF engine answers. Each is bounded in time and size; several files can be open at once. */
export type PdfEngineMethods = {
  createFile(parameters: { fileId: string; fileSize: number }): void;
  writeBytes(parameters: { fileId: string; offset: number; base64: string }): void;
  /** Comes before every request below. */
  openFile(parameters: { fileId: string }): Promise<{ pageCount: number } | { refusal: PdfRefusal }>;
  readSummary(parameters: { fileId: string }): Promise<PdfSummary>;
  /** The first page as a base64 JPEG, or null when it cannot be drawn. */
  renderCover(parameters: { fileId: string }): Promise<string | null>;
  /** Pages without links are left out. */
  readLinks(parameters: { fileId: string; firstPage: number; lastPage: number }): Promise<Record<number, PdfLink[]>>;
  /** Reads the next pages, up to `lastPage`, leaving out `skippedPages`. */
  extractText(parameters: { fileId: string; lastPage: number; skippedPages: number[] }): Promise<TextBatch>;
  closeFile(parameters: { fileId: string }): void;
};
