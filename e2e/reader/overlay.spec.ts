import type { Page } from '@playwright/test';
import { createPdf, stackLines } from '../../test/pdf';
import { expect, test } from '../support/app';
import { expectPage, findWordPoint, getShownPage, longPressPoint, openNewPdf } from './support';

const MAX_ERROR_POINTS = 2;
/** A word's box spans its line. The accent and the descenders make this word's ink span it too. */
const WORD = 'Égypte';
const lines = stackLines([WORD], { x: 190, y: 290 });
const PAGES = {
  plain: { lines },
  rotated: { lines, rotation: 90 },
  cropped: { lines, crop: { left: 30, top: 60, right: 380, bottom: 500 } },
  'cropped and rotated': { lines, rotation: 270, crop: { left: 30, top: 60, right: 380, bottom: 500 } },
  'of another size': { lines: stackLines([WORD], { x: 400, y: 290 }), width: 842 },
};

/** The furthest that an edge of the selection lies from the drawn glyphs, in points on the screen. */
async function measureOverlayError(page: Page, pageNumber: number) {
  const ink = await getShownPage(page, pageNumber)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      const box = { left: width, top: height, right: 0, bottom: 0 };
      for (let index = 0; index < width * height; index += 1) {
        if (data[index * 4] > 200) continue;
        box.left = Math.min(box.left, index % width);
        box.right = Math.max(box.right, (index % width) + 1);
        box.top = Math.min(box.top, Math.floor(index / width));
        box.bottom = Math.floor(index / width) + 1;
      }
      const shown = canvas.getBoundingClientRect();
      const toX = (x) => shown.left + (x * shown.width) / width;
      const toY = (y) => shown.top + (y * shown.height) / height;
      return [toX(box.left), toY(box.top), toX(box.right), toY(box.bottom)];
    });
  const { x, y, width, height } = await page.getByTestId('mark-selection').boundingBox();
  const errors = [x, y, x + width, y + height].map((edge, index) => Math.abs(edge - ink[index]));
  return Math.max(...errors);
}

test.use({ deviceScaleFactor: 2 });

test('draws the overlay on the glyphs at 1x and 3x, on every kind of page', async ({ page }) => {
  const pdf = await createPdf({ pages: Object.values(PAGES) });
  await openNewPdf(page, pdf);
  for (const [index, name] of Object.keys(PAGES).entries()) {
    const pageNumber = index + 1;
    const checkOverlay = async (zoom) => {
      await longPressPoint(page, await findWordPoint(page, pdf, pageNumber, WORD));
      const error = await measureOverlayError(page, pageNumber);
      test.info().annotations.push({ type: `${name} at ${zoom}x`, description: `${error.toFixed(2)} points` });
      expect(error, `${name} at ${zoom}x`).toBeLessThan(MAX_ERROR_POINTS);
      await page.mouse.click(195, 64);
    };

    await expectPage(page, pageNumber);
    await checkOverlay(1);
    const point = await findWordPoint(page, pdf, pageNumber, WORD);
    await page.mouse.dblclick(point.x, point.y);
    await expect(getShownPage(page, pageNumber).locator('canvas')).toHaveAttribute('width', String(390 * 3 * 2));
    await checkOverlay(3);
    await page.mouse.click(385, 64);
  }
});
