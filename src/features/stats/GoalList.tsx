import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DayTotals } from '../../domain/stats/dayTotals';
import { describeGoal, getGoalProgress, isGoalMet, sortGoals } from '../../domain/stats/goals';
import type { GoalRecord } from '../../domain/stats/records';
import { runWithAllowance } from '../../stores/limitSheet';
import { goals } from '../../stores/stats';
import { reportError } from '../../stores/toasts';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { GoalForm } from './GoalForm';

interface GoalCardProps {
  goal: GoalRecord;
  totals: DayTotals;
  isActive: boolean;
  onPress: () => void;
}

function GoalCard({ goal, totals, isActive, onPress }: GoalCardProps): ReactElement {
  const { colors } = useTheme();
  const progress = getGoalProgress(goal, totals);
  const isMet = isActive && isGoalMet(goal, totals);
  const status = !isActive ? 'Paused' : isMet ? 'Met today' : `${progress} / ${goal.target}`;
  const icon = !isActive
    ? 'pause'
    : isMet
      ? 'checkmark'
      : goal.type === 'minutesPerDay'
        ? 'time-outline'
        : 'book-outline';
  return (
    <Touchable aria-label={`${describeGoal(goal)}, ${status.replace('/', 'of')}`} feedback="dim" onPress={onPress}>
      <Card style={styles.card}>
        <IconTile
          name={icon}
          tone={isActive ? undefined : { foreground: colors.textSecondary, background: colors.muted }}
        />
        <View style={styles.texts}>
          <View style={styles.titles}>
            <Text variant="row">{describeGoal(goal)}</Text>
            <Text variant="detail" tone={isMet ? 'success' : 'textSecondary'}>
              {status}
            </Text>
          </View>
          {isActive && <ProgressBar label="Progress today" fraction={progress / goal.target} />}
        </View>
      </Card>
    </Touchable>
  );
}

export function GoalList({ totals, activeGoals }: { totals: DayTotals; activeGoals: GoalRecord[] }): ReactElement {
  const allGoals = sortGoals(goals.useAll());
  const [form, setForm] = useState<{ goal?: GoalRecord } | null>(null);
  const [goalToDelete, setGoalToDelete] = useState<GoalRecord | null>(null);
  const closeForm = (): void => setForm(null);
  const openNewGoal = (): void => runWithAllowance('goals', () => setForm({}));
  const editedGoal = form?.goal;

  function toggleGoal(goal: GoalRecord, isActive: boolean): void {
    const saveGoal = (): void => void goals.update(goal.id, { active: !isActive }).catch(reportError);
    closeForm();
    if (isActive) saveGoal();
    else runWithAllowance('goals', saveGoal);
  }

  return (
    <Section
      title="Goals"
      action={<Button label="Add goal" variant="link" isCompact onPress={openNewGoal} style={styles.addButton} />}
    >
      {allGoals.map((goal) => (
        <GoalCard
          key={goal.id}
          goal={goal}
          totals={totals}
          isActive={activeGoals.includes(goal)}
          onPress={() => setForm({ goal })}
        />
      ))}
      {allGoals.length === 0 && (
        <Card style={styles.emptyCard}>
          <Row
            icon="flag-outline"
            hasTile
            title="No goals yet"
            detail="Choose minutes or pages a day."
            onPress={openNewGoal}
          />
        </Card>
      )}
      <Sheet isOpen={form !== null} title={editedGoal ? 'Edit goal' : 'New goal'} onClose={closeForm}>
        <GoalForm
          goal={editedGoal}
          isActive={activeGoals.some(({ id }) => id === editedGoal?.id)}
          onSaved={closeForm}
          onToggle={toggleGoal}
          onDelete={(goal) => {
            closeForm();
            setGoalToDelete(goal);
          }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={goalToDelete !== null}
        title="Delete this goal?"
        message="Your reading history and the days you’ve already earned stay as they are."
        confirmLabel="Delete goal"
        isDestructive
        onConfirm={() => goalToDelete && goals.remove(goalToDelete.id).catch(reportError)}
        onClose={() => setGoalToDelete(null)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  emptyCard: { paddingVertical: 6 },
  texts: { flex: 1, gap: SPACING.sm },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  addButton: { marginRight: -SPACING.lg, marginVertical: -SPACING.xs },
});
