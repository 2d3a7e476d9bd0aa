import type { SpeechService } from '../../src/domain/playback/speech';
import { createDeviceSpeech } from '../../src/services/phone/speech';
import { exposeControls } from '../controls';
import { createFakeSpeech } from '../speech.fake';

/** The browser's voices, through the phone's adapter. An automated browser has none, so it gets the silent fake. */
export function createPreviewSpeech(): SpeechService {
  if (!navigator.webdriver) return createDeviceSpeech();
  const speech = createFakeSpeech();
  exposeControls('speech', speech);
  return speech;
}
