import type { SyncedRecord } from '../../domain/records';
import { applyCloudFileRecords } from './cloudFiles';
import { SYNCED_COLLECTIONS, type SyncedCollection } from './collections';
import type { QueuedRecord } from './queue';
import { decodeLiveRecord, type WireRecord } from './wireRecords';

/** A delete has no fields, so it marks this device's copy, and means nothing to a device without one. */
function decodeRecord({ schema, table }: SyncedCollection, wireRecord: WireRecord): SyncedRecord | undefined {
  if (!wireRecord.deleted) return decodeLiveRecord(schema, wireRecord);
  const stored = table.getStored(wireRecord.id);
  return stored && { ...stored, updatedAt: wireRecord.updatedAt, deleted: true, isDirty: false };
}

function listDocumentIds(collection: SyncedCollection, records: SyncedRecord[]): string[] {
  return records.flatMap((record) => collection.getDocumentId(record) ?? []);
}

/**
 * Stores pulled records, and returns the ids of their documents. A dirty record is left as it is: the server alone
 * compares versions, and answers its push with the winner.
 */
export async function applyPulledRecords(wireRecords: readonly WireRecord[]): Promise<string[]> {
  const documentIds: string[] = [];
  await applyCloudFileRecords(wireRecords);
  for (const collection of SYNCED_COLLECTIONS) {
    const records = wireRecords
      .filter(({ collection: type, id }) => type === collection.type && !collection.table.getStored(id)?.isDirty)
      .flatMap((wireRecord) => decodeRecord(collection, wireRecord) ?? []);
    await collection.table.putRows(records);
    documentIds.push(...listDocumentIds(collection, records));
  }
  return documentIds;
}

/**
 * Takes pushed records off the queue, except those written again meanwhile. Returns the ids of the documents whose
 * records the server corrected.
 */
export async function applyPushResult(
  entries: readonly QueuedRecord[],
  corrections: readonly WireRecord[],
): Promise<string[]> {
  const documentIds: string[] = [];
  for (const collection of SYNCED_COLLECTIONS) {
    const correctionsById = new Map(
      corrections
        .filter(({ collection: type }) => type === collection.type)
        .map((wire) => [wire.id, decodeRecord(collection, wire)]),
    );
    const records = entries
      .filter(({ record }) => collection.table.getStored(record.id) === record)
      .map(({ record }) => correctionsById.get(record.id) ?? { ...record, isDirty: false });
    await collection.table.putRows(records);
    documentIds.push(
      ...listDocumentIds(
        collection,
        records.filter(({ id }) => correctionsById.has(id)),
      ),
    );
  }
  return documentIds;
}
