import { addDays, getLocalDate, splitAtMidnight } from './localDate';

it('gives the date in the requested time zone', () => {
  const time = Date.parse('2026-03-11T01:00Z');
  expect([getLocalDate(time, 'America/Sao_Paulo'), getLocalDate(time, 'Asia/Tokyo')]).toEqual([
    '2026-03-10',
    '2026-03-11',
  ]);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

it('splits at a midnight that a clock change skips', () => {
  const transition = Date.parse('2026-09-06T04:00Z');
  expect(splitAtMidnight(transition - 2000, transition + 3000, 'America/Santiago')).toEqual([
    { date: '2026-09-05', startTime: transition - 2000, endTime: transition },
    { date: '2026-09-06', startTime: transition, endTime: transition + 3000 },
  ]);
});
