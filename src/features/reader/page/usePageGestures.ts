import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { usePageLinks } from '../../../stores/documentFiles';
import { useReader, useReaderState } from '../readerContext';
import { createPanGesture, createPinchGesture } from './createMoveGesture';
import { createSelectGesture } from './createSelectGesture';
import { createTapHandler, type TouchedPage } from './pageTaps';

const MAX_TAP_DISTANCE = 12;

type GestureOptions = Omit<TouchedPage, 'reader' | 'links'> & {
  page: number;
  pageCount: number;
  pagerPosition: SharedValue<number>;
};

export function usePageGestures(options: GestureOptions): ComposedGesture {
  const { page, pageCount, pageWords, layout, zoom, pagerPosition } = options;
  const reader = useReader();
  const links = usePageLinks(reader.documentId, page);
  const isHighlighting = useReaderState((state) => state.highlighterColor !== null);

  return useMemo(() => {
    const touched: TouchedPage = { reader, pageWords, links: links ?? [], layout, zoom };
    const onTurn = reader.turnToPage;
    const pan = createPanGesture({
      page,
      pageCount,
      layout,
      zoom,
      pagerPosition,
      onTurn,
      onPan: reader.stopFollowingSpeech,
    });
    const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(createTapHandler(touched));
    return Gesture.Race(
      createPinchGesture(layout, zoom),
      pan.enabled(!isHighlighting),
      createSelectGesture(touched, isHighlighting),
      tap,
    );
  }, [reader, page, pageCount, pageWords, links, layout, zoom, pagerPosition, isHighlighting]);
}
