import { clampNumber, findFloorIndex } from '../numbers';
import { getFlowSentences, type FlowOptions, type FlowSentence } from '../readingText/flow';
import type { TextChunk, WordRange } from '../readingText/format';
import type { ReadingText } from '../readingText/ReadingText';

/** The current chunk and its neighbours. */
const CACHED_CHUNK_COUNT = 3;
/** The next chunk is loaded this many words before playback reaches it. */
const PREFETCH_WORD_COUNT = 100;

interface ChunkItems<Item> {
  items: Item[];
  firstWordIndexes: number[];
}

export function getWordRange(words: readonly { wordIndex: number }[]): WordRange {
  return { firstWordIndex: words[0]!.wordIndex, lastWordIndex: words.at(-1)!.wordIndex };
}

/** The page on which a word of `chunk` starts, or null in an article. */
export function getWordPage(chunk: TextChunk, wordIndex: number): number | null {
  return chunk.wordPages[wordIndex - chunk.firstWordIndex] ?? null;
}

/**
 * A text's flow, cut into flashes or utterances a chunk at a time. The cuts depend on the chunk alone, never on where
 * playback started, and a look-up costs the same in a text of any length.
 */
export class FlowSequence<Item extends WordRange> {
  private readonly cache = new Map<number, Promise<ChunkItems<Item>>>();

  constructor(
    private readonly text: ReadingText,
    private readonly options: FlowOptions,
    private readonly createItems: (sentences: FlowSentence[], chunk: TextChunk) => Item[],
  ) {}

  /** The item that holds `wordIndex`, or else the first one after it. */
  async findItemFrom(wordIndex: number): Promise<Item | null> {
    for (let chunkIndex = this.findChunkIndex(wordIndex); chunkIndex < this.text.chunkCount; chunkIndex += 1) {
      const { items, firstWordIndexes } = await this.loadItems(chunkIndex);
      const index = findFloorIndex(firstWordIndexes, wordIndex);
      const item = items[(items[index]?.lastWordIndex ?? 0) < wordIndex ? index + 1 : index];
      if (!item) continue;
      if (this.findChunkIndex(item.lastWordIndex + PREFETCH_WORD_COUNT) > chunkIndex)
        void this.loadItems(chunkIndex + 1);
      return item;
    }
    return null;
  }

  /** The item that holds `wordIndex`, or else the last one before it. */
  async findItemUpTo(wordIndex: number): Promise<Item | null> {
    for (let chunkIndex = this.findChunkIndex(wordIndex); chunkIndex >= 0; chunkIndex -= 1) {
      const { items, firstWordIndexes } = await this.loadItems(chunkIndex);
      const item = items[findFloorIndex(firstWordIndexes, wordIndex)];
      if (item && item.firstWordIndex <= wordIndex) return item;
    }
    return null;
  }

  private findChunkIndex(wordIndex: number): number {
    return this.text.findChunkIndex(clampNumber(wordIndex, 0, this.text.wordCount - 1));
  }

  private loadItems(chunkIndex: number): Promise<ChunkItems<Item>> {
    const cached = this.cache.get(chunkIndex);
    if (cached) return cached;
    const loading = this.text.loadChunk(chunkIndex).then((chunk) => {
      const items = this.createItems(getFlowSentences(chunk, this.options), chunk);
      return { items, firstWordIndexes: items.map((item) => item.firstWordIndex) };
    });
    this.cache.set(chunkIndex, loading);
    if (this.cache.size > CACHED_CHUNK_COUNT) this.cache.delete(this.cache.keys().next().value!);
    loading.catch(() => this.cache.delete(chunkIndex));
    return loading;
  }
}
