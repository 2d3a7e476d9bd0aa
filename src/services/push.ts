import { startRetryLoop } from './retryLoop';
import { getServices } from './Services';

const CHANGES_PROTOCOL = 'pagelark.changes';
const RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Tells the app that the account has changes to pull. A message carries no data, and may be lost or repeated. */
export interface PushService {
  /** Receives the signed-in account's messages until `signal` aborts. */
  register(signal: AbortSignal): void;
  /** Returns the function that unsubscribes. */
  onMessage(listener: () => void): () => void;
}

/** Resolves when a socket that worked closes, and rejects when it never did. */
async function holdSocket(signal: AbortSignal, onMessage: () => void): Promise<void> {
  const { apiUrl, tokens } = getServices();
  const token = await tokens.getToken('account');
  if (!token || signal.aborted) throw new Error('the change socket needs an account token');
  // The token goes in a subprotocol: the WebSocket API sets no other header, and proxies log URLs.
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/changes`, [CHANGES_PROTOCOL, token]);
  const closeSocket = (): void => socket.close();
  signal.addEventListener('abort', closeSocket);
  let hasMessage = false;
  socket.onmessage = () => {
    hasMessage = true;
    onMessage();
  };
  await new Promise((resolve) => (socket.onclose = resolve));
  signal.removeEventListener('abort', closeSocket);
  if (!hasMessage) throw new Error('the change socket closed before its first message');
}

/** The server's WebSocket. It sends a message on every connection, which covers what was missed in between. */
export function createSocketPush(): PushService {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  return {
    register(signal) {
      const options = { intervalMs: RECONNECT_DELAY_MS, maxRetryDelayMs: MAX_RECONNECT_DELAY_MS, signal };
      startRetryLoop(() => holdSocket(signal, notifyListeners), options);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
