import type { AudioService, AudioSessionListener } from '../../src/services/audio';
import { exposeControls } from '../controls';

const CLIP_UPDATE_INTERVAL_MS = 50;

let sessionListener: AudioSessionListener | null = null;

exposeControls('audio', {
  /** Does what a call or a lock-screen control does. */
  setSystemPlaying: (isPlaying: boolean) => sessionListener?.onPlayingChange(isPlaying),
});

/** A browser needs no audio session. */
export const previewAudio: AudioService = {
  async openSession(_title, listener) {
    sessionListener = listener;
    return { play: () => undefined, pause: () => undefined, close: () => void (sessionListener = null) };
  },

  playClip({ uri, startSeconds, rate }, listener) {
    const element = new Audio(uri);
    const timer = setInterval(() => listener.onProgress(element.currentTime), CLIP_UPDATE_INTERVAL_MS);
    let isStopped = false;
    const stopClip = (notify?: () => void): void => {
      if (isStopped) return;
      isStopped = true;
      clearInterval(timer);
      element.pause();
      notify?.();
    };
    element.currentTime = startSeconds;
    element.playbackRate = rate;
    element.onended = () => stopClip(listener.onDone);
    element.play().catch((error: unknown) => stopClip(() => listener.onError(error)));
    return () => stopClip();
  },
};
