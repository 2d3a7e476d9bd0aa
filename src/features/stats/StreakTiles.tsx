import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { useStreak } from '../../stores/goals';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

function StreakTile({ label, icon, dayCount }: { label: string; icon: IconName; dayCount: number }): ReactElement {
  const { colors } = useTheme();
  const value = formatCount(dayCount, 'day');
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile name={icon} size={42} tone={colors.gold} />
      <View>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" tone="textSecondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StreakTiles(): ReactElement {
  const { current, longest } = useStreak();
  return (
    <View style={styles.tiles}>
      <StreakTile label="Current streak" icon="flame" dayCount={current} />
      <StreakTile label="Longest streak" icon="trophy" dayCount={longest} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
  // On a narrow screen or with large text, the text wraps under the icon.
  tile: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, padding: SPACING.md },
});
