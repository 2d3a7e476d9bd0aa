import { useEffect } from 'react';
import { startActivity } from '../../stores/activity';
import { useReader } from './readerContext';
import type { ReaderState } from './readerState';

/** A scroll that passes more words than about two screens hold is a skip, not reading. */
const MAX_SCROLLED_WORD_COUNT = 600;

function countPageWords({ text }: ReaderState, page: number): number {
  if (!text) return 0;
  return (page < text.pageCount ? text.getPageStart(page + 1) : text.wordCount) - text.getPageStart(page);
}

/** Counts the time, pages and words that are read on this screen towards the statistics. */
export function useReadingActivity(): void {
  const reader = useReader();
  useEffect(() => {
    const activity = startActivity(reader.documentId, 'pdf');
    const showPage = (state: ReaderState): void => {
      const page = state.viewMode === 'page' ? state.position.page : null;
      activity.showPage(page, page === null ? 0 : Math.max(0, countPageWords(state, page)));
    };
    showPage(reader.state);
    let furthestWordIndex = reader.state.position.wordIndex ?? 0;

    const stopFunctions = [
      reader.store.subscribe((state, previous) => {
        const { text, viewMode, position } = state;
        if (text !== previous.text || viewMode !== previous.viewMode || position.page !== previous.position.page) {
          showPage(state);
        }
        if (state.target !== previous.target) furthestWordIndex = state.target?.wordIndex ?? 0;
        else if (viewMode === 'text' && position.wordIndex !== null && position.wordIndex > furthestWordIndex) {
          const wordCount = position.wordIndex - furthestWordIndex;
          if (wordCount <= MAX_SCROLLED_WORD_COUNT) activity.addWords(wordCount);
          furthestWordIndex = position.wordIndex;
        }
      }),
      reader.interactions.subscribe(() => activity.noteInteraction()),
      activity.stop,
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [reader]);
}
