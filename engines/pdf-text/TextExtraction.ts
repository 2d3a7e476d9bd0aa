import { ENGINE_PAYLOAD_BYTES } from '../../src/domain/engineMessages';
import type { TextBatch, TextOutcome } from '../../src/domain/pdfEngine';
import { ReadingTextBuilder } from '../../src/domain/readingText/builder';
import type { TextFile } from '../../src/domain/readingText/format';
import { DocumentFlow } from './flow/documentFlow';
import { buildPage } from './layout/buildPage';
import type { Page } from './layout/types';
import type { PdfFile } from './pdfium/PdfFile';
import { hasLostContent } from './pdfium/lostContent';
import { readPage } from './pdfium/readPage';

/** The engine answers this often, so that progress shows and other requests get their turn. */
const BATCH_DURATION_MS = 200;
/** Leaves room in the message for one more file and for JSON's escapes. */
const MAX_BATCH_LENGTH = ENGINE_PAYLOAD_BYTES / 2;

/** Turns a PDF into the files of its reading text, a batch of pages at a time. */
export class TextExtraction {
  private readonly files: TextFile[] = [];
  private readonly builder: ReadingTextBuilder;
  private readonly flow = new DocumentFlow((block) => this.builder.addBlock(block));
  private pendingLength = 0;
  private readPageCount = 0;
  private hasFailedPage = false;
  private hasGraphics = false;
  private result: TextBatch['result'] = null;

  constructor(
    private readonly file: PdfFile,
    private readonly pageCount: number,
  ) {
    this.builder = new ReadingTextBuilder(pageCount, (textFile) => {
      this.files.push(textFile);
      this.pendingLength += textFile.content.length;
    });
  }

  async extractBatch(lastPage: number, skippedPages: readonly number[]): Promise<TextBatch> {
    const deadline = performance.now() + BATCH_DURATION_MS;
    while (this.readPageCount < Math.min(lastPage, this.pageCount) && this.pendingLength < MAX_BATCH_LENGTH) {
      const pageNumber = ++this.readPageCount;
      const page = skippedPages.includes(pageNumber) ? null : await this.loadPage(pageNumber);
      if (page) this.flow.addPage(page);
      this.hasFailedPage ||= !page;
      this.hasGraphics ||= !!page?.graphics.length;
      if (performance.now() >= deadline) break;
    }
    if (this.readPageCount === this.pageCount && !this.result) {
      this.flow.finish();
      const { wordCount } = this.builder.finish();
      this.result = { wordCount, outcome: wordCount > 0 ? 'ready' : this.explainMissingText() };
    }

    const files = this.takeFiles();
    return { files, readPageCount: this.readPageCount, result: this.files.length === 0 ? this.result : null };
  }

  private explainMissingText(): TextOutcome {
    if (this.hasGraphics) return 'noText';
    return this.hasFailedPage || hasLostContent(this.file.bytes) ? 'corrupt' : 'noText';
  }

  private async loadPage(pageNumber: number): Promise<Page | null> {
    try {
      const content = await this.file.withDocument((opened) => readPage(opened, pageNumber));
      return content && buildPage(content, pageNumber);
    } catch (error) {
      console.warn(`page ${pageNumber} could not be read`, error);
      return null;
    }
  }

  private takeFiles(): TextFile[] {
    let fileCount = 0;
    let length = 0;
    while (fileCount < this.files.length && length < MAX_BATCH_LENGTH)
      length += this.files[fileCount++]!.content.length;
    this.pendingLength -= length;
    return this.files.splice(0, fileCount);
  }
}
