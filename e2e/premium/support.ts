import type { Page } from '@playwright/test';
import { registerAccount } from '../account/accounts';
import { expect, getButton, openApp } from '../support/app';

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function setStoreBehavior(page: Page, behavior: 'complete' | 'cancel' | 'fail' | 'pend' | 'unavailable') {
  return page.evaluate((value) => pagelark.billing.setBehavior(value), behavior);
}

/** Sets the signed-in account's subscription to end `dayCount` days from now. */
export function setPremiumDays(page: Page, dayCount: number) {
  return page.evaluate((days) => pagelark.billing.setEntitlement(Date.now() + days * 86_400_000), dayCount);
}

/** Opens the Premium screen of a fresh install, signed in to a new account. */
export async function openPremium(page: Page, options = {}) {
  await openApp(page, options);
  const account = await registerAccount(page);
  await getButton(page, /^Upgrade to Premium/).click();
  return account;
}

export async function subscribeToPremium(page: Page) {
  await getButton(page, 'Subscribe').click();
  await expect(getText(page, 'Premium is active')).toBeVisible();
}
