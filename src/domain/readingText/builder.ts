import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { BoxEncoder } from './boxCoding';
import { findCitationRanges } from './citations';
import {
  BLOCK_SEPARATOR,
  HEADINGS_FILE_NAME,
  MANIFEST_FILE_NAME,
  READING_TEXT_FORMAT_VERSION,
  getBoxesFileName,
  getChunkFileName,
  isFlowKind,
  type BlockKind,
  type OffsetRange,
  type OutlineEntry,
  type PageBox,
  type TextChunk,
  type TextFile,
  type TextManifest,
} from './format';
import { findSentenceStarts } from './sentences';
import { splitWords } from './words';

/** About four pages: few enough files for a long book, and parsed within a frame or two. */
const CHUNK_WORD_COUNT = 1500;
/** A longer block is split at a sentence, which bounds a chunk and a row of the text view. */
const MAX_BLOCK_WORD_COUNT = 600;

export interface SourceBlock {
  kind: BlockKind;
  text: string;
  level?: number;
  /** In a PDF, the boxes of `text.slice(start, end)`. It is called once for each word, in order. */
  getBoxes?: (start: number, end: number) => PageBox[];
}

function createChunk(firstWordIndex: number, firstOffset: number): TextChunk {
  return {
    firstWordIndex,
    firstOffset,
    text: '',
    blocks: [],
    wordStarts: [],
    wordEnds: [],
    wordPages: [],
    sentenceStarts: [],
    citationRanges: [],
  };
}

/** Turns blocks, in reading order, into the files of a reading text. Each file goes to `emitFile` when complete. */
export class ReadingTextBuilder {
  private chunk = createChunk(0, 0);
  private boxEncoder = new BoxEncoder();
  private lastPage = 1;
  private readonly hasher = sha256.create();
  private readonly headings: OutlineEntry[] = [];
  private readonly chunkFirstWordIndexes: number[] = [];
  private readonly chunkFirstOffsets: number[] = [];
  private readonly pageFirstWords: number[];
  private readonly pageFirstFlowWords: number[];
  private readonly pageFirstChunks: number[];
  private readonly pageLastChunks: number[];

  /** `pageCount` is 0 for an article. */
  constructor(
    private readonly pageCount: number,
    private readonly emitFile: (file: TextFile) => void,
  ) {
    this.pageFirstWords = new Array<number>(pageCount).fill(-1);
    this.pageFirstFlowWords = [...this.pageFirstWords];
    this.pageFirstChunks = [...this.pageFirstWords];
    this.pageLastChunks = [...this.pageFirstWords];
  }

  addBlock(block: SourceBlock): void {
    const words = splitWords(block.text);
    for (let first = 0; first < words.length;) {
      let part = words.slice(first, first + MAX_BLOCK_WORD_COUNT);
      let sentenceStarts = findSentenceStarts(block.text, part);
      if (first + part.length < words.length && sentenceStarts.length > 1) {
        part = part.slice(0, sentenceStarts.at(-1));
        sentenceStarts = sentenceStarts.slice(0, -1);
      }
      this.appendWords(block, part, sentenceStarts);
      first += part.length;
    }
  }

  /** Emits the remaining files, the manifest last. */
  finish(): TextManifest {
    this.flushChunk();
    const wordCount = this.chunk.firstWordIndex;
    const pageFirstWordIndexes = new Array<number>(this.pageCount);
    for (let index = this.pageCount - 1, start = Math.max(0, wordCount - 1); index >= 0; index -= 1) {
      start = [this.pageFirstFlowWords[index]!, this.pageFirstWords[index]!].find((word) => word >= 0) ?? start;
      pageFirstWordIndexes[index] = start;
    }
    const manifest: TextManifest = {
      formatVersion: READING_TEXT_FORMAT_VERSION,
      hash: bytesToHex(this.hasher.update(utf8ToBytes(String(wordCount))).digest()).slice(0, 32),
      wordCount,
      chunkFirstWordIndexes: this.chunkFirstWordIndexes,
      chunkFirstOffsets: this.chunkFirstOffsets,
      pageFirstWordIndexes,
      pageFirstChunks: this.pageFirstChunks,
      pageLastChunks: this.pageLastChunks,
    };
    this.emitFile({ name: HEADINGS_FILE_NAME, content: JSON.stringify(this.headings) });
    this.emitFile({ name: MANIFEST_FILE_NAME, content: JSON.stringify(manifest) });
    return manifest;
  }

  private appendWords(block: SourceBlock, words: OffsetRange[], sentenceStarts: number[]): void {
    const { chunk } = this;
    const wordStart = chunk.wordStarts.length;
    // Code keeps the indentation of its first line.
    const start =
      block.kind === 'code' ? block.text.slice(0, words[0]!.start).replace(/[ \t]+$/, '').length : words[0]!.start;
    const text = block.text.slice(start, words.at(-1)!.end);
    const textOffset = chunk.text.length;
    const isFlow = isFlowKind(block.kind);

    for (const word of words) {
      if (block.getBoxes) this.appendBoxes(block.getBoxes(word.start, word.end), isFlow);
      chunk.wordStarts.push(textOffset + word.start - start);
      chunk.wordEnds.push(textOffset + word.end - start);
    }
    for (const index of sentenceStarts) chunk.sentenceStarts.push(wordStart + index);
    for (const range of isFlow && block.kind !== 'code' ? findCitationRanges(text) : []) {
      chunk.citationRanges.push({ start: textOffset + range.start, end: textOffset + range.end });
    }
    chunk.blocks.push({ kind: block.kind, level: block.level, wordStart, wordCount: words.length });
    chunk.text += text + BLOCK_SEPARATOR;
    if (block.kind === 'heading') {
      const page = chunk.wordPages[wordStart] ?? null;
      this.headings.push({ title: text, level: block.level ?? 1, page, wordIndex: chunk.firstWordIndex + wordStart });
    }
    if (chunk.wordStarts.length >= CHUNK_WORD_COUNT) this.flushChunk();
  }

  private appendBoxes(boxes: PageBox[], isFlow: boolean): void {
    const localIndex = this.chunk.wordStarts.length;
    const chunkIndex = this.chunkFirstWordIndexes.length;
    this.lastPage = boxes[0]?.page ?? this.lastPage;
    this.chunk.wordPages.push(this.lastPage);
    const pageStarts = isFlow ? this.pageFirstFlowWords : this.pageFirstWords;
    if (pageStarts[this.lastPage - 1] === -1) pageStarts[this.lastPage - 1] = this.chunk.firstWordIndex + localIndex;

    for (const box of boxes) {
      const { page } = box;
      this.boxEncoder.addBox(page, localIndex, box);
      if (this.pageFirstChunks[page - 1] === -1) this.pageFirstChunks[page - 1] = chunkIndex;
      this.pageLastChunks[page - 1] = chunkIndex;
    }
  }

  private flushChunk(): void {
    const { chunk } = this;
    if (chunk.wordStarts.length === 0) return;
    const chunkIndex = this.chunkFirstWordIndexes.length;
    this.chunkFirstWordIndexes.push(chunk.firstWordIndex);
    this.chunkFirstOffsets.push(chunk.firstOffset);
    this.hasher.update(utf8ToBytes(chunk.text));
    this.emitFile({ name: getChunkFileName(chunkIndex), content: JSON.stringify(chunk) });
    if (this.pageCount > 0)
      this.emitFile({ name: getBoxesFileName(chunkIndex), content: this.boxEncoder.serializeBoxes() });
    this.chunk = createChunk(chunk.firstWordIndex + chunk.wordStarts.length, chunk.firstOffset + chunk.text.length);
    this.boxEncoder = new BoxEncoder();
  }
}

/** Builds a whole reading text at once, for a source small enough to hold in memory. */
export function buildReadingText(
  blocks: Iterable<SourceBlock>,
  pageCount = 0,
): { files: TextFile[]; manifest: TextManifest } {
  const files: TextFile[] = [];
  const builder = new ReadingTextBuilder(pageCount, (file) => files.push(file));
  for (const block of blocks) builder.addBlock(block);
  return { manifest: builder.finish(), files };
}
