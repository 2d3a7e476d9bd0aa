import * as Speech from 'expo-speech';
import { AppState, Platform } from 'react-native';
import type { SpeechListener, SpeechRequest, SpeechService, SpeechVoice } from '../../domain/playback/speech';

/** An engine can answer with no voices while it starts. */
const VOICE_LIST_ATTEMPT_COUNT = 3;
const VOICE_LIST_RETRY_DELAY_MS = 400;
/** expo-speech reports nothing when the native call rejects, as it does on iOS for a voice that was removed. */
const START_TIMEOUT_MS = 15_000;
/** iOS takes rates up to 2, and speaks about this many times as fast at that maximum. */
const IOS_MAX_SPEED = 4;

const IOS_BASIC_VOICE_ID = /^com\.apple\.(?:speech\.synthesis\.voice|eloquence)\./;
/** expo-speech reports Apple's premium voices as default quality. */
const IOS_PREMIUM_VOICE_ID = /^com\.apple\.voice\.premium\./;
/** Android's API has the fact, but expo-speech passes on only the name, in which Google's engine repeats it. */
const ANDROID_NETWORK_VOICE_ID = /-network$/;

function convertVoice({ identifier, name, language, quality }: Speech.Voice): SpeechVoice {
  const isEnhanced = quality === Speech.VoiceQuality.Enhanced || IOS_PREMIUM_VOICE_ID.test(identifier);
  return {
    id: identifier,
    name,
    language,
    source: 'device',
    quality: IOS_BASIC_VOICE_ID.test(identifier) ? 'basic' : isEnhanced ? 'enhanced' : 'standard',
    needsNetwork: ANDROID_NETWORK_VOICE_ID.test(identifier),
  };
}

function convertRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / (IOS_MAX_SPEED - 1) : rate;
}

async function listVoices(): Promise<SpeechVoice[]> {
  for (let attempt = 1; ; attempt += 1) {
    // Android rejects, rather than answering with none, when its engine has no list yet.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    if (voices.length > 0 || attempt === VOICE_LIST_ATTEMPT_COUNT) return voices.map(convertVoice);
    await new Promise((resolve) => setTimeout(resolve, VOICE_LIST_RETRY_DELAY_MS));
  }
}

/** Speaks one utterance, and returns the function that stops it. */
function startUtterance(request: SpeechRequest, listener: SpeechListener): () => void {
  const { text, startOffset, voiceId, language, rate } = request;
  let state: 'starting' | 'speaking' | 'ended' = 'starting';

  // Both platforms can report completion after a stop, so only the first ending counts.
  function endUtterance(notify?: () => void): void {
    if (state === 'ended') return;
    state = 'ended';
    clearTimeout(startTimer);
    appStateSubscription.remove();
    notify?.();
  }

  function abortUtterance(notify?: () => void): void {
    endUtterance(() => {
      void Speech.stop();
      notify?.();
    });
  }

  function markStarted(): void {
    if (state === 'starting') state = 'speaking';
    clearTimeout(startTimer);
  }

  const startTimer = setTimeout(() => {
    const error = new Error(`speech did not start within ${START_TIMEOUT_MS} ms (voiceId=${voiceId})`);
    abortUtterance(() => listener.onError(error));
  }, START_TIMEOUT_MS);

  // An engine that is killed in the background sends no event.
  const appStateSubscription = AppState.addEventListener('change', async (appState) => {
    if (appState !== 'active' || state !== 'speaking') return;
    if (!(await Speech.isSpeakingAsync())) abortUtterance(listener.onInterrupted);
  });

  const spokenText = text.slice(startOffset);
  if (spokenText.length > Speech.maxSpeechInputLength) {
    const error = new RangeError(`text length ${spokenText.length} exceeds ${Speech.maxSpeechInputLength}`);
    endUtterance(() => listener.onError(error));
  } else {
    Speech.speak(spokenText, {
      language,
      voice: voiceId ?? undefined,
      rate: convertRate(rate),
      onStart: markStarted,
      onBoundary: ({ charIndex }: { charIndex: number }) => {
        markStarted();
        if (state === 'speaking') listener.onWord(startOffset + charIndex);
      },
      onDone: () => endUtterance(listener.onDone),
      onStopped: () => endUtterance(listener.onInterrupted),
      onError: (error) => endUtterance(() => listener.onError(error)),
    });
  }
  return () => abortUtterance();
}

export function createDeviceSpeech(): SpeechService {
  let stopUtterance: (() => void) | undefined;
  return {
    listVoices,
    speak(request, listener) {
      stopUtterance?.();
      stopUtterance = startUtterance(request, listener);
    },
    stop: () => stopUtterance?.(),
  };
}
