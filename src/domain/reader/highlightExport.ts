import type { HighlightRecord } from '../records';
import { comparePositions } from './outline';

const MAX_FILE_TITLE_LENGTH = 50;

/** Makes every character of `line` show as itself in CommonMark and its common extensions. */
function escapeLine(line: string): string {
  return line
    .trim()
    .replace(/[\\`*_[\]<>#|~&$]/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

/** Keeps paragraphs, and single line ends as hard breaks. */
function formatParagraphs(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').map(escapeLine).join('  \n'))
    .join('\n\n');
}

export function sortHighlights(highlights: readonly HighlightRecord[]): HighlightRecord[] {
  return [...highlights].sort((first, second) => comparePositions(first.start, second.start));
}

/** The highlights and their notes in reading order, under a heading for each page. */
export function formatHighlightsMarkdown(title: string, highlights: readonly HighlightRecord[]): string {
  const blocks = [`# ${escapeLine(title)}`];
  let page: number | null = null;
  for (const { start, text, note } of sortHighlights(highlights)) {
    if (start.page !== null && start.page !== page) blocks.push(`## Page ${start.page}`);
    page = start.page;
    blocks.push(
      formatParagraphs(text)
        .replace(/^(?=.)/gm, '> ')
        .replace(/^$/gm, '>'),
    );
    if (note) blocks.push(`**Note:** ${formatParagraphs(note)}`);
  }
  return `${blocks.join('\n\n')}\n`;
}

/** A name that every file system and receiving app accepts. */
export function createExportFileName(title: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_FILE_TITLE_LENGTH).join('').trim() || 'Document'} highlights.md`;
}
