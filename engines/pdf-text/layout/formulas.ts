import { isComplexScript } from './characters';
import { createBlock } from './paragraphs';
import type { Block, Line } from './types';

/** Names of functions and subscripts are mostly shorter than this, and words mostly are not. */
const WORD = /\p{L}{4,}/gu;
const MAX_WORD_SHARE = 0.25;
const OPERATOR = /[=<>≤≥≈≡∼∝∑∏∫√∂±×→−]/;
const EQUATION_NUMBER = /\((?:[A-Z]\.?)?\d{1,3}(?:\.\d{1,3})?[a-z]?\)$/;
const MAX_GAP_EMS = 1;
/** Bounds the work on a page of thousands of scattered labels. */
const MAX_PIECE_COUNT = 60;

/**
 * Joins the pieces of each displayed formula in `blocks`, which are in reading order. One that is numbered or built up
 * from stacked parts makes no sense as a row of words, and becomes a `formula`; `E = mc²` stays a paragraph.
 */
export function groupFormulas(blocks: Block[]): Block[] {
  const grouped: Block[] = [];
  for (let start = 0, end = 1; start < blocks.length; start = end++) {
    if (!isSymbolic(blocks[start]!)) {
      grouped.push(blocks[start]!);
      continue;
    }
    let { bottom } = blocks[start]!;
    for (let next; (next = blocks[end]) && end - start < MAX_PIECE_COUNT; end++) {
      if (
        next.top - bottom > MAX_GAP_EMS * next.fontSize ||
        next.bottom < blocks[start]!.top - next.fontSize ||
        !isSymbolic(next)
      )
        break;
      bottom = Math.max(bottom, next.bottom);
    }
    const pieces = blocks.slice(start, end);
    const lines = pieces.flatMap((piece) => piece.lines).sort((first, second) => first.drawStart - second.drawStart);
    const isFormula =
      lines.some(({ text }) => OPERATOR.test(text)) &&
      (lines.some(({ text }) => EQUATION_NUMBER.test(text)) || isBuiltUp(lines));
    grouped.push(...(isFormula ? [createBlock('formula', lines)] : pieces));
  }
  return grouped;
}

function isSymbolic({ kind, lines }: Block): boolean {
  if (kind !== 'paragraph' && kind !== 'quotation') return false;
  return lines.every(({ text }) => {
    let wordLength = 0;
    for (const [word] of text.matchAll(WORD)) {
      wordLength += word.length;
      if (wordLength > MAX_WORD_SHARE * text.length || isComplexScript(word.charCodeAt(0))) return false;
    }
    return true;
  });
}

/** Whether two lines are closer than lines of text can be, like a numerator and the sign beside it. */
function isBuiltUp(lines: Line[]): boolean {
  return lines.some((line, index) => {
    const shiftEms = Math.abs(line.baseline - (lines[index - 1] ?? line).baseline) / line.fontSize;
    return shiftEms > 0.25 && shiftEms < 1;
  });
}
