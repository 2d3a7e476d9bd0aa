import { createPageBlocks, createTestText } from '../../../test/readingTexts';

const createPages = (pageCount) =>
  Array.from({ length: pageCount }, (_, page) =>
    Array.from({ length: 300 }, (_, word) => `p${page + 1}w${word}`).join(' '),
  );

it('reads a range that crosses chunks', async () => {
  const text = await createTestText(createPages(12));
  expect(text.findChunkIndex(1499)).not.toBe(text.findChunkIndex(1500));
  expect((await text.readRange({ firstWordIndex: 1499, lastWordIndex: 1501 })).text).toBe('p5w299\n\np6w0 p6w1');
});

it('finds the word at a document offset', async () => {
  const text = await createTestText(createPages(12));
  const { start } = await text.readRange({ firstWordIndex: 3210, lastWordIndex: 3210 });
  expect(await text.findWordAtOffset(start + 2)).toBe(3210);
});

it('opens the middle of a long book from three files', async () => {
  const text = await createTestText(createPageBlocks(createPages(200)), 200);
  await text.loadChunkAtWord(text.getPageStart(100));
  expect(await text.loadPageBoxes(100)).toHaveLength(300);
  expect(text.readFileNames).toEqual(['manifest.json', '19.json', '19.boxes.json']);
});

it('starts a page without text at the next page', async () => {
  const text = await createTestText(createPageBlocks(['one two', '', 'three']), 3);
  expect(text.getPageStart(2)).toBe(2);
});

it('names a word index outside the text', async () => {
  const text = await createTestText(['one two']);
  await expect(text.loadChunkAtWord(2)).rejects.toThrow('wordIndex 2 is outside 0..1');
});
