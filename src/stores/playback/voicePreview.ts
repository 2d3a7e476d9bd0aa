import { create } from 'zustand';
import { UserError } from '../../domain/errors';
import type { SpeechVoice } from '../../domain/playback/speech';
import { MAX_UTTERANCE_LENGTH } from '../../domain/playback/utterances';
import { getBaseLanguage } from '../../domain/playback/voices';
import { pauseListening, resumeListening } from '../listening';
import { loadReadingText } from '../readingTexts';
import { getSetting } from '../settings';
import { reportError } from '../toasts';
import { useListening, useSpokenMark } from './listeningState';
import { getSpeech } from './voiceChoices';

const SAMPLE_WORD_COUNT = 20;

export const useVoicePreview = create<{ voiceId: string | null }>(() => ({ voiceId: null }));

let hasPausedListening = false;
let previewCount = 0;

/** The start of the marked sentence: it is in the right language, and is what the user is about to hear. */
async function readSample(): Promise<string> {
  const { mark } = useSpokenMark.getState();
  const text = mark && (await loadReadingText(mark.documentId));
  if (!text) return 'This is how I sound.';
  const { firstWordIndex, lastWordIndex } = mark.sentence;
  const range = { firstWordIndex, lastWordIndex: Math.min(lastWordIndex, firstWordIndex + SAMPLE_WORD_COUNT - 1) };
  return (await text.readRange(range)).text.slice(0, MAX_UTTERANCE_LENGTH);
}

/** Speaks a sample. Listening pauses until the preview ends. */
export async function startVoicePreview(voice: SpeechVoice): Promise<void> {
  const count = (previewCount += 1);
  hasPausedListening ||= ['loading', 'playing'].includes(useListening.getState().status);
  pauseListening();
  useVoicePreview.setState({ voiceId: voice.id });
  const failPreview = (): void => {
    stopVoicePreview();
    reportError(new UserError('This voice couldn’t speak. Choose another one.'));
  };
  const text = await readSample().catch(failPreview);
  if (!text || count !== previewCount) return;
  getSpeech().speak(
    {
      text,
      startOffset: 0,
      voiceId: voice.id,
      language: getBaseLanguage(voice.language),
      rate: getSetting('speechRate'),
    },
    { onWord: () => undefined, onDone: stopVoicePreview, onInterrupted: stopVoicePreview, onError: failPreview },
  );
}

export function stopVoicePreview(): void {
  if (useVoicePreview.getState().voiceId === null) return;
  previewCount += 1;
  useVoicePreview.setState({ voiceId: null });
  // Playback that the lock screen resumed has already replaced the preview.
  if (useListening.getState().status !== 'playing') getSpeech().stop();
  if (hasPausedListening) resumeListening();
  hasPausedListening = false;
}
