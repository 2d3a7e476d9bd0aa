import { expect, getButton, getDocumentItem, openApp, restartApp } from '../support/app';
import {
  FIRST_SENTENCE,
  TITLE,
  expectReader,
  getConsentBox,
  getLinkField,
  getRightsBox,
  goBack,
  importArticle,
  openImportScreen,
  submitLink,
  test,
} from './support';

test('a saved article keeps its source and opens offline after a restart', async ({ page, context, site }) => {
  await openApp(page);
  await importArticle(page, `Worth a read: ${site.url}/short.`);
  await restartApp(page);
  await context.setOffline(true);

  await getDocumentItem(page, TITLE).click();

  await expect(page.getByText(FIRST_SENTENCE)).toBeVisible();
  expect(await page.evaluate(() => pagelark.app.documents.getAll()[0].sourceUrl)).toBe(`${site.url}/article/1`);
  expect(site.userAgents).toEqual([expect.stringMatching(/^Pagelark/), expect.stringMatching(/^Pagelark/)]);
});

test('the same link again opens the saved article and uses no import', async ({ page, site }) => {
  await openApp(page);
  await importArticle(page, `${site.url}/article/1`);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/article/1?utm_source=mail`);
  await expectReader(page);
  await goBack(page);

  await openImportScreen(page);
  await expect(page.getByText('1 of 2 free imports left')).toBeVisible();
  await expect(getRightsBox(page)).not.toBeChecked();
});

test('Paste link takes the link from the copied text', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText('Worth a read: https://example.org/a?x=1.'));
  await openImportScreen(page, /^Paste link/);
  await expect(getLinkField(page)).toHaveValue('https://example.org/a?x=1');
});

test('Cancel returns to the link, with the boxes unticked', async ({ page, site }) => {
  await openApp(page);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/silent`);
  await getButton(page, 'Cancel').click();
  await expect(getLinkField(page)).toHaveValue(`${site.url}/silent`);
  await expect(getConsentBox(page)).not.toBeChecked();
});

test('a Save whose reply is lost keeps the preview, and the retry counts once', async ({ page, site }) => {
  await openApp(page);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/article/1`);
  await page.route('**/commit', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not saved. No connection');
  await expect(page.getByText(FIRST_SENTENCE)).toBeVisible();
  await getButton(page, 'Save').click();
  await expectReader(page);
  await goBack(page);

  await openImportScreen(page);
  await expect(page.getByText('1 of 2 free imports left')).toBeVisible();
});

test('two previews with one import left store one article', async ({ page, site }) => {
  await openApp(page);
  await importArticle(page, `${site.url}/article/1`);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/article/2`);
  await getButton(page, 'Save').waitFor();
  await page.evaluate(() => pagelark.shares.sendShare({ kind: 'text', text: 'example.org' }));
  await submitLink(page, `${site.url}/article/3`);
  await getButton(page, 'Save').click();
  await expectReader(page);
  await goBack(page);

  await getButton(page, 'Save').click();

  await expect(page.getByText('Not saved. You’ve reached your import limit.')).toBeAttached();
  expect(await page.evaluate(() => pagelark.app.documents.getAll().length)).toBe(2);
});
