import { createCorruptPdf, createPlainPdf } from '../../test/pdf';
import {
  addArticle,
  addPdf,
  expect,
  getButton,
  getDocumentItem,
  openApp,
  pickPdfs,
  restartApp,
  test,
} from '../support/app';

test.beforeEach(({ page }) => openApp(page));

test('a PDF takes its own title and shows its first page as the cover', async ({ page }) => {
  await addPdf(page, 'download (3).pdf', (await createPlainPdf(['The tide came in.'], 'Tide Tables')).bytes);
  // expo-image keeps the previous element until a refreshed source has loaded.
  await expect(getDocumentItem(page, 'Tide Tables').locator('img').last()).toBeVisible();
});

test('a damaged file among several is marked and harms no other', async ({ page }) => {
  await pickPdfs(page, {
    'Damaged.pdf': (await createCorruptPdf()).bytes,
    'résumé #2 100%.PDF': (await createPlainPdf(['One.', 'Two.'])).bytes,
  });
  await expect(getDocumentItem(page, 'Damaged')).toContainText('Can’t open this file');
  await expect(getDocumentItem(page, 'résumé #2 100%')).toContainText('2 pages');
});

test('search ignores case and accents', async ({ page }) => {
  await addArticle(page, 'Café Culture', ['Text.']);
  await addArticle(page, 'Tides', ['Text.']);
  await page.getByRole('textbox', { name: 'Search' }).fill('CAFE');
  await expect(getDocumentItem(page, 'Tides')).toBeHidden();
  await expect(getDocumentItem(page, 'Café Culture')).toBeVisible();
});

test('a renamed document keeps its title after a restart', async ({ page }) => {
  await addArticle(page, 'Tides', ['Text.']);
  await getDocumentItem(page, 'Tides').click({ delay: 800 });
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('  Spring <b>tides</b> ');
  await getButton(page, 'Save').click();
  await restartApp(page);
  await expect(page.getByText('Spring <b>tides</b>', { exact: true })).toBeVisible();
});

test('a document is deleted only after confirmation', async ({ page }) => {
  await addArticle(page, 'Tides', ['Text.']);
  await getButton(page, 'Options for Tides').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').click();
  await expect(getDocumentItem(page, 'Tides')).toBeVisible();

  await getButton(page, 'Options for Tides').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete this document?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});
