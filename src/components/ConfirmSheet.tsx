import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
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
      <View>
        <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={confirmAction} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
