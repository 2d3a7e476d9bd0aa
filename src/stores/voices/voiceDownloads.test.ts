import { installTestServices, restartStores } from '../../../test/testServices';
import { serveFiles } from '../../../test/voices/fileServer';
import { createVoice } from '../../../test/voices/sampleVoices';
import { VOICE_ENGINES } from '../../domain/voices';
import { isVoiceReady, storedVoices } from './storedVoices';
import { deleteVoice, downloadVoice, pauseVoiceDownload, useVoiceDownloads } from './voiceDownloads';

const ENGINE_URL = '/voice-engines/flite/file';
const ENGINE_TEXT = 'e'.repeat(600_000);
const clara = createVoice('clara');
const miles = createVoice('miles');
let files;
let served;
let server;

beforeEach(async () => {
  const { sizeBytes, sha256 } = createVoice(ENGINE_TEXT);
  jest.replaceProperty(VOICE_ENGINES, 'flite', { sizeBytes, sha256 });
  const services = await installTestServices();
  await services.tokens.setToken('guest', 'token');
  files = services.files;
  served = {
    [ENGINE_URL]: Buffer.from(ENGINE_TEXT),
    '/voices/clara/file': Buffer.from('clara'),
    '/voices/miles/file': Buffer.from('miles'),
  };
  server = serveFiles(served);
  useVoiceDownloads.setState({}, true);
});

afterEach(() => jest.restoreAllMocks());

const isReady = (voice) => isVoiceReady(storedVoices.get(voice.id));
const listFileSizes = () => [...files.contents.values()].map(({ length }) => length);

/** Runs `action` while the engine's second part is on its way. */
function interruptSecondRequest(action) {
  server.interceptRequest = async () => (server.requests.length === 2 ? action() : undefined);
}

it('downloads the engine with the first voice', async () => {
  await downloadVoice(clara);
  expect(isReady(clara)).toBe(true);
  expect(listFileSizes()).toEqual([600_000, 5]);
});

it('downloads the engine once for two voices started together', async () => {
  await Promise.all([downloadVoice(clara), downloadVoice(miles)]);
  expect(server.requests.filter((request) => request === `${ENGINE_URL} bytes=0-262143`)).toHaveLength(1);
  expect(isReady(miles)).toBe(true);
});

it('reports progress over the engine and the voice together', async () => {
  let download;
  interruptSecondRequest(() => void (download = useVoiceDownloads.getState().clara));
  await downloadVoice(clara);
  expect(download).toEqual({ state: 'downloading', byteCount: 262_144, totalBytes: 600_005 });
});

it.each([ENGINE_URL, '/voices/clara/file'])('refuses and removes a corrupted %s', async (url) => {
  served[url][2] ^= 1;
  await downloadVoice(clara);
  expect(isReady(clara)).toBe(false);
  expect(useVoiceDownloads.getState().clara.message).toContain('damaged');
  expect(listFileSizes()).not.toContain(served[url].length);
});

it('resumes a paused download after a restart', async () => {
  interruptSecondRequest(() => pauseVoiceDownload('clara'));
  await downloadVoice(clara);
  await restartStores();
  await downloadVoice(storedVoices.get('clara'));
  expect(server.requests[2]).toBe(`${ENGINE_URL} bytes=262144-524287`);
  expect(isReady(clara)).toBe(true);
});

it('finishes a download that is paused and resumed at once', async () => {
  let resumed;
  interruptSecondRequest(() => {
    pauseVoiceDownload('clara');
    resumed = downloadVoice(clara);
  });
  await downloadVoice(clara);
  await resumed;
  expect(isReady(clara)).toBe(true);
});

it('says that the connection was lost', async () => {
  interruptSecondRequest(() => Promise.reject(new TypeError()));
  await downloadVoice(clara);
  expect(useVoiceDownloads.getState().clara.message).toContain('No connection');
});

it('says that storage is full, and finishes on a retry', async () => {
  jest.spyOn(files, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await downloadVoice(clara);
  expect(useVoiceDownloads.getState().clara.message).toContain('out of storage');
  await downloadVoice(clara);
  expect(isReady(clara)).toBe(true);
});

it('says that Premium has ended', async () => {
  interruptSecondRequest(() => Response.json({ code: 'premium_required', message: '' }, { status: 403 }));
  await downloadVoice(clara);
  expect(useVoiceDownloads.getState().clara.message).toBe('Downloading voices needs Premium.');
});

it('leaves nothing after a cancelled download', async () => {
  let cancellation;
  interruptSecondRequest(() => void (cancellation = deleteVoice('clara')));
  await downloadVoice(clara);
  await cancellation;
  expect([storedVoices.getAll(), listFileSizes()]).toEqual([[], []]);
});

it('keeps the engine until its last voice is deleted', async () => {
  await Promise.all([downloadVoice(clara), downloadVoice(miles)]);
  await deleteVoice('clara');
  expect(listFileSizes()).toEqual([600_000, 5]);
  await deleteVoice('miles');
  expect(listFileSizes()).toEqual([]);
});

it('needs a new download when an update pins another engine', async () => {
  await downloadVoice(clara);
  jest.replaceProperty(VOICE_ENGINES, 'flite', { sizeBytes: 1, sha256: 'b'.repeat(64) });
  expect(isReady(clara)).toBe(false);
});
