import { addArticle, expect, getButton, getDocumentItem, openApp, openTab, restartApp, test } from '../support/app';
import {
  getField,
  getSyncSwitch,
  readResetCode,
  registerAccount,
  signIn,
  signOut,
  submitCredentials,
  turnOnSync,
} from './accounts';

test.beforeEach(({ page }) => openApp(page));

test('a user stays signed in, with sync off, after a restart', async ({ page }) => {
  const { email } = await registerAccount(page);

  await restartApp(page);
  await openTab(page, 'Settings');

  await expect(page.getByText(email)).toBeVisible();
  await expect(getSyncSwitch(page)).not.toBeChecked();
});

test('a forgotten password is replaced with the mailed code', async ({ page }) => {
  const { email } = await registerAccount(page);
  await signOut(page);

  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(` ${email.toUpperCase()}`);
  await getButton(page, 'Forgotten your password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await readResetCode(email));
  await getField(page, 'New password').fill('battery staple');
  await getButton(page, 'Save and sign in').click();

  await signOut(page);
  await signIn(page, { email, password: 'battery staple' });
});

test('deleting the account closes it and keeps the local library', async ({ page }) => {
  await addArticle(page, 'Tide Tables', ['The boat left before dawn.']);
  const account = await registerAccount(page);
  await turnOnSync(page);

  await getButton(page, /^Account, /).click();
  await getButton(page, 'Delete account and cloud data').click();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Delete account').click();

  await expect(getSyncSwitch(page)).toBeDisabled();
  await openTab(page, 'Library');
  await expect(getDocumentItem(page, 'Tide Tables')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').click();
  await submitCredentials(page, 'Sign in', account);
  await expect(page.getByRole('alert')).toContainText('That email and password don’t match');
});
