import { computeStreak } from './streak';

it.each([
  ['no days', [], 0, 0],
  ['a run that ends today', ['2026-03-09', '2026-03-10'], 2, 2],
  ['a run that ends yesterday', ['2026-03-08', '2026-03-09'], 2, 2],
  ['a missed day', ['2026-03-07', '2026-03-08'], 0, 2],
  ['a longer, earlier run in any order', ['2026-03-10', '2026-03-01', '2026-02-27', '2026-02-28'], 1, 3],
  ['a run that reaches tomorrow after travel west', ['2026-03-10', '2026-03-11'], 2, 2],
  ['a day from a clock that was far ahead', ['2027-03-10'], 0, 1],
])('computes the streak for %s', (_name, dates, current, longest) => {
  expect(computeStreak(dates, '2026-03-10')).toEqual({ current, longest });
});
