import { createProsePdf } from '../../test/pdf';
import { addPdf, expect, getDocumentItem, openApp, test } from '../support/app';

test('an added PDF gets its title, page count, cover and text, and the engine is then unmounted', async ({ page }) => {
  await openApp(page);

  const documentId = await addPdf(page, 'scan0042.pdf', (await createProsePdf()).bytes);

  const record = await page.evaluate((id) => pagelark.app.documents.get(id), documentId);
  expect(record).toMatchObject({ title: 'Tide Tables', pageCount: 6 });
  expect(record.wordCount).toBeGreaterThan(1200);
  const cover = getDocumentItem(page, 'Tide Tables').locator('img').first();
  await expect(cover).toHaveJSProperty('naturalHeight', 600);
  await expect(page.locator('iframe')).toHaveCount(0);
});
