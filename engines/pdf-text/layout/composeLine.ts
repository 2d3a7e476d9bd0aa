import { orderLogically } from './bidi';
import { isRightToLeft, NO_SPACE } from './characters';
import { getLength } from './fragments';
import type { Fragment } from './fragments';
import { ASCENT_EMS, DESCENT_EMS } from './geometry';
import { collapseDotLeader } from './lineText';
import type { LineTextWriter } from './lineText';
import { addAccent, COMBINING_ACCENTS, normalizeCharacter, SUPERSCRIPT_DIGITS } from './normalizeCharacter';
import { correctTrackedSpaces, isSpaceBetween } from './spaces';
import type { Characters, Line, PageFrame } from './types';

const SPACE = 0x20;
const DIGIT_ZERO = 0x30;
const GRAVE_ACCENT = 0x60;
const SOFT_HYPHEN = 0xad;
const MAX_SUPERSCRIPT_SIZE_RATIO = 0.85;
const MIN_SUPERSCRIPT_RISE_EMS = 0.2;
/** The share of a line's characters that must be bold, or monospaced, for the line to be. */
const UNIFORM_STYLE_SHARE = 0.9;

export interface LineContext {
  characters: Characters;
  writer: LineTextWriter;
  page: PageFrame;
  hasRightToLeftText: boolean;
  isRightToLeftPage: boolean;
}

/** Turns the fragments of one line into normalised text in logical order. Returns undefined when none is visible. */
export function composeLine(fragments: Fragment[], context: LineContext): Line | undefined {
  const { characters, writer, page } = context;
  let main = fragments[0]!;
  for (const fragment of fragments) if (getLength(fragment) > getLength(main)) main = fragment;
  const { style, fontSize, baseline } = main;

  let boldCount = 0;
  let monospaceCount = 0;
  let characterCount = 0;
  let previous = -1;
  const last = fragments[fragments.length - 1]!;
  const isDrawnInOrder = fragments.every(
    (fragment, index) => index === 0 || fragment.start === fragments[index - 1]!.end,
  );
  correctTrackedSpaces(
    isDrawnInOrder && fragments.length > 1 ? { ...main, start: fragments[0]!.start, end: last.end } : main,
    characters,
  );
  for (const fragment of fragments) {
    writeFragment(fragment, previous, main, context);
    previous = fragment.end - 1;
    characterCount += getLength(fragment);
    for (let index = fragment.start; index < fragment.end; index++) {
      const { font } = characters.styles[index]!;
      if (font.isBold) boldCount++;
      if (font.isMonospace) monospaceCount++;
    }
  }
  if (writer.length === 0) return undefined;
  // A soft hyphen means something only at the end of a line.
  if (characters.codePoints[previous] === SOFT_HYPHEN) writer.appendUnit(SOFT_HYPHEN, last.right, last.right);

  let lineText = writer.takeLine();
  if (context.hasRightToLeftText && [...lineText.text].some((character) => isRightToLeft(character.charCodeAt(0)))) {
    lineText = orderLogically(lineText, context.isRightToLeftPage);
  }
  const { text, edges } = collapseDotLeader(lineText);
  return {
    left: fragments[0]!.left,
    top: baseline - ASCENT_EMS * fontSize,
    right: last.right,
    bottom: baseline + DESCENT_EMS * fontSize,
    text,
    edges,
    baseline,
    style,
    fontSize,
    isBold: boldCount >= UNIFORM_STYLE_SHARE * characterCount,
    isMonospace: monospaceCount >= UNIFORM_STYLE_SHARE * characterCount,
    hasDropCap: false,
    drawStart: fragments.length === 1 ? main.start : Math.min(fragments[0]!.start, main.start),
    drawEnd: Math.max(last.end, main.end),
    page,
  };
}

/** `previous` is the index of the character before the fragment on its line, or -1. */
function writeFragment(
  { start, end }: Fragment,
  previous: number,
  main: Fragment,
  { characters, writer }: LineContext,
): void {
  const { codePoints, lefts, rights, spaces, styles } = characters;
  let isSpacePending = false;
  for (let index = start; index < end; previous = index++) {
    const codePoint = codePoints[index]!;
    const isPlain = codePoint > SPACE && codePoint < 0x7f && codePoint !== GRAVE_ACCENT && styles[index] === main.style;
    if (previous >= 0) {
      const isRunContinued = isPlain && index > start && styles[previous] === main.style;
      isSpacePending ||= isRunContinued
        ? spaces[index] !== NO_SPACE
        : isSpaceBetween(characters, previous, index, main.fontSize);
    }

    let text: string | undefined;
    if (!isPlain) {
      // Word maps each glyph of its mathematical font to its letter twice.
      if (codePoint > 0xffff && codePoint === codePoints[previous] && lefts[index] === lefts[previous]) continue;
      const mark = COMBINING_ACCENTS.get(codePoint);
      if (mark && index + 1 < end && isOver(characters, index, index + 1)) {
        text = addAccent(codePoints[++index]!, mark);
      } else if (mark && previous >= 0 && writer.length > 0 && isOver(characters, index, previous)) {
        writer.appendText(addAccent(writer.removeLastUnit(), mark), lefts[previous]!, rights[previous]!);
        isSpacePending = false;
        continue;
      } else {
        text = isSuperscriptDigit(characters, index, main)
          ? SUPERSCRIPT_DIGITS[codePoint - DIGIT_ZERO]
          : normalizeCharacter(codePoint);
        if (text === '') continue;
      }
    }

    if (isSpacePending && writer.length > 0) writer.appendUnit(SPACE, rights[previous]!, lefts[index]!);
    isSpacePending = false;
    if (text === undefined) writer.appendUnit(codePoint, lefts[index]!, rights[index]!);
    else writer.appendText(text, lefts[index]!, rights[index]!);
  }
}

function isOver({ lefts, rights }: Characters, accentIndex: number, letterIndex: number): boolean {
  const centre = (lefts[accentIndex]! + rights[accentIndex]!) / 2;
  return centre > lefts[letterIndex]! && centre < rights[letterIndex]!;
}

/** Written as such, `10²` does not become `102`, and a note mark can be told from its word. */
function isSuperscriptDigit({ codePoints, baselines, styles }: Characters, index: number, main: Fragment): boolean {
  const digit = codePoints[index]! - DIGIT_ZERO;
  return (
    digit >= 0 &&
    digit <= 9 &&
    styles[index]!.fontSize < MAX_SUPERSCRIPT_SIZE_RATIO * main.fontSize &&
    main.baseline - baselines[index]! > MIN_SUPERSCRIPT_RISE_EMS * main.fontSize
  );
}
