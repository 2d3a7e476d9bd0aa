import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { NetworkError } from '../../services/api/client';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Stands where the plans go while they load, or when they cannot. `error` is null while loading. */
export function PlansPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  if (!error) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator accessibilityLabel="Loading" color={colors.accent} />
        <Text variant="detail" tone="textSecondary">
          Getting prices from the store…
        </Text>
      </Card>
    );
  }
  const isOffline = error instanceof NetworkError;
  return (
    <Card role="status" style={styles.card}>
      <Text role="heading" variant="heading" align="center">
        {isOffline ? 'No connection' : 'The store isn’t available'}
      </Text>
      <Text variant="detail" tone="textSecondary" align="center">
        {isOffline ? 'Go online to see the plans and prices.' : 'Premium can’t be bought here right now.'}
      </Text>
      <Button isCompact variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 146, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
