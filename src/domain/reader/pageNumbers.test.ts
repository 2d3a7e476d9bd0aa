import { parsePageNumber } from './pageNumbers';

it.each([
  [' 12 ', 12],
  ['1,204', 1204],
  ['١٢', 12],
  ['１２', 12],
  ['1.5', NaN],
  ['-3', NaN],
  ['1e2', NaN],
  ['', NaN],
])('reads %j as %d', (input, expected) => {
  expect(parsePageNumber(input)).toBe(expected);
});
