import { TextDecoder as NodeTextDecoder } from 'node:util';
import { createContext, runInContext } from 'node:vm';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Runs a page's inline scripts with the little of a browser that the engine host and the PDF engine use. */
function loadPage(html: string, sendToApp: (data: string) => void) {
  const listeners = new Map();
  const runScripts = (markup: string) => {
    for (const [, script] of markup.matchAll(/<script>([^]*?)<\/script>/g)) runInContext(script, page);
  };
  const canvas = { getContext: () => ({ putImageData() {} }), toDataURL: () => 'data:image/jpeg;base64,AAAA' };
  const page = createContext({
    atob,
    console,
    performance,
    // The global one is Expo's, which knows only UTF-8.
    TextDecoder: NodeTextDecoder,
    TextEncoder,
    ImageData: class {},
    addEventListener: (type, listener) => listeners.set(type, listener),
    ReactNativeWebView: { postMessage: sendToApp },
    document: {
      body: { append: runScripts },
      createRange: () => ({ createContextualFragment: (markup) => markup }),
      createElement: () => canvas,
    },
  });
  runInContext('globalThis.window = globalThis', page);
  runScripts(html);
  listeners.get('load')();
  return (data: string) => listeners.get('message')({ data });
}

/** Replaces the native component under react-native-webview's own wrapper. */
export function NativeWebView({ ref, ...props }) {
  const [handle] = useState({ sendToPage: (_data: string) => {} });
  const [{ newSource, onMessage }] = useState(props);
  useImperativeHandle(ref, () => handle);
  useEffect(() => {
    Object.assign(handle, { sendToPage: loadPage(newSource.html, (data) => onMessage({ nativeEvent: { data } })) });
  }, [handle, newSource, onMessage]);
  return <View {...props} />;
}

export const webViewCommands = { postMessage: (handle, data) => handle.sendToPage(data) };
