import { z } from 'zod';
import { anchorSchema, createWordAnchor, resolveAnchor } from '../readingText/anchors';
import type { WordRange } from '../readingText/format';
import type { ReadingText } from '../readingText/ReadingText';
import type { Passage } from './passage';

/** A word range that survives a rebuild of the reading text. */
export const anchoredRangeSchema = z.object({ first: anchorSchema, last: anchorSchema });
export type AnchoredRange = z.infer<typeof anchoredRangeSchema>;

export const quotationSchema = anchoredRangeSchema.extend({ text: z.string() });
export type Quotation = z.infer<typeof quotationSchema>;

const PREVIEW_WORD_COUNT = 40;

export async function anchorRange(text: ReadingText, range: WordRange): Promise<AnchoredRange> {
  return {
    first: await createWordAnchor(text, range.firstWordIndex),
    last: await createWordAnchor(text, range.lastWordIndex),
  };
}

export async function resolveRange(text: ReadingText, range: AnchoredRange): Promise<WordRange> {
  const firstWordIndex = await resolveAnchor(text, range.first);
  return { firstWordIndex, lastWordIndex: Math.max(firstWordIndex, await resolveAnchor(text, range.last)) };
}

function collapseWhiteSpace(content: string): string {
  return content.replace(/\s+/g, ' ').trim();
}

/** The first words of `range`, on one line. */
export async function readPreview(text: ReadingText, range: WordRange): Promise<string> {
  const lastWordIndex = Math.min(range.lastWordIndex, range.firstWordIndex + PREVIEW_WORD_COUNT - 1);
  const content = await text.readRange({ ...range, lastWordIndex });
  return collapseWhiteSpace(content.text) + (lastWordIndex < range.lastWordIndex ? '…' : '');
}

/** Keeps the claimed quotations that are in the passage, exactly and at their stated offsets. */
export async function verifyQuotations(
  text: ReadingText,
  passage: Passage,
  claims: readonly { text: string; offset: number }[],
): Promise<Quotation[]> {
  const quotations: Quotation[] = [];
  for (const claim of claims) {
    if (claim.offset < 0 || !claim.text.trim() || !passage.text.startsWith(claim.text, claim.offset)) continue;
    const start = passage.startOffset + claim.offset;
    const range = {
      firstWordIndex: await text.findWordAtOffset(start),
      lastWordIndex: await text.findWordAtOffset(start + claim.text.length - 1),
    };
    quotations.push({ text: collapseWhiteSpace(claim.text), ...(await anchorRange(text, range)) });
  }
  return quotations;
}
