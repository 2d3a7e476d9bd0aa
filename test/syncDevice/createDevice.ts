import { randomFillSync, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import WebSocket from 'ws';
import type { Credentials } from '../../src/domain/credentials';
import { createPageAnchor } from '../../src/domain/readingText/anchors';
import type { Services } from '../../src/services/Services';
import { createMemoryFiles } from '../memoryFiles';
import type * as Entry from './entry';

function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs: [string, string][]) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => entries.delete(key)),
  };
}

function createNativeModules(): Record<string, object> {
  return {
    '@react-native-async-storage/async-storage': createMemoryStorage(),
    '@react-navigation/native': { createNavigationContainerRef: () => ({}) },
    'expo-crypto': { getRandomValues: randomFillSync },
  };
}

const { outputFiles } = buildSync({
  entryPoints: [join(__dirname, 'entry.ts')],
  bundle: true,
  format: 'cjs',
  write: false,
  external: Object.keys(createNativeModules()),
  define: { 'globalThis.fetch': 'fetch' },
});
const runBundle = compileFunction(outputFiles[0]!.text, ['module', 'require', 'fetch', 'WebSocket']);

export type Network = (request: Request) => Promise<Response>;

export const NETWORKS = {
  online: (request) => fetch(request),
  offline: () => Promise.reject(new TypeError('offline')),
  /** The server handles each write, and its reply never arrives. */
  async losesReplies(request) {
    const response = await fetch(request);
    if (request.method === 'GET') return response;
    await response.arrayBuffer();
    throw new TypeError('connection reset');
  },
  /** Each request reaches the server twice. */
  async repeatsRequests(request) {
    await (await fetch(request.clone())).arrayBuffer();
    return fetch(request);
  },
} satisfies Record<string, Network>;

/** One installation of the app's own stores and sync code, in Node, with its own storage, clock and network. */
async function createDevice(apiUrl: string, { clockErrorMs = 0 } = {}) {
  const conditions = { network: NETWORKS.online as Network, clockErrorMs };
  const module = { exports: {} };
  const nativeModules = createNativeModules();
  runBundle(
    module,
    (name: string) => nativeModules[name],
    (request: Request) => conditions.network(request),
    WebSocket,
  );
  const app = module.exports as typeof Entry;

  const files = createMemoryFiles();
  const tokens = new Map<string, string>();
  const services: Partial<Services> = {
    apiUrl,
    files,
    push: app.createSocketPush(),
    clock: {
      getTime: () => Date.now() + conditions.clockErrorMs,
      getMonotonicTime: () => performance.now(),
      getTimeZone: () => 'UTC',
    },
    tokens: {
      getToken: async (name) => tokens.get(name) ?? null,
      setToken: async (name, token) => void tokens.set(name, token),
      deleteToken: async (name) => void tokens.delete(name),
    },
    async uploader({ url, headers, path }) {
      const response = await conditions.network(
        new Request(url, { method: 'PUT', headers, body: new Uint8Array(files.contents.get(path)!) }),
      );
      return { status: response.status, body: await response.text() };
    },
  };
  app.installServices(services as Services);
  await app.loadStorage();
  await app.ensureDeviceId();

  return {
    ...app,
    conditions,
    files,

    /** One run of record sync, as after a start of the app, without the engine's timers. */
    async syncRecords(network: Network = NETWORKS.online) {
      const controller = new AbortController();
      conditions.network = network;
      try {
        await app.createReplication(
          app.createSyncQueue(controller.signal, () => {}),
          controller.signal,
        )();
      } finally {
        conditions.network = NETWORKS.online;
        controller.abort();
      }
    },

    /** Makes `write` as if it had been made `minutes` ago. */
    async runAsMinutesAgo<Result>(minutes: number, write: () => Promise<Result>) {
      conditions.clockErrorMs -= minutes * 60_000;
      const result = await write();
      conditions.clockErrorMs += minutes * 60_000;
      return result;
    },

    syncAllFiles: () =>
      app.syncFiles(new Set(app.documents.getAll().map(({ id }) => id)), new AbortController().signal),

    async addDocument(content: string, { isInLibrary = true } = {}) {
      files.externalFiles.set('picked', Buffer.from(content));
      return (await app.addPdf({ uri: 'picked', name: 'Tide Tables.pdf' }, { isInLibrary })).documentId;
    },

    async addHighlight(documentId: string, text: string) {
      const id = randomUUID();
      const position = { start: createPageAnchor(1), end: createPageAnchor(1), startOffset: 0, endOffset: text.length };
      await app.highlights.save({ id, documentId, ...position, text, color: 'yellow', note: null, createdAt: 0 });
      return id;
    },

    listHighlightTexts: () =>
      app.highlights
        .getAll()
        .map(({ text }) => text)
        .sort(),
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

export function createCredentials() {
  return { email: `${randomUUID()}@example.org`, password: 'correct horse' };
}

export async function joinAccount(apiUrl: string, credentials: Credentials, clockErrorMs = 0) {
  const device = await createDevice(apiUrl, { clockErrorMs });
  await device.signIn(credentials);
  await device.turnOnSync();
  return device;
}

/** Devices of one new account, with sync turned on and not yet run. */
export async function createAccountDevices(apiUrl: string, clockErrorsMs: number[], credentials = createCredentials()) {
  await (await createDevice(apiUrl)).registerAccount(credentials);
  return Promise.all(clockErrorsMs.map((clockErrorMs) => joinAccount(apiUrl, credentials, clockErrorMs)));
}

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await device.syncRecords();
}
