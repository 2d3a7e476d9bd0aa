import { findSentenceStarts } from './sentences';
import { splitWords } from './words';

function splitSentences(text) {
  const words = splitWords(text);
  const offsets = findSentenceStarts(text, words).map((index) => words[index].start);
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]).trim());
}

it.each([
  [['Dr. A. B. Cole paid 3.50.', 'She left.']],
  [['"Ready?"', 'Go now.']],
  [['"Ready?" she asked.']],
  [['See Fig. 3 and p. 12.', 'They agree.']],
  [['He said no.', 'So did I.', 'We left.']],
  [['2. Stir well.', 'Serve.']],
  [['潮来了。', '船走了。']],
])('splits into %j', (expectedSentences) => {
  expect(splitSentences(expectedSentences.join(' '))).toEqual(expectedSentences);
});
