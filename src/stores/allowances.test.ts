import { createAllowanceStatus } from '../../test/allowanceStatus';
import { installTestServices, restartStores } from '../../test/testServices';
import { getAdFreeMinutes, getAllowance, startAllowanceWrite } from './allowances';
import { getTier, setEntitlement } from './entitlement';
import { startPlayingMeter } from './playingMeter';

const PREMIUM = { tier: 'premium', validUntil: '2026-03-10T13:00:00Z', source: 'apple' };

let timeZone;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-10T12:00Z') });
  timeZone = 'UTC';
  await installTestServices({
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now(), getTimeZone: () => timeZone },
  });
});

async function playFor(seconds) {
  const meter = startPlayingMeter('speedSeconds', jest.fn());
  jest.advanceTimersByTime(seconds * 1000);
  meter.stop();
  await jest.advanceTimersByTimeAsync(0);
}

function receiveStatus(overrides) {
  return startAllowanceWrite()(createAllowanceStatus(overrides));
}

function setTime(time) {
  jest.setSystemTime(Date.parse(time));
}

function getRemaining(kind = 'speedSeconds') {
  return getAllowance(kind).remaining;
}

describe('the playing meter', () => {
  it('ends at exactly zero', async () => {
    await playFor(294.7);
    const onExhausted = jest.fn();
    startPlayingMeter('speedSeconds', onExhausted);
    jest.advanceTimersByTime(5299);
    expect(onExhausted).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onExhausted).toHaveBeenCalledTimes(1);
    expect(getAllowance('speedSeconds')).toEqual({ limit: 300, used: 300, remaining: 0 });
  });

  it('charges only playing time, fractions included', async () => {
    for (let play = 0; play < 10; play += 1) {
      await playFor(0.4);
      jest.advanceTimersByTime(30_000);
    }
    expect(getRemaining()).toBe(296);
  });

  it('runs on events without timers, and charges nothing past the limit', async () => {
    const onExhausted = jest.fn();
    const stoppedTimers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(undefined);
    const meter = startPlayingMeter('ttsSeconds', onExhausted);
    for (let event = 0; event < 60; event += 1) {
      jest.advanceTimersByTime(35_000);
      meter.tick();
    }
    stoppedTimers.mockRestore();
    await jest.advanceTimersByTimeAsync(0);
    expect(onExhausted).toHaveBeenCalledTimes(1);
    expect(getAllowance('ttsSeconds').used).toBe(1800);
  });

  it('charges at most a minute for a suspended process', async () => {
    const meter = startPlayingMeter('ttsSeconds', jest.fn());
    jest.clearAllTimers();
    jest.advanceTimersByTime(3_600_000);
    meter.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(getAllowance('ttsSeconds').used).toBe(60);
  });

  it('stores the usage every five seconds', async () => {
    startPlayingMeter('speedSeconds', jest.fn());
    await jest.advanceTimersByTimeAsync(20_000);
    jest.clearAllTimers();
    await restartStores();
    expect(getRemaining()).toBe(280);
  });
});

describe('the day', () => {
  it('refills at midnight in the middle of playback', async () => {
    setTime('2026-03-10T23:56:00.500Z');
    await playFor(299);
    expect(getRemaining()).toBe(240);
  });

  it('is not refilled by setting the clock back', async () => {
    await playFor(300);
    setTime('2026-03-09T12:00Z');
    expect(getRemaining()).toBe(0);
  });

  it('is refilled once when travel repeats a midnight', async () => {
    timeZone = 'Pacific/Auckland';
    await playFor(300);
    timeZone = 'UTC';
    setTime('2026-03-11T00:01Z');
    expect(getRemaining()).toBe(0);
  });

  it('recovers from a clock that was a year ahead, without a refill', async () => {
    setTime('2027-03-10T12:00Z');
    await playFor(300);
    setTime('2026-03-10T12:00Z');
    await receiveStatus();
    expect(getRemaining()).toBe(0);
    setTime('2026-03-11T00:00Z');
    expect(getRemaining()).toBe(300);
  });
});

describe('the server’s status', () => {
  it('loses only its daily parts at an offline midnight', async () => {
    await receiveStatus({
      usedToday: { aiMessages: 1 },
      lifetimeImports: 2,
      granted: { speedMinutes: 10, speedBooks: 1 },
    });
    const kinds = ['aiMessages', 'articleImports', 'speedSeconds', 'speedBooks'];
    expect(kinds.map((kind) => getRemaining(kind))).toEqual([0, 0, 900, 6]);
    setTime('2026-03-11T00:00Z');
    expect(kinds.map((kind) => getRemaining(kind))).toEqual([1, 0, 300, 6]);
  });

  it('gives the full ad-free time when the device’s clock is an hour fast', async () => {
    await receiveStatus({ serverTime: '2026-03-10T11:00:00Z', adFreeUntil: '2026-03-10T11:30:00Z' });
    expect(getAdFreeMinutes()).toBe(30);
  });

  it('does not undo a purchase when an earlier request is answered late', async () => {
    const writeAllowances = startAllowanceWrite();
    await setEntitlement(PREMIUM);
    await writeAllowances(createAllowanceStatus());
    expect(getTier()).toBe('premium');
  });

  it('keeps Premium offline until validUntil', async () => {
    await receiveStatus({ entitlement: PREMIUM });
    await restartStores();
    expect(getRemaining()).toBe(43_200);
    setTime(PREMIUM.validUntil);
    expect(getRemaining()).toBe(300);
  });
});
