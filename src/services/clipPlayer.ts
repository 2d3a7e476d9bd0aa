export interface ClipPlayback {
  uri: string;
  startSeconds: number;
  /** A multiple of the recorded speed. The pitch stays the same. */
  rate: number;
  /** Receives the position in the clip, often enough to follow words. */
  onPosition: (seconds: number) => void;
  onEnd: () => void;
  onError: (error: Error) => void;
}

/** Plays one audio file, and returns the function that stops it. No callback runs after that, an end or an error. */
export type ClipPlayer = (playback: ClipPlayback) => () => void;
