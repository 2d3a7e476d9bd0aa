import { PDFDocument } from 'pdf-lib';
import { createPdf, createSentences, stackLines, wrapText } from '../../test/pdf';
import { createLayoutPage, createRule } from '../../test/pdf/createLayoutPage';
import { extractGeneratedPdf, extractPages } from '../../test/pdf/extractGeneratedPdf';
import { DocumentFlow } from './flow/documentFlow';

const FULL_LINE = 'the keeper watched the water';
const PROSE = wrapText(createSentences(4).join(' '), 60);

function createBlocks(lines, graphics = []) {
  const blocks = [];
  const flow = new DocumentFlow((block) => blocks.push(block));
  flow.addPage(createLayoutPage(lines, { graphics }));
  flow.finish();
  return blocks;
}

const layOutColumn = (firstWord, x) =>
  stackLines([`${firstWord} keeper watched the wave`, ...Array(7).fill(FULL_LINE), 'and slept.'], { x });

it('keeps an equation number out of the column beside it', () => {
  const left = layOutColumn('Left', 50);
  left.splice(4, 1, { ...left[4], text: 'a = b', x: 100 }, { ...left[4], text: '(7)', x: 174 });
  const blocks = createBlocks([...left, ...layOutColumn('Next', 210)]);
  expect(blocks.at(-1).text).toMatch(/^Next keeper [a-z ]+ and slept\.$/);
});

it('reads columns in order when a line overhangs the gutter', () => {
  const left = layOutColumn('Left', 50);
  left[4].text += ' ebb';
  const blocks = createBlocks([...left, ...layOutColumn('Next', 210)]);
  expect(blocks.map(({ text }) => text).join(' ')).toMatch(/^Left [a-z ]+ ebb [a-z ]+\. Next [a-z ]+\.$/);
});

it('keeps sentences on a background of squared paper in the flow', () => {
  const rules = Array.from({ length: 12 }, (_, index) => createRule(0, 420, 75 + 14 * index));
  const upright = { kind: 'shape', left: 200, right: 200.5, top: 0, bottom: 595 };
  const lines = stackLines(wrapText(createSentences(4).join(' '), 45));
  expect(createBlocks(lines, [...rules, upright]).map(({ kind }) => kind)).not.toContain('table');
});

it('does not take three lists side by side for a table', () => {
  const lines = [50, 160, 270].flatMap((x) => stackLines(['• Rope', '• Lantern', '• Chart'], { x, y: 300 }));
  expect(createBlocks([...stackLines(PROSE), ...lines]).map(({ kind }) => kind)).not.toContain('table');
});

it('ends a centred caption before the paragraph directly under it', () => {
  const body = stackLines([`Then ${FULL_LINE}`, `when ${FULL_LINE}`, 'and slept.'], { y: 214 });
  const blocks = createBlocks([{ text: 'Figure 2: A buoy', x: 92, y: 200 }, ...body]);
  expect(blocks.map(({ kind }) => kind)).toEqual(['caption', 'paragraph']);
});

it('resumes a sentence after a figure whose labels have the size of the body', async () => {
  const { flow } = await extractPages(
    stackLines([
      'The keeper climbed the tower every evening at dusk and',
      'wrote down what he saw of the boats that were leaving',
    ]),
    [
      { text: 'North pier', x: 150, y: 160 },
      { text: 'Figure 1: The harbour.', x: 120, y: 200 },
      ...stackLines(['the harbour with the tide and the gulls behind them, as', 'they always did.'], { y: 240 }),
    ],
  );
  expect(flow[0]).toContain('were leaving the harbour');
});

it('finds a header in the size of the body on a single page', async () => {
  const { flow } = await extractPages([{ text: 'Tides of the North Coast 19', x: 50, y: 50 }, ...stackLines(PROSE)]);
  expect(flow).toEqual([PROSE.join(' ')]);
});

it('finds a footer of two lines on a single page', async () => {
  const footer = stackLines(['Published by the harbour office, which accepts', 'no liability.'], {
    y: 555,
    fontSize: 7,
  });
  const { flow } = await extractPages([...stackLines(PROSE), ...footer]);
  expect(flow).toEqual([PROSE.join(' ')]);
});

it('keeps the first entry of a widely spaced contents page', async () => {
  const entries = ['12 Spring tides', '27 Neap tides', '40 Storm surges'];
  const { flow } = await extractPages(entries.map((text, index) => ({ text, x: 50, y: 60 + 35 * index })));
  expect(flow).toEqual(entries);
});

it('leaves out the text that a cropped figure hides', async () => {
  const source = await createPdf({
    pages: [
      {
        lines: [
          { text: 'Visible label', x: 50, y: 100 },
          { text: 'Hidden sentence.', x: 50, y: 300 },
        ],
      },
    ],
  });
  const document = await PDFDocument.create();
  const [sourcePage] = (await PDFDocument.load(source.bytes)).getPages();
  const figure = await document.embedPage(sourcePage, { left: 40, bottom: 470, right: 200, top: 520 });
  document.addPage([420, 595]).drawPage(figure, { x: 100, y: 400, xScale: 1.2, yScale: 1.2 });

  const { flow } = await extractGeneratedPdf({ bytes: await document.save(), words: [] });

  expect(flow).toEqual(['Visible label']);
});

it('keeps the page numbers of a contents list on a coloured panel', () => {
  const lines = ['Spring tides', 'Neap tides', 'Storm surges'].flatMap((text, index) => [
    { text, x: 50, y: 100 + 20 * index },
    { text: String(7 * (index + 1)), x: 300, y: 100 + 20 * index },
  ]);
  const blocks = createBlocks(lines, [{ kind: 'shape', left: 40, right: 330, top: 80, bottom: 160 }]);
  expect(blocks.map(({ text }) => text)).toEqual(['Spring tides 7', 'Neap tides 14', 'Storm surges 21']);
});

it('leaves text that is too small to see out of the flow', async () => {
  const { flow } = await extractPages([...stackLines(PROSE), { text: 'editor data', x: 50, y: 300, fontSize: 1 }]);
  expect(flow).toEqual([PROSE.join(' ')]);
});

it('keeps short text on a panel in the flow when the only caption is far from it', () => {
  const features = ['Dry berths', 'Fuel dock', 'Night watch'].map((text, index) => ({
    text,
    x: 60,
    y: 200 + 30 * index,
    fontSize: 9,
  }));
  const lines = [...stackLines(PROSE), ...features, { text: 'Figure 1: The harbour.', x: 50, y: 500 }];
  const blocks = createBlocks(lines, [{ kind: 'shape', left: 50, right: 200, top: 185, bottom: 270 }]);
  expect(blocks.filter(({ kind }) => kind === 'caption').map(({ text }) => text)).toEqual(['Figure 1: The harbour.']);
});
