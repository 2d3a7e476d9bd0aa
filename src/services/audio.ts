export interface AudioSessionListener {
  /** The system or a lock-screen control paused or resumed playback. The session's own methods cause no call. */
  onPlayingChange(isPlaying: boolean): void;
  /** Called about once a second while playing, also in the Android background, where timers stop. */
  onTick(): void;
}

/** Keeps audio running with the screen locked or the silent switch on, and shows the lock-screen controls. */
export interface AudioSession {
  /** Throws when the system refuses playback, as iOS does during a call. */
  play(): void;
  pause(): void;
  close(): void;
}

export interface ClipRequest {
  uri: string;
  startSeconds: number;
  /** From 0.5 to 2. The pitch is preserved. */
  rate: number;
}

/** Nothing is called after `onDone`, `onError` or the stop function. */
export interface ClipListener {
  /** The position in the file, about every 50 ms. */
  onProgress(seconds: number): void;
  onDone(): void;
  onError(error: unknown): void;
}

export interface AudioService {
  openSession(title: string, listener: AudioSessionListener): Promise<AudioSession>;
  /** Plays a sound file, and returns the function that stops it. */
  playClip(request: ClipRequest, listener: ClipListener): () => void;
}
