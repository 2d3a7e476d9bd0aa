import type { StoreProduct } from '../domain/plans';

export interface StorePurchase {
  id: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  proof: string;
  /** The payment has not been made yet. */
  isPending: boolean;
  /** False while the store waits to hear that the purchase was delivered. */
  isFinished: boolean;
}

export interface StorePurchaseResult {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  purchases: StorePurchase[];
}

/** The phone's store, as `modules/store-billing` exposes it. It relays; `stores/billing.ts` and the server decide. */
export interface StoreClient {
  /** The store's name in the API: `apple` or `google`. */
  readonly store: string;
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's purchase sheet. The purchase carries `accountId`, which ties it to that account. */
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** The unfinished purchases and the current subscriptions. */
  getPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Has the store fetch the user's purchases again. It may ask for their password, so call it only from a tap. */
  refreshPurchases(): Promise<void>;
  /** Reports changes outside `purchaseProduct`: renewals, refunds, and pending payments that complete. */
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
