import { getButton, getSheet, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('settings screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-default');

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'settings-end');

  await getButton(page, /^Font/).click();
  await captureScreen(page, 'settings-font');
  await getButton(page, 'Close').click();
  await getSheet(page, 'Font').waitFor({ state: 'detached' });

  await getButton(page, /^Default speed/).click();
  await captureScreen(page, 'settings-speed');
});
