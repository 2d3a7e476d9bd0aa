import { waitFor } from '@testing-library/react-native';
import { installTestServices } from '../../test/testServices';
import { createId } from '../services/ids';
import { getAllowance } from './allowances';
import { documents } from './documents';
import { extractionOutcomes } from './extraction';
import { closeLimitSheet, useLimitSheet } from './limitSheet';
import { enableSpeedReading } from './speedBooks';
import { useToastStore } from './toasts';

beforeEach(async () => {
  await installTestServices();
  closeLimitSheet();
});

async function addPdf(fields = {}) {
  const id = createId();
  const identity = { id, type: 'pdf', title: 'Tides', isTitleAutomatic: true, sourceUrl: null, contentHash: id };
  const state = { fileSize: 1, pageCount: 1, wordCount: 100, speedEnabled: false, isInLibrary: true, createdAt: 0 };
  await documents.save({ ...identity, ...state, ...fields });
  return id;
}

function addSpeedBooks(count) {
  return Promise.all(Array.from({ length: count }, () => addPdf({ speedEnabled: true })));
}

it('enables only one of two documents when one slot is left', async () => {
  await addSpeedBooks(4);
  const ids = [await addPdf(), await addPdf()];
  ids.forEach((id) => enableSpeedReading(id));
  expect(ids.map((id) => documents.get(id).speedEnabled)).toEqual([true, false]);
  expect(useLimitSheet.getState().request.kind).toBe('speedBooks');
});

it('opens an existing speed book above the limit', async () => {
  const [id] = await addSpeedBooks(8);
  const onEnabled = jest.fn();
  enableSpeedReading(id, onEnabled);
  expect(onEnabled).toHaveBeenCalledTimes(1);
});

it('frees a slot when a speed book is deleted', async () => {
  const [id] = await addSpeedBooks(5);
  await documents.remove(id);
  expect(getAllowance('speedBooks').remaining).toBe(1);
});

it('enables a PDF once its text is ready, and continues only the last request', async () => {
  const id = await addPdf({ wordCount: 0 });
  const [onFirstEnabled, onEnabled] = [jest.fn(), jest.fn()];
  enableSpeedReading(id, onFirstEnabled);
  enableSpeedReading(id, onEnabled);
  expect(documents.get(id).speedEnabled).toBe(false);
  await extractionOutcomes.putRows([{ id, outcome: 'ready' }]);
  await waitFor(() => expect(onEnabled).toHaveBeenCalledTimes(1));
  expect(onFirstEnabled).not.toHaveBeenCalled();
});

it('never converts a PDF that turns out to have no text', async () => {
  const id = await addPdf({ wordCount: 0 });
  enableSpeedReading(id);
  await extractionOutcomes.putRows([{ id, outcome: 'noText' }]);
  expect(documents.get(id).speedEnabled).toBe(false);
  expect(useToastStore.getState().toast.message).toMatch(/no text to speed read/);
});
