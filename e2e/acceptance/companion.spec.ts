import { expect, getButton, getSheet, test } from '../support/app';
import { askQuestion, getChat, getQuestionInput, openChat, openKeeperPdf, watchAd } from '../support/companion';

test.beforeEach(({ page }) => openKeeperPdf(page));

test('acceptance 6: with no AI messages left, a finished ad grants three and a closed ad grants none', async ({
  page,
}) => {
  await openChat(page);
  await askQuestion(page, 'What does the lamp burn?');
  await expect(getButton(page, /^0 left today/)).toBeVisible();
  await askQuestion(page, 'Who kept the light?');
  await expect(page.getByText('No AI messages left today')).toBeVisible();

  await watchAd(page, 'closed');
  await expect(getSheet(page, 'AI messages allowance').getByRole('status')).toBeVisible();
  await getButton(page, 'Not now').click();
  await getButton(page, /^0 left today/).click();

  await watchAd(page, 'earned');
  await expect(getChat(page).getByText('3 left today')).toBeVisible();
  await expect(getQuestionInput(page)).toHaveValue('Who kept the light?');
  await getButton(page, 'Send').click();
  await expect(getButton(page, /Edith Marlow kept the light/)).toBeVisible();
  await expect(getChat(page).getByText('2 left today')).toBeVisible();
});

test('acceptance 7: Ask AI shows the disclosure first, and Cancel sends nothing', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().startsWith(process.env.E2E_API_URL) && requestedUrls.push(request.url()),
  );
  await getButton(page, 'Ask AI').click();
  await expect(getSheet(page, 'Before you ask AI')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Ask AI').click();
  await expect(getSheet(page, 'Before you ask AI')).toBeVisible();
  expect(requestedUrls.filter((url) => url.endsWith('/ai'))).toEqual([]);
});

test('acceptance 8: offline, a question shows "AI needs a connection" and the counter is unchanged', async ({
  page,
  context,
}) => {
  await openChat(page);
  await context.setOffline(true);
  await askQuestion(page, 'What does the lamp burn?');
  await expect(getChat(page).getByRole('alert')).toContainText('AI needs a connection');
  await expect(getChat(page).getByText('What does the lamp burn?')).toBeVisible();
  await expect(getChat(page).getByText('1 left today')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /Its lamp burns paraffin/)).toBeVisible();
  await expect(getChat(page).getByText('0 left today')).toBeVisible();
});
