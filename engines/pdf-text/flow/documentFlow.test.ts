import { stackLines } from '../../../test/pdf';
import { createLayoutPage } from '../../../test/pdf/createLayoutPage';
import { DocumentFlow } from './documentFlow';

const OPENING = [
  'The keeper climbed the tower every evening at dusk and',
  'wrote down what he saw of the boats that were leaving',
];
const SENTENCE = `${OPENING.join(' ')} the harbour.`;

function createBlocks(...pages) {
  const blocks = [];
  const flow = new DocumentFlow((block) => blocks.push(block));
  pages.forEach((lines, index) => flow.addPage(createLayoutPage(lines, { pageNumber: index + 1 })));
  flow.finish();
  return blocks;
}

const readTexts = (...pages) => createBlocks(...pages).map(({ text }) => text);

it('continues a paragraph in the next column', () => {
  const left = stackLines(['The keeper climbed the tower', 'every evening and looked for'], { y: 300 });
  const right = stackLines(['Mary in her boat.'], { x: 230 });
  expect(readTexts([...left, ...right])).toEqual([
    'The keeper climbed the tower every evening and looked for Mary in her boat.',
  ]);
});

it('starts a paragraph on the next page after a finished sentence', () => {
  expect(readTexts(stackLines([...OPENING, 'the harbour.']), stackLines(['Night fell.']))).toEqual([
    SENTENCE,
    'Night fell.',
  ]);
});

it('puts a footnote and a caption after the sentence that they interrupt', () => {
  const firstPage = [...stackLines(OPENING, { y: 480 }), { text: '1 In summer only.', x: 50, y: 520, fontSize: 8 }];
  const secondPage = [{ text: 'Figure 1. The tower', x: 50, y: 200 }, ...stackLines(['the harbour.'], { y: 260 })];

  expect(createBlocks(firstPage, secondPage)).toMatchObject([
    { kind: 'paragraph', text: SENTENCE },
    { kind: 'footnote', text: '1 In summer only.' },
    { kind: 'caption', text: 'Figure 1. The tower' },
  ]);
});

it.each([9, 11])('puts a sidebar of size %i after the sentence that it interrupts', (fontSize) => {
  const sidebar = stackLines(['Did you know', 'that the lamp', 'burns oil?'], { x: 340, y: 300, fontSize });
  expect(readTexts([...stackLines(OPENING, { y: 300 }), ...sidebar], stackLines(['the harbour.']))).toEqual([
    SENTENCE,
    'Did you know that the lamp burns oil?',
  ]);
});

it('continues a sentence after a page without text', () => {
  expect(readTexts(stackLines(OPENING), [], stackLines(['the harbour.']))).toEqual([SENTENCE]);
});

it('gives headings their level by size and section number', () => {
  const headings = [
    { text: 'Tides', fontSize: 20 },
    { text: '1 Causes', fontSize: 14 },
    { text: '1.1 The moon', fontSize: 14 },
    { text: '2 Effects', fontSize: 14 },
  ];
  const lines = headings.flatMap((heading, index) => [
    { ...heading, x: 50, y: 100 + 100 * index },
    ...stackLines([...OPENING, 'the harbour.'], { y: 125 + 100 * index }),
  ]);

  expect(createBlocks(lines).flatMap(({ level }) => level ?? [])).toEqual([1, 2, 3, 2]);
});

it('gives list items their level by indentation', () => {
  const lines = [50, 70, 70, 50].map((x, index) => ({ text: '• Rope', x, y: 200 + 14 * index }));
  expect(createBlocks(lines).map(({ level }) => level)).toEqual([1, 2, 2, 1]);
});
