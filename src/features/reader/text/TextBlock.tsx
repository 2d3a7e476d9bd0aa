import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { paintWords, type MarkKind } from '../../../domain/reader/marks';
import {
  getRowIndentation,
  getRowText,
  getRowWords,
  hasListMarker,
  isRightToLeft,
  type RowWord,
  type TextRow,
} from '../../../domain/reader/textRows';
import { getMarkColor } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { useLiveMarks } from '../useMarks';
import { getBlockStyle, type Typeface } from './blockStyles';

const LONG_PRESS_DELAY_MS = 350;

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
        style={wordKind && { backgroundColor: getMarkColor(theme, wordKind) }}
      >
        {isUniform ? word.text + word.space : word.text}
      </Text>
      {!isUniform && (spaceKind ? <MarkedSpace kind={spaceKind} space={word.space} /> : word.space)}
    </>
  );
});

function WordSpans({ row, onTouch }: { row: TextRow; onTouch: (wordIndex: number) => void }): ReactElement[] {
  const words = useMemo(() => getRowWords(row), [row]);
  const { wordKinds, spaceKinds } = paintWords(row, useLiveMarks(row));
  return words.map((word, index) => (
    <WordSpan key={index} word={word} wordKind={wordKinds[index]} spaceKind={spaceKinds[index]} onTouch={onTouch} />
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
  const style = getBlockStyle(row, typeface, useTheme(), isReversed);
  const touchedWordIndex = useRef<number | null>(null);
  const [noteTouch] = useState(() => (wordIndex: number | null) => void (touchedWordIndex.current = wordIndex));
  const reportTo = (handler: WordPressHandler) => (event: GestureResponderEvent) =>
    handler(touchedWordIndex.current, event.nativeEvent.pageY);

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
        onPress={reportTo(onPress)}
        onLongPress={reportTo(onLongPress)}
        style={[styles.row, style.row]}
      >
        <View style={[styles.box, isReversed && styles.reversed, style.box]}>
          {row.kind === 'listItem' && !hasListMarker(text) && (
            <Text aria-hidden style={style.text}>
              •
            </Text>
          )}
          <Text role={row.kind === 'heading' ? 'heading' : undefined} style={[styles.text, style.text]}>
            {getRowIndentation(row)}
            <WordSpans row={row} onTouch={noteTouch} />
          </Text>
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
