import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { createPlainPdf } from '../../test/pdf';
import { addPdf, expect, getButton, getDocumentItem, getSheet, openApp, test } from './app';
import { startDevServer } from './devServer';

export const KEEPER_PAGES = [
  'The lighthouse stands on a granite ledge three miles from the harbour. Masons from the mainland built the lighthouse in 1874, working only at low tide. Its lamp burns paraffin and can be seen for twenty miles.',
  'Edith Marlow kept the light for thirty years. She stayed on the ledge because the fleet had no other guide through the winter fog. Every storm went into her diary, with the wind and the height of the sea.',
  'The fleet has forty boats, and lands herring from August to November. Skippers steer for the lamp until the harbour wall comes into sight. No boat was lost on the ledge while the lamp was lit.',
];

/** Adds a three-page PDF to a fresh install, and opens it in the reader. */
export async function openKeeperPdf(page: Page, apiUrl?: string) {
  await openApp(page, { apiUrl });
  await addPdf(page, 'The Keeper.pdf', (await createPlainPdf(KEEPER_PAGES, 'The Keeper')).bytes);
  await getDocumentItem(page, 'The Keeper').click();
}

export function getChat(page: Page) {
  return getSheet(page, /^Ask about this/);
}

export function getQuestionInput(page: Page) {
  return page.getByRole('textbox', { name: 'Ask a question' });
}

/** Taps Ask AI in the reader, and accepts the disclosure. */
export async function openChat(page: Page) {
  await getButton(page, 'Ask AI').click();
  await getButton(page, 'Accept').click();
  await expect(getChat(page).getByText(/^Reading \w/)).toBeVisible();
}

export async function askQuestion(page: Page, question: string) {
  await getQuestionInput(page).fill(question);
  await getButton(page, 'Send').click();
}

/** Watches the ad that the open Limit sheet offers. */
export async function watchAd(page: Page, outcome: 'earned' | 'closed') {
  await page.evaluate((value) => pagelark.ads.setOutcome(value), outcome);
  await getButton(page, /^Watch ad/).click();
}

/** Adds `model`: a server whose language model is a loopback mock, which waits for each `reply`. */
export const testWithModel = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixture’s dependencies from this pattern.
  model: async ({}, runTest) => {
    const responses = [];
    const mock = createServer((request, response) => request.resume().on('end', () => responses.push(response)));
    await once(mock.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${(mock.address() as AddressInfo).port}/v1`;
    const server = await startDevServer({ AI_BASE_URL: baseUrl, AI_MODEL: 'mock' });
    await runTest({
      apiUrl: server.url,
      async reply(content: string, status = 200) {
        await expect.poll(() => responses.length).toBe(1);
        responses
          .pop()
          .writeHead(status)
          .end(JSON.stringify({ choices: [{ message: { content }, finish_reason: 'stop' }] }));
      },
    });
    mock.close().closeAllConnections();
    await server.stopServer();
  },
});
