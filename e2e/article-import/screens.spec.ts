import { expect, getButton, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getLinkField, getRightsBox, importArticle, openImportScreen, submitLink, test } from './support';

const REFUSALS = {
  forbidden: "This page needs access we can't provide",
  pdf: 'This link is a PDF. Download it in your browser, then choose Add PDF.',
  scripted: 'This page needs a browser to run its scripts',
  missing: 'The site has no page at this address.',
};

test('import screens', async ({ page, context, site }) => {
  await openApp(page);
  await openImportScreen(page);
  await submitLink(page, 'lighthouse lenses');
  await expect(page.getByRole('alert')).toContainText('Enter a web address');
  await captureScreen(page, 'import-invalid-link');

  await getLinkField(page).fill('example.org/lighthouse-lenses');
  await getRightsBox(page).click();
  await captureScreen(page, 'import-form');
  await getRightsBox(page).click();

  await getLinkField(page).fill(`${site.url}/silent`);
  await getButton(page, 'Import').click();
  await captureScreen(page, 'import-fetching');
  await getButton(page, 'Cancel').click();

  await context.setOffline(true);
  await submitLink(page, `${site.url}/article/1`);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'import-offline');

  await context.setOffline(false);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('1 min read')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-save-failed');
});

test('refusal screens', async ({ page, site }) => {
  await openApp(page);
  await openImportScreen(page);
  for (const [path, message] of Object.entries(REFUSALS)) {
    await submitLink(page, `${site.url}/${path}`);
    await expect(page.getByText(message)).toBeVisible();
    await captureScreen(page, `import-refused-${path}`);
    await getButton(page, 'Change link').click();
  }
});

test('limit screen, from which a reward continues the import', async ({ page, site }) => {
  await openApp(page);
  await importArticle(page, `${site.url}/article/1`);
  await importArticle(page, `${site.url}/article/2`);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/article/3`);
  await expect(page.getByText('Import limit reached')).toBeVisible();
  await page.getByText('Saved to your library').waitFor({ state: 'detached' });
  await captureScreen(page, 'import-limit');

  await page.evaluate(() => pagelark.ads.setOutcome('earned'));
  await getButton(page, 'See your options').click();
  await getButton(page, /^Watch ad for/).click();
  await expect(getButton(page, 'Save')).toBeVisible();
});
