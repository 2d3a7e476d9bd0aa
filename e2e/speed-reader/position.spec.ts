import { createProsePdf } from '../../test/pdf';
import { expectPage, openNewPdf, readProgress } from '../reader/support';
import { expect, getButton, getDocumentItem, restartApp, test } from '../support/app';
import { getFlash, leaveSpeedReader } from './support';

test('speed reading starts at the turned page, and resumes at the same word after a restart', async ({ page }) => {
  await page.clock.install();
  const documentId = await openNewPdf(page, await createProsePdf({ pageCount: 6 }));
  for (const pageNumber of [2, 3]) {
    await page.mouse.click(370, 400);
    await expectPage(page, pageNumber);
  }
  await getButton(page, 'Speed').click();
  await expect(page.getByText('Entry 3 begins here.')).toBeVisible();
  await expect(getFlash(page)).toHaveText('Entry');

  // A page of about 220 words takes 44 s at the default 300 WPM.
  await getButton(page, 'Play').click();
  await page.clock.runFor(50_000);
  await getButton(page, 'Pause').click();
  await expect(page.getByText(/^Page 4 · /)).toBeVisible();
  const word = await getFlash(page).textContent();
  const { position } = await readProgress(page, documentId);
  expect(position.quote.split(' ')[0]).toBe(word);
  await leaveSpeedReader(page);
  await expectPage(page, 4);

  await restartApp(page);
  await getDocumentItem(page, 'Tide Tables').click();
  await expectPage(page, 4);
  await getButton(page, 'Speed').click();
  await expect(getFlash(page)).toHaveText(word!);
  expect((await readProgress(page, documentId)).position).toEqual(position);
});
