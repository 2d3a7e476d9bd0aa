import { expectPage, openReader } from '../reader/support';
import { addArticle, expect, getButton, getDocumentItem, openApp, openTab, restartApp, test } from '../support/app';
import { askQuestion, getChat, getQuestionInput, openChat, openKeeperPdf, testWithModel } from '../support/companion';

test('a tapped quotation turns to its page and marks its words', async ({ page }) => {
  await openKeeperPdf(page);
  await openChat(page);
  await askQuestion(page, 'How many boats are in the fleet?');
  await getButton(page, /The fleet has forty boats.*Page 3$/).click();
  await expectPage(page, 3);
  await expect(page.getByTestId('mark-focus').first()).toBeVisible();
});

test('the chat survives a restart until it is cleared', async ({ page }) => {
  await openKeeperPdf(page);
  await openChat(page);
  await askQuestion(page, 'What does the lamp burn?');
  await getButton(page, /^0 left today/).waitFor();
  await restartApp(page);
  await getDocumentItem(page, 'The Keeper').click();
  await getButton(page, 'Ask AI').click();
  await expect(getButton(page, /Its lamp burns paraffin/)).toBeVisible();
  await getButton(page, 'Clear chat').click();
  await getButton(page, 'Clear').click();
  await expect(getChat(page).getByText('What would you like to know?')).toBeVisible();
});

test('a book sends the 12,000 words around the position, and the server accepts them', async ({ page }) => {
  const paragraphs = Array.from({ length: 3000 }, (_, index) => `On day ${index} the keeper trimmed the wick at dusk.`);
  paragraphs[2000] = 'A whale surfaced beside the ledge soon after the storm.';
  await openApp(page);
  await openReader(page, await addArticle(page, 'Log', paragraphs), { firstWordIndex: 21_000, lastWordIndex: 21_000 });
  await page.getByTestId('mark-focus').waitFor();
  await openChat(page);
  await askQuestion(page, 'Where was the whale?');
  await expect(getChat(page).getByText('Sent: 50–90% of the article.')).toBeVisible();
  await getButton(page, /A whale surfaced/).click();
  await expect(page.getByTestId('text-view').getByText('A whale surfaced')).toBeInViewport();
});

test('Settings withdraws and restores consent', async ({ page }) => {
  const consentSwitch = page.getByRole('switch', { name: 'Allow AI processing' });
  async function toggleConsent() {
    await getButton(page, 'Back').click();
    await openTab(page, 'Settings');
    await consentSwitch.click();
  }
  async function reopenPdf() {
    await openTab(page, 'Library');
    await getDocumentItem(page, 'The Keeper').click();
    await expectPage(page, 1);
  }
  await openKeeperPdf(page);
  await openChat(page);
  await getButton(page, 'Close').click();
  await toggleConsent();
  await reopenPdf();
  await expect(getButton(page, 'Ask AI')).toHaveCount(0);

  await toggleConsent();
  await getButton(page, 'Accept').click();
  await reopenPdf();
  await getButton(page, 'Ask AI').click();
  await expect(getChat(page)).toBeVisible();
});

test('the input stays whole in the height that a keyboard leaves on a small phone', async ({ page }) => {
  await openKeeperPdf(page);
  await openChat(page);
  await page.setViewportSize({ width: 320, height: 280 });
  await getQuestionInput(page).fill('Why did the masons from the mainland work only at low tide?');
  await expect(getQuestionInput(page)).toBeInViewport({ ratio: 1 });
});

testWithModel('markup in an answer stays text, and an invented quotation is dropped', async ({ page, model }) => {
  const markup = `<img src=${model.apiUrl}/a.png> ![b](${model.apiUrl}/b.png)`;
  await openKeeperPdf(page, model.apiUrl);
  await openChat(page);
  await askQuestion(page, 'What does the lamp burn?');
  await model.reply(`${markup}\n> Its lamp burns whale oil\n> its lamp burns paraffin`);
  await expect(getChat(page).getByText(markup)).toBeVisible();
  await expect(getChat(page).locator('img, a')).toHaveCount(0);
  await expect(getButton(page, /lamp burns/)).toHaveText(/^“Its lamp burns paraffin”/);
});

testWithModel('an answer that is lost on its way is retried without a second charge', async ({ page, model }) => {
  await openKeeperPdf(page, model.apiUrl);
  await openChat(page);
  await page.route('**/ai', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await askQuestion(page, 'What does the lamp burn?');
  await model.reply('Paraffin.');
  await getButton(page, 'Retry').click();
  await model.reply('It burns paraffin.');
  await expect(getChat(page).getByText('It burns paraffin.')).toBeVisible();
});
