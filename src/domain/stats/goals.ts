import { formatCount } from '../formatting';
import type { DayTotals } from './dayTotals';
import type { GoalRecord, GoalType } from './records';

export type GoalTarget = Pick<GoalRecord, 'type' | 'target'>;

export const GOAL_UNITS: Record<GoalType, string> = { minutesPerDay: 'minute', pagesPerDay: 'page' };

/** `20 minutes a day` */
export function describeGoal({ type, target }: GoalTarget): string {
  return `${formatCount(target, GOAL_UNITS[type])} a day`;
}

/** The day's reading in the goal's unit. */
export function getGoalProgress({ type }: GoalTarget, totals: DayTotals): number {
  return type === 'minutesPerDay' ? totals.minutes : totals.pages;
}

export function isGoalMet(goal: GoalTarget, totals: DayTotals): boolean {
  return getGoalProgress(goal, totals) >= goal.target;
}

/** Oldest first, and in the same order on every device. */
export function sortGoals(goals: readonly GoalRecord[]): GoalRecord[] {
  return [...goals].sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}

/** The goals that count. When more are active than `limit` allows, as after Premium ends, the oldest ones do. */
export function selectActiveGoals(goals: readonly GoalRecord[], limit: number): GoalRecord[] {
  return sortGoals(goals.filter((goal) => goal.active)).slice(0, limit);
}

/** The goal that is nearest to being met. */
export function findNearestGoal(goals: readonly GoalRecord[], totals: DayTotals): GoalRecord | undefined {
  const getFraction = (goal: GoalRecord): number => getGoalProgress(goal, totals) / goal.target;
  return [...goals].sort((first, second) => getFraction(second) - getFraction(first))[0];
}
