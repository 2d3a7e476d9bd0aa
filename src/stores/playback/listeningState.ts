import { create } from 'zustand';
import type { WordRange } from '../../domain/readingText/format';

/** The listen bar is open in every status but `idle`. */
export type ListeningStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'finished' | 'failed';

export interface ListeningState {
  documentId: string | null;
  status: ListeningStatus;
  /** Display text, while the status is `failed`. */
  failureMessage: string | null;
  /** The document's language, as an ISO 639-1 code. */
  language: string | null;
  voiceId: string | null;
  /** When the sleep timer pauses playback, by the device's clock. */
  sleepTime: number | null;
}

export interface SpokenMark {
  documentId: string;
  wordIndex: number;
  /** The word's page; null in an article. */
  page: number | null;
  /** False when the engine reports no word boundaries. Only the sentence is marked then. */
  isWordMarked: boolean;
  /** It keeps its identity until the sentence changes. */
  sentence: WordRange;
}

export const IDLE_LISTENING_STATE: ListeningState = {
  documentId: null,
  status: 'idle',
  failureMessage: null,
  language: null,
  voiceId: null,
  sleepTime: null,
};

export const useListening = create<ListeningState>(() => IDLE_LISTENING_STATE);

/** It changes with every word, so it is a store of its own: subscribe with a selector, and only where marks are drawn. */
export const useSpokenMark = create<{ mark: SpokenMark | null }>(() => ({ mark: null }));
