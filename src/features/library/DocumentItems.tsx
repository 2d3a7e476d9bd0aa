import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { CaptionedProgress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { LibraryEntry } from '../../domain/library';
import type { DocumentRecord } from '../../domain/records';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Cover } from './Cover';
import { readDocument } from './openDocument';
import { useEntrySummary, type EntrySummary } from './useEntrySummary';

interface ItemProps {
  entry: LibraryEntry;
  onShowActions: (documentId: string) => void;
}

interface PartProps {
  document: DocumentRecord;
  summary: EntrySummary;
}

function createItemControl({ entry, onShowActions }: ItemProps, summary: EntrySummary): TouchableProps {
  const documentId = entry.document.id;
  return {
    'aria-label': summary.accessibilityLabel,
    onPress: () => readDocument(documentId),
    onLongPress: () => {
      playSelectionHaptic();
      onShowActions(documentId);
    },
  };
}

function TypeBadges({ document, summary }: PartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Badge label={summary.typeLabel} tone={colors[document.type]} />
      {summary.needsDownload && <Icon name="cloud-download-outline" size={15} color={colors.textSecondary} />}
      {document.speedEnabled && <Icon name="flash" size={14} color={colors.accent} />}
    </>
  );
}

function Detail({ summary }: { summary: EntrySummary }): ReactElement {
  return (
    <Text variant="caption" tone={summary.hasProblem ? 'error' : 'textSecondary'} style={styles.detail}>
      {summary.detail}
    </Text>
  );
}

function ReadingProgress({ summary: { percentage } }: { summary: EntrySummary }): ReactElement {
  return (
    <View aria-hidden>
      <CaptionedProgress label="Read" fraction={percentage / 100} caption={`${percentage}%`} />
    </View>
  );
}

export function DocumentRow(props: ItemProps): ReactElement {
  const { colors } = useTheme();
  const { document } = props.entry;
  const summary = useEntrySummary(props.entry);
  return (
    <View style={styles.row}>
      <Touchable {...createItemControl(props, summary)} feedback="dim" style={styles.rowContent}>
        <Cover document={document} width={48} />
        <View style={styles.rowTexts}>
          <Text variant="row" numberOfLines={2}>
            {document.title}
          </Text>
          <View style={styles.badges}>
            <TypeBadges document={document} summary={summary} />
            <Detail summary={summary} />
          </View>
          {!summary.hasProblem && <ReadingProgress summary={summary} />}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        size={18}
        color={colors.textSecondary}
        label={`Options for ${document.title}`}
        onPress={() => props.onShowActions(document.id)}
      />
    </View>
  );
}

export function DocumentTile(props: ItemProps & { width: number }): ReactElement {
  const { document } = props.entry;
  const summary = useEntrySummary(props.entry);
  return (
    <Touchable
      {...createItemControl(props, summary)}
      accessibilityActions={[{ name: 'longpress', label: 'Options' }]}
      onAccessibilityAction={() => props.onShowActions(document.id)}
      style={[styles.tile, { width: props.width }]}
    >
      <Cover document={document} width={props.width} />
      <ReadingProgress summary={summary} />
      <View style={styles.badges}>
        <TypeBadges document={document} summary={summary} />
      </View>
      <Text variant="control" numberOfLines={3}>
        {document.title}
      </Text>
      <Detail summary={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: SPACING.sm, marginRight: -SPACING.sm },
  rowContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  rowTexts: { flex: 1, gap: 5 },
  tile: { alignSelf: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
});
