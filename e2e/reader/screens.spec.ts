import { createProsePdf } from '../../test/pdf';
import { getButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expectPage, openNewPdf } from './support';

test('page view screens', async ({ page }) => {
  await openNewPdf(page, await createProsePdf({ pageCount: 30 }));
  await captureScreen(page, 'reader-page');
  await page.mouse.click(380, 400);
  await expectPage(page, 2);
  await getButton(page, 'Text view').click();
  await captureScreen(page, 'reader-text');
});
