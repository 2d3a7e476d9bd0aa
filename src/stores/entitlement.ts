import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import type { Tier } from '../domain/allowances/limits';
import type { ApiSchemas } from '../services/api/client';
import { subscribeToTime } from './currentTime';
import { getCorrectedTime } from './device';
import { createOrderedWrites } from './orderedWrites';
import { callApi } from './session';
import { createLocalValue } from './storage/createLocalValue';

type ServerEntitlement = ApiSchemas['Entitlement'];

const entitlementSchema = z.object({
  tier: z.enum(['standard', 'premium']),
  /** In the past once Premium has ended, and null for a user who has never had it. */
  validUntil: z.number().nullable(),
  source: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const NO_ENTITLEMENT = { tier: 'standard', validUntil: null, source: '' } as const;

const cachedEntitlement = createLocalValue<Entitlement>('entitlement', entitlementSchema, NO_ENTITLEMENT);

export const startEntitlementWrite = createOrderedWrites(({ tier, validUntil, source }: ServerEntitlement) =>
  cachedEntitlement.set({ tier, validUntil: validUntil === null ? null : Date.parse(validUntil), source }),
);

/** Whether the server last said Premium and that period has ended. It may have been renewed since. */
export function isEntitlementStale(): boolean {
  const { tier, validUntil } = cachedEntitlement.get();
  return tier === 'premium' && (validUntil ?? 0) <= getCorrectedTime();
}

/** Premium holds offline until `validUntil`. */
export function getTier(): Tier {
  return isEntitlementStale() ? 'standard' : cachedEntitlement.get().tier;
}

export function getEntitlement(): Entitlement {
  return { ...cachedEntitlement.get(), tier: getTier() };
}

/** Calls `listener` whenever the tier may have changed, by a write or by the passing of time. */
export function subscribeToTier(listener: () => void): () => void {
  const stopFunctions = [cachedEntitlement.subscribe(listener), subscribeToTime(listener)];
  return () => stopFunctions.forEach((stop) => stop());
}

export function useTier(): Tier {
  return useSyncExternalStore(subscribeToTier, getTier);
}

export function useIsPremium(): boolean {
  return useTier() === 'premium';
}

export function useEntitlement(): Entitlement {
  return { ...cachedEntitlement.useValue(), tier: useTier() };
}

export function setEntitlement(entitlement: ServerEntitlement): Promise<void> {
  return startEntitlementWrite()(entitlement);
}

/** Premium belongs to the account, so it ends on this device at sign-out. */
export function clearEntitlement(): Promise<void> {
  return setEntitlement(NO_ENTITLEMENT);
}

export async function refreshEntitlement(): Promise<void> {
  const writeEntitlement = startEntitlementWrite();
  await writeEntitlement(await callApi((api) => api.GET('/entitlement')));
}
