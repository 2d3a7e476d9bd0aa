import { createCorruptPdf, createProsePdf } from '../../test/pdf';
import { addPdf, expect, getButton, getDocumentItem, getSheet, openApp, restartApp, test } from '../support/app';
import { dragPointer, expectPage, findWordPoint, getShownPage, openNewPdf, openReader } from './support';

test('turns pages by tap, swipe and number, and resumes after a restart', async ({ page }) => {
  await openNewPdf(page, await createProsePdf({ pageCount: 11 }));
  await page.mouse.click(380, 400);
  await expectPage(page, 2);
  await dragPointer(page, { x: 330, y: 400 }, { x: 60, y: 400 });
  await expectPage(page, 3);
  await page.mouse.click(10, 400);
  await expectPage(page, 2);

  await getButton(page, /^Go to page/).click();
  await page.getByRole('textbox', { name: 'Page number' }).fill('12');
  await getButton(page, 'Go').click();
  await expect(page.getByText('Enter a page from 1 to 11.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Page number' }).fill('6');
  await getButton(page, 'Go').click();
  await expectPage(page, 6);

  await restartApp(page);
  await expect(getDocumentItem(page, 'Tide Tables')).toHaveAccessibleName(/50% read/);
  await getDocumentItem(page, 'Tide Tables').click();
  await expectPage(page, 6);
});

test('hides the bars on a centre tap, and fits the column on a double tap', async ({ page }) => {
  const pdf = await createProsePdf();
  await openNewPdf(page, pdf);
  await page.mouse.click(195, 90);
  await expect(getButton(page, 'Outline')).toBeHidden();

  const point = await findWordPoint(page, pdf, 1, 'watched');
  await page.mouse.dblclick(point.x, point.y);
  // The column is about 305 of the page's 420 points wide, and is fitted to 366.
  await expect.poll(async () => (await getShownPage(page, 1).boundingBox()).width).toBeGreaterThan(470);
  expect((await findWordPoint(page, pdf, 1, 'Entry')).x).toBeGreaterThan(12);
});

test('follows a link and returns, and asks before opening a web address', async ({ page }) => {
  const pdf = await createProsePdf();
  await openNewPdf(page, pdf);
  const innerLink = await findWordPoint(page, pdf, 1, 'last');
  const webLink = await findWordPoint(page, pdf, 1, 'tides');
  await page.mouse.click(innerLink.x, innerLink.y);
  await expectPage(page, 6);
  await getButton(page, 'Back to page 1').click();
  await expectPage(page, 1);
  await page.mouse.click(webLink.x, webLink.y);
  await expect(getSheet(page, 'Open this link?')).toContainText('https://example.org/tides');
});

test('returns to a renamed bookmark', async ({ page }) => {
  await openNewPdf(page, await createProsePdf());
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Outline').click();
  await getButton(page, 'Chapter 2, Page 4').click();
  await expectPage(page, 4);

  await getButton(page, 'Outline').click();
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await getButton(page, 'Rename Page 1').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('The opening');
  await getButton(page, 'Save').click();
  await getButton(page, /^The opening, Page 1/).click();
  await expectPage(page, 1);
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
});

test('removes a corrupt PDF and nothing else', async ({ page }) => {
  await openApp(page);
  await addPdf(page, 'Book.pdf', (await createProsePdf()).bytes);
  await openReader(page, await addPdf(page, 'Damaged.pdf', createCorruptPdf().bytes));
  await expect(page.getByRole('heading', { name: 'Can’t open this file' })).toBeVisible();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove from library').click();
  await expect(getDocumentItem(page, 'Tide Tables')).toBeVisible();
  await expect(getDocumentItem(page, 'Damaged')).toHaveCount(0);
});

test('pans to a focused word low on the page in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const documentId = await openNewPdf(page, await createProsePdf());
  await openReader(page, documentId, { firstWordIndex: 420, lastWordIndex: 420 });
  await expect(getShownPage(page, 2).getByTestId('mark-focus')).toBeInViewport();
});
