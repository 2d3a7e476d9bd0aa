import { createRef, type RefObject } from 'react';
import { create } from 'zustand';
import { ENGINE_PAYLOAD_BYTES, type EngineMethods, type EngineReply } from '../domain/engineMessages';
import { HOST_READY_MESSAGE, type EngineViewHandle } from '../services/engineHost';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';

/** The longest that one request may take before the engine counts as hung. */
const REQUEST_TIMEOUT_SECONDS = 60;
/** The page's ready message settles this request id. */
const READY_REQUEST_ID = 0;

/** The engine's process was killed, hung or closed. The work can be repeated on a new connection. */
export class EngineStoppedError extends Error {}

export interface EngineConnection<Methods extends EngineMethods> {
  request<Method extends keyof Methods & string>(
    method: Method,
    parameters: Parameters<Methods[Method]>[0],
  ): Promise<Awaited<ReturnType<Methods[Method]>>>;
  /** Unmounts the view and rejects every pending request. */
  close(): void;
}

export interface MountedEngine {
  id: string;
  viewRef: RefObject<EngineViewHandle | null>;
  onMessage: (message: string) => void;
  onTerminated: () => void;
}

/** The hidden views to show: one for each open connection. */
export const useMountedEngines = create<{ engines: MountedEngine[] }>(() => ({ engines: [] }));

/** Mounts a hidden view and starts the engine bundled as `assetModule` in it. The caller closes the connection. */
export async function connectEngine<Methods extends EngineMethods>(
  assetModule: number,
): Promise<EngineConnection<Methods>> {
  const pendingRequests = new Map<number, (reply: EngineReply | Error) => void>();
  let nextRequestId = READY_REQUEST_ID + 1;
  let stopError: Error | null = null;

  const engine: MountedEngine = {
    id: createId(),
    viewRef: createRef(),
    onMessage(message) {
      const reply =
        message === HOST_READY_MESSAGE ? { id: READY_REQUEST_ID, result: null } : (JSON.parse(message) as EngineReply);
      pendingRequests.get(reply.id)?.(reply);
    },
    onTerminated: () => stopEngine('the system ended the engine process'),
  };

  function stopEngine(reason: string): void {
    const error = (stopError ??= new EngineStoppedError(reason));
    useMountedEngines.setState(({ engines }) => ({ engines: engines.filter((other) => other !== engine) }));
    for (const settle of [...pendingRequests.values()]) settle(error);
  }

  function waitForReply(id: number): Promise<unknown> {
    return new Promise((resolve, reject) => {
      // Counting ticks leaves out the time for which the system suspends the app, and the engine with it.
      let elapsedSeconds = 0;
      const timer = setInterval(() => {
        if (++elapsedSeconds >= REQUEST_TIMEOUT_SECONDS)
          stopEngine(`request ${id} exceeded ${REQUEST_TIMEOUT_SECONDS} s`);
      }, 1000);
      pendingRequests.set(id, (reply) => {
        clearInterval(timer);
        pendingRequests.delete(id);
        if (reply instanceof Error) reject(reply);
        else if ('error' in reply) reject(new Error(reply.error));
        else resolve(reply.result);
      });
    });
  }

  async function sendRequest(method: string, parameters: unknown): Promise<unknown> {
    if (stopError) throw stopError;
    const id = nextRequestId++;
    const reply = waitForReply(id);
    engine.viewRef.current?.postMessage(JSON.stringify({ id, method, parameters }));
    return reply;
  }

  const close = (): void => stopEngine('the engine connection was closed');
  try {
    const ready = waitForReply(READY_REQUEST_ID);
    useMountedEngines.setState(({ engines }) => ({ engines: [...engines, engine] }));
    const [source] = await Promise.all([getServices().files.readAsset(assetModule), ready]);
    for (let offset = 0; offset < source.length; offset += ENGINE_PAYLOAD_BYTES) {
      await sendRequest('appendSource', source.slice(offset, offset + ENGINE_PAYLOAD_BYTES));
    }
    await sendRequest('runSource', null);
  } catch (error) {
    close();
    throw error;
  }
  return { request: sendRequest as EngineConnection<Methods>['request'], close };
}
