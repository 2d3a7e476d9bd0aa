import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet, SheetActions } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirmAction = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text tone="textSecondary">{message}</Text>
      <SheetActions onCancel={onClose}>
        <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={confirmAction} />
      </SheetActions>
    </Sheet>
  );
}
