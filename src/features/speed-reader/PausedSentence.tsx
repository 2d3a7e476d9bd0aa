import { useState, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { clampNumber } from '../../domain/numbers';
import type { Flash } from '../../domain/playback/flashes';
import { joinFlowWords } from '../../domain/readingText/flow';
import type { SpeedSession } from '../../stores/playback/SpeedSession';
import { useSetting } from '../../stores/settings';
import { useTheme } from '../../theme/theme';
import { READING_FONT_FAMILIES } from '../../theme/tokens';

const LINE_HEIGHT = 25;
const MAX_FONT_SCALE = 1.3;
const MAX_LINE_COUNT = 5;
/** A line of a narrow phone holds about five words. */
const CONTEXT_WORDS_PER_LINE = 4;

/** Up to `wordCount` words of the sentence round the flash, with the spaces that join them to it. */
function getContext({ sentence, words }: Flash, wordCount: number): { before: string; after: string } {
  const start = sentence.words.indexOf(words[0]!);
  const end = start + words.length;
  const afterCount = Math.min(sentence.words.length - end, Math.max(wordCount / 2, wordCount - start));
  const first = Math.max(0, start - (wordCount - afterCount));
  const before = joinFlowWords(sentence.words.slice(first, start));
  const after = joinFlowWords(sentence.words.slice(end, end + afterCount));
  const prefix = first > 0 ? '…' : '';
  const suffix = end + afterCount < sentence.words.length ? '…' : '';
  return {
    before: `${prefix}${before}${before && words[0]!.hasSpaceBefore ? ' ' : ''}`,
    after: `${sentence.words[end]?.hasSpaceBefore ? ' ' : ''}${after}${suffix}`,
  };
}

/** The flash in as much of its sentence as fits, while paused. */
export function PausedSentence({ session }: { session: SpeedSession }): ReactElement {
  const { colors } = useTheme();
  const fontFamily = READING_FONT_FAMILIES[useSetting('fontFamily')].regular;
  const flash = useStore(session.state, ({ status, position }) => (status === 'playing' ? null : position?.flash));
  const [height, setHeight] = useState(Infinity);
  const lineHeight = LINE_HEIGHT * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const lineCount = clampNumber(Math.floor(height / lineHeight), 1, MAX_LINE_COUNT);
  const context = flash && getContext(flash, lineCount * CONTEXT_WORDS_PER_LINE);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {flash && context && (
        <Text
          tone="textSecondary"
          align="center"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.sentence, { fontFamily }]}
        >
          {context.before}
          <NativeText style={[styles.current, { color: colors.text, textDecorationColor: colors.accent }]}>
            {flash.text}
          </NativeText>
          {context.after}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  sentence: { lineHeight: LINE_HEIGHT },
  current: { textDecorationLine: 'underline' },
});
