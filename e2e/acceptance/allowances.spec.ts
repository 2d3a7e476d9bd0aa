import { createProsePdf } from '../../test/pdf';
import { expectPage, openReader } from '../reader/support';
import { getFlash, openSpeedReader } from '../speed-reader/support';
import { addArticle, addPdf, expect, getButton, getSheet, openApp, openTab, test } from '../support/app';
import { installClock } from '../support/clock';

const PARAGRAPH = 'The boat left the harbour before dawn. '.repeat(200);

test('acceptance 2: a sixth speed book opens the Limit sheet and is not converted', async ({ page }) => {
  await openApp(page);
  for (let index = 1; index <= 5; index += 1)
    await addArticle(page, `Book ${index}`, ['Text.'], { speedEnabled: true });
  const documentId = await addPdf(page, 'Sixth.pdf', (await createProsePdf({ pageCount: 1 })).bytes);
  const readDocument = () => page.evaluate((id) => pagelark.app.documents.get(id), documentId);

  await getButton(page, `Options for ${(await readDocument()).title}`).click();
  await getButton(page, 'Enable speed reading').click();
  await expect(getSheet(page, 'Speed books allowance')).toContainText('5/5');
  expect((await readDocument()).speedEnabled).toBe(false);

  await test.step('a reward then converts it', async () => {
    await page.evaluate(() => pagelark.ads.setOutcome('earned'));
    await getButton(page, 'Watch ad for +1 speed book').click();
    await expect.poll(async () => (await readDocument()).speedEnabled).toBe(true);
  });
});

test('acceptance 3: speed reading pauses at 5:00 and the Limit sheet shows', async ({ page }) => {
  await installClock(page, '2026-03-10T12:00Z');
  await openApp(page);
  await page.evaluate(() => pagelark.allowances.setUsedSeconds('speedSeconds', 295));
  await openSpeedReader(page, await addArticle(page, 'Tides', [PARAGRAPH], { speedEnabled: true }));
  await expect(page.getByText('0:05 left today')).toBeVisible();

  await getButton(page, 'Play').click();
  await page.clock.runFor(10_000);
  await expect(getSheet(page, 'Speed reading allowance')).toContainText('5:00');
  await expect(page.getByText('0:00 left today')).toBeAttached();
  const pausedWord = await getFlash(page).textContent();
  await page.clock.runFor(500);
  await expect(getFlash(page)).toHaveText(pausedWord);
  expect(await page.evaluate(() => pagelark.stats.readingSessions.getAll())).toMatchObject([
    { mode: 'speed', seconds: 5 },
  ]);

  await test.step('a reward then resumes it', async () => {
    await page.evaluate(() => pagelark.ads.setOutcome('earned'));
    await getButton(page, 'Watch ad for +10 minutes').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
  });
});

test('acceptance 11: two days of reading make a streak of 2, and a missed day resets it', async ({ page }) => {
  await installClock(page, '2026-03-10T12:00Z');
  await openApp(page);
  const documentId = await addPdf(page, 'Tides.pdf', (await createProsePdf({ pageCount: 12 })).bytes);
  await openTab(page, 'Stats');
  await getButton(page, 'Add goal').click();
  await page.getByRole('radio', { name: '10 minutes a day' }).click();
  await getButton(page, 'Save goal').click();
  await getSheet(page, 'New goal').waitFor({ state: 'detached' });

  async function readTenMinutes(firstPage) {
    await openReader(page, documentId);
    for (let pageNumber = firstPage; pageNumber < firstPage + 5; pageNumber += 1) {
      await expectPage(page, pageNumber);
      await page.clock.fastForward('02:00');
      await page.mouse.click(370, 420);
    }
    await expectPage(page, firstPage + 5);
    await page.evaluate(() => pagelark.app.navigation.goBack());
  }
  const expectStreak = (name) => expect(page.getByRole('group', { name })).toBeVisible();

  await readTenMinutes(1);
  await expectStreak('Current streak: 1 day');
  await page.clock.fastForward('24:00:00');
  await readTenMinutes(6);
  await expectStreak('Current streak: 2 days');

  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('10 more minutes keeps your streak going.')).toBeVisible();
  await expectStreak('Current streak: 2 days');

  await page.clock.fastForward('24:00:00');
  await expectStreak('Current streak: 0 days');
  await expectStreak('Longest streak: 2 days');
  await openTab(page, 'Library');
  await expect(getButton(page, 'Streak: 0 days')).toBeVisible();
});
