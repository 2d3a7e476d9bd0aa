import type { PageSize } from '../pdfInfo';
import type { Box } from '../readingText/format';

export const MAX_ZOOM = 5;
/** Keeps a page with one short line from filling the screen with it. */
const MAX_FIT_TO_TEXT_ZOOM = 2;
/** Points kept beside text that is fitted to the screen's width. */
const TEXT_MARGIN = 12;
/** A wide screen lower than this, in points, would show a whole page too small to read. */
const MIN_WHOLE_PAGE_HEIGHT = 500;

export interface Point {
  x: number;
  y: number;
}

/** The part of the viewport that no bar covers, in points. It spans the viewport's width. */
export interface Frame extends PageSize {
  top: number;
}

/** Where the page's top left corner is in the viewport, and its scale. */
export interface PageTransform extends Point {
  scale: number;
}

export interface PageLayout {
  /** The page's box at scale 1. */
  size: PageSize;
  frame: Frame;
  /** The scale at which the whole page shows. */
  minScale: number;
  /** The transform of a page that the user has not zoomed. */
  initial: PageTransform;
}

type PageBounds = Pick<PageLayout, 'size' | 'frame'>;

/** A page that fits is centred; a larger one moves until an edge meets the frame's. */
function getOffsetRange(extent: number, frameStart: number, frameExtent: number): [number, number] {
  'worklet';
  const slack = frameExtent - extent;
  return slack >= 0 ? [frameStart + slack / 2, frameStart + slack / 2] : [frameStart + slack, frameStart];
}

export function getPanRanges({ size, frame }: PageBounds, scale: number): Record<'x' | 'y', [number, number]> {
  'worklet';
  return {
    x: getOffsetRange(size.width * scale, 0, frame.width),
    y: getOffsetRange(size.height * scale, frame.top, frame.height),
  };
}

export function clampTransform(bounds: PageBounds, { x, y, scale }: PageTransform): PageTransform {
  'worklet';
  const ranges = getPanRanges(bounds, scale);
  return {
    x: Math.min(ranges.x[1], Math.max(ranges.x[0], x)),
    y: Math.min(ranges.y[1], Math.max(ranges.y[0], y)),
    scale,
  };
}

/** Scales the page while the viewport point `focus` stays over the same part of it. */
export function zoomAtPoint(layout: PageLayout, from: PageTransform, focus: Point, scale: number): PageTransform {
  'worklet';
  const ratio = Math.min(MAX_ZOOM, Math.max(layout.minScale, scale)) / from.scale;
  return clampTransform(layout, {
    x: focus.x - (focus.x - from.x) * ratio,
    y: focus.y - (focus.y - from.y) * ratio,
    scale: from.scale * ratio,
  });
}

/** Centres `box` across the frame at its width, with the page fraction `anchor.pageY` at `anchor.viewportY`. */
export function fitBoxWidth(
  bounds: PageBounds,
  box: Box,
  anchor: { pageY: number; viewportY: number },
  maxScale = MAX_ZOOM,
): PageTransform {
  const { size, frame } = bounds;
  const fittedScale = (frame.width - 2 * TEXT_MARGIN) / ((box.right - box.left) * size.width);
  const scale = Math.min(maxScale, Math.max(fittedScale, frame.width / size.width));
  return clampTransform(bounds, {
    x: frame.width / 2 - ((box.left + box.right) / 2) * size.width * scale,
    y: anchor.viewportY - anchor.pageY * size.height * scale,
    scale,
  });
}

/** `textBox` is given when the page is to be fitted to its text. */
export function computePageLayout(page: PageSize, viewport: PageSize, frame: Frame, textBox: Box | null): PageLayout {
  const isLow = viewport.width > viewport.height && viewport.height < MIN_WHOLE_PAGE_HEIGHT;
  const pointScale = Math.min(viewport.width / page.width, isLow ? Infinity : viewport.height / page.height);
  const size = { width: page.width * pointScale, height: page.height * pointScale };
  const minScale = Math.min(1, frame.height / size.height);
  const bounds = { size, frame };
  const initial = textBox
    ? fitBoxWidth(bounds, textBox, { pageY: textBox.top, viewportY: frame.top + TEXT_MARGIN }, MAX_FIT_TO_TEXT_ZOOM)
    : clampTransform(bounds, { x: 0, y: frame.top, scale: isLow ? 1 : minScale });
  return { size, frame, minScale, initial };
}

/** From viewport points to fractions of the page. */
export function toPagePoint(size: PageSize, { x, y, scale }: PageTransform, point: Point): Point {
  return { x: (point.x - x) / (size.width * scale), y: (point.y - y) / (size.height * scale) };
}

/** From fractions of the page to viewport points. */
export function toViewportBox(size: PageSize, { x, y, scale }: PageTransform, box: Box): Box {
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    left: x + box.left * width,
    top: y + box.top * height,
    right: x + box.right * width,
    bottom: y + box.bottom * height,
  };
}

/** Pans along each axis on which `box` is outside the frame. */
export function revealBox(layout: PageLayout, from: PageTransform, box: Box): PageTransform {
  const { frame } = layout;
  const shown = toViewportBox(layout.size, from, box);
  const isInsideX = shown.left >= 0 && shown.right <= frame.width;
  const isInsideY = shown.top >= frame.top && shown.bottom <= frame.top + frame.height;
  return clampTransform(layout, {
    x: isInsideX ? from.x : from.x + frame.width / 4 - shown.left,
    y: isInsideY ? from.y : from.y + frame.top + frame.height / 4 - shown.top,
    scale: from.scale,
  });
}
