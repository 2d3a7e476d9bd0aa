import { buildPage } from '../../engines/pdf-text/layout/buildPage';
import { allocateCharacters, UNVERIFIED_SPACE } from '../../engines/pdf-text/layout/characters';
import type { Graphic, Page, TextStyle } from '../../engines/pdf-text/layout/types';
import { FONT_SIZE, PAGE_HEIGHT, PAGE_WIDTH, type LineSpec } from './createPdf';

const ADVANCE_EMS = 0.45;

/** A page for the layout stages, built without PDFium from characters of one width. An angle of 90 runs upwards. */
export function createLayoutPage(lines: LineSpec[], { pageNumber = 1, graphics = [] as Graphic[] } = {}): Page {
  const characters = allocateCharacters(lines.reduce((sum, { text }) => sum + text.length, 0));
  const styles = new Map<string, TextStyle>();
  for (const { text, x, y, fontSize = FONT_SIZE, font: name = 'regular', angle = 0 } of lines) {
    const key = `${name} ${fontSize} ${angle}`;
    const font = { name, isBold: name === 'bold', isItalic: name === 'italic', isMonospace: name === 'monospace' };
    if (!styles.has(key)) styles.set(key, { font, fontSize, direction: angle === 90 ? 3 : 0, isDiagonal: false });
    [...text].forEach((character, offset) => {
      const index = characters.count;
      if (character === ' ') {
        characters.spaces[index] = UNVERIFIED_SPACE;
        return;
      }
      characters.codePoints[index] = character.codePointAt(0)!;
      characters.lefts[index] = (angle === 90 ? PAGE_HEIGHT - y : x) + offset * ADVANCE_EMS * fontSize;
      characters.rights[index] = characters.lefts[index]! + ADVANCE_EMS * fontSize;
      characters.baselines[index] = angle === 90 ? x : y;
      characters.styles[characters.count++] = styles.get(key)!;
    });
  }
  return buildPage({ width: PAGE_WIDTH, height: PAGE_HEIGHT, rotation: 0, characters, graphics }, pageNumber);
}

export function createRule(left: number, right: number, y: number): Graphic {
  return { kind: 'rule', left, right, top: y, bottom: y + 0.5 };
}

/** Alternates the lines of several columns, as a writer that draws row by row does. */
export function interleaveColumns(...columns: LineSpec[][]): LineSpec[] {
  return columns.flat().sort((first, second) => first.y - second.y || first.x - second.x);
}
