import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { takePartitions, takeRows, type Partitions } from './readRows';
import { getSnapshot, type Snapshot } from './snapshot';

export interface TableOptions<Row> {
  /** Indexes rows, such as highlights by document, for `getGroup`. */
  getGroupKey?: (row: Row) => string;
  /** For a long history whose ids contain the group key: a stored group is then validated only when it is first read. */
  getGroupKeyFromId?: (id: string) => string;
  /** Leaves a row out of `getAll` and `getGroup`. */
  isHidden?: (row: Row) => boolean;
}

export interface TableReader<Row> {
  get(id: string): Row | undefined;
  /** The arrays keep their identity until one of their rows changes. */
  getAll(): readonly Row[];
  getGroup(groupKey: string): readonly Row[];
  useRow(id: string): Row | undefined;
  useAll(): readonly Row[];
  useGroup(groupKey: string): readonly Row[];
  /** Calls `listener` after each change, with the ids that changed. Returns the function that unsubscribes. */
  subscribe(listener: (ids: readonly string[]) => void): () => void;
}

export interface Table<Row> extends TableReader<Row> {
  /** Includes hidden rows. */
  getStored(id: string): Row | undefined;
  getAllStored(): Row[];
  /** The change shows at once. When storing it fails, it is undone and the promise rejects. */
  putRows(rows: readonly Row[]): Promise<void>;
  removeRows(ids: readonly string[]): Promise<void>;
}

/** An undefined row is a removal. */
type Update<Row> = [id: string, row: Row | undefined];

/** Rows held in memory and stored under one AsyncStorage key each. A write serialises only its own rows. */
export function createTable<Row extends { id: string }>(
  name: string,
  schema: z.ZodType<Row>,
  { getGroupKey = () => '', getGroupKeyFromId, isHidden = () => false }: TableOptions<Row> = {},
): Table<Row> {
  const changes = createStore<{ ids: readonly string[] }>(() => ({ ids: [] }));
  const rows = new Map<string, Row>();
  const groups = new Map<string, Map<string, Row>>();
  const groupArrays = new Map<string, readonly Row[]>();
  /** What storage is known to hold for each id with a write in flight. */
  const confirmedRows = new Map<string, Row | undefined>();
  let allRows: readonly Row[] | null = null;
  let unreadPartitions: Partitions = new Map();
  let loadedSnapshot: Snapshot | null = null;

  function setRow(id: string, row: Row | undefined): void {
    const previous = rows.get(id);
    if (previous) {
      groups.get(getGroupKey(previous))?.delete(id);
      groupArrays.delete(getGroupKey(previous));
    }
    allRows = null;
    if (!row) {
      rows.delete(id);
      return;
    }
    rows.set(id, row);
    if (isHidden(row)) return;
    const groupKey = getGroupKey(row);
    groups.set(groupKey, (groups.get(groupKey) ?? new Map<string, Row>()).set(id, row));
    groupArrays.delete(groupKey);
  }

  /** Reads the stored rows of at least `groupKey`'s group, or all of them. */
  function getRows(groupKey?: string): Map<string, Row> {
    if (loadedSnapshot !== getSnapshot()) {
      loadedSnapshot = getSnapshot();
      confirmedRows.clear();
      for (const id of [...rows.keys()]) setRow(id, undefined);
      unreadPartitions = takePartitions(loadedSnapshot, name, getGroupKeyFromId ?? (() => ''));
    }
    for (const partitionKey of getGroupKeyFromId && groupKey !== undefined ? [groupKey] : unreadPartitions.keys()) {
      for (const row of takeRows(unreadPartitions, partitionKey, schema)) setRow(row.id, row);
    }
    return rows;
  }

  function getStored(id: string): Row | undefined {
    return getRows(getGroupKeyFromId?.(id)).get(id);
  }

  async function storeChanges(updates: Update<Row>[]): Promise<void> {
    const entries = updates.flatMap(([id, row]): [string, string][] =>
      row ? [[`${name}:${id}`, JSON.stringify(row)]] : [],
    );
    const removedKeys = updates.flatMap(([id, row]) => (row ? [] : `${name}:${id}`));
    await Promise.all([
      entries.length > 0 && AsyncStorage.multiSet(entries),
      removedKeys.length > 0 && AsyncStorage.multiRemove(removedKeys),
    ]);
  }

  /** A row that was written again meanwhile is left to that write. */
  function undoChanges(updates: Update<Row>[]): void {
    const reversals = updates
      .filter(([id, row]) => rows.get(id) === row && confirmedRows.has(id))
      .map(([id]): Update<Row> => [id, confirmedRows.get(id)]);
    for (const [id, row] of reversals) {
      confirmedRows.delete(id);
      setRow(id, row);
    }
    // iOS keeps a failed write in memory and stores it with the next one. This replaces it, even when it fails too.
    storeChanges(reversals).catch(() => {});
  }

  async function applyChanges(updates: Update<Row>[]): Promise<void> {
    if (updates.length === 0) return;
    const ids = updates.map(([id]) => id);
    for (const [id, row] of updates) {
      const previousRow = getStored(id);
      if (!confirmedRows.has(id)) confirmedRows.set(id, previousRow);
      setRow(id, row);
    }
    // Storing starts before the listeners run, so that a write made by a listener is stored after this one.
    const storing = storeChanges(updates);
    changes.setState({ ids });
    try {
      await storing;
    } catch (error) {
      undoChanges(updates);
      changes.setState({ ids });
      throw error;
    }
    for (const [id, row] of updates) {
      if (rows.get(id) === row) confirmedRows.delete(id);
      else confirmedRows.set(id, row);
    }
  }

  function get(id: string): Row | undefined {
    const row = getStored(id);
    return row && !isHidden(row) ? row : undefined;
  }

  function getAll(): readonly Row[] {
    const storedRows = getRows();
    allRows ??= [...storedRows.values()].filter((row) => !isHidden(row));
    return allRows;
  }

  function getGroup(groupKey: string): readonly Row[] {
    getRows(groupKey);
    if (!groupArrays.has(groupKey)) groupArrays.set(groupKey, [...(groups.get(groupKey)?.values() ?? [])]);
    return groupArrays.get(groupKey)!;
  }

  return {
    get,
    getAll,
    getGroup,
    getStored,
    getAllStored: () => [...getRows().values()],
    useRow: (id) => useStore(changes, () => get(id)),
    useAll: () => useStore(changes, getAll),
    useGroup: (groupKey) => useStore(changes, () => getGroup(groupKey)),
    subscribe: (listener) => changes.subscribe(({ ids }) => listener(ids)),

    async putRows(newRows) {
      // Validating here keeps a row that the next start would set aside from ever being stored.
      await applyChanges(newRows.map((row) => [row.id, schema.parse(row)]));
    },

    removeRows: (ids) => applyChanges(ids.map((id) => [id, undefined])),
  };
}
