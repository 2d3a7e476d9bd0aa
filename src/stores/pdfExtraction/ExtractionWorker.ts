import engineAsset from '../../../engines/pdf-text/build/engine.html';
import type { PdfEngineMethods } from '../../domain/pdfEngine';
import { openPdf } from '../../services/pdfEngineClient';
import { getServices } from '../../services/Services';
import { refreshDocumentFiles } from '../documentFiles';
import { getDocumentPaths } from '../documentPaths';
import { documentVisits, documents } from '../documents';
import { EngineStoppedError, connectEngine, type EngineConnection } from '../engineConnections';
import { extractionOutcomes, useRunningExtraction, type ExtractionOutcome } from '../extraction';
import { loadReadingText } from '../readingTexts';
import { reportError } from '../toasts';
import { amendDocument } from './amendDocument';
import { storeCover, storeLinks, storeSummary } from './storeSummary';
import { PageFaults, storeText } from './storeText';

type Engine = EngineConnection<PdfEngineMethods>;

/** Finding one page that stops the engine takes two attempts. */
const MAX_ATTEMPT_COUNT = 7;

/** The document was deleted or cancelled, or gives way to one that the user has opened. */
class InterruptedError extends Error {}

interface Job {
  documentId: string;
  fileSize: number;
  hasSummary: boolean;
  stopCount: number;
  faults: PageFaults;
}

const isPending = (documentId: string): boolean => !!documents.get(documentId) && !extractionOutcomes.get(documentId);
const getOpenedAt = ({ documentId }: Job): number => documentVisits.get(documentId)?.openedAt ?? 0;

/** Works through the PDFs that have no outcome, with the engine mounted only meanwhile. */
export class ExtractionWorker {
  private readonly jobs = new Map<string, Job>();
  /** Without this, a full disk would have their extraction repeated without end. */
  private readonly unrecordedIds = new Set<string>();
  private engine: Engine | null = null;
  private currentJob: Job | null = null;
  private isRunning = false;
  private isStopped = false;

  /** Queues a document if it is a pending PDF whose file is on this device. */
  async addDocument(documentId: string): Promise<void> {
    if (documents.get(documentId)?.type !== 'pdf' || !isPending(documentId) || this.jobs.has(documentId)) return;
    const paths = getDocumentPaths(documentId);
    const { files } = getServices();
    const [fileSize, coverSize] = await Promise.all([files.getSize(paths.pdf), files.getSize(paths.cover)]);
    const hasSummary = coverSize !== null && (await files.getSize(paths.info)) !== null;
    if (fileSize === null || this.jobs.has(documentId) || this.unrecordedIds.has(documentId)) return;
    this.jobs.set(documentId, { documentId, fileSize, hasSummary, stopCount: 0, faults: new PageFaults() });
    if (!this.isRunning) await this.runJobs();
  }

  stop(): void {
    this.isStopped = true;
    this.closeEngine();
  }

  private closeEngine(): void {
    this.engine?.close();
    this.engine = null;
  }

  /** The most recently opened document first, then in the order added. */
  private listJobs(): Job[] {
    for (const documentId of this.jobs.keys()) if (!isPending(documentId)) this.jobs.delete(documentId);
    return this.isStopped
      ? []
      : [...this.jobs.values()].sort((first, second) => getOpenedAt(second) - getOpenedAt(first));
  }

  private async runJobs(): Promise<void> {
    this.isRunning = true;
    try {
      for (let [job] = this.listJobs(); job; [job] = this.listJobs()) {
        try {
          await this.extractDocument(job);
        } catch (error) {
          await this.handleFailure(this.currentJob ?? job, error);
        }
        useRunningExtraction.setState({ documentId: null, progress: 0 });
      }
    } finally {
      this.isRunning = false;
      this.closeEngine();
    }
  }

  private async handleFailure(job: Job, error: unknown): Promise<void> {
    if (error instanceof InterruptedError || this.isStopped) return;
    this.closeEngine();
    if (error instanceof EngineStoppedError) {
      job.faults.recordStop();
      if (++job.stopCount < MAX_ATTEMPT_COUNT) return;
    } else if (isPending(job.documentId)) {
      reportError(error);
    }
    await this.finishJob(job, 'failed');
  }

  private async finishJob({ documentId }: Job, outcome: ExtractionOutcome): Promise<void> {
    this.jobs.delete(documentId);
    if (!isPending(documentId)) return;
    await extractionOutcomes.putRows([{ id: documentId, outcome }]).catch((error: unknown) => {
      this.unrecordedIds.add(documentId);
      reportError(error);
    });
  }

  private extractDocument(job: Job): Promise<void> {
    const { documentId } = job;
    useRunningExtraction.setState({ documentId, progress: 0 });
    return this.withOpenPdf(job, async (engine, pageCount) => {
      const checkpoint = async (): Promise<void> => {
        // Every other PDF gets its title and cover without waiting for this one's text.
        for (let other; (other = this.findUnsummarizedJob(job));) await this.withOpenPdf(other, async () => {});
        this.currentJob = job;
        if (this.listJobs()[0] !== job) throw new InterruptedError();
      };
      await checkpoint();
      await storeLinks(engine, documentId, pageCount, checkpoint);
      // The text exists already when sync has brought it, or when the app was closed just after storing it.
      const storedText = await loadReadingText(documentId).catch(() => null);
      const outcome = storedText ? 'ready' : await storeText(engine, documentId, pageCount, job.faults, checkpoint);
      const text = outcome === 'ready' ? await loadReadingText(documentId) : null;
      if (text) await amendDocument(documentId, { wordCount: text.wordCount });
      await this.finishJob(job, outcome);
    });
  }

  /** None when `job` is about to give way. */
  private findUnsummarizedJob(job: Job): Job | undefined {
    const jobs = this.listJobs();
    return jobs[0] === job ? jobs.find((other) => !other.hasSummary) : undefined;
  }

  /** Opens the PDF, stores its summary and cover unless that is done, runs `continueJob`, and closes the PDF. */
  private async withOpenPdf(
    job: Job,
    continueJob: (engine: Engine, pageCount: number) => Promise<void>,
  ): Promise<void> {
    const { documentId, fileSize } = job;
    this.currentJob = job;
    const engine = (this.engine ??= await connectEngine<PdfEngineMethods>(engineAsset));
    const { files } = getServices();
    const paths = getDocumentPaths(documentId);
    const readBase64 = (offset: number, length: number): Promise<string> => {
      if (this.isStopped || !isPending(documentId)) throw new InterruptedError();
      return files.readBase64(paths.pdf, offset, length);
    };
    try {
      const opened = await openPdf(engine, { fileId: documentId, fileSize, readBase64 });
      if ('refusal' in opened) return await this.finishJob(job, opened.refusal);
      if (!job.hasSummary) {
        await storeSummary(engine, documentId);
        // Set before the cover, so that a first page that stops the engine when drawn is not drawn again.
        job.hasSummary = true;
        await storeCover(engine, documentId);
      }
      await continueJob(engine, opened.pageCount);
    } finally {
      // A deletion during the work would otherwise leave the files written after it.
      if (!documents.get(documentId))
        await files.removePath(paths.directory).then(() => refreshDocumentFiles(documentId));
      await engine.request('closeFile', { fileId: documentId });
    }
  }
}
