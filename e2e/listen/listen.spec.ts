import type { Page } from '@playwright/test';
import { createProsePdf } from '../../test/pdf';
import { expectPage, openNewPdf, readProgress } from '../reader/support';
import { getFlash } from '../speed-reader/support';
import { expect, getButton, getSheet, openTab, test } from '../support/app';

const getBar = (page: Page) => page.getByRole('toolbar', { name: 'Listening' });
const readMark = (page: Page) => page.evaluate(() => pagelark.listening.getMark());

async function startListening(page: Page) {
  await page.clock.install();
  const documentId = await openNewPdf(page, await createProsePdf({ pageCount: 6 }));
  await getButton(page, 'Listen').click();
  await expect(page.getByTestId('mark-spokenWord').first()).toBeVisible();
  return documentId;
}

test('listening continues across a page break and a change of tab', async ({ page }) => {
  await startListening(page);
  // A page has about 230 words, at 320 ms each.
  await page.clock.runFor(78_000);
  await expectPage(page, 2);
  await expect(page.getByTestId('mark-spokenWord').first()).toBeVisible();
  const spokenText = await page.evaluate(() => pagelark.speech.requests.map(({ text }) => text).join(' '));
  expect(spokenText).toContain('the tides online. Entry 2 begins here.');

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  const bar = (await getBar(page).boundingBox())!;
  expect(bar.y + bar.height).toBeLessThan((await page.getByRole('tablist').boundingBox())!.y);
  await page.clock.runFor(72_000);
  expect((await readMark(page)).page).toBe(3);

  await getButton(page, /Open the document$/).click();
  await expectPage(page, 3);
  await expect(getBar(page).getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('speed reading takes over from speech at the same word', async ({ page }) => {
  const documentId = await startListening(page);
  await page.clock.runFor(4000);
  await getButton(page, 'Pause').click();
  const { wordIndex } = await readMark(page);
  await getButton(page, 'Speed').click();
  await expect(getBar(page)).toBeHidden();
  const { position } = await readProgress(page, documentId);
  expect(position.wordIndex).toBe(wordIndex);
  await expect(getFlash(page)).toHaveText(position.quote.split(' ')[0]);
});

test('listening pauses at the daily limit, and continues after an ad', async ({ page }) => {
  await startListening(page);
  await page.evaluate(() => {
    pagelark.ads.setOutcome('earned');
    pagelark.allowances.setUsedSeconds('ttsSeconds', 1798);
  });
  await expect(getSheet(page, 'Listening allowance')).toBeVisible();
  expect(await page.evaluate(() => pagelark.listening.getState().status)).toBe('paused');
  await getButton(page, /^Watch ad for/).click();
  await expect(getBar(page)).toContainText('15 min left today');
  await expect(getBar(page).getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a sheet of the listen bar stays open when the phone rotates', async ({ page }) => {
  await startListening(page);
  await getButton(page, /^Speed, /).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await page.getByLabel('Listening', { exact: true }).boundingBox())!.height)
    .toBeLessThan(90);
  await expect(getSheet(page, 'Listening speed')).toBeVisible();
});
