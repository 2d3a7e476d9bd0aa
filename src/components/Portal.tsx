import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const usePortals = create<{ nodes: ReadonlyMap<string, ReactNode> }>(() => ({ nodes: new Map() }));

function updatePortals(change: (nodes: Map<string, ReactNode>) => void): void {
  const nodes = new Map(usePortals.getState().nodes);
  change(nodes);
  usePortals.setState({ nodes });
}

/**
 * Shows `children` above every screen. Native modals cannot do this job: iOS presents one at a time, and refuses the
 * picker or the share sheet while one is closing. The children see the root's contexts and update one render late.
 */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  useLayoutEffect(() => updatePortals((nodes) => nodes.set(id, children)), [id, children]);
  useLayoutEffect(() => () => updatePortals((nodes) => nodes.delete(id)), [id]);
  return null;
}

/** Draws the portals over `children`. Only the top layer is visible to screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const { nodes } = usePortals();
  return (
    <>
      {/* Toggling aria-hidden would otherwise flatten a view, which detaches every native view inside it. */}
      <View collapsable={false} aria-hidden={nodes.size > 0} style={styles.content}>
        {children}
      </View>
      {[...nodes].map(([id, node], index) => (
        <View key={id} collapsable={false} aria-hidden={index < nodes.size - 1} style={StyleSheet.absoluteFill}>
          {node}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
