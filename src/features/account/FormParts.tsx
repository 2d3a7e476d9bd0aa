import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, type IconName } from '../../components/Icon';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { describeError } from '../../domain/errors';
import { NetworkError } from '../../services/api/client';
import { SPACING } from '../../theme/tokens';

export function FormIntroduction({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.introduction}>
      <IconTile name={icon} size={56} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function FailureNotice({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  return (
    <Notice
      isError
      icon={error instanceof NetworkError ? 'cloud-offline-outline' : undefined}
      message={describeError(error)}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  message: { maxWidth: 340 },
});
