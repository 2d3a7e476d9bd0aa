import fc from 'fast-check';
import { splitWords } from './words';

const splitText = (text) => splitWords(text).map(({ start, end }) => text.slice(start, end));

it.each([
  [' two\u00A0short\nwords ', ['two', 'short', 'words']],
  ['late—too late, 3–5', ['late—', 'too', 'late,', '3–5']],
  ['我有3本书。', ['我有', '3', '本书。']],
  ['「コーヒー」を飲む。', ['「コーヒー」', 'を', '飲む。']],
])('splits %j', (text, expectedWords) => {
  expect(splitText(text)).toEqual(expectedWords);
});

it('covers every character other than white space, in order', () => {
  const character = fc.constantFrom(...' \n\u3000a.—“”(「。我カかกั😀\u0301');
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 30 }), (text) => {
      expect(splitText(text).join('')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 20260328, numRuns: 300 },
  );
});
