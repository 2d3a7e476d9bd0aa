import { computeClockOffset, correctWriteTime } from './clockCorrection';

describe('computeClockOffset', () => {
  it('measures from the middle of the request', () => {
    expect(computeClockOffset(0, { sentAt: 1000, receivedAt: 1200, serverTime: 5100 })).toBe(4000);
  });

  it('keeps an offset that a slow reply does not contradict', () => {
    expect(computeClockOffset(4000, { sentAt: 1000, receivedAt: 21_000, serverTime: 5100 })).toBe(4000);
  });
});

describe('correctWriteTime', () => {
  const [lastContactAt, now] = [1000, 2000];

  it.each([
    ['moves back a write from a fast clock', 5500, -4000, 1500],
    ['moves on a write from a slow clock', 500, 1000, 1500],
    ['stays after the last contact', 1500, -4000, 1001],
    ['stays out of the future', 1500, 4000, 2000],
  ])('%s', (_, updatedAt, offsetChange, expected) => {
    expect(correctWriteTime(updatedAt, offsetChange, lastContactAt, now)).toBe(expected);
  });
});
