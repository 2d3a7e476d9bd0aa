import type { Credentials } from '../domain/credentials';
import { UserError } from '../domain/errors';
import { ApiError, sendRequest, type ApiRequest, type ApiSchemas } from '../services/api/client';
import { navigation } from './navigation';
import { callApi, endAccountSession, getGuestToken, signedInAccount, startAccountSession } from './session';
import { forgetSyncAccount, turnOffSync } from './sync/optIn';
import { isSyncAccountSignedIn } from './sync/syncState';

export const { get: getAccount, useValue: useAccount, subscribe: subscribeToAccount } = signedInAccount;

type MessagesByCode = Partial<Record<string, string>>;

const COMMON_MESSAGES: MessagesByCode = {
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  invalid_request: 'That doesn’t look like an email address. Check it and try again.',
};

/** Returns a rejection handler that puts the server's refusals into the user's words. */
function explainRefusal(messages: MessagesByCode): (error: unknown) => never {
  return (error) => {
    const message = error instanceof ApiError && (messages[error.code] ?? COMMON_MESSAGES[error.code]);
    throw message ? new UserError(message, { cause: error }) : error;
  };
}

async function authenticate(
  createRequest: (guestToken: string) => ApiRequest<ApiSchemas['AccountSession']>,
): Promise<void> {
  const { data } = await sendRequest(createRequest(await getGuestToken()), null);
  await startAccountSession(data);
}

/** Opens the sign-in screen, which returns to the current one. */
export function openSignIn(): void {
  navigation.navigate('SignIn');
}

export function registerAccount(credentials: Credentials): Promise<void> {
  return authenticate(
    (guestToken) => (api) => api.POST('/auth/register', { body: { ...credentials, guestToken } }),
  ).catch(explainRefusal({ conflict: 'This email already has an account. Sign in instead.' }));
}

export function signIn(credentials: Credentials): Promise<void> {
  return authenticate((guestToken) => (api) => api.POST('/auth/login', { body: { ...credentials, guestToken } })).catch(
    explainRefusal({ invalid_credentials: 'That email and password don’t match. Check them and try again.' }),
  );
}

export async function requestResetCode(email: string): Promise<void> {
  await sendRequest((api) => api.POST('/auth/reset-code', { body: { email } }), null).catch(
    explainRefusal({ unavailable: 'We can’t send email at the moment. Please try again later.' }),
  );
}

export function resetPassword(reset: Credentials & { code: string }): Promise<void> {
  return authenticate(
    (guestToken) => (api) => api.POST('/auth/reset-password', { body: { ...reset, guestToken } }),
  ).catch(explainRefusal({ invalid_credentials: 'That code is wrong or has expired. Check it, or send a new one.' }));
}

/** Works offline. Unsent changes stay queued for this account. */
export async function signOut(): Promise<void> {
  await turnOffSync();
  await endAccountSession();
}

/** Deletes the account and its cloud data. The library on this device stays. */
export async function deleteAccount(password: string): Promise<void> {
  const wasSyncAccount = isSyncAccountSignedIn();
  await callApi((api) => api.DELETE('/account', { body: { password } })).catch(
    explainRefusal({ invalid_credentials: 'That password isn’t right.' }),
  );
  if (wasSyncAccount) await forgetSyncAccount();
  await endAccountSession();
}
