import { createProsePdf, createTextlessPdf } from '../../test/pdf';
import { addArticle, addPdf, expect, getButton, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getFlash, leaveSpeedReader, openSpeedReader } from './support';

test('speed reader screens', async ({ page }) => {
  await openApp(page);
  await openSpeedReader(page, await addPdf(page, 'tides.pdf', (await createProsePdf({ pageCount: 6 })).bytes), 560);
  await getFlash(page).waitFor();
  await captureScreen(page, 'speed-reader-paused');

  await page.getByRole('radio', { name: '3' }).click();
  await page.getByRole('switch', { name: 'Fixation' }).click();
  await captureScreen(page, 'speed-reader-three-words');
  await page.getByRole('switch', { name: 'Fixation' }).click();
  await leaveSpeedReader(page);

  await openSpeedReader(page, await addArticle(page, 'A short note', ['The end.']));
  await getButton(page, 'Play').click();
  await expect(page.getByText('You’ve reached the end')).toBeVisible();
  await captureScreen(page, 'speed-reader-finished');
  await leaveSpeedReader(page);

  await openSpeedReader(page, await addPdf(page, 'scan.pdf', (await createTextlessPdf()).bytes));
  await expect(page.getByText('Can’t speed read this')).toBeVisible();
  await captureScreen(page, 'speed-reader-no-text');
});
