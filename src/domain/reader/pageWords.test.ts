import { createTestText } from '../../../test/readingTexts';
import { findColumnBox, findNearestBox, getLineBoxes, isLineReversed, loadPageWords } from './pageWords';
import { readPassage } from './passages';

/** A block of one-letter words, each 0.1 wide and 0.02 high, at the given [left, top] corners. */
function createBlock(text, corners, { kind = 'paragraph', page = 1 } = {}) {
  const getBoxes = (start) => {
    const [left, top] = corners[start / 2];
    return [{ page, left, top, right: left + 0.1, bottom: top + 0.02 }];
  };
  return { kind, text, getBoxes };
}

const loadPage = async (blocks, page = 1) => loadPageWords(await createTestText(blocks, 2), page);
// prettier-ignore
const TWO_COLUMNS = createBlock('a b c d e f', [[0.1, 0.1], [0.21, 0.1], [0.1, 0.13], [0.21, 0.13], [0.6, 0.1], [0.71, 0.1]]);
const ACROSS_HEADER = [
  createBlock('a', [[0.1, 0.9]]),
  createBlock('2', [[0.5, 0.02]], { kind: 'runningHeader', page: 2 }),
  createBlock('b', [[0.1, 0.1]], { page: 2 }),
];

it('gives one box for each line of a range, in reading order', async () => {
  expect(getLineBoxes(await loadPage([TWO_COLUMNS]), { firstWordIndex: 1, lastWordIndex: 4 })).toMatchObject([
    { left: 0.21, top: 0.1, right: 0.31 },
    { left: 0.1, top: 0.13, right: 0.31 },
    { left: 0.6, top: 0.1, right: 0.7 },
  ]);
});

it('finds the column of a word in a paragraph that spans two', async () => {
  const pageWords = await loadPage([TWO_COLUMNS]);
  expect(findColumnBox(pageWords, pageWords.words[2])).toMatchObject({ left: 0.1, right: 0.31 });
});

it('finds no word beyond the given distance', async () => {
  const { words } = await loadPage([TWO_COLUMNS]);
  const size = { width: 400, height: 600 };
  expect(findNearestBox(words, { x: 0.55, y: 0.11 }, size, 24).wordIndex).toBe(4);
  expect(findNearestBox(words, { x: 0.5, y: 0.11 }, size, 24)).toBeNull();
});

it('recognises a right-to-left line', async () => {
  // prettier-ignore
  const pageWords = await loadPage([createBlock('א ב', [[0.8, 0.1], [0.69, 0.1]])]);
  expect(isLineReversed(pageWords, pageWords.words[0])).toBe(true);
});

describe('a range that passes over a page number', () => {
  const range = { firstWordIndex: 0, lastWordIndex: 2 };

  it('does not mark it', async () => {
    expect(getLineBoxes(await loadPage(ACROSS_HEADER, 2), range)).toMatchObject([{ top: 0.1 }]);
  });

  it('does not quote it', async () => {
    expect(await readPassage(await createTestText(ACROSS_HEADER, 2), range)).toBe('a\n\nb');
  });
});

it('quotes a page number that is itself selected', async () => {
  expect(await readPassage(await createTestText(ACROSS_HEADER, 2), { firstWordIndex: 1, lastWordIndex: 1 })).toBe('2');
});
