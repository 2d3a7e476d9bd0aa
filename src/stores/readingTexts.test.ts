import { waitFor } from '@testing-library/react-native';
import { addSampleArticle } from '../../dev/sampleLibrary';
import { installTestServices, restartStores } from '../../test/testServices';
import { getDocumentPaths } from './documentPaths';
import { extractionOutcomes } from './extraction';
import { loadReadingText, storeReadingText } from './readingTexts';
import { cloudFiles } from './sync/cloudFiles';

/** Each paragraph fills a chunk. */
const PARAGRAPHS = ['tide '.repeat(1600).trim(), 'salt '.repeat(1600).trim()];

let files;

const getTextPath = (documentId, name) => `${getDocumentPaths(documentId).textDirectory}/${name}`;
const truncateFile = (path) => files.contents.set(path, files.contents.get(path).subarray(0, 20));
const removeFile = (path) => files.contents.delete(path);
const readWord = async (documentId, wordIndex = 0) =>
  (await (await loadReadingText(documentId))?.readRange({ firstWordIndex: wordIndex, lastWordIndex: wordIndex }))?.text;

async function addExtractedPdf() {
  const documentId = await addSampleArticle('Tides', PARAGRAPHS, { type: 'pdf' });
  await extractionOutcomes.putRows([{ id: documentId, outcome: 'ready' }]);
  return documentId;
}

beforeEach(async () => {
  ({ files } = await installTestServices());
});

it.each([
  ['a truncated manifest', truncateFile, 'manifest.json'],
  ['a missing manifest', removeFile, 'manifest.json'],
  ['a truncated chunk', truncateFile, '0.json'],
  ['a missing chunk', removeFile, '0.json'],
])('has a PDF with %s extracted again', async (_, damageFile, name) => {
  const documentId = await addExtractedPdf();
  damageFile(getTextPath(documentId, name));
  await readWord(documentId).catch(() => {});
  await waitFor(() => expect(extractionOutcomes.get(documentId)).toBeUndefined());
  expect(await loadReadingText(documentId)).toBeNull();
});

it('says that the text of a PDF is being prepared again', async () => {
  const documentId = await addExtractedPdf();
  truncateFile(getTextPath(documentId, '0.json'));
  await expect(readWord(documentId)).rejects.toThrow('we’re preparing it again');
});

it('keeps the other chunks of an article with a damaged one', async () => {
  const documentId = await addSampleArticle('Lenses', PARAGRAPHS);
  truncateFile(getTextPath(documentId, '0.json'));
  await expect(readWord(documentId)).rejects.toThrow('Part of this article is damaged');
  await restartStores();
  expect(await readWord(documentId, 3199)).toBe('salt');
});

it('discards a damaged article that the cloud has, so that it is downloaded again', async () => {
  const documentId = await addSampleArticle('Lenses', PARAGRAPHS);
  await cloudFiles.putRows([{ id: `${documentId}:text`, sha256: 'a'.repeat(64), byteCount: 1 }]);
  truncateFile(getTextPath(documentId, '0.json'));
  await readWord(documentId).catch(() => {});
  await waitFor(async () => expect(await loadReadingText(documentId)).toBeNull());
});

it('keeps the stored text when writing a new one fails', async () => {
  const documentId = await addSampleArticle('Lenses', PARAGRAPHS);
  const storing = storeReadingText(documentId, async (writeFiles) => {
    await writeFiles([{ name: '0.json', content: '{}' }]);
    throw new Error('ENOSPC');
  });
  await expect(storing).rejects.toThrow('ENOSPC');
  expect([await readWord(documentId), await files.listNames('temporary')]).toEqual(['tide', []]);
});
