import { registerAccount } from '../account/accounts';
import { getText, setPremiumDays } from '../premium/support';
import { expect, getButton, getSheet, openApp, openTab, restartApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getVoiceCard, test } from './support';

test('voices screens without a catalogue', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Offline voices').click();
  await expect(getText(page, 'No voices yet')).toBeVisible();
  await captureScreen(page, 'voices-empty');

  await page.context().setOffline(true);
  await getButton(page, 'Check again').click();
  await expect(getText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'voices-offline');
});

test('voices screens', async ({ page, voiceApiUrl }) => {
  await openApp(page, { apiUrl: voiceApiUrl });
  await registerAccount(page);
  await getButton(page, 'Offline voices').click();
  const sample = page.waitForResponse('**/voices/awb/sample');
  await getButton(page, 'Preview Angus').click();
  expect((await sample).ok()).toBe(true);
  await expect(getButton(page, /^Download/)).toHaveCount(0);
  await captureScreen(page, 'voices-locked');

  await setPremiumDays(page, 30);
  await getButton(page, 'Download Clara').waitFor();
  await captureScreen(page, 'voices-available');

  const heldPart = new Promise((resolve) => page.route('**/voices/slt/file', resolve, { times: 1 }));
  await getButton(page, 'Download Clara').click();
  await getButton(page, 'Download Miles').click();
  await heldPart;
  await captureScreen(page, 'voices-downloading');

  await restartApp(page);
  await page.evaluate(() => pagelark.app.navigation.navigate('Voices'));
  await getButton(page, 'Resume Clara').click();
  await getButton(page, 'Listen with Clara').click();
  await page.route('**/voices/awb/file', (route) => route.abort());
  await getButton(page, 'Download Angus').click();
  await expect(getVoiceCard(page, 'Angus').getByRole('alert')).toContainText('No connection');
  await captureScreen(page, 'voices-mixed');

  await getButton(page, 'Cancel Angus').click();
  await setPremiumDays(page, -1);
  await expect(getText(page, 'Your downloads are kept')).toBeVisible();
  await captureScreen(page, 'voices-expired');

  await getButton(page, 'Delete Clara').click();
  await captureScreen(page, 'voices-delete');
  await getSheet(page, 'Delete Clara?').getByRole('button', { name: 'Delete' }).click();
  await expect(getButton(page, 'Delete Clara')).toHaveCount(0);
});
