import AsyncStorage from '@react-native-async-storage/async-storage';
import { addSampleArticle } from '../../dev/sampleLibrary';
import { installTestServices, restartStores } from '../../test/testServices';
import { createPageAnchor } from '../domain/readingText/anchors';
import { bookmarks } from './annotations';
import { deleteDocument, finishInterruptedDeletions } from './deleteDocument';
import { documents } from './documents';

let files;

async function addBookmarkedArticle(title) {
  const documentId = await addSampleArticle(title, ['The tide came in.']);
  await bookmarks.save({ id: title, documentId, position: createPageAnchor(1), label: title, createdAt: 1 });
  return documentId;
}

beforeEach(async () => {
  ({ files } = await installTestServices());
});

it('removes the files and bookmarks of that document alone', async () => {
  const keptId = await addBookmarkedArticle('Kept');
  await deleteDocument(await addBookmarkedArticle('Deleted'));
  expect(await files.listNames('documents')).toEqual([keptId]);
  expect(bookmarks.getAll().map(({ label }) => label)).toEqual(['Kept']);
});

it('finishes an interrupted deletion at the next start', async () => {
  await documents.remove(await addBookmarkedArticle('Deleted'));
  await restartStores();
  await finishInterruptedDeletions();
  expect(await files.listNames('documents')).toEqual([]);
  expect(bookmarks.getAll()).toEqual([]);
});

it('deletes a document while the disk is full', async () => {
  const documentId = await addBookmarkedArticle('Deleted');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await deleteDocument(documentId);
  expect([documents.getAll(), await files.listNames('documents')]).toEqual([[], []]);
});
