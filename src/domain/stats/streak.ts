import { getDayNumber, type LocalDate } from '../localDate';

export interface Streak {
  current: number;
  longest: number;
}

/** Today breaks a streak only once it has ended. */
export function computeStreak(qualifiedDates: readonly LocalDate[], today: LocalDate): Streak {
  const dayNumbers = new Set(qualifiedDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  const streak = { current: 0, longest: 0 };
  for (const firstDay of dayNumbers) {
    if (dayNumbers.has(firstDay - 1)) continue;
    let lastDay = firstDay;
    while (dayNumbers.has(lastDay + 1)) lastDay += 1;
    const dayCount = lastDay - firstDay + 1;
    streak.longest = Math.max(streak.longest, dayCount);
    // After travel to the west, a qualified date can be tomorrow's.
    const isCurrent = lastDay >= todayNumber - 1 && firstDay <= todayNumber + 1;
    if (isCurrent) streak.current = Math.max(streak.current, dayCount);
  }
  return streak;
}
