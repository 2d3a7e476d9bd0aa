import { getSessionDate, goalSchema, readingSessionSchema, streakDaySchema } from '../domain/stats/records';
import { createCollection } from './storage/createCollection';

export const goals = createCollection('goal', goalSchema);

/** Grouped by date, so that reading a week's sessions does not depend on the length of the history. */
export const readingSessions = createCollection('readingSession', readingSessionSchema, {
  getGroupKey: (session) => session.date,
  getGroupKeyFromId: getSessionDate,
});

export const streakDays = createCollection('streakDay', streakDaySchema);
