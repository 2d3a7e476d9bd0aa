import type { SpeechService } from '../../src/domain/playback/speech';
import { createDeviceSpeech } from '../../src/services/phone/speech';
import { exposeControls } from '../controls';
import { createFakeSpeech } from '../speech.fake';

/** The browser's voices, through the phone's adapter. A browser that is automated or has none gets the silent fake. */
export function createPreviewSpeech(): SpeechService {
  const fakeSpeech = createFakeSpeech();
  exposeControls('speech', fakeSpeech);
  if (navigator.webdriver) return fakeSpeech;

  const browserSpeech = createDeviceSpeech();
  const chooseSpeech = (): SpeechService => (speechSynthesis.getVoices().length > 0 ? browserSpeech : fakeSpeech);
  // The first call makes the browser load its voices.
  speechSynthesis.getVoices();
  return {
    listVoices: () => chooseSpeech().listVoices(),
    speak: (request, listener) => chooseSpeech().speak(request, listener),
    stop: () => [browserSpeech, fakeSpeech].forEach((speech) => speech.stop()),
  };
}
