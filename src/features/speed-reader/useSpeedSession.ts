import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { stopListening, useListening, useSpokenMark } from '../../stores/listening';
import { loadPlaybackStart } from '../../stores/playback/playbackText';
import { SpeedSession } from '../../stores/playback/SpeedSession';

interface SessionResult {
  session?: SpeedSession;
  error?: unknown;
}

/** Stops speech, and returns the word that it was speaking in this document. */
function takeOverFromSpeech(documentId: string): number | undefined {
  const { mark } = useSpokenMark.getState();
  const isSpeaking = useListening.getState().status === 'playing' && mark?.documentId === documentId;
  stopListening();
  return isSpeaking ? mark.wordIndex : undefined;
}

/** Opens a session for the life of the screen. It pauses when the app or the screen leaves the foreground. */
export function useSpeedSession(documentId: string, wordIndex: number | undefined): SessionResult {
  const [result, setResult] = useState<SessionResult>({});
  const { session } = result;

  useEffect(() => {
    const closing = new AbortController();
    const spokenIndex = takeOverFromSpeech(documentId);
    loadPlaybackStart(documentId, wordIndex ?? spokenIndex, closing.signal).then(
      (start) => {
        if (closing.signal.aborted) return;
        const opened = new SpeedSession(documentId, start);
        closing.signal.addEventListener('abort', () => opened.close());
        setResult({ session: opened });
      },
      (error: unknown) => closing.signal.aborted || setResult({ error }),
    );
    return () => closing.abort();
  }, [documentId, wordIndex]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' || session?.pause());
      return () => {
        subscription.remove();
        session?.pause();
      };
    }, [session]),
  );

  return result;
}
