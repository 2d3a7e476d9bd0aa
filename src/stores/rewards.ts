import { AppState } from 'react-native';
import { z } from 'zod';
import { REWARD_KINDS, type RewardKind } from '../domain/allowances/limits';
import { ApiError, NetworkError, type ApiSchemas } from '../services/api/client';
import { getServices } from '../services/Services';
import { refreshAllowances, startAllowanceWrite } from './allowances';
import { startTimeUpdates, subscribeToTime } from './currentTime';
import { isEntitlementStale } from './entitlement';
import { getStreak, startStreakUpdates } from './goals';
import { pauseListening } from './listening';
import { callApi } from './session';
import { createTable } from './storage/createTable';
import { reportError } from './toasts';

/** `unconfirmed` means that the ad was watched and its token is kept for another attempt. */
export type RewardFailure = 'closed' | 'offline' | 'noAd' | 'capReached' | 'expired' | 'unconfirmed';

export type RewardResult = { status: 'granted'; amount: number } | { status: RewardFailure };

/** The id is the reward token. */
const earnedRewardSchema = z.object({ id: z.string(), kind: z.enum(REWARD_KINDS), streak: z.int() });

type EarnedReward = z.infer<typeof earnedRewardSchema>;

/** Watched ads that the server has yet to confirm. They are stored, so a lost reply or a restart loses no reward. */
const earnedRewards = createTable('earnedReward', earnedRewardSchema, { getGroupKey: (reward) => reward.kind });

/** The refusals that a retry cannot change. */
const FINAL_FAILURES: Record<string, RewardFailure> = {
  reward_cap_reached: 'capReached',
  invalid_reward_token: 'expired',
};

function findFinalFailure(error: unknown): RewardFailure | undefined {
  return error instanceof ApiError ? FINAL_FAILURES[error.code] : undefined;
}

async function redeemReward({ id, streak }: EarnedReward): Promise<RewardResult> {
  const writeAllowances = startAllowanceWrite();
  let redemption: ApiSchemas['Redemption'];
  try {
    redemption = await callApi((api) => api.POST('/rewards/redeem', { body: { token: id, streak } }));
  } catch (error) {
    const status = findFinalFailure(error);
    if (status) await earnedRewards.removeRows([id]);
    return { status: status ?? 'unconfirmed' };
  }
  await writeAllowances(redemption.allowances);
  await earnedRewards.removeRows([id]);
  return { status: 'granted', amount: redemption.grant.amount };
}

export function useHasUnconfirmedReward(kind: RewardKind): boolean {
  return earnedRewards.useGroup(kind).length > 0;
}

/**
 * Shows a rewarded ad and redeems it. An unconfirmed reward of this kind is redeemed instead, without another ad.
 * `isStillRequested` is asked once the ad has loaded, so that a slow one never appears after the user has moved on.
 */
export async function earnReward(kind: RewardKind, isStillRequested: () => boolean): Promise<RewardResult> {
  const [unconfirmedReward] = earnedRewards.getGroup(kind);
  if (unconfirmedReward) return redeemReward(unconfirmedReward);

  let offer: ApiSchemas['RewardOffer'];
  try {
    offer = await callApi((api) => api.POST('/rewards/offers', { body: { kind } }));
  } catch (error) {
    return { status: findFinalFailure(error) ?? (error instanceof NetworkError ? 'offline' : 'noAd') };
  }
  if (!isStillRequested()) return { status: 'closed' };
  const streak = getStreak().current;
  pauseListening();
  const outcome = await getServices().ads.showRewarded({
    creative: offer.creative,
    durationSeconds: offer.durationSeconds,
  });
  if (outcome === 'closed') return { status: 'closed' };
  const reward = { id: offer.token, kind, streak };
  await earnedRewards.putRows([reward]).catch(reportError);
  return redeemReward(reward);
}

function retryPendingWork(): void {
  for (const reward of earnedRewards.getAll()) redeemReward(reward).catch(reportError);
  if (isEntitlementStale()) void refreshKnownUser();
}

/** A device without a token has nothing on the server, and gets no guest identity just for asking. */
async function refreshKnownUser(): Promise<void> {
  const { tokens } = getServices();
  // The keychain can be unreadable while the phone is locked.
  const storedTokens = await Promise.all([tokens.getToken('account'), tokens.getToken('guest')]).catch(() => []);
  if (storedTokens.some(Boolean)) await refreshAllowances();
}

/** Keeps the date, streak, tier and grants current while the app runs. Returns the function that stops it. */
export function startAllowanceUpdates(): () => void {
  void refreshKnownUser();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshKnownUser());
  const stopFunctions = [
    () => subscription.remove(),
    subscribeToTime(retryPendingWork),
    startTimeUpdates(),
    startStreakUpdates(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
