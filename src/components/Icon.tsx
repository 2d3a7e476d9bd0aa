import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}

/** An icon on a rounded square, in the accent colour unless `tone` is given. */
export function IconTile({ name, size = 44, tone }: { name: IconName; size?: number; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tone ?? { foreground: colors.accent, background: colors.accentSoft };
  const shape = { width: size, height: size, borderRadius: Math.max(RADII.tile, size * 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
