import cases from '../../../server/internal/allowance/testdata/cases.json';
import { computeAllowance, computeRewardAmount, countRewardsNeeded } from './limits';

it.each(cases.limits)('$name', ({ kind, tier, used, granted, expectedLimit, expectedRemaining }) => {
  expect(computeAllowance(kind, tier, used, granted)).toEqual({
    limit: expectedLimit ?? Infinity,
    used,
    remaining: expectedRemaining ?? Infinity,
  });
});

it.each(cases.rewards)('$kind at streak $streak is $expectedAmount', ({ kind, streak, expectedAmount }) => {
  expect(computeRewardAmount(kind, streak)).toBe(expectedAmount);
});

it.each([
  [4, 0],
  [5, 1],
  [8, 4],
])('with %i speed books on Standard, another needs %i rewards', (used, expected) => {
  expect(countRewardsNeeded(computeAllowance('speedBooks', 'standard', used, {}), 'speedBooks', 0)).toBe(expected);
});
