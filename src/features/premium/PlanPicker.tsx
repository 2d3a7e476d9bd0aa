import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { computeSavingPercent, formatMonthlyPrice, type Plan, type PlanId } from '../../domain/plans';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, disabled, onSelect }: PlanPickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        const savingPercent = computeSavingPercent(plan, plans);
        const saving = savingPercent > 0 && `Save ${savingPercent}%`;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={[plan.name, `${plan.displayPrice} a ${plan.period}`, saving].filter(Boolean).join(', ')}
            feedback="dim"
            disabled={disabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isSelected ? colors.accent : colors.textSecondary}
            />
            <View style={styles.texts}>
              <View style={styles.terms}>
                <View style={styles.name}>
                  <Text variant="heading">{plan.name}</Text>
                  {saving && <Badge label={saving} tone={colors.gold} />}
                </View>
                <Text variant="detail" tone="textSecondary">
                  {plan.monthCount > 1 ? `${formatMonthlyPrice(plan)} a month` : 'Cancel any time'}
                </Text>
              </View>
              <Text variant="title">{plan.displayPrice}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plans: { gap: SPACING.md },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPlan: {
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  // A long price, or large text, wraps under the name.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  terms: { flexGrow: 1, maxWidth: '100%', gap: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
