import { AppState } from 'react-native';
import { formatCount } from '../domain/formatting';
import { ActivityTracker, SAVE_INTERVAL_MS, type Activity, type SessionFields } from '../domain/stats/ActivityTracker';
import { computeDayTotals } from '../domain/stats/dayTotals';
import { GOAL_UNITS, isGoalMet } from '../domain/stats/goals';
import type { GoalRecord, ReadingMode } from '../domain/stats/records';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';
import { getActiveGoals, getStreak, useStreak } from './goals';
import { readingSessions } from './stats';
import { reportError, showToast } from './toasts';

export type { Activity };

const tracker = new ActivityTracker({
  get clock() {
    return getServices().clock;
  },
  createId,
  saveSession,
});

let stopWatching: (() => void) | null = null;

function announceGoal({ type, target }: GoalRecord): void {
  const { current } = getStreak();
  const streakText = current > 1 ? ` That’s a ${current}-day streak.` : '';
  showToast({ message: `Goal met: ${formatCount(target, GOAL_UNITS[type])} today.${streakText}` });
}

function saveSession(session: SessionFields): void {
  const previousTotals = computeDayTotals(readingSessions.getGroup(session.date));
  readingSessions.save(session).catch(reportError);
  const totals = computeDayTotals(readingSessions.getGroup(session.date));
  const metGoal = getActiveGoals().find((goal) => isGoalMet(goal, totals) && !isGoalMet(goal, previousTotals));
  if (metGoal) announceGoal(metGoal);
}

function startWatching(): () => void {
  tracker.setForeground(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => tracker.setForeground(state !== 'background'));
  const timer = setInterval(() => tracker.flushSession(), SAVE_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}

/** Records reading of a document until `stop`. Idle time, overlap with other modes and midnight are handled here. */
export function startActivity(documentId: string, mode: ReadingMode): Activity {
  stopWatching ??= startWatching();
  const activity = tracker.startActivity(documentId, mode);
  return {
    ...activity,
    stop() {
      activity.stop();
      if (tracker.hasActivities) return;
      stopWatching?.();
      stopWatching = null;
    },
  };
}

export function useCurrentStreak(): number {
  return useStreak().current;
}
