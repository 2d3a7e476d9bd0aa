import { useSyncExternalStore } from 'react';
import {
  computeAllowance,
  isDailyAllowance,
  type Allowance,
  type AllowanceKind,
  type Tier,
} from '../domain/allowances/limits';
import { NO_SERVER_USAGE, advanceServerUsage, serverUsageSchema, type ServerUsage } from '../domain/allowances/usage';
import { getLocalDate } from '../domain/localDate';
import type { ApiSchemas } from '../services/api/client';
import { getServices } from '../services/Services';
import { documents } from './documents';
import { getTier, startEntitlementWrite, subscribeToTier } from './entitlement';
import { createOrderedWrites } from './orderedWrites';
import { callApi } from './session';
import { goals } from './stats';
import { createLocalValue } from './storage/createLocalValue';
import { getTimeUsage, repairUsageDate, subscribeToTimeUsage } from './timeUsage';

type AllowanceStatus = ApiSchemas['AllowanceStatus'];

const storedServerUsage = createLocalValue('serverUsage', serverUsageSchema, NO_SERVER_USAGE);

export function getServerUsage(): ServerUsage {
  return advanceServerUsage(storedServerUsage.get(), getTimeUsage().date, getServices().clock.getTime());
}

export function getAdFreeMinutes(): number {
  return Math.max(0, Math.ceil((getServerUsage().adFreeUntil - getServices().clock.getTime()) / 60_000));
}

function countUsed(kind: AllowanceKind, tier: Tier, serverUsage: ServerUsage): number {
  switch (kind) {
    case 'speedSeconds':
    case 'ttsSeconds':
      // Rounded down, so that a remainder of zero means that no fraction of a second is left.
      return Math.floor(getTimeUsage()[kind]);
    case 'speedBooks':
      return documents.getAll().filter((record) => record.speedEnabled).length;
    case 'goals':
      return goals.getAll().filter((goal) => goal.active).length;
    default:
      return isDailyAllowance(kind, tier) ? serverUsage.usedToday[kind] : serverUsage.lifetimeImports;
  }
}

/** Works offline: the server's counters are those last received. */
export function getAllowance(kind: AllowanceKind): Allowance {
  const tier = getTier();
  const serverUsage = getServerUsage();
  return computeAllowance(kind, tier, countUsed(kind, tier, serverUsage), serverUsage.granted);
}

function subscribeToAllowances(listener: () => void): () => void {
  const stopFunctions = [
    subscribeToTier,
    subscribeToTimeUsage,
    storedServerUsage.subscribe,
    documents.subscribe,
    goals.subscribe,
  ].map((subscribe) => subscribe(listener));
  return () => stopFunctions.forEach((stop) => stop());
}

/** Renders again when the primitive that `getValue` derives from the tier, usage, grants or time changes. */
export function useAllowanceValue<Value extends number | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToAllowances, getValue);
}

export function useAllowance(kind: AllowanceKind): Allowance {
  return {
    limit: useAllowanceValue(() => getAllowance(kind).limit),
    used: useAllowanceValue(() => getAllowance(kind).used),
    remaining: useAllowanceValue(() => getAllowance(kind).remaining),
  };
}

const startServerUsageWrite = createOrderedWrites(async (status: AllowanceStatus) => {
  const { clock } = getServices();
  const serverTime = Date.parse(status.serverTime);
  const convertToDeviceTime = (time: string): number => Date.parse(time) - serverTime + clock.getTime();
  await repairUsageDate(getLocalDate(serverTime, clock.getTimeZone()));
  await storedServerUsage.set({
    date: getTimeUsage().date,
    resetsAt: convertToDeviceTime(status.resetsAt),
    usedToday: status.usedToday,
    lifetimeImports: status.lifetimeImports,
    granted: status.granted,
    adFreeUntil: status.adFreeUntil === null ? 0 : convertToDeviceTime(status.adFreeUntil),
    isRewardCapReached: status.rewardsRemaining === 0,
  });
});

/** Call it before a request whose reply holds the allowances, and store them with the function it returns. */
export function startAllowanceWrite(): (status: AllowanceStatus) => Promise<void> {
  const writeServerUsage = startServerUsageWrite();
  const writeEntitlement = startEntitlementWrite();
  return async (status) => {
    await Promise.all([writeServerUsage(status), writeEntitlement(status.entitlement)]);
  };
}

/** Reads the tier, counters and grants from the server. When that fails, the cached ones stay in use. */
export async function refreshAllowances(): Promise<void> {
  const writeAllowances = startAllowanceWrite();
  await callApi((api) => api.GET('/allowances'))
    .then(writeAllowances)
    .catch(() => undefined);
}
