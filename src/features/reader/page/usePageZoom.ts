import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampTransform, type PageLayout, type PageTransform } from '../../../domain/reader/pageTransform';

export const PAGE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const SETTLE_DELAY_MS = 120;
/** Scales that differ by less than this count as the same zoom. */
export const SCALE_TOLERANCE = 0.02;

export interface PageZoom {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  getTransform(): PageTransform;
  /** The transform at which a running animation ends, or else the current one. */
  getTargetTransform(): PageTransform;
  setTransform(transform: PageTransform): void;
  animateTo(transform: PageTransform): void;
}

/** A page's transform. It follows `layout` until the user zooms, and returns to it when the page is turned. */
export function usePageZoom(layout: PageLayout, isCurrent: boolean): PageZoom {
  const x = useSharedValue(layout.initial.x);
  const y = useSharedValue(layout.initial.y);
  const scale = useSharedValue(layout.initial.scale);
  const animation = useRef({ target: layout.initial, endTime: 0 });
  const zoom = useMemo<PageZoom>(
    () => ({
      x,
      y,
      scale,
      getTransform: () => {
        'worklet';
        return { x: x.get(), y: y.get(), scale: scale.get() };
      },
      getTargetTransform: () =>
        performance.now() < animation.current.endTime
          ? animation.current.target
          : { x: x.get(), y: y.get(), scale: scale.get() },
      setTransform: (transform) => {
        'worklet';
        x.set(transform.x);
        y.set(transform.y);
        scale.set(transform.scale);
      },
      animateTo: (transform) => {
        animation.current = { target: transform, endTime: performance.now() + PAGE_ANIMATION.duration };
        x.set(withTiming(transform.x, PAGE_ANIMATION));
        y.set(withTiming(transform.y, PAGE_ANIMATION));
        scale.set(withTiming(transform.scale, PAGE_ANIMATION));
      },
    }),
    [x, y, scale],
  );

  const previousLayout = useRef(layout);
  useLayoutEffect(() => {
    const previous = previousLayout.current;
    previousLayout.current = layout;
    if (previous === layout) return;
    if (previous.size.width !== layout.size.width || previous.size.height !== layout.size.height) {
      animation.current = { target: layout.initial, endTime: 0 };
      return zoom.setTransform(layout.initial);
    }
    const current = zoom.getTargetTransform();
    const isZoomed = Math.abs(current.scale - previous.initial.scale) > SCALE_TOLERANCE;
    const isOnlyFrameChanged = previous.frame !== layout.frame;
    const isPanned = Math.abs(current.y - previous.initial.y) > 1;
    zoom.animateTo(isOnlyFrameChanged && (isZoomed || isPanned) ? clampTransform(layout, current) : layout.initial);
  }, [zoom, layout]);

  useEffect(() => {
    if (isCurrent) return;
    const timer = setTimeout(() => zoom.setTransform(previousLayout.current.initial), PAGE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [zoom, isCurrent]);

  return zoom;
}

/** The transform at which the page last came to rest, and whether it has moved since. */
export function useSettledTransform(zoom: PageZoom, initial: PageTransform): PageTransform & { isMoving: boolean } {
  const [settled, setSettled] = useState({ ...initial, isMoving: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const noteMovement = (): void => {
    setSettled((state) => (state.isMoving ? state : { ...state, isMoving: true }));
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSettled({ ...zoom.getTransform(), isMoving: false }), SETTLE_DELAY_MS);
  };
  const { x, y, scale } = zoom;
  useAnimatedReaction(
    () => `${x.get()} ${y.get()} ${scale.get()}`,
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(noteMovement);
    },
    [x, y, scale],
  );
  return settled;
}
