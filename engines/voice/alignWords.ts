export interface SpokenPhone {
  name: string;
  startSeconds: number;
}

/** A phone that a word has when it is spoken alone. */
export interface ExpectedPhone {
  name: string;
  wordIndex: number;
}

/** A word with no sound starts this long before the next one, so that start times strictly increase. */
const SILENT_WORD_SECONDS = 0.001;

/** The edit distance between every pair of suffixes, by expected index and then spoken index. */
function computeSuffixDistances(expected: ExpectedPhone[], spoken: SpokenPhone[]): Uint16Array[] {
  const rows = Array.from({ length: expected.length + 1 }, () => new Uint16Array(spoken.length + 1));
  for (let row = expected.length; row >= 0; row--) {
    const current = rows[row]!;
    const next = rows[row + 1];
    for (let column = spoken.length; column >= 0; column--) {
      if (!next || column === spoken.length) {
        current[column] = expected.length - row + (spoken.length - column);
      } else {
        const substitutionCost = expected[row]!.name === spoken[column]!.name ? 0 : 1;
        current[column] = Math.min(next[column + 1]! + substitutionCost, next[column]! + 1, current[column + 1]! + 1);
      }
    }
  }
  return rows;
}

/**
 * Returns the start time of each of `wordCount` words. Flite reports the times of phones but not the word that each
 * belongs to, and it pronounces a word by its context ("Dr.", "read", "$5 million"). Counting phones would therefore
 * drift, so the spoken phones are aligned with the expected ones by edit distance.
 */
export function alignWords(
  expected: ExpectedPhone[],
  spoken: SpokenPhone[],
  wordCount: number,
  durationSeconds: number,
): number[] {
  const distances = computeSuffixDistances(expected, spoken);
  const alignedStarts = new Array<number | undefined>(wordCount);
  for (let row = 0, column = 0; row < expected.length && column < spoken.length;) {
    const { name, wordIndex } = expected[row]!;
    const distance = distances[row]![column]!;
    if (distance === distances[row + 1]![column + 1]! + (name === spoken[column]!.name ? 0 : 1)) {
      alignedStarts[wordIndex] ??= spoken[column]!.startSeconds;
      row++;
      column++;
    } else if (distance === distances[row + 1]![column]! + 1) {
      row++;
    } else {
      column++;
    }
  }

  const starts = new Array<number>(wordCount);
  let nextStart = durationSeconds;
  for (let wordIndex = wordCount - 1; wordIndex >= 0; wordIndex--) {
    const latestStart = nextStart - Math.min(SILENT_WORD_SECONDS, nextStart / (wordIndex + 2));
    nextStart = starts[wordIndex] = Math.min(alignedStarts[wordIndex] ?? Infinity, latestStart);
  }
  return starts;
}
