import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, applyOpacity } from '../theme/palettes';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLandscapePhone } from './useIsLandscapePhone';

interface HeaderActionProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown beside the icon, or alone. */
  text?: string;
}

export function HeaderAction({ label, onPress, icon, text }: HeaderActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.actionTarget}>
      <View style={[styles.action, !icon && styles.textAction]}>
        {icon && <Icon name={icon} size={text ? 17 : 20} color={FIXED_COLORS.white} />}
        {!!text && (
          <Text variant="row" color={FIXED_COLORS.white} maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface HeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The gradient header card. `children` go under the title, or beside it on a phone in landscape. */
export function Header({ title, onBack, actions, children }: HeaderProps & { children?: ReactNode }): ReactElement {
  const isInline = useIsLandscapePhone() && !!children;
  return (
    <Gradient style={styles.card}>
      <View style={styles.titleRow}>
        {onBack && <HeaderAction label="Back" icon="chevron-back" onPress={onBack} />}
        <Text
          role="heading"
          variant="title"
          color={FIXED_COLORS.white}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {isInline && <View style={styles.inline}>{children}</View>}
        {actions}
      </View>
      {!isInline && children}
    </Gradient>
  );
}

/** The plain header of the reading screens, which give the whole screen to the text. */
export function ReadingHeader({ title, subtitle, onBack, actions }: HeaderProps & { subtitle?: string }): ReactElement {
  return (
    <View style={styles.readingHeader}>
      {onBack && <IconButton label="Back" icon="chevron-back" size={26} onPress={onBack} />}
      <View style={styles.readingTitles}>
        <Text role="heading" variant="row" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 10, marginTop: SPACING.sm, padding: SPACING.md, gap: SPACING.sm, borderRadius: RADII.card },
  titleRow: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, marginLeft: 6 },
  inline: { flex: 2, marginRight: SPACING.xs },
  actionTarget: { padding: 2 },
  action: {
    minWidth: 40,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: RADII.tile,
    backgroundColor: applyOpacity(FIXED_COLORS.white, 0.12),
  },
  // A white fill on the gradient's lightest end would take white text below 4.5:1.
  textAction: { backgroundColor: applyOpacity(FIXED_COLORS.black, 0.16) },
  readingHeader: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  readingTitles: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
});
