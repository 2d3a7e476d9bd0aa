import { AppState } from 'react-native';
import { installTestServices, restartStores } from '../../test/testServices';
import { computeDayTotals } from '../domain/stats/dayTotals';
import { startActivity } from './activity';
import { clearEntitlement, setEntitlement } from './entitlement';
import { addGoal, getActiveGoals, getStreak, startStreakUpdates } from './goals';
import { goals, readingSessions, streakDays } from './stats';
import { useToastStore } from './toasts';

const TODAY = '2026-03-10';

let timeZone;
let stopFunctions;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T12:00Z`) });
  timeZone = 'UTC';
  await installTestServices({
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now(), getTimeZone: () => timeZone },
  });
  stopFunctions = [startStreakUpdates()];
});

afterEach(() => stopFunctions.forEach((stop) => stop()));

function beginActivity(mode = 'pdf') {
  // A document id for each test keeps it from continuing the previous test's session.
  const activity = startActivity(expect.getState().currentTestName, mode);
  stopFunctions.push(activity.stop);
  return activity;
}

function advanceSeconds(seconds) {
  jest.advanceTimersByTime(seconds * 1000);
}

function readForMinutes(minutes) {
  const activity = beginActivity();
  for (let minute = 0; minute < minutes; minute += 1) {
    advanceSeconds(60);
    activity.noteInteraction();
  }
  activity.stop();
}

function getTotals(date = TODAY) {
  return computeDayTotals(readingSessions.getGroup(date));
}

function setAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

describe('sessions', () => {
  it('stops counting after three idle minutes, and resumes on an interaction', () => {
    const activity = beginActivity();
    advanceSeconds(3600);
    activity.noteInteraction();
    advanceSeconds(20);
    expect(getTotals().seconds).toBe(200);
  });

  it('loses at most five seconds in a crash', async () => {
    beginActivity();
    advanceSeconds(64);
    await restartStores();
    expect(getTotals().seconds).toBe(60);
  });

  it('adds to a stored date without losing its sessions or those of other dates', async () => {
    readForMinutes(1);
    advanceSeconds(24 * 3600);
    readForMinutes(2);
    await restartStores();
    advanceSeconds(3600);
    readForMinutes(3);
    expect(new Set(readingSessions.getAll().map(({ seconds }) => seconds))).toEqual(new Set([60, 120, 180]));
  });

  it('counts listening over an open page once, as listening', () => {
    const reader = beginActivity();
    advanceSeconds(10);
    const player = beginActivity('listen');
    reader.addWords(30);
    player.addWords(40);
    advanceSeconds(30);
    player.stop();
    advanceSeconds(10);
    expect(getTotals()).toMatchObject({ secondsByMode: { pdf: 20, listen: 30, speed: 0 }, words: 40 });
  });

  it('does not count a page that is open in the background', () => {
    beginActivity();
    advanceSeconds(7);
    setAppState('background');
    advanceSeconds(100);
    expect(getTotals().seconds).toBe(7);
  });

  it('records background listening from its events when timers have stopped', () => {
    const player = beginActivity('listen');
    setAppState('background');
    jest.clearAllTimers();
    for (let utterance = 0; utterance < 30; utterance += 1) {
      advanceSeconds(20);
      player.addWords(50);
    }
    expect(getTotals().seconds).toBe(600);
  });

  it('counts a page after five seconds', () => {
    const activity = beginActivity();
    activity.showPage(1, 100);
    advanceSeconds(4.9);
    activity.showPage(2, 200);
    advanceSeconds(5);
    activity.stop();
    expect(getTotals()).toMatchObject({ pages: 1, words: 200 });
  });

  it('takes a page’s word count when it arrives late', () => {
    const activity = beginActivity();
    activity.showPage(1, 0);
    advanceSeconds(8);
    activity.showPage(1, 320);
    advanceSeconds(2);
    expect(getTotals()).toMatchObject({ pages: 1, words: 320 });
  });

  it('caps words that scroll past at 1,000 a minute', () => {
    beginActivity().addWords(50_000);
    advanceSeconds(30);
    expect(getTotals().words).toBeLessThanOrEqual(500);
  });

  it('continues one session across short pauses', () => {
    for (let play = 0; play < 10; play += 1) {
      const player = beginActivity('speed');
      advanceSeconds(3.3);
      player.stop();
      advanceSeconds(10);
    }
    expect(readingSessions.getAll()).toMatchObject([{ seconds: 33 }]);
  });

  it('splits a session at midnight', () => {
    jest.setSystemTime(Date.parse(`${TODAY}T23:58:57Z`));
    readForMinutes(3);
    expect([getTotals().seconds, getTotals('2026-03-11').seconds]).toEqual([63, 117]);
  });

  it('loses no time when the clock is set back during a session', () => {
    const activity = beginActivity();
    advanceSeconds(122);
    jest.setSystemTime(Date.now() - 100_000);
    advanceSeconds(50);
    activity.stop();
    expect(getTotals().seconds).toBe(172);
  });

  it('keeps the stored date after travel from UTC−3 to UTC+9', async () => {
    timeZone = 'America/Sao_Paulo';
    jest.setSystemTime(Date.parse(`${TODAY}T22:00-03:00`));
    readForMinutes(10);
    timeZone = 'Asia/Tokyo';
    await restartStores();
    expect([getTotals().minutes, getTotals('2026-03-11').minutes]).toEqual([10, 0]);
  });
});

describe('goals and streaks', () => {
  beforeEach(() => addGoal({ type: 'minutesPerDay', target: 10 }));

  it('counts three days across the Berlin clock change', () => {
    timeZone = 'Europe/Berlin';
    for (const time of ['2026-03-28T23:45+01:00', '2026-03-29T23:45+02:00', '2026-03-30T00:05+02:00']) {
      jest.setSystemTime(Date.parse(time));
      readForMinutes(10);
    }
    expect(getStreak()).toEqual({ current: 3, longest: 3 });
  });

  it('acknowledges a goal once, when it is met', () => {
    const messages = [];
    stopFunctions.push(useToastStore.subscribe(({ toast }) => messages.push(toast.message)));
    readForMinutes(12);
    expect(messages).toEqual(['Goal met: 10 minutes today.']);
  });

  it('keeps a qualified day when the goal is deleted', async () => {
    readForMinutes(10);
    await goals.remove(goals.getAll()[0].id);
    expect(getStreak().current).toBe(1);
  });

  it('qualifies today, but not yesterday, when the goal is lowered', async () => {
    readForMinutes(5);
    advanceSeconds(24 * 3600);
    readForMinutes(5);
    await goals.update(goals.getAll()[0].id, { target: 5 });
    await readingSessions.table.putRows(readingSessions.getGroup(TODAY));
    expect(streakDays.getAll().map(({ id }) => id)).toEqual(['2026-03-11']);
  });

  it('qualifies yesterday when another device’s session completes it', async () => {
    readForMinutes(5);
    const [session] = readingSessions.getAll();
    advanceSeconds(24 * 3600);
    const times = { startedAt: session.endedAt, endedAt: session.endedAt + 300_000 };
    await readingSessions.table.putRows([{ ...session, ...times, id: `${TODAY}_synced`, deviceId: 'tablet' }]);
    expect(streakDays.getAll().map(({ id }) => id)).toEqual([TODAY]);
  });

  it('does not count a paused goal', async () => {
    await goals.update(goals.getAll()[0].id, { active: false });
    readForMinutes(10);
    expect(getStreak().current).toBe(0);
  });

  it('keeps every goal, with the oldest active, when Premium ends', async () => {
    await setEntitlement({ tier: 'premium', validUntil: '2026-04-01T00:00:00Z', source: 'apple' });
    advanceSeconds(1);
    await addGoal({ type: 'pagesPerDay', target: 1 });
    expect(getActiveGoals()).toHaveLength(2);
    await clearEntitlement();
    expect(goals.getAll()).toHaveLength(2);
    expect(getActiveGoals()).toMatchObject([{ type: 'minutesPerDay' }]);
  });
});
