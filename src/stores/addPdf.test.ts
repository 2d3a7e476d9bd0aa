import AsyncStorage from '@react-native-async-storage/async-storage';
import { installTestServices, restartStores } from '../../test/testServices';
import { describeError } from '../domain/errors';
import { addPdf } from './addPdf';
import { getDocumentPaths } from './documentPaths';
import { documents } from './documents';
import { progressRecords, savePagePosition } from './progress';

let files;

function offerFile(name, content = '%PDF-1.7 tides') {
  files.externalFiles.set(`content://${name}`, Buffer.from(content));
  return { uri: `content://${name}`, name };
}

const addToLibrary = (file) => addPdf(file, { isInLibrary: true });

beforeEach(async () => {
  ({ files } = await installTestServices());
});

it.each([
  ['REPORT.PDF', 'REPORT'],
  ['résumé #2 100%.pdf', 'résumé #2 100%'],
  ['.pdf', 'Untitled PDF'],
])('titles the file %s as %s', async (fileName, expectedTitle) => {
  const { documentId } = await addToLibrary(offerFile(fileName));
  expect(documents.get(documentId).title).toBe(expectedTitle);
});

it('keeps an added PDF across a restart', async () => {
  const { documentId } = await addToLibrary(offerFile('Tides.pdf'));
  await restartStores();
  expect(documents.getAll().map(({ id }) => id)).toEqual([documentId]);
  expect(await files.readText(getDocumentPaths(documentId).pdf)).toBe('%PDF-1.7 tides');
});

it('keeps one entry and its progress when the same bytes arrive again', async () => {
  const { documentId } = await addToLibrary(offerFile('Tides.pdf'));
  await savePagePosition(documentId, 7);
  expect(await addPdf(offerFile('copy.pdf'), { isInLibrary: false })).toEqual({ documentId, isDuplicate: true });
  expect(documents.getAll()).toMatchObject([{ title: 'Tides', isInLibrary: true }]);
  expect(progressRecords.get(documentId).position.page).toBe(7);
});

it('makes one entry when the same file is added twice at once', async () => {
  await Promise.all([addToLibrary(offerFile('a.pdf')), addToLibrary(offerFile('b.pdf'))]);
  expect(documents.getAll()).toHaveLength(1);
});

it('restores a missing file when it is added again', async () => {
  const { documentId } = await addToLibrary(offerFile('Tides.pdf'));
  await files.removePath(getDocumentPaths(documentId).pdf);
  await addToLibrary(offerFile('Tides.pdf'));
  expect(await files.getSize(getDocumentPaths(documentId).pdf)).toBe(14);
});

it('refuses a file over 250 MB without copying it', async () => {
  jest.spyOn(files, 'getExternalSize').mockResolvedValue(300 * 1024 * 1024);
  const copyFile = jest.spyOn(files, 'copyExternalFile');
  await expect(addToLibrary(offerFile('Atlas.pdf'))).rejects.toThrow('This PDF is 300 MB. The limit is 250 MB.');
  expect(copyFile).not.toHaveBeenCalled();
});

it('asks for a revoked file to be added again', async () => {
  await expect(addToLibrary({ uri: 'content://revoked', name: 'a.pdf' })).rejects.toThrow(
    'File unavailable, re-add it',
  );
});

it('names a full disk as the cause of a failed copy', async () => {
  jest.spyOn(files, 'copyExternalFile').mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));
  expect(await addToLibrary(offerFile('Tides.pdf')).catch(describeError)).toBe(
    'Your phone is out of storage. Free some space and try again.',
  );
});

it('leaves no file and no entry when the record cannot be stored', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(addToLibrary(offerFile('Tides.pdf'))).rejects.toThrow('disk is full');
  expect(documents.getAll()).toEqual([]);
  expect([...files.contents.keys()]).toEqual([]);
});
