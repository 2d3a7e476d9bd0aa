import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { registerAccount } from '../account/accounts';
import { setPremiumDays } from '../premium/support';
import { test as base, expect, getButton, openApp } from '../support/app';
import { startDevServer } from '../support/devServer';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** `voiceApiUrl` is a server whose `VOICE_DIRECTORY` was made as the docs tell an operator to. */
export const test = base.extend<object, { voiceApiUrl: string }>({
  voiceApiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const directory = mkdtempSync(join(tmpdir(), 'pagelark-voices-'));
      await promisify(execFile)('npm', ['run', '-s', 'build:voices', '--', directory], { cwd: ROOT_DIRECTORY });
      const server = await startDevServer({ VOICE_DIRECTORY: directory });
      await runTests(server.url);
      await server.stopServer();
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

export function getVoiceCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function openVoicesAsSubscriber(page: Page, apiUrl: string) {
  await openApp(page, { apiUrl });
  await registerAccount(page);
  await setPremiumDays(page, 30);
  await getButton(page, 'Offline voices').click();
}

export async function downloadVoice(page: Page, name: string) {
  await getButton(page, `Download ${name}`).click();
  await expect(getVoiceCard(page, name)).toContainText('Downloaded');
}

/** A phone has the engine's page inside the app, while the preview fetches it. */
export async function disconnectNetwork(page: Page) {
  await page.route(/\/voice\/build\/engine/, (route) =>
    route.fulfill({ path: join(ROOT_DIRECTORY, 'engines/voice/build/engine.html') }),
  );
  await page.context().setOffline(true);
}

/** Changes one byte of the next reply from `urlPattern`. */
export function corruptNextPart(page: Page, urlPattern: string) {
  return page.route(
    urlPattern,
    async (route) => {
      const response = await route.fetch();
      const body = await response.body();
      body[1000] ^= 1;
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );
}
