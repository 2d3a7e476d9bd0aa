import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Frame } from '../../../domain/reader/pageTransform';
import { findRowIndex, findWordAtFraction, getWordFraction, type TextRow } from '../../../domain/reader/textRows';
import type { ReadingText } from '../../../domain/readingText/ReadingText';
import { SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import type { ViewTarget } from '../readerState';

/** FlashList holds its initial scroll position for 100 ms after it has loaded. */
const INITIAL_SCROLL_DELAY_MS = 110;
const SCROLL_END_DELAY_MS = 150;
/** Rows that are measured late shift the text by a few words, which is not a move by the user. */
const DRIFT_WORD_COUNT = 12;
/** Where a focused or spoken word is put, as a share of the frame's height. */
const FOCUS_FRACTION = 0.25;

interface ScrollOptions {
  list: RefObject<FlashListRef<TextRow> | null>;
  text: ReadingText;
  rows: TextRow[];
  hasEnd: boolean;
  frame: Frame;
  lineHeight: number;
  /** Changes when the text is laid out anew. */
  layoutKey: string;
}

interface TextScroll {
  /** False until the list is at its first target. */
  isPositioned: boolean;
  onLoad(): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Scrolls the list to the reader's targets, and reports where the user scrolls to. */
export function useTextScroll({ list, text, rows, hasEnd, frame, lineHeight, layoutKey }: ScrollOptions): TextScroll {
  const reader = useReader();
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState<'loading' | 'loaded' | 'positioned'>('loading');
  const tracking = useRef({
    ownScrollCount: 0,
    restingWordIndex: null as number | null,
    report: null as (() => void) | null,
  });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const findTopWord = (): { row: TextRow; wordIndex: number } | null => {
    if (!list.current) return null;
    const shownRows = list.current.props.data ?? [];
    const y = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset() + frame.top;
    for (let index = Math.max(0, list.current.getFirstVisibleIndex()); index < shownRows.length; index += 1) {
      const layout = list.current.getLayout(index);
      if (!layout || (layout.y + layout.height - lineHeight <= y && index < shownRows.length - 1)) continue;
      const row = shownRows[index]!;
      return { row, wordIndex: findWordAtFraction(row, (y - layout.y) / layout.height) };
    }
    return null;
  };

  const scrollToTarget = useEffectEvent(async ({ wordIndex, reason }: ViewTarget) => {
    const index = findRowIndex(rows, wordIndex);
    const layout = list.current?.getLayout(index);
    if (!list.current || !layout) return;
    const offsetInRow = getWordFraction(rows[index]!, wordIndex) * layout.height;
    const y = list.current.getFirstItemOffset() + layout.y + offsetInRow - list.current.getAbsoluteLastScrollOffset();
    const isInView = y >= frame.top && y <= frame.top + frame.height - 3 * lineHeight;
    if (reason === 'speech' && isInView) return;

    const margin =
      reason === 'start' ? Math.min(offsetInRow, 1.5 * lineHeight) + SPACING.sm : frame.height * FOCUS_FRACTION;
    clearTimeout(timer.current);
    tracking.current.report = null;
    tracking.current.ownScrollCount += 1;
    const viewOffset = offsetInRow - frame.top - margin;
    const scrolling = list.current.scrollToIndex({
      index,
      viewOffset,
      animated: reason === 'speech' && !isMotionReduced,
    });
    setPhase('positioned');
    await scrolling;
    tracking.current.ownScrollCount -= 1;
    tracking.current.restingWordIndex = findTopWord()?.wordIndex ?? null;
  });

  const isReady = phase !== 'loading';
  useEffect(() => {
    if (!isReady) return;
    return reader.store.subscribe(({ target }, previous) => {
      if (target && target !== previous.target) void scrollToTarget(target);
    });
  }, [reader, isReady]);

  const isMarked = useReaderState((state) => state.focus !== null);
  const restorePosition = useEffectEvent(() =>
    scrollToTarget({ wordIndex: reader.getWordIndex(text), reason: isMarked ? 'focus' : 'start' }),
  );
  useEffect(() => {
    if (!isReady) return;
    const { current } = tracking;
    current.restingWordIndex = null;
    const restoreTimer = setTimeout(() => void restorePosition(), INITIAL_SCROLL_DELAY_MS);
    return () => clearTimeout(restoreTimer);
  }, [isReady, layoutKey]);

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      tracking.current.report?.();
    },
    [],
  );

  const onScroll: TextScroll['onScroll'] = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const { current } = tracking;
    const top = findTopWord();
    if (!top || current.ownScrollCount > 0 || current.restingWordIndex === null || layoutMeasurement.height === 0)
      return;
    const isFinished = hasEnd && contentOffset.y + layoutMeasurement.height >= contentSize.height - lineHeight;
    if (!isFinished && !current.report && Math.abs(top.wordIndex - current.restingWordIndex) <= DRIFT_WORD_COUNT)
      return;
    reader.stopFollowingSpeech();
    const { chunk } = top.row;
    const position = { wordIndex: top.wordIndex, page: chunk.wordPages[top.wordIndex - chunk.firstWordIndex] ?? null };
    current.report = () => {
      current.report = null;
      current.restingWordIndex = position.wordIndex;
      reader.scrollToWord(text, position, isFinished);
    };
    clearTimeout(timer.current);
    timer.current = setTimeout(current.report, SCROLL_END_DELAY_MS);
  };

  return { isPositioned: phase === 'positioned', onLoad: () => setPhase('loaded'), onScroll };
}
