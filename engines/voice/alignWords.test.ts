import { alignWords } from './alignWords';

/** Each spoken phone lasts one second, and the first starts at 1. */
function alignPhones(words: string[], spoken: string) {
  const expected = words.flatMap((word, wordIndex) => (word.match(/\S+/g) ?? []).map((name) => ({ name, wordIndex })));
  const phones = spoken.split(' ').map((name, index) => ({ name, startSeconds: index + 1 }));
  return alignWords(expected, phones, words.length, phones.length + 1);
}

it('starts each word at its first phone', () => {
  expect(alignPhones(['dh ax', 's iy'], 'dh ax s iy')).toEqual([1, 3]);
});

it('does not drift after a word that is longer in context', () => {
  expect(alignPhones(['d r ay v', 'l iy', 'w ey v z'], 'd aa k t er l iy w ey v z')).toEqual([1, 6, 8]);
});

it('does not drift after a word that is shorter in context', () => {
  expect(alignPhones(['s t r iy t', 'jh aa n'], 's ey n t jh aa n')).toEqual([1, 5]);
});

it('places a silent word just before the next one', () => {
  expect(alignPhones(['ow', '', 'n ow'], 'ow n ow')).toEqual([1, 1.999, 2]);
});
