import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSelectionHaptic } from '../../../components/haptics';
import { containsWord, createWordRange, extendRange } from '../../../domain/reader/marks';
import { useReader } from '../readerContext';
import { highlightSelection } from '../selection/highlightActions';
import { selectHighlightAt } from '../selection/highlightMarks';
import type { ToolbarAnchor } from '../selection/SelectionToolbar';
import type { WordPressHandler } from './TextBlock';

interface TextSelection {
  anchor: ToolbarAnchor | null;
  onPress: WordPressHandler;
  onLongPress: WordPressHandler;
  /** Docks the toolbar, once the text has moved from under it. */
  releaseAnchor(): void;
}

/** A long press selects a word, a tap outside the selection extends it, and a tap inside dismisses it. */
export function useTextSelection(lineHeight: number): TextSelection {
  const reader = useReader();
  const viewportTop = useSafeAreaInsets().top;
  const [anchor, setAnchor] = useState<ToolbarAnchor | null>(null);

  const handlers = useMemo(() => {
    const anchorAt = (pageY: number, prefersBelow = false): void =>
      setAnchor({
        top: pageY - viewportTop - lineHeight / 3,
        bottom: pageY - viewportTop + lineHeight / 3,
        prefersBelow,
      });

    const onLongPress: WordPressHandler = (wordIndex, pageY) => {
      if (wordIndex === null) return;
      playSelectionHaptic();
      anchorAt(pageY);
      reader.store.setState({ selection: createWordRange(wordIndex), focus: null });
    };

    const onPress: WordPressHandler = (wordIndex, pageY) => {
      const { selection, highlighterColor } = reader.state;
      if (wordIndex === null) return selection ? reader.clearSelection() : reader.toggleBars();
      if (!selection) {
        if (selectHighlightAt(reader, wordIndex)) return anchorAt(pageY);
        return highlighterColor ? onLongPress(wordIndex, pageY) : reader.toggleBars();
      }
      if (selection.highlightId || (containsWord(selection, wordIndex) && !highlighterColor))
        return reader.clearSelection();
      playSelectionHaptic();
      anchorAt(pageY, wordIndex > selection.lastWordIndex);
      reader.store.setState({ selection: extendRange(selection, wordIndex) });
      if (highlighterColor) highlightSelection(reader, highlighterColor);
    };

    return { onPress, onLongPress, releaseAnchor: () => setAnchor(null) };
  }, [reader, viewportTop, lineHeight]);

  return { anchor, ...handlers };
}
