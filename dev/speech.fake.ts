import type { SpeechRequest, SpeechService, SpeechVoice } from '../src/domain/playback/speech';

/** About the pace of a phone's voice at rate 1. */
export const FAKE_WORD_DURATION_MS = 320;

const DEVICE_VOICE = { source: 'device', quality: 'standard', needsNetwork: false } as const;

const FAKE_VOICES: SpeechVoice[] = [
  { ...DEVICE_VOICE, id: 'fake.daniel', name: 'Daniel', language: 'en-GB' },
  { ...DEVICE_VOICE, id: 'fake.samantha', name: 'Samantha', language: 'en-US', quality: 'enhanced' },
  { ...DEVICE_VOICE, id: 'fake.karen', name: 'Karen', language: 'en-AU', needsNetwork: true },
  { ...DEVICE_VOICE, id: 'fake.amelie', name: 'Amélie', language: 'fr-FR' },
];

export interface FakeSpeech extends SpeechService {
  voices: SpeechVoice[];
  /** Every request so far. */
  requests: SpeechRequest[];
}

/** Makes no sound, and reports a word boundary at each run of non-space characters. */
export function createFakeSpeech(): FakeSpeech {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const speech: FakeSpeech = {
    voices: FAKE_VOICES,
    requests: [],
    listVoices: async () => speech.voices,
    speak(request, listener) {
      speech.stop();
      speech.requests.push(request);
      const wordPattern = /\S+/g;
      wordPattern.lastIndex = request.startOffset;
      const speakWord = (): void => {
        const match = wordPattern.exec(request.text);
        if (!match) return listener.onDone();
        timer = setTimeout(speakWord, FAKE_WORD_DURATION_MS / request.rate);
        listener.onWord(match.index);
      };
      timer = setTimeout(speakWord, 0);
    },
    stop: () => clearTimeout(timer),
  };
  return speech;
}
