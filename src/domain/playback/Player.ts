export type PlayerStatus = 'paused' | 'playing' | 'finished' | 'failed';

export type StatusListener = (status: PlayerStatus, error?: unknown) => void;

/**
 * The state machine of both playback modes. Every command stops the output, waits for the requested position and,
 * while playing, presents from there. Two outputs therefore never overlap, however quickly commands arrive.
 */
export abstract class Player<Position> {
  protected position: Position | null = null;
  private status: PlayerStatus = 'paused';
  /** Where the moves requested so far lead; null is the end of the text. Chaining lets quick moves add up. */
  private target: Promise<Position | null> = Promise.resolve(null);
  /** Increases with each command, which makes the callbacks and look-ups of earlier ones stale. */
  private generation = 0;

  constructor(private readonly onStatus: StatusListener) {}

  /** The position of `wordIndex`, or of the first flow word after it; null past the end. */
  protected abstract locateWord(wordIndex: number): Promise<Position | null>;
  protected abstract publishPosition(position: Position): void;
  /** Starts the output, which ends with `advanceTo`. Its callbacks must check `isCurrent`. */
  protected abstract startOutput(position: Position, isCurrent: () => boolean): void;
  protected abstract stopOutput(): void;
  /** Discards what was computed ahead, because a command has interrupted continuous playback. */
  protected abstract resetSchedule(): void;

  /** At the end of the text, starts again from its beginning. */
  play(): void {
    if (this.status === 'finished') this.target = this.locateWord(0);
    this.resetSchedule();
    this.restart();
    this.setStatus('playing');
  }

  pause(): void {
    if (this.status !== 'playing') return;
    this.restart();
    this.setStatus('paused');
  }

  seek(wordIndex: number): void {
    this.moveTo(() => this.locateWord(wordIndex));
  }

  /** Stops the output, and calls no listener again. */
  close(): void {
    this.generation += 1;
    this.resetSchedule();
    this.stopOutput();
  }

  protected moveTo(locate: (from: Position | null) => Promise<Position | null>): void {
    this.target = this.target.then(locate);
    this.resetSchedule();
    this.restart();
    if (this.status === 'finished') this.setStatus('paused');
  }

  protected advanceTo(wordIndex: number): void {
    this.target = this.locateWord(wordIndex);
    this.restart();
  }

  protected setPosition(position: Position): void {
    this.position = position;
    this.target = Promise.resolve(position);
    this.publishPosition(position);
  }

  protected fail(error: unknown): void {
    this.generation += 1;
    this.target = Promise.resolve(this.position);
    this.status = 'failed';
    this.onStatus('failed', error);
  }

  private setStatus(status: PlayerStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.onStatus(status);
  }

  private restart(): void {
    const generation = (this.generation += 1);
    const isCurrent = (): boolean => generation === this.generation;
    this.stopOutput();
    this.target
      .then((position) => {
        if (!isCurrent()) return;
        if (!position) return this.setStatus('finished');
        this.setPosition(position);
        if (isCurrent() && this.status === 'playing') this.startOutput(position, isCurrent);
      })
      .catch((error: unknown) => isCurrent() && this.fail(error));
  }
}
