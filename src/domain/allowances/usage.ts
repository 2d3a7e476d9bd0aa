import { z } from 'zod';
import { getDayNumber, localDateSchema, type LocalDate } from '../localDate';
import { REWARD_KINDS, REWARD_RULES } from './limits';

/** Two time zones are at most this many calendar days apart. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

/** The playing time used on one date, in seconds with their fractions. */
export const timeUsageSchema = z.object({
  date: localDateSchema,
  speedSeconds: z.number().min(0),
  ttsSeconds: z.number().min(0),
});

export type TimeUsage = z.infer<typeof timeUsageSchema>;

export const NO_TIME_USAGE: TimeUsage = { date: '1970-01-01', speedSeconds: 0, ttsSeconds: 0 };

/** Only a later date resets the usage, so setting the clock back or travelling west refills nothing. */
export function advanceTimeUsage(usage: TimeUsage, today: LocalDate): TimeUsage {
  return today > usage.date ? { ...NO_TIME_USAGE, date: today } : usage;
}

/**
 * A clock that was wrongly set far ahead leaves a date that would block every reset until then. Once the server shows
 * that the date is impossible, the usage moves to `today`, without a refill.
 */
export function repairTimeUsage(usage: TimeUsage, today: LocalDate, serverDate: LocalDate): TimeUsage {
  const isImpossible = getDayNumber(usage.date) - getDayNumber(serverDate) > MAX_ZONE_DIFFERENCE_DAYS;
  return isImpossible && today === serverDate ? { ...usage, date: today } : usage;
}

/** The server's counters and grants as last received. Its times are on the device's clock. */
export const serverUsageSchema = z.object({
  /** The device's date on receipt. */
  date: localDateSchema,
  resetsAt: z.number(),
  usedToday: z.object({ aiMessages: z.int(), aiSummaries: z.int(), articleImports: z.int() }),
  lifetimeImports: z.int(),
  granted: z.partialRecord(z.enum(REWARD_KINDS), z.int()),
  adFreeUntil: z.number(),
  isRewardCapReached: z.boolean(),
});

export type ServerUsage = z.infer<typeof serverUsageSchema>;

export const NO_SERVER_USAGE: ServerUsage = {
  date: NO_TIME_USAGE.date,
  resetsAt: 0,
  usedToday: { aiMessages: 0, aiSummaries: 0, articleImports: 0 },
  lifetimeImports: 0,
  granted: {},
  adFreeUntil: 0,
  isRewardCapReached: false,
};

/** Drops the daily counters and grants once their day has ended, so that midnight also passes offline. */
export function advanceServerUsage(usage: ServerUsage, today: LocalDate, now: number): ServerUsage {
  if (today <= usage.date && now < usage.resetsAt) return usage;
  const permanentKinds = REWARD_KINDS.filter((kind) => REWARD_RULES[kind].isPermanent);
  return {
    ...usage,
    usedToday: NO_SERVER_USAGE.usedToday,
    granted: Object.fromEntries(permanentKinds.map((kind) => [kind, usage.granted[kind] ?? 0])),
    isRewardCapReached: false,
  };
}
