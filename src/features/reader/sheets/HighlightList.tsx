import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Notice, StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sortHighlights } from '../../../domain/reader/highlightExport';
import type { HighlightRecord } from '../../../domain/records';
import { highlights } from '../../../stores/annotations';
import { reportError } from '../../../stores/toasts';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import type { ReaderController } from '../ReaderController';
import { useReader } from '../readerContext';
import { deleteHighlight, exportHighlights } from '../selection/highlightActions';
import { formatLocation } from '../formatLocation';
import { Quotation } from './Quotation';
import { SheetList } from './SheetList';

const MAX_LABEL_LENGTH = 80;

function HighlightRow({ reader, highlight }: { reader: ReaderController; highlight: HighlightRecord }): ReactElement {
  const { start, text, color, note } = highlight;
  const location = formatLocation(start, reader.state.text?.wordCount ?? 0);
  const label = `${location}, ${text.slice(0, MAX_LABEL_LENGTH)}`;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={note ? `${label}, note: ${note}` : label}
        feedback="dim"
        onPress={() => reader.jumpToAnchor(start).catch(reportError)}
        style={styles.link}
      >
        <Text variant="caption" tone="textSecondary">
          {location}
        </Text>
        <Quotation text={text} color={color} />
        {!!note && <Notice icon="chatbox-ellipses-outline" message={note} />}
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color={useTheme().colors.textSecondary}
        label={`Delete ${label}`}
        onPress={() => deleteHighlight(highlight).catch(reportError)}
      />
    </View>
  );
}

export function HighlightList(): ReactElement {
  const reader = useReader();
  const records = highlights.useGroup(reader.documentId);
  const sorted = useMemo(() => sortHighlights(records), [records]);
  return (
    <>
      <SheetList
        data={sorted}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HighlightRow reader={reader} highlight={item} />}
        emptyState={
          <StateView icon="brush-outline" title="No highlights yet" message="Hold a word, then choose a colour." />
        }
      />
      {sorted.length > 0 && (
        <Button
          label="Export highlights"
          icon="share-outline"
          variant="secondary"
          onPress={() => exportHighlights(reader.documentId).catch(reportError)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  link: { flex: 1, paddingVertical: SPACING.md, gap: SPACING.sm },
});
