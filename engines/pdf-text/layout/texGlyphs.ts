import { NO_SPACE } from './characters';
import { COMBINING_ACCENTS } from './normalizeCharacter';
import type { Characters } from './types';

/** A code point that `normalizeCharacter` drops. */
const INVISIBLE = 0xfffd;
const GRAVE_ACCENT = 0x60;
const NEGATION_SLASH = 0x36;
const EQUALS_SIGN = 0x3d;
const NOT_EQUAL_SIGN = 0x2260;
/** PDFium moves an accent at most to the end of its line. */
const MAX_ACCENT_DISTANCE = 200;

const mapCodes = (codes: string, replacements: string): ReadonlyMap<number, number> =>
  new Map([...codes].map((code, index) => [code.charCodeAt(0), replacements.charCodeAt(index)]));

/** Bitmap fonts have no name. The codes are those of the OT1 and T1 encodings. */
const TEXT_FONT = /^(?:$|(?:cm(?:r|bx|ti|sl|ss)|(?:sf|ec)[a-z]{2})\d)/i;
const LIGATURES = mapCodes('\x0b\x0c\x0d\x0e\x0f\x1b\x1c\x1d\x1e\x1f', 'ﬀﬁﬂﬃﬄﬀﬁﬂﬃﬄ');
/** These fonts have no digits or lower-case letters, so such a code is a symbol without a Unicode value. */
const SYMBOL_FONT = /^(?:cmb?sy\d|lmmathsymbols|[tp]xsy$)/i;
const SYMBOLS = mapCodes('0123456789bcdefghijkpr', '′∞∈∋△▽\ufffd\ufffd∀∃⌊⌋⌈⌉{}⟨⟩|‖√∇');
const EXTENSION_FONT = /^(?:cmex\d|lmmathextension|[tp]xex$)/i;
const LARGE_OPERATORS = mapCodes('PXQYRZHIS[T\\pqrs', '∑∑∏∏∫∫∮∮⋃⋃⋂⋂√√√√');

const CONSONANT_WITH_ACCENT = /^(?:.[ˇ¸˜˙˘]|c´)$/u;

const isLowercase = (codePoint = 0): boolean => codePoint >= 0x61 && codePoint <= 0x7a;

/** Where a TeX font has no Unicode map, PDFium reports its character codes: `X` for `∑`, a control code for `fi`. */
export function decodeTexGlyphs(characters: Characters): void {
  const { count, codePoints, styles } = characters;
  const symbolsByFont = new Map<object, ReadonlyMap<number, number> | null>();
  let symbols: ReadonlyMap<number, number> | null | undefined;
  for (let index = 0; index < count; index++) {
    const codePoint = codePoints[index]!;
    if (index === 0 || styles[index] !== styles[index - 1]) {
      const { font } = styles[index]!;
      symbols = symbolsByFont.get(font);
      if (symbols === undefined) symbolsByFont.set(font, (symbols = findSymbolEncoding(font.name)));
    }
    if (symbols && codePoint < 0x7f) {
      if (symbols === SYMBOLS && codePoint === NEGATION_SLASH && codePoints[index + 1] === EQUALS_SIGN)
        codePoints[index + 1] = NOT_EQUAL_SIGN;
      // The other letters and digits of the extension font are pieces of large brackets.
      const isPiece = symbols === LARGE_OPERATORS && /\w/.test(String.fromCharCode(codePoint));
      codePoints[index] = symbols.get(codePoint) ?? (isPiece ? INVISIBLE : codePoint);
    } else if (codePoint < 0x20) {
      if (isInWord(characters, index) && TEXT_FONT.test(styles[index]!.font.name))
        codePoints[index] = LIGATURES.get(codePoint) ?? codePoint;
    } else if ((codePoint > 0xa0 || codePoint === GRAVE_ACCENT) && COMBINING_ACCENTS.has(codePoint)) {
      restoreAccent(characters, index);
    }
  }
}

function findSymbolEncoding(fontName: string): ReadonlyMap<number, number> | null {
  return SYMBOL_FONT.test(fontName) ? SYMBOLS : EXTENSION_FONT.test(fontName) ? LARGE_OPERATORS : null;
}

function isInWord({ codePoints, styles, spaces }: Characters, index: number): boolean {
  const isLetterAt = (other: number): boolean =>
    isLowercase(codePoints[other]) && styles[other] === styles[index] && spaces[Math.max(index, other)] === NO_SPACE;
  return isLetterAt(index + 1) || (isLetterAt(index - 1) && codePoints[index] !== 0x0d);
}

/** PDFium sorts the text objects of a line by x, which puts an accent after the run that has its letter. Moves it back. */
function restoreAccent(characters: Characters, index: number): void {
  const { codePoints, lefts, rights, baselines, spaces, spaceCentres, styles } = characters;
  const centre = (lefts[index]! + rights[index]!) / 2;
  const isUnderAccent = (other: number): boolean => lefts[other]! < centre && centre < rights[other]!;
  if (isUnderAccent(index + 1) || isUnderAccent(index - 1)) return;
  const maxShift = 0.5 * styles[index]!.fontSize;
  for (let letter = index - 1; letter >= Math.max(0, index - MAX_ACCENT_DISTANCE); letter--) {
    if (Math.abs(baselines[letter]! - baselines[index]!) > maxShift || rights[letter]! < centre) return;
    if (!isUnderAccent(letter)) continue;
    const isVowel = (other: number): boolean => /[aeiouyı]/i.test(String.fromCodePoint(codePoints[other]!));
    // The inner letters of a word have estimated boxes, so the neighbour nearest the accent can be its letter.
    const neighbor = centre < (lefts[letter]! + rights[letter]!) / 2 ? letter - 1 : letter + 1;
    const canBeNeighbor = neighbor >= 0 && neighbor < index && spaces[Math.max(letter, neighbor)] === NO_SPACE;
    const takesVowel = !CONSONANT_WITH_ACCENT.test(String.fromCodePoint(codePoints[letter]!, codePoints[index]!));
    const base = takesVowel && !isVowel(letter) && canBeNeighbor && isVowel(neighbor) ? neighbor : letter;
    const [codePoint, style] = [codePoints[index]!, styles[index]!];
    for (const values of [codePoints, lefts, rights, baselines, spaces, spaceCentres, styles])
      values.copyWithin(base + 1, base, index);
    codePoints[base] = codePoint;
    styles[base] = style;
    spaces[base + 1] = NO_SPACE;
    return;
  }
}
