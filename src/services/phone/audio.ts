import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import silenceAsset from '../../../assets/silence.wav';
import type { AudioService, AudioSession, AudioSessionListener, ClipListener, ClipRequest } from '../audio';

const SESSION_UPDATE_INTERVAL_MS = 1000;
const CLIP_UPDATE_INTERVAL_MS = 50;

let isAudioModeSet = false;

async function setAudioMode(): Promise<void> {
  if (isAudioModeSet) return;
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
  isAudioModeSet = true;
}

function disposePlayer(player: AudioPlayer): void {
  player.pause();
  // Releasing alone leaves the player among those that Android pauses and resumes round a call.
  player.remove();
  player.release();
}

/** Calls and lock-screen controls act only on an `AudioPlayer`, so speech follows the status of a silent, looping one. */
async function openSession(title: string, listener: AudioSessionListener): Promise<AudioSession> {
  await setAudioMode();
  // Otherwise iOS deactivates the session 100 ms after a pause, which cuts off a voice preview.
  const player = createAudioPlayer(silenceAsset, {
    updateInterval: SESSION_UPDATE_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.loop = true;
  // A live stream has no scrubber, which would only move through the silence.
  player.setActiveForLockScreen(true, { title, artist: 'Pagelark' }, { isLiveStream: true });
  let isPlaying = false;

  const subscription = player.addListener('playbackStatusUpdate', () => {
    // The event's own status can predate the latest play or pause.
    const { isLoaded, timeControlStatus } = player.currentStatus;
    if (!isLoaded) return;
    if (isPlaying !== (timeControlStatus !== 'paused')) {
      isPlaying = !isPlaying;
      listener.onPlayingChange(isPlaying);
    } else if (isPlaying) {
      listener.onTick();
    }
  });

  return {
    play() {
      player.play();
      isPlaying = true;
    },
    pause() {
      if (isPlaying) player.pause();
      isPlaying = false;
    },
    close() {
      subscription.remove();
      player.clearLockScreenControls();
      disposePlayer(player);
    },
  };
}

function playClip({ uri, startSeconds, rate }: ClipRequest, listener: ClipListener): () => void {
  const player = createAudioPlayer({ uri }, { updateInterval: CLIP_UPDATE_INTERVAL_MS, keepAudioSessionActive: true });
  let state: 'loading' | 'seeking' | 'playing' | 'stopped' = 'loading';

  function stopClip(): void {
    if (state === 'stopped') return;
    state = 'stopped';
    subscription.remove();
    disposePlayer(player);
  }

  function failClip(error: unknown): void {
    if (state === 'stopped') return;
    stopClip();
    listener.onError(error);
  }

  async function startClip(): Promise<void> {
    state = 'seeking';
    player.setPlaybackRate(rate);
    // The default tolerance lets iOS land anywhere in the clip.
    if (startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
    await setAudioMode();
    if (state !== 'seeking') return;
    state = 'playing';
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      failClip(new Error(`cannot play uri ${uri}: ${status.error}`));
    } else if (status.didJustFinish) {
      stopClip();
      listener.onDone();
    } else if (state === 'loading' && status.isLoaded) {
      startClip().catch(failClip);
    } else if (state === 'playing' && status.playing) {
      listener.onProgress(status.currentTime);
    }
  });
  return stopClip;
}

export const phoneAudio: AudioService = { openSession, playClip };
