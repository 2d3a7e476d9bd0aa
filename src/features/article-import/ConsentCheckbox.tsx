import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface ConsentCheckboxProps {
  title: string;
  detail: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentCheckbox({ title, detail, isChecked, onChange }: ConsentCheckboxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const toggleValue = (): void => {
    playSelectionHaptic();
    onChange(!isChecked);
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}. ${detail}`}
      aria-checked={isChecked}
      feedback="dim"
      onPress={toggleValue}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color={colors.textOnAccent} />}
      </View>
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="detail" tone="textSecondary">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
