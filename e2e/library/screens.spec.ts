import { createCorruptPdf, createProsePdf, createRotatedPdf } from '../../test/pdf';
import { addArticle, getButton, getDocumentItem, getSheet, openApp, pickPdfs, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const DAY_MS = 86_400_000;
const ARTICLES = [
  { title: 'A Field Guide to Slow Mornings', progressPct: 100, ageInDays: 8, speedEnabled: false },
  { title: 'Why the Moon Has Two Tides', progressPct: 75, ageInDays: 5, speedEnabled: true },
  { title: 'How Lighthouses Got Their Lenses', progressPct: 18, ageInDays: 1, speedEnabled: false },
  { title: 'Walden', progressPct: 42, ageInDays: 0, speedEnabled: true },
];

async function fillLibrary(page) {
  for (const { title, progressPct, ageInDays, speedEnabled } of ARTICLES) {
    const id = await addArticle(page, title, Array(60).fill('The tide came in. '.repeat(10)), { speedEnabled });
    await page.evaluate(
      async (visit) => {
        const position = { page: null, wordIndex: 0, textHash: null, prefix: '', quote: 'The' };
        await pagelark.app.progressRecords.save({ id: visit.id, position, progressPct: visit.progressPct });
        await pagelark.app.documentVisits.putRows([visit]);
      },
      { id, progressPct, openedAt: Date.now() - ageInDays * DAY_MS },
    );
  }
  await pickPdfs(page, {
    'Tidal Marsh Recovery.pdf': (await createProsePdf({ pageCount: 6, title: 'Tidal Marsh Recovery' })).bytes,
    'Lecture slides.pdf': (await createRotatedPdf()).bytes,
    'Damaged download.pdf': (await createCorruptPdf()).bytes,
  });
  await getDocumentItem(page, 'Damaged download').getByText('Can’t open this file').waitFor();
  await page.evaluate(() => pagelark.app.dismissToast());
}

/** Makes reading picked files wait. The returned handle's function then makes every read fail. */
function blockFileReads(page) {
  return page.evaluateHandle(() => {
    const { promise, reject } = Promise.withResolvers();
    const originalFetch = window.fetch;
    window.fetch = (url, options) => (String(url).startsWith('blob:') ? promise : originalFetch(url, options));
    return () => reject(new Error('the file was revoked'));
  });
}

test('empty library screens', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'library-empty');
  await getButton(page, 'Add to your library').click();
  await captureScreen(page, 'library-add');
  await getButton(page, 'Close').click();

  const failFileReads = await blockFileReads(page);
  const { bytes } = createCorruptPdf();
  await pickPdfs(page, { 'Coastal Erosion and Sediment Transport, Second Edition.pdf': bytes, 'Lecture 4.pdf': bytes });
  await page.getByText('Adding 1 of 2').waitFor();
  await captureScreen(page, 'library-adding');
  await failFileReads.evaluate((failReads) => failReads());
  await getSheet(page, 'Couldn’t add 2 files').waitFor();
  await captureScreen(page, 'library-add-failed');
});

test('library screens', async ({ page }) => {
  await openApp(page);
  await fillLibrary(page);
  await captureScreen(page, 'library-list');

  await getButton(page, 'Options for Walden').click();
  await captureScreen(page, 'library-options');
  await getButton(page, 'Rename').click();
  await getSheet(page, 'Walden').waitFor({ state: 'detached' });
  await captureScreen(page, 'library-rename');
  await getButton(page, 'Save').click();

  await getButton(page, 'Options for Walden').click();
  await getButton(page, 'Delete').click();
  await getSheet(page, 'Walden').waitFor({ state: 'detached' });
  await captureScreen(page, 'library-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Sort').click();
  await captureScreen(page, 'library-sort');
  await page.getByRole('radio', { name: 'Title' }).click();

  await getButton(page, 'Show as shelf').click();
  await captureScreen(page, 'library-shelf');

  await page.getByRole('textbox', { name: 'Search' }).fill('volcano');
  await captureScreen(page, 'library-no-matches');
});
