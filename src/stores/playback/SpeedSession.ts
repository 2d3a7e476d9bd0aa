import { createStore } from 'zustand';
import { FlashPlayer, type FlashPosition } from '../../domain/playback/FlashPlayer';
import type { PlayerStatus } from '../../domain/playback/Player';
import { getServices } from '../../services/Services';
import { openLimitSheet, runWithAllowance } from '../limitSheet';
import { getSetting, setSetting } from '../settings';
import { reportError } from '../toasts';
import { PlaybackRecorder } from './PlaybackRecorder';
import type { PlaybackStart } from './playbackText';

export const JUMP_WORD_COUNT = 10;

export interface SpeedState {
  status: PlayerStatus;
  /** Null until the first flash has loaded. */
  position: FlashPosition | null;
  wordsPerMinute: number;
}

/** Speed reading of one document: joins the player to the allowance, the settings and the screen's state. */
export class SpeedSession {
  readonly state = createStore<SpeedState>(() => ({
    status: 'paused',
    position: null,
    wordsPerMinute: getSetting('defaultWpm'),
  }));
  readonly wordCount: number;
  private readonly player: FlashPlayer;
  private readonly recorder: PlaybackRecorder;
  private isClosed = false;

  constructor(documentId: string, { text, flowOptions, wordIndex }: PlaybackStart) {
    this.wordCount = text.wordCount;
    this.recorder = new PlaybackRecorder(documentId, text, 'speed', wordIndex);
    this.player = new FlashPlayer({
      text,
      flowOptions,
      wordsPerFlash: getSetting('wordsPerFlash'),
      getWordsPerMinute: () => this.state.getState().wordsPerMinute,
      getTime: () => getServices().clock.getMonotonicTime(),
      onStatus: (status, error) => this.followPlayer(status, error),
      onWordsPassed: (wordCount) => this.recorder.addWords(wordCount),
      onPosition: (position) => {
        this.state.setState({ position });
        this.recorder.moveTo(position.wordIndex);
      },
    });
    this.player.seek(wordIndex);
  }

  play(): void {
    runWithAllowance('speedSeconds', () => this.isClosed || this.player.play());
  }

  pause(): void {
    this.player.pause();
  }

  togglePlaying(): void {
    if (this.state.getState().status === 'playing') this.pause();
    else this.play();
  }

  jumpBack(): void {
    this.player.jumpBack(JUMP_WORD_COUNT);
  }

  /** Applies from the next flash. */
  setWordsPerMinute(wordsPerMinute: number): void {
    this.state.setState({ wordsPerMinute });
  }

  setWordsPerFlash(wordsPerFlash: number): void {
    setSetting('wordsPerFlash', wordsPerFlash);
    this.player.setWordsPerFlash(wordsPerFlash);
  }

  close(): void {
    this.isClosed = true;
    this.player.close();
    this.recorder.stop();
  }

  private followPlayer(status: PlayerStatus, error: unknown): void {
    if (status === 'playing') {
      this.recorder.start(() => {
        this.pause();
        openLimitSheet('speedSeconds', () => this.play());
      });
    } else {
      this.recorder.stop(status === 'finished');
    }
    if (status === 'failed') reportError(error);
    this.state.setState({ status });
  }
}
