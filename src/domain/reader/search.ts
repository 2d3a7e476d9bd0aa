import { foldText } from '../foldText';
import { findFloorIndex } from '../numbers';
import type { TextChunk, WordRange } from '../readingText/format';
import { getWordText, type ReadingText } from '../readingText/ReadingText';

export const MAX_QUERY_LENGTH = 200;
const WORDS_BEFORE_HIT = 4;
const WORDS_AFTER_HIT = 8;
/** Bounds an excerpt whose words are long URLs or code. */
const MAX_CONTEXT_LENGTH = 120;

const HYPHENS = '\\u00AD\\u2010-\\u2015-';
const SEPARATORS = new RegExp(`([\\s${HYPHENS}]+)`);
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export interface SearchHit extends WordRange {
  page: number | null;
  /** The words that hold the match, between those around them. */
  excerpt: { before: string; match: string; after: string };
}

/**
 * The pattern that finds `query` in folded text, or null for an empty query. A hyphen may interrupt any word, since a
 * line end can leave one, and hyphens and spaces in the query match each other.
 */
export function createSearchPattern(query: string): RegExp | null {
  const parts = foldText(query.replace(INVISIBLE_CHARACTERS, '')).trim().split(SEPARATORS);
  if (parts.every((part, index) => index % 2 === 1 || part === '')) return null;
  const source = parts.map((part, index) => {
    if (index % 2 === 0) {
      return Array.from(part, (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join(
        `(?:[${HYPHENS}]\\s?)?`,
      );
    }
    const isInner = parts[index - 1] !== '' && parts[index + 1] !== '';
    if (!isInner) return `[${HYPHENS}]\\s*`;
    return `[\\s${HYPHENS}]${/\s/.test(part) ? '+' : '*'}`;
  });
  return new RegExp(source.join(''), 'g');
}

/** The last words of `chunk`, enough to hold any query, as a chunk of their own. */
function takeTail(chunk: TextChunk): TextChunk {
  const first = findFloorIndex(chunk.wordStarts, chunk.text.length - 2 * MAX_QUERY_LENGTH);
  const offset = chunk.wordStarts[first]!;
  return {
    ...chunk,
    firstWordIndex: chunk.firstWordIndex + first,
    text: chunk.text.slice(offset),
    wordStarts: chunk.wordStarts.slice(first).map((start) => start - offset),
    wordEnds: chunk.wordEnds.slice(first).map((end) => end - offset),
    wordPages: chunk.wordPages.slice(first),
  };
}

function joinChunks(first: TextChunk, second: TextChunk): TextChunk {
  const shift = (offsets: number[]): number[] => offsets.map((offset) => offset + first.text.length);
  return {
    ...first,
    text: first.text + second.text,
    wordStarts: first.wordStarts.concat(shift(second.wordStarts)),
    wordEnds: first.wordEnds.concat(shift(second.wordEnds)),
    wordPages: first.wordPages.concat(second.wordPages),
  };
}

/** Folding changes the length of some words, which moves the offsets of all that follow. */
function getFoldedWordStarts(chunk: TextChunk): number[] {
  let shift = 0;
  return chunk.wordStarts.map((start, index) => {
    const foldedStart = start + shift;
    const word = getWordText(chunk, index);
    if (/[^ -~]/.test(word)) shift += foldText(word).length - word.length;
    return foldedStart;
  });
}

function createHit(chunk: TextChunk, first: number, last: number): SearchHit {
  const { wordStarts, wordEnds } = chunk;
  const readText = (start: number, end: number): string => chunk.text.slice(start, end).replace(/\s+/g, ' ');
  const start = wordStarts[first]!;
  const end = wordEnds[last]!;
  const contextStart = Math.max(wordStarts[first - WORDS_BEFORE_HIT] ?? 0, start - MAX_CONTEXT_LENGTH);
  const contextEnd = Math.min(wordEnds[last + WORDS_AFTER_HIT] ?? wordEnds.at(-1)!, end + MAX_CONTEXT_LENGTH);
  return {
    firstWordIndex: chunk.firstWordIndex + first,
    lastWordIndex: chunk.firstWordIndex + last,
    page: chunk.wordPages[first] ?? null,
    excerpt: { before: readText(contextStart, start), match: readText(start, end), after: readText(end, contextEnd) },
  };
}

/** The hits that end in one chunk, in order. A phrase may start in the chunk before it. */
export async function searchChunk(text: ReadingText, chunkIndex: number, pattern: RegExp): Promise<SearchHit[]> {
  const tail = chunkIndex > 0 ? takeTail(await text.loadChunk(chunkIndex - 1)) : null;
  const ownChunk = await text.loadChunk(chunkIndex);
  const matches = [...foldText((tail?.text ?? '') + ownChunk.text).matchAll(pattern)];
  if (matches.length === 0) return [];

  const chunk = tail ? joinChunks(tail, ownChunk) : ownChunk;
  const wordStarts = getFoldedWordStarts(chunk);
  const hits: SearchHit[] = [];
  let previousLast = (tail?.wordStarts.length ?? 0) - 1;
  for (const match of matches) {
    const last = findFloorIndex(wordStarts, match.index + match[0].length - 1);
    if (last > previousLast) hits.push(createHit(chunk, findFloorIndex(wordStarts, match.index), last));
    previousLast = Math.max(previousLast, last);
  }
  return hits;
}
