import { getHorizontalOverlap } from './geometry';
import type { Line } from './types';

const KANA_ONLY = /^[\u3041-\u30FF ]+$/;
const MAX_SIZE_RATIO = 0.65;
const MAX_SEARCH_COUNT = 30;

/** Finds the small kana above Japanese words that give their reading. `lines` are sorted by baseline. */
export function findRubyLines(lines: Line[]): Line[] {
  return lines.filter(
    (ruby, index) =>
      KANA_ONLY.test(ruby.text) &&
      lines
        .slice(index + 1, index + MAX_SEARCH_COUNT)
        .some(
          (base) =>
            ruby.fontSize < MAX_SIZE_RATIO * base.fontSize &&
            base.top - ruby.bottom < 0.6 * base.fontSize &&
            getHorizontalOverlap(ruby, base) > 0,
        ),
  );
}
