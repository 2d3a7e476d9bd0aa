import { createAudioPlayer } from 'expo-audio';
import type { ClipPlayer } from './clipPlayer';

/** At twice the normal rate, a short word lasts about this long. */
const POSITION_INTERVAL_MS = 50;

export const systemClipPlayer: ClipPlayer = ({ uri, startSeconds, rate, onPosition, onEnd, onError }) => {
  // Without `keepAudioSessionActive`, iOS ends the audio session after each clip, and with it background playback.
  const player = createAudioPlayer({ uri }, { updateInterval: POSITION_INTERVAL_MS, keepAudioSessionActive: true });
  let state: 'loading' | 'started' | 'stopped' = 'loading';

  function stopClip(): void {
    if (state === 'stopped') return;
    state = 'stopped';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  function failClip(error: Error): void {
    if (state === 'stopped') return;
    stopClip();
    onError(error);
  }

  async function startClip(): Promise<void> {
    state = 'started';
    // The default tolerance lets iOS land anywhere in the clip.
    if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
    if (state !== 'started') return;
    player.setPlaybackRate(rate, 'high');
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      failClip(new Error(status.error));
    } else if (state === 'loading') {
      if (status.isLoaded) startClip().catch(failClip);
    } else if (status.didJustFinish) {
      stopClip();
      onEnd();
    } else if (status.playing) {
      onPosition(status.currentTime);
    }
  });
  if (player.isLoaded) startClip().catch(failClip);
  return stopClip;
};
