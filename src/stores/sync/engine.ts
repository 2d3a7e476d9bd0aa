import { describeError, isDiskFullError } from '../../domain/errors';
import { startRetryLoop, type RetryLoop } from '../../services/retryLoop';
import { getServices } from '../../services/Services';
import { subscribeToDocumentFiles } from '../documentFiles';
import { documents } from '../documents';
import { signedInAccount } from '../session';
import { readingSessions } from '../stats';
import { cloudFiles, getDocumentIdOfFile } from './cloudFiles';
import { syncFiles } from './fileSync';
import { createSyncQueue } from './queue';
import { createReplication, isRecordQuotaError } from './replicate';
import { isSyncOn, syncState, useSyncActivity } from './syncState';

/** Gathers the writes of one action into one push. */
const WRITE_DELAY_MS = 100;
/** Backs the push service, and carries reading sessions, which are rewritten every few seconds. */
const POLL_INTERVAL_MS = 30_000;
const MAX_RECORD_RETRY_DELAY_MS = 30_000;
/** A failed upload starts again from its first byte, so it is retried less often. */
const MAX_FILE_RETRY_DELAY_MS = 5 * 60_000;

const RECORD_QUOTA_MESSAGE =
  'Your account has no room for more highlights and bookmarks. Changes stay on this device until you delete some.';

let loops: RetryLoop[] = [];

function describeProblem(error: unknown): string | null {
  if (isRecordQuotaError(error)) return RECORD_QUOTA_MESSAGE;
  return isDiskFullError(error) ? describeError(error) : null;
}

function startRecordLoop(signal: AbortSignal): RetryLoop {
  const queue = createSyncQueue(signal, ({ type }) => {
    if (type !== readingSessions.type) loop.requestRun(WRITE_DELAY_MS);
  });
  const loop = startRetryLoop(createReplication(queue, signal), {
    intervalMs: POLL_INTERVAL_MS,
    maxRetryDelayMs: MAX_RECORD_RETRY_DELAY_MS,
    signal,
    onError: (error) => useSyncActivity.setState({ recordStatus: 'waiting', problem: describeProblem(error) }),
  });
  const { push } = getServices();
  signal.addEventListener('abort', push.onMessage(loop.runNow));
  push.register(signal);
  return loop;
}

/** Files have a loop of their own, so that a long upload delays no record. */
function startFileLoop(signal: AbortSignal): RetryLoop {
  const pendingIds = new Set(documents.getAll().map(({ id }) => id));
  const loop = startRetryLoop(() => syncFiles(pendingIds, signal), {
    maxRetryDelayMs: MAX_FILE_RETRY_DELAY_MS,
    signal,
    onError: () => useSyncActivity.setState({ fileStatus: 'waiting', upload: null }),
  });
  const addDocuments = (documentIds: readonly string[]): void => {
    for (const documentId of documentIds) pendingIds.add(documentId);
    loop.requestRun(WRITE_DELAY_MS);
  };
  const stopFunctions = [
    documents.subscribe(addDocuments),
    cloudFiles.subscribe((ids) => addDocuments(ids.map(getDocumentIdOfFile))),
    subscribeToDocumentFiles((documentId) => addDocuments([documentId])),
    // Records getting through again means that the connection is back.
    useSyncActivity.subscribe(({ recordStatus }, previous) => {
      if (previous.recordStatus === 'waiting' && recordStatus !== 'waiting') loop.runNow();
    }),
  ];
  signal.addEventListener('abort', () => stopFunctions.forEach((stop) => stop()));
  return loop;
}

/** Syncs at once, without waiting out a backoff. It does nothing while sync is off. */
export function syncNow(): void {
  for (const loop of loops) loop.runNow();
}

/** Runs sync whenever it is on for the signed-in account. Returns the function that stops it. */
export function startSyncEngine(): () => void {
  let controller: AbortController | null = null;

  function setRunning(shouldRun: boolean): void {
    if (shouldRun === (controller !== null)) return;
    controller?.abort();
    controller = shouldRun ? new AbortController() : null;
    useSyncActivity.setState(useSyncActivity.getInitialState());
    loops = controller ? [startRecordLoop(controller.signal), startFileLoop(controller.signal)] : [];
  }

  const followOptIn = (): void => setRunning(isSyncOn());
  const stopFunctions = [
    syncState.subscribe(followOptIn),
    signedInAccount.subscribe(followOptIn),
    () => setRunning(false),
  ];
  followOptIn();
  return () => stopFunctions.forEach((stop) => stop());
}
