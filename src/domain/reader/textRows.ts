import { clampNumber, findFloorIndex } from '../numbers';
import type { TextChunk } from '../readingText/format';
import { getBlockRanges, type BlockRange } from './blocks';

/** A block of the reading text, as a row of the text view. */
export interface TextRow extends BlockRange {
  chunk: TextChunk;
  /** Offsets into `chunk.text`. */
  start: number;
  end: number;
}

export interface RowWord {
  wordIndex: number;
  text: string;
  /** The white space up to the next word. */
  space: string;
}

const FIRST_LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;
const BULLET_WORD = /^[•◦▪▫■□●○◆◇►▶▸‣⁃∙·➢➤❖❑*-]\s/;
/** Numbers, ticks and the dashes of dialogue carry meaning, so they are shown as written. */
const LITERAL_MARKER_WORD = /^(?:[✓✔–—]|\(?(?:\d{1,9}|[a-z]|[ivx]{1,5})[.)])\s/i;

/** Running headers and page numbers belong to the pages, so they get no row. */
export function createTextRows(chunk: TextChunk): TextRow[] {
  return getBlockRanges(chunk)
    .filter(({ kind }) => kind !== 'runningHeader')
    .map((block) => ({
      ...block,
      chunk,
      start: chunk.wordStarts[block.firstWordIndex - chunk.firstWordIndex]!,
      end: chunk.wordEnds[block.lastWordIndex - chunk.firstWordIndex]!,
    }));
}

export function getRowText({ chunk, start, end }: TextRow): string {
  return chunk.text.slice(start, end);
}

/** The indentation of a row's first line, which only code has. */
export function getRowIndentation({ chunk, start }: TextRow): string {
  return chunk.text.slice(chunk.text.lastIndexOf('\n', start) + 1, start);
}

export function getRowWords({ chunk, firstWordIndex, lastWordIndex, end }: TextRow): RowWord[] {
  return Array.from({ length: lastWordIndex - firstWordIndex + 1 }, (_, offset) => {
    const index = firstWordIndex - chunk.firstWordIndex + offset;
    const wordEnd = chunk.wordEnds[index]!;
    return {
      wordIndex: firstWordIndex + offset,
      text: chunk.text.slice(chunk.wordStarts[index], wordEnd),
      space: wordEnd < end ? chunk.text.slice(wordEnd, chunk.wordStarts[index + 1]) : '',
    };
  });
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

/** The kind of marker that is the first word of a list item's `text`, if any. */
export function getListMarkerKind(text: string): 'bullet' | 'literal' | null {
  if (BULLET_WORD.test(text)) return 'bullet';
  return LITERAL_MARKER_WORD.test(text) ? 'literal' : null;
}

/** The row that holds the word, or else the next one, or else the last. */
export function findRowIndex(rows: readonly TextRow[], wordIndex: number): number {
  const index = rows.findIndex((row) => row.lastWordIndex >= wordIndex);
  return index < 0 ? rows.length - 1 : index;
}

/** How far down its row a word lies, from 0 to 1, judged by the share of characters before it. */
export function getWordFraction({ chunk, start, end }: TextRow, wordIndex: number): number {
  return clampNumber(((chunk.wordStarts[wordIndex - chunk.firstWordIndex] ?? start) - start) / (end - start), 0, 1);
}

/** The inverse of `getWordFraction`. */
export function findWordAtFraction({ chunk, start, end }: TextRow, fraction: number): number {
  const offset = start + clampNumber(fraction, 0, 1) * (end - start - 1);
  return chunk.firstWordIndex + findFloorIndex(chunk.wordStarts, offset);
}
