import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { Frame } from '../../../domain/reader/pageTransform';
import { findRowIndex, type TextRow } from '../../../domain/reader/textRows';
import type { ReadingText } from '../../../domain/readingText/ReadingText';
import { useSetting } from '../../../stores/settings';
import { READING_LINE_HEIGHT, SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { SelectionToolbar, type ToolbarAnchor } from '../selection/SelectionToolbar';
import { TextStatus } from '../sheets/TextStatus';
import { ArticleTitle } from './ArticleTitle';
import { TextBlock } from './TextBlock';
import { useTextRows, type TextRows } from './useTextRows';
import { useTextScroller } from './useTextScroller';
import { useTextSelection } from './useTextSelection';

/** More chunks are loaded when either end of the rows is within this many screens. */
const LOAD_AHEAD_SCREENS = 3;

interface TextViewProps {
  frame: Frame;
  /** The space kept before the first row and after the last, whether or not the bars show. */
  topInset: number;
  bottomInset: number;
}

type TextListProps = TextViewProps & { text: ReadingText; startWordIndex: number; source: TextRows; rows: TextRow[] };

function TextSelectionToolbar(props: { anchor: ToolbarAnchor | null; frame: Frame }): ReactElement | null {
  // The highlighter's first word waits for its last, and needs no toolbar.
  const selection = useReaderState((state) =>
    state.highlighterColor && !state.selection?.highlightId ? null : state.selection,
  );
  return selection && <SelectionToolbar {...props} selection={selection} />;
}

function TextList({ text, startWordIndex, source, rows, frame, topInset, bottomInset }: TextListProps): ReactElement {
  const fontFamily = useSetting('fontFamily');
  const fontSize = useSetting('fontSize');
  const typeface = useMemo(() => ({ fontFamily, fontSize }), [fontFamily, fontSize]);
  // The list loads from the start row, and gets the earlier rows afterwards. With `initialScrollIndex`, FlashList can
  // leave the row before the start row overlapping it.
  const [isLoaded, setIsLoaded] = useState(false);
  const data = useMemo(
    () => (isLoaded ? rows : rows.slice(findRowIndex(rows, startWordIndex))),
    [isLoaded, rows, startWordIndex],
  );
  const lineHeight = fontSize * READING_LINE_HEIGHT;
  const { anchor, onPress, onLongPress, releaseAnchor } = useTextSelection(lineHeight);
  const { scroller, isPositioned } = useTextScroller({
    text,
    isLoaded,
    hasEnd: source.hasEnd,
    frame,
    lineHeight,
    layoutKey: `${fontFamily} ${fontSize} ${frame.width}`,
  });
  useEffect(releaseAnchor, [releaseAnchor, frame.width, fontFamily]);
  const renderRow = useCallback(
    ({ item }: { item: TextRow }) => (
      <TextBlock row={item} typeface={typeface} onPress={onPress} onLongPress={onLongPress} />
    ),
    [typeface, onPress, onLongPress],
  );

  return (
    // Without `collapsable`, the change of opacity would remount the native list while it scrolls.
    <View collapsable={false} style={[styles.fill, !isPositioned && startWordIndex > 0 && styles.hidden]}>
      <FlashList
        ref={(list) => scroller.attachList(list)}
        testID="text-view"
        tabIndex={0}
        data={data}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        onLoad={() => setIsLoaded(true)}
        onScroll={(event) => {
          releaseAnchor();
          scroller.handleScroll(event.nativeEvent);
        }}
        onStartReached={isPositioned ? () => void scroller.waitUntilIdle().then(source.loadPrevious) : undefined}
        onStartReachedThreshold={LOAD_AHEAD_SCREENS}
        onEndReached={source.loadNext}
        onEndReachedThreshold={LOAD_AHEAD_SCREENS}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <View style={{ paddingTop: topInset + SPACING.sm }}>
            <ArticleTitle typeface={typeface} />
          </View>
        }
        ListFooterComponent={<View style={{ height: bottomInset + 2 * SPACING.xxl }} />}
      />
      <TextSelectionToolbar anchor={anchor} frame={frame} />
    </View>
  );
}

const getRowKey = (row: TextRow): string => String(row.firstWordIndex);
const getRowKind = (row: TextRow): string => row.kind;

/** The rows around one position. `onLeave` is called when a target lies outside them. */
function TextWindow(
  props: TextViewProps & { text: ReadingText; startWordIndex: number; onLeave: (wordIndex: number) => void },
): ReactElement | null {
  const { text, startWordIndex, onLeave } = props;
  const reader = useReader();
  const source = useTextRows(text, startWordIndex);
  const { rows } = source;

  useEffect(
    () =>
      reader.store.subscribe(({ target }, previous) => {
        if (!target || target === previous.target) return;
        const chunkIndex = text.findChunkIndex(target.wordIndex);
        const isLoaded =
          !!rows?.length &&
          text.findChunkIndex(rows[0]!.firstWordIndex) <= chunkIndex &&
          chunkIndex <= text.findChunkIndex(rows.at(-1)!.firstWordIndex);
        if (!isLoaded) onLeave(target.wordIndex);
      }),
    [reader, text, rows, onLeave],
  );

  if (source.hasFailed) {
    return (
      <StateView isError icon="alert-circle-outline" title="This part of the text can’t be read">
        <Button label="Try again" onPress={source.retryLoad} />
      </StateView>
    );
  }
  return rows && <TextList {...props} source={source} rows={rows} />;
}

function LoadedTextView({ text, ...props }: TextViewProps & { text: ReadingText }): ReactElement {
  const reader = useReader();
  const [startWordIndex, setStartWordIndex] = useState(() => reader.getWordIndex(text));
  return (
    <TextWindow
      key={startWordIndex}
      {...props}
      text={text}
      startWordIndex={startWordIndex}
      onLeave={setStartWordIndex}
    />
  );
}

/** The reading text as a reflowed column. */
export function TextView(props: TextViewProps): ReactElement | null {
  const text = useReaderState((state) => state.text);
  const hasTarget = useReaderState((state) => state.target !== null);
  const isPdf = useReaderState((state) => state.position.page !== null);
  if (!text) return isPdf ? <TextStatus /> : null;
  return hasTarget ? <LoadedTextView key={text.hash} {...props} text={text} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0 } });
