import { createFakeStoreClient } from '../dev/billing.fake';
import { startAccountSession } from '../src/stores/session';
import { installTestServices } from './testServices';

export const ACCOUNT_ID = '7d1f0c52-0b1e-4c57-9d43-2f6a8f1b9a01';

/** Installs the fake store, and answers `fetch` as the server does for one account. */
export async function installBillingServices({ isSignedIn = true } = {}) {
  const store = createFakeStoreClient();
  const services = await installTestServices({ storeClient: store });
  const server = { stores: ['fake'], isReachable: true, validUntil: null as string | null };

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request: Request) => {
    if (!server.isReachable) throw new TypeError('Network request failed');
    const { pathname } = new URL(request.url);
    if (pathname === '/billing/stores') return Response.json({ stores: server.stores });
    if (pathname === '/entitlement') {
      const tier = Date.parse(server.validUntil ?? '') > Date.now() ? 'premium' : 'standard';
      return Response.json({ tier, validUntil: server.validUntil, source: 'fake' });
    }
    const { accountId, expiresAt, revokedAt } = JSON.parse((await request.json()).proof);
    if (accountId !== ACCOUNT_ID) return Response.json({ code: 'conflict', message: '' }, { status: 409 });
    server.validUntil = revokedAt ?? expiresAt;
    return new Response(null, { status: 204 });
  });
  if (isSignedIn) await startAccountSession({ accountId: ACCOUNT_ID, email: 'reader@example.org', token: 'token' });
  return { services, store, server };
}
