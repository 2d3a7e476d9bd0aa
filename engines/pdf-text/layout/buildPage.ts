import { sortVisually } from './bidi';
import { countCharacters, isComplexScript, isRightToLeft } from './characters';
import { composeLine } from './composeLine';
import type { LineContext } from './composeLine';
import { attachDropCaps } from './dropCaps';
import { correctFontSizes } from './fontSizes';
import { findFragments, getLength } from './fragments';
import type { Fragment } from './fragments';
import { isRule, turnRectangle, turnSize } from './geometry';
import { joinFragments } from './joinFragments';
import { findLineNumbers } from './lineNumbers';
import { LineTextWriter } from './lineText';
import { findRubyLines } from './ruby';
import { dropFalseSpaces } from './spaces';
import { decodeTexGlyphs } from './texGlyphs';
import type { Graphic, Line, Page, PageContent, Rectangle, Size } from './types';
import { turnVerticalText } from './verticalText';

const DIAGONAL_GROUP = 4;
/** A shadow or a simulated bold repeats its text within this distance. */
const MAX_OVERPRINT_OFFSET_EMS = 0.2;

const MIN_LEGIBLE_SIZE_POINTS = 1.5;
const MIN_BODY_SIZE_POINTS = 6;

/** Builds the lines of a page from its characters. */
export function buildPage(content: PageContent, pageNumber: number): Page {
  let { characters } = content;
  correctFontSizes(characters);
  decodeTexGlyphs(characters);
  const hasComplexScript = countCharacters(characters, isComplexScript) > 0;
  if (hasComplexScript) {
    dropFalseSpaces(characters);
    turnVerticalText(characters, content.width);
  }
  const rightToLeftCount = hasComplexScript ? countCharacters(characters, isRightToLeft) : 0;
  if (rightToLeftCount > 0) characters = sortVisually(characters);
  const isRightToLeftPage = rightToLeftCount > characters.count / 2;

  const groups = groupByDirection(findFragments(characters));
  const characterCounts = groups
    .slice(0, DIAGONAL_GROUP)
    .map((group) => group.reduce((sum, fragment) => sum + getLength(fragment), 0));
  const mainDirection = characterCounts.indexOf(Math.max(...characterCounts));

  const context: LineContext = {
    characters,
    // A space takes a unit too.
    writer: new LineTextWriter(Math.ceil(1.3 * characters.count)),
    page: { pageNumber, width: content.width, height: content.height, rotation: content.rotation },
    hasRightToLeftText: rightToLeftCount > 0,
    isRightToLeftPage,
  };
  const { lines, annotationLines } = buildMainLines(groups[mainDirection]!, context, hasComplexScript);
  const turnedLines = groups.flatMap((fragments, group) => {
    if (group === mainDirection || fragments.length === 0) return [];
    return composeLines(
      group === DIAGONAL_GROUP ? isolateFragments(fragments) : joinFragments(fragments, characters),
      context,
    );
  });

  const { width, height } = turnSize(content, mainDirection);
  const graphics = content.graphics.map((graphic) => turnGraphic(graphic, content, mainDirection));
  if (isRightToLeftPage) for (const rectangle of [...lines, ...graphics]) mirrorRectangle(rectangle, width);
  return { pageNumber, width, height, lines, turnedLines, annotationLines, graphics };
}

function buildMainLines(
  fragments: Fragment[],
  context: LineContext,
  canHaveRuby: boolean,
): Pick<Page, 'lines' | 'annotationLines'> {
  const numbers = new Set(findLineNumbers(fragments, context.characters));
  const textFragments = fragments.filter((fragment) => !numbers.has(fragment));
  const lines = composeLines(joinFragments(textFragments, context.characters), context);
  lines.sort((first, second) => first.baseline - second.baseline || first.left - second.left);
  const asideLines = new Set([...(canHaveRuby ? findRubyLines(lines) : []), ...findIllegibleLines(lines)]);
  return {
    lines: attachDropCaps(lines.filter((line, index) => !asideLines.has(line) && !isOverprinted(lines, index))),
    annotationLines: [...composeLines(isolateFragments([...numbers]), context), ...asideLines],
  };
}

/** Formula editors and scaled-down pictures leave text that is too small to see. */
function findIllegibleLines(lines: Line[]): Line[] {
  const largestSize = lines.reduce((size, line) => Math.max(size, line.fontSize), 0);
  return largestSize < MIN_BODY_SIZE_POINTS ? [] : lines.filter(({ fontSize }) => fontSize < MIN_LEGIBLE_SIZE_POINTS);
}

const isolateFragments = (fragments: Fragment[]): Fragment[][] => fragments.map((fragment) => [fragment]);

function composeLines(rows: Fragment[][], context: LineContext): Line[] {
  return rows.map((row) => composeLine(row, context)).filter((line) => line !== undefined);
}

/** Moves a graphic into the frame of text in `direction`, where a vertical line on the page can be a rule. */
function turnGraphic(graphic: Graphic, page: Size, direction: number): Graphic {
  if (direction === 0) return graphic;
  const turned = turnRectangle(graphic, page, -direction);
  return { ...turned, kind: isRule(turned) ? 'rule' : graphic.kind === 'image' ? 'image' : 'shape' };
}

function groupByDirection(fragments: Fragment[]): Fragment[][] {
  const groups: Fragment[][] = [[], [], [], [], []];
  for (const fragment of fragments)
    groups[fragment.style.isDiagonal ? DIAGONAL_GROUP : fragment.style.direction]!.push(fragment);
  return groups;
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
