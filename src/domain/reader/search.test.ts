import fc from 'fast-check';
import { createTestText } from '../../../test/readingTexts';
import { createSearchPattern, searchChunk } from './search';

async function findHits(blocks, query) {
  const text = await createTestText(blocks);
  const hits = [];
  for (let index = 0; index < text.chunkCount; index += 1) {
    hits.push(...(await searchChunk(text, index, createSearchPattern(query))));
  }
  return hits;
}

it.each([
  ['case and accents', 'A small Café opened.', 'CAFE', ['Café']],
  ['accents in the query', 'A small cafe opened.', 'café', ['cafe']],
  ['a hyphen that a line end left', 'The har-bour froze.', 'harbour', ['har-bour']],
  ['a hyphen and a space that a line end left', 'The har- bour froze.', 'harbour', ['har- bour']],
  ['a hyphen that extraction removed', 'A twosided coin.', 'two-sided', ['twosided']],
  ['a space for a hyphen', 'A two-sided coin.', 'two sided', ['two-sided']],
  ['extra and invisible white space', 'The salt\nmarsh.', ' \u200Bsalt   marsh ', ['salt marsh.']],
  ['curled apostrophes', 'The keeper’s lamp.', "keeper's", ['keeper’s']],
  ['pattern characters', 'Use a.* or ab (c++).', 'a.*', ['a.*']],
  ['words that folding lengthens', 'Straße ﬁeld … œuvre salt marsh', 'salt', ['salt']],
  ['unspaced scripts', '我有三本书。', '三本', ['三本']],
  ['a negative number', 'From 5 to -5.', '-5', ['-5.']],
])('matches across %s', async (_name, text, query, expected) => {
  expect((await findHits([text], query)).map((hit) => hit.excerpt.match)).toEqual(expected);
});

it('does not join separate words', async () => {
  expect(await findHits(['A note book.'], 'notebook')).toEqual([]);
});

it('lists a word that matches twice once', async () => {
  expect(await findHits(['banana'], 'an')).toHaveLength(1);
});

it.each(['', '   ', ' - '])('has no pattern for the query "%s"', (query) => {
  expect(createSearchPattern(query)).toBeNull();
});

it('finds any phrase exactly once, also across chunks', async () => {
  const words = Array.from({ length: 3100 }, (_, index) => `${index % 7 ? 'w' : 'ß'}${index}x`);
  const paragraphs = Array.from({ length: 31 }, (_, index) => words.slice(index * 100, index * 100 + 100).join(' '));
  const starts = fc.oneof(fc.integer({ min: 1494, max: 1501 }), fc.integer({ min: 0, max: 3090 }));
  await fc.assert(
    fc.asyncProperty(starts, fc.integer({ min: 1, max: 6 }), async (first, length) => {
      const hits = await findHits(paragraphs, words.slice(first, first + length).join(' '));
      expect(hits).toMatchObject([{ firstWordIndex: first, lastWordIndex: first + length - 1 }]);
    }),
    { seed: 4, numRuns: 20 },
  );
});
