import type { TextBatch, TextOutcome } from '../../domain/pdfEngine';
import type { PdfEngine } from '../../services/pdfEngineClient';
import { useRunningExtraction } from '../extraction';
import { storeReadingText } from '../readingTexts';

/** The most pages that one request reads, and so the most that are suspected when the engine stops during it. */
const MAX_BATCH_PAGE_COUNT = 50;

/** What the attempts on one document have learnt about the pages on which the engine stops. */
export class PageFaults {
  readonly skippedPages: number[] = [];
  private readonly suspectedPages = new Set<number>();
  private pagesInFlight: number[] = [];

  /** Returns the last page of the next request. A suspected page gets a request of its own. */
  startBatch(firstPage: number, pageCount: number): number {
    this.pagesInFlight = [];
    for (let page = firstPage; page <= pageCount && page < firstPage + MAX_BATCH_PAGE_COUNT; page++) {
      if (page > firstPage && (this.suspectedPages.has(page) || this.suspectedPages.has(firstPage))) break;
      this.pagesInFlight.push(page);
    }
    return this.pagesInFlight.at(-1) ?? pageCount;
  }

  endBatch(): void {
    this.pagesInFlight = [];
  }

  /** A page is skipped only when the engine has stopped on it twice, since the system also ends innocent processes. */
  recordStop(): void {
    for (const page of this.pagesInFlight) {
      if (this.suspectedPages.has(page)) this.skippedPages.push(page);
      this.suspectedPages.add(page);
    }
    this.endBatch();
  }
}

/** Leaves `storeReadingText` without storing anything. */
class EmptyTextError extends Error {}

/** Extracts and stores the reading text of an open PDF. `checkpoint` runs between requests; it throws to stop the work. */
export async function storeText(
  engine: PdfEngine,
  documentId: string,
  pageCount: number,
  faults: PageFaults,
  checkpoint: () => Promise<void>,
): Promise<TextOutcome> {
  let batch: TextBatch = { files: [], readPageCount: 0, result: null };
  try {
    await storeReadingText(documentId, async (writeFiles) => {
      while (!batch.result) {
        const lastPage = faults.startBatch(batch.readPageCount + 1, pageCount);
        batch = await engine.request('extractText', {
          fileId: documentId,
          lastPage,
          skippedPages: faults.skippedPages,
        });
        faults.endBatch();
        await writeFiles(batch.files);
        useRunningExtraction.setState({ documentId, progress: batch.readPageCount / pageCount });
        await checkpoint();
      }
      if (batch.result.wordCount === 0) throw new EmptyTextError();
    });
  } catch (error) {
    if (!(error instanceof EmptyTextError)) throw error;
  }
  return batch.result!.outcome;
}
