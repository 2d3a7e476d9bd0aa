import { addHistory } from '../stats/history';
import { addArticle, expect, getButton, getSheet, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openSpeedLimit(page) {
  await openApp(page);
  await addHistory(page, [22, 31, 24, 27, 21, 32, 14], 20);
  await page.evaluate(() => {
    pagelark.allowances.setUsedSeconds('speedSeconds', 300);
    pagelark.allowances.openLimitSheet('speedSeconds');
  });
  return getSheet(page, 'Speed reading allowance');
}

test('limit sheet states', async ({ page, context }) => {
  const sheet = await openSpeedLimit(page);
  const watchButton = getButton(page, 'Watch ad for +16 minutes');
  await expect(sheet).toContainText('6-day streak · 1.6× minutes');
  await captureScreen(page, 'limit-speed');

  await page.evaluate(() => pagelark.ads.setOutcome('closed'));
  await watchButton.click();
  await expect(sheet).toContainText('The ad was closed early');
  await captureScreen(page, 'limit-closed-early');

  await context.setOffline(true);
  await watchButton.click();
  await expect(sheet).toContainText('Ads need a connection');
  await context.setOffline(false);

  await page.route('**/rewards/offers', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await watchButton.click();
  await expect(sheet).toContainText('No ad is available');

  await page.route('**/rewards/offers', (route) =>
    route.fulfill({ status: 429, json: { code: 'reward_cap_reached' } }),
  );
  await watchButton.click();
  await expect(sheet).toContainText('You’ve earned all of today’s rewards');
  await expect(watchButton).toBeDisabled();
  await captureScreen(page, 'limit-daily-cap');

  await page.evaluate(() => pagelark.allowances.openLimitSheet('goals'));
  await expect(getSheet(page, 'Goals allowance')).toBeVisible();
  await captureScreen(page, 'limit-goals');
});

test('ad screens', async ({ page }) => {
  await openSpeedLimit(page);
  await getButton(page, /^Watch ad/).click();
  await expect(getButton(page, 'Collect reward')).toBeVisible();
  await captureScreen(page, 'ad-rewarded');
  await getButton(page, 'Collect reward').click();

  await addArticle(page, 'How Lighthouses Got Their Lenses', ['The lamp burned all night.']);
  await getButton(page, 'Ad options').click();
  await captureScreen(page, 'ad-options');
  await getButton(page, 'Close').click();

  await openTab(page, 'Settings');
  await getButton(page, 'Today’s allowances').click();
  await expect(getButton(page, 'Speed reading, 16 min left')).toBeVisible();
  await captureScreen(page, 'allowances-standard');
});
