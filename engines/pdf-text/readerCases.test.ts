import { getFlowSentences, joinFlowWords } from '../../src/domain/readingText/flow';
import { stackLines } from '../../test/pdf';
import { interleaveColumns } from '../../test/pdf/createLayoutPage';
import { extractPages } from '../../test/pdf/extractGeneratedPdf';

async function readSentences(text, skipCitations = false) {
  return getFlowSentences(await text.loadChunk(0), { skipCitations }).map(({ words }) => joinFlowWords(words));
}

it('leaves out headers and page numbers, joins a sentence across pages and keeps a year in the body', async () => {
  const bodies = [
    ['High water comes twice a day.'],
    ['The keeper noted that the spring tide, which floods the lower'],
    ['meadow, arrived an hour early.'],
    ['The record dates from', '', '1984'],
    ['Neap tides are gentler.'],
    ['The tables end here.'],
  ];
  const pages = bodies.map((body, index) => [
    { text: 'Tide Tables', x: 50, y: 40 },
    ...stackLines(body),
    { text: String(index + 1), x: 205, y: 565 },
  ]);

  const { flow } = await extractPages(...pages);

  expect(flow).toEqual([
    'High water comes twice a day.',
    'The keeper noted that the spring tide, which floods the lower meadow, arrived an hour early.',
    'The record dates from',
    '1984',
    'Neap tides are gentler.',
    'The tables end here.',
  ]);
});

it('joins a word that is hyphenated at a line end', async () => {
  const { flow } = await extractPages(stackLines(['They reached the har-', 'bour at noon.']));
  expect(flow).toEqual(['They reached the harbour at noon.']);
});

it('joins a word that is hyphenated at a page break', async () => {
  const { flow } = await extractPages(stackLines(['They reached the har-']), stackLines(['bour at noon.']));
  expect(flow).toEqual(['They reached the harbour at noon.']);
});

it.each([[['A lan\u00ADtern burned.']], [['A lan\u00AD', 'tern burned.']]])(
  'removes the soft hyphen in %j',
  async (lines) => {
    const { flow } = await extractPages(stackLines(lines, { font: 'unicode' }));
    expect(flow).toEqual(['A lantern burned.']);
  },
);

it('keeps the hyphen of a compound that the document also has within a line', async () => {
  const { flow } = await extractPages(
    stackLines(['It was a flat-', 'bottomed and two-', 'sided boat.']),
    stackLines(['A two-sided, flat-bottomed hull is rare.']),
  );
  expect(flow[0]).toBe('It was a flat-bottomed and two-sided boat.');
});

it('makes one sentence of two lines', async () => {
  const { text } = await extractPages(stackLines(['The boat left', 'before dawn.']));
  expect(await readSentences(text)).toEqual(['The boat left before dawn.']);
});

it.each([
  [
    'wrapped sentences',
    ['The left column starts here and', 'runs down to its own end.'],
    ['The right column follows it and', 'closes the page.'],
  ],
  [
    'one sentence a line',
    ['The left column is first.', 'It has three lines.', 'It ends here.'],
    ['The right column is next.', 'It is as long.', 'It stops there.'],
  ],
  [
    'short lines',
    ['Left one', 'Left two', 'Left three', 'Left four'],
    ['Right one', 'Right two', 'Right three', 'Right four'],
  ],
])('reads two columns of %s, drawn row by row, one after the other', async (_, left, right) => {
  const { flow } = await extractPages(interleaveColumns(stackLines(left), stackLines(right, { x: 220 })));
  expect(flow.join(' ')).toBe([...left, ...right].join(' '));
});

it.each([
  [true, 'Ice melts (slowly).'],
  [false, 'Ice melts (Lee et al., 2019) [4] (slowly).'],
])('with skipCitations %s reads %j', async (skipCitations, expectedSentence) => {
  const { text } = await extractPages(stackLines(['Ice melts (Lee et al.,', '2019) [4] (slowly).']));
  expect(await readSentences(text, skipCitations)).toEqual([expectedSentence]);
});
