import { createPageBlocks, createTestText } from '../../../test/readingTexts';
import { createPageAnchor, createWordAnchor, resolveAnchor } from './anchors';

const createPdfText = (pages) => createTestText(createPageBlocks(pages), pages.length);

it('resolves to the stored word in the same text', async () => {
  const text = await createTestText(['salt and salt']);
  expect(await resolveAnchor(text, await createWordAnchor(text, 2))).toBe(2);
});

it('finds the same repetition of a word after the text is rebuilt', async () => {
  const anchor = await createWordAnchor(await createPdfText(['Start.', 'The salt marsh yields salt in summer.']), 5);
  const rebuilt = await createPdfText(['Tide Tables 1 Start.', 'The salt marsh yields salt in summer.']);
  expect(await resolveAnchor(rebuilt, anchor)).toBe(8);
});

it('finds the word in an article that gained a paragraph', async () => {
  const anchor = await createWordAnchor(await createTestText(['The boat left before dawn.']), 2);
  expect(await resolveAnchor(await createTestText(['A new lead.', 'The boat left before dawn.']), anchor)).toBe(5);
});

it('falls back to the start of the page when the quotation is gone', async () => {
  const anchor = await createWordAnchor(await createPdfText(['one two', 'three four']), 3);
  expect(await resolveAnchor(await createPdfText(['a b c', 'd e f']), anchor)).toBe(3);
});

it('resolves a page anchor to the first word of that page', async () => {
  expect(await resolveAnchor(await createPdfText(['one two', 'three']), createPageAnchor(2))).toBe(2);
});
