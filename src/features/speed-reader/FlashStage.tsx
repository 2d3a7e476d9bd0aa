import { useState, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useStore } from 'zustand';
import { isRightToLeft, splitAtFocus } from '../../domain/playback/fixation';
import type { SpeedSession } from '../../stores/playback/SpeedSession';
import { useSetting } from '../../stores/settings';
import { createThemedStyles } from '../../theme/theme';
import { FONTS } from '../../theme/tokens';
import { FOCUS_POSITION, MIN_FLASH_FONT_SIZE, computeFlashFontSize } from './flashLayout';

const FONT_SIZE_RANGE = { minimum: 38, maximum: 64 };
const FONT_SIZE_PER_WIDTH = 0.125;
const WRAPPED_LINE_COUNT = 5;

interface FlashWordProps {
  session: SpeedSession;
  stageWidth: number;
  hasFixation: boolean;
}

/** The only component that renders for every flash. */
function FlashWord({ session, stageWidth, hasFixation }: FlashWordProps): ReactElement {
  const styles = useStyles();
  const text = useStore(session.state, ({ position }) => position?.flash.text ?? '');
  const maxFontSize = Math.min(
    FONT_SIZE_RANGE.maximum,
    Math.max(FONT_SIZE_RANGE.minimum, stageWidth * FONT_SIZE_PER_WIDTH),
  );

  if (hasFixation && !isRightToLeft(text)) {
    const parts = splitAtFocus(text);
    const fontSize = computeFlashFontSize(parts, FOCUS_POSITION, stageWidth, maxFontSize);
    // Two equal, oversized sides centre the focus letter on its guide without measuring it.
    // The direction keeps the three parts in order on a phone with a right-to-left locale.
    const frame = { width: 4 * stageWidth, left: (FOCUS_POSITION - 2) * stageWidth, direction: 'ltr' } as const;
    if (fontSize >= MIN_FLASH_FONT_SIZE) {
      return (
        <View testID="flash" style={[styles.line, frame]}>
          <NativeText allowFontScaling={false} style={[styles.word, styles.before, { fontSize }]}>
            {/* A native text view drops a space at the end of its line. */}
            {parts.before.replace(/ $/, '\u00A0')}
          </NativeText>
          <NativeText allowFontScaling={false} style={[styles.word, styles.focus, { fontSize }]}>
            {parts.focus}
          </NativeText>
          <NativeText allowFontScaling={false} style={[styles.word, styles.after, { fontSize }]}>
            {parts.after}
          </NativeText>
        </View>
      );
    }
  }

  const fontSize = computeFlashFontSize({ before: '', focus: text, after: '' }, 0.5, stageWidth, maxFontSize);
  return (
    <NativeText
      testID="flash"
      allowFontScaling={false}
      numberOfLines={fontSize < MIN_FLASH_FONT_SIZE ? WRAPPED_LINE_COUNT : 1}
      style={[styles.word, styles.centred, { fontSize: Math.max(MIN_FLASH_FONT_SIZE, fontSize) }]}
    >
      {text}
    </NativeText>
  );
}

/** The flash between its guide lines. */
export function FlashStage({ session }: { session: SpeedSession }): ReactElement {
  const styles = useStyles();
  const hasFixation = useSetting('fixation');
  const isCentred = useStore(session.state, ({ position }) => isRightToLeft(position?.flash.text ?? ''));
  const [stageWidth, setStageWidth] = useState(0);
  const guideLeft = stageWidth * (isCentred ? 0.5 : FOCUS_POSITION) - 1;
  return (
    <View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setStageWidth(nativeEvent.layout.width)}>
      {hasFixation && <View style={[styles.guide, { left: guideLeft, top: 0 }]} />}
      {stageWidth > 0 && <FlashWord session={session} stageWidth={stageWidth} hasFixation={hasFixation} />}
      {hasFixation && <View style={[styles.guide, { left: guideLeft, bottom: 0 }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    height: 148,
    minHeight: 96,
    flexShrink: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  guide: { position: 'absolute', width: 2, height: 18, backgroundColor: colors.textSecondary },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  word: { fontFamily: FONTS.medium, color: colors.text },
  before: { flex: 1, textAlign: 'right' },
  focus: { color: colors.accent },
  after: { flex: 1, textAlign: 'left' },
  centred: { textAlign: 'center' },
}));
