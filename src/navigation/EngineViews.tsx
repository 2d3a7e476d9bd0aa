import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENGINE_HOST_HTML } from '../services/engineHost';
import { getServices } from '../services/Services';
import { useMountedEngines } from '../stores/engineConnections';

export function EngineViews(): ReactElement {
  const { engines } = useMountedEngines();
  const { EngineView } = getServices();
  return (
    <>
      {engines.map(({ id, viewRef, onMessage, onTerminated }) => (
        <View key={id} aria-hidden style={styles.hidden}>
          <EngineView ref={viewRef} html={ENGINE_HOST_HTML} onMessage={onMessage} onTerminated={onTerminated} />
        </View>
      ))}
    </>
  );
}

// A WebView without area may never run its scripts.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 2, height: 2, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
