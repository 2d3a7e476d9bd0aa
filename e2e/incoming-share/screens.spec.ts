import { createPlainPdf } from '../../test/pdf';
import { expectReader, getLinkField, getRightsBox, goBack } from '../article-import/support';
import { expect, getButton, getDocumentItem, openApp, restartApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const LINK_SHARE = { kind: 'text', text: 'Lighthouse lenses https://example.org/lenses' };

async function createPdfShare() {
  const { bytes } = await createPlainPdf(['High water at noon.']);
  const uri = `data:application/pdf;base64,${Buffer.from(bytes).toString('base64')}`;
  return { kind: 'pdf', file: { uri, name: 'Tide tables.pdf' } };
}

const SHARE_METHODS = {
  warm: (page, share) => page.evaluate((value) => pagelark.shares.sendShare(value), share),
  cold: async (page, share) => {
    await page.evaluate((value) => pagelark.shares.setLaunchShare(value), share);
    await restartApp(page);
  },
};

for (const [start, sendShare] of Object.entries(SHARE_METHODS)) {
  test(`a link shared on a ${start} start fills the import form`, async ({ page }) => {
    await openApp(page, { showOnboarding: start === 'cold' });
    await sendShare(page, LINK_SHARE);
    await expect(getLinkField(page)).toHaveValue('https://example.org/lenses');
    await expect(getRightsBox(page)).not.toBeChecked();
  });

  test(`a PDF opens before onboarding on a ${start} start, and Back leads to onboarding`, async ({ page }) => {
    await openApp(page, { showOnboarding: true });
    await sendShare(page, await createPdfShare());
    await expectReader(page);
    await getButton(page, 'Add to library').click();
    await goBack(page);
    expect(await page.evaluate(() => pagelark.app.navigation.getCurrentRoute().name)).toBe('Onboarding');
    expect(await page.evaluate(() => pagelark.app.documents.getAll()[0].isInLibrary)).toBe(true);
  });
}

test('a handed-over PDF joins the library only when the user adds it', async ({ page }) => {
  await openApp(page);
  const share = await createPdfShare();
  await SHARE_METHODS.cold(page, share);
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await captureScreen(page, 'share-opened-pdf');
  await getButton(page, 'Back').click();
  await expect(page.getByText('No documents yet')).toBeVisible();

  await SHARE_METHODS.warm(page, share);
  await getButton(page, 'Add to library').click();
  await getButton(page, 'Back').click();
  await expect(getDocumentItem(page, 'Tide tables')).toBeVisible();
});
