import { FONT_SIZE } from './createPdf';
import type { LineSpec } from './createPdf';

export const LINE_HEIGHT = 14;

/** Places one line under another. An empty string leaves a blank line. */
export function stackLines(texts: string[], style: Partial<Omit<LineSpec, 'text'>> = {}): LineSpec[] {
  const { x = 50, y = 100, fontSize = FONT_SIZE } = style;
  const lineHeight = (LINE_HEIGHT * fontSize) / FONT_SIZE;
  return texts.flatMap((text, index) => (text === '' ? [] : [{ ...style, text, x, y: y + index * lineHeight }]));
}

/** Breaks `text` at spaces into lines of at most `maxLength` characters. */
export function wrapText(text: string, maxLength = 68): string[] {
  return text.match(new RegExp(`\\S.{0,${maxLength - 1}}(?= |$)|\\S+`, 'g')) ?? [];
}

const SUBJECTS = ['The keeper', 'A pilot', 'The ferry', 'Her brother', 'The old surveyor', 'A gull', 'The crew'];
const ACTIONS = ['watched', 'measured', 'passed', 'remembered', 'charted'];
const OBJECTS = ['the northern channel', 'a line of buoys', 'the salt marsh', 'the turning tide'];
const ENDINGS = ['before dawn', 'while the fog lifted', 'and made a careful note of it'];

/** Returns deterministic English sentences; they repeat after 420. */
export function createSentences(count: number, firstIndex = 0): string[] {
  return Array.from({ length: count }, (_, offset) => {
    const parts = [SUBJECTS, ACTIONS, OBJECTS, ENDINGS].map((list) => list[(firstIndex + offset) % list.length]);
    return `${parts.join(' ')}.`;
  });
}
