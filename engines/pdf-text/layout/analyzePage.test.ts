import { createSentences, stackLines, wrapText } from '../../../test/pdf';
import { createLayoutPage, createRule, interleaveColumns } from '../../../test/pdf/createLayoutPage';
import { analyzePage } from './analyzePage';

const BODY_STYLE = { fontSize: 11, isBold: false, isMonospace: false, isTabular: false };
const PROSE = wrapText(createSentences(3).join(' '), 60);

/** Each block as its kind and its first two words. */
function analyzeLines(lines, graphics = [], bodyStyle = BODY_STYLE) {
  return analyzePage(createLayoutPage(lines, { graphics }), new Set(), bodyStyle).map(({ kind, lines: blockLines }) => {
    const words = blockLines.flatMap(({ text }) => text.split(' '));
    return `${kind}: ${words.slice(0, 2).join(' ')}`;
  });
}

const layOutColumn = (name, x, y, length = 30) =>
  stackLines(wrapText(`${name} column ${createSentences(2).join(' ').toLowerCase()}`, length), { x, y });

const layOutCells = (rows, y) =>
  rows.flatMap((cells, row) => cells.map((text, column) => ({ text, x: 50 + 110 * column, y: y + 18 * row })));

describe('paragraphs', () => {
  it('starts one at an indented line', () => {
    const lines = [
      ...stackLines(PROSE),
      { text: 'Next comes another paragraph, which also wraps onto a', x: 65, y: 100 + 14 * PROSE.length },
      { text: 'second line.', x: 50, y: 114 + 14 * PROSE.length },
    ];
    expect(analyzeLines(lines)).toEqual(['paragraph: The keeper', 'paragraph: Next comes']);
  });

  it('does not split double-spaced text', () => {
    const lines = PROSE.map((text, index) => ({ text, x: 50, y: 100 + 26 * index }));
    expect(analyzeLines(lines)).toEqual(['paragraph: The keeper']);
  });

  it('tells headings, list items and code from prose', () => {
    const lines = [
      { text: 'Spring Tides', x: 50, y: 70, fontSize: 18 },
      ...stackLines(PROSE),
      { text: 'Things to pack', x: 50, y: 190, font: 'bold' },
      ...stackLines(['1. Rope', '2. Lantern'], { y: 210 }),
      ...stackLines(['tide = read()', 'print(tide)'], { y: 260, font: 'monospace' }),
    ];
    expect(analyzeLines(lines)).toEqual([
      'heading: Spring Tides',
      'paragraph: The keeper',
      'heading: Things to',
      'listItem: 1. Rope',
      'listItem: 2. Lantern',
      'code: tide =',
    ]);
  });
});

describe('reading order', () => {
  it('reads a spanning title, then three columns that are drawn from the right', () => {
    const lines = [
      ...layOutColumn('Third', 285, 100, 22),
      ...layOutColumn('Second', 160, 100, 22),
      ...layOutColumn('First', 35, 100, 22),
      { text: 'Harbour news of the week and the season', x: 35, y: 70, fontSize: 18 },
    ];
    expect(analyzeLines(lines)).toEqual([
      'heading: Harbour news',
      'paragraph: First column',
      'paragraph: Second column',
      'paragraph: Third column',
    ]);
  });

  it('finishes both columns above a spanning heading before those below it', () => {
    const lines = interleaveColumns(
      layOutColumn('First', 50, 100),
      layOutColumn('Second', 220, 100),
      [{ text: 'Another story across the whole page', x: 50, y: 220, fontSize: 18 }],
      layOutColumn('Third', 50, 250),
      layOutColumn('Fourth', 220, 250),
    );
    expect(analyzeLines(lines).map((block) => block.split(' ')[1])).toEqual([
      'First',
      'Second',
      'Another',
      'Third',
      'Fourth',
    ]);
  });

  it('reads a column to its end when paragraph gaps line up across the gutter', () => {
    const lines = interleaveColumns(
      layOutColumn('First', 50, 100),
      layOutColumn('Second', 50, 184),
      layOutColumn('Third', 220, 100),
      layOutColumn('Fourth', 220, 184),
    );
    expect(analyzeLines(lines).map((block) => block.split(' ')[1])).toEqual(['First', 'Second', 'Third', 'Fourth']);
  });

  it('reads the title of a slide before the bullets that were drawn earlier', () => {
    const lines = [
      ...stackLines(['• Tides rise', '• Tides fall'], { y: 200 }),
      { text: 'Our findings', x: 50, y: 90, fontSize: 30 },
    ];
    expect(analyzeLines(lines)).toEqual(['heading: Our findings', 'listItem: • Tides', 'listItem: • Tides']);
  });

  it('reads text that wraps round a box before the box', () => {
    const box = stackLines(['Boxed note', 'that runs', 'down the', 'right-hand', 'side.'], { x: 260, y: 90 });
    const text = stackLines([
      'The keeper watched the channel',
      ...new Array(5).fill('and the boats that came and went'),
      'until the light had gone from the water and the marsh.',
    ]);
    expect(analyzeLines([...box, ...text])).toEqual(['paragraph: The keeper', 'paragraph: Boxed note']);
  });

  it('reads each term with its description', () => {
    const lines = layOutCells(
      [
        ['ebb', 'The falling tide, out to sea'],
        ['flood', 'The rising tide, towards land'],
        ['slack', 'The pause between the two'],
      ],
      100,
    );
    expect(analyzeLines(lines)).toEqual(['paragraph: ebb The', 'paragraph: flood The', 'paragraph: slack The']);
  });

  it('reads each contents entry with its page number', () => {
    const lines = layOutCells(
      [
        ['Tides', '1'],
        ['Currents', '14'],
        ['Charts', '32'],
        ['Lights', '60'],
      ],
      100,
    );
    expect(analyzeLines(lines)).toEqual([
      'paragraph: Tides 1',
      'paragraph: Currents 14',
      'paragraph: Charts 32',
      'paragraph: Lights 60',
    ]);
  });
});

describe('blocks outside the body', () => {
  const HEIGHTS = [
    ['Port', 'High', 'Low'],
    ['Dover', '6.8', '0.8'],
    ['Leith', '5.6', '0.7'],
  ];

  it('finds a table by its aligned numbers', () => {
    expect(analyzeLines([...stackLines(PROSE), ...layOutCells(HEIGHTS, 200)])).toEqual([
      'paragraph: The keeper',
      'table: Port High',
      'table: Dover 6.8',
      'table: Leith 5.6',
    ]);
  });

  it('finds a table of words by its rules', () => {
    const rules = [186, 205, 244].map((y) => createRule(45, 300, y));
    const lines = layOutCells(
      [
        ['Name', 'Role'],
        ['Ada', 'Keeper'],
        ['Bram', 'Pilot'],
      ],
      200,
    );
    expect(analyzeLines(lines, rules)).toEqual(['table: Name Role', 'table: Ada Keeper', 'table: Bram Pilot']);
  });

  it('leaves the next column of text out of a table', () => {
    const cells = [...HEIGHTS, ['Oban', '4.0', '0.6']].flatMap((row, index) =>
      row.map((text, column) => ({ text, x: 50 + 50 * column, y: 100 + 14 * index })),
    );
    const lines = [...cells, { text: 'Notes', x: 220, y: 100, fontSize: 13 }, ...layOutColumn('Second', 220, 114)];
    expect(analyzeLines(lines).filter((block) => !block.startsWith('table'))).toEqual([
      'heading: Notes',
      'paragraph: Second column',
    ]);
  });

  it('keeps the rows in the body when the document is mostly tables', () => {
    expect(analyzeLines(layOutCells(HEIGHTS, 200), [], { ...BODY_STYLE, isTabular: true })).toContain(
      'paragraph: Dover 6.8',
    );
  });

  it.each([
    ['Figure 2. Height of the tide', 'caption: Figure 2.'],
    ['Table 3 Ports of call', 'caption: Table 3'],
    ['Figure 2 shows the height of the tide.', 'paragraph: Figure 2'],
  ])('classifies %j as %j', (text, expectedBlock) => {
    expect(analyzeLines(stackLines([text]))).toEqual([expectedBlock]);
  });

  it('gathers the numbers round a chart into one block', () => {
    const chart = { kind: 'shape', left: 70, top: 200, right: 300, bottom: 330 };
    const labels = ['40', '20', '0'].map((text, index) => ({ text, x: 55, y: 210 + 55 * index, fontSize: 8 }));
    expect(analyzeLines([...stackLines(PROSE), ...labels], [chart])).toEqual([
      'paragraph: The keeper',
      'caption: 40 20',
    ]);
  });

  it.each([
    ['its number', '1 Measured at the quay.', []],
    ['the rule above it', 'Measured at the quay.', [createRule(50, 120, 525)]],
  ])('finds a footnote by %s', (_, text, graphics) => {
    const blocks = analyzeLines([...stackLines(PROSE), { text, x: 50, y: 540, fontSize: 8 }], graphics);
    expect(blocks.at(-1)).toMatch(/^footnote/);
  });

  it('keeps a reference list in small print in the body', () => {
    const lines = [
      ...stackLines(PROSE),
      { text: 'References', x: 50, y: 480, font: 'bold' },
      ...stackLines(['1. Lee, Tides.', '2. Kim, Currents.'], { y: 500, fontSize: 8 }),
    ];
    expect(analyzeLines(lines).slice(-2)).toEqual(['listItem: 1. Lee,', 'listItem: 2. Kim,']);
  });

  it('keeps small print that is the body of its page', () => {
    const lines = [
      ...stackLines(PROSE, { fontSize: 9 }),
      ...stackLines(['1. Rinse the jar.'], { y: 540, fontSize: 9 }),
    ];
    expect(analyzeLines(lines).at(-1)).toBe('listItem: 1. Rinse');
  });

  it('makes one formula of a fraction and the rest of its equation', () => {
    const lines = [
      { text: 'h =', x: 150, y: 200 },
      { text: 'a + b', x: 180, y: 192 },
      { text: '2', x: 190, y: 208 },
      { text: '(3)', x: 330, y: 200 },
    ];
    expect(analyzeLines([...stackLines(PROSE), ...lines])).toEqual(['paragraph: The keeper', 'formula: h =']);
  });

  it('keeps an equation that reads as one line in the body', () => {
    expect(analyzeLines([...stackLines(PROSE), { text: 'h = a + b', x: 150, y: 200 }]).at(-1)).toBe('paragraph: h =');
  });

  it('sets a stamp in the margin apart', () => {
    const stamp = { text: 'Downloaded on 3 May', x: 20, y: 400, angle: 90 };
    expect(analyzeLines([stamp, ...stackLines(PROSE)])).toEqual([
      'paragraph: The keeper',
      'runningHeader: Downloaded on',
    ]);
  });
});
