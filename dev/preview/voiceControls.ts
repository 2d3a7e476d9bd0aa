import { getServices } from '../../src/services/Services';
import { storedVoices } from '../../src/stores/voices/storedVoices';
import { synthesizeClip } from '../../src/stores/voices/synthesizer';
import { exposeControls } from '../controls';

exposeControls('voices', {
  storedVoices,
  /** Speaks `text` in a downloaded voice, and returns its timings with the WAV file in base64. */
  async synthesizeText(voiceId: string, text: string) {
    const { files } = getServices();
    const clip = await synthesizeClip(storedVoices.get(voiceId)!, text);
    return { ...clip, audio: await files.readBase64(clip.path, 0, (await files.getSize(clip.path))!) };
  },
});
