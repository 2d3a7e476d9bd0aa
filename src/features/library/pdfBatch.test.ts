import { installTestServices } from '../../../test/testServices';
import { documents } from '../../stores/documents';
import { addPdfBatch, cancelPdfBatch, usePdfBatch } from './pdfBatch';

const FILES = ['a', 'b', 'c'].map((name) => ({ uri: `content://${name}`, name: `${name}.pdf` }));
const listTitles = () => documents.getAll().map(({ title }) => title);
let files;

beforeEach(async () => {
  ({ files } = await installTestServices());
  for (const { uri } of FILES) files.externalFiles.set(uri, Buffer.from(uri));
});

it('adds the other files when one fails', async () => {
  files.externalFiles.delete('content://b');
  await addPdfBatch(FILES);
  expect(listTitles()).toEqual(['a', 'c']);
  expect(usePdfBatch.getState().failures).toEqual([{ fileName: 'b.pdf', message: 'File unavailable, re-add it' }]);
});

it('stops after the current file when cancelled', async () => {
  const adding = addPdfBatch(FILES);
  cancelPdfBatch();
  await adding;
  expect(listTitles()).toEqual(['a']);
});
