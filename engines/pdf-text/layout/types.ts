import type { BlockKind } from '../../../src/domain/readingText/format';
import type { LineText } from './lineText';

/**
 * Layout coordinates are points in the frame of the text's own direction: x runs along the line and y across it,
 * downwards. Rotated and vertical text therefore needs no rules of its own.
 */

/** Clockwise quarter turns from the unrotated page. Vertical CJK text has direction 1. */
export type Direction = 0 | 1 | 2 | 3;

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Font {
  name: string;
  isBold: boolean;
  isItalic: boolean;
  isMonospace: boolean;
}

export interface TextStyle {
  font: Font;
  fontSize: number;
  direction: Direction;
  /** The text is set at an angle, like a watermark; `direction` is the nearest quarter turn. */
  isDiagonal: boolean;
}

/** The visible characters of a page in drawing order, as parallel arrays. White space is only a flag. */
export interface Characters {
  count: number;
  codePoints: Uint32Array;
  lefts: Float32Array;
  rights: Float32Array;
  baselines: Float32Array;
  /** What stands before each character: `NO_SPACE`, `UNVERIFIED_SPACE` or `DRAWN_SPACE`. */
  spaces: Uint8Array;
  /** The x of each `DRAWN_SPACE`. */
  spaceCentres: Float32Array;
  styles: TextStyle[];
}

/** A drawn object other than text. A rule is a thin horizontal line. */
export interface Graphic extends Rectangle {
  kind: 'rule' | 'shape' | 'image';
}

/** What PDFium finds on a page. The size is that of the crop box, before `rotation`. */
export interface PageContent extends Size {
  rotation: Direction;
  characters: Characters;
  graphics: Graphic[];
}

/** One line of one column, or one line of a table cell. On a right-to-left page, `left` and `right` are mirrored, and `edges` are not. */
export interface Line extends Rectangle, LineText {
  baseline: number;
  /** The style of most characters. */
  style: TextStyle;
  fontSize: number;
  /** These hold when nearly every character has the property. */
  isBold: boolean;
  isMonospace: boolean;
  /** The first character is an initial several lines tall. */
  hasDropCap: boolean;
  /** The range of its characters in drawing order; `drawEnd` is exclusive. */
  drawStart: number;
  drawEnd: number;
  page: PageFrame;
}

/** What turns layout coordinates into fractions of the displayed page. */
export interface PageFrame extends Size {
  pageNumber: number;
  rotation: Direction;
}

/** A page after line building. The size and the graphics are in the frame of the page's main text direction. */
export interface Page extends Size {
  pageNumber: number;
  /** The lines in the main direction, sorted by baseline. */
  lines: Line[];
  /** The lines in every other direction. */
  turnedLines: Line[];
  /** Line numbers, ruby and illegibly small text. */
  annotationLines: Line[];
  graphics: Graphic[];
}

/** A paragraph, or the part of one that lies in a single column. */
export interface Block extends Rectangle {
  kind: BlockKind;
  lines: Line[];
  fontSize: number;
  /** The left and right edges of the run of lines that the block was split from. */
  columnLeft: number;
  columnRight: number;
}
