import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet, SheetActions } from '../../components/Sheet';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useAccount } from '../../stores/account';
import { turnOnSync } from '../../stores/sync/optIn';
import { syncState } from '../../stores/sync/syncState';
import { reportError } from '../../stores/toasts';

/** Asks before the library is first uploaded to an account. */
export function SyncOptInSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const account = useAccount();
  const hasOtherAccount = syncState.useValue().accountId !== null;
  const confirmOptIn = (): void => {
    onClose();
    turnOnSync().catch(reportError);
  };
  return (
    <Sheet isOpen={isOpen && account !== null} title="Turn on Cloud Sync?" onClose={onClose}>
      <Text tone="textSecondary">
        The library on this device is uploaded to {account?.email} and merged with what’s already there.
      </Text>
      {hasOtherAccount && (
        <Notice
          isError
          message="This library was synced with a different account. All of it, with any unsent changes, will be copied to this one."
        />
      )}
      <View>
        <Row
          hasTile
          icon="cloud-upload-outline"
          title="Synced"
          detail="PDFs, articles, highlights, bookmarks, progress, goals, reading time and settings"
        />
        <Row
          hasTile
          icon="phone-portrait-outline"
          title="Stays on this device"
          detail="AI chats, your consent choices and downloaded voices"
        />
      </View>
      <SheetActions cancelLabel="Not now" onCancel={onClose}>
        <Button label="Turn on sync" onPress={confirmOptIn} />
      </SheetActions>
    </Sheet>
  );
}
