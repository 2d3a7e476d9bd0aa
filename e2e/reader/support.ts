import type { Page } from '@playwright/test';
import type { GeneratedPdf } from '../../test/pdf';
import { addPdf, expect, openApp } from '../support/app';

/** The page that the page view shows. Its neighbours are hidden from the accessibility tree. */
export function getShownPage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}

/** Waits until the page is drawn and has come to rest over the centre of the screen. */
export async function expectPage(page: Page, pageNumber: number) {
  await expect(getShownPage(page, pageNumber).locator('canvas')).toBeVisible();
  await getShownPage(page, pageNumber).locator('..').hover({ trial: true });
}

export function openReader(page: Page, documentId: string, focus?: object) {
  return page.evaluate((params) => pagelark.app.navigation.navigate('Reader', params), { documentId, focus });
}

/** Starts a fresh install, adds the PDF and opens it. Returns its id. */
export async function openNewPdf(page: Page, pdf: GeneratedPdf) {
  await openApp(page);
  const documentId = await addPdf(page, 'Book.pdf', pdf.bytes);
  await openReader(page, documentId);
  await expectPage(page, 1);
  return documentId;
}

/** The centre of a word of a generated PDF, on the screen. */
export async function findWordPoint(page: Page, pdf: GeneratedPdf, pageNumber: number, text: string, occurrence = 0) {
  const word = pdf.words.filter((candidate) => candidate.page === pageNumber && candidate.text === text)[occurrence];
  const box = await getShownPage(page, pageNumber).boundingBox();
  return { x: box.x + word.x * box.width, y: box.y + word.y * box.height };
}

export function readProgress(page: Page, documentId: string) {
  return page.evaluate((id) => pagelark.app.progressRecords.get(id), documentId);
}

export function getSelectionToolbar(page: Page) {
  return page.getByRole('toolbar', { name: 'Selection' });
}

export function getTextWord(page: Page, word: string, occurrence = 0) {
  return page.getByTestId('text-view').getByText(word, { exact: true }).nth(occurrence);
}

/** Holds the pointer down until a word is selected. */
export function longPressPoint(page: Page, point: { x: number; y: number }) {
  return selectBetween(page, point, point);
}

/** Selects a word of the text view, given with its punctuation. */
export async function longPressText(page: Page, word: string, occurrence = 0) {
  await getTextWord(page, word, occurrence).hover();
  await page.mouse.down();
  await getSelectionToolbar(page).waitFor();
  await page.mouse.up();
}

export async function dragPointer(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
}

/** Selects from one point of the page view to another, with a long press and a drag. */
export async function selectBetween(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.getByTestId('mark-selection').first().waitFor();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
  await getSelectionToolbar(page).waitFor();
}

/** The words of the text view that carry a mark of this kind. */
export async function readMarkedText(page: Page, kind: string) {
  return (await page.getByTestId(`mark-${kind}`).allTextContents()).join('');
}
