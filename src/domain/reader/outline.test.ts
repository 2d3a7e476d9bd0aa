import { createSectionFinder } from './outline';

it('finds the section of a page in an outline that is out of order', () => {
  const findSectionIndex = createSectionFinder([9, 3, 5].map((page) => ({ page, wordIndex: null })));
  expect([1, 3, 8, 20].map((page) => findSectionIndex({ page, wordIndex: null }))).toEqual([-1, 1, 2, 0]);
});

it('finds the section of a word in an article', () => {
  const findSectionIndex = createSectionFinder([0, 50].map((wordIndex) => ({ page: null, wordIndex })));
  expect([null, 49, 50].map((wordIndex) => findSectionIndex({ page: null, wordIndex }))).toEqual([0, 0, 1]);
});

it('finds no section in an empty outline', () => {
  expect(createSectionFinder([])({ page: 1, wordIndex: null })).toBe(-1);
});
