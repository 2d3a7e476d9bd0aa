import type { SourceBlock } from '../../../src/domain/readingText/builder';
import type { PageBox } from '../../../src/domain/readingText/format';
import { turnRectangle, turnSize } from '../layout/geometry';
import type { Block, Line } from '../layout/types';
import { classifyLineBreak, isDropCapWord } from './lineBreaks';
import type { Vocabulary } from './vocabulary';

/** A box is a little taller than the letters, like a text selection. */
const BOX_ASCENT_EMS = 0.88;
const BOX_DESCENT_EMS = 0.26;
/** The advance of a monospaced character, for turning indentation into spaces. */
const MONOSPACE_ADVANCE_EMS = 0.6;
const MAX_INDENT_LENGTH = 40;

/** `length` units of a block's text, from `start`, are those of `line` from `lineStart`. */
interface Span {
  start: number;
  length: number;
  line: Line;
  lineStart: number;
}

/** Joins the lines of a block's parts into its text, and maps ranges of that text back to boxes on the page. */
export function createSourceBlock(parts: Block[], vocabulary: Vocabulary, level?: number): SourceBlock {
  const { kind, left } = parts[0]!;
  const lines = parts.length === 1 ? parts[0]!.lines : parts.flatMap((part) => part.lines);
  const spans: Span[] = [];
  const pieces: string[] = [];
  let length = 0;
  const appendText = (piece: string): void => {
    pieces.push(piece);
    length += piece.length;
  };
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    let lineStart = 0;
    let lineEnd = line.text.length;
    let separator = '';
    if (kind === 'code') {
      const indent = Math.round((line.left - left) / (MONOSPACE_ADVANCE_EMS * line.fontSize));
      appendText(' '.repeat(Math.min(MAX_INDENT_LENGTH, Math.max(0, indent))));
      separator = '\n';
    } else if (kind === 'table' || kind === 'formula' || kind === 'runningHeader') {
      separator = ' ';
    } else if (next) {
      const lineBreak = classifyLineBreak(line.text, next.text, vocabulary);
      if (lineBreak === 'space') separator = ' ';
      if (lineBreak === 'dehyphenate') lineEnd--;
    }
    if (line.text.charCodeAt(lineEnd - 1) === 0xad) lineEnd--;
    if (line.hasDropCap && isDropCapWord(line.text, vocabulary)) {
      spans.push({ start: length, length: 1, line, lineStart });
      appendText(`${line.text[lineStart++]} `);
    }
    spans.push({ start: length, length: lineEnd - lineStart, line, lineStart });
    appendText(line.text.slice(lineStart, lineEnd));
    if (next) appendText(separator);
  });

  let spanIndex = 0;
  const getBoxes = (start: number, end: number): PageBox[] => {
    if (start < spans[spanIndex]!.start) spanIndex = 0;
    while (spanIndex + 1 < spans.length && spans[spanIndex + 1]!.start <= start) spanIndex++;
    const boxes = [getBox(spans[spanIndex]!, start, end)];
    for (let index = spanIndex + 1; index < spans.length && spans[index]!.start < end; index++) {
      boxes.push(getBox(spans[index]!, start, end));
    }
    return boxes;
  };
  return { kind, text: pieces.join(''), level, getBoxes };
}

function getBox(span: Span, start: number, end: number): PageBox {
  const { edges, baseline, fontSize, style, page } = span.line;
  const lastOffset = (edges.length >> 1) - 1;
  const first = Math.min(lastOffset, span.lineStart + Math.max(0, start - span.start));
  const last = Math.max(first, span.lineStart + Math.min(span.length, end - span.start) - 1);
  // Right-to-left words end left of where they start.
  const left = Math.min(edges[2 * first]!, edges[2 * last]!);
  const right = Math.max(edges[2 * first + 1]!, edges[2 * last + 1]!);
  const top = baseline - BOX_ASCENT_EMS * fontSize;
  const bottom = baseline + BOX_DESCENT_EMS * fontSize;
  if (style.direction === 0 && page.rotation === 0) {
    const { width, height } = page;
    return {
      page: page.pageNumber,
      left: left / width,
      top: top / height,
      right: right / width,
      bottom: bottom / height,
    };
  }
  const { width, height } = turnSize(page, style.direction);
  const fractions = { left: left / width, top: top / height, right: right / width, bottom: bottom / height };
  return {
    page: page.pageNumber,
    ...turnRectangle(fractions, { width: 1, height: 1 }, style.direction + page.rotation),
  };
}
