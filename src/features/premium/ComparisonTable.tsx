import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { COMPARISON_ROWS } from './comparison';

export function ComparisonTable(): ReactElement {
  return (
    <RowCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        <Text variant="detail" tone="textSecondary" maxFontSizeMultiplier={1.3} style={styles.value}>
          Standard
        </Text>
        <Text variant="control" tone="accent" maxFontSizeMultiplier={1.3} style={styles.value}>
          Premium
        </Text>
      </View>
      {COMPARISON_ROWS.map(({ feature, standard, premium }) => (
        <View
          key={feature}
          accessible
          role="group"
          aria-label={`${feature}. Standard: ${standard ?? 'not included'}. Premium: ${premium}.`}
          style={styles.row}
        >
          <Text variant="control" style={styles.feature}>
            {feature}
          </Text>
          <Text variant="detail" tone="textSecondary" style={styles.value}>
            {standard ?? '—'}
          </Text>
          <Text variant="control" style={styles.value}>
            {premium}
          </Text>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  feature: { flex: 1.3 },
  value: { flex: 1 },
});
