import { createPlainPdf } from '../../test/pdf';
import { openSecondDevice, registerAccount, turnOnSync } from '../account/accounts';
import { expectPage, openReader } from '../reader/support';
import { addArticle, addPdf, expect, getDocumentItem, openApp, openTab, test } from '../support/app';

test('an article saved on one device opens on another', async ({ page, browser }) => {
  await openApp(page);
  await addArticle(page, 'Tide Tables', ['The boat left before dawn.']);
  const account = await registerAccount(page);
  await turnOnSync(page);

  const second = await openSecondDevice(browser, account);
  await openTab(second, 'Library');
  await getDocumentItem(second, 'Tide Tables').click();

  await expect(second.getByTestId('text-view')).toContainText('The boat left before dawn.');
  await second.context().close();
});

test('a PDF stays open when it merges with another device’s copy', async ({ page, browser }) => {
  const { bytes } = await createPlainPdf(['The boat left before dawn.']);
  await openApp(page);
  const account = await registerAccount(page);
  await turnOnSync(page);
  const second = await openSecondDevice(browser, account);
  await second.route('**/sync/**', (route) => route.abort());
  const survivorId = await addPdf(page, 'Tide Tables.pdf', bytes);
  await openReader(second, await addPdf(second, 'Tide Tables.pdf', bytes));
  await expectPage(second, 1);

  await second.unrouteAll();
  await second.evaluate(() => pagelark.push.deliverMessage());

  await second.waitForFunction((id) => pagelark.app.navigation.getCurrentRoute().params.documentId === id, survivorId);
  await expectPage(second, 1);
  await second.context().close();
});
