import createClient, { type Client } from 'openapi-fetch';
import { UserError } from '../../domain/errors';
import { getServices } from '../Services';
import type { components, paths } from './schema.gen';

export type ApiSchemas = components['schemas'];

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server refused the request. `code` is listed in `server/internal/apperr`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
  }
}

/** No reply arrived: the phone is offline, the server is unreachable, or the time ran out. */
export class NetworkError extends UserError {
  constructor(
    readonly isTimeout: boolean,
    cause: unknown,
  ) {
    super('No connection. Check your internet and try again.', { cause });
  }
}

/** Sends one operation: `(api) => api.POST('/path', { body })`. */
export type ApiRequest<Data> = (api: Client<paths>) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface RequestOptions {
  timeoutMs?: number;
  /** Cancels the request, which then rejects with the abort error. */
  signal?: AbortSignal;
}

export function createRequestHeaders(token: string | null): Record<string, string> {
  return { 'X-Time-Zone': getServices().clock.getTimeZone(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Resolves for a 2xx reply, and otherwise rejects with `ApiError` or `NetworkError`. */
export async function sendRequest<Data>(
  request: ApiRequest<Data>,
  token: string | null,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<{ data: Data; response: Response }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  const api = createClient<paths>({
    baseUrl: getServices().apiUrl,
    headers: createRequestHeaders(token),
    signal: controller.signal,
  });

  const { data, error, response } = await request(api)
    .catch((cause: unknown) => {
      throw signal?.aborted ? cause : new NetworkError(controller.signal.aborted, cause);
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    });
  if (response.ok) return { data: data as Data, response };
  // A proxy's error page is not JSON.
  const { code = 'unknown', message = '' } = (error ?? {}) as Partial<ApiSchemas['Error']>;
  throw new ApiError(response.status, code, message);
}
