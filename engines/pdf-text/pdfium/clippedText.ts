import { readFloats } from './loadPdfium';
import type { Pdfium } from './loadPdfium';

export const TEXT_OBJECT = 1;
export const FORM_OBJECT = 5;
/** Bounds the work on a plot or a map. */
const MAX_OBJECT_COUNT = 20_000;
const MAX_SEGMENT_COUNT = 16;
const MAX_DEPTH = 8;

/** In PDF order, with y upwards. */
type Box = [left: number, bottom: number, right: number, top: number];
type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

const UNBOUNDED: Box = [-1e9, -1e9, 1e9, 1e9];

/**
 * Returns the text objects in `forms` that lie wholly outside their clip. A figure cropped from another page keeps all
 * of that page's text, which PDFium reports on top of the body.
 */
export function findClippedText(pdfium: Pdfium, forms: number[]): Set<number> {
  const { native, scratch } = pdfium;
  const clippedObjects = new Set<number>();
  let objectCount = 0;
  const visitForm = (form: number, outerClip: Box, depth: number): void => {
    if (depth > MAX_DEPTH || !native.FPDFPageObj_GetMatrix(form, scratch)) return;
    const matrix = [...readFloats(pdfium, 6)] as Matrix;
    const clip = invertBox(intersectClip(pdfium, form, outerClip), matrix);
    const childCount = native.FPDFFormObj_CountObjects(form);
    for (let index = 0; index < childCount && objectCount++ < MAX_OBJECT_COUNT; index++) {
      const object = native.FPDFFormObj_GetObject(form, index);
      const type = native.FPDFPageObj_GetType(object);
      if (type === FORM_OBJECT) visitForm(object, clip, depth + 1);
      else if (type === TEXT_OBJECT && isOutside(pdfium, object, intersectClip(pdfium, object, clip)))
        clippedObjects.add(object);
    }
  };
  for (const form of forms) visitForm(form, UNBOUNDED, 0);
  return clippedObjects;
}

function isOutside(pdfium: Pdfium, object: number, clip: Box): boolean {
  const { native, scratch } = pdfium;
  if (!native.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12)) return false;
  const bounds = readFloats(pdfium, 4);
  // The bounds of text in a font without outlines say nothing of its position.
  if (bounds[2]! <= bounds[0]! || bounds[3]! <= bounds[1]!) return false;
  return bounds[2]! < clip[0] || bounds[3]! < clip[1] || bounds[0]! > clip[2] || bounds[1]! > clip[3];
}

/** Narrows `clip` to the bounds of the object's own clip paths. Both are in the space of the object's parent. */
function intersectClip(pdfium: Pdfium, object: number, clip: Box): Box {
  const { native, scratch } = pdfium;
  const clipPath = native.FPDFPageObj_GetClipPath(object);
  for (let path = native.FPDFClipPath_CountPaths(clipPath) - 1; path >= 0; path--) {
    const segmentCount = native.FPDFClipPath_CountPathSegments(clipPath, path);
    if (segmentCount < 1 || segmentCount > MAX_SEGMENT_COUNT) continue;
    const points = Array.from({ length: segmentCount }, (_, index) => {
      native.FPDFPathSegment_GetPoint(native.FPDFClipPath_GetPathSegment(clipPath, path, index), scratch, scratch + 4);
      return [...readFloats(pdfium, 2)];
    });
    const [left, bottom, right, top] = getPointBounds(points);
    clip = [Math.max(clip[0], left), Math.max(clip[1], bottom), Math.min(clip[2], right), Math.min(clip[3], top)];
  }
  return clip;
}

/** Maps `box` from a form's parent into the form. */
function invertBox([left, bottom, right, top]: Box, [a, b, c, d, e, f]: Matrix): Box {
  const determinant = a * d - b * c;
  if (determinant === 0) return UNBOUNDED;
  const invertPoint = (x: number, y: number): number[] => [
    (d * (x - e) - c * (y - f)) / determinant,
    (a * (y - f) - b * (x - e)) / determinant,
  ];
  return getPointBounds([
    invertPoint(left, bottom),
    invertPoint(left, top),
    invertPoint(right, bottom),
    invertPoint(right, top),
  ]);
}

function getPointBounds(points: number[][]): Box {
  const [xs, ys] = [points.map(([x]) => x!), points.map(([, y]) => y!)];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}
