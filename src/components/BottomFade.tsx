import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

/** Fades scrolling content into the background over `height` points, ending at the top edge of its parent. */
export function BottomFade({ height = SPACING.lg }: { height?: number }): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View style={[styles.fade, { top: -height, height }]}>
      <LinearGradient colors={[applyOpacity(background, 0), background]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
