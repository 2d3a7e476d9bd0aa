import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressRing } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { describeError } from '../../domain/errors';
import { formatCount, formatFileSize } from '../../domain/formatting';
import { NetworkError } from '../../services/api/client';
import { openSignIn, useAccount } from '../../stores/account';
import { cloudFiles, getCloudFileId } from '../../stores/sync/cloudFiles';
import { getContentKind } from '../../stores/sync/documentContent';
import { downloadDocuments, type DownloadProgress } from '../../stores/sync/downloads';
import { closeDownloadSheet, useDownloadSheet, type DownloadRequest } from '../../stores/sync/downloadSheet';
import { syncState, useIsSyncOn } from '../../stores/sync/syncState';
import { SPACING } from '../../theme/tokens';

function describeRequest({ records }: DownloadRequest): string {
  return records.length === 1 ? `“${records[0]!.title}”` : formatCount(records.length, 'document');
}

function CancelButton({ label = 'Cancel' }: { label?: string }): ReactElement {
  return <Button label={label} variant="plain" onPress={closeDownloadSheet} />;
}

function Download({ request }: { request: DownloadRequest }): ReactElement {
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // A closing sheet keeps its content for a moment, and the download must stop before that.
  const isActive = useDownloadSheet((state) => state.request === request) && !failure;

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const finishDownload = (): void => {
      closeDownloadSheet();
      request.onDownloaded?.();
    };
    downloadDocuments(request.records, controller.signal, setProgress).then(
      () => controller.signal.aborted || finishDownload(),
      (error: unknown) => controller.signal.aborted || setFailure({ error }),
    );
    return () => controller.abort();
  }, [request, isActive]);

  if (failure) {
    const icon = failure.error instanceof NetworkError ? 'cloud-offline-outline' : 'alert-circle-outline';
    return (
      <StateView isError icon={icon} title="Couldn’t download" message={describeError(failure.error)}>
        <Button label="Try again" onPress={() => setFailure(null)} />
        <CancelButton />
      </StateView>
    );
  }
  const fraction = progress ? progress.receivedBytes / progress.totalBytes : 0;
  const ring = (
    <View style={styles.progress}>
      <ProgressRing label="Download" fraction={fraction} size={96}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {Math.floor(fraction * 100)}%
        </Text>
      </ProgressRing>
      <Text variant="caption" tone="textSecondary">
        {progress ? `${formatFileSize(progress.receivedBytes)} of ${formatFileSize(progress.totalBytes)}` : 'Starting'}
      </Text>
    </View>
  );
  return (
    <StateView
      illustration={ring}
      title="Downloading"
      message={`${describeRequest(request)} will be available offline.`}
    >
      <CancelButton />
    </StateView>
  );
}

function DownloadContent({ request }: { request: DownloadRequest }): ReactElement {
  const account = useAccount();
  const isSyncOn = useIsSyncOn();
  const { accountId } = syncState.useValue();
  const firstRecord = request.records[0]!;
  const isUploaded = cloudFiles.useRow(getCloudFileId(firstRecord.id, getContentKind(firstRecord))) !== undefined;
  const name = describeRequest(request);

  if (account?.id !== accountId) {
    const signInAgain = (): void => {
      closeDownloadSheet();
      openSignIn();
    };
    return (
      <StateView
        icon="person-outline"
        title="Not on this device"
        message={`To download ${name}, sign in to the account that it was synced with.`}
      >
        {!account && <Button label="Sign in" onPress={signInAgain} />}
        <CancelButton label="Not now" />
      </StateView>
    );
  }
  if (!isUploaded) {
    const nextStep = isSyncOn
      ? 'Open Pagelark on the device that has it'
      : 'Turn on Cloud Sync here and on the device that has it';
    return (
      <StateView
        icon="cloud-upload-outline"
        title="Not uploaded yet"
        message={`${name} hasn’t reached the cloud. ${nextStep}, or add it again.`}
      >
        <CancelButton label="Not now" />
      </StateView>
    );
  }
  return <Download request={request} />;
}

/** Fetches synced documents that are not on this device. It is mounted once. */
export function DownloadSheet(): ReactElement {
  const request = useDownloadSheet((state) => state.request);
  return (
    <Sheet isOpen={request !== null} title="Download" isTitleHidden onClose={closeDownloadSheet}>
      {request && <DownloadContent key={request.records[0]!.id} request={request} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', gap: SPACING.sm } });
