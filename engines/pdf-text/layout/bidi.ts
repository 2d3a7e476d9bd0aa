import bidiFactory from 'bidi-js';

import { allocateCharacters, isRightToLeft } from './characters';
import type { Characters } from './types';

const bidi = bidiFactory();
const MARK = /^\p{M}/u;
/** PDFium expands these ligatures' presentation forms after it reverses a run, so they are already in logical order. */
const LOGICAL_LIGATURE = /^(?:ل[اأإآ]|الله)$/u;

interface Cluster {
  indexes: number[];
  left: number;
  right: number;
  hasSpaceBefore: boolean;
}

/**
 * Sorts each row of characters from left to right. PDFium's own reordering depends on how the row was drawn and on
 * the ratio of its scripts, so it is undone here, and `getLogicalOrder` redoes it for each finished line.
 */
export function sortVisually(characters: Characters): Characters {
  const { count, codePoints, baselines, styles } = characters;
  const sorted = allocateCharacters(count);
  for (let start = 0, end = 1; start < count; start = end++) {
    const { fontSize, direction } = styles[start]!;
    const isInRow = (index: number): boolean =>
      styles[index]!.direction === direction &&
      Math.abs(baselines[index]! - baselines[start]!) < (isMark(codePoints[index]!) ? 1 : 0.6) * fontSize;
    while (end < count && isInRow(end)) end++;

    const clusters = groupClusters(characters, start, end);
    const isReordered = codePoints.subarray(start, end).some(isRightToLeft);
    if (isReordered) clusters.sort((first, second) => first.left + first.right - second.left - second.right);
    clusters.forEach((cluster, position) => {
      const gap = position > 0 ? cluster.left - clusters[position - 1]!.right : 0;
      const hasSpace = isReordered ? gap > 0.13 * fontSize : cluster.hasSpaceBefore;
      cluster.indexes.forEach((index, offset) => {
        sorted.styles.push(styles[index]!);
        sorted.codePoints[sorted.count] = codePoints[index]!;
        sorted.lefts[sorted.count] = cluster.left;
        sorted.rights[sorted.count] = cluster.right;
        sorted.baselines[sorted.count] = baselines[cluster.indexes[0]!]!;
        sorted.hasSpaceBefore[sorted.count++] = Number(offset === 0 && hasSpace);
      });
    });
  }
  return sorted;
}

const isMark = (codePoint: number): boolean => codePoint >= 0x300 && MARK.test(String.fromCodePoint(codePoint));

/** A cluster is the characters of one glyph, in logical order, followed by the marks that are drawn over it. */
function groupClusters(characters: Characters, start: number, end: number): Cluster[] {
  const { codePoints, lefts, rights, hasSpaceBefore } = characters;
  const glyphs: Cluster[] = [];
  for (let index = start; index < end; index++) {
    const glyph = glyphs.at(-1);
    if (glyph && glyph.left === lefts[index] && glyph.right === rights[index]) glyph.indexes.push(index);
    else
      glyphs.push({
        indexes: [index],
        left: lefts[index]!,
        right: rights[index]!,
        hasSpaceBefore: !!hasSpaceBefore[index],
      });
  }
  for (const { indexes } of glyphs) {
    if (indexes.length < 2 || !isRightToLeft(codePoints[indexes[0]!]!)) continue;
    const text = indexes.map((index) => String.fromCodePoint(codePoints[index]!)).join('');
    if (!LOGICAL_LIGATURE.test(text) && !isMark(codePoints[indexes.at(-1)!]!)) indexes.reverse();
  }

  const isMarkGlyph = (glyph: Cluster): boolean => glyph.indexes.every((index) => isMark(codePoints[index]!));
  const bases = glyphs.filter((glyph) => !isMarkGlyph(glyph));
  if (bases.length === 0) return glyphs;
  for (const mark of glyphs.filter(isMarkGlyph)) {
    const centre = (mark.left + mark.right) / 2;
    const getDistance = (base: Cluster): number => Math.max(base.left - centre, centre - base.right);
    bases.reduce((best, base) => (getDistance(base) < getDistance(best) ? base : best)).indexes.push(...mark.indexes);
  }
  return bases;
}

/**
 * Returns the indexes of a visually ordered line's UTF-16 units in logical order. Units with equal `edges` are one
 * cluster and keep their order. The bidirectional algorithm is its own inverse for all but contrived nestings.
 */
export function getLogicalOrder(
  units: readonly number[],
  edges: readonly number[],
  isRightToLeftPage: boolean,
): number[] {
  const clusters: number[][] = [];
  units.forEach((_, index) => {
    const isSameGlyph =
      index > 0 && edges[2 * index] === edges[2 * index - 2] && edges[2 * index + 1] === edges[2 * index - 1];
    if (isSameGlyph) clusters.at(-1)!.push(index);
    else clusters.push([index]);
  });
  const text = clusters.map(([index]) => String.fromCharCode(units[index!]!)).join('');
  const isRightToLeftLine = isRightToLeftPage || units.filter(isRightToLeft).length > units.length / 2;
  const levels = bidi.getEmbeddingLevels(text, isRightToLeftLine ? 'rtl' : 'ltr');
  return bidi.getReorderedIndices(text, levels).flatMap((clusterIndex) => clusters[clusterIndex]!);
}
