import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns';
import { PLAN_TERMS, type StoreProduct } from '../src/domain/plans';
import { createId } from '../src/services/ids';
import { getServices } from '../src/services/Services';
import type { StoreClient, StorePurchase } from '../src/services/storeClient';
import { getAccount } from '../src/stores/account';
import { billingService } from '../src/stores/billing';

const STORAGE_KEY = 'fakeStorePurchase';

const PRODUCTS: StoreProduct[] = [
  { id: 'premium_yearly', displayPrice: '$34.99', price: 34.99, currencyCode: 'USD' },
  { id: 'premium_monthly', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
];

/** How the store behaves: the first four decide a purchase, and `unavailable` fails every call. */
export type FakeStoreBehavior = 'complete' | 'cancel' | 'fail' | 'pend' | 'unavailable';

/** Its JSON is the proof, which only the verifier in `server/dev` accepts. */
interface FakePurchase {
  id: string;
  productId: string;
  accountId: string;
  /** Null while the payment is pending. */
  expiresAt: string | null;
  revokedAt: string | null;
  isFinished: boolean;
}

export interface FakeStoreClient extends StoreClient {
  setBehavior(behavior: FakeStoreBehavior): void;
  /** Gives the signed-in account Premium until `validUntil`, in epoch milliseconds. A past time expires it. */
  setEntitlement(validUntil: number): Promise<void>;
  refundPurchase(): Promise<void>;
  approvePendingPurchase(): Promise<void>;
}

/** Like a real store, it remembers the purchase across restarts of the app. */
async function readPurchase(): Promise<FakePurchase | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as FakePurchase | null;
}

async function updatePurchase(changes: Partial<FakePurchase>): Promise<FakePurchase> {
  const purchase = { ...(await readPurchase()), isFinished: false, ...changes } as FakePurchase;
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
  return purchase;
}

function computeExpiry(productId: string): string {
  const { monthCount } = PLAN_TERMS.find(({ id }) => id === productId)!;
  return addMonths(getServices().clock.getTime(), monthCount).toISOString();
}

function convertPurchase({ isFinished, ...statement }: FakePurchase): StorePurchase {
  return { id: statement.id, proof: JSON.stringify(statement), isPending: statement.expiresAt === null, isFinished };
}

/** A store with fixed plans. The app's own `BillingService` runs on top of it. */
export function createFakeStoreClient(): FakeStoreClient {
  const listeners = new Set<() => void>();
  let behavior: FakeStoreBehavior = 'complete';

  function checkAvailability(): void {
    if (behavior === 'unavailable') throw new Error('the fake store is unavailable');
  }

  return {
    store: 'fake',

    async getProducts(productIds) {
      checkAvailability();
      return PRODUCTS.filter(({ id }) => productIds.includes(id));
    },
    async purchaseProduct(productId, accountId) {
      checkAvailability();
      if (behavior === 'fail') throw new Error('the fake payment was declined');
      if (behavior === 'cancel') return { status: 'cancelled', purchases: [] };
      const expiresAt = behavior === 'pend' ? null : computeExpiry(productId);
      const purchase = await updatePurchase({ id: createId(), productId, accountId, expiresAt, revokedAt: null });
      return { status: 'completed', purchases: [convertPurchase(purchase)] };
    },
    async getPurchases() {
      checkAvailability();
      const purchase = await readPurchase();
      return purchase ? [convertPurchase(purchase)] : [];
    },
    finishPurchase: async () => void (await updatePurchase({ isFinished: true })),
    refreshPurchases: async () => checkAvailability(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },

    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    async setEntitlement(validUntil) {
      const accountId = getAccount()?.id;
      if (!accountId) throw new Error('setEntitlement needs a signed-in account');
      const previous = await readPurchase();
      const id = previous?.accountId === accountId && !previous.revokedAt ? previous.id : createId();
      const expiresAt = new Date(validUntil).toISOString();
      await updatePurchase({ id, productId: 'premium_monthly', accountId, expiresAt, revokedAt: null });
      await billingService.restore();
    },
    async refundPurchase() {
      await updatePurchase({ revokedAt: new Date(getServices().clock.getTime()).toISOString() });
      listeners.forEach((listener) => listener());
    },
    async approvePendingPurchase() {
      await updatePurchase({ expiresAt: computeExpiry((await readPurchase())!.productId) });
      listeners.forEach((listener) => listener());
    },
  };
}
