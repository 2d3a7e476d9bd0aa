import { installTestServices } from '../../test/testServices';
import { callApi, endAccountSession, getCredentials, signedInAccount, startAccountSession } from './session';

let tokens;

function stubFetch(respond: (request: Request) => Response) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => respond(request as Request));
}

const callAllowances = () => callApi((api) => api.GET('/allowances'));
const signIn = () => startAccountSession({ accountId: 'x', email: 'reader@example.org', token: 'account-1' });

beforeEach(async () => {
  ({ tokens } = await installTestServices());
  await tokens.setToken('guest', 'guest-1');
});

afterEach(() => jest.restoreAllMocks());

it('returns to the same guest after signing out', async () => {
  await signIn();
  await endAccountSession();
  expect(await getCredentials()).toEqual({ name: 'guest', token: 'guest-1' });
});

it('ignores an account token that outlived an uninstall', async () => {
  await tokens.setToken('account', 'account-1');
  expect(await getCredentials()).toEqual({ name: 'guest', token: 'guest-1' });
});

it('signs out when a restored backup has the account without its token', async () => {
  await signIn();
  await tokens.deleteToken('account');
  await getCredentials();
  expect(signedInAccount.get()).toBeNull();
});

it('stores a renewed token', async () => {
  await signIn();
  stubFetch(() => new Response('{}', { headers: { 'X-Renewed-Token': 'account-2' } }));
  await callAllowances();
  expect(await tokens.getToken('account')).toBe('account-2');
});

it('replaces a guest that the server has forgotten, and repeats the request', async () => {
  stubFetch((request) => {
    if (request.url.endsWith('/auth/guest')) return new Response('{"token":"guest-2"}');
    return new Response('{"tier":"standard"}', {
      status: request.headers.get('Authorization') === 'Bearer guest-2' ? 200 : 401,
    });
  });
  expect(await callAllowances()).toEqual({ tier: 'standard' });
});
