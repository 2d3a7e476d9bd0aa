import bidiFactory from 'bidi-js';
import { allocateCharacters, DRAWN_SPACE, isRightToLeft, NO_SPACE } from './characters';
import { getMedian } from './geometry';
import { selectUnits } from './lineText';
import type { LineText } from './lineText';
import type { Characters } from './types';

const bidi = bidiFactory();
const MARK = /^\p{M}/u;
/** PDFium expands these ligatures' presentation forms after it reverses a run, so they are already in logical order. */
const LOGICAL_LIGATURE = /^(?:ل[اأإآ]|الله)$/u;
/** The narrowest space in a file that draws none, and the widest gap inside a word in a file that does. */
const MIN_IMPLIED_SPACE_EMS = 0.13;
const MAX_GAP_IN_WORD_EMS = 0.6;
const BRACKET_PAIRS = ['()', '[]', '{}', '«»'];

/** The characters of one glyph, in logical order, followed by the marks that are drawn over it. */
interface Cluster {
  indexes: number[];
  left: number;
  right: number;
}

const isMark = (codePoint: number): boolean => codePoint >= 0x300 && MARK.test(String.fromCodePoint(codePoint));
const getCentre = ({ left, right }: Cluster): number => (left + right) / 2;

/**
 * Sorts each row that has right-to-left text from left to right. PDFium's own reordering depends on how the row was
 * drawn and on the ratio of its scripts, so it is undone here, and `orderLogically` redoes it for each finished line.
 */
export function sortVisually(characters: Characters): Characters {
  const { count, codePoints, lefts, rights, baselines, spaces, styles } = characters;
  const sorted = allocateCharacters(count);
  const appendCharacter = (index: number, left: number, right: number, baseline: number, space: number): void => {
    sorted.styles[sorted.count] = styles[index]!;
    sorted.codePoints[sorted.count] = codePoints[index]!;
    sorted.lefts[sorted.count] = left;
    sorted.rights[sorted.count] = right;
    sorted.baselines[sorted.count] = baseline;
    sorted.spaces[sorted.count++] = space;
  };
  const maxGapEms = spaces.includes(DRAWN_SPACE) ? MAX_GAP_IN_WORD_EMS : MIN_IMPLIED_SPACE_EMS;

  for (let start = 0, end = 1; start < count; start = end++) {
    const { fontSize, direction } = styles[start]!;
    const isInRow = (index: number): boolean =>
      styles[index]!.direction === direction &&
      Math.abs(baselines[index]! - baselines[start]!) < (isMark(codePoints[index]!) ? 1 : 0.7) * fontSize;
    while (end < count && isInRow(end)) end++;
    const row = Array.from({ length: end - start }, (_, offset) => start + offset);
    if (!row.some((index) => isRightToLeft(codePoints[index]!))) {
      for (const index of row) appendCharacter(index, lefts[index]!, rights[index]!, baselines[index]!, spaces[index]!);
      continue;
    }

    const spaceXs = findSpaces(characters, row);
    const baseline = getMedian(row.map((index) => baselines[index]!));
    const clusters = groupClusters(characters, row).sort((first, second) => getCentre(first) - getCentre(second));
    clusters.forEach((cluster, position) => {
      const previous = clusters[position - 1] ?? cluster;
      const hasSpace =
        cluster.left - previous.right > maxGapEms * fontSize ||
        spaceXs.some((x) => x > getCentre(previous) && x < getCentre(cluster));
      cluster.indexes.forEach((index, offset) => {
        appendCharacter(
          index,
          cluster.left,
          cluster.right,
          baseline,
          offset === 0 && hasSpace ? DRAWN_SPACE : NO_SPACE,
        );
      });
    });
  }
  return sorted;
}

/** Returns the x of each space that is drawn, or that lies between two characters that PDFium has not reordered. */
function findSpaces({ codePoints, lefts, rights, spaces, spaceCentres }: Characters, row: number[]): number[] {
  return row.slice(1).flatMap((index) => {
    if (spaces[index] === DRAWN_SPACE) return [spaceCentres[index]!];
    const isPlain =
      !isRightToLeft(codePoints[index]!) && !isRightToLeft(codePoints[index - 1]!) && lefts[index]! > lefts[index - 1]!;
    return spaces[index] !== NO_SPACE && isPlain ? [(rights[index - 1]! + lefts[index]!) / 2] : [];
  });
}

function groupClusters(characters: Characters, row: number[]): Cluster[] {
  const { codePoints, lefts, rights } = characters;
  const glyphs: Cluster[] = [];
  for (const index of row) {
    let glyph = glyphs.at(-1);
    if (!glyph || glyph.left !== lefts[index])
      glyphs.push((glyph = { indexes: [], left: lefts[index]!, right: -Infinity }));
    glyph.indexes.push(index);
    glyph.right = Math.max(glyph.right, rights[index]!);
  }
  for (const glyph of glyphs) if (glyph.indexes.length > 1) glyph.indexes = orderGlyph(characters, glyph.indexes);

  const isMarkGlyph = (glyph: Cluster): boolean => glyph.indexes.every((index) => isMark(codePoints[index]!));
  const bases = glyphs.filter((glyph) => !isMarkGlyph(glyph));
  if (bases.length === 0) return glyphs;
  for (const mark of glyphs.filter(isMarkGlyph)) {
    const getDistance = (base: Cluster): number => Math.max(base.left - getCentre(mark), getCentre(mark) - base.right);
    bases.reduce((best, base) => (getDistance(base) < getDistance(best) ? base : best)).indexes.push(...mark.indexes);
  }
  return bases;
}

/** PDFium reverses the characters that one glyph stands for, along with the rest of their run. */
function orderGlyph({ codePoints, rights }: Characters, indexes: number[]): number[] {
  const isMarkAt = (index: number): boolean => isMark(codePoints[index]!);
  if (!indexes.some((index) => isRightToLeft(codePoints[index]!))) return indexes;
  if (LOGICAL_LIGATURE.test(indexes.map((index) => String.fromCodePoint(codePoints[index]!)).join(''))) return indexes;
  // It spreads replacement text (ActualText) across the glyph, in either direction; text never starts with a mark.
  const isSpread = rights[indexes[0]!] !== rights[indexes.at(-1)!];
  const ordered = isSpread
    ? [...indexes].sort((first, second) => rights[second]! - rights[first]!)
    : [...indexes].reverse();
  if (isMarkAt(ordered[0]!)) return ordered.reverse();
  return isSpread && !indexes.some(isMarkAt) ? indexes : ordered;
}

/**
 * Reorders a line from visual to logical order. Units with equal edges are one cluster and keep their order. The
 * bidirectional algorithm is its own inverse for all but contrived nestings.
 */
export function orderLogically(line: LineText, isRightToLeftPage: boolean): LineText {
  const { text, edges } = line;
  const clusters: number[][] = [];
  for (let index = 0; index < text.length; index++) {
    if (edges[2 * index] === edges[2 * index - 2] && edges[2 * index + 1] === edges[2 * index - 1])
      clusters.at(-1)!.push(index);
    else clusters.push([index]);
  }
  const bases = clusters.map(([index]) => text[index!]!);
  const rightToLeftCount = bases.filter((base) => isRightToLeft(base.charCodeAt(0))).length;
  const baseText = bases.join('');
  const levels = bidi.getEmbeddingLevels(
    baseText,
    isRightToLeftPage || rightToLeftCount > bases.length / 2 ? 'rtl' : 'ltr',
  );
  const ordered = selectUnits(
    line,
    bidi.getReorderedIndices(baseText, levels).flatMap((index) => clusters[index]!),
  );
  return { ...ordered, text: orientBrackets(ordered.text) };
}

/** Writers disagree on whether a mirrored bracket keeps its code, so the spaces round it decide which one it is. */
function orientBrackets(text: string): string {
  return text.replace(/[()[\]{}«»]/g, (bracket, offset: number) => {
    const [opening, closing] = BRACKET_PAIRS.find((pair) => pair.includes(bracket))!;
    const isAtWordStart = /^\s?$/.test(text.charAt(offset - 1));
    const isAtWordEnd = /^[\s.,:;!?،؛؟]?$/.test(text.charAt(offset + 1));
    return isAtWordStart === isAtWordEnd ? bracket : isAtWordStart ? opening! : closing!;
  });
}
