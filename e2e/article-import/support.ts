import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { test as base, expect, getButton, getSheet } from '../support/app';

export const TITLE = 'How Lighthouses Got Their Lenses';
export const FIRST_SENTENCE = 'For most of their history, lighthouses wasted nearly all of their light.';

const ARTICLE = `<!doctype html><title>${TITLE} | Coast Review</title><meta property="og:site_name" content="Coast Review">
<nav><a href="/">Home</a></nav><article><h1>${TITLE}</h1><div class="share-bar">Share this story</div>
<p>${FIRST_SENTENCE} A flame shines in every direction, and a ship needs only the sliver that skims the horizon.</p>
<p>Mirrors helped, but polished metal swallowed half of what fell on it and tarnished in the salt air within weeks.</p>
<h2>Rings of glass</h2><p>The answer was to keep the curved face of a great lens and throw away its bulk, leaving a set of
rings that each bend the light to the same line.</p><blockquote>It was as if the tower had learned to point.</blockquote>
<ol><li>Grind each prism to its own angle.</li><li>Set the prisms in a brass frame.</li></ol></article>`;

/** The first path segment chooses the response, so `/article/1` and `/article/2` are two articles. */
const RESPONSES = {
  article: (response) => response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(ARTICLE),
  short: (response) => response.writeHead(301, { Location: '/article/1' }).end(),
  forbidden: (response) => response.writeHead(403).end(),
  missing: (response) => response.writeHead(404).end(),
  pdf: (response) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end('%PDF-1.7'),
  scripted: (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<script src="/app.js"></script>'),
  silent: () => undefined,
};

/** Adds `site`, a web site on loopback that records the user agent of each request. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  site: async ({}, runTest) => {
    const userAgents: string[] = [];
    const server = createServer((request, response) => {
      userAgents.push(request.headers['user-agent']);
      RESPONSES[request.url.split('/')[1]](response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await runTest({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, userAgents });
    server.close();
    server.closeAllConnections();
  },
});

export const getLinkField = (page: Page) => page.getByRole('textbox', { name: 'Link' });
export const getRightsBox = (page: Page) => page.getByRole('checkbox', { name: /right to read/ });
export const getConsentBox = (page: Page) => page.getByRole('checkbox', { name: /AI processing/ });

export async function openImportScreen(page: Page, option = /^Import article/) {
  await getButton(page, 'Add to your library').click();
  await getSheet(page, 'Add to your library').getByRole('button', { name: option }).click();
  await getSheet(page, 'Add to your library').waitFor({ state: 'detached' });
}

/** Fills the open form and presses Import. */
export async function submitLink(page: Page, link: string) {
  await getLinkField(page).fill(link);
  await getRightsBox(page).click();
  await getConsentBox(page).click();
  await getButton(page, 'Import').click();
}

export async function expectReader(page: Page) {
  await expect.poll(() => page.evaluate(() => pagelark.app.navigation.getCurrentRoute().name)).toBe('Reader');
}

export async function goBack(page: Page) {
  await page.evaluate(() => pagelark.app.navigation.goBack());
}

/** Imports and saves from the Library, and returns to it. */
export async function importArticle(page: Page, link: string) {
  await openImportScreen(page);
  await submitLink(page, link);
  await getButton(page, 'Save').click();
  await expectReader(page);
  await goBack(page);
}
