import { expect, getButton, getSheet, openApp, openTab, restartApp, test } from '../support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Stats');
  await getButton(page, 'Add goal').click();
  await getButton(page, 'Save goal').click();
  await getSheet(page, 'New goal').waitFor({ state: 'detached' });
});

test('an edited goal survives a restart, and can be deleted', async ({ page }) => {
  await getButton(page, '10 minutes a day, 0 of 10').click();
  await page.getByRole('radio', { name: 'Pages', exact: true }).click();
  await page.getByRole('textbox', { name: 'Pages a day' }).fill(' 15');
  await getButton(page, 'Save goal').click();
  await getSheet(page, 'Edit goal').waitFor({ state: 'detached' });
  await restartApp(page);
  await openTab(page, 'Stats');

  await getButton(page, '15 pages a day, 0 of 15').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete goal').click();
  await expect(page.getByText('No goals yet')).toBeVisible();
});

test('a second goal on Standard needs the first to be paused', async ({ page }) => {
  await getButton(page, 'Add goal').click();
  await expect(getSheet(page, 'Goals allowance')).toContainText('One goal at a time');
  await getButton(page, 'Pause my current goal').click();
  await page.getByRole('radio', { name: '30 minutes a day' }).click();
  await getButton(page, 'Save goal').click();
  await expect(getButton(page, '30 minutes a day, 0 of 30')).toBeVisible();

  await getButton(page, '10 minutes a day, Paused').click();
  await getButton(page, 'Resume').click();
  await expect(getSheet(page, 'Goals allowance')).toBeVisible();
});
