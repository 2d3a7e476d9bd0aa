import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import type { Flash } from '../../domain/playback/flashes';
import { joinFlowWords } from '../../domain/readingText/flow';
import type { SpeedSession } from '../../stores/playback/SpeedSession';
import { useSetting } from '../../stores/settings';
import { useTheme } from '../../theme/theme';
import { READING_FONT_FAMILIES } from '../../theme/tokens';

const CONTEXT_WORD_COUNT = 10;

/** The sentence's text on each side of the flash, with the spaces that join them, cut short with an ellipsis. */
function getContext({ sentence, words }: Flash): { before: string; after: string } {
  const start = sentence.words.indexOf(words[0]!);
  const end = start + words.length;
  const before = joinFlowWords(sentence.words.slice(Math.max(0, start - CONTEXT_WORD_COUNT), start));
  const after = joinFlowWords(sentence.words.slice(end, end + CONTEXT_WORD_COUNT));
  const prefix = start > CONTEXT_WORD_COUNT ? '…' : '';
  const suffix = end + CONTEXT_WORD_COUNT < sentence.words.length ? '…' : '';
  return {
    before: `${prefix}${before}${before && words[0]!.hasSpaceBefore ? ' ' : ''}`,
    after: `${sentence.words[end]?.hasSpaceBefore ? ' ' : ''}${after}${suffix}`,
  };
}

/** The flash in its sentence, while paused. */
export function PausedSentence({ session }: { session: SpeedSession }): ReactElement | null {
  const { colors } = useTheme();
  const fontFamily = READING_FONT_FAMILIES[useSetting('fontFamily')].regular;
  const flash = useStore(session.state, ({ status, position }) => (status === 'playing' ? null : position?.flash));
  if (!flash) return null;
  const { before, after } = getContext(flash);
  return (
    <Text tone="textSecondary" align="center" maxFontSizeMultiplier={1.3} style={[styles.sentence, { fontFamily }]}>
      {before}
      <NativeText style={[styles.current, { color: colors.text, textDecorationColor: colors.accent }]}>
        {flash.text}
      </NativeText>
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({
  sentence: { lineHeight: 25 },
  current: { textDecorationLine: 'underline' },
});
