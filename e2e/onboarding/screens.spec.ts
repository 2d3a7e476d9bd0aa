import { getButton, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('onboarding screens', async ({ page }) => {
  await openApp(page, { showOnboarding: true });
  for (const step of ['modes', 'storage', 'rights']) {
    await captureScreen(page, `onboarding-${step}`);
    await getButton(page, 'Next').click();
  }
  await captureScreen(page, 'onboarding-theme');
});
