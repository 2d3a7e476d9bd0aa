import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '../../../components/haptics';
import { compareRanges, createWordRange } from '../../../domain/reader/marks';
import { toViewportBox, type Point } from '../../../domain/reader/pageTransform';
import { LONG_PRESS_DELAY_MS } from '../readerState';
import { highlightSelection } from '../selection/highlightActions';
import { findBoxAtPoint, type TouchedPage } from './pageTaps';

/** How far from a word, in points, a selection may start. */
const WORD_TOLERANCE = 24;

type SelectedPage = Omit<TouchedPage, 'links'>;

/** Selects from `fixedWordIndex` to the word nearest to `point`. */
function selectToPoint(touched: SelectedPage, { fixedWordIndex }: Drag, point: Point): void {
  if (fixedWordIndex === null) return;
  const word = findBoxAtPoint(touched, touched.pageWords.words, point);
  const selection = createWordRange(fixedWordIndex, word?.wordIndex);
  const previous = touched.reader.state;
  if (previous.isSelecting && previous.selection && compareRanges(previous.selection, selection) === 0) return;
  playSelectionHaptic();
  touched.reader.store.setState({ selection, isSelecting: true, focus: null });
}

function finishSelecting({ reader }: SelectedPage): void {
  reader.store.setState({ isSelecting: false });
  if (reader.state.highlighterColor) highlightSelection(reader, reader.state.highlighterColor);
}

/** Where a drag began, and the end of the selection that stays. The worklet compiler copies plain variables. */
interface Drag {
  origin: Point;
  fixedWordIndex: number | null;
}

/** A long press selects a word and a drag extends it. The highlighter needs no long press. */
export function createSelectGesture(touched: SelectedPage, isHighlighting: boolean): PanGesture {
  const drag: Drag = { origin: { x: 0, y: 0 }, fixedWordIndex: null };
  const gesture = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => (drag.origin = { x, y }))
    .onStart((point) => {
      touched.reader.requireText();
      drag.fixedWordIndex =
        findBoxAtPoint(touched, touched.pageWords.words, drag.origin, WORD_TOLERANCE)?.wordIndex ?? null;
      selectToPoint(touched, drag, point);
    })
    .onUpdate((point) => selectToPoint(touched, drag, point))
    .onEnd(() => finishSelecting(touched));
  return isHighlighting ? gesture : gesture.activateAfterLongPress(LONG_PRESS_DELAY_MS);
}

/** Drags one end of the selection. It moves from the centre of its word, so the finger does not hide the text. */
export function createHandleGesture(touched: SelectedPage, end: 'first' | 'last'): PanGesture {
  const { reader, pageWords, layout, zoom } = touched;
  const drag: Drag = { origin: { x: 0, y: 0 }, fixedWordIndex: null };
  return Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => {
      const { firstWordIndex = -1, lastWordIndex = -1 } = reader.state.selection ?? {};
      const word = pageWords.words[pageWords.wordIndexes.indexOf(end === 'first' ? firstWordIndex : lastWordIndex)];
      drag.fixedWordIndex = null;
      if (!word) return;
      const box = toViewportBox(layout.size, zoom.getTransform(), word);
      drag.origin = { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
      drag.fixedWordIndex = end === 'first' ? lastWordIndex : firstWordIndex;
    })
    .onUpdate(({ translationX, translationY }) =>
      selectToPoint(touched, drag, { x: drag.origin.x + translationX, y: drag.origin.y + translationY }),
    )
    .onEnd(() => finishSelecting(touched));
}
