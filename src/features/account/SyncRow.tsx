import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/Toggle';
import { formatSyncTime } from '../../domain/sync/formatSyncTime';
import { useAccount } from '../../stores/account';
import { getCorrectedTime } from '../../stores/device';
import { turnOffSync, turnOnSync } from '../../stores/sync/optIn';
import {
  getSyncStatus,
  isSyncAccountSignedIn,
  syncState,
  useIsSyncOn,
  useSyncActivity,
  type SyncStatus,
} from '../../stores/sync/syncState';
import { reportError } from '../../stores/toasts';
import { SPACING } from '../../theme/tokens';
import { SyncOptInSheet } from './SyncOptInSheet';

const STATUS_APPEARANCES: Record<SyncStatus, { label: string; icon: IconName }> = {
  upToDate: { label: 'Up to date', icon: 'cloud-done-outline' },
  syncing: { label: 'Syncing', icon: 'sync-outline' },
  waiting: { label: 'Waiting', icon: 'cloud-offline-outline' },
};

const CLOUD_FULL_MESSAGE =
  'Your cloud storage is full, so some files stay on this device. Delete a document to make room.';
const WAITING_MESSAGE = 'Your changes are safe on this device, and will sync when the connection is back.';

function describeStatus(status: SyncStatus, lastSyncAt: number | null): string {
  const { label } = STATUS_APPEARANCES[status];
  if (lastSyncAt === null || status === 'syncing') return label;
  return `${label} · ${status === 'waiting' ? 'last synced ' : ''}${formatSyncTime(lastSyncAt, getCorrectedTime())}`;
}

/** The Cloud Sync switch, with the status and what explains it. */
export function SyncRow(): ReactElement {
  const account = useAccount();
  const isOn = useIsSyncOn();
  const activity = useSyncActivity();
  const { lastSyncAt } = syncState.useValue();
  const [isAsking, setIsAsking] = useState(false);
  const status = getSyncStatus(activity);
  const { upload, problem, isCloudFull } = activity;
  const warning = problem ?? (isCloudFull ? CLOUD_FULL_MESSAGE : null);

  const changeSync = (shouldBeOn: boolean): void => {
    if (shouldBeOn && !isSyncAccountSignedIn()) setIsAsking(true);
    else (shouldBeOn ? turnOnSync() : turnOffSync()).catch(reportError);
  };

  return (
    <View>
      <ToggleRow
        title="Cloud Sync"
        detail={isOn ? describeStatus(status, lastSyncAt) : account ? 'Off' : 'Sign in to turn on'}
        icon={isOn ? STATUS_APPEARANCES[status].icon : 'cloud-outline'}
        isOn={isOn}
        disabled={!account}
        onChange={changeSync}
      />
      {isOn && (!!upload || !!warning || status === 'waiting') && (
        <View style={styles.details}>
          {upload && (
            <>
              <Text variant="caption" tone="textSecondary" numberOfLines={1}>
                Uploading {upload.title}
              </Text>
              <ProgressBar label="Upload" fraction={upload.fraction} />
            </>
          )}
          {warning ? (
            <Notice isError message={warning} />
          ) : (
            status === 'waiting' && <Notice message={WAITING_MESSAGE} />
          )}
        </View>
      )}
      <SyncOptInSheet isOpen={isAsking} onClose={() => setIsAsking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
