import { create } from 'zustand';
import { getServices } from '../../services/Services';
import { getServerUsage, useAllowanceValue } from '../../stores/allowances';
import { getTier } from '../../stores/entitlement';

/** How long a closed banner stays away. */
const DISMISSAL_MS = 5 * 60_000;

const useDismissal = create(() => ({ endsAt: 0 }));

export function dismissBanner(): void {
  useDismissal.setState({ endsAt: getServices().clock.getTime() + DISMISSAL_MS });
}

export function getAdFreeMinutes(): number {
  return Math.max(0, Math.ceil((getServerUsage().adFreeUntil - getServices().clock.getTime()) / 60_000));
}

export function useIsBannerAllowed(): boolean {
  const { endsAt } = useDismissal();
  const isAllowed = useAllowanceValue(
    () => getTier() === 'standard' && getAdFreeMinutes() === 0 && getServices().clock.getTime() >= endsAt,
  );
  return isAllowed;
}
