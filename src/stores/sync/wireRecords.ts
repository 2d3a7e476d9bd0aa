import type { z } from 'zod';
import type { SyncedRecord } from '../../domain/records';
import type { ApiSchemas } from '../../services/api/client';

export type WireRecord = ApiSchemas['SyncRecord'];

/** A deleted record is sent without its fields. */
export function encodeRecord(collection: string, record: SyncedRecord): WireRecord {
  const { id, updatedAt, deleted, isDirty: _isDirty, ...fields } = record;
  return { collection, id, updatedAt, deleted, data: deleted ? '' : JSON.stringify(fields) };
}

/** Undefined for a record that this release cannot read, which then costs only itself. */
export function decodeLiveRecord<Row>(schema: z.ZodType<Row>, { id, updatedAt, data }: WireRecord): Row | undefined {
  try {
    return schema.parse({ ...JSON.parse(data), id, updatedAt, deleted: false, isDirty: false });
  } catch {
    return undefined;
  }
}
