/** The methods of an engine: each takes one JSON value and returns one. */
export type EngineMethods = Record<string, (parameters: never) => unknown>;

export interface EngineRequest {
  id: number;
  method: string;
  parameters: unknown;
}

export type EngineReply = { id: number; result: unknown } | { id: number; error: string };

/** The bound on the payload of one message; Android's WebView fails on very long ones. */
export const ENGINE_PAYLOAD_BYTES = 512 * 1024;
