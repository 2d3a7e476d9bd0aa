import { getButton, openApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('about screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, 'About').click();
  await captureScreen(page, 'about-default');

  for (const topic of ['Privacy', 'Terms']) {
    await getButton(page, topic).click();
    await captureScreen(page, `about-${topic.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Open-source licences').click();
  await captureScreen(page, 'about-licences');
  await getButton(page, /, MIT$/)
    .first()
    .click();
  await captureScreen(page, 'about-licence-text');
});
