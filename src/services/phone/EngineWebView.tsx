import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { EngineViewProps } from '../engineHost';

export function EngineWebView({ ref, html, onMessage, onTerminated }: EngineViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);

  return (
    <WebView
      ref={webViewRef}
      testID="engine-web-view"
      source={source}
      // A URL outside the whitelist opens in the system browser, so admit all and refuse them in the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowFileAccess={false}
      domStorageEnabled={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
    />
  );
}
