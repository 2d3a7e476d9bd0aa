import { create } from 'zustand';
import type { ApiSchemas } from './api/client';

export type AdCreative = ApiSchemas['AdCreative'];

export type AdOutcome = 'earned' | 'closed';

export interface RewardedAd {
  creative: AdCreative;
  /** The foreground time after which the reward is earned. */
  durationSeconds: number;
}

export interface AdService {
  showRewarded(ad: RewardedAd): Promise<AdOutcome>;
}

export interface PresentedAd extends RewardedAd {
  finish(outcome: AdOutcome): void;
}

/** The ad that `firstPartyAds` is showing. The rewards feature draws it. */
export const usePresentedAd = create<{ ad: PresentedAd | null }>(() => ({ ad: null }));

/** Shows the server's own creative full screen. */
export const firstPartyAds: AdService = {
  showRewarded(ad) {
    usePresentedAd.getState().ad?.finish('closed');
    return new Promise((resolve) => {
      const finish = (outcome: AdOutcome): void => {
        usePresentedAd.setState({ ad: null });
        resolve(outcome);
      };
      usePresentedAd.setState({ ad: { ...ad, finish } });
    });
  },
};
