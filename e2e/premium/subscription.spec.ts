import { registerAccount, signIn, signOut } from '../account/accounts';
import { addArticle, expect, getButton, getDocumentItem, openTab, restartApp, test } from '../support/app';
import { getText, openPremium, setPremiumDays, subscribeToPremium } from './support';

const END_ACTIONS = {
  expiry: (page) => setPremiumDays(page, -1),
  'a refund': (page) => page.evaluate(() => pagelark.billing.refundPurchase()),
};

for (const [cause, endPremium] of Object.entries(END_ACTIONS)) {
  test(`${cause} returns the user to Standard, with books past the limit still readable`, async ({ page }) => {
    await openPremium(page);
    await subscribeToPremium(page);
    let documentId;
    for (let number = 1; number <= 7; number++) {
      documentId = await addArticle(page, `Book ${number}`, ['Estuaries fill twice a day.'], { speedEnabled: true });
    }

    await endPremium(page);

    await expect(getText(page, 'Your Premium has ended')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Library');
    await expect(page.getByRole('group', { name: 'Ad', exact: true })).toBeVisible();
    await expect(getDocumentItem(page, 'Book 7')).toBeVisible();
    expect(await page.evaluate(() => pagelark.allowances.getAllowance('speedBooks'))).toEqual({
      limit: 5,
      used: 7,
      remaining: 0,
    });
    await page.evaluate((id) => pagelark.app.navigation.navigate('SpeedReader', { documentId: id }), documentId);
    await expect(getText(page, 'Estuaries').first()).toBeVisible();
  });
}

test('a purchase that the server never saw is completed at the next start', async ({ page }) => {
  await openPremium(page);
  await page.route('**/billing/purchases', (route) => route.abort());
  await getButton(page, 'Subscribe').click();
  await expect(getText(page, 'We couldn’t confirm your payment yet')).toBeVisible();
  await page.unroute('**/billing/purchases');

  await restartApp(page);

  await openTab(page, 'Settings');
  await expect(getButton(page, /^Your subscription, Paid until/)).toBeVisible();
});

test('a subscription stays with the account that bought it', async ({ page }) => {
  const buyer = await openPremium(page);
  await subscribeToPremium(page);
  await getButton(page, 'Back').click();
  await signOut(page);

  await registerAccount(page);
  await getButton(page, /^Upgrade to Premium/).click();
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another Pagelark account');

  await getButton(page, 'Back').click();
  await signOut(page);
  await signIn(page, buyer);
  await expect(getButton(page, /^Your subscription/)).toBeVisible();
});
