/** When a word of the synthesised text starts. */
export interface WordTiming {
  /** The word's UTF-16 offset in the text. */
  offset: number;
  startSeconds: number;
}

export interface SpeechTimings {
  durationSeconds: number;
  /** One entry for each word, with strictly increasing start times. */
  words: WordTiming[];
}

/** The longest text of one `synthesize` request. Word alignment is quadratic in it. */
export const MAX_SYNTHESIS_LENGTH = 1000;

/** The requests that `engines/voice` answers. Files and audio cross in parts of at most `ENGINE_PAYLOAD_BYTES`. */
export type VoiceEngineMethods = {
  /** Adds a part of the file that the next `loadEngine` or `loadVoice` consumes. */
  appendUpload(base64: string): void;
  loadEngine(parameters: null): Promise<void>;
  loadVoice(parameters: null): void;
  /** Synthesises `text` and keeps its WAV file for `readAudio`. */
  synthesize(text: string): Promise<SpeechTimings & { byteCount: number }>;
  readAudio(range: { offset: number; length: number }): string;
};
