import { buildReadingText, type SourceBlock } from '../src/domain/readingText/builder';
import { ReadingText } from '../src/domain/readingText/ReadingText';

/** A reading text in memory. A string is a paragraph. `readFileNames` lists each file that it reads. */
export async function createTestText(blocks: (string | SourceBlock)[], pageCount = 0) {
  const { files } = buildReadingText(
    blocks.map((block) => (typeof block === 'string' ? { kind: 'paragraph', text: block } : block)),
    pageCount,
  );
  const contents = new Map(files.map(({ name, content }) => [name, content]));
  const readFileNames: string[] = [];
  const text = await ReadingText.open(async (name) => {
    readFileNames.push(name);
    return contents.get(name)!;
  });
  return Object.assign(text, { readFileNames });
}

/** One paragraph a page, laid out in lines of 80 equal characters. */
export function createPageBlocks(pageTexts: string[]): SourceBlock[] {
  return pageTexts.map((text, index) => ({
    kind: 'paragraph',
    text,
    getBoxes: (start, end) => {
      const left = 0.1 + (start % 80) / 100;
      const top = 0.1 + Math.floor(start / 80) / 50;
      return [{ page: index + 1, left, top, right: left + (end - start) / 100, bottom: top + 0.015 }];
    },
  }));
}
