import { stackLines } from '../../../test/pdf';
import { createLayoutPage, interleaveColumns } from '../../../test/pdf/createLayoutPage';

const buildLineTexts = (lines) => createLayoutPage(lines).lines.map(({ text }) => text);

it('divides a row at a narrow gutter that continues through the rows round it', () => {
  const left = stackLines(['first row on the left', 'next line of the left', 'last line of the left']);
  const right = stackLines(['and the right', 'goes on for', 'three rows'], { x: 165 });

  expect(buildLineTexts(interleaveColumns(left, right))).toHaveLength(6);
});

it('keeps a widely justified line whole', () => {
  const lines = [
    { text: 'The keeper watched the channel', x: 50, y: 100 },
    { text: 'throughout', x: 50, y: 114 },
    { text: 'yesterday', x: 154, y: 114 },
    { text: 'and saw no boat on the water.', x: 50, y: 128 },
  ];
  expect(buildLineTexts(lines)[1]).toBe('throughout yesterday');
});

it('joins a bullet to its item when the bullets are drawn last', () => {
  const lines = [...stackLines(['Rope', 'Lantern', 'Chart'], { x: 70 }), ...stackLines(['•', '•', '•'])];
  expect(buildLineTexts(lines)).toEqual(['• Rope', '• Lantern', '• Chart']);
});

it('moves a drop cap into the first line beside it', () => {
  const lines = [
    { text: 'T', x: 50, y: 128, fontSize: 48 },
    ...stackLines(['he boat left', 'before', 'dawn.'], { x: 75 }),
  ];
  expect(buildLineTexts(lines)).toEqual(['The boat left', 'before', 'dawn.']);
});

it('writes raised digits as superscripts', () => {
  const lines = [
    { text: 'an area of 10', x: 50, y: 100 },
    { text: '2', x: 114.4, y: 96, fontSize: 7 },
  ];
  expect(buildLineTexts(lines)).toEqual(['an area of 10²']);
});

it('composes an accent that is drawn over its letter', () => {
  const lines = [
    { text: 'M¨', x: 50, y: 100 },
    { text: 'uller', x: 55, y: 100 },
  ];
  expect(buildLineTexts(lines)).toEqual(['Müller']);
});

it('finds the words of a letter-spaced title', () => {
  const lines = [...'LOW TIDE'].map((letter, index) => ({ text: `${letter} `, x: 50 + 8 * index, y: 100 }));
  expect(buildLineTexts(lines)).toEqual(['LOW TIDE']);
});

it('collapses the dots of a contents entry', () => {
  expect(buildLineTexts(stackLines(['Spring tides . . . . . . . . . 12']))).toEqual(['Spring tides … 12']);
});

it('reads overprinted text once', () => {
  const lines = [50, 50.4].map((x) => ({ text: 'Shadowed title', x, y: 100 }));
  expect(buildLineTexts(lines)).toEqual(['Shadowed title']);
});

it('sets line numbers apart from their lines', () => {
  const lines = Array.from({ length: 10 }, (_, index) => [
    { text: String(index + 11), x: 30, y: 100 + 14 * index, fontSize: 6 },
    { text: 'the keeper watched the northern channel again', x: 50, y: 100 + 14 * index },
  ]).flat();

  const page = createLayoutPage(lines);

  expect(page.annotationLines).toHaveLength(10);
  expect(page.lines[0].text).toBe('the keeper watched the northern channel again');
});

it('sets ruby apart from the text under it', () => {
  const page = createLayoutPage([
    { text: 'みなと', x: 50, y: 89, fontSize: 5 },
    { text: '港を出た。', x: 50, y: 100 },
  ]);
  expect([page.lines, page.annotationLines].map((lines) => lines.map(({ text }) => text))).toEqual([
    ['港を出た。'],
    ['みなと'],
  ]);
});
