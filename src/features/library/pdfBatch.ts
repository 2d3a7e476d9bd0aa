import { create } from 'zustand';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/formatting';
import type { ExternalFile } from '../../services/picker';
import { getServices } from '../../services/Services';
import { addPdf, type AddedPdf } from '../../stores/addPdf';
import { navigation } from '../../stores/navigation';
import { showToast } from '../../stores/toasts';

export interface PdfFailure {
  fileName: string;
  message: string;
}

interface PdfBatchState {
  /** The file being copied, or null between batches. */
  current: { fileName: string; index: number; fileCount: number } | null;
  isCancelled: boolean;
  failures: PdfFailure[];
}

export const usePdfBatch = create<PdfBatchState>(() => ({ current: null, isCancelled: false, failures: [] }));

function announceResults(results: AddedPdf[], fileCount: number): void {
  const duplicateCount = results.filter((result) => result.isDuplicate).length;
  if (fileCount === 1 && duplicateCount === 1) {
    showToast({ message: 'Already in your library' });
    navigation.navigate('Reader', { documentId: results[0]!.documentId });
  } else if (fileCount > 1 && results.length > 0) {
    const duplicateNote = duplicateCount > 0 ? `, ${duplicateCount} already in your library` : '';
    showToast({ message: `${formatCount(results.length - duplicateCount, 'PDF')} added${duplicateNote}` });
  }
}

/** Adds the files in turn. One that fails does not stop the rest. */
export async function addPdfBatch(files: ExternalFile[]): Promise<void> {
  const results: AddedPdf[] = [];
  const failures: PdfFailure[] = [];
  usePdfBatch.setState({ isCancelled: false });
  for (const [index, file] of files.entries()) {
    if (usePdfBatch.getState().isCancelled) break;
    usePdfBatch.setState({ current: { fileName: file.name, index, fileCount: files.length } });
    try {
      results.push(await addPdf(file, { isInLibrary: true }));
    } catch (error) {
      failures.push({ fileName: file.name, message: describeError(error) });
    }
  }
  usePdfBatch.setState({ current: null, failures });
  announceResults(results, files.length);
}

export async function pickAndAddPdfs(): Promise<void> {
  if (usePdfBatch.getState().current) return showToast({ message: 'Still adding your other PDFs' });
  await addPdfBatch(await getServices().picker.pickPdfs());
}

/** Stops after the file being copied, and keeps those already added. */
export function cancelPdfBatch(): void {
  usePdfBatch.setState({ isCancelled: true });
}

export function dismissPdfFailures(): void {
  usePdfBatch.setState({ failures: [] });
}
