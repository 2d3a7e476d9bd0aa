import fc from 'fast-check';
import { createPageBlocks, createTestText } from '../../../test/readingTexts';
import { describePassage, readPassageAround, readSelectedPassage } from './passage';

/** Paragraphs of ten sentences of ten words. */
function createParagraphs(wordCount, word = 'tide') {
  return Array.from({ length: wordCount / 100 }, () => `The ${`${word} `.repeat(8)}turns. `.repeat(10));
}

const countWords = ({ range }) => range.lastWordIndex - range.firstWordIndex + 1;

describe('readPassageAround', () => {
  it('reads the whole of a text with 12,000 words', async () => {
    const passage = await readPassageAround(await createTestText(createParagraphs(12_000)), 11_999);
    expect(passage.range).toEqual({ firstWordIndex: 0, lastWordIndex: 11_999 });
  });

  it('reads whole sentences on both sides of the position in a longer text', async () => {
    const passage = await readPassageAround(await createTestText(createParagraphs(30_000)), 15_003);
    expect(passage.range).toEqual({ firstWordIndex: 9010, lastWordIndex: 20_999 });
  });

  it('includes any position and nearly fills the word limit', async () => {
    const text = await createTestText(createParagraphs(20_000));
    const property = fc.asyncProperty(fc.nat(19_999), async (wordIndex) => {
      const passage = await readPassageAround(text, wordIndex);
      expect(passage.range.firstWordIndex).toBeLessThanOrEqual(wordIndex);
      expect(passage.range.lastWordIndex).toBeGreaterThanOrEqual(wordIndex);
      expect([11_990, 12_000]).toContain(countWords(passage));
    });
    await fc.assert(property, { seed: 8, numRuns: 20, examples: [[0], [19_999]] });
  });

  it('stays within 200,000 bytes when words are long', async () => {
    const passage = await readPassageAround(await createTestText(createParagraphs(12_000, 'электростанция')), 0);
    expect(Buffer.byteLength(passage.text)).toBeLessThanOrEqual(200_000);
    expect(Buffer.byteLength(passage.text)).toBeGreaterThan(190_000);
  });

  it('reads as many files from a text that is ten times as long', async () => {
    const texts = [await createTestText(createParagraphs(20_000)), await createTestText(createParagraphs(200_000))];
    for (const text of texts) await readPassageAround(text, 10_000);
    expect(texts[1].readFileNames).toEqual(texts[0].readFileNames);
  });

  it('blanks running headers without moving the text after them', async () => {
    const text = await createTestText(['Tides rise.', { kind: 'runningHeader', text: 'Tables 7' }, 'Boats float.']);
    expect((await readPassageAround(text, 0)).text).toBe('Tides rise.\n\n        \n\nBoats float.');
  });
});

describe('readSelectedPassage', () => {
  it('reads only the selection', async () => {
    const text = await createTestText(['Tides rise. Boats float. Gulls cry.']);
    expect((await readSelectedPassage(text, { firstWordIndex: 2, lastWordIndex: 3 })).text).toBe('Boats float.');
  });

  it('keeps a running header that is the whole selection', async () => {
    const text = await createTestText([{ kind: 'runningHeader', text: 'Tide Tables' }, 'Boats float.']);
    expect((await readSelectedPassage(text, { firstWordIndex: 0, lastWordIndex: 1 })).text).toBe('Tide Tables');
  });

  it('reads the first 12,000 words of a longer selection, and says so', async () => {
    const text = await createTestText(createParagraphs(13_000));
    const selection = { firstWordIndex: 5, lastWordIndex: 12_900 };
    const { range } = await readSelectedPassage(text, selection);
    expect(range).toEqual({ firstWordIndex: 5, lastWordIndex: 12_004 });
    expect(await describePassage(text, range, selection)).toBe('the start of your selection');
  });
});

describe('describePassage', () => {
  it.each([
    [3, 0, 1, 'page 1'],
    [3, 2, 5, 'pages 2–3'],
    [0, 0, 5, 'the whole article'],
    [0, 3, 5, '50–100% of the article'],
  ])('with %i pages, describes words %i to %i as "%s"', async (pageCount, firstWordIndex, lastWordIndex, expected) => {
    const paragraphs = ['Tides rise.', 'Boats float.', 'Gulls cry.'];
    const text = await createTestText(pageCount ? createPageBlocks(paragraphs) : paragraphs, pageCount);
    expect(await describePassage(text, { firstWordIndex, lastWordIndex }, null)).toBe(expected);
  });
});
