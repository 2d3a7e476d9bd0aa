import { createTestAccount, submitCredentials } from '../account/accounts';
import { expect, getButton, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getText, setPremiumDays, setStoreBehavior } from './support';

test('premium screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await setStoreBehavior(page, 'unavailable');
  const storesRoute = new Promise((resolve) => page.route('**/billing/stores', resolve, { times: 1 }));
  await getButton(page, /^Upgrade to Premium/).click();
  await expect(getText(page, 'Getting prices from the store…')).toBeVisible();
  await captureScreen(page, 'premium-loading');
  await (await storesRoute).continue();
  await expect(getText(page, 'The store isn’t available')).toBeVisible();
  await captureScreen(page, 'premium-unavailable');

  await setStoreBehavior(page, 'cancel');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Sign in to subscribe').click();
  await submitCredentials(page, 'Create account', createTestAccount());
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen(page, 'premium-offer');

  for (const [behavior, message, state] of [
    ['cancel', 'Purchase cancelled', 'cancelled'],
    ['fail', 'The purchase didn’t go through', 'failed'],
    ['pend', 'Your payment is pending', 'pending'],
  ]) {
    await setStoreBehavior(page, behavior);
    await getButton(page, 'Subscribe').click();
    await expect(getText(page, message)).toBeVisible();
    await captureScreen(page, `premium-${state}`);
  }

  await page.evaluate(() => pagelark.billing.approvePendingPurchase());
  await expect(getText(page, 'Premium is active')).toBeVisible();
  await captureScreen(page, 'premium-active');

  await setPremiumDays(page, -1);
  await expect(getText(page, 'Your Premium has ended')).toBeVisible();
  await captureScreen(page, 'premium-expired');
});
