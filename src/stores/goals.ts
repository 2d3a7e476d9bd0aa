import { useMemo } from 'react';
import { addDays, getLocalDate, type LocalDate } from '../domain/localDate';
import { computeDayTotals } from '../domain/stats/dayTotals';
import { isGoalMet, selectActiveGoals, type GoalTarget } from '../domain/stats/goals';
import { getSessionDate, type GoalRecord } from '../domain/stats/records';
import { computeStreak, type Streak } from '../domain/stats/streak';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';
import { getAllowance, useAllowance } from './allowances';
import { getToday, useToday } from './currentTime';
import { getCorrectedTime } from './device';
import { goals, readingSessions, streakDays } from './stats';
import { reportError } from './toasts';

/** Sessions from another device can complete a goal this many days later. */
const MAX_LATE_QUALIFICATION_DAYS = 7;

export function getActiveGoals(): GoalRecord[] {
  return selectActiveGoals(goals.getAll(), getAllowance('goals').limit);
}

export function useActiveGoals(): GoalRecord[] {
  return selectActiveGoals(goals.useAll(), useAllowance('goals').limit);
}

/** The caller checks the goal limit first, with `runWithAllowance`. */
export function addGoal(target: GoalTarget): Promise<void> {
  return goals.save({ id: createId(), ...target, active: true, createdAt: getCorrectedTime() });
}

/** Includes the goals that are marked active but exceed the limit, so that none of them takes the free slot. */
export async function pauseAllGoals(): Promise<void> {
  await Promise.all(goals.getAll().map((goal) => goals.update(goal.id, { active: false })));
}

export function getStreak(): Streak {
  return computeStreak(
    streakDays.getAll().map((day) => day.id),
    getToday(),
  );
}

export function useStreak(): Streak {
  const days = streakDays.useAll();
  const today = useToday();
  return useMemo(
    () =>
      computeStreak(
        days.map((day) => day.id),
        today,
      ),
    [days, today],
  );
}

/** Records the date as qualified when its reading meets a goal. The record is never removed. */
function qualifyDate(date: LocalDate): void {
  const today = getToday();
  if (streakDays.get(date) || date < addDays(today, -MAX_LATE_QUALIFICATION_DAYS)) return;
  const timeZone = getServices().clock.getTimeZone();
  const totals = computeDayTotals(readingSessions.getGroup(date));
  // A goal that was created or lowered after a day had ended does not qualify that day.
  const applicableGoals = getActiveGoals().filter(
    (goal) => date >= today || getLocalDate(goal.updatedAt, timeZone) <= date,
  );
  if (applicableGoals.some((goal) => isGoalMet(goal, totals))) streakDays.save({ id: date }).catch(reportError);
}

/** Qualifies days as sessions and goals change, here or through sync. Returns the function that stops it. */
export function startStreakUpdates(): () => void {
  const stopFunctions = [
    goals.subscribe(() => qualifyDate(getToday())),
    readingSessions.subscribe((ids) => new Set(ids.map(getSessionDate)).forEach(qualifyDate)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
