/** Collects the UTF-16 units of one line after another, and the left and right x of each, in buffers that a page shares. */
export class LineTextWriter {
  private units: Uint16Array;
  private edges: Float32Array;
  private start = 0;
  private end = 0;

  constructor(capacity: number) {
    this.units = new Uint16Array(capacity);
    this.edges = new Float32Array(2 * capacity);
  }

  get length(): number {
    return this.end - this.start;
  }

  appendUnit(unit: number, left: number, right: number): void {
    if (this.end === this.units.length) this.growBuffers();
    this.units[this.end] = unit;
    this.edges[2 * this.end] = left;
    this.edges[2 * this.end++ + 1] = right;
  }

  appendText(text: string, left: number, right: number): void {
    for (let offset = 0; offset < text.length; offset++) this.appendUnit(text.charCodeAt(offset), left, right);
  }

  removeLastUnit(): number {
    return this.units[--this.end]!;
  }

  /** Returns the current line and starts the next. */
  takeLine(): LineText {
    const { start, end } = this;
    this.start = end;
    let text = '';
    for (let offset = start; offset < end; offset += MAX_ARGUMENT_COUNT) {
      const units = this.units.subarray(offset, Math.min(end, offset + MAX_ARGUMENT_COUNT));
      text += Reflect.apply(String.fromCharCode, null, units) as string;
    }
    return { text, edges: this.edges.subarray(2 * start, 2 * end) };
  }

  private growBuffers(): void {
    const { units, edges } = this;
    this.units = new Uint16Array(2 * units.length + 1);
    this.edges = new Float32Array(2 * this.units.length);
    this.units.set(units);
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
const DOT_LEADER = / ?(?:[.·…] ?){5,}/;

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
  const end = match.index + match[0].length;
  const [left, right] = [edges[2 * match.index]!, edges[2 * end - 1]!];
  return {
    text: `${text.slice(0, match.index)} … ${text.slice(end)}`.trimEnd(),
    edges: Float32Array.from([
      ...edges.subarray(0, 2 * match.index),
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
