import type { Direction, Rectangle, Size } from './types';

/** The extent of a line above and below its baseline, in ems. Fonts' own metrics are too often wrong to use. */
export const ASCENT_EMS = 0.8;
export const DESCENT_EMS = 0.2;

/** Sizes within this ratio are one size: writers round them, and font expansion varies them. */
const SAME_SIZE_RATIO = 1.06;
const MAX_RULE_THICKNESS_POINTS = 3.5;
const MIN_RULE_LENGTH_POINTS = 12;

export const getWidth = (rectangle: Rectangle): number => rectangle.right - rectangle.left;
export const getHeight = (rectangle: Rectangle): number => rectangle.bottom - rectangle.top;

/** Negative when the rectangles are apart. */
export function getHorizontalOverlap(first: Rectangle, second: Rectangle): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Negative when the rectangles are apart. */
export function getVerticalOverlap(first: Rectangle, second: Rectangle): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function containsCentre(outer: Rectangle, inner: Rectangle, margin = 0): boolean {
  const x = (inner.left + inner.right) / 2;
  const y = (inner.top + inner.bottom) / 2;
  return x >= outer.left - margin && x <= outer.right + margin && y >= outer.top - margin && y <= outer.bottom + margin;
}

export function extendRectangle(target: Rectangle, other: Rectangle): void {
  if (other.left < target.left) target.left = other.left;
  if (other.top < target.top) target.top = other.top;
  if (other.right > target.right) target.right = other.right;
  if (other.bottom > target.bottom) target.bottom = other.bottom;
}

export function getBounds(rectangles: readonly Rectangle[]): Rectangle {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const rectangle of rectangles) extendRectangle(bounds, rectangle);
  return bounds;
}

export function isRule(rectangle: Rectangle): boolean {
  return getHeight(rectangle) <= MAX_RULE_THICKNESS_POINTS && getWidth(rectangle) >= MIN_RULE_LENGTH_POINTS;
}

export function isSameSize(first: number, second: number): boolean {
  return first < second * SAME_SIZE_RATIO && second < first * SAME_SIZE_RATIO;
}

export function turnSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns where `rectangle` lies after its page, of size `page`, is turned clockwise. */
export function turnRectangle({ left, top, right, bottom }: Rectangle, page: Size, quarterTurns: number): Rectangle {
  switch ((quarterTurns & 3) as Direction) {
    case 0:
      return { left, top, right, bottom };
    case 1:
      return { left: page.height - bottom, top: left, right: page.height - top, bottom: right };
    case 2:
      return {
        left: page.width - right,
        top: page.height - bottom,
        right: page.width - left,
        bottom: page.height - top,
      };
    case 3:
      return { left: top, top: page.width - right, right: bottom, bottom: page.width - left };
  }
}

/** Sorts `values` in place. */
export function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[values.length >> 1]!;
}
