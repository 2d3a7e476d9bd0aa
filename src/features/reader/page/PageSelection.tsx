import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { toViewportBox, type PageTransform } from '../../../domain/reader/pageTransform';
import { getLineBoxes, isLineReversed, uniteBoxes } from '../../../domain/reader/pageWords';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, TOUCH_TARGET } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { SelectionToolbar } from '../selection/SelectionToolbar';
import { createHandleGesture } from './createSelectGesture';
import type { TouchedPage } from './pageTaps';

const KNOB_SIZE = 12;

type PageSelectionProps = Pick<TouchedPage, 'pageWords' | 'layout' | 'zoom'> & { transform: PageTransform };

function SelectionHandle(
  props: PageSelectionProps & { end: 'first' | 'last'; wordIndex: number },
): ReactElement | null {
  const { pageWords, layout, zoom, end, wordIndex } = props;
  const styles = useStyles();
  const reader = useReader();
  const gesture = useMemo(
    () => createHandleGesture({ reader, pageWords, layout, zoom }, end),
    [reader, pageWords, layout, zoom, end],
  );
  const isFirst = end === 'first';
  const { words, wordIndexes } = pageWords;
  const word = words[isFirst ? wordIndexes.indexOf(wordIndex) : wordIndexes.lastIndexOf(wordIndex)];
  if (!word) return null;

  const box = toViewportBox(layout.size, props.transform, word);
  const x = isFirst !== isLineReversed(pageWords, word) ? box.left : box.right;
  const stemHeight = box.bottom - box.top;
  // The targets extend away from the line, so that those of a short word stay apart.
  const height = Math.max(TOUCH_TARGET, stemHeight + KNOB_SIZE);
  const position = { left: x - TOUCH_TARGET / 2, top: isFirst ? box.bottom - height : box.top, height };
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`handle-${end}`} collapsable={false} style={[styles.handle, isFirst && styles.first, position]}>
        <View style={[styles.stem, { height: stemHeight }]} />
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

/** The handles and the toolbar. They lie outside the page's transform, so their size is the same at any zoom. */
export function PageSelection(props: PageSelectionProps): ReactElement | null {
  const { pageWords, layout, transform } = props;
  const selection = useReaderState((state) => state.selection);
  const isSelecting = useReaderState((state) => state.isSelecting);
  const box = selection && uniteBoxes(getLineBoxes(pageWords, selection));
  if (!selection || !box) return null;
  return (
    <>
      {!selection.highlightId && (
        <>
          <SelectionHandle {...props} end="first" wordIndex={selection.firstWordIndex} />
          <SelectionHandle {...props} end="last" wordIndex={selection.lastWordIndex} />
        </>
      )}
      {!isSelecting && (
        <SelectionToolbar
          selection={selection}
          anchor={toViewportBox(layout.size, transform, box)}
          frame={layout.frame}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { position: 'absolute', width: TOUCH_TARGET, alignItems: 'center' },
  first: { flexDirection: 'column-reverse' },
  stem: { width: 2, backgroundColor: colors.accent },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginVertical: -1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
