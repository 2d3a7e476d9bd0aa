import type { ReadingMode, ReadingSessionRecord } from './records';

/** Outside the page view, this many words count as a page. */
const WORDS_PER_PAGE = 250;

export interface DayTotals {
  seconds: number;
  secondsByMode: Record<ReadingMode, number>;
  /** Whole minutes. */
  minutes: number;
  words: number;
  pages: number;
}

/**
 * Time that two devices recorded at once counts once. A device never records overlapping time itself, so its own
 * sessions count in full even when its clock was set back between them.
 */
function sumSecondsByMode(sessions: readonly ReadingSessionRecord[]): Record<ReadingMode, number> {
  const secondsByMode = { pdf: 0, speed: 0, listen: 0 };
  const latestEndByDevice = new Map<string, number>();
  for (const session of [...sessions].sort((first, second) => first.startedAt - second.startedAt)) {
    let coveredUntil = session.startedAt;
    for (const [deviceId, endedAt] of latestEndByDevice) {
      if (deviceId !== session.deviceId) coveredUntil = Math.max(coveredUntil, Math.min(endedAt, session.endedAt));
    }
    const overlapSeconds = Math.round((coveredUntil - session.startedAt) / 1000);
    secondsByMode[session.mode] += Math.max(0, session.seconds - overlapSeconds);
    latestEndByDevice.set(session.deviceId, Math.max(session.endedAt, latestEndByDevice.get(session.deviceId) ?? 0));
  }
  return secondsByMode;
}

/** Sums the sessions of one date. A page, and its words, count once however often it is read. */
export function computeDayTotals(sessions: readonly ReadingSessionRecord[]): DayTotals {
  const wordCountByPage = new Map<string, number>();
  let wordsOutsidePages = 0;
  for (const { documentId, pages, words } of sessions) {
    wordsOutsidePages += words;
    for (const { page, wordCount } of pages) {
      const key = `${documentId}:${page}`;
      wordCountByPage.set(key, Math.max(wordCount, wordCountByPage.get(key) ?? 0));
    }
  }
  const secondsByMode = sumSecondsByMode(sessions);
  const seconds = secondsByMode.pdf + secondsByMode.speed + secondsByMode.listen;
  return {
    seconds,
    secondsByMode,
    minutes: Math.floor(seconds / 60),
    words: [...wordCountByPage.values()].reduce((sum, wordCount) => sum + wordCount, wordsOutsidePages),
    pages: wordCountByPage.size + Math.floor(wordsOutsidePages / WORDS_PER_PAGE),
  };
}
