import { test as base, expect, type Page } from '@playwright/test';
import type { appControls } from '../../dev/preview/appControls';
import type { SourceBlock } from '../../src/domain/readingText/builder';

declare const pagelark: { app: typeof appControls };

export { expect };

/** Fails a test in which the app throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Loads the preview as a fresh install. Unless `showOnboarding` is set, it starts at the Library. */
export async function openApp(page: Page, { showOnboarding = false, apiUrl = process.env.E2E_API_URL } = {}) {
  if (!showOnboarding) {
    await page.addInitScript(() => {
      if (window === top) localStorage.setItem('hasFinishedOnboarding:value', '{"id":"value","value":true}');
    });
  }
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?api=${apiUrl}`);
  await waitForStart(page);
}

async function waitForStart(page: Page) {
  await page.waitForFunction(() => 'pagelark' in globalThis && pagelark.app.navigation.isReady());
}

/** Starts the app again on what it has stored. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForStart(page);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getSheet(page: Page, title: string | RegExp) {
  return page.getByRole('dialog', { name: title, exact: true });
}

export async function openTab(page: Page, name: 'Library' | 'Stats' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

/** A document's row or tile in the Library. Its label also holds its type, detail and percentage. */
export function getDocumentItem(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title.replace(/[^\p{L}\d ]/gu, '.')}, (PDF|Article)`) });
}

/** Chooses files in the picker, from the add sheet. */
export async function pickPdfs(page: Page, files: Record<string, Uint8Array>) {
  await getButton(page, 'Add to your library').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getSheet(page, 'Add to your library')
    .getByRole('button', { name: /^Add PDF/ })
    .click();
  const payloads = Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  }));
  await (await fileChooser).setFiles(payloads);
}

/** Adds one new PDF through the picker, waits until its extraction has ended, and returns its id. */
export async function addPdf(page: Page, fileName: string, bytes: Uint8Array): Promise<string> {
  const knownIds = await page.evaluate(() => pagelark.app.documents.getAll().map(({ id }) => id));
  await pickPdfs(page, { [fileName]: bytes });
  const handle = await page.waitForFunction(
    (ids) => pagelark.app.extractionOutcomes.getAll().find(({ id }) => !ids.includes(id))?.id,
    knownIds,
    { timeout: 60_000 },
  );
  return (await handle.jsonValue())!;
}

/** Stores an article without the server, and returns its id. A block is a paragraph's text or `{ kind, text }`. */
export function addArticle(page: Page, title: string, blocks: (string | SourceBlock)[], fields = {}): Promise<string> {
  return page.evaluate((parameters) => pagelark.app.addSampleArticle(...parameters), [title, blocks, fields] as const);
}
