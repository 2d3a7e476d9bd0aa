import anyAscii from 'any-ascii';

/** Flite spells out long runs of digits and symbols, at up to a second a character. */
const MAX_WORD_LENGTH = 60;

/** Symbols whose transliteration ("GBP", "deg", "S", "*") Flite would not read as a person does. */
const SYMBOL_READINGS: [RegExp, string][] = [
  [/£(\d(?:[\d,.]*\d)?)/g, '$1 pounds'],
  [/€(\d(?:[\d,.]*\d)?)/g, '$1 euros'],
  [/£/g, ' pounds'],
  [/€/g, ' euros'],
  [/°/g, ' degrees '],
  [/§/g, 'section '],
  [/×/g, ' times '],
  [/(\d)–(?=\d)/g, '$1 to '],
  [/—+/g, ', '],
  [/[•·‣◦▪■□●○†‡]/g, ''],
];

/** Flite treats these as punctuation. A token that has nothing else makes no sound. */
const ONLY_PUNCTUATION = /^["'`.,:;!?(){}[\]]*$/;

/** The ASCII tokens in which Flite is given one word of the text. It drops every other character. */
export function spellWord(word: string): string[] {
  const readable = SYMBOL_READINGS.reduce((text, [symbol, reading]) => text.replace(symbol, reading), word);
  return (
    anyAscii(readable)
      .slice(0, MAX_WORD_LENGTH)
      .match(/[!-~]+/g) ?? []
  );
}

export function isSpokenToken(token: string): boolean {
  return !ONLY_PUNCTUATION.test(token);
}
