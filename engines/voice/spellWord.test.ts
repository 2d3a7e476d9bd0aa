import { spellWord } from './spellWord';

it.each([
  ['naïve', ['naive']],
  ['“it’s”', ['"it\'s"']],
  ['£1,200.', ['1,200', 'pounds.']],
  ['20°C', ['20', 'degrees', 'C']],
  ['1914–18', ['1914', 'to', '18']],
  ['wait—', ['wait,']],
  ['ﬁne', ['fine']],
  ['•', []],
])('spells %s as %j', (word, expected) => {
  expect(spellWord(word)).toEqual(expected);
});

it('shortens a long run of digits', () => {
  expect(spellWord('7'.repeat(500))).toEqual(['7'.repeat(60)]);
});
