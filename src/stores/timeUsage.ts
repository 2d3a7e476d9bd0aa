import { createStore } from 'zustand';
import type { TimeAllowanceKind } from '../domain/allowances/limits';
import {
  NO_TIME_USAGE,
  advanceTimeUsage,
  repairTimeUsage,
  timeUsageSchema,
  type TimeUsage,
} from '../domain/allowances/usage';
import type { LocalDate } from '../domain/localDate';
import { getToday } from './currentTime';
import { createLocalValue } from './storage/createLocalValue';

const storedUsage = createLocalValue('timeUsage', timeUsageSchema, NO_TIME_USAGE);

/** Usage changes every second during playback, and is stored less often. */
const unsaved = createStore<{ usage: TimeUsage | null }>(() => ({ usage: null }));

/** Today's speed-reading and listening time. Its date never decreases. */
export function getTimeUsage(): TimeUsage {
  return advanceTimeUsage(unsaved.getState().usage ?? storedUsage.get(), getToday());
}

export function subscribeToTimeUsage(listener: () => void): () => void {
  return unsaved.subscribe(listener);
}

export function setUsedSeconds(kind: TimeAllowanceKind, seconds: number): void {
  unsaved.setState({ usage: { ...getTimeUsage(), [kind]: seconds } });
}

/** When storing fails, the usage stays in memory and still counts. */
export async function saveTimeUsage(): Promise<void> {
  const { usage } = unsaved.getState();
  if (!usage) return;
  await storedUsage.set(usage);
  if (unsaved.getState().usage === usage) unsaved.setState({ usage: null });
}

export async function repairUsageDate(serverDate: LocalDate): Promise<void> {
  const usage = getTimeUsage();
  const repairedUsage = repairTimeUsage(usage, getToday(), serverDate);
  if (repairedUsage === usage) return;
  unsaved.setState({ usage: repairedUsage });
  await saveTimeUsage();
}
