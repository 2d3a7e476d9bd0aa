import { clampNumber } from '../domain/numbers';
import { ApiError, NetworkError, createRequestHeaders, type ApiRequest, type ApiSchemas } from '../services/api/client';
import { getServices } from '../services/Services';
import { callApi, getCredentials } from './session';

/** A download has about this many parts, and so this many steps of progress, within the bounds on a part's size. */
const PART_COUNT = 25;
const MIN_PART_BYTES = 256 * 1024;
const MAX_PART_BYTES = 4 * 1024 * 1024;
/** A part that arrives more slowly than this counts as a lost connection. */
const MIN_BYTES_PER_MS = 8;
/** An upload that reports no progress for this long counts as a lost connection. */
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

interface Transfer {
  /** The file's path in `FileService`. */
  path: string;
  /** Cancels the transfer, which then rejects. */
  signal?: AbortSignal;
  /** Receives the number of the file's bytes that have been transferred. */
  onProgress?: (byteCount: number) => void;
}

export interface Download extends Transfer {
  sizeBytes: number;
  /** `(options) => (api) => api.GET('/path', { params, ...options })` */
  requestPart: (options: { headers: Record<string, string>; parseAs: 'arrayBuffer' }) => ApiRequest<ArrayBuffer>;
}

/**
 * Fetches a file in ranges and appends them to `path`. It continues after the bytes that are already there, so calling
 * it again resumes after a failure, a cancellation or a restart. The caller verifies the content.
 */
export async function downloadFile({ path, sizeBytes, requestPart, signal, onProgress }: Download): Promise<void> {
  const { files } = getServices();
  const partBytes = clampNumber(Math.ceil(sizeBytes / PART_COUNT), MIN_PART_BYTES, MAX_PART_BYTES);
  let offset = (await files.getSize(path)) ?? 0;
  while (offset < sizeBytes) {
    onProgress?.(offset);
    const end = Math.min(offset + partBytes, sizeBytes);
    const request = requestPart({ headers: { Range: `bytes=${offset}-${end - 1}` }, parseAs: 'arrayBuffer' });
    const part = new Uint8Array(await callApi(request, { signal, timeoutMs: partBytes / MIN_BYTES_PER_MS }));
    if (part.length === sizeBytes) {
      // A server or proxy may ignore the range and send the whole file.
      await files.writeFile(path, part);
      break;
    }
    if (part.length !== end - offset) {
      const error = new Error(`the range ${offset}..${end} of ${path} has ${part.length} bytes`);
      // On Android, a connection that ends in mid-body resolves with the bytes received so far.
      throw part.length < end - offset ? new NetworkError(false, error) : error;
    }
    await files.appendBytes(path, part);
    offset = end;
  }
  onProgress?.(sizeBytes);
}

function parseErrorBody(body: string): Partial<ApiSchemas['Error']> {
  try {
    return JSON.parse(body) as ApiSchemas['Error'];
  } catch {
    // A proxy's error page is not JSON.
    return {};
  }
}

/** Sends the file at `path` to `urlPath` on the server, as a PUT request. Rejects with `ApiError` or `NetworkError`. */
export async function uploadFile({ urlPath, path, signal, onProgress }: Transfer & { urlPath: string }): Promise<void> {
  const { apiUrl, uploader } = getServices();
  const { token } = await getCredentials();
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);

  const { status, body } = await uploader({
    url: apiUrl + urlPath,
    headers: { ...createRequestHeaders(token), 'Content-Type': 'application/octet-stream' },
    path,
    signal: controller.signal,
    onProgress(byteCount) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
      onProgress?.(byteCount);
    },
  })
    .catch((cause: unknown) => {
      throw signal?.aborted ? cause : new NetworkError(controller.signal.aborted, cause);
    })
    .finally(() => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortUpload);
    });
  if (status >= 200 && status < 300) return;
  const { code = 'unknown', message = '' } = parseErrorBody(body);
  throw new ApiError(status, code, message);
}
