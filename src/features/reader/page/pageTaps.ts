import type { PdfLink } from '../../../domain/pdfInfo';
import {
  fitBoxWidth,
  toPagePoint,
  zoomAtPoint,
  type PageLayout,
  type Point,
} from '../../../domain/reader/pageTransform';
import { findColumnBox, findNearestBox, type PageWords } from '../../../domain/reader/pageWords';
import type { Box } from '../../../domain/readingText/format';
import { reportError } from '../../../stores/toasts';
import type { ReaderController } from '../ReaderController';
import { selectHighlightAt } from '../selection/highlightMarks';
import { SCALE_TOLERANCE, type PageZoom } from './usePageZoom';

/** A tap within this share of the screen's width from a side turns the page. */
const EDGE_FRACTION = 0.2;
const DOUBLE_TAP_DELAY_MS = 280;
/** How far from its target, in points, a finger may land. */
const TAP_TOLERANCE = 6;
const COLUMN_TOLERANCE = 24;
/** A double tap away from any column, or on one that already fills the screen, zooms by this much. */
const DOUBLE_TAP_ZOOM = 3;
const MIN_COLUMN_ZOOM = 1.1;

export interface TouchedPage {
  reader: ReaderController;
  pageWords: PageWords;
  links: readonly PdfLink[];
  layout: PageLayout;
  zoom: PageZoom;
}

/** The box under or nearest to a point of the viewport, within `maxDistance` points on the screen. */
export function findBoxAtPoint<Item extends Box>(
  { layout: { size }, zoom }: Pick<TouchedPage, 'layout' | 'zoom'>,
  boxes: readonly Item[],
  point: Point,
  maxDistance = Infinity,
): Item | null {
  const transform = zoom.getTransform();
  return findNearestBox(boxes, toPagePoint(size, transform, point), size, maxDistance / transform.scale);
}

function followLink(reader: ReaderController, link: PdfLink): void {
  if ('url' in link) reader.openSheet({ name: 'link', url: link.url });
  else reader.jumpTo({ page: link.targetPage, wordIndex: null }).catch(reportError);
}

/** Only a tap in the centre waits for a second one, so links and page turns respond at once. */
export function createTapHandler(touched: TouchedPage): (point: Point) => void {
  const { reader, layout } = touched;
  let singleTapTimer: ReturnType<typeof setTimeout> | null = null;

  return (point) => {
    if (singleTapTimer !== null) {
      clearTimeout(singleTapTimer);
      singleTapTimer = null;
      return handleDoubleTap(touched, point);
    }
    if (reader.state.selection) return reader.clearSelection();
    const link = findBoxAtPoint(touched, touched.links, point, TAP_TOLERANCE);
    if (link) return followLink(reader, link);
    const word = findBoxAtPoint(touched, touched.pageWords.words, point, TAP_TOLERANCE);
    if (word && selectHighlightAt(reader, word.wordIndex)) return;

    const page = reader.state.position.page ?? 1;
    const fraction = point.x / layout.frame.width;
    if (fraction < EDGE_FRACTION) return reader.turnToPage(page - 1);
    if (fraction > 1 - EDGE_FRACTION) return reader.turnToPage(page + 1);
    singleTapTimer = setTimeout(() => {
      singleTapTimer = null;
      reader.toggleBars();
    }, DOUBLE_TAP_DELAY_MS);
  };
}

/** Fits the column under the finger, or undoes the zoom. */
function handleDoubleTap(touched: TouchedPage, point: Point): void {
  const { layout, zoom, pageWords } = touched;
  const current = zoom.getTransform();
  if (Math.abs(current.scale - layout.initial.scale) > SCALE_TOLERANCE) return zoom.animateTo(layout.initial);
  const word = findBoxAtPoint(touched, pageWords.words, point, COLUMN_TOLERANCE);
  const anchor = { pageY: toPagePoint(layout.size, current, point).y, viewportY: point.y };
  const fitted = word && fitBoxWidth(layout, findColumnBox(pageWords, word), anchor, current.scale * DOUBLE_TAP_ZOOM);
  const isLarger = fitted && fitted.scale > current.scale * MIN_COLUMN_ZOOM;
  zoom.animateTo(isLarger ? fitted : zoomAtPoint(layout, current, point, current.scale * DOUBLE_TAP_ZOOM));
}
