import { createTestText } from '../../../test/readingTexts';
import { getFlowSentences, joinFlowWords } from './flow';

async function readFlow(blocks, skipCitations) {
  const chunk = await (await createTestText(blocks)).loadChunk(0);
  return getFlowSentences(chunk, { skipCitations }).map(({ words }) => joinFlowWords(words));
}

it('leaves out blocks that are not body text', async () => {
  const blocks = [
    'It rose.',
    ...['caption', 'footnote', 'table', 'runningHeader'].map((kind) => ({ kind, text: 'Aside.' })),
    'It fell.',
  ];
  expect(await readFlow(blocks, false)).toEqual(['It rose.', 'It fell.']);
});

it('ends a sentence at the note mark after its full stop', async () => {
  expect(await readFlow(['It rose.¹² It fell.'], false)).toEqual(['It rose.¹²', 'It fell.']);
});

describe('with skipCitations', () => {
  it.each([
    ['Ice melts (Lee et al., 2019) [4] (slowly).', 'Ice melts (slowly).'],
    ['Ice melts (Lee, 2019).', 'Ice melts.'],
    ['Ice melts [4], [6–8], and flows.', 'Ice melts, and flows.'],
    ['Ice melts (see Lee & van Dam, 2019a, p. 4; Öz 2020), then flows.', 'Ice melts, then flows.'],
    ['Lee et al. (2019) measured it.', 'Lee et al. measured it.'],
    ['Ice melts[12] quickly.³', 'Ice melts quickly.'],
    ['[4] reports it.', 'reports it.'],
    ['Read it at https://example.org/a_(b)?x=1.', 'Read it at.'],
    ['The tables (www.example.org) agree.', 'The tables agree.'],
    ['冰会融化[4]。', '冰会融化。'],
  ])('reads %j as %j', async (text, expectedText) => {
    expect((await readFlow([text], true)).join(' ')).toBe(expectedText);
  });

  it.each([
    'It opened (March 2019) to visitors.',
    'The war (1914–1918) ended.',
    'The mill (Built by hand in 1850) stands.',
    'Take x[1] from [0, 1].',
    'It covers 10² km².',
  ])('keeps all of %j', async (text) => {
    expect(await readFlow([text], true)).toEqual([text]);
  });

  it('keeps the word index of each remaining word', async () => {
    const chunk = await (await createTestText(['Ice [4] melts.'])).loadChunk(0);
    expect(getFlowSentences(chunk, { skipCitations: true })[0].words.map(({ wordIndex }) => wordIndex)).toEqual([0, 2]);
  });
});
