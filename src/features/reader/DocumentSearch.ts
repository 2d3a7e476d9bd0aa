import { createStore } from 'zustand';
import { createSearchPattern, searchChunk, type SearchHit } from '../../domain/reader/search';
import type { ReadingText } from '../../domain/readingText/ReadingText';

export const MAX_HIT_COUNT = 1000;
/** After its first hits, a search updates the screen this often at most. */
const PUBLISH_INTERVAL_MS = 250;
/** A search gives way to input and rendering after this much work, or one chunk if that takes longer. */
const WORK_SLICE_MS = 8;

export interface SearchState {
  query: string;
  /** In reading order. */
  hits: readonly SearchHit[];
  status: 'idle' | 'searching' | 'complete' | 'truncated';
  /** The hit that the user went to. */
  hitIndex: number | null;
}

const IDLE_STATE: SearchState = { query: '', hits: [], status: 'idle', hitIndex: null };

/** The search in one open document. A new query abandons the one before it. */
export class DocumentSearch {
  readonly store = createStore<SearchState>(() => IDLE_STATE);
  private runCount = 0;

  readonly clearSearch = (): void => {
    this.runCount += 1;
    this.store.setState(IDLE_STATE);
  };

  async runSearch(text: ReadingText, query: string): Promise<void> {
    const runCount = ++this.runCount;
    const pattern = createSearchPattern(query);
    this.store.setState({ ...IDLE_STATE, query, status: pattern ? 'searching' : 'idle' });
    if (!pattern) return;

    const hits: SearchHit[] = [];
    let publishTime = -Infinity;
    let sliceStartTime = performance.now();
    try {
      for (let chunkIndex = 0; chunkIndex < text.chunkCount && hits.length <= MAX_HIT_COUNT; chunkIndex += 1) {
        const chunkHits = await searchChunk(text, chunkIndex, pattern);
        if (runCount !== this.runCount) return;
        hits.push(...chunkHits);
        const hasNewHits = hits.length > this.store.getState().hits.length;
        if (hasNewHits && performance.now() - publishTime >= PUBLISH_INTERVAL_MS) {
          publishTime = performance.now();
          this.store.setState({ hits: hits.slice(0, MAX_HIT_COUNT) });
        }
        if (performance.now() - sliceStartTime >= WORK_SLICE_MS) {
          await new Promise((resolve) => setTimeout(resolve));
          sliceStartTime = performance.now();
        }
      }
    } finally {
      const status = hits.length > MAX_HIT_COUNT ? 'truncated' : 'complete';
      if (runCount === this.runCount) this.store.setState({ hits: hits.slice(0, MAX_HIT_COUNT), status });
    }
  }
}
