import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin; setting the device's clock does not move it. */
  getMonotonicTime(): number;
  /** The IANA name of the device's time zone. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
