import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import type { AdCreative } from '../../services/ads';
import { sendRequest } from '../../services/api/client';
import { getServices } from '../../services/Services';
import { getAdFreeMinutes, useAllowanceValue } from '../../stores/allowances';
import { getTier } from '../../stores/entitlement';
import { useIsListening } from '../../stores/listening';
import { createLocalValue } from '../../stores/storage/createLocalValue';

/** How long a closed banner stays away. */
const DISMISSAL_MS = 5 * 60_000;
const CREATIVE_LIFETIME_MS = 5 * 60_000;

const creativeSchema = z.object({
  id: z.string(),
  advertiser: z.string(),
  headline: z.string(),
  body: z.string(),
  action: z.string(),
  url: z.string().optional(),
  imagePath: z.string().optional(),
});

/** Stored so that the banner is there from the first frame, and does not push a list down under the user's finger. */
const lastCreative = createLocalValue<AdCreative | null>('bannerAd', creativeSchema.nullable(), null);

const useDismissal = create(() => ({ endsAt: 0 }));

export function dismissBanner(): void {
  useDismissal.setState({ endsAt: getServices().clock.getTime() + DISMISSAL_MS });
}

async function loadCreative(): Promise<AdCreative> {
  const { data } = await sendRequest((api) => api.GET('/ads/banner'), null);
  await lastCreative.set(data);
  return data;
}

/** The creative for the banner, or null when no ad may be shown or none has ever loaded. */
export function useBannerCreative(): AdCreative | null {
  const { endsAt } = useDismissal();
  const isListening = useIsListening();
  const isAllowed = useAllowanceValue(
    () =>
      !isListening && getTier() === 'standard' && getAdFreeMinutes() === 0 && getServices().clock.getTime() >= endsAt,
  );
  useQuery({ queryKey: ['bannerAd'], queryFn: loadCreative, enabled: isAllowed, staleTime: CREATIVE_LIFETIME_MS });
  const creative = lastCreative.useValue();
  return isAllowed ? creative : null;
}
