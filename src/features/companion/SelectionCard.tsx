import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, READING_FONT_FAMILIES, SPACING } from '../../theme/tokens';

/** The selection that a message is about. With `onRemove`, it is the one that the next message will send. */
export function SelectionCard({ preview, onRemove }: { preview: string; onRemove?: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.rule} />
      <Text variant="detail" numberOfLines={2} style={[styles.preview, onRemove && styles.fill]}>
        {preview}
      </Text>
      {onRemove && (
        <IconButton icon="close" label="Remove selection" size={18} color={colors.textSecondary} onPress={onRemove} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.accentSoft,
  },
  rule: { width: 3, alignSelf: 'stretch', backgroundColor: colors.accent },
  preview: {
    flexShrink: 1,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
    fontFamily: READING_FONT_FAMILIES.Merriweather.italic,
    lineHeight: 20,
  },
  fill: { flexGrow: 1, marginRight: 0 },
}));
