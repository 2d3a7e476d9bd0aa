/** The code points of zero in the Arabic-Indic, Persian, Devanagari and Bengali digits that number pads type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Reads a whole number as it is typed, with or without thousands separators. Anything else gives NaN. */
export function parsePageNumber(input: string): number {
  const digits = input.normalize('NFKC').trim().replace(/\D/g, toAsciiDigit);
  return /^\d+$|^\d{1,3}(?:[,. ]\d{3})+$/.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}
