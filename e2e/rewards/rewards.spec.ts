import { addArticle, expect, getButton, getSheet, openApp, openTab, restartApp, test } from '../support/app';

const getBanner = (page) => page.getByRole('group', { name: 'Ad', exact: true });

async function openAllowances(page, adOutcome = 'earned') {
  await openApp(page);
  await page.evaluate((outcome) => pagelark.ads.setOutcome(outcome), adOutcome);
  await openTab(page, 'Settings');
  await getButton(page, 'Today’s allowances').click();
}

test('all seven rewards can be earned', async ({ page }) => {
  await openAllowances(page);
  for (const [allowance, reward, expected] of [
    ['Speed reading', '+10 minutes', '15 min left'],
    ['Listening', '+15 minutes', '45 min left'],
    ['AI messages', '+3 messages', '4 of 4 left'],
    ['AI summaries', '+1 summary', '1 of 1 left'],
    ['Article imports', '+1 import', '3 of 3 left'],
    ['Speed books', '+1 speed book', '6 of 6 left'],
    ['Ad-free time', '+30 ad-free minutes', '30 min left'],
  ]) {
    await getButton(page, new RegExp(`^${allowance}, `)).click();
    await getButton(page, `Watch ad for ${reward}`).click();
    await expect(getButton(page, `${allowance}, ${expected}`)).toBeVisible();
  }
});

test('a reward whose reply is lost is collected once, after a restart', async ({ page }) => {
  await openAllowances(page);
  await page.route('**/rewards/redeem', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, /^AI messages, /).click();
  await getButton(page, /^Watch ad/).click();
  await expect(getButton(page, 'Collect +3 messages')).toBeEnabled();

  await page.unroute('**/rewards/redeem');
  const retry = page.waitForResponse('**/rewards/redeem');
  await restartApp(page);
  await retry;
  await openTab(page, 'Settings');
  await getButton(page, 'Today’s allowances').click();
  await expect(getButton(page, 'AI messages, 4 of 4 left')).toBeVisible();
});

test('ad-free time hides the banner until it ends', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await page.evaluate(() => pagelark.ads.setOutcome('earned'));
  await addArticle(page, 'Tides', ['The tide turns twice a day.']);
  await getButton(page, 'Ad options').click();
  await getButton(page, 'Hide ads').click();
  await getButton(page, /^Watch ad/).click();
  await getSheet(page, 'Ad-free time allowance').waitFor({ state: 'detached' });

  await page.clock.fastForward('25:00');
  await expect(getBanner(page)).toBeHidden();
  await page.clock.fastForward('06:00');
  await expect(getBanner(page)).toBeVisible();
});

test('the banner is hidden while listening', async ({ page }) => {
  await openApp(page);
  const documentId = await addArticle(page, 'Tides', ['The tide turns twice a day. '.repeat(100)]);
  await expect(getBanner(page)).toBeVisible();
  await page.evaluate((id) => pagelark.listening.startListening(id), documentId);
  await expect(getBanner(page)).toBeHidden();
});

test('Upgrade closes the sheet and opens Premium', async ({ page }) => {
  await openAllowances(page);
  await getButton(page, /^AI summaries, /).click();
  const sheet = getSheet(page, 'AI summaries allowance');
  await sheet.getByRole('button', { name: 'Upgrade' }).click();
  await sheet.waitFor({ state: 'detached' });
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
});

test('a reported banner is sent to the server and closed', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Stats');
  await getButton(page, 'Ad options').click();
  await getButton(page, 'Report this ad').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thanks. Your report has been sent.')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});
