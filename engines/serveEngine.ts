import type { EngineMethods, EngineReply, EngineRequest } from '../src/domain/engineMessages';

/** The host page defines it, and answers each request from the app with its result. */
declare const setRequestHandler: (handler: (request: EngineRequest) => Promise<EngineReply>) => void;

/** Answers the app's requests with `methods`. An engine's `main.ts` calls it once. */
export function serveEngine<Methods extends EngineMethods>(methods: Methods): void {
  setRequestHandler(async ({ id, method, parameters }) => {
    try {
      return { id, result: (await methods[method]!(parameters as never)) ?? null };
    } catch (error) {
      return { id, error: `${method}: ${String(error)}` };
    }
  });
}
