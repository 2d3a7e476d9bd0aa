import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/Progress';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../domain/formatting';
import type { VoiceDownload } from '../../stores/voices/voiceDownloads';
import { SPACING } from '../../theme/tokens';

export function VoiceProgress({ name, download }: { name: string; download: VoiceDownload }): ReactElement {
  if (download.state === 'failed') return <Notice isError message={download.message} />;
  const isWaiting = download.state === 'waiting';
  return (
    <View style={styles.progress}>
      <ProgressBar label={`Downloading ${name}`} fraction={isWaiting ? 0 : download.byteCount / download.totalBytes} />
      <Text variant="caption" tone="textSecondary">
        {isWaiting ? 'Waiting…' : `${formatFileSize(download.byteCount)} of ${formatFileSize(download.totalBytes)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
