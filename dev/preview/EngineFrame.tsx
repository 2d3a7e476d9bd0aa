import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { EngineViewProps } from '../../src/services/engineHost';

const WEB_VIEW_BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

/** Stands in for the hidden WebView: the same page and messages, in a sandboxed iframe. */
export function EngineFrame({ ref, html, onMessage }: EngineViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useEffect(() => {
    const receiveMessage = (event: MessageEvent<string>): void => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title="Engine" tabIndex={-1} sandbox="allow-scripts" srcDoc={html + WEB_VIEW_BRIDGE} />;
}
