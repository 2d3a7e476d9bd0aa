import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { goalFormSchema, parseGoalTarget, type GoalFormValues } from '../../domain/stats/goalForm';
import { describeGoal } from '../../domain/stats/goals';
import type { GoalRecord, GoalType } from '../../domain/stats/records';
import { addGoal } from '../../stores/goals';
import { goals } from '../../stores/stats';
import { reportError } from '../../stores/toasts';
import { SPACING } from '../../theme/tokens';

const TYPE_OPTIONS: { value: GoalType; label: string }[] = [
  { value: 'minutesPerDay', label: 'Minutes' },
  { value: 'pagesPerDay', label: 'Pages' },
];
const SUGGESTED_TARGETS = [5, 10, 20, 30];
const DEFAULT_TARGET = 10;

const TYPE_TEXTS: Record<GoalType, { label: string; explanation: string }> = {
  minutesPerDay: { label: 'Minutes a day', explanation: 'Reading, speed reading and listening all count.' },
  pagesPerDay: { label: 'Pages a day', explanation: 'In articles, speed reading and listening, 250 words are a page.' },
};

interface GoalFormProps {
  /** Absent for a new goal. */
  goal?: GoalRecord;
  isActive: boolean;
  onSaved: () => void;
  onToggle: (goal: GoalRecord, isActive: boolean) => void;
  onDelete: (goal: GoalRecord) => void;
}

export function GoalForm({ goal, isActive, onSaved, onToggle, onDelete }: GoalFormProps): ReactElement {
  const { control, handleSubmit, setValue, formState } = useForm<GoalFormValues>({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { type: goal?.type ?? 'minutesPerDay', target: String(goal?.target ?? DEFAULT_TARGET) },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const target = parseGoalTarget(useWatch({ control, name: 'target' }));

  const submitForm = handleSubmit(async (values) => {
    const fields = { type: values.type, target: parseGoalTarget(values.target) };
    await (goal ? goals.update(goal.id, fields) : addGoal(fields)).then(onSaved, reportError);
  });

  return (
    <>
      <SegmentedControl label="Goal type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <FormField control={control} name="target" label={TYPE_TEXTS[type].label} inputMode="numeric" selectTextOnFocus />
      <ChipGroup
        label="Suggested targets"
        options={SUGGESTED_TARGETS.map((value) => ({
          value,
          label: String(value),
          accessibilityLabel: describeGoal({ type, target: value }),
        }))}
        value={target}
        onChange={(value) => setValue('target', String(value), { shouldValidate: true })}
      />
      <Text variant="detail" tone="textSecondary">
        {TYPE_TEXTS[type].explanation}
      </Text>
      <Button label="Save goal" isBusy={formState.isSubmitting} onPress={submitForm} />
      {goal && (
        <View style={styles.row}>
          <Button
            label={isActive ? 'Pause' : 'Resume'}
            icon={isActive ? 'pause-outline' : 'play-outline'}
            variant="secondary"
            onPress={() => onToggle(goal, isActive)}
            style={styles.fill}
          />
          <Button
            label="Delete"
            icon="trash-outline"
            variant="secondary"
            onPress={() => onDelete(goal)}
            style={styles.fill}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fill: { flexGrow: 1 },
});
