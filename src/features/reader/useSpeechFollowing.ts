import { useEffect } from 'react';
import { useListening, useSpokenMark } from '../../stores/listening';
import { useReader } from './readerContext';

/** Whether the listen bar holds the open document. */
export function useIsListeningHere(): boolean {
  const { documentId } = useReader();
  return useListening((state) => state.documentId === documentId && state.status !== 'idle');
}

/** Keeps the spoken word in view until the user moves away. Playback saves the position itself. */
export function useSpeechFollowing(): void {
  const reader = useReader();
  useEffect(() => {
    const showSpokenWord = (): void => {
      const { mark } = useSpokenMark.getState();
      const { isFollowingSpeech, selection } = reader.state;
      if (mark?.documentId !== reader.documentId || !isFollowingSpeech || selection) return;
      reader.showPosition({ page: mark.page, wordIndex: mark.wordIndex }, 'speech');
    };
    const stopFunctions = [
      useSpokenMark.subscribe(showSpokenWord),
      useListening.subscribe(({ documentId, status }, previous) => {
        const hasStarted = status === 'playing' && previous.status !== 'playing';
        if (hasStarted && documentId === reader.documentId) reader.followSpeech();
      }),
      reader.store.subscribe((state, previous) => {
        if (state.isFollowingSpeech && !previous.isFollowingSpeech) showSpokenWord();
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [reader]);
}
