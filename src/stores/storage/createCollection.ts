import type { z } from 'zod';
import type { RecordFields, SyncedRecord } from '../../domain/records';
import { getCorrectedTime, getDeviceId } from '../device';
import { createTable, type Table, type TableOptions, type TableReader } from './createTable';

/** An edit follows the version that it replaces by at least this, and so beats 1 ms amendments of that version. */
const MIN_EDIT_STEP_MS = 10;

/** Synced records. Reads leave out deleted records. */
export interface Collection<Synced extends SyncedRecord> extends TableReader<Synced> {
  readonly type: string;
  readonly schema: z.ZodType<Synced>;
  /** For the sync engine alone: writing to it stamps nothing. */
  readonly table: Table<Synced>;
  /** Creates or replaces a record, or restores a deleted one. */
  save(fields: RecordFields<Synced>): Promise<void>;
  /** Changes some fields. It writes nothing when the record is gone or already has those values. */
  update(id: string, changes: Partial<RecordFields<Synced>>): Promise<void>;
  /** Writes a change that the user did not make. It keeps the records' times, so any edit elsewhere still wins. */
  amend(records: readonly Synced[]): Promise<void>;
  /** Soft-deletes records. */
  remove(...ids: string[]): Promise<void>;
}

export function createCollection<Synced extends SyncedRecord>(
  type: string,
  schema: z.ZodType<Synced>,
  options: Pick<TableOptions<Synced>, 'getGroupKey' | 'getGroupKeyFromId'> = {},
): Collection<Synced> {
  const table = createTable(type, schema, { ...options, isHidden: (record) => record.deleted });

  /** Every local write passes through here, so the dirty records are exactly the sync queue. */
  function writeRecords(records: readonly Synced[], minStepMs: number): Promise<void> {
    return table.putRows(
      records.map((record) => {
        const updatedAt = Math.max(record.updatedAt, (table.getStored(record.id)?.updatedAt ?? 0) + minStepMs);
        return { ...record, updatedAt, deviceId: getDeviceId(), isDirty: true };
      }),
    );
  }

  function writeNow(records: RecordFields<Synced>[], deleted: boolean): Promise<void> {
    return writeRecords(
      records.map((fields) => ({ ...fields, updatedAt: getCorrectedTime(), deleted }) as Synced),
      MIN_EDIT_STEP_MS,
    );
  }

  const { get, getAll, getGroup, useRow, useAll, useGroup, subscribe } = table;
  return {
    type,
    schema,
    table,
    get,
    getAll,
    getGroup,
    useRow,
    useAll,
    useGroup,
    subscribe,
    amend: (records) => writeRecords(records, 1),
    save: (fields) => writeNow([fields], false),
    async update(id, changes) {
      const record = get(id);
      const hasChange = Object.entries(changes).some(([key, value]) => record?.[key as keyof Synced] !== value);
      if (record && hasChange) await writeNow([{ ...record, ...changes }], false);
    },
    remove: (...ids) =>
      writeNow(
        ids.flatMap((id) => get(id) ?? []),
        true,
      ),
  };
}
