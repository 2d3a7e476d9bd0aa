import { AppState } from 'react-native';
import { findFloorIndex } from '../../domain/numbers';
import type {
  SpeechListener,
  SpeechRequest,
  SpeechService,
  SpeechVoice,
  VoiceSelection,
} from '../../domain/playback/speech';
import { chooseDefaultVoice, getBaseLanguage, getRegion } from '../../domain/playback/voices';
import type { Voice } from '../../domain/voices';
import { getServices } from '../../services/Services';
import { getTier } from '../entitlement';
import { showToast } from '../toasts';
import { ClipCache } from './ClipCache';
import { isVoiceReady, storedVoices } from './storedVoices';
import type { Clip } from './synthesizer';

const VOICE_ID_PREFIX = 'downloaded:';

export function createSpeechVoice({ id, name, language }: Voice): SpeechVoice {
  return { id: VOICE_ID_PREFIX + id, name, language, source: 'downloaded', quality: 'standard', needsNetwork: false };
}

/** Downloaded voices stay on the device when Premium ends, but are locked. */
function listUsableVoices(): Voice[] {
  return getTier() === 'premium' ? storedVoices.getAll().filter(isVoiceReady) : [];
}

function findUsableVoice({ voiceId, language }: VoiceSelection): Voice | undefined {
  return listUsableVoices().find(
    (voice) => VOICE_ID_PREFIX + voice.id === voiceId && getBaseLanguage(voice.language) === language,
  );
}

function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Resolves to null if the app leaves the screen first, because the system may then suspend the engine. */
function waitInForeground(clip: Promise<Clip>): Promise<Clip | null> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && resolve(null));
    void clip.then(resolve, reject).finally(() => subscription.remove());
  });
}

/** Plays `clip` from the word at `startOffset`, reporting each word as it starts. Returns the function that stops it. */
function playWords(
  clip: Clip,
  uri: string,
  { startOffset, rate }: SpeechRequest,
  listener: SpeechListener,
): () => void {
  const startTimes = clip.words.map(({ startSeconds }) => startSeconds);
  const offsets = clip.words.map(({ offset }) => offset);
  const firstIndex = findFloorIndex(offsets, startOffset);
  let reportedIndex = firstIndex - 1;
  return getServices().audio.playClip(
    { uri, startSeconds: firstIndex === 0 ? 0 : startTimes[firstIndex]!, rate },
    {
      onProgress(seconds) {
        const index = findFloorIndex(startTimes, seconds);
        if (index <= reportedIndex) return;
        reportedIndex = index;
        listener.onWord(offsets[index]!);
      },
      onDone: listener.onDone,
      onError: listener.onError,
    },
  );
}

/** Adds the downloaded voices to `device`, which also speaks whenever one of them cannot. */
export function withOfflineVoices(device: SpeechService): SpeechService {
  const cache = new ClipCache();
  /** The current request to a downloaded voice. Asynchronous steps compare against it to see if they are obsolete. */
  let utterance: { stopClip?: () => void } | null = null;
  let hasReportedFailure = false;

  function stopClip(): void {
    utterance?.stopClip?.();
    utterance = null;
  }

  async function obtainClip(voice: Voice, text: string): Promise<Clip | null> {
    const cachedClip = cache.findClip(voice, text);
    const canSynthesize = !isInBackground();
    const clip = cachedClip ?? (canSynthesize ? waitInForeground(cache.loadClip(voice, text)) : null);
    cache.advanceLookahead(voice, text, canSynthesize);
    try {
      return await clip;
    } catch (error) {
      console.warn(error);
      if (!hasReportedFailure)
        showToast({ message: `${voice.name} couldn’t read this, so your phone’s voice took over.` });
      hasReportedFailure = true;
      return null;
    }
  }

  async function speakDownloaded(
    request: SpeechRequest,
    listener: SpeechListener,
    current: NonNullable<typeof utterance>,
  ): Promise<void> {
    const voice = findUsableVoice(request);
    const clip = voice && (await obtainClip(voice, request.text));
    if (clip) {
      const uri = await getServices().files.resolveUri(clip.path);
      if (current === utterance) current.stopClip = playWords(clip, uri, request, listener);
      return;
    }
    const fallback = chooseDefaultVoice(
      await device.listVoices(),
      request.language,
      voice ? getRegion(voice.language) : null,
    );
    if (current === utterance) device.speak({ ...request, voiceId: fallback?.id ?? null }, listener);
  }

  return {
    listVoices: async () => [...(await device.listVoices()), ...listUsableVoices().map(createSpeechVoice)],

    speak(request, listener) {
      stopClip();
      if (!request.voiceId?.startsWith(VOICE_ID_PREFIX)) return device.speak(request, listener);
      device.stop();
      const current = (utterance = {});
      speakDownloaded(request, listener, current).catch(
        (error: unknown) => current === utterance && listener.onError(error),
      );
    },

    stop() {
      stopClip();
      device.stop();
    },

    prepare(readNextText, selection) {
      const voice = findUsableVoice(selection);
      hasReportedFailure = false;
      if (!voice) return cache.stopLookahead();
      cache.startLookahead(voice, async () => (findUsableVoice(selection) ? readNextText() : null));
    },
  };
}
