import { installTestServices } from '../../test/testServices';
import { serveFiles } from '../../test/voices/fileServer';
import { NetworkError } from '../services/api/client';
import { startAccountSession } from './session';
import { downloadFile, uploadFile } from './transfers';

const CONTENT = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
const uploader = jest.fn();
let files;
let server;

beforeEach(async () => {
  const services = await installTestServices({ uploader });
  await startAccountSession({ accountId: 'x', email: 'reader@example.org', token: 'account-token' });
  files = services.files;
  server = serveFiles({ '/file': CONTENT });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startDownload(options = {}) {
  const requestPart = (partOptions) => (api) => api.GET('/file', partOptions);
  return downloadFile({ path: 'file', sizeBytes: CONTENT.length, requestPart, ...options });
}

const hasContent = () => files.contents.get('file').equals(CONTENT);

describe('downloadFile', () => {
  it('writes the whole file and reports progress', async () => {
    const byteCounts = [];
    await startDownload({ onProgress: (byteCount) => byteCounts.push(byteCount) });
    expect(hasContent()).toBe(true);
    expect(byteCounts).toEqual([0, 262_144, 524_288, 600_000]);
  });

  it('resumes after the bytes that are already there', async () => {
    await files.appendBytes('file', CONTENT.slice(0, 500_000));
    await startDownload();
    expect(server.requests).toEqual(['/file bytes=500000-599999']);
    expect(hasContent()).toBe(true);
  });

  it('keeps the parts that arrived before the connection was lost', async () => {
    server.interceptRequest = async () => (server.requests.length === 2 ? Promise.reject(new TypeError()) : undefined);
    await expect(startDownload()).rejects.toBeInstanceOf(NetworkError);
    expect(await files.getSize('file')).toBe(262_144);
  });

  it('takes the whole file from a server that ignores ranges', async () => {
    await files.appendBytes('file', CONTENT.slice(0, 1000));
    server.interceptRequest = async () => new Response(CONTENT);
    await startDownload();
    expect(hasContent()).toBe(true);
  });

  it('takes a short reply, such as a cut body or a Wi-Fi sign-in page, for a lost connection', async () => {
    server.interceptRequest = async () => new Response('<html>');
    await expect(startDownload()).rejects.toBeInstanceOf(NetworkError);
    expect(await files.getSize('file')).toBeNull();
  });
});

describe('uploadFile', () => {
  const startUpload = () => uploadFile({ urlPath: '/files/1', path: 'file' });

  it("sends the file with the account's token", async () => {
    uploader.mockResolvedValue({ status: 204, body: '' });
    await startUpload();
    expect(uploader.mock.lastCall[0]).toMatchObject({
      url: 'http://api.invalid/files/1',
      path: 'file',
      headers: { Authorization: 'Bearer account-token' },
    });
  });

  it.each([
    ['{"code":"quota_exceeded","message":""}', 'quota_exceeded'],
    ['<html>', 'unknown'],
  ])('rejects the reply %s with the code %s', async (body, code) => {
    uploader.mockResolvedValue({ status: 413, body });
    await expect(startUpload()).rejects.toMatchObject({ status: 413, code });
  });

  it('gives up on an upload that makes no progress for a minute', async () => {
    jest.useFakeTimers();
    uploader.mockImplementation(({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
    const result = startUpload().catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await result).toMatchObject({ isTimeout: true });
  });
});
