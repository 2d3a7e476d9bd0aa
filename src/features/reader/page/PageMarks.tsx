import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Mark } from '../../../domain/reader/marks';
import { getLineBoxes, type PageWords } from '../../../domain/reader/pageWords';
import { getMarkColor } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';
import { useLiveMarks } from '../useMarks';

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

const styles = StyleSheet.create({ line: { position: 'absolute', borderRadius: 1.5 } });
