import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp, makeMutable, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPanRanges, zoomAtPoint, type PageLayout } from '../../../domain/reader/pageTransform';
import { PAGE_ANIMATION, SCALE_TOLERANCE, type PageZoom } from './usePageZoom';

/** A swipe turns the page when, with this many seconds of its speed added, it covers this share of the screen. */
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_TURN_FRACTION = 0.25;
/** How much of a swipe the first and last pages follow. */
const END_RESISTANCE = 0.25;

interface MoveOptions {
  page: number;
  pageCount: number;
  layout: PageLayout;
  zoom: PageZoom;
  pagerPosition: SharedValue<number>;
  onTurn: (page: number) => void;
  /** The user has panned the page. */
  onPan: () => void;
}

/** Pans the page, and swipes to a neighbour once the page has reached its edge. */
export function createPanGesture(options: MoveOptions): PanGesture {
  const { page, pageCount, layout, pagerPosition, onTurn, onPan } = options;
  const { x, y, scale } = options.zoom;
  const { width } = layout.frame;
  const swipe = makeMutable(0);
  const getRanges = (): ReturnType<typeof getPanRanges> => {
    'worklet';
    const ranges = getPanRanges(layout, scale.get());
    // A page that is fitted to its text has only margins off screen, so a swipe turns it at once.
    const isZoomed = Math.abs(scale.get() - layout.initial.scale) > SCALE_TOLERANCE;
    return isZoomed ? ranges : { x: [x.get(), x.get()], y: ranges.y };
  };

  return Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      const ranges = getRanges();
      if (swipe.get() === 0) {
        const unclampedX = x.get() + changeX;
        x.set(clamp(unclampedX, ranges.x[0], ranges.x[1]));
        y.set(clamp(y.get() + changeY, ranges.y[0], ranges.y[1]));
        if (Math.abs(translationX) <= Math.abs(translationY)) return;
        swipe.set(unclampedX - clamp(unclampedX, ranges.x[0], ranges.x[1]));
      } else {
        const next = swipe.get() + changeX;
        swipe.set(next * swipe.get() > 0 ? next : 0);
      }
      const position = page - swipe.get() / width;
      const bounded = clamp(position, 1, pageCount);
      pagerPosition.set(bounded + (position - bounded) * END_RESISTANCE);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const distance = swipe.get();
      swipe.set(0);
      if (distance === 0) {
        const ranges = getRanges();
        if (ranges.x[0] < ranges.x[1]) x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
        if (ranges.y[0] < ranges.y[1]) y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
        if (ranges.x[0] < ranges.x[1] || ranges.y[0] < ranges.y[1]) scheduleOnRN(onPan);
        return;
      }
      const projected = (distance + velocityX * SWIPE_PROJECTION_SECONDS) * Math.sign(distance);
      const nextPage = clamp(projected > width * SWIPE_TURN_FRACTION ? page - Math.sign(distance) : page, 1, pageCount);
      pagerPosition.set(withTiming(nextPage, PAGE_ANIMATION));
      scheduleOnRN(onTurn, nextPage);
    });
}

/** Zooms about the fingers, and follows them as they move. */
export function createPinchGesture(layout: PageLayout, { getTransform, setTransform }: PageZoom): PinchGesture {
  const lastFocus = makeMutable({ x: 0, y: 0 });
  return Gesture.Pinch()
    .onStart(({ focalX, focalY }) => lastFocus.set({ x: focalX, y: focalY }))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focus jumps to the remaining finger when the other lifts.
      if (numberOfPointers < 2) return;
      const { x, y, scale } = getTransform();
      const focus = { x: focalX, y: focalY };
      const moved = { x: x + focalX - lastFocus.get().x, y: y + focalY - lastFocus.get().y, scale };
      lastFocus.set(focus);
      setTransform(zoomAtPoint(layout, moved, focus, scale * scaleChange));
    });
}
