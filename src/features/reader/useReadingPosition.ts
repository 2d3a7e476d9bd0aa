import { useEffect } from 'react';
import type { WordRange } from '../../domain/readingText/format';
import { getDeviceId } from '../../stores/device';
import { progressRecords } from '../../stores/progress';
import { reportError, showToast } from '../../stores/toasts';
import { useReader, useReaderState } from './readerContext';

/** Shows the saved position when the screen gains focus, the route's `focus`, and progress from another device. */
export function useReadingPosition(isFocused: boolean, focus: WordRange | undefined): void {
  const reader = useReader();
  const text = useReaderState((state) => state.text);

  useEffect(() => {
    if (isFocused) reader.showSavedPosition().catch(reportError);
  }, [reader, isFocused, text]);

  useEffect(() => {
    if (focus && text) reader.jumpToRange(focus).catch(reportError);
  }, [reader, focus, text]);

  useEffect(() => {
    if (!isFocused) return;
    return progressRecords.subscribe((ids) => {
      const record = progressRecords.get(reader.documentId);
      if (!record || !ids.includes(record.id) || record.deviceId === getDeviceId()) return;
      if (!reader.hasMoved) return void reader.showSavedPosition().catch(reportError);
      const location = record.position.page ? `page ${record.position.page}` : `${Math.floor(record.progressPct)}%`;
      showToast({
        message: `Your other device is at ${location}`,
        action: { label: 'Go there', onPress: () => void reader.jumpToAnchor(record.position).catch(reportError) },
      });
    });
  }, [reader, isFocused]);
}
