import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatCount } from '../../domain/formatting';
import { showToast } from '../toasts';

export const STORAGE_FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
export const DAMAGED_TABLE_NAME = 'damaged';

/** On a phone, `multiGet` takes time quadratic in its keys, and merges calls that overlap. */
const READ_BATCH_KEY_COUNT = 250;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Each must be safe to run again after an interruption. */
const MIGRATIONS: readonly (() => Promise<void>)[] = [];

/** The stored entries at start, unparsed, by table name. A table validates its own when it is first used. */
export type Snapshot = Map<string, [key: string, content: string][]>;

type KeyValuePair = readonly [key: string, content: string | null];

export class NewerStorageError extends Error {}

let snapshot: Snapshot | null = null;

export function reportDamagedEntries(entryCount: number): void {
  showToast({ message: `${formatCount(entryCount, 'saved item')} couldn’t be read. Everything else is safe.` });
}

async function migrateStorage(): Promise<void> {
  const storedVersion = await AsyncStorage.getItem(FORMAT_VERSION_KEY);
  let version = Number(storedVersion ?? STORAGE_FORMAT_VERSION);
  if (version > STORAGE_FORMAT_VERSION) {
    throw new NewerStorageError(`storage formatVersion ${version} is newer than ${STORAGE_FORMAT_VERSION}`);
  }
  for (const migrate of MIGRATIONS.slice(version - 1)) {
    await migrate();
    version += 1;
    await AsyncStorage.setItem(FORMAT_VERSION_KEY, String(version));
  }
  if (storedVersion === null) await AsyncStorage.setItem(FORMAT_VERSION_KEY, String(version));
}

/** One entry that the platform cannot read fails its whole request, so a failed request is halved to isolate it. */
async function readEntries(keys: readonly string[], unreadableKeys: string[]): Promise<readonly KeyValuePair[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    if (keys.length === 1) {
      unreadableKeys.push(keys[0]!);
      return [];
    }
    const middle = Math.floor(keys.length / 2);
    const firstHalf = await readEntries(keys.slice(0, middle), unreadableKeys);
    return [...firstHalf, ...(await readEntries(keys.slice(middle), unreadableKeys))];
  }
}

/** Migrates and reads the storage. Every table then starts again from what is stored. */
export async function loadStorage(): Promise<void> {
  await migrateStorage();
  const entries: Snapshot = new Map();
  const keys = await AsyncStorage.getAllKeys();
  const unreadableKeys: string[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_KEY_COUNT) {
    for (const [key, content] of await readEntries(keys.slice(start, start + READ_BATCH_KEY_COUNT), unreadableKeys)) {
      const tableName = key.split(':', 1)[0]!;
      if (!entries.has(tableName)) entries.set(tableName, []);
      if (content !== null) entries.get(tableName)!.push([key, content]);
    }
  }
  snapshot = entries;
  if (unreadableKeys.length > 0) reportDamagedEntries(unreadableKeys.length);
}

export function getSnapshot(): Snapshot {
  if (!snapshot) throw new Error('getSnapshot was called before loadStorage resolved');
  return snapshot;
}
