import type { Page } from '@playwright/test';
import { getButton } from '../support/app';

export const getFlash = (page: Page) => page.getByTestId('flash');

export async function openSpeedReader(page: Page, documentId: string, wordIndex?: number) {
  await page.evaluate((params) => pagelark.app.navigation.navigate('SpeedReader', params), { documentId, wordIndex });
}

export async function leaveSpeedReader(page: Page) {
  await getButton(page, 'Back').click();
  await getFlash(page).waitFor({ state: 'detached' });
}
