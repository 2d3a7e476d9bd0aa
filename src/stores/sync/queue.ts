import type { SyncedRecord } from '../../domain/records';
import { documents } from '../documents';
import { SYNCED_COLLECTIONS, type SyncedCollection } from './collections';
import { encodeRecord, type WireRecord } from './wireRecords';

const MAX_BATCH_RECORDS = 500;
/** Escaping can double it, and the request then still fits the server's 2 MB. */
const MAX_BATCH_BYTES = 900 * 1024;
const MAX_RECORD_BYTES = 256 * 1024;
/** UTF-8 needs at most this many bytes for one UTF-16 unit. */
const MAX_BYTES_PER_UNIT = 3;

export interface QueuedRecord {
  collection: SyncedCollection;
  record: SyncedRecord;
  wireRecord: WireRecord;
}

export interface Batch {
  entries: QueuedRecord[];
  /** Whether a record was left out because the server would refuse its size. */
  hasOversizedRecord: boolean;
}

/** An index of the dirty records. The records themselves are the durable queue. */
export interface SyncQueue {
  /** Takes the batch from the records that `isIncluded` accepts. */
  peekBatch(isIncluded?: (collection: SyncedCollection, record: SyncedRecord) => boolean): Batch;
}

/** An upper bound, which is exact where it matters: encoding every record would be slow on a phone. */
function measureBytes({ data }: WireRecord): number {
  const bound = data.length * MAX_BYTES_PER_UNIT;
  return bound > MAX_RECORD_BYTES ? new TextEncoder().encode(data).length : bound;
}

function isOutsideLibrary(collection: SyncedCollection, record: SyncedRecord): boolean {
  return documents.table.getStored(collection.getDocumentId(record) ?? '')?.isInLibrary === false;
}

/** `onChange` is called after each write that queues a record, until `signal` aborts. */
export function createSyncQueue(signal: AbortSignal, onChange: (collection: SyncedCollection) => void): SyncQueue {
  const dirtyIds = SYNCED_COLLECTIONS.map((collection) => {
    const ids = new Set(collection.table.getAllStored().flatMap(({ id, isDirty }) => (isDirty ? [id] : [])));
    const unsubscribe = collection.table.subscribe((changedIds) => {
      for (const id of changedIds) {
        if (collection.table.getStored(id)?.isDirty) ids.add(id);
        else ids.delete(id);
      }
      if (changedIds.some((id) => ids.has(id))) onChange(collection);
    });
    return { collection, ids, unsubscribe };
  });
  signal.addEventListener('abort', () => dirtyIds.forEach(({ unsubscribe }) => unsubscribe()));

  /** Deleted documents go last, so that another device has received whatever was moved out of them. */
  function* listDirtyRecords(): Generator<[SyncedCollection, SyncedRecord]> {
    const deletedDocuments: [SyncedCollection, SyncedRecord][] = [];
    for (const { collection, ids } of dirtyIds) {
      for (const id of ids) {
        const record = collection.table.getStored(id)!;
        if (isOutsideLibrary(collection, record)) continue;
        if (record.deleted && collection.type === documents.type) deletedDocuments.push([collection, record]);
        else yield [collection, record];
      }
    }
    yield* deletedDocuments;
  }

  return {
    peekBatch(isIncluded = () => true) {
      const batch: Batch = { entries: [], hasOversizedRecord: false };
      let batchBytes = 0;
      for (const [collection, record] of listDirtyRecords()) {
        if (!isIncluded(collection, record)) continue;
        const wireRecord = encodeRecord(collection.type, record);
        const byteCount = measureBytes(wireRecord);
        if (byteCount > MAX_RECORD_BYTES) {
          batch.hasOversizedRecord = true;
          continue;
        }
        batchBytes += byteCount;
        if (batchBytes > MAX_BATCH_BYTES || batch.entries.length === MAX_BATCH_RECORDS) break;
        batch.entries.push({ collection, record, wireRecord });
      }
      return batch;
    },
  };
}

/** Queues every record, for a server that has none of them. */
export async function queueAllRecords(): Promise<void> {
  for (const { table } of SYNCED_COLLECTIONS) {
    await table.putRows(table.getAllStored().flatMap((record) => (record.isDirty ? [] : { ...record, isDirty: true })));
  }
}
