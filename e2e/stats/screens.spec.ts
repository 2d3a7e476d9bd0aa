import { expect, getButton, getSheet, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { addHistory } from './history';

test('stats screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Stats');
  await expect(page.getByRole('group', { name: 'Ad', exact: true })).toBeVisible();
  await captureScreen(page, 'stats-empty');

  await addHistory(page, [22, 31, 24, 27, 21, 32, 14], 20);
  await expect(page.getByText('6 more minutes keeps your streak going.')).toBeVisible();
  await captureScreen(page, 'stats-default');

  await getButton(page, 'Today, 14 minutes').click();
  await expect(page.getByRole('group', { name: 'Listening: 4 min' })).toBeVisible();
  await captureScreen(page, 'stats-day');

  await getButton(page, /^20 minutes a day/).click();
  await page.getByRole('textbox', { name: 'Minutes a day' }).fill('0');
  await getButton(page, 'Save goal').click();
  await expect(getSheet(page, 'Edit goal').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'stats-goal-error');
});
