import { extractPdf, openReadingText, readBlocks, readFlowParagraphs } from '../../scripts/pdf/extractPdf';
import { createInProcessEngine } from '../../scripts/pdf/inProcessEngine';
import { createPdf, type GeneratedPdf, type LineSpec } from './createPdf';

export const engine = createInProcessEngine();

/** Runs the real engine on a generated PDF that has text. */
export async function extractGeneratedPdf(pdf: GeneratedPdf | Promise<GeneratedPdf>) {
  const { bytes, words } = await pdf;
  const text = await openReadingText((await extractPdf(engine, bytes)).files);
  return { text, words, blocks: await readBlocks(text), flow: await readFlowParagraphs(text) };
}

/** Each argument is the lines of a page. */
export function extractPages(...pages: LineSpec[][]) {
  return extractGeneratedPdf(createPdf({ pages: pages.map((lines) => ({ lines })) }));
}
