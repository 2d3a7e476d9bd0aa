import { firstPartyAds, type AdOutcome, type AdService } from '../src/services/ads';

const SHORT_AD_SECONDS = 3;

export interface FakeAds extends AdService {
  /** Every later ad ends at once with `outcome`. With null, the real ad screen shows for three seconds. */
  setOutcome(outcome: AdOutcome | null): void;
}

/** Only the dev server accepts a reward this early. */
export function createFakeAds(): FakeAds {
  let fixedOutcome: AdOutcome | null = null;
  return {
    setOutcome(outcome) {
      fixedOutcome = outcome;
    },
    async showRewarded(ad) {
      return fixedOutcome ?? firstPartyAds.showRewarded({ ...ad, durationSeconds: SHORT_AD_SECONDS });
    },
  };
}
