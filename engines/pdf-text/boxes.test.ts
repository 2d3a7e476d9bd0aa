import fc from 'fast-check';
import { getWordText } from '../../src/domain/readingText/ReadingText';
import { extractPdf } from '../../scripts/pdf/extractPdf';
import { createCroppedPdf, createPdf, createProsePdf, stackLines } from '../../test/pdf';
import { engine, extractGeneratedPdf, extractPages } from '../../test/pdf/extractGeneratedPdf';

const SEED = 20260328;

async function readBoxedWords(text, page) {
  const boxes = await text.loadPageBoxes(page);
  return Promise.all(
    boxes.map(async (box) => {
      const chunk = await text.loadChunkAtWord(box.wordIndex);
      return { ...box, text: getWordText(chunk, box.wordIndex - chunk.firstWordIndex) };
    }),
  );
}

const containsWord = (box, { text, x, y }) =>
  box.text === text && box.left < x && x < box.right && box.top < y && y < box.bottom;

it.each([0, 90, 180, 270])('puts each box on its word on a cropped page rotated by %i degrees', async (rotation) => {
  const { text, words } = await extractGeneratedPdf(createCroppedPdf(rotation));

  const boxes = await readBoxedWords(text, 1);

  expect(boxes.map((box) => words.filter((word) => containsWord(box, word)).map((word) => word.text))).toEqual(
    words.map((word) => [word.text]),
  );
});

it('reads a landscape page whose text is drawn sideways', async () => {
  const lines = ['The boat left the harbour before', 'dawn.'].map((text, index) => ({
    text,
    x: 60 + 14 * index,
    y: 500,
    angle: 90,
  }));

  const { text, flow } = await extractGeneratedPdf(createPdf({ pages: [{ lines, rotation: 90 }] }));

  expect(flow).toEqual(['The boat left the harbour before dawn.']);
  const [firstBox] = await text.loadPageBoxes(1);
  expect(firstBox).toMatchObject({ left: expect.closeTo(95 / 595, 2), bottom: expect.closeTo(63 / 420, 2) });
});

it('gives a word that is split over two lines a box on each', async () => {
  const { text } = await extractPages(stackLines(['The old har-', 'bour.']));

  const boxes = (await readBoxedWords(text, 1)).filter((box) => box.text === 'harbour.');

  expect(boxes.map(({ bottom }) => Math.round(bottom * 595))).toEqual([103, 117]);
});

it('gives a word that is split over two pages a box on each', async () => {
  const { text } = await extractPages(stackLines(['The old har-']), stackLines(['bour.']));

  expect((await readBoxedWords(text, 1)).at(-1).text).toBe('harbour.');
  expect((await readBoxedWords(text, 2)).map((box) => box.text)).toEqual(['harbour.']);
});

describe('on random pages', () => {
  const word = fc.stringMatching(/^(?:[A-Z]?[a-z]{1,8}[.,]?|[0-9]{1,3})$/);
  const cell = fc.record({
    words: fc.array(word, { maxLength: 3 }),
    fontSize: fc.constantFrom(7, 9, 10),
    font: fc.constantFrom('regular', 'bold', 'monospace'),
  });
  // Two cells a row, on a grid that keeps them from overlapping.
  const page = fc
    .record({
      cells: fc.array(cell, { minLength: 1, maxLength: 80, size: 'max' }),
      rotation: fc.constantFrom(0, 90, 180, 270),
    })
    .map(({ cells, rotation }) => ({
      rotation,
      lines: cells.map(({ words, ...style }, index) => ({
        ...style,
        text: words.join(' '),
        x: 10 + 205 * (index % 2),
        y: 20 + 14 * (index >> 1),
      })),
    }));

  const checkProperty = (checkText) =>
    fc.assert(
      fc.asyncProperty(fc.array(page, { minLength: 1, maxLength: 3 }), async (pages) => {
        const pdf = await createPdf({ pages });
        fc.pre(pdf.words.length > 0);
        await checkText(await extractGeneratedPdf(pdf));
      }),
      { seed: SEED, numRuns: 20 },
    );

  it('orders word offsets within the text', () =>
    checkProperty(async ({ text }) => {
      const { wordStarts, wordEnds, text: chunkText } = await text.loadChunk(0);
      const offsets = [0, ...wordStarts.flatMap((start, index) => [start, wordEnds[index]]), chunkText.length];
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }));

  it('keeps every box within its page, with an area', () =>
    checkProperty(async ({ text }) => {
      for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber++) {
        const boxes = await text.loadPageBoxes(pageNumber);
        const isValid = ({ left, top, right, bottom }) =>
          left >= 0 && top >= 0 && left < right && top < bottom && right <= 1 && bottom <= 1;
        expect(boxes.filter((box) => !isValid(box))).toEqual([]);
      }
    }));

  it('loses no visible word', () =>
    checkProperty(async ({ text, words }) => {
      for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber++) {
        const boxes = await readBoxedWords(text, pageNumber);
        const pageWords = words.filter(({ page }) => page === pageNumber);
        expect(pageWords.filter((pageWord) => !boxes.some((box) => containsWord(box, pageWord)))).toEqual([]);
      }
    }));
});

describe('a damaged copy of a PDF', () => {
  const checkOutcome = async (damage, applyDamage) => {
    const { bytes } = await createProsePdf({ pageCount: 3 });
    await fc.assert(
      fc.asyncProperty(damage(bytes.length), async (value) => {
        const { outcome } = await extractPdf(engine, applyDamage(bytes, value));
        expect(['ready', 'corrupt']).toContain(outcome);
      }),
      { seed: SEED, numRuns: 40 },
    );
  };

  it('ends in text or corrupt when truncated', () =>
    checkOutcome(
      (length) => fc.nat(length),
      (bytes, length) => bytes.subarray(0, length),
    ));

  it('ends in text or corrupt when overwritten in part', () =>
    checkOutcome(
      (length) => fc.tuple(fc.nat(length), fc.nat(length), fc.nat(255)),
      (bytes, [start, length, value]) => bytes.slice().fill(value, start, start + length),
    ));
});
