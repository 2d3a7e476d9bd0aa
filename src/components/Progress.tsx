import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clampNumber } from '../domain/numbers';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Text } from './Text';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

function getProgressRole(label: string, percentage: number): ViewProps {
  const value = Math.round(percentage);
  return { role: 'progressbar', 'aria-label': label, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': value };
}

export function ProgressBar({
  label,
  fraction,
  style,
}: ProgressProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const percentage = clampNumber(fraction, 0, 1) * 100;
  return (
    <View {...getProgressRole(label, percentage)} style={[styles.track, { backgroundColor: colors.border }, style]}>
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

/** A progress bar with `caption` at its end. */
export function CaptionedProgress({ caption, ...bar }: ProgressProps & { caption: string }): ReactElement {
  return (
    <View style={styles.captioned}>
      <ProgressBar {...bar} style={styles.fill} />
      <Text variant="caption" tone="textSecondary" align="right" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

/** A ring with `children` in its centre. */
export function ProgressRing(props: ProgressProps & { size: number; children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { size } = props;
  const fraction = clampNumber(props.fraction, 0, 1);
  const strokeWidth = size * 0.085;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View {...getProgressRole(props.label, fraction * 100)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.accentSoft} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.pill },
  captioned: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  // The width of "100%", so that bars in a list end at the same x.
  caption: { minWidth: 35, fontVariant: ['tabular-nums'] },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
