import { clampNumber, findFloorIndex } from '../numbers';
import { decodeBoxes } from './boxCoding';
import {
  HEADINGS_FILE_NAME,
  MANIFEST_FILE_NAME,
  READING_TEXT_FORMAT_VERSION,
  getBoxesFileName,
  getChunkFileName,
  type Box,
  type ChunkBoxes,
  type OffsetRange,
  type OutlineEntry,
  type TextChunk,
  type TextManifest,
  type WordRange,
} from './format';

/** Enough for the pager's three pages, playback and a search to run together. */
const CACHED_FILE_COUNT = 16;

export type TextFileReader = (name: string) => Promise<string>;

/** Receives the failure to read or parse a file, and throws the error that the caller is to see. */
export type DamageHandler = (cause: unknown) => never;

export interface WordBox extends Box {
  wordIndex: number;
}

export function getWordText(chunk: TextChunk, chunkWordIndex: number): string {
  return chunk.text.slice(chunk.wordStarts[chunkWordIndex], chunk.wordEnds[chunkWordIndex]);
}

/** An immutable reading text, read a chunk at a time. */
export class ReadingText {
  private readonly cache = new Map<string, Promise<unknown>>();

  private constructor(
    readonly manifest: TextManifest,
    private readonly readFile: TextFileReader,
    private readonly handleDamage?: DamageHandler,
  ) {}

  static async open(readFile: TextFileReader, handleDamage?: DamageHandler): Promise<ReadingText> {
    const manifest = (await readFile(MANIFEST_FILE_NAME).then(JSON.parse).catch(handleDamage)) as TextManifest;
    if (manifest.formatVersion !== READING_TEXT_FORMAT_VERSION) {
      throw new Error(`reading text formatVersion ${manifest.formatVersion} is not ${READING_TEXT_FORMAT_VERSION}`);
    }
    return new ReadingText(manifest, readFile, handleDamage);
  }

  get hash(): string {
    return this.manifest.hash;
  }

  get wordCount(): number {
    return this.manifest.wordCount;
  }

  get chunkCount(): number {
    return this.manifest.chunkFirstWordIndexes.length;
  }

  /** 0 for an article. */
  get pageCount(): number {
    return this.manifest.pageFirstWordIndexes.length;
  }

  findChunkIndex(wordIndex: number): number {
    if (wordIndex < 0 || wordIndex >= this.wordCount) {
      throw new RangeError(`wordIndex ${wordIndex} is outside 0..${this.wordCount - 1} (hash=${this.hash})`);
    }
    return findFloorIndex(this.manifest.chunkFirstWordIndexes, wordIndex);
  }

  /** The chunks that hold the words of `page`, in order. */
  findPageChunkIndexes(page: number): number[] {
    const first = this.manifest.pageFirstChunks[page - 1] ?? -1;
    if (first < 0) return [];
    return Array.from({ length: this.manifest.pageLastChunks[page - 1]! - first + 1 }, (_, index) => first + index);
  }

  /** The word at which reading starts on `page`. */
  getPageStart(page: number): number {
    return this.manifest.pageFirstWordIndexes[clampNumber(page, 1, this.pageCount) - 1] ?? 0;
  }

  loadChunk(chunkIndex: number): Promise<TextChunk> {
    return this.loadFile(getChunkFileName(chunkIndex));
  }

  async loadChunkAtWord(wordIndex: number): Promise<TextChunk> {
    return this.loadChunk(this.findChunkIndex(wordIndex));
  }

  loadHeadings(): Promise<OutlineEntry[]> {
    return this.loadFile(HEADINGS_FILE_NAME);
  }

  /** The boxes on `page`, in reading order. A word split over two lines has two. */
  async loadPageBoxes(page: number): Promise<WordBox[]> {
    const boxes: WordBox[] = [];
    for (const chunkIndex of this.findPageChunkIndexes(page)) {
      const values = (await this.loadFile<ChunkBoxes>(getBoxesFileName(chunkIndex)))[page] ?? [];
      boxes.push(...decodeBoxes(values, this.manifest.chunkFirstWordIndexes[chunkIndex]!));
    }
    return boxes;
  }

  /** The page on which a word starts, or null in an article. */
  async findWordPage(wordIndex: number): Promise<number | null> {
    const chunk = await this.loadChunkAtWord(wordIndex);
    return chunk.wordPages[wordIndex - chunk.firstWordIndex] ?? null;
  }

  /** The word that contains the document offset, or the last word before it. */
  async findWordAtOffset(offset: number): Promise<number> {
    const chunk = await this.loadChunk(findFloorIndex(this.manifest.chunkFirstOffsets, offset));
    return chunk.firstWordIndex + findFloorIndex(chunk.wordStarts, offset - chunk.firstOffset);
  }

  /** The exact text of `range`, with its document offsets. */
  async readRange({ firstWordIndex, lastWordIndex }: WordRange): Promise<OffsetRange & { text: string }> {
    const first = await this.loadChunkAtWord(firstWordIndex);
    const last = await this.loadChunkAtWord(lastWordIndex);
    const start = first.firstOffset + first.wordStarts[firstWordIndex - first.firstWordIndex]!;
    const end = last.firstOffset + last.wordEnds[lastWordIndex - last.firstWordIndex]!;
    let text = '';
    for (let index = this.findChunkIndex(firstWordIndex); index <= this.findChunkIndex(lastWordIndex); index += 1) {
      text += (await this.loadChunk(index)).text;
    }
    return { start, end, text: text.slice(start - first.firstOffset, end - first.firstOffset) };
  }

  private loadFile<Content>(name: string): Promise<Content> {
    const content = this.cache.get(name) ?? this.readFile(name).then(JSON.parse).catch(this.handleDamage);
    // A Map iterates in insertion order, so reinserting makes the first key the least recently used.
    this.cache.delete(name);
    this.cache.set(name, content);
    if (this.cache.size > CACHED_FILE_COUNT) this.cache.delete(this.cache.keys().next().value!);
    content.catch(() => this.cache.delete(name));
    return content as Promise<Content>;
  }
}
