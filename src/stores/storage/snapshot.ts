import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORAGE_FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
export const DAMAGED_TABLE_NAME = 'damaged';

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Each must be safe to run again after an interruption. */
const MIGRATIONS: readonly (() => Promise<void>)[] = [];

/** The stored entries at start, unparsed, by table name. A table validates its own when it is first used. */
export type Snapshot = Map<string, [key: string, content: string][]>;

export class NewerStorageError extends Error {}

let snapshot: Snapshot | null = null;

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

/** Migrates and reads the storage. Every table then starts again from what is stored. */
export async function loadStorage(): Promise<void> {
  await migrateStorage();
  const entries: Snapshot = new Map();
  for (const [key, content] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    const tableName = key.split(':', 1)[0]!;
    if (!entries.has(tableName)) entries.set(tableName, []);
    if (content !== null) entries.get(tableName)!.push([key, content]);
  }
  snapshot = entries;
}

export function getSnapshot(): Snapshot {
  if (!snapshot) throw new Error('getSnapshot was called before loadStorage resolved');
  return snapshot;
}
