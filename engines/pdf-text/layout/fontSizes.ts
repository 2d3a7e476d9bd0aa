import { countCharacters, isUnspacedScript } from './characters';
import type { Characters, TextStyle } from './types';

/** The mean advance of a font's characters is within these bounds, in ems, unless its declared size is wrong. */
const MIN_MEAN_ADVANCE_EMS = 0.1;
const MAX_MEAN_ADVANCE_EMS = 2.5;
const TYPICAL_ADVANCE_EMS = 0.5;

/** Type 3 fonts scale their glyphs by a matrix of their own, so their declared size can be off by any factor. */
export function correctFontSizes(characters: Characters): void {
  const { count, styles, lefts, rights } = characters;
  const totals = new Map<TextStyle, { advance: number; count: number }>();
  for (let index = 0; index < count;) {
    const style = styles[index]!;
    let total = totals.get(style);
    if (!total) totals.set(style, (total = { advance: 0, count: 0 }));
    for (; index < count && styles[index] === style; index++) {
      total.advance += rights[index]! - lefts[index]!;
      total.count++;
    }
  }
  for (const [style, total] of totals) {
    const meanAdvance = total.advance / total.count;
    const ems = meanAdvance / style.fontSize;
    if (meanAdvance < 1 || (ems >= MIN_MEAN_ADVANCE_EMS && ems <= MAX_MEAN_ADVANCE_EMS)) continue;
    const isFullWidth = countCharacters(characters, isUnspacedScript) > count / 2;
    style.fontSize = Math.round(isFullWidth ? meanAdvance : meanAdvance / TYPICAL_ADVANCE_EMS);
  }
}
