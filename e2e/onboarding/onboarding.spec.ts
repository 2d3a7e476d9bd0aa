import { expect, getButton, openApp, openTab, restartApp, test } from '../support/app';

test('the theme chosen in onboarding stays, and onboarding does not return', async ({ page }) => {
  await openApp(page, { showOnboarding: true });
  await getButton(page, 'Skip').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await getButton(page, 'Start reading').click();
  await expect(page.getByText('No documents yet')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Sepia' })).toBeChecked();
});
