import { createSentences } from '../../../test/pdf/layOutText';
import { createTestText } from '../../../test/readingTexts';
import { FlashPlayer } from './FlashPlayer';

const createProse = (wordCount: number) =>
  createSentences(wordCount).join(' ').split(' ').slice(0, wordCount).join(' ');

async function openPlayer(blocks, { wordsPerMinute = 600, wordsPerFlash = 1, wordIndex = 0 } = {}) {
  const text = await createTestText(blocks);
  const observed = { status: 'paused', statusTime: 0, shown: [] };
  const player = new FlashPlayer({
    text,
    flowOptions: { skipCitations: false },
    wordsPerFlash,
    getWordsPerMinute: () => wordsPerMinute,
    getTime: () => performance.now(),
    onStatus: (status) => Object.assign(observed, { status, statusTime: performance.now() }),
    onPosition: ({ flash, wordIndex: index }) => {
      if (observed.shown.at(-1)?.text !== flash.text || observed.shown.at(-1).wordIndex !== index) {
        observed.shown.push({ text: flash.text, wordIndex: index, time: performance.now() });
      }
    },
    onWordsPassed: () => undefined,
  });
  player.seek(wordIndex);
  await jest.advanceTimersByTimeAsync(0);
  return { player, observed, text };
}

function delayTimers(getLatenessMs: () => number) {
  const setTimeoutOnTime = globalThis.setTimeout;
  globalThis.setTimeout = (callback, delayMs) => setTimeoutOnTime(callback, delayMs + getLatenessMs());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [600, 1, 8],
  [100, 2, 8],
  [1000, 1, 16],
  [1000, 3, 16],
])('delivers %i WPM at %i a flash with every timer %i ms late', async (wordsPerMinute, wordsPerFlash, latenessMs) => {
  const { player, observed } = await openPlayer([createProse(600)], { wordsPerMinute, wordsPerFlash });
  delayTimers(() => latenessMs);
  const startTime = performance.now();
  player.play();
  await jest.runAllTimersAsync();
  expect(observed.status).toBe('finished');
  expect(Math.abs((observed.statusTime - startTime) / ((600 * 60_000) / wordsPerMinute) - 1)).toBeLessThan(0.005);
});

it('neither skips nor rushes words after a stall', async () => {
  const { player, observed } = await openPlayer([createProse(40)]);
  let timerCount = 0;
  delayTimers(() => (++timerCount === 5 ? 3000 : 0));
  player.play();
  await jest.runAllTimersAsync();
  expect(observed.shown.map(({ wordIndex }) => wordIndex)).toEqual([...Array(40).keys()]);
  expect(
    Math.min(...observed.shown.slice(1).map(({ time }, index) => time - observed.shown[index].time)),
  ).toBeGreaterThan(75);
});

it('leaves out captions and running headers', async () => {
  const { player, observed } = await openPlayer([
    'One.',
    { kind: 'caption', text: 'Figure 1' },
    { kind: 'runningHeader', text: '7' },
    'Two.',
  ]);
  player.play();
  await jest.runAllTimersAsync();
  expect(observed.shown.map(({ text }) => text)).toEqual(['One.', 'Two.']);
});

it('plays every word across a chunk boundary', async () => {
  const { player, observed } = await openPlayer(Array(4).fill(createProse(500)), { wordIndex: 1497 });
  player.play();
  await jest.advanceTimersByTimeAsync(1000);
  expect(observed.shown.slice(0, 6).map(({ wordIndex }) => wordIndex)).toEqual([1497, 1498, 1499, 1500, 1501, 1502]);
});

it('adds up two quick jumps back across a chunk boundary', async () => {
  const { player, observed } = await openPlayer(Array(4).fill(createProse(500)), { wordIndex: 1505, wordsPerFlash: 3 });
  player.jumpBack(10);
  player.jumpBack(10);
  await jest.advanceTimersByTimeAsync(0);
  expect(observed.shown.at(-1).wordIndex).toBe(1485);
});

it('stops a jump back at the first word', async () => {
  const { player, observed } = await openPlayer([createProse(40)], { wordIndex: 4 });
  player.jumpBack(10);
  await jest.advanceTimersByTimeAsync(0);
  expect(observed.shown.at(-1).wordIndex).toBe(0);
});

it('keeps the word when the words per flash change', async () => {
  const { player, observed } = await openPlayer(['one two three four five six'], { wordIndex: 4 });
  player.setWordsPerFlash(3);
  await jest.advanceTimersByTimeAsync(0);
  expect(observed.shown.at(-1)).toMatchObject({ text: 'four five six', wordIndex: 4 });
});

it('reads one chunk to open a long text in its middle', async () => {
  const { text } = await openPlayer(Array(30).fill(createProse(500)), { wordIndex: 7700 });
  expect(text.readFileNames).toEqual(['manifest.json', '5.json']);
});

it('fails at the last word shown when the next chunk cannot be read', async () => {
  const { player, observed, text } = await openPlayer(Array(4).fill(createProse(500)), { wordIndex: 1350 });
  jest.spyOn(text, 'loadChunk').mockRejectedValue(new Error('unreadable'));
  player.play();
  await jest.runAllTimersAsync();
  expect([observed.status, observed.shown.at(-1).wordIndex]).toEqual(['failed', 1499]);
});
