import type { ReadingText } from '../../domain/readingText/ReadingText';
import { getServices } from '../../services/Services';
import { startActivity, type Activity } from '../activity';
import { startPlayingMeter, type PlayingMeter } from '../playingMeter';
import { saveWordPosition } from '../progress';
import { reportError } from '../toasts';

/** The most playback that a crash can lose. */
const SAVE_INTERVAL_MS = 5000;

const ALLOWANCE_KINDS = { speed: 'speedSeconds', listen: 'ttsSeconds' } as const;

/** What both playback modes record: the reading position, the time charged to the allowance, and the activity. */
export class PlaybackRecorder {
  private running: { meter: PlayingMeter; activity: Activity } | null = null;
  private wordIndex: number;
  private hasUnsavedMove = false;
  private savedAt = 0;

  constructor(
    private readonly documentId: string,
    private readonly text: ReadingText,
    private readonly mode: keyof typeof ALLOWANCE_KINDS,
    startIndex: number,
  ) {
    this.wordIndex = startIndex;
  }

  start(onExhausted: () => void): void {
    this.running ??= {
      meter: startPlayingMeter(ALLOWANCE_KINDS[this.mode], onExhausted),
      activity: startActivity(this.documentId, this.mode),
    };
    this.hasUnsavedMove = true;
    this.savedAt = getServices().clock.getMonotonicTime();
  }

  stop(isFinished = false): void {
    this.running?.meter.stop();
    this.running?.activity.stop();
    this.running = null;
    if (this.hasUnsavedMove || isFinished) this.savePosition(isFinished);
  }

  /** Call it from playback events, because timers stop in the Android background. */
  tick(): void {
    this.running?.meter.tick();
  }

  addWords(wordCount: number): void {
    this.running?.activity.addWords(wordCount);
  }

  /** A move while paused is saved at once. */
  moveTo(wordIndex: number): void {
    if (wordIndex === this.wordIndex) return;
    this.wordIndex = wordIndex;
    this.hasUnsavedMove = true;
    if (!this.running || getServices().clock.getMonotonicTime() - this.savedAt >= SAVE_INTERVAL_MS)
      this.savePosition(false);
  }

  private savePosition(isFinished: boolean): void {
    this.hasUnsavedMove = false;
    this.savedAt = getServices().clock.getMonotonicTime();
    saveWordPosition(this.documentId, this.text, this.wordIndex, isFinished).catch(reportError);
  }
}
