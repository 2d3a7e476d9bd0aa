import { createTestText } from '../../../test/readingTexts';

it('splits a very long block at a sentence', async () => {
  const text = await createTestText(['The tide rose by one more inch. '.repeat(100)]);

  const { blocks } = await text.loadChunk(0);

  expect(blocks.map(({ wordCount }) => wordCount)).toEqual([595, 105]);
});

it('stores boxes to a ten-thousandth, clamped to the page', async () => {
  const boxes = [
    { page: 2, left: 0.12344, top: 0.5, right: 1.2, bottom: 0.52 },
    { page: 1, left: 0.3, top: 0.9, right: 0.4, bottom: 0.92 },
    { page: 2, left: -0.1, top: 0.1, right: 0.05, bottom: 0.12 },
  ];
  const text = await createTestText([{ kind: 'paragraph', text: 'a b c', getBoxes: (start) => [boxes[start / 2]] }], 2);

  expect(await text.loadPageBoxes(2)).toEqual([
    { wordIndex: 0, left: 0.1234, top: 0.5, right: 1, bottom: 0.52 },
    { wordIndex: 2, left: 0, top: 0.1, right: 0.05, bottom: 0.12 },
  ]);
});

it('starts a page at its body, after its header', async () => {
  const getBoxes = () => [{ page: 1, left: 0, top: 0, right: 1, bottom: 1 }];
  const blocks = [
    { kind: 'runningHeader', text: 'Tide Tables', getBoxes },
    { kind: 'paragraph', text: 'It rose.', getBoxes },
  ];

  expect((await createTestText(blocks, 1)).getPageStart(1)).toBe(2);
});

it('gives different texts different hashes, and the same text the same one', async () => {
  const [first, second, third] = await Promise.all(
    ['It rose.', 'It rose.', 'It fell.'].map((text) => createTestText([text])),
  );

  expect([second.hash === first.hash, third.hash === first.hash]).toEqual([true, false]);
});
