import { useEffect, useState } from 'react';
import { UserError } from '../../domain/errors';
import type { Voice } from '../../domain/voices';
import { getServices } from '../../services/Services';
import { pauseListening } from '../../stores/listening';
import { startVoicePreview, stopVoicePreview, useVoicePreview } from '../../stores/playback/voicePreview';
import { reportError } from '../../stores/toasts';
import { createSpeechVoice } from '../../stores/voices/offlineSpeech';

export interface PreviewControls {
  isPreviewing(voice: Voice): boolean;
  /** A usable voice speaks on the device. Any other plays the server's recording of it. */
  togglePreview(voice: Voice, isUsable: boolean): void;
}

/** One preview at a time, which ends with the screen. */
export function usePreviewControls(): PreviewControls {
  const speakingId = useVoicePreview((state) => state.voiceId);
  const [sampleId, setSampleId] = useState<string | null>(null);

  useEffect(() => stopVoicePreview, []);
  useEffect(() => {
    if (sampleId === null) return undefined;
    const { apiUrl, audio } = getServices();
    pauseListening();
    return audio.playClip(
      { uri: `${apiUrl}/voices/${sampleId}/sample`, startSeconds: 0, rate: 1 },
      {
        onProgress: () => undefined,
        onDone: () => setSampleId(null),
        onError(cause) {
          setSampleId(null);
          reportError(new UserError('The preview couldn’t play. Check your internet and try again.', { cause }));
        },
      },
    );
  }, [sampleId]);

  const isPreviewing = (voice: Voice): boolean => sampleId === voice.id || speakingId === createSpeechVoice(voice).id;
  return {
    isPreviewing,
    togglePreview(voice, isUsable) {
      const shouldStart = !isPreviewing(voice);
      setSampleId(shouldStart && !isUsable ? voice.id : null);
      if (shouldStart && isUsable) void startVoicePreview(createSpeechVoice(voice));
      else stopVoicePreview();
    },
  };
}
