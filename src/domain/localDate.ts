import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

const DAY_MS = 24 * 60 * 60 * 1000;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The date at `time` in the IANA zone `timeZone`. */
export function getLocalDate(time: number, timeZone: string): LocalDate {
  let format = dateFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    dateFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Days since 1970-01-01. A date-only string parses as UTC, where no day is shortened by a clock change. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayNumber(date) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

export interface DatedInterval {
  date: LocalDate;
  startTime: number;
  endTime: number;
}

/** Splits an interval shorter than a day at local midnight. */
export function splitAtMidnight(startTime: number, endTime: number, timeZone: string): DatedInterval[] {
  const date = getLocalDate(startTime, timeZone);
  const endDate = getLocalDate(Math.max(startTime, endTime - 1), timeZone);
  if (date === endDate) return [{ date, startTime, endTime }];
  // A search is also correct in zones where a clock change skips 00:00.
  let before = startTime;
  let after = endTime;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (getLocalDate(middle, timeZone) === date) before = middle;
    else after = middle;
  }
  return [
    { date, startTime, endTime: after },
    { date: endDate, startTime: after, endTime },
  ];
}
