import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { installTestServices, restartStores } from '../../../test/testServices';
import { useToastStore } from '../toasts';
import { createTable } from './createTable';

const notes = createTable('note', z.object({ id: z.string(), topic: z.string() }), { getGroupKey: (row) => row.topic });
const TIDE_NOTE = { id: '1', topic: 'tides' };

beforeEach(() => installTestServices());

it('keeps rows across a restart', async () => {
  await notes.putRows([TIDE_NOTE]);
  await restartStores();
  expect(notes.getAll()).toEqual([TIDE_NOTE]);
});

it('moves a changed row to its new group', async () => {
  await notes.putRows([TIDE_NOTE]);
  await notes.putRows([{ id: '1', topic: 'birds' }]);
  expect([notes.getGroup('tides').length, notes.getGroup('birds').length]).toEqual([0, 1]);
});

it('keeps the identity of a group when another group changes', async () => {
  await notes.putRows([TIDE_NOTE]);
  const group = notes.getGroup('tides');
  await notes.putRows([{ id: '2', topic: 'birds' }]);
  expect(notes.getGroup('tides')).toBe(group);
});

it('undoes a write that cannot be stored', async () => {
  await notes.putRows([TIDE_NOTE]);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
  await expect(notes.putRows([{ id: '1', topic: 'birds' }])).rejects.toThrow('disk is full');
  expect(notes.getAll()).toEqual([TIDE_NOTE]);
});

it('returns to the stored row when two overlapping writes fail', async () => {
  await notes.putRows([TIDE_NOTE]);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('ENOSPC')).mockRejectedValueOnce(new Error('ENOSPC'));
  await Promise.allSettled([
    notes.putRows([{ id: '1', topic: 'birds' }]),
    notes.putRows([{ id: '1', topic: 'boats' }]),
  ]);
  expect(notes.getAll()).toEqual([TIDE_NOTE]);
});

it('keeps a write that succeeds after an overlapping one failed', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('ENOSPC'));
  await Promise.allSettled([notes.putRows([{ id: '1', topic: 'birds' }]), notes.putRows([TIDE_NOTE])]);
  await restartStores();
  expect(notes.getAll()).toEqual([TIDE_NOTE]);
});

it('leaves no row when a failed write stays in the native cache, as on iOS', async () => {
  const storeEntries = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
    await storeEntries(entries);
    throw new Error('Failed to write manifest file.');
  });
  await notes.putRows([TIDE_NOTE]).catch(() => {});
  await restartStores();
  expect(notes.getAll()).toEqual([]);
});

it('opens the other rows when the platform cannot read one entry', async () => {
  await notes.putRows([TIDE_NOTE, { id: '2', topic: 'birds' }]);
  const readEntries = AsyncStorage.multiGet.getMockImplementation();
  await AsyncStorage.multiGet.withImplementation(
    (keys) => (keys.includes('note:2') ? Promise.reject(new Error('Row too big')) : readEntries(keys)),
    restartStores,
  );
  expect(notes.getAll()).toEqual([TIDE_NOTE]);
  expect(useToastStore.getState().toast.message).toMatch(/^1 saved item couldn’t be read/);
});

it('reads a large table in requests of at most 250 keys', async () => {
  await notes.putRows(Array.from({ length: 600 }, (_, index) => ({ id: String(index), topic: 'tides' })));
  AsyncStorage.multiGet.mockClear();
  await restartStores();
  expect(notes.getAll()).toHaveLength(600);
  expect(Math.max(...AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length))).toBe(250);
});

it('refuses to store an invalid row', async () => {
  await expect(notes.putRows([{ id: '1', topic: 7 }])).rejects.toThrow();
  expect(await AsyncStorage.getItem('note:1')).toBeNull();
});

describe.each([
  ['truncated', '{"id":"2","to'],
  ['invalid', '{"id":"2","topic":7}'],
])('with a %s entry', (_, content) => {
  beforeEach(async () => {
    await notes.putRows([TIDE_NOTE]);
    await AsyncStorage.setItem('note:2', content);
    await restartStores();
  });

  it('opens the other rows and reports the entry', async () => {
    expect(notes.getAll()).toEqual([TIDE_NOTE]);
    await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/^1 saved item couldn’t be read/));
  });

  it('sets the entry aside', async () => {
    notes.getAll();
    await waitFor(async () => expect(await AsyncStorage.getItem('note:2')).toBeNull());
    expect(await AsyncStorage.getItem('damaged:note:2')).toBe(content);
  });
});

it('refuses storage written by a later release', async () => {
  await AsyncStorage.setItem('formatVersion', '99');
  await expect(restartStores()).rejects.toThrow('storage formatVersion 99 is newer than 1');
});
