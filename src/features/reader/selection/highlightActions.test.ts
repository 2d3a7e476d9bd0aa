import { addExtractedPdf, storePageTexts } from '../../../../test/readerDocuments';
import { installTestServices } from '../../../../test/testServices';
import { createWordRange } from '../../../domain/reader/marks';
import { highlights } from '../../../stores/annotations';
import { loadReadingText } from '../../../stores/readingTexts';
import { ReaderController } from '../ReaderController';
import { exportHighlights, saveHighlight } from './highlightActions';
import { createHighlightMarks } from './highlightMarks';

const shareFile = jest.fn();
let services;
beforeEach(async () => (services = await installTestServices({ shareSheet: { shareFile } })));

async function openPages(pageTexts) {
  const reader = new ReaderController(await addExtractedPdf(pageTexts));
  reader.setText(await loadReadingText(reader.documentId));
  return reader;
}

it('stores the text, page and offsets of a highlight', async () => {
  const reader = await openPages(['One page.', 'The salt marsh.']);
  await saveHighlight(reader, createWordRange(3, 4), { color: 'blue' });
  expect(highlights.getAll()).toMatchObject([
    { text: 'salt marsh.', start: { page: 2 }, startOffset: 15, endOffset: 26, color: 'blue' },
  ]);
});

it('keeps a highlight on the second "salt" of a page when the text is rebuilt', async () => {
  const page = 'The salt marsh lay beside the old salt road.';
  const reader = await openPages(['Preface.', page]);
  await saveHighlight(reader, createWordRange(8), { color: 'yellow' });
  await storePageTexts(reader.documentId, ['A preface with six more words in it.', page]);
  const marks = await createHighlightMarks(await loadReadingText(reader.documentId), highlights.getAll());
  expect(marks).toMatchObject([{ firstWordIndex: 15, lastWordIndex: 15 }]);
});

it('recolours the highlight on the same words, and keeps its note', async () => {
  const reader = await openPages(['The salt marsh.']);
  await saveHighlight(reader, createWordRange(1, 2), { note: 'Where?' });
  reader.store.setState({ highlightMarks: await createHighlightMarks(reader.state.text, highlights.getAll()) });
  await saveHighlight(reader, createWordRange(1, 2), { color: 'pink' });
  expect(highlights.getAll()).toMatchObject([{ color: 'pink', note: 'Where?' }]);
});

it('refuses a highlight of more than 2,000 words', async () => {
  const reader = await openPages(['sea '.repeat(2001)]);
  await expect(saveHighlight(reader, createWordRange(0, 2000), {})).rejects.toThrow(
    'A highlight can hold up to 2,000 words.',
  );
});

it('hands the share sheet a Markdown file', async () => {
  const reader = await openPages(['The salt marsh.']);
  await saveHighlight(reader, createWordRange(1), {});
  await exportHighlights(reader.documentId);
  const [{ uri, ...file }] = shareFile.mock.lastCall;
  expect(file).toMatchObject({ name: 'Tides highlights.md', mimeType: 'text/markdown' });
  expect(await services.files.readText(uri.replace('file:///app/', ''))).toBe('# Tides\n\n## Page 1\n\n> salt\n');
});
