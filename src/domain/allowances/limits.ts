export type Tier = 'standard' | 'premium';

export type AllowanceKind =
  'speedSeconds' | 'ttsSeconds' | 'speedBooks' | 'articleImports' | 'aiMessages' | 'aiSummaries' | 'goals';

/** The allowances that are measured in playing time. */
export type TimeAllowanceKind = Extract<AllowanceKind, 'speedSeconds' | 'ttsSeconds'>;

export const REWARD_KINDS = [
  'adFree',
  'speedMinutes',
  'ttsMinutes',
  'aiMessages',
  'aiSummaries',
  'articleImports',
  'speedBooks',
] as const;

export type RewardKind = (typeof REWARD_KINDS)[number];

/** The sum of the unexpired grants of each kind, in the reward's own unit. */
type GrantTotals = Partial<Record<RewardKind, number>>;

export interface Allowance {
  /** `Infinity` when the tier has no limit. */
  limit: number;
  used: number;
  remaining: number;
}

const FAIR_USE_SECONDS = 12 * 60 * 60;

export const BASE_LIMITS: Record<Tier, Record<AllowanceKind, number>> = {
  standard: {
    speedSeconds: 300,
    ttsSeconds: 1800,
    speedBooks: 5,
    articleImports: 2,
    aiMessages: 1,
    aiSummaries: 0,
    goals: 1,
  },
  premium: {
    speedSeconds: FAIR_USE_SECONDS,
    ttsSeconds: FAIR_USE_SECONDS,
    speedBooks: Infinity,
    articleImports: 20,
    aiMessages: 50,
    aiSummaries: 10,
    goals: Infinity,
  },
};

interface RewardRule {
  baseAmount: number;
  isMinutes: boolean;
  isPermanent: boolean;
}

export const REWARD_RULES: Record<RewardKind, RewardRule> = {
  adFree: { baseAmount: 30, isMinutes: true, isPermanent: false },
  speedMinutes: { baseAmount: 10, isMinutes: true, isPermanent: false },
  ttsMinutes: { baseAmount: 15, isMinutes: true, isPermanent: false },
  aiMessages: { baseAmount: 3, isMinutes: false, isPermanent: false },
  aiSummaries: { baseAmount: 1, isMinutes: false, isPermanent: false },
  articleImports: { baseAmount: 1, isMinutes: false, isPermanent: true },
  speedBooks: { baseAmount: 1, isMinutes: false, isPermanent: true },
};

/** The reward that raises each allowance. Goals have none. */
export const REWARD_FOR_ALLOWANCE: Record<AllowanceKind, RewardKind | null> = {
  speedSeconds: 'speedMinutes',
  ttsSeconds: 'ttsMinutes',
  speedBooks: 'speedBooks',
  articleImports: 'articleImports',
  aiMessages: 'aiMessages',
  aiSummaries: 'aiSummaries',
  goals: null,
};

/** The streak, in days, at which minute rewards stop growing. */
const MAX_REWARDED_STREAK = 10;

/** Whether usage of `kind` on `tier` resets at local midnight. */
export function isDailyAllowance(kind: AllowanceKind, tier: Tier): boolean {
  if (kind === 'articleImports') return tier === 'premium';
  return kind !== 'speedBooks' && kind !== 'goals';
}

function convertToAllowanceUnits(rewardKind: RewardKind, amount: number): number {
  return REWARD_RULES[rewardKind].isMinutes ? amount * 60 : amount;
}

function computeGrantedUnits(kind: AllowanceKind, tier: Tier, granted: GrantTotals): number {
  const rewardKind = REWARD_FOR_ALLOWANCE[kind];
  if (rewardKind === null) return 0;
  // Added to a daily limit, a permanent grant would renew every day.
  if (REWARD_RULES[rewardKind].isPermanent && isDailyAllowance(kind, tier)) return 0;
  return convertToAllowanceUnits(rewardKind, granted[rewardKind] ?? 0);
}

/** The effective limit is the tier's base limit plus the unexpired grants. */
export function computeAllowance(kind: AllowanceKind, tier: Tier, used: number, granted: GrantTotals): Allowance {
  const limit = BASE_LIMITS[tier][kind] + computeGrantedUnits(kind, tier, granted);
  return { limit, used, remaining: Math.max(0, limit - used) };
}

// Tenths keep the arithmetic in integers, so that rounding down agrees with the server.
function computeMultiplierTenths(streak: number): number {
  return 10 + Math.min(Math.max(streak, 0), MAX_REWARDED_STREAK);
}

export function computeStreakMultiplier(streak: number): number {
  return computeMultiplierTenths(streak) / 10;
}

/** The size of one reward, for display. The server computes the amount that is granted. */
export function computeRewardAmount(kind: RewardKind, streak: number): number {
  const { baseAmount, isMinutes } = REWARD_RULES[kind];
  return isMinutes ? Math.floor((baseAmount * computeMultiplierTenths(streak)) / 10) : baseAmount;
}

/** The number of rewards after which something remains. It exceeds 1 when usage is above the limit, as after Premium ends. */
export function countRewardsNeeded(allowance: Allowance, rewardKind: RewardKind, streak: number): number {
  const rewardUnits = convertToAllowanceUnits(rewardKind, computeRewardAmount(rewardKind, streak));
  return Math.max(0, Math.floor((allowance.used - allowance.limit) / rewardUnits) + 1);
}
