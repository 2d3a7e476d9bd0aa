import type { FlowOptions } from '../readingText/flow';
import type { ReadingText } from '../readingText/ReadingText';
import { createFlashes, type Flash } from './flashes';
import { FlowSequence } from './FlowSequence';
import { computeDurationMs } from './pacing';
import { Player, type StatusListener } from './Player';

/** Lateness up to this is made up over the next flashes. More is a stall, and the schedule starts again. */
const MAX_LATENESS_MS = 250;
/** While making up time, a flash still gets this much of its duration. */
const MIN_DURATION_FRACTION = 0.6;

export interface FlashPosition {
  flash: Flash;
  /** The flash's first word, unless playback was started or moved inside the flash. */
  wordIndex: number;
}

export interface FlashPlayerOptions {
  text: ReadingText;
  flowOptions: FlowOptions;
  wordsPerFlash: number;
  getWordsPerMinute(): number;
  /** A monotonic clock, in milliseconds. */
  getTime(): number;
  onStatus: StatusListener;
  onPosition(position: FlashPosition): void;
  onWordsPassed(wordCount: number): void;
}

export function createFlashSequence(
  text: ReadingText,
  flowOptions: FlowOptions,
  wordsPerFlash: number,
): FlowSequence<Flash> {
  return new FlowSequence(text, flowOptions, (sentences, chunk) => createFlashes(sentences, chunk, wordsPerFlash));
}

/** Shows a flow's flashes against absolute deadlines, so that late timers do not slow the rate. It skips none. */
export class FlashPlayer extends Player<FlashPosition> {
  private flashes: FlowSequence<Flash>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** When the current flash is due to end. */
  private deadline = -Infinity;

  constructor(private readonly options: FlashPlayerOptions) {
    super(options.onStatus);
    this.flashes = createFlashSequence(options.text, options.flowOptions, options.wordsPerFlash);
  }

  setWordsPerFlash(wordsPerFlash: number): void {
    this.flashes = createFlashSequence(this.options.text, this.options.flowOptions, wordsPerFlash);
    this.moveTo(async (from) => from && this.locateWord(from.wordIndex));
  }

  /** Goes back `wordCount` words of the flow, or to its start. */
  jumpBack(wordCount: number): void {
    this.moveTo(async (target) => {
      let position = target ?? this.position;
      for (let remaining = wordCount; position && remaining > 0; remaining -= 1) {
        const { wordIndex } = position;
        const flash = await this.flashes.findItemUpTo(wordIndex - 1);
        const word = flash?.words.filter((other) => other.wordIndex < wordIndex).at(-1);
        if (!flash || !word) break;
        position = { flash, wordIndex: word.wordIndex };
      }
      return position;
    });
  }

  protected async locateWord(wordIndex: number): Promise<FlashPosition | null> {
    const flash = await this.flashes.findItemFrom(wordIndex);
    return flash && { flash, wordIndex: flash.words.find((word) => word.wordIndex >= wordIndex)!.wordIndex };
  }

  protected publishPosition(position: FlashPosition): void {
    this.options.onPosition(position);
  }

  protected startOutput({ flash }: FlashPosition): void {
    const now = this.options.getTime();
    const durationMs = computeDurationMs(flash.timeShare, this.options.getWordsPerMinute());
    this.deadline = (now - this.deadline > MAX_LATENESS_MS ? now : this.deadline) + durationMs;
    this.timer = setTimeout(
      () => {
        this.options.onWordsPassed(flash.words.length);
        this.advanceTo(flash.lastWordIndex + 1);
      },
      Math.max(this.deadline - now, durationMs * MIN_DURATION_FRACTION),
    );
  }

  protected stopOutput(): void {
    clearTimeout(this.timer);
  }

  protected resetSchedule(): void {
    this.deadline = -Infinity;
  }
}
