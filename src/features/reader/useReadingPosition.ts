import { useEffect } from 'react';
import type { WordRange } from '../../domain/readingText/format';
import { getDeviceId } from '../../stores/device';
import { useListening } from '../../stores/listening';
import { progressRecords } from '../../stores/progress';
import { reportError, showToast } from '../../stores/toasts';
import { formatLocation } from './formatLocation';
import type { ReaderController } from './ReaderController';
import { useReader, useReaderState } from './readerContext';

/** Another screen can save just after it has closed, and another device at any time. */
function handleSavedProgress(reader: ReaderController): void {
  const record = progressRecords.get(reader.documentId);
  const { position, text } = reader.state;
  if (!record || reader.pendingSaveCount > 0 || useListening.getState().documentId === record.id) return;
  const { page, wordIndex } = record.position;
  if (page === position.page && (wordIndex === null || wordIndex === position.wordIndex)) return;

  const isLocal = record.deviceId === getDeviceId();
  // Sync rewrites a record of this device when the server acknowledges it, which is no move.
  if (isLocal && !record.isDirty) return;
  if (isLocal || !reader.hasMoved) return void reader.showSavedPosition().catch(reportError);
  showToast({
    message: `Your other device is at ${formatLocation(record.position, text?.wordCount ?? 0).toLowerCase()}`,
    action: { label: 'Go there', onPress: () => void reader.jumpToAnchor(record.position).catch(reportError) },
  });
}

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
    return progressRecords.subscribe((ids) => ids.includes(reader.documentId) && handleSavedProgress(reader));
  }, [reader, isFocused]);
}
