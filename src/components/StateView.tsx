import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface StateViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  isLoading?: boolean;
  isError?: boolean;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** A loading, empty, offline or error state, centred in the space it is given. */
export function StateView({
  title,
  message,
  icon,
  illustration,
  isLoading,
  isError,
  children,
}: StateViewProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {isLoading && <ActivityIndicator accessibilityLabel="Loading" size="large" color={colors.accent} />}
      {illustration ?? (icon && <IconTile name={icon} size={72} tone={isError ? colors.pdf : undefined} />)}
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant={isLoading ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A message inside a form or a sheet. */
export function Notice({
  message,
  icon,
  isError,
}: {
  message: string;
  icon?: IconName;
  isError?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = isError
    ? colors.pdf
    : { foreground: colors.textSecondary, background: colors.muted };
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: background }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={20}
        color={foreground}
      />
      <Text variant="detail" color={foreground} style={styles.noticeText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  texts: { maxWidth: 340, gap: SPACING.sm },
  actions: { width: '100%', maxWidth: 320, marginTop: SPACING.sm, gap: SPACING.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
  },
  noticeText: { flex: 1 },
}));
