/** The subscription products of both stores, in display order. The server lists the same ids. */
export const PLAN_TERMS = [
  { id: 'premium_yearly', name: 'Yearly', period: 'year', monthCount: 12 },
  { id: 'premium_monthly', name: 'Monthly', period: 'month', monthCount: 1 },
] as const;

/** A product as the store prices it for this user. */
export interface StoreProduct {
  id: string;
  /** Formatted by the store, in its own currency and locale. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export type Plan = (typeof PLAN_TERMS)[number] & Omit<StoreProduct, 'id'>;
export type PlanId = Plan['id'];

/** The plans that the store sells, in display order. */
export function createPlans(products: readonly StoreProduct[]): Plan[] {
  return PLAN_TERMS.flatMap((terms) => {
    const product = products.find(({ id }) => id === terms.id);
    return product ? [{ ...product, ...terms }] : [];
  });
}

/** The saving over paying monthly, rounded down so that it is never overstated. Zero when there is none. */
export function computeSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPrice = plans.find(({ monthCount }) => monthCount === 1)?.price;
  if (!monthlyPrice) return 0;
  const percent = 100 * (1 - plan.price / (plan.monthCount * monthlyPrice));
  // Rounding to six places first keeps an exact 25% from becoming 24%.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}

const AMOUNT_PATTERN = /\p{Nd}(?:[\p{Nd}\s.,'’٫٬]*\p{Nd})?/u;

/**
 * What `plan` costs for one month, with the store's own currency sign: the device's locale may write `US$` where the
 * store writes `$`. An undefined `locale` is the device's.
 */
export function formatMonthlyPrice({ price, displayPrice, monthCount, currencyCode }: Plan, locale?: string): string {
  const formatted = new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(
    price / monthCount,
  );
  return displayPrice.replace(AMOUNT_PATTERN, () => AMOUNT_PATTERN.exec(formatted)![0]);
}
