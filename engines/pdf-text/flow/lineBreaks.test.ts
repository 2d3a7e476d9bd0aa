import { classifyLineBreak, isDropCapWord } from './lineBreaks';
import { Vocabulary } from './vocabulary';

const createVocabulary = (...texts) => new Vocabulary().addLines(texts.map((text) => ({ text })));

it.each([
  ['the har-', 'bour wall', '', 'dehyphenate'],
  ['we co-', 'operate', 'They co-operate.', 'join'],
  ['a high-', 'lighted word', 'Highlighted twice.', 'dehyphenate'],
  ['a model-', 'based forecast', '', 'join'],
  ['the salt-', 'marsh birds', 'Salt covers the marsh.', 'join'],
  ['the Anglo-', 'Saxon coast', '', 'join'],
  ['an X-', 'ray', '', 'join'],
  ['pages 12-', '14', '', 'join'],
  ['both pre-', 'and post-war', '', 'space'],
  ['late—', 'too late', '', 'join'],
  ['a pause -', 'then more', '', 'space'],
  ['at https://example.org/tide-', 'tables', '', 'join'],
  ['at https://example.', 'org/tides today', '', 'join'],
  ['at https://example.org/tides.', 'The page', '', 'space'],
])('classifies %j before %j, with %j elsewhere, as %s', (before, after, otherText, expectedBreak) => {
  expect(classifyLineBreak(before, after, createVocabulary(before, after, otherText))).toBe(expectedBreak);
});

it('keeps a hyphen after a known word in a document that is not hyphenated automatically', () => {
  const lines = new Array(60).fill('The tide is hard to read from the shore');
  expect(classifyLineBreak('a hard-', 'won mooring', createVocabulary(...lines, 'a hard-', 'won mooring'))).toBe(
    'join',
  );
});

it.each([
  ['Aboat left', true],
  ['After dawn', false],
  ['Along the shore', false],
])('decides whether the drop cap of %j is a word', (text, expected) => {
  expect(isDropCapWord(text, createVocabulary(text, 'The boat sailed along a long reach.'))).toBe(expected);
});

it('keeps its counts when the vocabulary outgrows its table', () => {
  const spellNumber = (number) => [...String(number)].map((digit) => 'abcdefghij'[digit]).join('');
  const words = Array.from({ length: 20_000 }, (_, index) => spellNumber(index));

  const vocabulary = createVocabulary('harbour', ...words, 'Harbour');

  expect(['harbour', words.at(-1), 'lantern'].map((word) => vocabulary.getCount(word))).toEqual([2, 1, 0]);
});
