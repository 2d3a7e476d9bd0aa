import type { IconName } from '../../components/Icon';
import {
  BASE_LIMITS,
  isDailyAllowance,
  type AllowanceKind,
  type RewardKind,
  type Tier,
} from '../../domain/allowances/limits';
import { formatCount } from '../../domain/formatting';
import type { LimitSheetKind } from '../../stores/limitSheet';
import type { RewardFailure } from '../../stores/rewards';

interface LimitText {
  title: string;
  message: string;
}

const STANDARD = BASE_LIMITS.standard;

export const ALLOWANCE_LABELS: Record<LimitSheetKind, { label: string; icon: IconName }> = {
  speedSeconds: { label: 'Speed reading', icon: 'flash-outline' },
  ttsSeconds: { label: 'Listening', icon: 'headset-outline' },
  aiMessages: { label: 'AI messages', icon: 'chatbubble-ellipses-outline' },
  aiSummaries: { label: 'AI summaries', icon: 'sparkles-outline' },
  articleImports: { label: 'Article imports', icon: 'link-outline' },
  speedBooks: { label: 'Speed books', icon: 'library-outline' },
  goals: { label: 'Goals', icon: 'flag-outline' },
  adFree: { label: 'Ad-free time', icon: 'eye-off-outline' },
};

const EXHAUSTED_TEXTS: Record<AllowanceKind, LimitText> = {
  speedSeconds: {
    title: 'That’s today’s speed reading',
    message: `Your ${STANDARD.speedSeconds / 60} minutes come back at midnight. You can keep reading the pages any time.`,
  },
  ttsSeconds: {
    title: 'That’s today’s listening',
    message: `Your ${STANDARD.ttsSeconds / 60} minutes come back at midnight. You can keep reading the pages any time.`,
  },
  aiMessages: {
    title: 'No AI messages left today',
    message: `You get ${formatCount(STANDARD.aiMessages, 'free message')} a day. The next one arrives at midnight.`,
  },
  aiSummaries: {
    title: 'No summaries left today',
    message: `Earn a summary to use before midnight, or get ${BASE_LIMITS.premium.aiSummaries} a day with Premium.`,
  },
  articleImports: {
    title: 'You’ve used your free imports',
    message: `Standard includes ${STANDARD.articleImports} imports in total, and they don’t renew. Imports you earn never expire.`,
  },
  speedBooks: {
    title: 'No room for another speed book',
    message: `Standard holds ${STANDARD.speedBooks}, plus any you earn. Deleting one makes room, and you can still read this one as usual.`,
  },
  goals: {
    title: 'One goal at a time',
    message: 'Standard keeps one goal active. Pause it to work on another, or keep as many as you like with Premium.',
  },
};

const AD_FREE_TEXT: LimitText = {
  title: 'Take a break from ads',
  message: 'Ad-free time starts as soon as you earn it, and adds to any you already have.',
};

export function getLimitText(kind: LimitSheetKind, tier: Tier, isExhausted: boolean): LimitText {
  if (kind === 'adFree') return AD_FREE_TEXT;
  const { label } = ALLOWANCE_LABELS[kind];
  if (!isExhausted) {
    const duration = isDailyAllowance(kind, tier) ? 'lasts until midnight' : 'is yours to keep';
    return { title: label, message: `You still have some left. Anything extra you earn ${duration}.` };
  }
  if (tier === 'standard') return EXHAUSTED_TEXTS[kind];
  return { title: 'That’s today’s fair use', message: `${label} will be available again at midnight.` };
}

const REWARD_UNITS: Record<RewardKind, [singular: string, plural?: string]> = {
  adFree: ['ad-free minute'],
  speedMinutes: ['minute'],
  ttsMinutes: ['minute'],
  aiMessages: ['message'],
  aiSummaries: ['summary', 'summaries'],
  articleImports: ['import'],
  speedBooks: ['speed book'],
};

/** `+16 minutes` */
export function describeReward(kind: RewardKind, amount: number): string {
  return `+${formatCount(amount, ...REWARD_UNITS[kind])}`;
}

export const FAILURE_NOTICES: Record<RewardFailure, { message: string; icon: IconName }> = {
  closed: {
    message: 'The ad was closed early, so nothing was added. Watch to the end to earn it.',
    icon: 'close-circle-outline',
  },
  offline: { message: 'Ads need a connection. Check your internet and try again.', icon: 'cloud-offline-outline' },
  noAd: { message: 'No ad is available right now. Try again in a little while.', icon: 'videocam-off-outline' },
  capReached: {
    message: 'You’ve earned all of today’s rewards. More are available after midnight.',
    icon: 'moon-outline',
  },
  expired: { message: 'That reward wasn’t collected within an hour, so it has expired.', icon: 'time-outline' },
  unconfirmed: {
    message: 'You’ve earned the reward. Reconnect within an hour to collect it.',
    icon: 'cloud-offline-outline',
  },
};
