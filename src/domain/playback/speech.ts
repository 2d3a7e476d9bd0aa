export interface SpeechVoice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-GB`. */
  language: string;
  source: 'device' | 'downloaded';
  /** `basic` covers novelty and legacy voices. */
  quality: 'enhanced' | 'standard' | 'basic';
  /** False also when the platform does not say. */
  needsNetwork: boolean;
}

export interface VoiceSelection {
  /** Null leaves the choice to the engine. */
  voiceId: string | null;
  /** The text's language, as an ISO 639-1 code. */
  language: string;
}

export interface SpeechRequest extends VoiceSelection {
  text: string;
  /** The offset in `text` of the word at which speaking starts. */
  startOffset: number;
  /** A multiple of the voice's normal speed. */
  rate: number;
}

/** Exactly one of `onDone`, `onInterrupted` and `onError` ends an utterance. Nothing is called after `stop`. */
export interface SpeechListener {
  /** `offset` is into the request's whole `text`. Some engines never call it. */
  onWord(offset: number): void;
  onDone(): void;
  /** The platform stopped the utterance. */
  onInterrupted(): void;
  onError(error: unknown): void;
}

/** Speaks one utterance at a time. It has no pause: a caller stops, and later speaks again from `startOffset`. */
export interface SpeechService {
  listVoices(): Promise<SpeechVoice[]>;
  /** Replaces the current utterance, if there is one. */
  speak(request: SpeechRequest, listener: SpeechListener): void;
  stop(): void;
  /**
   * Offers the texts that `speak` will receive, from the current one on, to a service that synthesises ahead.
   * `readNextText` resolves to null at the end of the document, and once a later call or the end of listening has made
   * it obsolete.
   */
  prepare?(readNextText: () => Promise<string | null>, selection: VoiceSelection): void;
}
