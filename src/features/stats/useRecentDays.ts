import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { addDays, type LocalDate } from '../../domain/localDate';
import { computeDayTotals, type DayTotals } from '../../domain/stats/dayTotals';
import { useToday } from '../../stores/currentTime';
import { readingSessions } from '../../stores/stats';

const DAY_COUNT = 7;

export interface Day {
  date: LocalDate;
  totals: DayTotals;
}

/** The last seven days, oldest first and ending with today. */
export function useRecentDays(): Day[] {
  const today = useToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index + 1 - DAY_COUNT));
  const selectGroups = useShallow((groupKeys: LocalDate[]) => groupKeys.map((date) => readingSessions.getGroup(date)));
  const groups = useSyncExternalStore(readingSessions.subscribe, () => selectGroups(dates));
  return dates.map((date, index) => ({ date, totals: computeDayTotals(groups[index]!) }));
}
