import { readFileSync, readdirSync, statSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { installTestServices, restartStores } from '../../../test/testServices';
import { resolveAnchor } from '../../domain/readingText/anchors';
import { getWordText } from '../../domain/readingText/ReadingText';
import { bookmarks, highlights } from '../annotations';
import { getDocumentPaths } from '../documentPaths';
import { documents } from '../documents';
import { findReadingPosition } from '../progress';
import { loadReadingText } from '../readingTexts';
import { getSetting } from '../settings';
// Between them, these modules create every table.
import '../../features/library/libraryPreferences';
import '../../features/rewards/banner';
import '../contentRights';
import '../companion';
import '../playback/voiceChoices';
import '../startApp';
import '../voices/storedVoices';

jest.mock('./createTable', () => {
  const { createTable } = jest.requireActual('./createTable');
  const tablesByName = new Map();
  return { tablesByName, createTable: (name, ...rest) => tablesByName.set(name, createTable(name, ...rest)).get(name) };
});

// A sample is never edited or written again: it is what users of that release have on their phones.
describe('the sample of format version 1', () => {
  const directory = `${__dirname}/samples/format-1`;
  const entries = Object.entries(JSON.parse(readFileSync(`${directory}/storage.json`, 'utf8')));
  const rowKeys = entries.map(([key]) => key).filter((key) => key !== 'formatVersion');

  let files;
  const findDocument = (type) => documents.getAll().find((document) => document.type === type);
  const loadText = (type) => loadReadingText(findDocument(type).id);

  beforeEach(async () => {
    ({ files } = await installTestServices());
    await AsyncStorage.multiSet(entries);
    for (const path of readdirSync(directory, { recursive: true })) {
      if (statSync(`${directory}/${path}`).isFile()) await files.writeFile(path, readFileSync(`${directory}/${path}`));
    }
    await restartStores();
  });

  it('opens every row of every table', () => {
    const openedKeys = [...jest.requireMock('./createTable').tablesByName].flatMap(([name, table]) =>
      table.getAllStored().map(({ id }) => `${name}:${id}`),
    );
    expect(openedKeys.sort()).toEqual(rowKeys);
  });

  it('keeps the settings', () => {
    expect([getSetting('theme'), getSetting('defaultWpm')]).toEqual(['sepia', 450]);
  });

  it('leaves out the deleted bookmark', () => {
    expect(bookmarks.getAll().map(({ label }) => label)).toEqual(['Page 2']);
  });

  it('finds the PDF under a new document directory', async () => {
    const { id, contentHash } = findDocument('pdf');
    expect(await files.hashFile(getDocumentPaths(id).pdf)).toBe(contentHash);
  });

  it.each([
    ['pdf', 'begins'],
    ['article', 'rings'],
  ])('resumes the %s at the word “%s”', async (type, expectedWord) => {
    const text = await loadText(type);
    const wordIndex = await findReadingPosition(findDocument(type).id, text);
    expect(getWordText(await text.loadChunk(0), wordIndex)).toBe(expectedWord);
  });

  it('finds the highlighted words', async () => {
    const text = await loadText('pdf');
    const [{ start, end }] = highlights.getAll();
    const range = { firstWordIndex: await resolveAnchor(text, start), lastWordIndex: await resolveAnchor(text, end) };
    expect(await text.readRange(range)).toEqual({ start: 1292, end: 1312, text: 'Entry 2 begins here.' });
  });

  it('reads the boxes and headings of the PDF', async () => {
    const text = await loadText('pdf');
    expect(await text.loadPageBoxes(2)).toContainEqual({
      wordIndex: 237,
      left: 0.119,
      top: 0.1518,
      right: 0.1772,
      bottom: 0.1729,
    });
    expect(await text.loadHeadings()).toEqual([{ title: 'Chapter 1', level: 1, page: 1, wordIndex: 2 }]);
  });

  it('reads the blocks of the article', async () => {
    const { blocks, text } = await (await loadText('article')).loadChunk(0);
    expect(blocks.map(({ kind }) => kind)).toEqual(['heading', 'paragraph', 'listItem', 'quotation', 'code']);
    expect(text).toContain('Ships see it from the café 🌊.');
  });
});
