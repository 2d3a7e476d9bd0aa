import { z } from 'zod';
import { ApiError, sendRequest, type ApiRequest, type ApiSchemas, type RequestOptions } from '../services/api/client';
import { getServices } from '../services/Services';
import type { TokenName } from '../services/tokens';
import { navigation } from './navigation';
import { createLocalValue } from './storage/createLocalValue';
import { showToast } from './toasts';

const accountSchema = z.object({ id: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;

/** This decides whether the user is signed in. A token alone does not: iOS keeps the keychain after an uninstall. */
export const signedInAccount = createLocalValue<Account | null>('account', accountSchema.nullable(), null);

let guestCreation: Promise<string> | null = null;

async function createGuest(): Promise<string> {
  const { data } = await sendRequest((api) => api.POST('/auth/guest'), null);
  await getServices().tokens.setToken('guest', data.token);
  return data.token;
}

/** The guest is created on first use, and outlives a sign-in so that signing out refills no allowance. */
export async function getGuestToken(): Promise<string> {
  const token = await getServices().tokens.getToken('guest');
  return token ?? (guestCreation ??= createGuest().finally(() => (guestCreation = null)));
}

export async function startAccountSession({ accountId, email, token }: ApiSchemas['AccountSession']): Promise<void> {
  await getServices().tokens.setToken('account', token);
  await signedInAccount.set({ id: accountId, email });
}

export async function endAccountSession(): Promise<void> {
  await signedInAccount.set(null);
  await getServices().tokens.deleteToken('account');
}

async function expireAccountSession(): Promise<void> {
  await endAccountSession();
  showToast({
    message: 'You’ve been signed out. Your library is still on this device.',
    action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
  });
}

/** The signed-in account's token, else the guest's. */
export async function getCredentials(): Promise<{ name: TokenName; token: string }> {
  const account = signedInAccount.get();
  if (account) {
    const token = await getServices().tokens.getToken('account');
    if (token) return { name: 'account', token };
    // A backup restored to another phone has the account without its token.
    if (signedInAccount.get() === account) await expireAccountSession();
  }
  return { name: 'guest', token: await getGuestToken() };
}

async function sendAsUser<Data>(request: ApiRequest<Data>, options: RequestOptions, canRetry: boolean): Promise<Data> {
  const { tokens } = getServices();
  const { name, token } = await getCredentials();
  const isStillInUse = async (): Promise<boolean> => (await tokens.getToken(name)) === token;
  try {
    const { data, response } = await sendRequest(request, token, options);
    const renewedToken = response.headers.get('X-Renewed-Token');
    if (renewedToken && (await isStillInUse())) await tokens.setToken(name, renewedToken);
    return data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    if (await isStillInUse()) await (name === 'account' ? expireAccountSession() : tokens.deleteToken(name));
    if (name === 'guest' && canRetry) return sendAsUser(request, options, false);
    throw error;
  }
}

/** Calls the API as the signed-in account, or else as this device's guest. A 401 signs the account out. */
export function callApi<Data>(request: ApiRequest<Data>, options: RequestOptions = {}): Promise<Data> {
  return sendAsUser(request, options, true);
}
