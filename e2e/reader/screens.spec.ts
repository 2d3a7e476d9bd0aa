import { createLockedPdf, createProsePdf, createTextlessPdf } from '../../test/pdf';
import { addArticle, addPdf, getButton, getSheet, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { findWordPoint, getTextWord, longPressText, openNewPdf, openReader, selectBetween } from './support';

const ARTICLE = [
  'The sea rises twice a day, although the Moon passes overhead only once. The second tide puzzled sailors for centuries.',
  { kind: 'heading', level: 2, text: 'The far side' },
  { kind: 'quotation', text: 'Water on the far side is pulled least, and so is left behind.' },
  { kind: 'listItem', text: 'Spring tides follow the full moon.' },
  { kind: 'listItem', text: '● Neap tides follow the quarters.' },
  { kind: 'code', text: 'height = range / 2\n  * cos(angle)' },
  'يرتفع البحر مرتين في اليوم، مع أن القمر يمر فوقنا مرة واحدة فقط.',
  'Tables give the hour of each.',
];

async function closeSheet(page, title) {
  await page.mouse.click(195, 20);
  await getSheet(page, title).waitFor({ state: 'detached' });
}

test('page view screens', async ({ page }) => {
  const pdf = await createProsePdf({ pageCount: 30 });
  await openNewPdf(page, pdf);
  const selectWords = async (first, last, occurrence = 0) =>
    selectBetween(
      page,
      await findWordPoint(page, pdf, 1, first, occurrence),
      await findWordPoint(page, pdf, 1, last, occurrence),
    );

  await selectWords('keeper', 'lifted.');
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Compare with the tide table in chapter 3.');
  await captureScreen(page, 'reader-note');
  await getButton(page, 'Save').click();
  await getSheet(page, 'Note').waitFor({ state: 'detached' });
  await selectWords('gull', 'buoys', 1);
  await getButton(page, 'Highlight green').click();
  await getButton(page, 'Bookmark').click();
  await selectWords('Turn', 'book,');
  await captureScreen(page, 'reader-selection');

  await getButton(page, 'Outline').click();
  await captureScreen(page, 'reader-contents');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await captureScreen(page, 'reader-bookmarks');
  await page.getByRole('radio', { name: 'Highlights' }).click();
  await captureScreen(page, 'reader-highlights');
});

test('search screens', async ({ page }) => {
  await openNewPdf(page, await createProsePdf());
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('salt marsh');
  await page.getByText(/^\d+ matches$/).waitFor();
  await captureScreen(page, 'reader-search');
  await getButton(page, /^Page 2,/)
    .first()
    .click();
  await getSheet(page, 'Search').waitFor({ state: 'detached' });
  await captureScreen(page, 'reader-search-hit');
  await getButton(page, 'Display options').click();
  await page.getByRole('switch', { name: 'Fit to text' }).click();
  await captureScreen(page, 'reader-page-options');
});

test('text view screens', async ({ page }) => {
  await openApp(page);
  await openReader(page, await addArticle(page, 'Why the Moon Has Two Tides', ARTICLE));
  await getTextWord(page, 'rises').waitFor();
  await captureScreen(page, 'reader-text');
  await longPressText(page, 'second');
  await getTextWord(page, 'centuries.').click();
  await captureScreen(page, 'reader-text-selection');
  await getButton(page, 'Highlight blue').click();
  await getButton(page, 'Display options').click();
  await captureScreen(page, 'reader-text-options');
  await closeSheet(page, 'Display');
  await getButton(page, 'Highlight').click();
  await captureScreen(page, 'reader-highlighter');
});

test('reader failure screens', async ({ page }) => {
  await openNewPdf(page, await createTextlessPdf());
  await getButton(page, 'Search').click();
  await captureScreen(page, 'reader-no-text');
  await getButton(page, 'Keep reading').click();
  await getButton(page, 'Back').click();
  await openReader(page, await addPdf(page, 'Locked.pdf', (await createLockedPdf()).bytes));
  await getButton(page, 'Remove').waitFor();
  await captureScreen(page, 'reader-locked');
});
