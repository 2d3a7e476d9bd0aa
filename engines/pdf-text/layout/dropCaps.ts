import { MIN_DROP_CAP_RATIO } from './fragments';
import type { Line } from './types';

const INITIAL = /^["'‘“]?\p{Lu}$/u;
const MAX_GAP_EMS = 2.5;
const MAX_SEARCH_COUNT = 40;

/** Moves each initial that is several lines tall into the first line beside it. `lines` are sorted by baseline. */
export function attachDropCaps(lines: Line[]): Line[] {
  return lines.filter((initial, index) => {
    if (initial.text.length > 2 || !INITIAL.test(initial.text)) return true;
    const linesBeside = lines
      .slice(Math.max(0, index - MAX_SEARCH_COUNT), index + MAX_SEARCH_COUNT)
      .filter(
        ({ left, baseline, fontSize, text }) =>
          initial.fontSize > MIN_DROP_CAP_RATIO * fontSize &&
          text.length > 2 &&
          left > (initial.left + initial.right) / 2 &&
          left < initial.right + MAX_GAP_EMS * fontSize &&
          baseline > initial.top + 0.1 * initial.fontSize &&
          baseline < initial.baseline + 0.9 * fontSize,
      );
    const [firstLine] = linesBeside;
    if (!firstLine) return true;
    firstLine.text = initial.text + firstLine.text;
    firstLine.edges = Float32Array.from([...initial.edges, ...firstLine.edges]);
    firstLine.hasDropCap = true;
    // The lines beside the initial are not indented paragraphs.
    for (const line of linesBeside) line.left = initial.left;
    return false;
  });
}
