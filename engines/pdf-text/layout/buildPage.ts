import { sortVisually } from './bidi';
import { countCharacters, isHangul, isRightToLeft, isUnspacedScript } from './characters';
import { composeLine } from './composeLine';
import { attachDropCaps } from './dropCaps';
import { correctFontSizes } from './fontSizes';
import { findFragments } from './fragments';
import type { Fragment } from './fragments';
import { turnRectangle, turnSize } from './geometry';
import { joinFragments } from './joinFragments';
import type { Line, Page, PageContent, PageFrame, Rectangle } from './types';
import { turnVerticalText } from './verticalText';

const DIAGONAL_GROUP = 4;
/** A shadow or a simulated bold repeats its text within this distance. */
const MAX_OVERPRINT_OFFSET_EMS = 0.2;

/** Builds the lines of a page from its characters. */
export function buildPage(content: PageContent, pageNumber: number): Page {
  let { characters } = content;
  correctFontSizes(characters);
  if (countCharacters(characters, (code) => isUnspacedScript(code) || isHangul(code)) > 0) {
    turnVerticalText(characters, content.width);
  }
  const rightToLeftCount = countCharacters(characters, isRightToLeft);
  if (rightToLeftCount > 0) characters = sortVisually(characters);
  const isRightToLeftPage = rightToLeftCount > characters.count / 2;

  const groups: Fragment[][] = [[], [], [], [], []];
  const characterCounts = [0, 0, 0, 0];
  for (const fragment of findFragments(characters)) {
    const { direction, isDiagonal } = fragment.style;
    groups[isDiagonal ? DIAGONAL_GROUP : direction]!.push(fragment);
    if (!isDiagonal) characterCounts[direction]! += fragment.end - fragment.start;
  }
  const mainDirection = characterCounts.indexOf(Math.max(...characterCounts));

  const frame: PageFrame = { pageNumber, width: content.width, height: content.height, rotation: content.rotation };
  const [mainLines, turnedLines]: [Line[], Line[]] = [[], []];
  groups.forEach((fragments, group) => {
    const rows =
      group === DIAGONAL_GROUP ? fragments.map((fragment) => [fragment]) : joinFragments(fragments, characters);
    for (const row of rows) {
      const line = composeLine(row, characters, frame, isRightToLeftPage);
      if (line) (group === mainDirection ? mainLines : turnedLines).push(line);
    }
  });
  mainLines.sort((first, second) => first.baseline - second.baseline || first.left - second.left);
  turnedLines.sort((first, second) => first.drawIndex - second.drawIndex);

  const { width, height } = turnSize(content, mainDirection);
  const lines = attachDropCaps(mainLines.filter((_, index) => !isOverprinted(mainLines, index)));
  const graphics =
    mainDirection === 0
      ? content.graphics
      : content.graphics.map((graphic) => ({
          ...turnRectangle(graphic, content, -mainDirection),
          kind: 'shape' as const,
        }));
  if (isRightToLeftPage) for (const rectangle of [...lines, ...graphics]) mirrorRectangle(rectangle, width);
  return { pageNumber, width, height, lines, turnedLines, graphics };
}

function isOverprinted(lines: Line[], index: number): boolean {
  const line = lines[index]!;
  const tolerance = MAX_OVERPRINT_OFFSET_EMS * line.fontSize;
  for (let other = index - 1; other >= 0 && line.baseline - lines[other]!.baseline < tolerance; other--) {
    if (Math.abs(lines[other]!.left - line.left) < tolerance && lines[other]!.text === line.text) return true;
  }
  return false;
}

function mirrorRectangle(rectangle: Rectangle, pageWidth: number): void {
  [rectangle.left, rectangle.right] = [pageWidth - rectangle.right, pageWidth - rectangle.left];
}
