import { createFakePush } from '../../../dev/push.fake';
import { installTestServices } from '../../../test/testServices';
import { startAccountSession } from '../session';
import { settingRecords } from '../settings';
import { startSyncEngine } from './engine';
import { turnOffSync, turnOnSync } from './optIn';
import { useSyncActivity } from './syncState';

let push, stopEngine, isOnline: boolean, paths: string[];

/** A server with no records, which accepts every push. */
async function respond(request: Request) {
  paths.push(new URL(request.url).pathname);
  if (!isOnline) throw new TypeError('offline');
  const body = {
    records: [],
    corrections: [],
    cursor: 'c',
    previousCursor: 'c',
    hasMore: false,
    serverTime: Date.now(),
    fileQuotaBytes: 1000,
  };
  return new Response(JSON.stringify(body));
}

async function listRequestsWithin(durationMs: number) {
  paths = [];
  await jest.advanceTimersByTimeAsync(durationMs);
  return paths;
}

const saveSetting = () => settingRecords.save({ id: 'fontSize', value: 20 });
const signInAs = (accountId: string) =>
  startAccountSession({ accountId, email: 'reader@example.org', token: accountId });

beforeEach(async () => {
  push = createFakePush();
  isOnline = true;
  await installTestServices({ push });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(globalThis, 'fetch').mockImplementation(respond);
  await signInAs('x');
  stopEngine = startSyncEngine();
});

afterEach(() => {
  stopEngine();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends nothing before the opt-in', async () => {
  await saveSetting();
  expect(await listRequestsWithin(60_000)).toEqual([]);
});

describe('with sync on', () => {
  beforeEach(async () => {
    await turnOnSync();
    await listRequestsWithin(1000);
  });

  it('pushes a write within 200 ms', async () => {
    await saveSetting();
    expect(await listRequestsWithin(200)).toEqual(['/sync/pull', '/sync/push']);
  });

  it('pulls on a push message', async () => {
    push.deliverMessage();
    expect(await listRequestsWithin(10)).toEqual(['/sync/pull']);
  });

  it('polls every 30 seconds without messages', async () => {
    expect(await listRequestsWithin(60_000)).toEqual(['/sync/pull', '/sync/pull']);
  });

  it('waits while offline, and sends the queue when the connection returns', async () => {
    isOnline = false;
    await saveSetting();
    await listRequestsWithin(10 * 60_000);
    expect(useSyncActivity.getState().recordStatus).toBe('waiting');

    isOnline = true;

    expect(await listRequestsWithin(30_000)).toContain('/sync/push');
    expect(useSyncActivity.getState().recordStatus).toBe('upToDate');
  });

  it('says so when the account has no room for a record', async () => {
    const refusal = JSON.stringify({ code: 'quota_exceeded', message: '' });
    jest
      .mocked(fetch)
      .mockImplementation(async (request) =>
        request.method === 'POST' ? new Response(refusal, { status: 413 }) : respond(request),
      );
    await saveSetting();
    await listRequestsWithin(200);
    expect(useSyncActivity.getState()).toMatchObject({
      recordStatus: 'waiting',
      problem: expect.stringContaining('no room'),
    });
  });

  it('stops when it is turned off', async () => {
    await saveSetting();
    await turnOffSync();
    expect(await listRequestsWithin(60_000)).toEqual([]);
  });

  it('sends nothing to another account that signs in', async () => {
    await saveSetting();
    await signInAs('y');
    expect(await listRequestsWithin(60_000)).toEqual([]);
  });
});
