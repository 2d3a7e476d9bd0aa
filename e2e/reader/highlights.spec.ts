import { readFile } from 'node:fs/promises';
import { createPlainPdf } from '../../test/pdf';
import { expect, getButton, getSheet, restartApp, test } from '../support/app';
import {
  dragPointer,
  findWordPoint,
  getTextWord,
  longPressPoint,
  longPressText,
  openNewPdf,
  openReader,
  readMarkedText,
  selectBetween,
} from './support';

const TEXT = 'The boat left the harbour before dawn, and the crew watched the salt marsh fade behind them in the mist.';

test('shows a highlight from the page in the text view, and again after a restart', async ({ page }) => {
  const pdf = await createPlainPdf([TEXT]);
  const documentId = await openNewPdf(page, pdf);
  const start = await findWordPoint(page, pdf, 1, 'harbour');
  const end = await findWordPoint(page, pdf, 1, 'fade');
  await longPressPoint(page, start);
  const handle = await page.getByTestId('handle-last').boundingBox();
  const grip = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };
  await dragPointer(page, grip, { x: grip.x + end.x - start.x, y: grip.y + end.y - start.y });
  await getButton(page, 'Highlight green').click();
  await expect(page.getByTestId('mark-green')).toBeVisible();

  const expected = 'harbour before dawn, and the crew watched the salt marsh fade';
  await getButton(page, 'Text view').click();
  await expect.poll(() => readMarkedText(page, 'green')).toBe(expected);
  await restartApp(page);
  await openReader(page, documentId);
  await expect.poll(() => readMarkedText(page, 'green')).toBe(expected);
});

test('recolours, deletes and restores a highlight made with the highlighter', async ({ page }) => {
  const pdf = await createPlainPdf([TEXT]);
  await openNewPdf(page, pdf);
  const point = await findWordPoint(page, pdf, 1, 'harbour');
  await getButton(page, 'Highlight').click();
  await dragPointer(page, point, await findWordPoint(page, pdf, 1, 'crew'));
  await expect(page.getByTestId('mark-yellow')).toBeVisible();

  await page.mouse.click(point.x, point.y);
  await getButton(page, 'Highlight pink').click();
  await expect(page.getByTestId('mark-yellow')).toHaveCount(0);
  await page.mouse.click(point.x, point.y);
  await getButton(page, 'Delete highlight').click();
  await expect(page.getByTestId('mark-pink')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('mark-pink')).toBeVisible();
});

test('exports a note that was written in the text view', async ({ page }) => {
  await openNewPdf(page, await createPlainPdf([TEXT], 'Tide Tables'));
  await getButton(page, 'Text view').click();
  await longPressText(page, 'boat');
  await getTextWord(page, 'harbour').click();
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Which *harbour*?');
  await getButton(page, 'Save').click();
  await getSheet(page, 'Note').waitFor({ state: 'detached' });

  await getButton(page, 'Outline').click();
  await page.getByRole('radio', { name: 'Highlights' }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export highlights').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '# Tide Tables\n\n## Page 1\n\n> boat left the harbour\n\n**Note:** Which \\*harbour\\*?\n',
  );
});

test('copies a selection, and speed-reads from one', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const pdf = await createPlainPdf([TEXT]);
  await openNewPdf(page, pdf);
  const point = await findWordPoint(page, pdf, 1, 'salt');
  await selectBetween(page, point, await findWordPoint(page, pdf, 1, 'crew'));
  await getButton(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('crew watched the salt');

  await longPressPoint(page, point);
  await getButton(page, 'Play').click();
  await getButton(page, 'Speed read from here').click();
  await expect(page.getByTestId('flash')).toHaveText('salt');
});
