import AsyncStorage from '@react-native-async-storage/async-storage';
import { addSampleArticle } from '../../dev/sampleLibrary';
import { installTestServices, restartStores } from '../../test/testServices';
import { createId } from '../services/ids';
import { addPdf } from './addPdf';
import { getDocumentPaths } from './documentPaths';
import { documents, markDocumentOpened } from './documents';
import { extractionOutcomes } from './extraction';
import { progressRecords, savePagePosition } from './progress';
import { recoverDocuments } from './recoverDocuments';

const PDF_CONTENT = '%PDF-1.7 tides';

let files;

async function addTidesPdf() {
  files.externalFiles.set('content://tides', Buffer.from(PDF_CONTENT));
  return (await addPdf({ uri: 'content://tides', name: 'Tides.pdf' }, { isInLibrary: true })).documentId;
}

async function restartAndRecover() {
  await restartStores();
  await recoverDocuments();
}

const damageRecord = (documentId) => AsyncStorage.setItem(`document:${documentId}`, '{"id":');

beforeEach(async () => {
  ({ files } = await installTestServices());
});

it('finishes an add that was interrupted before its record', async () => {
  const documentId = createId();
  await files.writeFile(getDocumentPaths(documentId).pdf, PDF_CONTENT);
  await restartAndRecover();
  expect(documents.getAll()).toMatchObject([{ id: documentId, type: 'pdf', title: 'Recovered PDF', fileSize: 14 }]);
});

it('restores a PDF with a damaged record, and its progress', async () => {
  const documentId = await addTidesPdf();
  await savePagePosition(documentId, 7);
  await damageRecord(documentId);
  await restartAndRecover();
  expect(documents.getAll().map(({ id }) => progressRecords.get(id).position.page)).toEqual([7]);
});

it('has a recovered PDF extracted again', async () => {
  const documentId = await addTidesPdf();
  await extractionOutcomes.putRows([{ id: documentId, outcome: 'ready' }]);
  await damageRecord(documentId);
  await restartAndRecover();
  expect(extractionOutcomes.get(documentId)).toBeUndefined();
});

it('makes a recovered record older than any edit', async () => {
  const documentId = await addTidesPdf();
  await damageRecord(documentId);
  await restartAndRecover();
  expect(documents.get(documentId)).toMatchObject({ updatedAt: 1, isDirty: true });
});

it('restores an article with a damaged record', async () => {
  const documentId = await addSampleArticle('Lenses', ['The tide came in.']);
  await markDocumentOpened(documentId);
  await damageRecord(documentId);
  await restartAndRecover();
  expect(documents.getAll()).toMatchObject([{ id: documentId, type: 'article', wordCount: 4 }]);
});

it('removes the text of an article whose save was interrupted', async () => {
  await AsyncStorage.removeItem(`document:${await addSampleArticle('Lenses', ['The tide came in.'])}`);
  await restartAndRecover();
  expect([documents.getAll(), [...files.contents.keys()]]).toEqual([[], []]);
});

it('removes a second copy of a PDF that is in the library', async () => {
  const documentId = await addTidesPdf();
  await files.writeFile(getDocumentPaths(createId()).pdf, PDF_CONTENT);
  await restartAndRecover();
  expect(await files.listNames('documents')).toEqual([documentId]);
});

it('does not restore a deleted document', async () => {
  await documents.remove(await addTidesPdf());
  await restartAndRecover();
  expect(documents.getAll()).toEqual([]);
});
