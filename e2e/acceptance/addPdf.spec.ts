import { createProsePdf } from '../../test/pdf';
import { expectPage } from '../reader/support';
import { addPdf, expect, getDocumentItem, openApp, test } from '../support/app';

test('acceptance 1: a PDF added to an empty library shows at 0%, opens in original layout and is no speed book', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await addPdf(page, 'Book.pdf', (await createProsePdf()).bytes);
  await expect(getDocumentItem(page, 'Tide Tables')).toHaveAccessibleName(/, 0% read$/);

  await getDocumentItem(page, 'Tide Tables').click();
  await expectPage(page, 1);
  expect(await page.evaluate(() => pagelark.allowances.getAllowance('speedBooks').used)).toBe(0);
});
