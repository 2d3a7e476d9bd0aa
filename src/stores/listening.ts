import type { SpeechVoice } from '../domain/playback/speech';
import { getBaseLanguage } from '../domain/playback/voices';
import { getServices } from '../services/Services';
import { documents } from './documents';
import { runWithAllowance } from './limitSheet';
import { ListeningSession } from './playback/ListeningSession';
import { IDLE_LISTENING_STATE, useListening, useSpokenMark } from './playback/listeningState';
import { voiceChoices } from './playback/voiceChoices';
import { setSetting } from './settings';
import { reportError } from './toasts';

export { useListening, useSpokenMark, type ListeningStatus, type SpokenMark } from './playback/listeningState';

let current: { session: ListeningSession; unsubscribe: () => void } | null = null;

/** Reads a document aloud from `wordIndex`, or else from the reading position. It shows its own limits and errors. */
export function startListening(documentId: string, wordIndex?: number): void {
  runWithAllowance('ttsSeconds', () => {
    const { documentId: previousId, sleepTime } = useListening.getState();
    const isSameDocument = previousId === documentId;
    // The saved position of a playing document is up to a few seconds behind its spoken word.
    const spokenIndex = isSameDocument && isPlaying() ? useSpokenMark.getState().mark?.wordIndex : undefined;
    stopListening();
    const session = new ListeningSession(documentId);
    current = { session, unsubscribe: documents.subscribe(() => documents.get(documentId) || stopListening()) };
    const isSleepTimeKept = sleepTime !== null && sleepTime > getServices().clock.getTime();
    useListening.setState({ documentId, status: 'loading', sleepTime: isSleepTimeKept ? sleepTime : null });
    session.open(wordIndex ?? spokenIndex).catch((error: unknown) => {
      if (current?.session !== session) return;
      stopListening();
      reportError(error);
    });
  });
}

function isPlaying(): boolean {
  return useListening.getState().status === 'playing';
}

export function pauseListening(): void {
  current?.session.pause();
}

/** Continues at the marked word. */
export function resumeListening(): void {
  current?.session.resume();
}

/** Saves the position and closes the listen bar. */
export function stopListening(): void {
  if (!current) return;
  current.unsubscribe();
  current.session.close();
  current = null;
  useListening.setState(IDLE_LISTENING_STATE);
  useSpokenMark.setState({ mark: null });
}

export function skipToNextSentence(): void {
  current?.session.player?.skipToNextSentence();
}

export function skipToPreviousSentence(): void {
  current?.session.player?.skipToPreviousSentence();
}

export function setSpeechRate(rate: number): void {
  setSetting('speechRate', rate);
  if (isPlaying()) current?.session.play();
}

/** Makes `voice` the one that reads documents in `language`. */
export function selectVoice(voice: SpeechVoice, language = getBaseLanguage(voice.language)): void {
  voiceChoices.putRows([{ id: language, voiceId: voice.id }]).catch(reportError);
  void current?.session.applyVoice();
}

/** Null turns the timer off. */
export function setSleepTimer(minutes: number | null): void {
  useListening.setState({ sleepTime: minutes === null ? null : getServices().clock.getTime() + minutes * 60_000 });
}

/** Whether the listen bar is open. */
export function useIsListening(): boolean {
  return useListening((state) => state.status !== 'idle');
}
