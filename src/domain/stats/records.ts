import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../localDate';
import { syncedRecordSchema, timestampSchema } from '../records';

/** `pdf` is reading by eye, in the page view or the text view. */
export const READING_MODES = ['pdf', 'speed', 'listen'] as const;

export type ReadingMode = (typeof READING_MODES)[number];

/** A session's id starts with its date, so that one date's sessions can be found without parsing the others. */
export function getSessionDate(sessionId: string): LocalDate {
  return sessionId.slice(0, 'YYYY-MM-DD'.length);
}

/** A stretch of reading in one mode, within one local date. Only the device that recorded it writes it. */
export const readingSessionSchema = syncedRecordSchema
  .extend({
    documentId: z.string(),
    mode: z.enum(READING_MODES),
    /** The local date when the reading happened. Travel does not change it. */
    date: localDateSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    /** Measured on a monotonic clock. */
    seconds: z.int().min(0),
    /** Words read outside the page view. */
    words: z.int().min(0),
    /** The pages read in the page view. */
    pages: z.array(z.object({ page: z.int().min(1), wordCount: z.int().min(0) })),
  })
  .refine(({ id, date }) => getSessionDate(id) === date, 'id must start with date');

export type ReadingSessionRecord = z.infer<typeof readingSessionSchema>;

export const GOAL_TYPES = ['minutesPerDay', 'pagesPerDay'] as const;

export type GoalType = (typeof GOAL_TYPES)[number];

export const MAX_GOAL_TARGETS: Record<GoalType, number> = { minutesPerDay: 720, pagesPerDay: 999 };

export const goalSchema = syncedRecordSchema.extend({
  type: z.enum(GOAL_TYPES),
  target: z.int().min(1),
  active: z.boolean(),
  createdAt: timestampSchema,
});

export type GoalRecord = z.infer<typeof goalSchema>;

/** A day on which a goal was met. Its id is the date, so two devices write the same record. */
export const streakDaySchema = syncedRecordSchema.extend({ id: localDateSchema });
