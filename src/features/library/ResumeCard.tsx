import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { CaptionedProgress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { formatReadingTime } from '../../domain/formatting';
import type { DocumentRecord } from '../../domain/records';
import { progressRecords } from '../../stores/progress';
import { SPACING } from '../../theme/tokens';
import { Cover } from './Cover';
import { listenToDocument, readDocument, speedReadDocument } from './openDocument';

/** Below this width, in points at normal text size, the three buttons move under the cover. */
const SIDE_BY_SIDE_WIDTH = 380;

export function ResumeCard({ document }: { document: DocumentRecord }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= SIDE_BY_SIDE_WIDTH;
  const documentId = document.id;
  const fraction = (progressRecords.useRow(documentId)?.progressPct ?? 0) / 100;
  const hasText = document.wordCount > 0;
  const remaining = hasText
    ? `${formatReadingTime(document.wordCount * (1 - fraction))} left`
    : `${Math.floor(fraction * 100)}%`;

  const actions = (
    <View style={styles.actions}>
      <Chip
        isSelected
        label="Read"
        accessibilityLabel="Continue reading"
        style={styles.action}
        onPress={() => readDocument(documentId)}
      />
      {hasText && (
        <Chip
          label="Speed"
          icon="flash-outline"
          accessibilityLabel="Continue speed reading"
          style={styles.action}
          onPress={() => speedReadDocument(documentId)}
        />
      )}
      {hasText && (
        <Chip
          label="Listen"
          icon="headset-outline"
          accessibilityLabel="Continue listening"
          style={styles.action}
          onPress={() => listenToDocument(documentId)}
        />
      )}
    </View>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Cover document={document} width={isSideBySide ? 78 : 56} />
        <View style={styles.texts}>
          <Text variant="label" tone="accent">
            {fraction < 1 ? 'Continue reading' : 'Last read'}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {document.title}
          </Text>
          <CaptionedProgress label="Read" fraction={fraction} caption={fraction < 1 ? remaining : 'Finished'} />
          {isSideBySide && actions}
        </View>
      </View>
      {!isSideBySide && actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -SPACING.xs },
  action: { flexGrow: 1 },
});
