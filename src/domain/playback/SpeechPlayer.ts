import { findFloorIndex } from '../numbers';
import type { FlowSequence } from './FlowSequence';
import { Player, type StatusListener } from './Player';
import type { SpeechService, SpeechVoice } from './speech';
import type { SpokenWord, Utterance } from './utterances';

export interface SpeechPlayerListener {
  onStatus: StatusListener;
  /** `isWordExact` is false when the engine reports no boundaries, so that only the sentence is known. */
  onPosition(word: SpokenWord, isWordExact: boolean): void;
  onWordsPassed(wordCount: number): void;
}

export interface SpeechOptions {
  voice: SpeechVoice;
  language: string;
  rate: number;
}

interface SpeechPosition {
  utterance: Utterance;
  /** An index into `utterance.words`. */
  index: number;
}

/** Going back within this many words of a sentence's start goes to the sentence before it. */
const RESTART_WORD_COUNT = 3;

function getWord({ utterance, index }: SpeechPosition): SpokenWord {
  return utterance.words[index]!;
}

/** Speaks a flow. It pauses by stopping the engine and resumes at the last word, because Android has no pause. */
export class SpeechPlayer extends Player<SpeechPosition> {
  private options: SpeechOptions | null = null;
  /** Identifies the reader that `speech.prepare` last received, until that becomes obsolete. */
  private preparation: object | null = null;
  /** Null until the voice has either reported a word boundary or finished an utterance without one. */
  private hasBoundaries: boolean | null = null;

  constructor(
    private readonly speech: SpeechService,
    private readonly utterances: FlowSequence<Utterance>,
    private readonly listener: SpeechPlayerListener,
  ) {
    super(listener.onStatus);
  }

  /** Applies from the next `play`, which may be called while playing. */
  setOptions(options: SpeechOptions): void {
    if (options.voice.id !== this.options?.voice.id) this.hasBoundaries = null;
    this.options = options;
  }

  skipToNextSentence(): void {
    this.moveTo(async (from) => from && this.locateWord(getWord(from).sentence.lastWordIndex + 1));
  }

  skipToPreviousSentence(): void {
    this.moveTo(async (target) => {
      const from = target ?? this.position;
      if (!from) return null;
      const { wordIndex, sentence } = getWord(from);
      const start = sentence.firstWordIndex;
      if (wordIndex - start >= RESTART_WORD_COUNT) return this.locateWord(start);
      const earlierWords = (await this.utterances.findItemUpTo(start - 1))?.words.filter(
        (word) => word.wordIndex < start,
      );
      return this.locateWord(earlierWords?.at(-1)?.sentence.firstWordIndex ?? start);
    });
  }

  protected async locateWord(wordIndex: number): Promise<SpeechPosition | null> {
    const utterance = await this.utterances.findItemFrom(wordIndex);
    return utterance && { utterance, index: utterance.words.findIndex((word) => word.wordIndex >= wordIndex) };
  }

  protected publishPosition(position: SpeechPosition): void {
    this.listener.onPosition(getWord(position), this.hasBoundaries !== false);
  }

  protected stopOutput(): void {
    this.speech.stop();
  }

  protected resetSchedule(): void {
    this.preparation = null;
  }

  protected startOutput(start: SpeechPosition, isCurrent: () => boolean): void {
    if (!this.options) throw new Error('SpeechPlayer.play was called before setOptions');
    const { voice, language, rate } = this.options;
    const { utterance } = start;
    const { sentence, offset: startOffset } = getWord(start);
    // Without boundaries, the end of an utterance is the only sign of progress, so each holds one sentence.
    const isWhole = this.hasBoundaries === true || voice.source === 'downloaded';
    const words = isWhole
      ? utterance.words
      : utterance.words.filter((word) => word.wordIndex <= sentence.lastWordIndex);
    const text = utterance.text.slice(0, utterance.words[words.length]?.offset).trimEnd();
    const offsets = words.map((word) => word.offset);
    let index = start.index;
    let hasReportedBoundary = false;

    this.prepareSpeech(utterance, voice.id, language);
    this.speech.speak(
      { text, startOffset, voiceId: voice.id, language, rate },
      {
        onWord: (offset) => {
          if (!isCurrent()) return;
          const spokenIndex = Math.max(index, findFloorIndex(offsets, offset));
          const hasChanged = spokenIndex > index || this.hasBoundaries === false;
          hasReportedBoundary = this.hasBoundaries = true;
          this.listener.onWordsPassed(spokenIndex - index);
          index = spokenIndex;
          if (hasChanged) this.setPosition({ utterance, index });
        },
        onDone: () => {
          if (!isCurrent()) return;
          this.hasBoundaries = hasReportedBoundary;
          this.listener.onWordsPassed(words.length - index);
          this.advanceTo(words.at(-1)!.wordIndex + 1);
        },
        onInterrupted: () => isCurrent() && this.pause(),
        onError: (error) => isCurrent() && this.fail(error),
      },
    );
  }

  private prepareSpeech(first: Utterance, voiceId: string, language: string): void {
    if (this.preparation) return;
    const preparation = (this.preparation = {});
    let wordIndex = first.firstWordIndex;
    const readNextText = async (): Promise<string | null> => {
      const utterance = preparation === this.preparation ? await this.utterances.findItemFrom(wordIndex) : null;
      if (utterance) wordIndex = utterance.lastWordIndex + 1;
      return utterance?.text ?? null;
    };
    this.speech.prepare?.(readNextText, { voiceId, language });
  }
}
