import { containsCentre, getBounds, getHeight, getVerticalOverlap, getWidth } from './geometry';
import { isCaptionStart } from './patterns';
import { splitRows } from './rows';
import type { Graphic, Line, Rectangle } from './types';

/** Cell borders are drawn one by one; segments this close are one rule. */
const SEGMENT_TOLERANCE_POINTS = 2.5;
const EXTENT_TOLERANCE_POINTS = 6;
const MIN_RULE_WIDTH_POINTS = 60;
/** Taller bands of prose lie between a page's header and footer rules. */
const MAX_PROSE_BAND_HEIGHT_EMS = 12;
const MAX_EMPTY_BAND_HEIGHT_POINTS = 30;
const MAX_WRAPPED_ROW_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 8;
/** Graph paper and hatching have more rules than any table. */
const MAX_RULE_COUNT = 300;

type BandKind = 'cells' | 'title' | 'text';

/** Finds the areas between horizontal rules of one length that have rows of cells between them. */
export function findRuledAreas(lines: Line[], proseLines: Set<Line>, graphics: Graphic[]): Rectangle[] {
  const areas: Rectangle[] = [];
  const uprights = graphics.filter(
    (graphic) => graphic.kind === 'shape' && getWidth(graphic) < SEGMENT_TOLERANCE_POINTS,
  );
  for (const rules of groupByExtent(joinSegments(graphics.filter(({ kind }) => kind === 'rule')))) {
    let bands: (Rectangle & { kind: BandKind; cellRowCount: number })[] = [];
    const closeArea = (): void => {
      while (bands.at(-1)?.kind === 'title') bands.pop();
      const cellRowCount = bands.reduce((sum, band) => sum + band.cellRowCount, 0);
      if (cellRowCount >= (bands.length > 1 ? 2 : 3)) areas.push(getBounds(bands));
      bands = [];
    };
    for (let index = 1; index < rules.length; index++) {
      const band = { ...rules[index]!, top: rules[index - 1]!.top };
      const bandLines = lines.filter((line) => containsCentre(band, line));
      const isDivided = bandLines.length > 0 && uprights.some((upright) => dividesBand(upright, band));
      const rows = splitRows(bandLines);
      const sideBySideCount = rows.filter((row) => row.length > 1).length;
      // A few labelled lines among headings and sentences are no table.
      const isSparse = rows.length > MAX_WRAPPED_ROW_COUNT && sideBySideCount < rows.length / 2;
      const cellRowCount = isDivided ? Math.max(1, sideBySideCount) : isSparse ? 0 : sideBySideCount;
      const kind = classifyBand(band, bandLines, cellRowCount, proseLines);
      if (kind === 'text') closeArea();
      else bands.push({ ...band, kind, cellRowCount });
    }
    closeArea();
  }
  return areas;
}

function dividesBand(upright: Rectangle, band: Rectangle): boolean {
  const isInside =
    upright.left > band.left + EXTENT_TOLERANCE_POINTS && upright.right < band.right - EXTENT_TOLERANCE_POINTS;
  return isInside && getVerticalOverlap(upright, band) > 0.7 * getHeight(band);
}

function classifyBand(band: Rectangle, lines: Line[], cellRowCount: number, proseLines: Set<Line>): BandKind {
  const [first] = lines;
  if (!first) return getHeight(band) < MAX_EMPTY_BAND_HEIGHT_POINTS ? 'title' : 'text';
  if (lines.some(({ text }) => isCaptionStart(text))) return 'text';
  const heightEms = getHeight(band) / first.fontSize;
  const prose = lines.filter((line) => proseLines.has(line));
  const isSentence = ({ text }: Line): boolean => (text.match(/ \p{Ll}{2}/gu)?.length ?? 0) >= MIN_SENTENCE_WORD_COUNT;
  const spanning = prose.filter((line) => getWidth(line) > 0.8 * getWidth(band));
  if (spanning.length >= 2 || spanning.some(isSentence)) return 'text';
  if (heightEms > MAX_PROSE_BAND_HEIGHT_EMS && prose.length > lines.length / 4) return 'text';
  if (cellRowCount > 0) return 'cells';
  return heightEms < 3 ? 'title' : 'text';
}

/** Returns the rules from top to bottom. */
function joinSegments(segments: Graphic[]): Rectangle[] {
  const rules: Rectangle[] = [];
  const getRow = ({ top, bottom }: Rectangle): number => Math.round((top + bottom) / 2 / SEGMENT_TOLERANCE_POINTS);
  for (const segment of segments.sort((first, second) => getRow(first) - getRow(second) || first.left - second.left)) {
    const rule = rules.at(-1);
    const isContinued =
      rule && getRow(rule) === getRow(segment) && segment.left < rule.right + SEGMENT_TOLERANCE_POINTS;
    if (isContinued) rule.right = Math.max(rule.right, segment.right);
    else rules.push(getBounds([segment]));
  }
  return rules.filter((rule) => getWidth(rule) >= MIN_RULE_WIDTH_POINTS).slice(0, MAX_RULE_COUNT);
}

function groupByExtent(rules: Rectangle[]): Rectangle[][] {
  const groups: Rectangle[][] = [];
  for (const rule of rules) {
    const group = groups.find(
      ([first]) =>
        Math.max(Math.abs(first!.left - rule.left), Math.abs(first!.right - rule.right)) < EXTENT_TOLERANCE_POINTS,
    );
    if (group) group.push(rule);
    else groups.push([rule]);
  }
  return groups;
}
