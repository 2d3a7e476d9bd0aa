import { useEffect, useEffectEvent } from 'react';
import { revealBox, type PageLayout } from '../../../domain/reader/pageTransform';
import type { PageWords } from '../../../domain/reader/pageWords';
import { useReader } from '../readerContext';
import type { PageZoom } from './usePageZoom';

/** Pans a page that is larger than the screen to each of the reader's targets, without rendering. */
export function useRevealedTarget(zoom: PageZoom, layout: PageLayout, pageWords: PageWords | null): void {
  const reader = useReader();
  const revealTarget = useEffectEvent(() => {
    const word = pageWords?.words[pageWords.wordIndexes.indexOf(reader.state.target?.wordIndex ?? -1)];
    if (!word) return;
    const current = zoom.getTransform();
    const revealed = revealBox(layout, current, word);
    if (Math.hypot(revealed.x - current.x, revealed.y - current.y) > 1) zoom.animateTo(revealed);
  });
  useEffect(() => {
    if (!pageWords) return;
    revealTarget();
    return reader.store.subscribe(({ target }, previous) => target !== previous.target && revealTarget());
  }, [reader, pageWords]);
}
