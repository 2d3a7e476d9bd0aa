import type { Ref } from 'react';

export interface EngineViewHandle {
  postMessage(message: string): void;
}

/** A hidden view that shows `html` with no file or network access. */
export interface EngineViewProps {
  ref: Ref<EngineViewHandle>;
  html: string;
  onMessage: (message: string) => void;
  /** The system ended the view's process. */
  onTerminated: () => void;
}

export const HOST_READY_MESSAGE = 'ready';

/**
 * The page that hosts an engine. Large inline HTML is truncated on Android, so the page starts empty and receives the
 * engine in parts, as ordinary requests. It listens in the capture phase because Android dispatches messages on
 * `document` and iOS on `window`.
 */
export const ENGINE_HOST_HTML = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'">
<body><script>
  let source = '';
  let handleRequest = async ({ id, method, parameters }) => {
    if (method === 'appendSource') {
      source += parameters;
    } else if (method === 'runSource') {
      document.body.append(document.createRange().createContextualFragment(source));
      source = '';
    } else {
      return { id, error: 'the engine did not start (method=' + method + ')' };
    }
    return { id, result: null };
  };
  function setRequestHandler(handler) {
    handleRequest = handler;
  }
  window.addEventListener('message', async (event) => {
    window.ReactNativeWebView.postMessage(JSON.stringify(await handleRequest(JSON.parse(event.data))));
  }, true);
  window.addEventListener('load', () => window.ReactNativeWebView.postMessage('${HOST_READY_MESSAGE}'));
</script></body>`;
