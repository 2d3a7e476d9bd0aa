import { clampNumber } from '../numbers';

/** A smaller change of the offset is noise in the measurement, and the server accepts a time this far ahead. */
export const CLOCK_TOLERANCE_MS = 5000;

export interface ClockSample {
  /** By the device's clock. */
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

/** The server's time minus the device's. `offset` is kept while the sample allows it, so a slow reply changes nothing. */
export function computeClockOffset(offset: number, { sentAt, receivedAt, serverTime }: ClockSample): number {
  const isConsistent = sentAt + offset <= serverTime && serverTime <= receivedAt + offset;
  return isConsistent ? offset : Math.round(serverTime - (sentAt + receivedAt) / 2);
}

/**
 * The `updatedAt` of an unsent write, once the offset is found to have been wrong by `offsetChange`. The result is
 * not in the future. Nor does it move to before `lastContactAt`, where it could lose to the version that it replaced.
 */
export function correctWriteTime(updatedAt: number, offsetChange: number, lastContactAt: number, now: number): number {
  return clampNumber(updatedAt + offsetChange, Math.min(updatedAt, lastContactAt + 1, now), now);
}
