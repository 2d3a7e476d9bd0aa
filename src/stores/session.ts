import { ApiError, sendRequest, type ApiRequest, type RequestOptions } from '../services/api/client';
import { getServices } from '../services/Services';
import type { TokenName } from '../services/tokens';

let guestCreation: Promise<string> | null = null;

async function createGuest(): Promise<string> {
  const { data } = await sendRequest((api) => api.POST('/auth/guest'), null);
  await getServices().tokens.setToken('guest', data.token);
  return data.token;
}

/** The account's token, else the guest's, which is created on first use. */
export async function getCredentials(): Promise<{ name: TokenName; token: string }> {
  const { tokens } = getServices();
  for (const name of ['account', 'guest'] as const) {
    const token = await tokens.getToken(name);
    if (token) return { name, token };
  }
  guestCreation ??= createGuest().finally(() => (guestCreation = null));
  return { name: 'guest', token: await guestCreation };
}

async function sendAsUser<Data>(request: ApiRequest<Data>, options: RequestOptions, canRetry: boolean): Promise<Data> {
  const { tokens } = getServices();
  const { name, token } = await getCredentials();
  try {
    const { data, response } = await sendRequest(request, token, options);
    const renewedToken = response.headers.get('X-Renewed-Token');
    if (renewedToken && (await tokens.getToken(name)) === token) await tokens.setToken(name, renewedToken);
    return data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    if ((await tokens.getToken(name)) === token) await tokens.deleteToken(name);
    if (name === 'guest' && canRetry) return sendAsUser(request, options, false);
    throw error;
  }
}

/** Calls the API as the signed-in account, or else as this device's guest. */
export function callApi<Data>(request: ApiRequest<Data>, options: RequestOptions = {}): Promise<Data> {
  return sendAsUser(request, options, true);
}
