import { createPlainPdf } from '../../test/pdf';
import { addPdf, expect, getButton, getDocumentItem, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  createTestAccount,
  getField,
  getSyncSwitch,
  openSecondDevice,
  registerAccount,
  submitCredentials,
  waitForStatus,
} from './accounts';

test('sign-in screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-empty');

  await submitCredentials(page, 'Create account', { email: 'reader@example', password: 'short' });
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await captureScreen(page, 'register-invalid');

  await submitCredentials(page, 'Sign in', createTestAccount());
  await expect(page.getByText('That email and password don’t match')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await getButton(page, 'Forgotten your password?').click();
  await page.context().setOffline(true);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'reset-password-offline');

  await page.context().setOffline(false);
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await captureScreen(page, 'reset-password-code');
});

test('sync screens', async ({ page, browser }) => {
  await openApp(page);
  await addPdf(page, 'Tide Tables.pdf', (await createPlainPdf(['The boat left before dawn.'])).bytes);
  const account = await registerAccount(page);
  await getSyncSwitch(page).click();
  await captureScreen(page, 'sync-opt-in');

  await page.route('**/files/*/pdf?*', (route) => route.abort());
  await getButton(page, 'Turn on sync').click();
  await waitForStatus(page, 'Waiting');
  await captureScreen(page, 'sync-waiting');

  const second = await openSecondDevice(browser, account);
  await captureScreen(second, 'sync-up-to-date');
  await openTab(second, 'Library');
  await expect(getDocumentItem(second, 'Tide Tables')).toContainText('Not downloaded');
  await captureScreen(second, 'library-not-downloaded');

  await getDocumentItem(second, 'Tide Tables').click();
  await expect(second.getByText('Not uploaded yet')).toBeVisible();
  await captureScreen(second, 'download-not-uploaded');

  const heldRequest = new Promise((resolve) => second.route('**/files/*/pdf', resolve));
  await page.unrouteAll();
  await getButton(page, /^Account, /).click();
  await getButton(page, 'Sync now').click();
  const route = await heldRequest;
  await captureScreen(second, 'download-progress');

  await route.abort();
  await expect(second.getByText('Couldn’t download')).toBeVisible();
  await captureScreen(second, 'download-offline');

  await getButton(second, 'Cancel').click();
  await openTab(second, 'Settings');
  await getButton(second, /^Account, /).click();
  await expect(getButton(second, /^Download all/)).toBeVisible();
  await captureScreen(second, 'account-default');

  await getButton(second, 'Delete account and cloud data').click();
  await captureScreen(second, 'account-delete');
  await second.context().close();
});
