import { randomUUID } from 'node:crypto';
import type { Browser, Page } from '@playwright/test';
import { expect, getButton, getSheet, openApp, openTab } from '../support/app';

export interface TestAccount {
  email: string;
  password: string;
}

export function createTestAccount(): TestAccount {
  return { email: `${randomUUID().slice(0, 6)}@example.org`, password: 'correct horse' };
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitCredentials(page: Page, action: 'Sign in' | 'Create account', account: TestAccount) {
  await page.getByRole('radio', { name: action }).click();
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, action).click();
}

async function authenticate(page: Page, action: 'Sign in' | 'Create account', account: TestAccount) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').first().click();
  await submitCredentials(page, action, account);
  await expect(getButton(page, new RegExp(`^Account, ${account.email}`))).toBeVisible();
}

/** Creates an account from any tab, and ends on Settings. */
export async function registerAccount(page: Page, account = createTestAccount()) {
  await authenticate(page, 'Create account', account);
  return account;
}

/** Signs in from any tab, and ends on Settings. */
export function signIn(page: Page, account: TestAccount) {
  return authenticate(page, 'Sign in', account);
}

/** Starts and ends on Settings. */
export async function signOut(page: Page) {
  await getButton(page, /^Account, /).click();
  await getButton(page, 'Sign out').click();
  await getSheet(page, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Not signed in').filter({ visible: true })).toBeVisible();
}

export function getSyncSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Cloud Sync' });
}

export function waitForStatus(page: Page, status: 'Up to date' | 'Waiting') {
  return expect(page.getByText(new RegExp(`^${status}`)).filter({ visible: true })).toBeVisible();
}

/** Opts in, on Settings, and waits for the first sync. */
export async function turnOnSync(page: Page) {
  await getSyncSwitch(page).click();
  await getButton(page, 'Turn on sync').click();
  await waitForStatus(page, 'Up to date');
}

/** The code in the latest message that the dev server has for `email`. */
export async function readResetCode(email: string) {
  const readMail = async () =>
    (await fetch(`${process.env.E2E_API_URL}/dev/mail?to=${encodeURIComponent(email)}`)).text();
  await expect.poll(readMail).toMatch(/\d{8}/);
  return (await readMail()).match(/\d{8}/)![0];
}

/** Opens the app in a browser context of its own, signed in to `account`, with sync on. It ends on Settings. */
export async function openSecondDevice(browser: Browser, account: TestAccount) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page);
  await signIn(page, account);
  await turnOnSync(page);
  return page;
}
