import { registerAccount } from '../account/accounts';
import { subscribeToPremium } from '../premium/support';
import { addArticle, expect, getButton, getDocumentItem, openApp, openTab } from '../support/app';
import { downloadVoice, test } from '../voices/support';

test('acceptance 12: a Premium user sees no ads on Library or Stats, and can download a voice', async ({
  page,
  voiceApiUrl,
}) => {
  const ad = page.getByRole('group', { name: 'Ad', exact: true });
  await openApp(page, { apiUrl: voiceApiUrl });
  await addArticle(page, 'Tides', ['Estuaries fill twice a day.']);
  await expect(ad).toBeVisible();
  await openTab(page, 'Stats');
  await expect(ad).toBeVisible();

  await registerAccount(page);
  await getButton(page, /^Upgrade to Premium/).click();
  await subscribeToPremium(page);
  await getButton(page, 'Back').click();

  await openTab(page, 'Library');
  await expect(getDocumentItem(page, 'Tides')).toBeVisible();
  await expect(ad).toHaveCount(0);
  await openTab(page, 'Stats');
  await expect(page.getByRole('heading', { name: /^Stats/ })).toBeVisible();
  await expect(ad).toHaveCount(0);

  await openTab(page, 'Settings');
  await getButton(page, 'Offline voices').click();
  await downloadVoice(page, 'Clara');
});
