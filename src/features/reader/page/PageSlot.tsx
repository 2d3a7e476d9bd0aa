import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { PageSize } from '../../../domain/pdfInfo';
import { computePageLayout, type Frame } from '../../../domain/reader/pageTransform';
import { uniteBoxes } from '../../../domain/reader/pageWords';
import { useSetting } from '../../../stores/settings';
import { createThemedStyles } from '../../../theme/theme';
import { PageImage } from './PageImage';
import { LiveMarks, StaticMarks } from './PageMarks';
import { PageSelection } from './PageSelection';
import { usePageGestures } from './usePageGestures';
import { usePageWords } from './usePageWords';
import { usePageZoom, useSettledTransform } from './usePageZoom';
import { useRevealedTarget } from './useRevealedTarget';

const PAGE_GAP = 12;
/** Beyond this the native view would take more memory than the sharper text is worth. */
const MAX_RESOLUTION = 3;
/** A4, which stands in until the engine has measured the pages. */
const UNKNOWN_PAGE_SIZE = { width: 595, height: 842 };

interface PageSlotProps {
  uri: string | null;
  page: number;
  pageCount: number;
  pageSize: PageSize | null;
  isCurrent: boolean;
  viewport: PageSize;
  frame: Frame;
  pagerPosition: SharedValue<number>;
  onError: () => void;
}

/** One page of the pager: the image and its marks in one transformed box, under the page's gestures. */
export const PageSlot = memo(function PageSlot(props: PageSlotProps): ReactElement {
  const { page, pageCount, pageSize, isCurrent, viewport, frame, pagerPosition } = props;
  const styles = useStyles();
  const pageWords = usePageWords(page, pageSize !== null);
  const isFittedToText = useSetting('fitToText');
  const textBox = useMemo(() => (isFittedToText ? uniteBoxes(pageWords.words) : null), [isFittedToText, pageWords]);
  const { width, height } = pageSize ?? UNKNOWN_PAGE_SIZE;
  const layout = useMemo(
    () => computePageLayout({ width, height }, viewport, frame, textBox),
    [width, height, viewport, frame, textBox],
  );
  const zoom = usePageZoom(layout, isCurrent);
  const settled = useSettledTransform(zoom, layout.initial);
  const gesture = usePageGestures({ page, pageCount, pageWords, layout, zoom, pagerPosition });

  useRevealedTarget(zoom, layout, isCurrent ? pageWords : null);

  const { x, y, scale } = zoom;
  const stride = viewport.width + PAGE_GAP;
  const slotStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (page - pagerPosition.get()) * stride }] }));
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const resolution = Math.min(MAX_RESOLUTION, Math.max(1, Math.ceil(settled.scale * 2 - 0.1) / 2));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.slot, slotStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.slot}>
          <Animated.View
            accessible
            role="img"
            aria-label={`Page ${page}`}
            style={[styles.page, layout.size, pageStyle]}
          >
            <PageImage uri={props.uri} page={page} size={layout.size} resolution={resolution} onError={props.onError} />
            <StaticMarks pageWords={pageWords} />
            <LiveMarks pageWords={pageWords} />
          </Animated.View>
        </View>
      </GestureDetector>
      {isCurrent && !settled.isMoving && (
        <PageSelection pageWords={pageWords} layout={layout} zoom={zoom} transform={settled} />
      )}
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { position: 'absolute', inset: 0, overflow: 'hidden' },
  page: {
    position: 'absolute',
    transformOrigin: 'top left',
    isolation: 'isolate',
    boxShadow: `0 0 3px 1px ${colors.border}`,
  },
}));
