import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme, type Theme } from '../theme/theme';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'link' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Fits beside other content, in place of a full-width action. */
  isCompact?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonTone({ colors }: Theme, variant: ButtonVariant, disabled: boolean): Tone {
  const isFilled = variant !== 'plain' && variant !== 'link';
  if (disabled) return { foreground: colors.textSecondary, background: isFilled ? colors.border : 'transparent' };
  return {
    primary: { foreground: colors.textOnAccent, background: colors.accent },
    secondary: { foreground: colors.accent, background: colors.accentSoft },
    plain: { foreground: colors.textSecondary, background: 'transparent' },
    link: { foreground: colors.accent, background: 'transparent' },
    destructive: { foreground: colors.textOnAccent, background: colors.error },
  }[variant];
}

export function Button({ label, variant = 'primary', icon, disabled = false, ...props }: ButtonProps): ReactElement {
  const { foreground, background } = getButtonTone(useTheme(), variant, disabled);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={props.isBusy}
      disabled={disabled || props.isBusy}
      onPress={() => props.onPress()}
      style={[styles.button, props.isCompact && styles.compact, { backgroundColor: background }, props.style]}
    >
      {props.isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !props.isBusy && <Icon name={icon} size={props.isCompact ? 17 : 20} color={foreground} />}
      <Text variant={props.isCompact ? 'control' : 'row'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, size, disabled, style }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, gap: 6, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
