import { getLogicalOrder } from './bidi';
import { isRightToLeft, isUnspacedScript } from './characters';
import type { Fragment } from './fragments';
import { ASCENT_EMS, DESCENT_EMS } from './geometry';
import { addAccent, COMBINING_ACCENTS, normalizeCharacter, SUPERSCRIPT_DIGITS } from './normalizeCharacter';
import type { Characters, Line, PageFrame } from './types';

const SPACE = 0x20;
const SOFT_HYPHEN = 0xad;
const GRAVE_ACCENT = 0x60;
/** A gap this wide between differently styled characters is a space even where PDFium reports none. */
const IMPLIED_SPACE_EMS = 0.2;
/** CJK justification spreads characters by less than this. */
const MAX_UNSPACED_GAP_EMS = 0.45;
const MAX_SUPERSCRIPT_SIZE_RATIO = 0.85;
const MIN_SUPERSCRIPT_RISE_EMS = 0.2;
/** The share of a line's characters that must be bold, or monospaced, for the line to be. */
const UNIFORM_STYLE_SHARE = 0.9;

/** Turns the fragments of one line into normalised text in logical order. Returns undefined when none is visible. */
export function composeLine(
  fragments: Fragment[],
  characters: Characters,
  page: PageFrame,
  isRightToLeftPage: boolean,
): Line | undefined {
  const { codePoints, lefts, rights, baselines, hasSpaceBefore, styles } = characters;
  let main = fragments[0]!;
  for (const fragment of fragments) if (fragment.end - fragment.start > main.end - main.start) main = fragment;
  const { style, fontSize, baseline } = main;
  const lastIndex = fragments.at(-1)!.end - 1;

  let units: number[] = [];
  let edges: number[] = [];
  let boldCount = 0;
  let monospaceCount = 0;
  let characterCount = 0;
  let hasRightToLeft = false;
  let isSpacePending = false;
  let previous = -1;
  for (const { start, end } of fragments) {
    characterCount += end - start;
    for (let index = start; index < end; index++) {
      const characterStyle = styles[index]!;
      if (characterStyle.font.isBold) boldCount++;
      if (characterStyle.font.isMonospace) monospaceCount++;
      const codePoint = codePoints[index]!;
      const left = lefts[index]!;

      if (previous >= 0) {
        const gap = left - rights[previous]!;
        if (codePoint >= 0x2e80 && isUnspacedScript(codePoint) && isUnspacedScript(codePoints[previous]!)) {
          isSpacePending ||= gap > MAX_UNSPACED_GAP_EMS * fontSize;
        } else if (
          hasSpaceBefore[index] ||
          ((index === start || characterStyle !== styles[previous]) && gap > IMPLIED_SPACE_EMS * fontSize)
        ) {
          isSpacePending = true;
        }
      }

      let replacement: string | undefined;
      if (codePoint > 0x7e || codePoint < SPACE || codePoint === GRAVE_ACCENT) {
        const mark = COMBINING_ACCENTS.get(codePoint);
        if (mark && index + 1 < end && isOver(characters, index, index + 1)) {
          replacement = addAccent(codePoints[++index]!, mark);
        } else if (mark && previous >= 0 && units.length > 0 && isOver(characters, index, previous)) {
          replacement = addAccent(units.pop()!, mark);
          edges.length -= 2;
          isSpacePending = false;
        } else {
          replacement = codePoint === SOFT_HYPHEN && index !== lastIndex ? '' : normalizeCharacter(codePoint);
          hasRightToLeft ||= isRightToLeft(codePoint);
        }
      } else if (
        characterStyle !== style &&
        codePoint >= 0x30 &&
        codePoint <= 0x39 &&
        characterStyle.fontSize < MAX_SUPERSCRIPT_SIZE_RATIO * fontSize &&
        baseline - baselines[index]! > MIN_SUPERSCRIPT_RISE_EMS * fontSize
      ) {
        replacement = SUPERSCRIPT_DIGITS[codePoint - 0x30];
      }
      previous = index;
      if (replacement === '') continue;

      if (isSpacePending && units.length > 0) {
        units.push(SPACE);
        edges.push(edges[edges.length - 1]!, left);
      }
      isSpacePending = false;
      if (replacement === undefined) {
        units.push(codePoint);
        edges.push(left, rights[index]!);
      } else {
        for (let offset = 0; offset < replacement.length; offset++) {
          units.push(replacement.charCodeAt(offset));
          edges.push(lefts[index]!, rights[index]!);
        }
      }
    }
  }
  if (units.length === 0) return undefined;

  if (hasRightToLeft) {
    const order = getLogicalOrder(units, edges, isRightToLeftPage);
    [units, edges] = [
      order.map((index) => units[index]!),
      order.flatMap((index) => edges.slice(2 * index, 2 * index + 2)),
    ];
  }
  return {
    left: fragments[0]!.left,
    top: baseline - ASCENT_EMS * fontSize,
    right: fragments.at(-1)!.right,
    bottom: baseline + DESCENT_EMS * fontSize,
    text: decodeUnits(units),
    edges,
    baseline,
    style,
    fontSize,
    isBold: boldCount >= UNIFORM_STYLE_SHARE * characterCount,
    isMonospace: monospaceCount >= UNIFORM_STYLE_SHARE * characterCount,
    hasDropCap: false,
    drawIndex: main.start,
    page,
  };
}

function isOver({ lefts, rights }: Characters, accentIndex: number, letterIndex: number): boolean {
  const centre = (lefts[accentIndex]! + rights[accentIndex]!) / 2;
  return centre > lefts[letterIndex]! && centre < rights[letterIndex]!;
}

function decodeUnits(units: number[]): string {
  const MAX_ARGUMENT_COUNT = 8192;
  if (units.length <= MAX_ARGUMENT_COUNT) return String.fromCharCode(...units);
  return units.map((unit) => String.fromCharCode(unit)).join('');
}
