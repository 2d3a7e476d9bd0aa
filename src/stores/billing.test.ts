import { waitFor } from '@testing-library/react-native';
import { ACCOUNT_ID, installBillingServices } from '../../test/billingServer';
import { NetworkError } from '../services/api/client';
import { StoreUnavailableError, billingService, startPurchaseCompletion } from './billing';
import { getTier } from './entitlement';
import { endAccountSession } from './session';

const OTHER_ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';
let services;
let store;
let server;
let purchaseProduct;
let stopCompletion;

beforeEach(async () => {
  ({ services, store, server } = await installBillingServices());
  purchaseProduct = jest.spyOn(store, 'purchaseProduct');
});

afterEach(() => {
  stopCompletion?.();
  jest.restoreAllMocks();
});

const readIsFinished = async () => (await store.getPurchases())[0].isFinished;

/** Pays in the store without the app's knowledge. */
async function payInStore(accountId, { isFinished = false } = {}) {
  await store.purchaseProduct('premium_monthly', accountId);
  if (isFinished) await store.finishPurchase();
  purchaseProduct.mockClear();
}

describe('getPlans', () => {
  it("has the store's prices", async () => {
    expect((await billingService.getPlans()).map(({ displayPrice }) => displayPrice)).toEqual(['$34.99', '$4.99']);
  });

  it.each([
    ['the build has no billing module', () => (services.storeClient = null)],
    ['the store fails', () => store.setBehavior('unavailable')],
    ['the store has no products', () => jest.spyOn(store, 'getProducts').mockResolvedValue([])],
    ['the server could not verify a purchase', () => (server.stores = ['apple'])],
  ])('sells nothing when %s', async (_name, arrange) => {
    arrange();
    await expect(billingService.getPlans()).rejects.toBeInstanceOf(StoreUnavailableError);
  });
});

describe('purchase', () => {
  it("makes the user Premium, with a purchase that names the user's account", async () => {
    expect(await billingService.purchase('premium_yearly')).toBe('active');
    expect(purchaseProduct).toHaveBeenCalledWith('premium_yearly', ACCOUNT_ID);
  });

  it('finishes the purchase once the server has it', async () => {
    await billingService.purchase('premium_yearly');
    expect(await readIsFinished()).toBe(true);
  });

  it('leaves the purchase unfinished when the server is lost after the payment', async () => {
    purchaseProduct.mockImplementationOnce((...parameters) => {
      server.isReachable = false;
      return store.purchaseProduct(...parameters);
    });
    expect(await billingService.purchase('premium_yearly')).toBe('unconfirmed');
    expect(await readIsFinished()).toBe(false);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pend', 'pending'],
  ])('grants nothing when the store behaves as %s', async (behavior, expected) => {
    store.setBehavior(behavior);
    expect(await billingService.purchase('premium_yearly')).toBe(expected);
    expect(getTier()).toBe('standard');
  });

  it('explains a declined payment', async () => {
    store.setBehavior('fail');
    await expect(billingService.purchase('premium_yearly')).rejects.toThrow('The purchase didn’t go through');
  });

  it('takes no payment while signed out', async () => {
    await endAccountSession();
    await expect(billingService.purchase('premium_yearly')).rejects.toThrow('Sign in first');
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it('takes no payment while the server is unreachable', async () => {
    server.isReachable = false;
    await expect(billingService.purchase('premium_yearly')).rejects.toBeInstanceOf(NetworkError);
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([
    ['an interrupted purchase', () => payInStore(ACCOUNT_ID)],
    ['a subscription in the other store', () => (server.validUntil = '2100-01-01T00:00:00Z')],
  ])('takes no second payment after %s', async (_name, arrange) => {
    await arrange();
    expect(await billingService.purchase('premium_yearly')).toBe('active');
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it("takes no payment while the store holds another account's subscription", async () => {
    await payInStore(OTHER_ACCOUNT_ID, { isFinished: true });
    await expect(billingService.purchase('premium_yearly')).rejects.toThrow('another Pagelark account');
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it("is not blocked by another account's unfinished purchase", async () => {
    await payInStore(OTHER_ACCOUNT_ID);
    expect(await billingService.purchase('premium_yearly')).toBe('active');
  });
});

describe('restore', () => {
  it('finds a subscription that the store fetches only when asked', async () => {
    jest.spyOn(store, 'refreshPurchases').mockImplementation(() => payInStore(ACCOUNT_ID, { isFinished: true }));
    expect(await billingService.restore()).toBe('active');
  });

  it('reports that there is nothing to restore', async () => {
    expect(await billingService.restore()).toBe('notFound');
  });
});

describe('startPurchaseCompletion', () => {
  it('completes a purchase that the server never saw', async () => {
    await payInStore(ACCOUNT_ID);
    stopCompletion = startPurchaseCompletion();
    await waitFor(() => expect(getTier()).toBe('premium'));
  });

  it('starts Premium when a pending payment is approved', async () => {
    store.setBehavior('pend');
    await billingService.purchase('premium_yearly');
    stopCompletion = startPurchaseCompletion();
    await store.approvePendingPurchase();
    await waitFor(() => expect(getTier()).toBe('premium'));
  });

  it('ends Premium after a refund', async () => {
    await billingService.purchase('premium_yearly');
    stopCompletion = startPurchaseCompletion();
    await store.refundPurchase();
    await waitFor(() => expect(getTier()).toBe('standard'));
  });
});
