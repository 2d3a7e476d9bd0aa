import { createExportFileName, formatHighlightsMarkdown } from './highlightExport';

const createHighlight = (page, text, note = null) => ({ start: { page, wordIndex: (page ?? 0) * 100 }, text, note });

it('lists highlights from pages 10, 2 and 9 in reading order, with their notes', () => {
  const highlights = [
    createHighlight(10, 'ten', 'last'),
    createHighlight(2, 'two', 'first'),
    createHighlight(9, 'nine'),
  ];
  expect(formatHighlightsMarkdown('Tides', highlights)).toBe(
    '# Tides\n\n## Page 2\n\n> two\n\n**Note:** first\n\n## Page 9\n\n> nine\n\n## Page 10\n\n> ten\n\n**Note:** last\n',
  );
});

it.each([
  ['<img src=x> &amp; [a](b)', '> \\<img src=x\\> \\&amp; \\[a\\](b)'],
  ['# one *two* `three`', '> \\# one \\*two\\* \\`three\\`'],
  ['1. first\n- second\n===', '> 1\\. first  \n> \\- second  \n> \\==='],
  ['one\r\n\r\n    two', '> one\n>\n> two'],
])('keeps %j as text', (text, expected) => {
  expect(formatHighlightsMarkdown('T', [createHighlight(null, text)])).toBe(`# T\n\n${expected}\n`);
});

it.each([
  ['../résumé #2: 100%', 'résumé 2 100 highlights.md'],
  ['???', 'Document highlights.md'],
])('names the export of %j', (title, expected) => {
  expect(createExportFileName(title)).toBe(expected);
});
