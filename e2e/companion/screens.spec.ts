import { longPressText, openReader } from '../reader/support';
import { addArticle, expect, getButton, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { KEEPER_PAGES, askQuestion, openChat, openKeeperPdf, testWithModel, watchAd } from '../support/companion';

test('companion screens with the built-in engine', async ({ page, context }) => {
  await openKeeperPdf(page);
  await getButton(page, 'Ask AI').click();
  await captureScreen(page, 'companion-disclosure');
  await getButton(page, 'Accept').click();
  await page.getByText('Reading pages 1–3').waitFor();
  await captureScreen(page, 'companion-empty');

  await context.setOffline(true);
  await askQuestion(page, 'Who won the cup?');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'companion-offline');
  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await page.getByText('Nothing in this text matches').waitFor();
  await captureScreen(page, 'companion-no-match');

  await askQuestion(page, 'When was the lighthouse built?');
  await getButton(page, /^0 left today/).waitFor();
  await captureScreen(page, 'companion-passages');
  await getButton(page, 'Summarise').click();
  await watchAd(page, 'earned');
  await page.getByText('Key sentences from the text').waitFor();
  await captureScreen(page, 'companion-summary');
});

testWithModel('companion screens with a model', async ({ page, model }) => {
  await openKeeperPdf(page, model.apiUrl);
  await openChat(page);
  await askQuestion(page, 'Why did she stay on the ledge?');
  await model.reply('', 500);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'companion-error');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('status')).toHaveText('Reading pages 1–3…');
  await model.reply(
    'The boats depended on her. In winter fog, her lamp was the only thing that showed them the way home.\n' +
      '> the fleet had no other guide through the winter fog',
  );
  await getButton(page, 'Ask again').waitFor();
  await captureScreen(page, 'companion-answer');
  await getButton(page, 'Report answer').click();
  await page.getByRole('radio', { name: 'It’s wrong' }).click();
  await captureScreen(page, 'companion-report');
});

test('companion screens for a selection', async ({ page }) => {
  await openApp(page);
  await openReader(page, await addArticle(page, 'The Keeper', KEEPER_PAGES));
  await longPressText(page, 'ledge');
  await getButton(page, 'Ask').click();
  await getButton(page, 'Accept').click();
  await page.getByText('Reading your selection').waitFor();
  await captureScreen(page, 'companion-selection');
  await askQuestion(page, 'What stands on this ledge?');
  await getButton(page, 'Look beyond the selection').click();
  await expect(getButton(page, /The lighthouse stands on a granite ledge/)).toBeVisible();
  await captureScreen(page, 'companion-article');
});
