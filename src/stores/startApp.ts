import { TEMPORARY_DIRECTORY } from '../services/files';
import { getServices } from '../services/Services';
import { startPurchaseCompletion } from './billing';
import { finishInterruptedDeletions } from './deleteDocument';
import { ensureDeviceId } from './device';
import { startExtractionQueue } from './pdfExtraction/extractionQueue';
import { recoverDocuments } from './recoverDocuments';
import { startAllowanceUpdates } from './rewards';
import { loadStorage } from './storage/snapshot';
import { startSync } from './sync/startSync';
import { reportError } from './toasts';

/** What must finish before the first screen. */
export async function loadApp(): Promise<void> {
  await loadStorage();
  await ensureDeviceId();
  await getServices().files.removePath(TEMPORARY_DIRECTORY).catch(reportError);
}

/** Starts the work that runs while the app is mounted, and returns the function that stops it. */
export function startBackgroundWork(): () => void {
  finishInterruptedDeletions().catch(reportError);
  recoverDocuments().catch(reportError);
  const stopFunctions: (() => void)[] = [
    startAllowanceUpdates(),
    startExtractionQueue(),
    startPurchaseCompletion(),
    startSync(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
