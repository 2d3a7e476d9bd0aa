import { createProsePdf } from '../../test/pdf';
import { createSentences } from '../../test/pdf/layOutText';
import { expectPage, openNewPdf } from '../reader/support';
import { addArticle, expect, getButton, getSheet, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const GERMAN =
  'Das Boot verließ den Hafen vor der Dämmerung, und die Mannschaft sah das Ufer hinter sich verschwinden.';

async function closeSheet(page, title: string) {
  await getButton(page, 'Close').click();
  await getSheet(page, title).waitFor({ state: 'detached' });
}

test('listening screens', async ({ page }) => {
  await openApp(page);
  const documentId = await addArticle(page, 'A Field Guide to Tidal Marshes', [createSentences(200).join(' ')]);
  await page.evaluate((id) => pagelark.listening.startListening(id, 700), documentId);
  await getButton(page, 'Sleep timer').click();
  await captureScreen(page, 'listen-sleep-timer');
  await getButton(page, '15 minutes').click();
  await getSheet(page, 'Sleep timer').waitFor({ state: 'detached' });
  await captureScreen(page, 'listen-playing');

  await getButton(page, /^Speed, /).click();
  await captureScreen(page, 'listen-rate');
  await closeSheet(page, 'Listening speed');

  await getButton(page, 'Voice').click();
  await getButton(page, 'Preview Daniel').waitFor();
  await captureScreen(page, 'listen-voices');
  await closeSheet(page, 'Voice');

  await page.evaluate((id) => pagelark.listening.startListening(id), await addArticle(page, 'Der Hafen', [GERMAN]));
  await expect(page.getByRole('alert')).toContainText('No German voice is installed');
  await captureScreen(page, 'listen-missing-voice');

  await page.evaluate(() => (pagelark.speech.voices = []));
  await getButton(page, 'Voice').click();
  await expect(page.getByText('No voices found')).toBeVisible();
  await captureScreen(page, 'listen-no-engine');
});

test('listening in the reader', async ({ page }) => {
  const documentId = await openNewPdf(page, await createProsePdf());
  await page.evaluate((id) => pagelark.listening.startListening(id, 260), documentId);
  await expectPage(page, 2);
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'listen-page-view');
});
