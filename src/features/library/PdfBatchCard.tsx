import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { cancelPdfBatch, usePdfBatch } from './pdfBatch';

export function PdfBatchCard(): ReactElement | null {
  const { current, isCancelled } = usePdfBatch();
  if (!current) return null;
  const { fileName, index, fileCount } = current;
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="row">{fileCount > 1 ? `Adding ${index + 1} of ${fileCount}` : 'Adding PDF'}</Text>
        <Text variant="detail" tone="textSecondary" numberOfLines={1}>
          {fileName}
        </Text>
        <ProgressBar label="Adding PDFs" fraction={(index + 0.5) / fileCount} />
      </View>
      {fileCount > 1 && (
        <Button label="Cancel" variant="secondary" isCompact isBusy={isCancelled} onPress={cancelPdfBatch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
  },
  texts: { flex: 1, gap: 6 },
});
