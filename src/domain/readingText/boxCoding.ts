import { BOX_SCALE, type Box } from './format';

const VALUES_PER_BOX = 5;

/** `| 0` keeps the arrays in V8's small integers, which serialise several times faster than doubles. */
const scaleCoordinate = (fraction: number): number => (Math.min(1, Math.max(0, fraction)) * BOX_SCALE + 0.5) | 0;

/**
 * Collects the boxes of a chunk. A box is five integers: its width, and the steps of its word index, left edge, top and
 * bottom from the box before it on its page. Along a line most steps are a digit or two, which halves the file.
 */
export class BoxEncoder {
  private readonly lastBoxes = new Map<number, LastBox>();
  private last: LastBox | undefined;

  addBox(page: number, wordIndex: number, box: Box): void {
    const last = this.last?.page === page ? this.last : this.selectPage(page);
    const left = scaleCoordinate(box.left);
    const top = scaleCoordinate(box.top);
    const right = scaleCoordinate(box.right);
    const bottom = scaleCoordinate(box.bottom);
    last.values.push(wordIndex - last.wordIndex, left - last.right, top - last.top, right - left, bottom - last.bottom);
    last.wordIndex = wordIndex;
    last.top = top;
    last.right = right;
    last.bottom = bottom;
  }

  /** The JSON of a `ChunkBoxes`. An object with integer keys would put JSON.stringify on its slow path. */
  serializeBoxes(): string {
    return `{${[...this.lastBoxes.values()].map(({ page, values }) => `"${page}":${JSON.stringify(values)}`).join()}}`;
  }

  private selectPage(page: number): LastBox {
    this.last = this.lastBoxes.get(page) ?? {
      page,
      values: [],
      wordIndex: 0,
      top: 0,
      right: 0,
      bottom: 0,
    };
    this.lastBoxes.set(page, this.last);
    return this.last;
  }
}

interface LastBox {
  page: number;
  values: number[];
  wordIndex: number;
  top: number;
  right: number;
  bottom: number;
}

/** Decodes one page's values of a chunk that starts at `firstWordIndex`. */
export function decodeBoxes(values: readonly number[], firstWordIndex: number): (Box & { wordIndex: number })[] {
  const boxes = [];
  let [wordIndex, top, right, bottom] = [firstWordIndex, 0, 0, 0];
  for (let index = 0; index < values.length; index += VALUES_PER_BOX) {
    const left = right + values[index + 1]!;
    wordIndex += values[index]!;
    top += values[index + 2]!;
    right = left + values[index + 3]!;
    bottom += values[index + 4]!;
    boxes.push({
      wordIndex,
      left: left / BOX_SCALE,
      top: top / BOX_SCALE,
      right: right / BOX_SCALE,
      bottom: bottom / BOX_SCALE,
    });
  }
  return boxes;
}
