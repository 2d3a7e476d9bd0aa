import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Hermes has no `crypto`, so the bytes come from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
