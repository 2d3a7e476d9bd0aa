import { BASE_LIMITS, isDailyAllowance, type AllowanceKind, type Tier } from '../../domain/allowances/limits';
import { formatMinutes } from '../../domain/formatting';

export interface ComparisonRow {
  feature: string;
  /** Null when the tier does not have the feature. */
  standard: string | null;
  premium: string | null;
}

const FEATURE_NAMES: Record<AllowanceKind, string> = {
  speedSeconds: 'Speed reading',
  ttsSeconds: 'Listening',
  speedBooks: 'Speed books',
  articleImports: 'Article imports',
  aiMessages: 'AI messages',
  aiSummaries: 'AI summaries',
  goals: 'Goals',
};

function describeLimit(kind: AllowanceKind, tier: Tier): string | null {
  const limit = BASE_LIMITS[tier][kind];
  if (limit === 0) return null;
  if (limit === Infinity) return 'Unlimited';
  const amount = kind === 'speedSeconds' || kind === 'ttsSeconds' ? formatMinutes(limit / 60) : String(limit);
  return isDailyAllowance(kind, tier) ? `${amount} a day` : amount;
}

/** Built from the limits that the app enforces, so the two cannot disagree. */
export const COMPARISON_ROWS: ComparisonRow[] = [
  ...(Object.keys(FEATURE_NAMES) as AllowanceKind[]).map((kind) => ({
    feature: FEATURE_NAMES[kind],
    standard: describeLimit(kind, 'standard'),
    premium: describeLimit(kind, 'premium'),
  })),
  { feature: 'Offline voices', standard: null, premium: 'Included' },
];
