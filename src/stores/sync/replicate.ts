import type { SyncedRecord } from '../../domain/records';
import { ApiError, type ApiSchemas } from '../../services/api/client';
import { getServices } from '../../services/Services';
import { getCorrectedTime, getDeviceId } from '../device';
import { documents } from '../documents';
import { callApi } from '../session';
import { applyPulledRecords, applyPushResult } from './applyRecords';
import { forgetCloudFiles } from './cloudFiles';
import type { SyncedCollection } from './collections';
import { queueAllRecords, type QueuedRecord, type SyncQueue } from './queue';
import { reconcileDocuments } from './reconcileDocuments';
import { correctClock } from './serverClock';
import { syncState, throwIfAborted, updateSyncState, useSyncActivity } from './syncState';
import type { WireRecord } from './wireRecords';

/** Just past the server's own limit on a push or a pull. */
const REQUEST_TIMEOUT_MS = 35_000;

const OVERSIZED_RECORD_MESSAGE = 'A highlight is too long to sync, so it stays on this device.';

export function isRecordQuotaError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'quota_exceeded';
}

/** Forgets what the server holds, so that the next run sends and receives everything. */
export async function resetReplication(): Promise<void> {
  await queueAllRecords();
  await updateSyncState({ cursor: '' });
  await forgetCloudFiles();
}

async function fetchPage(since: string, signal: AbortSignal): Promise<ApiSchemas['PullPage']> {
  const { clock } = getServices();
  const sentAt = clock.getTime();
  const page = await callApi((api) => api.GET('/sync/pull', { params: { query: since ? { since } : {} } }), {
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  throwIfAborted(signal);
  await correctClock({ sentAt, receivedAt: clock.getTime(), serverTime: page.serverTime });
  return page;
}

function deletesLocalDocument({ collection, id, deleted }: WireRecord): boolean {
  return deleted && collection === documents.type && documents.get(id) !== undefined;
}

/** Adds the ids of the documents that it touches to `documentIds`. */
async function pullRecords(documentIds: Set<string>, signal: AbortSignal): Promise<void> {
  // A document may have been deleted because it merged into one on a later page. Its delete therefore waits for the
  // last page, and the stored cursor does not pass it until then.
  const heldDeletes = new Map<string, WireRecord>();
  let { cursor } = syncState.get();
  for (let hasMore = true; hasMore;) {
    const page = await fetchPage(cursor, signal);
    ({ cursor, hasMore } = page);
    if (hasMore) useSyncActivity.setState({ recordStatus: 'syncing' });
    const records: WireRecord[] = [];
    for (const record of page.records) {
      if (record.collection === documents.type) heldDeletes.delete(record.id);
      if (deletesLocalDocument(record)) heldDeletes.set(record.id, record);
      else records.push(record);
    }
    if (!hasMore) records.push(...heldDeletes.values());
    for (const documentId of await applyPulledRecords(records)) documentIds.add(documentId);
    throwIfAborted(signal);
    const canStoreCursor = !hasMore || heldDeletes.size === 0;
    await updateSyncState({
      lastContactAt: page.serverTime,
      fileQuotaBytes: page.fileQuotaBytes,
      ...(canStoreCursor && { cursor }),
    });
  }
}

async function pushBatch(entries: QueuedRecord[], documentIds: Set<string>, signal: AbortSignal): Promise<void> {
  const body = { deviceId: getDeviceId(), records: entries.map(({ wireRecord }) => wireRecord) };
  const result = await callApi((api) => api.POST('/sync/push', { body }), { signal, timeoutMs: REQUEST_TIMEOUT_MS });
  throwIfAborted(signal);
  for (const documentId of await applyPushResult(entries, result.corrections)) documentIds.add(documentId);
  throwIfAborted(signal);
  const hasSeenEverything = result.previousCursor === syncState.get().cursor;
  await updateSyncState({ lastContactAt: getCorrectedTime(), ...(hasSeenEverything && { cursor: result.cursor }) });
  // Another device wrote meanwhile, and a correction may refer to what it wrote.
  if (!hasSeenEverything) await pullRecords(documentIds, signal);
}

/** A document's delete must follow the records that were moved out of it, so it waits with them. */
function canFreeQuota({ type }: SyncedCollection, { deleted }: SyncedRecord): boolean {
  return deleted && type !== documents.type;
}

/** Returns the task that pulls, merges duplicate documents, and pushes until `queue` is empty. */
export function createReplication(queue: SyncQueue, signal: AbortSignal): () => Promise<void> {
  // It starts with every document, in case the app closed between a pull and its merge.
  const unreconciledIds = new Set(documents.table.getAllStored().map(({ id }) => id));

  return async function replicateRecords() {
    try {
      await pullRecords(unreconciledIds, signal);
    } catch (error) {
      // The server no longer knows the cursor: it was restored from a backup, and may lack acknowledged writes.
      if (!(error instanceof ApiError && error.code === 'conflict') || signal.aborted) throw error;
      await resetReplication();
      await pullRecords(unreconciledIds, signal);
    }
    for (;;) {
      await reconcileDocuments(unreconciledIds);
      throwIfAborted(signal);
      const { entries, hasOversizedRecord } = queue.peekBatch();
      if (entries.length === 0) {
        useSyncActivity.setState({
          recordStatus: 'upToDate',
          problem: hasOversizedRecord ? OVERSIZED_RECORD_MESSAGE : null,
        });
        return updateSyncState({ lastSyncAt: getCorrectedTime() });
      }
      useSyncActivity.setState({ recordStatus: 'syncing' });
      try {
        await pushBatch(entries, unreconciledIds, signal);
      } catch (error) {
        // Deletes are how a user frees a full account, so they go ahead of the records that it refuses.
        const deletes = isRecordQuotaError(error) ? queue.peekBatch(canFreeQuota).entries : [];
        if (deletes.length === 0 || signal.aborted) throw error;
        await pushBatch(deletes, unreconciledIds, signal);
      }
    }
  };
}
