import type { NativeScrollEvent } from 'react-native';
import type { Frame } from '../../../domain/reader/pageTransform';
import type { ReadingText } from '../../../domain/readingText/ReadingText';
import { SPACING } from '../../../theme/tokens';
import type { ReaderController } from '../ReaderController';
import type { ViewTarget } from '../readerState';
import { findWordAtY, locateWord, type TextListRef } from './listGeometry';

const SCROLL_END_DELAY_MS = 150;
/** Rows that are measured late shift the text by a few words, which is not a move by the user. */
const DRIFT_WORD_COUNT = 12;
/** Where a focused or spoken word is put, as a share of the frame's height. */
const FOCUS_FRACTION = 0.25;
/** A word's line is an estimate, so this many lines are kept above a word that is put at the top. */
const LEADING_LINE_COUNT = 1.5;
/** The text moves on when the spoken word is within this many lines of the bottom. */
const TRAILING_LINE_COUNT = 3;

export interface ScrollMetrics {
  frame: Frame;
  lineHeight: number;
  /** Whether the rows reach the end of the text. */
  hasEnd: boolean;
  isMotionReduced: boolean;
}

/** Scrolls the list to the reader's targets, and tells the reader where the user scrolls to. */
export class TextScroller {
  private list: TextListRef | null = null;
  /** The scroll to a target that is under way. */
  private scrolling: Promise<void> | null = null;
  /** The top word when the list last came to rest; null while the user's scrolls cannot be told from others. */
  private restingWordIndex: number | null = null;
  private pendingReport: { timer: ReturnType<typeof setTimeout>; send: () => void } | null = null;

  constructor(
    private readonly reader: ReaderController,
    private readonly text: ReadingText,
    private metrics: ScrollMetrics,
  ) {}

  attachList(list: TextListRef | null): void {
    this.list = list;
  }

  setMetrics(metrics: ScrollMetrics): void {
    this.metrics = metrics;
  }

  /** Reports a scroll that has not ended yet, and ignores scrolls until the next target is reached. */
  suspendTracking(): void {
    this.pendingReport?.send();
    this.restingWordIndex = null;
  }

  /** FlashList does not hold its position for rows that are inserted during `scrollToIndex`. */
  async waitUntilIdle(): Promise<void> {
    while (this.scrolling) await this.scrolling;
  }

  scrollToTarget(target: ViewTarget): void {
    const { frame, lineHeight } = this.metrics;
    const y = (this.list && locateWord(this.list, target.wordIndex)?.viewportY) ?? -1;
    const isInView = y >= frame.top && y <= frame.top + frame.height - TRAILING_LINE_COUNT * lineHeight;
    if (target.reason === 'speech' && isInView) return;

    this.discardReport();
    this.restingWordIndex = null;
    const scrolling: Promise<void> = this.moveToWord(target, () => this.scrolling === scrolling).then(() => {
      if (this.scrolling !== scrolling) return;
      this.scrolling = null;
      this.restingWordIndex = (this.list && findWordAtY(this.list, frame.top, lineHeight)?.wordIndex) ?? null;
    });
    this.scrolling = scrolling;
  }

  handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { frame, lineHeight, hasEnd } = this.metrics;
    const position = this.list && findWordAtY(this.list, frame.top, lineHeight);
    if (!position || this.restingWordIndex === null || layoutMeasurement.height === 0) return;
    const isFinished = hasEnd && contentOffset.y + layoutMeasurement.height >= contentSize.height - lineHeight;
    const isDrift = !this.pendingReport && Math.abs(position.wordIndex - this.restingWordIndex) <= DRIFT_WORD_COUNT;
    if (isDrift && !isFinished) return;

    this.reader.stopFollowingSpeech();
    this.discardReport();
    const send = (): void => {
      this.discardReport();
      this.restingWordIndex = position.wordIndex;
      this.reader.scrollToWord(this.text, position, isFinished);
    };
    this.pendingReport = { timer: setTimeout(send, SCROLL_END_DELAY_MS), send };
  }

  private discardReport(): void {
    clearTimeout(this.pendingReport?.timer);
    this.pendingReport = null;
  }

  private async moveToWord(target: ViewTarget, isCurrent: () => boolean): Promise<void> {
    const { frame, lineHeight, isMotionReduced } = this.metrics;
    const location = this.list && locateWord(this.list, target.wordIndex);
    if (!this.list || !location) return;
    if (target.wordIndex === 0) return this.list.scrollToOffset({ offset: 0 });
    const { index, offsetInRow } = location;
    const margin =
      target.reason === 'start'
        ? Math.min(offsetInRow, LEADING_LINE_COUNT * lineHeight) + SPACING.sm
        : frame.height * FOCUS_FRACTION;
    const animated = target.reason === 'speech' && !isMotionReduced;
    await this.list.scrollToIndex({ index, viewOffset: offsetInRow - frame.top - margin, animated });
    // The scroll has rendered the row, whose height may differ from the estimate.
    const measured = this.list && isCurrent() ? locateWord(this.list, target.wordIndex) : null;
    if (measured && Math.abs(measured.offsetInRow - offsetInRow) > lineHeight / 2)
      await this.moveToWord(target, isCurrent);
  }
}
