import { createPdf, PAGE_HEIGHT, PAGE_WIDTH } from './createPdf';
import type { GeneratedPdf, LineSpec, OutlineSpec, PageSpec } from './createPdf';
import { createSentences, stackLines, wrapText } from './layOutText';

const SAMPLE_LINES = ['The boat left the harbour before dawn, and the crew', 'watched the salt marsh fade.'];
const PAGES_PER_CHAPTER = 3;
const PARAGRAPHS_PER_PAGE = 4;
const SENTENCES_PER_PARAGRAPH = 5;

const layOutParagraphs = (paragraphs: string[]): LineSpec[] =>
  stackLines(paragraphs.flatMap((paragraph) => [...wrapText(paragraph), '']));

/** One page for each string, wrapped; `\n` separates paragraphs. A page holds about 2,000 characters. */
export function createPlainPdf(pageTexts = [SAMPLE_LINES.join(' ')], title?: string): Promise<GeneratedPdf> {
  return createPdf({ title, pages: pageTexts.map((text) => ({ lines: layOutParagraphs(text.split('\n')) })) });
}

/**
 * A book of about 220 words a page, with a running header, page numbers, and a "Chapter N" heading and outline entry
 * every 3 pages. Page N's prose starts "Entry N begins here.". Page 1's last line links to the last page (left half)
 * and to https://example.org/tides (right half).
 */
export function createProsePdf({
  pageCount = 6,
  title = 'Tide Tables',
  hasOutline = true,
} = {}): Promise<GeneratedPdf> {
  const outline: OutlineSpec[] = [];
  const pages = Array.from({ length: pageCount }, (_, pageIndex): PageSpec => {
    const page = pageIndex + 1;
    const paragraphs = Array.from({ length: PARAGRAPHS_PER_PAGE }, (_, index) => {
      const firstIndex = (pageIndex * PARAGRAPHS_PER_PAGE + index) * SENTENCES_PER_PARAGRAPH;
      const opening = index === 0 ? [`Entry ${page} begins here.`] : [];
      return [...opening, ...createSentences(SENTENCES_PER_PARAGRAPH, firstIndex)].join(' ');
    });
    const lines: LineSpec[] = [{ text: title, x: 50, y: 36, fontSize: 9, font: 'italic' }];
    if (pageIndex % PAGES_PER_CHAPTER === 0) {
      const heading = `Chapter ${outline.length + 1}`;
      outline.push({ title: heading, page });
      lines.push({ text: heading, x: 50, y: 76, fontSize: 18, font: 'bold' });
    }
    lines.push(...layOutParagraphs(paragraphs));
    const links: PageSpec['links'] = [];
    if (page === 1) {
      lines.push({ text: 'Turn to the last page of this book, or look up the tides online.', x: 50, y: 510 });
      links.push({ area: { left: 50, top: 498, right: 198, bottom: 514 }, target: { page: pageCount } });
      links.push({
        area: { left: 212, top: 498, right: 322, bottom: 514 },
        target: { url: 'https://example.org/tides' },
      });
    }
    lines.push({ text: String(page), x: PAGE_WIDTH / 2, y: PAGE_HEIGHT - 28, fontSize: 9 });
    return { lines, links };
  });
  return createPdf({ title, pages, outline: hasOutline ? outline : [] });
}

export function createRotatedPdf(rotation: PageSpec['rotation'] = 90): Promise<GeneratedPdf> {
  return createPdf({ pages: [{ rotation, lines: stackLines(SAMPLE_LINES) }] });
}

/** The line "Printer's mark" lies outside the crop box. */
export function createCroppedPdf(rotation: PageSpec['rotation'] = 0): Promise<GeneratedPdf> {
  const lines = [{ text: "Printer's mark", x: 50, y: 30 }, ...stackLines(SAMPLE_LINES, { y: 140 })];
  return createPdf({ pages: [{ rotation, lines, crop: { left: 30, top: 60, right: 380, bottom: 400 } }] });
}

/** Three pages: portrait 420 x 595, landscape 842 x 595 and square 400 x 400. */
export function createMixedSizePdf(): Promise<GeneratedPdf> {
  return createPdf({
    pages: [
      { lines: stackLines(['This page is in portrait format.']) },
      { width: 842, lines: stackLines(['A wide landscape sheet follows it.']) },
      { width: 400, height: 400, lines: stackLines(['The last one is square.']) },
    ],
  });
}

/** Pages with a picture and no text, like a scan. */
export function createTextlessPdf(pageCount = 2): Promise<GeneratedPdf> {
  const rectangles = [{ left: 50, top: 80, right: 370, bottom: 400 }];
  return createPdf({ pages: Array.from({ length: pageCount }, () => ({ lines: [], rectangles })) });
}

export function createLockedPdf(): Promise<GeneratedPdf> {
  return createPdf({ userPassword: 'lantern', pages: [{ lines: stackLines(SAMPLE_LINES) }] });
}

/** A PDF header followed by no objects. */
export function createCorruptPdf(): GeneratedPdf {
  return { bytes: Uint8Array.from(Buffer.from('%PDF-1.7\nThe rest of this file is missing.\n')), words: [] };
}
