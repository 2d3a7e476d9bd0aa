import { AppState } from 'react-native';
import { UserError } from '../domain/errors';
import { PLAN_TERMS, createPlans, type Plan, type PlanId } from '../domain/plans';
import { ApiError, sendRequest } from '../services/api/client';
import { getServices } from '../services/Services';
import type { StoreClient, StorePurchase } from '../services/storeClient';

import { getAccount, subscribeToAccount } from './account';
import { getEntitlement, getTier, refreshEntitlement, subscribeToTier, type Entitlement } from './entitlement';
import { callApi } from './session';

/** `unconfirmed`: the store took the payment, and the server has not granted Premium for it yet. */
export type BillingOutcome = 'active' | 'cancelled' | 'pending' | 'unconfirmed' | 'notFound';

export interface BillingService {
  /** Rejects with `StoreUnavailableError` when nothing can be sold. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Asks the server, and updates the cached entitlement. */
  getEntitlement(): Promise<Entitlement>;
}

export class StoreUnavailableError extends UserError {
  constructor(cause: unknown) {
    super('The store isn’t available right now. Please try again later.', { cause });
  }
}

class PurchaseOwnedError extends UserError {
  constructor() {
    super('This subscription belongs to another Pagelark account. Sign in to that account to use it.');
  }
}

function throwStoreUnavailable(cause: unknown): never {
  throw new StoreUnavailableError(cause);
}

function getStoreClient(): StoreClient {
  return getServices().storeClient ?? throwStoreUnavailable('this build has no StoreBilling module');
}

function getAccountId(): string {
  const account = getAccount();
  if (!account) throw new UserError('Sign in first, so that Premium stays with your account.');
  return account.id;
}

/** The purchase is finished only once the server has it. Until then the store reports it again at every start. */
async function submitPurchase({ id, proof, isPending, isFinished }: StorePurchase): Promise<void> {
  const client = getStoreClient();
  try {
    await callApi((api) => api.POST('/billing/purchases', { body: { store: client.store, proof } }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw error.code === 'conflict' ? new PurchaseOwnedError() : new StoreUnavailableError(error);
  }
  if (!isPending && !isFinished) await client.finishPurchase(id);
}

/** Submits every purchase and refreshes the entitlement. Returns the failures: one does not stop the others. */
async function submitPurchases(purchases: StorePurchase[]): Promise<{ purchase: StorePurchase; error: unknown }[]> {
  const failures = [];
  for (const purchase of purchases) {
    try {
      await submitPurchase(purchase);
    } catch (error) {
      failures.push({ purchase, error });
    }
  }
  await refreshEntitlement();
  return failures;
}

/** Brings the server up to date with what the store already holds for this phone. */
async function reconcilePurchases(): Promise<BillingOutcome> {
  const purchases = await getStoreClient().getPurchases().catch(throwStoreUnavailable);
  const failures = await submitPurchases(purchases);
  if (getTier() === 'premium') return 'active';
  // Another account's unfinished purchase may have expired long ago. A current subscription is listed as finished.
  const failure = failures.find(({ purchase, error }) => purchase.isFinished || !(error instanceof PurchaseOwnedError));
  if (failure) throw failure.error;
  return purchases.some(({ isPending }) => isPending) ? 'pending' : 'notFound';
}

async function confirmPayment(purchases: StorePurchase[]): Promise<BillingOutcome> {
  const failures = await submitPurchases(purchases).catch(() => []);
  if (getTier() === 'premium') return 'active';
  const conflict = failures.find(({ error }) => error instanceof PurchaseOwnedError);
  if (conflict) throw conflict.error;
  return purchases.some(({ isPending }) => isPending) ? 'pending' : 'unconfirmed';
}

export const billingService: BillingService = {
  async getPlans() {
    const client = getStoreClient();
    const { data } = await sendRequest((api) => api.GET('/billing/stores'), null);
    if (!data.stores.includes(client.store)) throwStoreUnavailable(`the server cannot verify store ${client.store}`);
    const plans = createPlans(await client.getProducts(PLAN_TERMS.map(({ id }) => id)).catch(throwStoreUnavailable));
    return plans.length > 0 ? plans : throwStoreUnavailable('the store lists none of the plans');
  },

  async purchase(planId) {
    const accountId = getAccountId();
    // Nobody pays twice: not after an interrupted purchase, and not with a subscription from the other store.
    const existingOutcome = await reconcilePurchases();
    if (existingOutcome !== 'notFound') return existingOutcome;

    const { status, purchases } = await getStoreClient()
      .purchaseProduct(planId, accountId)
      .catch((cause: unknown) => {
        throw new UserError('The purchase didn’t go through. Check your payment method and try again.', { cause });
      });
    if (status === 'completed') return confirmPayment(purchases);
    return status === 'alreadyOwned' ? reconcilePurchases() : status;
  },

  async restore() {
    getAccountId();
    const outcome = await reconcilePurchases();
    if (outcome !== 'notFound') return outcome;
    await getStoreClient()
      .refreshPurchases()
      .catch((cause: unknown) => {
        throw new UserError('Restoring didn’t finish. Please try again.', { cause });
      });
    return reconcilePurchases();
  },

  async getEntitlement() {
    await refreshEntitlement();
    return getEntitlement();
  },
};

async function completePurchases(client: StoreClient): Promise<void> {
  if (!getAccount()) return;
  const purchases = (await client.getPurchases()).filter(({ isFinished }) => !isFinished || getTier() !== 'premium');
  if (purchases.length > 0) await submitPurchases(purchases);
}

/** Completes interrupted purchases and picks up renewals, now and whenever one may have appeared. */
export function startPurchaseCompletion(): () => void {
  const client = getServices().storeClient;
  if (!client) return () => undefined;
  // A failed attempt is silent: the store keeps the purchase, and the next trigger repeats it.
  const attemptCompletion = (): void => void completePurchases(client).catch(() => undefined);

  let previousTier = getTier();
  const stopTierUpdates = subscribeToTier(() => {
    const hasEnded = previousTier === 'premium' && getTier() !== 'premium';
    previousTier = getTier();
    if (hasEnded) attemptCompletion();
  });
  const stopAccountUpdates = subscribeToAccount(attemptCompletion);
  const subscriptions = [
    client.addListener('onPurchasesChanged', attemptCompletion),
    AppState.addEventListener('change', (state) => state === 'active' && attemptCompletion()),
  ];
  attemptCompletion();
  return () => {
    stopTierUpdates();
    stopAccountUpdates();
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
