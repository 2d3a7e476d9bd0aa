import type { Mark } from '../../domain/reader/marks';
import type { ReaderPosition } from '../../domain/reader/outline';
import type { WordRange } from '../../domain/readingText/format';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import type { HighlightColor } from '../../domain/records';

/** How long a finger rests on a word to select it, in both views. */
export const LONG_PRESS_DELAY_MS = 350;

export type ViewMode = 'page' | 'text';

/** A word for the view to bring on screen. `start` puts it at the top; the others keep some text above it. */
export interface ViewTarget {
  wordIndex: number;
  reason: 'start' | 'focus' | 'speech';
}

export interface Selection extends WordRange {
  /** Set when the user tapped a highlight. */
  highlightId?: string;
}

export interface HighlightMark extends Mark {
  id: string;
  kind: HighlightColor;
  hasNote: boolean;
}

export type ReaderSheet =
  | { name: 'outline' | 'search' | 'display' | 'goToPage' | 'textStatus' }
  | { name: 'note' | 'play'; selection: Selection }
  | { name: 'link'; url: string };

export interface ReaderState {
  /** Null until the document has a reading text on this device. */
  text: ReadingText | null;
  viewMode: ViewMode;
  position: ReaderPosition;
  /** Each new object is a new request. */
  target: ViewTarget | null;
  /** Where the user was before the last jump. */
  returnPosition: ReaderPosition | null;
  focus: WordRange | null;
  selection: Selection | null;
  /** Whether a finger is still extending the selection. */
  isSelecting: boolean;
  /** In reading order. */
  highlightMarks: readonly HighlightMark[];
  /** While it is set, selecting text highlights it in this colour at once. */
  highlighterColor: HighlightColor | null;
  isFollowingSpeech: boolean;
  areBarsVisible: boolean;
  sheet: ReaderSheet | null;
}
