import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../domain/errors';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet, SheetActions } from './Sheet';
import { Notice } from './StateView';
import { Text } from './Text';

interface ReportFormProps<Reason> {
  /** Says what the report sends. */
  message: string;
  reasons: readonly { value: Reason; label: string }[];
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit: (reason: Reason) => Promise<unknown>;
  onClose: () => void;
}

function ReportForm<Reason extends string>({
  message,
  reasons,
  onSubmit,
  onClose,
}: ReportFormProps<Reason>): ReactElement {
  const [chosenReason, setChosenReason] = useState<Reason | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: Reason) => onSubmit(reason),
    onSuccess: () => onClose(),
  });
  return (
    <>
      <Text tone="textSecondary">{message}</Text>
      <View role="radiogroup" aria-label="Reason">
        {reasons.map(({ value, label }) => (
          <Row
            key={value}
            icon={value === chosenReason ? 'radio-button-on' : 'radio-button-off'}
            title={label}
            trailing={null}
            isChosen={value === chosenReason}
            onPress={() => setChosenReason(value)}
          />
        ))}
      </View>
      {error && <Notice isError message={describeError(error)} />}
      <SheetActions onCancel={onClose}>
        <Button
          label="Send report"
          disabled={!chosenReason}
          isBusy={isPending}
          onPress={() => chosenReason && mutate(chosenReason)}
        />
      </SheetActions>
    </>
  );
}

export function ReportSheet<Reason extends string>({
  isOpen,
  title,
  ...form
}: ReportFormProps<Reason> & { isOpen: boolean; title: string }): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={form.onClose}>
      <ReportForm {...form} />
    </Sheet>
  );
}
