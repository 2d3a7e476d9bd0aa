import { createTestText } from '../../../test/readingTexts';
import { paintWords } from './marks';
import { createTextRows, getListMarkerKind, getRowIndentation, getRowWords, isRightToLeft } from './textRows';

const loadRows = async (blocks) => createTextRows(await (await createTestText(blocks)).loadChunk(0));

it.each([
  ['code', '  if (a)\n\n    b();'],
  ['paragraph', '我有3本书。late—too late'],
])('reproduces the exact text of a %s block from its spans', async (kind, text) => {
  const [, row] = await loadRows(['First.', { kind, text }]);
  expect(
    getRowIndentation(row) +
      getRowWords(row)
        .map((word) => word.text + word.space)
        .join(''),
  ).toBe(text);
});

it('leaves out running headers', async () => {
  const rows = await loadRows([{ kind: 'runningHeader', text: 'Tide Tables' }, 'The tide.']);
  expect(rows).toMatchObject([{ firstWordIndex: 2, lastWordIndex: 3 }]);
});

it('takes the direction from the first letter', () => {
  expect(['1. «كتاب» book', 'Book كتاب', 'שלום', '123'].map(isRightToLeft)).toEqual([true, false, true, false]);
});

it('recognises list items that bring their own marker', () => {
  const kinds = ['3. Trim', '● Trim', '(b) Trim', 'A trim', '3.5 knots'].map(getListMarkerKind);
  expect(kinds).toEqual(['literal', 'bullet', 'literal', null, null]);
});

it('paints later marks over earlier ones, and spaces only inside a mark', () => {
  const marks = [
    { kind: 'yellow', firstWordIndex: 5, lastWordIndex: 12 },
    { kind: 'spokenWord', firstWordIndex: 11, lastWordIndex: 11 },
  ];
  expect(paintWords({ firstWordIndex: 10, lastWordIndex: 13 }, marks)).toEqual({
    wordKinds: ['yellow', 'spokenWord', 'yellow', undefined],
    spaceKinds: ['yellow', 'yellow', undefined, undefined],
  });
});
