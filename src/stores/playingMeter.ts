import type { TimeAllowanceKind } from '../domain/allowances/limits';
import { SAVE_INTERVAL_MS } from '../domain/stats/ActivityTracker';
import { getServices } from '../services/Services';
import { getAllowance } from './allowances';
import { getTimeUsage, saveTimeUsage, setUsedSeconds } from './timeUsage';
import { reportError } from './toasts';

/** A longer gap between ticks means that the process was suspended, and nothing was playing. */
const MAX_TICK_GAP_MS = 60_000;

export interface PlayingMeter {
  /** Call it from playback events, because timers stop in the Android background. */
  tick(): void;
  stop(): void;
}

/**
 * Charges playing time to an allowance until `stop`. When the allowance reaches zero, the meter stops and calls
 * `onExhausted`, never before this function has returned.
 */
export function startPlayingMeter(kind: TimeAllowanceKind, onExhausted: () => void): PlayingMeter {
  const { clock } = getServices();
  let chargedAt = clock.getMonotonicTime();
  let savedAt = chargedAt;
  let dueAt = chargedAt;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = true;

  function chargeElapsedTime(): void {
    const now = clock.getMonotonicTime();
    const usedSeconds = getTimeUsage()[kind];
    const chargedSeconds = Math.round(usedSeconds * 1000 + Math.min(now - chargedAt, MAX_TICK_GAP_MS)) / 1000;
    chargedAt = now;
    // A late tick charges nothing past the limit, so a reward that follows is worth its full amount.
    setUsedSeconds(kind, Math.max(usedSeconds, Math.min(chargedSeconds, getAllowance(kind).limit)));
  }

  /** Limits are whole seconds, so a tick on each whole second of usage lands on zero. */
  function scheduleTick(): void {
    const delayMs = getAllowance(kind).remaining === 0 ? 0 : 1000 - (Math.round(getTimeUsage()[kind] * 1000) % 1000);
    dueAt = chargedAt + delayMs;
    clearTimeout(timer);
    timer = setTimeout(updateMeter, delayMs);
  }

  function saveUsage(): void {
    savedAt = chargedAt;
    saveTimeUsage().catch(reportError);
  }

  function finishMeter(): void {
    isRunning = false;
    clearTimeout(timer);
    saveUsage();
  }

  function updateMeter(): void {
    chargeElapsedTime();
    if (getAllowance(kind).remaining === 0) {
      finishMeter();
      onExhausted();
      return;
    }
    if (chargedAt - savedAt >= SAVE_INTERVAL_MS) saveUsage();
    scheduleTick();
  }

  scheduleTick();
  return {
    tick() {
      if (isRunning && clock.getMonotonicTime() >= dueAt) updateMeter();
    },
    stop() {
      if (!isRunning) return;
      chargeElapsedTime();
      finishMeter();
    },
  };
}
