import { addArticle, expect, openApp, test } from '../support/app';
import { getFlash, leaveSpeedReader, openSpeedReader } from './support';

const LONG_WORDS = ['pseudopseudohypoparathyroidism', 'WOMMWAMMWOMMWAMM', 'Donaudampfschifffahrtskapitäns'];

/** The line boxes of the flash's glyphs. */
function measureFlash(page) {
  return getFlash(page).evaluate((element) =>
    [...element.children].flatMap((part) => {
      const range = document.createRange();
      range.selectNodeContents(part);
      return [...range.getClientRects()].map(({ left, right, top }) => ({ left, right, top: Math.round(top) }));
    }),
  );
}

test('long words fit on one line of a 320-wide screen, with the focus letter in one place', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  const documentId = await addArticle(page, 'Long words', [LONG_WORDS.join(' ')]);
  for (const [wordIndex, word] of LONG_WORDS.entries()) {
    await openSpeedReader(page, documentId, wordIndex);
    await expect(getFlash(page)).toHaveText(word);
    const stage = (await page.getByTestId('stage').boundingBox())!;
    const boxes = await measureFlash(page);
    expect(new Set(boxes.map(({ top }) => top)).size).toBe(1);
    expect(boxes[0].left).toBeGreaterThanOrEqual(stage.x);
    expect(boxes[2].right).toBeLessThanOrEqual(stage.x + stage.width);
    expect((boxes[1].left + boxes[1].right) / 2).toBeCloseTo(stage.x + 0.39 * stage.width, 0);
    await leaveSpeedReader(page);
  }
});

test('an Arabic word is one right-to-left run with fixation on', async ({ page }) => {
  await openApp(page);
  await openSpeedReader(page, await addArticle(page, 'Arabic', ['كتاب جديد']));
  await expect(getFlash(page)).toHaveJSProperty('innerHTML', 'كتاب');
  await expect(getFlash(page)).toHaveCSS('direction', 'rtl');
});
