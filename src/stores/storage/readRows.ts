import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { reportError } from '../toasts';
import { DAMAGED_TABLE_NAME, reportDamagedEntries, type Snapshot } from './snapshot';

async function setEntriesAside(entries: [string, string][]): Promise<void> {
  await AsyncStorage.multiSet(entries.map(([key, content]) => [`${DAMAGED_TABLE_NAME}:${key}`, content]));
  reportDamagedEntries(entries.length);
}

export type Partitions = Map<string, [key: string, content: string][]>;

/** Removes a table's entries from the snapshot, and divides them by their ids without parsing them. */
export function takePartitions(
  snapshot: Snapshot,
  tableName: string,
  getPartitionKey: (id: string) => string,
): Partitions {
  const partitions: Partitions = new Map();
  for (const entry of snapshot.get(tableName) ?? []) {
    const partitionKey = getPartitionKey(entry[0].slice(tableName.length + 1));
    if (!partitions.has(partitionKey)) partitions.set(partitionKey, []);
    partitions.get(partitionKey)!.push(entry);
  }
  snapshot.delete(tableName);
  return partitions;
}

/** Validates a partition's entries. One that fails is moved to the `damaged` table and reported. */
export function takeRows<Row>(partitions: Partitions, partitionKey: string, schema: z.ZodType<Row>): Row[] {
  const rows: Row[] = [];
  const damagedEntries: [string, string][] = [];
  for (const [key, content] of partitions.get(partitionKey) ?? []) {
    try {
      rows.push(schema.parse(JSON.parse(content)));
    } catch {
      damagedEntries.push([key, content]);
    }
  }
  partitions.delete(partitionKey);
  if (damagedEntries.length > 0) {
    // Skip a key that was written again while its damaged content was being copied.
    setEntriesAside(damagedEntries)
      .then(async () => {
        const current = await AsyncStorage.multiGet(damagedEntries.map(([key]) => key));
        const unchanged = current.filter(([, content], index) => content === damagedEntries[index]![1]);
        await AsyncStorage.multiRemove(unchanged.map(([key]) => key));
      })
      .catch(reportError);
  }
  return rows;
}
