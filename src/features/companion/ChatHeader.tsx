import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAllowance } from '../../stores/allowances';
import { useTheme } from '../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { showLimit, useRequests } from './requests';

/** Below this width, in points at the default text size, the title needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 380;

function RemainingBadge({ documentId }: { documentId: string }): ReactElement {
  const { colors } = useTheme();
  const { remaining } = useAllowance('aiMessages');
  const pendingRequest = useRequests(({ pending }) => pending[documentId]);
  const label = `${pendingRequest?.remainingMessageCount ?? remaining} left today`;
  if (remaining > 0 || pendingRequest) return <Badge isPill label={label} />;
  return (
    <Touchable
      aria-label={`${label}. Get more messages`}
      onPress={() => showLimit('question')}
      style={styles.badgeTarget}
    >
      <Badge isPill label={label} tone={colors.gold} />
    </Touchable>
  );
}

interface ChatHeaderProps {
  documentId: string;
  title: string;
  passageLabel: string | undefined;
}

export function ChatHeader({ documentId, title, passageLabel }: ChatHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {width / fontScale >= MIN_WIDTH_WITH_ICON && <IconTile name="sparkles" />}
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" tone="textSecondary">
          Reading {passageLabel ?? '…'}
        </Text>
      </View>
      <RemainingBadge documentId={documentId} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  titles: { flex: 1 },
  badgeTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
