import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { paintWords, type MarkKind } from '../../../domain/reader/marks';
import {
  getListMarkerKind,
  getRowIndentation,
  getRowText,
  getRowWords,
  getWordFraction,
  isRightToLeft,
  type RowWord,
  type TextRow,
} from '../../../domain/reader/textRows';
import { getMarkColor } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { LONG_PRESS_DELAY_MS } from '../readerState';
import { NoteBadge } from '../selection/NoteBadge';
import { useLiveMarks, useStaticMarks } from '../useMarks';
import { getBlockStyle, type Typeface } from './blockStyles';

/** `wordIndex` is null beside the words. `pageY` is the finger's distance from the top of the window. */
export type WordPressHandler = (wordIndex: number | null, pageY: number) => void;

function MarkedSpace({ kind, space }: { kind: MarkKind; space: string }): ReactElement {
  return <Text style={{ backgroundColor: getMarkColor(useTheme(), kind) }}>{space}</Text>;
}

interface WordSpanProps {
  word: RowWord;
  wordKind: MarkKind | undefined;
  spaceKind: MarkKind | undefined;
  onTouch: (wordIndex: number) => void;
}

/**
 * A span only notes that it is touched, and leaves the press to its block. A press handler of its own would make every
 * word a link for screen readers.
 */
const WordSpan = memo(function WordSpan({ word, wordKind, spaceKind, onTouch }: WordSpanProps): ReactElement {
  const theme = useTheme();
  const touchProps = {
    onStartShouldSetResponderCapture: (): boolean => {
      onTouch(word.wordIndex);
      return false;
    },
  };
  const isUniform = wordKind === spaceKind;
  return (
    <>
      <Text
        {...touchProps}
        testID={wordKind && `mark-${wordKind}`}
        style={wordKind && { color: theme.colors.text, backgroundColor: getMarkColor(theme, wordKind) }}
      >
        {isUniform ? word.text + word.space : word.text}
      </Text>
      {!isUniform && (spaceKind ? <MarkedSpace kind={spaceKind} space={word.space} /> : word.space)}
    </>
  );
});

interface WordSpansProps {
  row: TextRow;
  /** A document's own bullet comes in any size, so the block draws a uniform one in its margin instead. */
  isFirstWordHidden: boolean;
  onTouch: (wordIndex: number) => void;
}

function WordSpans({ row, isFirstWordHidden, onTouch }: WordSpansProps): ReactElement[] {
  const words = useMemo(() => getRowWords(row), [row]);
  const { highlightMarks, hitMarks } = useStaticMarks(row);
  const { wordKinds, spaceKinds } = paintWords(row, [...highlightMarks, ...hitMarks, ...useLiveMarks(row)]);
  const spans = words.map((word, index) => (
    <WordSpan key={index} word={word} wordKind={wordKinds[index]} spaceKind={spaceKinds[index]} onTouch={onTouch} />
  ));
  return isFirstWordHidden ? spans.slice(1) : spans;
}

function NoteBadges({ row }: { row: TextRow }): ReactElement[] {
  return useStaticMarks(row)
    .highlightMarks.filter(({ hasNote, firstWordIndex }) => hasNote && firstWordIndex >= row.firstWordIndex)
    .map(({ id, kind, firstWordIndex }) => (
      <NoteBadge
        key={id}
        color={kind}
        position={{ right: -SPACING.lg, top: `${getWordFraction(row, firstWordIndex) * 100}%` }}
      />
    ));
}

interface TextBlockProps {
  row: TextRow;
  typeface: Typeface;
  onPress: WordPressHandler;
  onLongPress: WordPressHandler;
}

export const TextBlock = memo(function TextBlock({
  row,
  typeface,
  onPress,
  onLongPress,
}: TextBlockProps): ReactElement {
  const text = getRowText(row);
  const isReversed = isRightToLeft(text);
  const markerKind = row.kind === 'listItem' ? getListMarkerKind(text) : null;
  const style = getBlockStyle(row, typeface, useTheme(), isReversed);
  const touchedWordIndex = useRef<number | null>(null);
  const noteTouch = useCallback((wordIndex: number | null) => void (touchedWordIndex.current = wordIndex), []);

  return (
    <View
      onStartShouldSetResponderCapture={() => {
        noteTouch(null);
        return false;
      }}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={({ nativeEvent }) => onPress(touchedWordIndex.current, nativeEvent.pageY)}
        onLongPress={({ nativeEvent }) => onLongPress(touchedWordIndex.current, nativeEvent.pageY)}
        style={[styles.row, style.row]}
      >
        <View style={[styles.box, isReversed && styles.reversed, style.box]}>
          {row.kind === 'listItem' && markerKind !== 'literal' && (
            <Text aria-hidden style={style.text}>
              •
            </Text>
          )}
          <Text role={row.kind === 'heading' ? 'heading' : undefined} style={[styles.text, style.text]}>
            {getRowIndentation(row)}
            <WordSpans row={row} isFirstWordHidden={markerKind === 'bullet'} onTouch={noteTouch} />
          </Text>
          <NoteBadges row={row} />
        </View>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingHorizontal: SPACING.xl, cursor: 'auto', outlineWidth: 0 },
  box: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, flexDirection: 'row', gap: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
  text: { flex: 1, userSelect: 'none' },
});
