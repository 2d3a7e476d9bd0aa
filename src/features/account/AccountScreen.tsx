import { useState, type ReactElement } from 'react';
import { RowCard, Section } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { formatCount, formatFileSize } from '../../domain/formatting';
import { signOut, useAccount } from '../../stores/account';
import type { ScreenProps } from '../../stores/navigation';
import { cloudFiles, sumBytes } from '../../stores/sync/cloudFiles';
import { openDownloadSheet } from '../../stores/sync/downloadSheet';
import { syncNow } from '../../stores/sync/engine';
import { syncState, useIsSyncOn, useSyncActivity } from '../../stores/sync/syncState';
import { reportError, showToast } from '../../stores/toasts';
import { AccountIdentity } from './AccountIdentity';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SyncRow } from './SyncRow';
import { useCloudOnlyDocuments } from './useCloudOnlyDocuments';

/** A run with nothing to send leaves the status alone, and the tap would seem to do nothing. */
function syncWithStatus(): void {
  useSyncActivity.setState({ recordStatus: 'syncing' });
  syncNow();
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const account = useAccount();
  const isSyncOn = useIsSyncOn();
  const { fileQuotaBytes } = syncState.useValue();
  const storedBytes = sumBytes(cloudFiles.useAll());
  const cloudOnlyDocuments = useCloudOnlyDocuments();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const downloadAll = (): void => openDownloadSheet({ records: cloudOnlyDocuments });

  const finishDeletion = (): void => {
    closeSheet();
    navigation.goBack();
    showToast({ message: 'Account deleted. Your library is still on this device.' });
  };

  return (
    <ScrollScreen header={<Header title="Account" onBack={navigation.goBack} />}>
      <RowCard>
        <AccountIdentity />
      </RowCard>
      <Section title="Sync">
        <RowCard>
          <SyncRow />
          {isSyncOn && <Row icon="refresh-outline" title="Sync now" trailing={null} onPress={syncWithStatus} />}
          {isSyncOn && fileQuotaBytes > 0 && (
            <Row
              icon="server-outline"
              title="Files in the cloud"
              value={`${formatFileSize(storedBytes)} of ${formatFileSize(fileQuotaBytes)}`}
            />
          )}
          {account && cloudOnlyDocuments.length > 0 && (
            <Row
              icon="cloud-download-outline"
              title="Download all"
              detail={`${formatCount(cloudOnlyDocuments.length, 'document')} not on this device`}
              onPress={downloadAll}
            />
          )}
        </RowCard>
      </Section>
      {account && (
        <Section title="Manage">
          <RowCard>
            <Row icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
            <Row
              icon="trash-outline"
              title="Delete account and cloud data"
              isDestructive
              onPress={() => setOpenSheet('delete')}
            />
          </RowCard>
        </Section>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message="Sync stops, and your library stays on this device. Anything not yet synced is sent when you sign in and turn sync on again."
        confirmLabel="Sign out"
        onConfirm={() => void signOut().then(() => navigation.goBack(), reportError)}
        onClose={closeSheet}
      />
      <DeleteAccountSheet
        isOpen={openSheet === 'delete'}
        cloudOnlyCount={cloudOnlyDocuments.length}
        onDownloadAll={downloadAll}
        onDeleted={finishDeletion}
        onClose={closeSheet}
      />
    </ScrollScreen>
  );
}
