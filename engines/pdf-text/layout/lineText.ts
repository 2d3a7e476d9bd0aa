/** Collects the UTF-16 units of one line after another, and the left and right x of each in a buffer that a page shares. */
export class LineTextWriter {
  private units: number[] = [];
  private edges: Float32Array;
  private edgeCount = 0;

  constructor(capacity: number) {
    this.edges = new Float32Array(2 * capacity);
  }

  get length(): number {
    return this.units.length;
  }

  appendUnit(unit: number, left: number, right: number): void {
    if (this.edgeCount === this.edges.length) this.growBuffer();
    this.units.push(unit);
    this.edges[this.edgeCount++] = left;
    this.edges[this.edgeCount++] = right;
  }

  appendText(text: string, left: number, right: number): void {
    for (let offset = 0; offset < text.length; offset++) this.appendUnit(text.charCodeAt(offset), left, right);
  }

  removeLastUnit(): number {
    this.edgeCount -= 2;
    return this.units.pop()!;
  }

  /** Returns the current line and starts the next. */
  takeLine(): LineText {
    const { units, edgeCount } = this;
    this.units = [];
    const text =
      units.length <= MAX_ARGUMENT_COUNT
        ? String.fromCharCode(...units)
        : units.map((unit) => String.fromCharCode(unit)).join('');
    return { text, edges: this.edges.subarray(edgeCount - 2 * units.length, edgeCount) };
  }

  private growBuffer(): void {
    const { edges } = this;
    this.edges = new Float32Array(2 * edges.length + 2);
    this.edges.set(edges);
  }
}

export interface LineText {
  /** Normalised, in logical order. */
  text: string;
  /** The left and right x of each UTF-16 unit of `text`. */
  edges: Float32Array;
}

const MAX_ARGUMENT_COUNT = 8192;
const DOT_LEADER = /(?:[.·…] ?){5,}/;

/** Returns the units of a line at `indexes`, in that order. */
export function selectUnits({ text, edges }: LineText, indexes: number[]): LineText {
  return {
    text: indexes.map((index) => text[index]).join(''),
    edges: Float32Array.from(indexes.flatMap((index) => [edges[2 * index]!, edges[2 * index + 1]!])),
  };
}

/** Turns the row of dots in a contents entry into one ellipsis, which would otherwise be dozens of words. */
export function collapseDotLeader(line: LineText): LineText {
  const { text, edges } = line;
  const match = DOT_LEADER.exec(text);
  if (!match) return line;
  const start = text.slice(0, match.index).trimEnd().length;
  const end = match.index + match[0].length;
  const [left, right] = [edges[2 * match.index]!, edges[2 * end - 1]!];
  return {
    text: `${text.slice(0, start)} … ${text.slice(end)}`.trimEnd(),
    edges: Float32Array.from([
      ...edges.subarray(0, 2 * start),
      left,
      left,
      left,
      right,
      right,
      right,
      ...edges.subarray(2 * end),
    ]),
  };
}
