import { stackLines } from '../../test/pdf';
import { extractPages } from '../../test/pdf/extractGeneratedPdf';

const reverseText = (text) => [...text].reverse().join('');
const alignRight = (visualText, right, y) => ({
  text: visualText,
  x: right - 5.5 * visualText.length,
  y,
  font: 'unicode',
});

it.each([
  ['ligatures', ['The ﬁrst oﬃce ﬂag'], 'The first office flag'],
  ['Chinese lines without a space', ['我有3本书，它们都放', '在桌子上。'], '我有3本书，它们都放在桌子上。'],
  ['Kangxi radicals as ideographs', ['⼀⽇'], '一日'],
  ['Korean lines with a space', ['모든 인간은 태어날', '때부터 자유롭다.'], '모든 인간은 태어날 때부터 자유롭다.'],
  ['a Korean word that a line end divides', ['우리는 작은 항구', '에서 만났다.'], '우리는 작은 항구에서 만났다.'],
])('reads %s', async (_, lines, expectedText) => {
  const { flow } = await extractPages(stackLines(lines, { font: 'unicode' }));
  expect(flow).toEqual([expectedText]);
});

it('reads vertical Japanese from the right column to the left', async () => {
  const { flow, text } = await extractPages([
    { text: 'へ向かった。', x: 330, y: 90, font: 'vertical' },
    { text: '船は夜明け前に港を出て北', x: 348, y: 90, font: 'vertical' },
  ]);

  expect(flow).toEqual(['船は夜明け前に港を出て北へ向かった。']);
  const [firstBox] = await text.loadPageBoxes(1);
  expect(firstBox).toMatchObject({ left: expect.closeTo(342 / 420, 1), top: expect.closeTo(90 / 595, 2) });
});

it('reads Hebrew in logical order, with its numbers and Latin words left to right', async () => {
  const visualText = `.${reverseText('בבוקר')} New York ${reverseText('אל')} 12 ${reverseText('הספינה יצאה ביום')}`;
  const { flow } = await extractPages([alignRight(visualText, 370, 100)]);
  expect(flow).toEqual(['הספינה יצאה ביום 12 אל New York בבוקר.']);
});

it('reads Arabic presentation forms as letters, in logical order', async () => {
  const { flow } = await extractPages([alignRight(reverseText('ﻛﺘﺎﺏ ﺍﻟﺴﻼﻡ'), 370, 100)]);
  expect(flow).toEqual(['كتاب السلام']);
});

it('reads the right column of a right-to-left page first', async () => {
  const layOutColumn = (texts, right) =>
    texts.map((text, index) => alignRight(reverseText(text), right, 100 + 14 * index));
  const first = ['הטור הימני מתחיל כאן וממשיך', 'אל השורה השנייה שלו ואחר', 'כך מסתיים.'];
  const second = ['הטור השמאלי בא אחריו וגם', 'הוא נמשך שלוש שורות עד', 'סוף העמוד.'];

  const { flow } = await extractPages([...layOutColumn(second, 195), ...layOutColumn(first, 380)]);

  expect(flow).toEqual([first.join(' '), second.join(' ')]);
});
