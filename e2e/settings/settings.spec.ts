import { expect, getButton, openApp, openTab, restartApp, test } from '../support/app';

test('settings survive a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('switch', { name: 'Fixation' }).click();
  await getButton(page, /^Font/).click();
  await page.getByRole('radio', { name: 'Roboto' }).click();
  await getButton(page, 'Larger text').click();

  await restartApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Fixation' })).not.toBeChecked();
  await expect(getButton(page, 'Font, Roboto, 18')).toBeVisible();
});

test('the Auto theme follows the system', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No documents yet')).toHaveCSS('color', 'rgb(15, 23, 42)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByText('No documents yet')).toHaveCSS('color', 'rgb(241, 245, 249)');
});
