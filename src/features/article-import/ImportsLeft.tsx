import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAllowance } from '../../stores/allowances';
import { useIsPremium } from '../../stores/entitlement';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

export function ImportsLeft(): ReactElement {
  const { colors } = useTheme();
  const { limit, remaining } = useAllowance('articleImports');
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={18} color={colors.textSecondary} />
      <Text variant="detail" tone="textSecondary" style={styles.text}>
        {`${remaining} of ${limit} ${useIsPremium() ? 'imports left today' : 'free imports left'}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flexShrink: 1 },
});
