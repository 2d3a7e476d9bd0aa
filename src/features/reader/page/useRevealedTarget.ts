import { useEffect, useRef } from 'react';
import { revealBox, type PageLayout } from '../../../domain/reader/pageTransform';
import type { PageWords } from '../../../domain/reader/pageWords';
import { useReader } from '../readerContext';
import type { ViewTarget } from '../readerState';
import type { PageZoom } from './usePageZoom';

/** Pans a page that is larger than the screen to each of the reader's targets, without rendering. */
export function useRevealedTarget(zoom: PageZoom, layout: PageLayout, pageWords: PageWords | null): void {
  const reader = useReader();
  const revealedTarget = useRef<ViewTarget | null>(null);
  useEffect(() => {
    const revealTarget = (): void => {
      const { target } = reader.state;
      if (!pageWords || !target || target === revealedTarget.current) return;
      const word = pageWords.words[pageWords.wordIndexes.indexOf(target.wordIndex)];
      if (!word) return;
      revealedTarget.current = target;
      const current = zoom.getTargetTransform();
      const revealed = revealBox(layout, current, word);
      if (Math.hypot(revealed.x - current.x, revealed.y - current.y) > 1) zoom.animateTo(revealed);
    };
    revealTarget();
    return reader.store.subscribe(revealTarget);
  }, [reader, zoom, layout, pageWords]);
}
