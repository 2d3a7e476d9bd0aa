import { allocateCharacters } from './characters';
import { normalizeCharacter } from './normalizeCharacter';
import { decodeTexGlyphs } from './texGlyphs';

/** Each character is 5 points wide, at its own position unless `positions` gives another. */
function decodeText(text, fontName, positions = {}) {
  const characters = allocateCharacters(text.length);
  const style = { font: { name: fontName }, fontSize: 10, direction: 0, isDiagonal: false };
  for (const character of text) {
    const index = characters.count++;
    characters.codePoints[index] = character.charCodeAt(0);
    characters.lefts[index] = 5 * (positions[index] ?? index);
    characters.rights[index] = characters.lefts[index] + 5;
    characters.styles[index] = style;
  }
  decodeTexGlyphs(characters);
  return [...characters.codePoints].map(normalizeCharacter).join('');
}

it.each([
  ['\x0cnal', '', 'final'],
  ['e\x1bect', 'SFRM1000', 'effect'],
  ['X', 'CMEX10', '∑'],
  ['no', 'CMEX10', ''],
  ['0', 'CMSY7', '′'],
  ['6=', 'CMSY10', '≠'],
  ['N', 'CMSY10', 'N'],
  ['tide\rchart', 'Calibri', 'tidechart'],
])('decodes %j in the font %j as %j', (text, fontName, expected) => {
  expect(decodeText(text, fontName)).toBe(expected);
});

it('moves an accent from the end of a run back to its letter', () => {
  expect(decodeText('Konigsberg¨', 'Times', { 10: 1 })).toBe('K¨onigsberg');
});
