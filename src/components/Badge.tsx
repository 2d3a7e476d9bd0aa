import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** The accent colour by default. */
  tone?: Tone;
  icon?: IconName;
  /** A larger, fully rounded badge, for counters. */
  isPill?: boolean;
}

export function Badge({ label, tone, icon, isPill }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tone ?? { foreground: colors.accent, background: colors.accentSoft };
  return (
    <View style={[styles.badge, isPill && styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant={isPill ? 'control' : 'caption'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 7,
  },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.pill },
  label: { fontFamily: FONTS.semibold, flexShrink: 1 },
});
