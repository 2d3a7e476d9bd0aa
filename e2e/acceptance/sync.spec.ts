import { createPlainPdf } from '../../test/pdf';
import { getSyncSwitch, openSecondDevice, registerAccount, turnOnSync } from '../account/accounts';
import { expectPage, findWordPoint, longPressPoint } from '../reader/support';
import { addPdf, expect, getButton, getDocumentItem, openApp, openTab, test } from '../support/app';

async function openFromLibrary(page, title: string) {
  await openTab(page, 'Library');
  await getDocumentItem(page, title).click();
  await expectPage(page, 1);
}

test('acceptance 9: a highlight made on A shows on B, and deleting it on B removes it from A', async ({
  page: a,
  browser,
}) => {
  const pdf = await createPlainPdf(['The boat left the harbour before dawn.']);
  await openApp(a);
  const account = await registerAccount(a);
  await turnOnSync(a);
  const b = await openSecondDevice(browser, account);
  await addPdf(a, 'Tide Tables.pdf', pdf.bytes);
  await openFromLibrary(a, 'Tide Tables');
  await openFromLibrary(b, 'Tide Tables');

  await longPressPoint(a, await findWordPoint(a, pdf, 1, 'harbour'));
  await getButton(a, 'Highlight green').click();
  await expect(b.getByTestId('mark-green')).toBeVisible();

  const point = await findWordPoint(b, pdf, 1, 'harbour');
  await b.mouse.click(point.x, point.y);
  await getButton(b, 'Delete highlight').click();
  await expect(a.getByTestId('mark-green')).toHaveCount(0);
  await b.context().close();
});

test('acceptance 10: signed out, the Cloud Sync switch is disabled and reading works without the server', async ({
  page,
}) => {
  const pdf = await createPlainPdf(['The boat left the harbour before dawn.', 'The tide turned at noon.']);
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(getSyncSwitch(page)).toBeDisabled();

  await addPdf(page, 'Tide Tables.pdf', pdf.bytes);
  await openFromLibrary(page, 'Tide Tables');
  await longPressPoint(page, await findWordPoint(page, pdf, 1, 'harbour'));
  await getButton(page, 'Highlight green').click();
  await expect(page.getByTestId('mark-green')).toBeVisible();
  await page.mouse.click(370, 420);
  await expectPage(page, 2);
});
