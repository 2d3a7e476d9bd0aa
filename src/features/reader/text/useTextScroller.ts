import { useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ReadingText } from '../../../domain/readingText/ReadingText';
import { useReader } from '../readerContext';
import { TextScroller, type ScrollMetrics } from './TextScroller';

/** FlashList ignores scroll events for 100 ms after rows are inserted above the visible ones. */
const LAYOUT_DELAY_MS = 110;

interface ScrollerOptions extends Omit<ScrollMetrics, 'isMotionReduced'> {
  text: ReadingText;
  isLoaded: boolean;
  /** Changes when the text is laid out anew, after which the position is restored. */
  layoutKey: string;
}

/** `isPositioned` is false until the list has gone to its first target. */
export function useTextScroller({ text, isLoaded, layoutKey, ...options }: ScrollerOptions): {
  scroller: TextScroller;
  isPositioned: boolean;
} {
  const reader = useReader();
  const metrics = { ...options, isMotionReduced: useReducedMotion() };
  const [scroller] = useState(() => new TextScroller(reader, text, metrics));
  const [isPositioned, setIsPositioned] = useState(false);
  useLayoutEffect(() => scroller.setMetrics(metrics));

  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => {
      scroller.scrollToTarget({ wordIndex: reader.getWordIndex(text), reason: reader.state.focus ? 'focus' : 'start' });
      setIsPositioned(true);
    }, LAYOUT_DELAY_MS);
    const unsubscribe = reader.store.subscribe(({ target }, previous) => {
      if (target && target !== previous.target) scroller.scrollToTarget(target);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      scroller.suspendTracking();
    };
  }, [reader, text, scroller, isLoaded, layoutKey]);

  return { scroller, isPositioned };
}
