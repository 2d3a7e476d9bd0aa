import { computeDayTotals } from './dayTotals';

function createSession(deviceId, mode, startSeconds, seconds) {
  const times = { startedAt: startSeconds * 1000, endedAt: (startSeconds + seconds) * 1000 };
  return { deviceId, mode, seconds, ...times, documentId: 'book', words: 0, pages: [] };
}

it('counts the time that two devices share once', () => {
  const totals = computeDayTotals([createSession('tablet', 'pdf', 200, 400), createSession('phone', 'listen', 0, 300)]);
  expect(totals.secondsByMode).toEqual({ listen: 300, pdf: 300, speed: 0 });
});

it('adds nothing for a session inside another device’s session', () => {
  const totals = computeDayTotals([createSession('phone', 'listen', 0, 600), createSession('tablet', 'pdf', 100, 50)]);
  expect(totals.seconds).toBe(600);
});

it('counts a page of each document once', () => {
  const session = { ...createSession('phone', 'pdf', 0, 10), pages: [{ page: 4, wordCount: 300 }] };
  const totals = computeDayTotals([session, session, { ...session, documentId: 'other' }]);
  expect(totals).toMatchObject({ pages: 2, words: 600 });
});

it('counts 250 words outside the page view as a page, across sessions', () => {
  const session = { ...createSession('phone', 'speed', 0, 60), words: 370 };
  expect(computeDayTotals([session, session]).pages).toBe(2);
});
