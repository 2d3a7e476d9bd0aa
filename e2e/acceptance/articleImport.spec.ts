import {
  getConsentBox,
  getLinkField,
  getRightsBox,
  importArticle,
  openImportScreen,
  submitLink,
  test,
} from '../article-import/support';
import { expect, getButton, openApp } from '../support/app';

test('acceptance 4: Import is disabled while either box is unticked', async ({ page }) => {
  await openApp(page);
  await openImportScreen(page);
  await getLinkField(page).fill('example.org/lighthouse-lenses');

  await getRightsBox(page).click();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await getConsentBox(page).click();
  await expect(getButton(page, 'Import')).toBeEnabled();
  await getRightsBox(page).click();
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('acceptance 5: a URL that returns 403 is refused and uses no import', async ({ page, site }) => {
  await openApp(page);
  await openImportScreen(page);
  await submitLink(page, `${site.url}/forbidden`);
  await expect(page.getByText("This page needs access we can't provide")).toBeVisible();
  await getButton(page, 'Back').click();

  // A save reads the count from the server, which then holds that import alone.
  await importArticle(page, `${site.url}/article/1`);
  await openImportScreen(page);
  await expect(page.getByText('1 of 2 free imports left')).toBeVisible();
});
