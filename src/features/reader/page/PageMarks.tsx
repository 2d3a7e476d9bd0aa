import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Mark, MarkKind } from '../../../domain/reader/marks';
import { formatBoxesPath, getLineBoxes, type PageWords } from '../../../domain/reader/pageWords';
import { getMarkColor } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';
import { NoteBadge } from '../selection/NoteBadge';
import { useLiveMarks, useStaticMarks } from '../useMarks';
import { usePageTint } from './usePageTint';

/** Fractions of the page's width. */
const NOTE_BADGE_GAP = 0.01;
const MAX_NOTE_BADGE_LEFT = 0.96;

function MarkLines({ mark, pageWords }: { mark: Mark; pageWords: PageWords }): ReactElement[] {
  const backgroundColor = getMarkColor(useTheme(), mark.kind);
  return getLineBoxes(pageWords, mark).map(({ left, top, right, bottom }, index) => (
    <View
      key={index}
      testID={`mark-${mark.kind}`}
      style={[
        styles.line,
        {
          backgroundColor,
          left: `${left * 100}%`,
          top: `${top * 100}%`,
          width: `${(right - left) * 100}%`,
          height: `${(bottom - top) * 100}%`,
        },
      ]}
    />
  ));
}

/** The marks that change often: the selection, the focused words and the spoken word. */
export const LiveMarks = memo(function LiveMarks({ pageWords }: { pageWords: PageWords }): ReactElement[] {
  return useLiveMarks(pageWords.range).map((mark) => <MarkLines key={mark.kind} mark={mark} pageWords={pageWords} />);
});

/** Highlights and search hits. Each colour is one path, so their number adds no views. */
export const StaticMarks = memo(function StaticMarks({ pageWords }: { pageWords: PageWords }): ReactElement | null {
  const theme = useTheme();
  const mixBlendMode = usePageTint().markBlendMode;
  const { highlightMarks, hitMarks } = useStaticMarks(pageWords.range);
  const paths = new Map<MarkKind, string>();
  for (const mark of [...highlightMarks, ...hitMarks]) {
    paths.set(mark.kind, (paths.get(mark.kind) ?? '') + formatBoxesPath(getLineBoxes(pageWords, mark)));
  }
  if (paths.size === 0) return null;

  return (
    <View style={[styles.layer, { mixBlendMode }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        {[...paths].map(
          ([kind, path]) =>
            path !== '' && <Path key={kind} testID={`mark-${kind}`} d={path} fill={getMarkColor(theme, kind)} />,
        )}
      </Svg>
      {highlightMarks.map((mark) => {
        const line = mark.hasNote && getLineBoxes(pageWords, mark)[0];
        if (!line) return null;
        const textRight = pageWords.words.reduce((right, word) => Math.max(right, word.right), 0);
        const left = Math.min(textRight + NOTE_BADGE_GAP, MAX_NOTE_BADGE_LEFT);
        return (
          <NoteBadge key={mark.id} color={mark.kind} position={{ left: `${left * 100}%`, top: `${line.top * 100}%` }} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', borderRadius: 1.5 },
});
