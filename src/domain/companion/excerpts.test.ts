import { createPageBlocks, createTestText } from '../../../test/readingTexts';
import { resolveRange, verifyQuotations } from './excerpts';
import { readPassage } from './passage';

const PAGES = ['Never sent.', 'The 🌊 turns at dusk.', 'Boats wait. It turns at dusk.'];

async function verifyClaim(claim) {
  const text = await createTestText(createPageBlocks(PAGES), PAGES.length);
  const passage = await readPassage(text, { firstWordIndex: 2, lastWordIndex: text.wordCount - 1 });
  return { text, quotations: await verifyQuotations(text, passage, [claim]) };
}

describe('verifyQuotations', () => {
  it('anchors a repeated phrase to the occurrence at its offset', async () => {
    const { text, quotations } = await verifyClaim({ text: 'turns at dusk', offset: 38 });
    expect(quotations[0].first.page).toBe(3);
    expect(await resolveRange(text, quotations[0])).toEqual({ firstWordIndex: 10, lastWordIndex: 12 });
  });

  it.each([
    ['has other words', { text: 'turns at dawn', offset: 7 }],
    ['was not sent', { text: 'Never sent.', offset: -13 }],
    ['is past the end', { text: 'dusk.', offset: 900 }],
    ['is empty', { text: '', offset: 0 }],
  ])('drops a quotation that %s', async (_, claim) => {
    expect((await verifyClaim(claim)).quotations).toEqual([]);
  });

  it('finds a quotation again after the text is rebuilt', async () => {
    const { quotations } = await verifyClaim({ text: 'Boats wait.', offset: 23 });
    const rebuiltText = await createTestText(createPageBlocks(['A new first page.', ...PAGES.slice(1)]), PAGES.length);
    expect(await resolveRange(rebuiltText, quotations[0])).toEqual({ firstWordIndex: 9, lastWordIndex: 10 });
  });
});
