import fc from 'fast-check';
import { createTestText } from '../../../test/readingTexts';
import { getFlowSentences } from '../readingText/flow';
import { splitAtFocus } from './fixation';
import { createFlashes } from './flashes';

async function listFlashes(paragraphs: string[], wordsPerFlash = 1) {
  const chunk = await (await createTestText(paragraphs)).loadChunk(0);
  return createFlashes(getFlowSentences(chunk, { skipCitations: false }), chunk, wordsPerFlash);
}

describe('flashes', () => {
  it.each([
    ['我有3本书。', 1, ['我有', '3', '本书。']],
    ['late—too late, 3–5', 1, ['late—', 'too', 'late,', '3–5']],
    ['"Ready?" Go now.', 3, ['"Ready?"', 'Go now.']],
    ['If it rains, we stay in the boat', 2, ['If it', 'rains,', 'we stay', 'in the', 'boat']],
    ['an extraordinarily uncharacteristic reply', 3, ['an extraordinarily', 'uncharacteristic reply']],
  ])('cuts %s at %i a flash', async (paragraph, wordsPerFlash, expected) => {
    expect((await listFlashes([paragraph], wordsPerFlash)).map(({ text }) => text)).toEqual(expected);
  });

  it('pauses on a sentence that ends inside quotation marks', async () => {
    const [ready, , , fourth] = await listFlashes(['"Ready?" Go now and do not look back.']);
    expect(ready.timeShare).toBeGreaterThan(1.5 * fourth.timeShare);
  });

  it('shows a 30-letter word longer', async () => {
    const [short, long] = await listFlashes(['the pseudopseudohypoparathyroidism was mild']);
    expect(long.timeShare).toBeGreaterThan(2 * short.timeShare);
  });

  it('keeps any 600 consecutive words within 0.5% of the set rate', async () => {
    const word = fc.constantFrom(
      'a',
      'the',
      'Tide',
      'rose',
      'harbour',
      'lantern,',
      'dawn.',
      '1984',
      'uncharacteristically',
    );
    const paragraph = fc.array(word, { minLength: 20, maxLength: 60 }).map((words) => words.join(' '));
    await fc.assert(
      fc.asyncProperty(fc.array(paragraph, { minLength: 35, maxLength: 35 }), fc.nat(99), async (paragraphs, start) => {
        const flashes = (await listFlashes(paragraphs)).slice(start, start + 600);
        expect(Math.abs(flashes.reduce((sum, { timeShare }) => sum + timeShare, 0) - 600)).toBeLessThan(3);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('the focus', () => {
  it.each([
    ['a', 'a'],
    ['deliberately,', 'i'],
    ['"Go', 'o'],
    ['I am', 'a'],
    ['কিতাব', 'তা'],
    ['e\u0301e\u0301', 'e\u0301'],
    ['e\u0301te\u0301', 't'],
    ['👩‍👩‍👧', '👩‍👩‍👧'],
    ['—', '—'],
  ])('of %s is %s', (text, expected) => {
    expect(splitAtFocus(text).focus).toBe(expected);
  });

  it('leaves Arabic as one run', () => {
    expect(splitAtFocus('كتاب')).toEqual({ before: '', focus: 'كتاب', after: '' });
  });
});
