import { z } from 'zod';
import { createTable } from './createTable';

const ROW_ID = 'value';

export interface LocalValue<Value> {
  get(): Value;
  useValue(): Value;
  set(value: Value): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** One stored value that stays on this device. */
export function createLocalValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): LocalValue<Value> {
  const rowSchema = z.object({ id: z.string(), value: schema }) as z.ZodType<{ id: string; value: Value }>;
  const table = createTable(name, rowSchema);
  const unwrapRow = (row: { value: Value } | undefined): Value => (row ? row.value : defaultValue);
  return {
    get: () => unwrapRow(table.get(ROW_ID)),
    useValue: () => unwrapRow(table.useRow(ROW_ID)),
    set: (value) => table.putRows([{ id: ROW_ID, value }]),
    subscribe: table.subscribe,
  };
}
