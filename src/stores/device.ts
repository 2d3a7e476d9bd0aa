import { z } from 'zod';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';
import { createLocalValue } from './storage/createLocalValue';

const deviceId = createLocalValue('deviceId', z.string(), '');

/** The server's time minus this device's, in milliseconds, as last measured. */
export const serverClockOffset = createLocalValue('serverClockOffset', z.int(), 0);

export async function ensureDeviceId(): Promise<void> {
  if (!deviceId.get()) await deviceId.set(createId());
}

export function getDeviceId(): string {
  return deviceId.get();
}

/** The device's estimate of the server's time. */
export function getCorrectedTime(): number {
  return getServices().clock.getTime() + serverClockOffset.get();
}
