import type { PushService } from '../src/services/push';

export interface FakePush extends PushService {
  deliverMessage(): void;
}

/** Delivers messages on demand. With `upstream`, it also passes on that service's messages. */
export function createFakePush(upstream?: PushService): FakePush {
  const listeners = new Set<() => void>();
  const deliverMessage = (): void => listeners.forEach((listener) => listener());
  upstream?.onMessage(deliverMessage);
  return {
    deliverMessage,
    register: (signal) => upstream?.register(signal),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
