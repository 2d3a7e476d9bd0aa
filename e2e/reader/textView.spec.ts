import { createProsePdf } from '../../test/pdf';
import { addArticle, expect, getButton, openApp, restartApp, test } from '../support/app';
import { expectPage, getShownPage, getTextWord, openNewPdf, openReader, readMarkedText, readProgress } from './support';

/** 200 paragraphs of 100 words, in which word N of the article is "wN". */
const NUMBERED_ARTICLE = Array.from({ length: 200 }, (_, paragraph) =>
  Array.from({ length: 100 }, (_, index) => `w${paragraph * 100 + index}`).join(' '),
);

async function expectNearTop(page, wordIndex) {
  const readTop = async () => (await getTextWord(page, `w${wordIndex}`).boundingBox()).y;
  await expect(async () => {
    expect(await readTop()).toBeGreaterThan(40);
    expect(await readTop()).toBeLessThan(170);
  }).toPass({ timeout: 20_000 });
}

/** Scrolls until the saved word has moved by `wordCount`, and returns the word that is saved in the end. */
async function scrollByWords(page, documentId, wordCount) {
  const readWordIndex = async () => (await readProgress(page, documentId))?.position.wordIndex ?? 0;
  const start = await readWordIndex();
  let wordIndex = start;
  await page.mouse.move(195, 400);
  while (Math.abs(wordIndex - start) < Math.abs(wordCount)) {
    const previous = wordIndex;
    await expect(async () => {
      await page.mouse.wheel(0, Math.sign(wordCount) * 2500);
      await expect.poll(readWordIndex, { timeout: 3000, intervals: [100] }).not.toBe(previous);
    }).toPass();
    wordIndex = await readWordIndex();
  }
  return wordIndex;
}

test('searches, jumps to a hit and marks it in both views', async ({ page }) => {
  await openNewPdf(page, await createProsePdf({ pageCount: 30 }));
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('ENTRY 27 bégins');
  await getButton(page, /^Page 27,/).click();
  await expectPage(page, 27);
  await expect(getShownPage(page, 27).getByTestId('mark-focus')).toBeVisible();

  await getButton(page, 'Text view').click();
  await expect.poll(() => readMarkedText(page, 'focus')).toBe('Entry 27 begins');
  await expect(page.getByTestId('mark-focus').first()).toBeInViewport();
  await getButton(page, 'Page view').click();
  await expectPage(page, 27);
});

test('resumes an article at the word scrolled to, also in a larger font', async ({ page }) => {
  await openApp(page);
  const documentId = await addArticle(page, 'Numbers', NUMBERED_ARTICLE);
  await openReader(page, documentId);
  await getTextWord(page, 'w0').waitFor();
  const wordIndex = await scrollByWords(page, documentId, 300);
  await expectNearTop(page, wordIndex);

  await restartApp(page);
  await openReader(page, documentId);
  await expectNearTop(page, wordIndex);
  await page.evaluate(() => pagelark.app.setSetting('fontSize', 22));
  await expectNearTop(page, wordIndex);
  expect((await readProgress(page, documentId)).position.wordIndex).toBe(wordIndex);
});

test('goes to a distant focus on the open screen, and scrolls back from it into earlier chunks', async ({ page }) => {
  await openApp(page);
  const documentId = await addArticle(page, 'Numbers', NUMBERED_ARTICLE);
  await openReader(page, documentId);
  await getTextWord(page, 'w0').waitFor();
  await openReader(page, documentId, { firstWordIndex: 15_070, lastWordIndex: 15_072 });
  await expect.poll(() => readMarkedText(page, 'focus')).toBe('w15070 w15071 w15072');
  await expect(page.getByTestId('mark-focus').first()).toBeInViewport();

  const wordIndex = await scrollByWords(page, documentId, -1700);
  expect(wordIndex).toBeGreaterThan(12_900);
  await expectNearTop(page, wordIndex);
});
