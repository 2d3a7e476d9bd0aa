export const READING_TEXT_FORMAT_VERSION = 1;

/** Separates blocks in the text, and ends every chunk. */
export const BLOCK_SEPARATOR = '\n\n';

/** Stored box coordinates are integers in this many parts of the page. */
export const BOX_SCALE = 10_000;

export type BlockKind =
  | 'heading'
  | 'paragraph'
  | 'listItem'
  | 'quotation'
  | 'code'
  | 'caption'
  | 'footnote'
  | 'table'
  | 'formula'
  | 'runningHeader';

const FLOW_KINDS: ReadonlySet<BlockKind> = new Set(['heading', 'paragraph', 'listItem', 'quotation', 'code']);

/** Whether speed reading and speech include blocks of this kind. */
export function isFlowKind(kind: BlockKind): boolean {
  return FLOW_KINDS.has(kind);
}

/** Fractions of the displayed page, after crop and rotation, from its top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PageBox extends Box {
  page: number;
}

/** Document word indexes; both ends are included. */
export interface WordRange {
  firstWordIndex: number;
  lastWordIndex: number;
}

/** UTF-16 offsets; `end` is excluded. */
export interface OffsetRange {
  start: number;
  end: number;
}

export interface StoredBlock {
  kind: BlockKind;
  /** The depth of a heading or list item, from 1. */
  level?: number;
  /** Index of the block's first word within its chunk. */
  wordStart: number;
  wordCount: number;
}

/** Whole blocks of consecutive text. Every index and offset inside is relative to the chunk. */
export interface TextChunk {
  firstWordIndex: number;
  firstOffset: number;
  text: string;
  blocks: StoredBlock[];
  wordStarts: number[];
  wordEnds: number[];
  /** The page on which each word starts; empty for an article. */
  wordPages: number[];
  /** The words that start a sentence. Every block starts one. */
  sentenceStarts: number[];
  /** Citations and URLs, in order, which the `skipCitations` setting leaves out of the flow. */
  citationRanges: OffsetRange[];
}

/** A chunk's boxes by page, as `BoxEncoder` writes them. */
export type ChunkBoxes = Record<number, number[]>;

/** Columns rather than objects, so that the manifest of a long book parses quickly. */
export interface TextManifest {
  formatVersion: number;
  hash: string;
  wordCount: number;
  /** One entry a chunk. */
  chunkFirstWordIndexes: number[];
  chunkFirstOffsets: number[];
  /** One entry a page: where reading starts. A page without text has the entry of the next page. */
  pageFirstWordIndexes: number[];
  /** One entry a page: the chunks that hold its boxes, both included, or -1 for a page without text. */
  pageFirstChunks: number[];
  pageLastChunks: number[];
}

export interface OutlineEntry {
  title: string;
  /** From 1. */
  level: number;
  page: number | null;
  wordIndex: number | null;
}

/** A file of a reading text. `name` is relative to the text's directory. */
export interface TextFile {
  name: string;
  content: string;
}

export const MANIFEST_FILE_NAME = 'manifest.json';
export const HEADINGS_FILE_NAME = 'headings.json';

export function getChunkFileName(chunkIndex: number): string {
  return `${chunkIndex}.json`;
}

export function getBoxesFileName(chunkIndex: number): string {
  return `${chunkIndex}.boxes.json`;
}
