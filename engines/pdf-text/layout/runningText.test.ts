import { createSentences, stackLines, wrapText } from '../../../test/pdf';
import { createLayoutPage } from '../../../test/pdf/createLayoutPage';
import { findMargins } from './margins';
import { findRunningLines } from './runningText';

const layOutBody = (pageIndex, y = 100) => stackLines(wrapText(createSentences(6, 6 * pageIndex).join(' '), 60), { y });

/** The running text of each of `pageCount` pages. */
function findRunningTexts(pageCount, layOutPage) {
  const margins = Array.from({ length: pageCount }, (_, index) => findMargins(createLayoutPage(layOutPage(index))));
  return margins.map((page) => {
    const neighbors = margins.filter((other) => other !== page);
    return [...findRunningLines(page, neighbors, 11)].map(({ text }) => text);
  });
}

it('finds headers that alternate between left and right pages', () => {
  const titles = ['A. Keeper', 'Tide Tables'];
  expect(findRunningTexts(4, (index) => [{ text: titles[index % 2], x: 50, y: 40 }, ...layOutBody(index)])).toEqual([
    ['A. Keeper'],
    ['Tide Tables'],
    ['A. Keeper'],
    ['Tide Tables'],
  ]);
});

it('finds numbered headers whose title changes on every page', () => {
  const headers = ['12 anchor', 'buoy 13', '14 chart'];
  expect(findRunningTexts(3, (index) => [{ text: headers[index], x: 50, y: 40 }, ...layOutBody(index)]).flat()).toEqual(
    headers,
  );
});

it.each(['7', '- 7 -', 'xiv', 'Page 7 of 12', '7 | Tide Tables'])(
  'finds the page number %j on a single page',
  (text) => {
    expect(findRunningTexts(1, () => [...layOutBody(0), { text, x: 200, y: 565 }])).toEqual([[text]]);
  },
);

it('keeps a year that ends a single page', () => {
  expect(findRunningTexts(1, () => [...layOutBody(0), { text: '1984', x: 50, y: 550 }])).toEqual([[]]);
});

it('keeps numbered chapter headings at the top of every page', () => {
  const layOutPage = (index) => [{ text: `Chapter ${index + 1}`, x: 50, y: 60, fontSize: 18 }, ...layOutBody(index)];
  expect(findRunningTexts(4, layOutPage).flat()).toEqual([]);
});

it('keeps a paragraph that every page repeats', () => {
  expect(findRunningTexts(4, () => layOutBody(0, 50)).flat()).toEqual([]);
});

it('keeps the only line of each page', () => {
  expect(findRunningTexts(5, (index) => [{ text: `Card number ${index}`, x: 50, y: 60 }]).flat()).toEqual([]);
});

it('keeps a heading that opens two pages where other pages have body text', () => {
  const layOutPage = (index) =>
    index % 3 === 0
      ? [{ text: `Exercise ${index + 1}`, x: 50, y: 60, font: 'bold' }, ...layOutBody(index)]
      : layOutBody(index, 60);
  expect(findRunningTexts(6, layOutPage).flat()).toEqual([]);
});

it('finds a header that ends in an abbreviation', () => {
  const layOutPage = (index) => [{ text: 'Lee et al.', x: 50, y: 40 }, ...layOutBody(index)];
  expect(findRunningTexts(2, layOutPage)).toEqual([['Lee et al.'], ['Lee et al.']]);
});
