import fc from 'fast-check';
import { createTestText } from '../../../test/readingTexts';
import { FlowSequence } from './FlowSequence';
import { SpeechPlayer } from './SpeechPlayer';
import { createUtterances } from './utterances';

const createVoice = (id: string, source = 'device') => ({ id, name: id, language: 'en', source });
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** An engine that a test steps a word at a time. It keeps stopped listeners, as Android does. */
function createEngine() {
  const engine = {
    active: null,
    stopped: [],
    heardWords: [],
    requests: [],
    overlapCount: 0,
    prepare: jest.fn(),
    speak(request, listener) {
      if (engine.active) engine.overlapCount += 1;
      engine.requests.push(request);
      const words = [...request.text.matchAll(/\S+/g)].filter(({ index }) => index >= request.startOffset);
      engine.active = { listener, words, hasBoundaries: request.voiceId !== 'noBoundaries' };
    },
    stop() {
      if (engine.active) engine.stopped.push(engine.active.listener);
      engine.active = null;
    },
    speakWord() {
      if (!engine.active) return;
      const { listener, words, hasBoundaries } = engine.active;
      const word = words.shift();
      if (!word) {
        engine.active = null;
        return listener.onDone();
      }
      engine.heardWords.push(word[0]);
      if (hasBoundaries) listener.onWord(word.index);
    },
  };
  return engine;
}

async function openPlayer(blocks, { wordIndex = 0, voice = createVoice('first') } = {}) {
  const engine = createEngine();
  const observed = { status: 'paused', wordIndex: -1, passedCount: 0 };
  const utterances = new FlowSequence(await createTestText(blocks), { skipCitations: false }, createUtterances);
  const player = new SpeechPlayer(engine, utterances, {
    onStatus: (status) => (observed.status = status),
    onPosition: (word) => (observed.wordIndex = word.wordIndex),
    onWordsPassed: (wordCount) => (observed.passedCount += wordCount),
  });
  player.setOptions({ voice, language: 'en', rate: 1 });
  player.seek(wordIndex);
  await flushPromises();
  const playToEnd = async () => {
    if (observed.status !== 'finished') player.play();
    while (observed.status === 'playing') await (engine.active ? engine.speakWord() : flushPromises());
  };
  return { player, engine, observed, playToEnd };
}

beforeEach(() => jest.useFakeTimers());

it('takes "Dr. A. B. Cole paid 3.50. She left." as two sentences', async () => {
  const { engine, playToEnd } = await openPlayer(['Dr. A. B. Cole paid 3.50. She left.'], {
    voice: createVoice('noBoundaries'),
  });
  await playToEnd();
  expect(engine.requests.map(({ text, startOffset }) => text.slice(startOffset))).toEqual([
    'Dr. A. B. Cole paid 3.50.',
    'She left.',
  ]);
});

it('joins sentences once the voice has shown that it reports boundaries, but not across blocks', async () => {
  const { engine, playToEnd } = await openPlayer([{ kind: 'heading', text: 'Tides' }, 'It rose. It fell.', 'We left.']);
  await playToEnd();
  expect(engine.requests.map(({ text }) => text)).toEqual(['Tides', 'It rose. It fell.', 'We left.']);
});

it('cuts a very long sentence after a clause', async () => {
  const clause = `${'word '.repeat(79)}end,`;
  const { engine, playToEnd } = await openPlayer([`${clause} ${clause}`]);
  await playToEnd();
  expect(engine.requests.map(({ text }) => text)).toEqual([clause, clause]);
});

it('counts each word once', async () => {
  const { observed, playToEnd } = await openPlayer(['It rose. It fell.', 'We left.']);
  await playToEnd();
  expect(observed.passedCount).toBe(6);
});

it.each([
  ['the start of a sentence that is under way', 7, 3],
  ['the previous sentence from the start of one', 4, 0],
  ['the previous paragraph’s last sentence', 9, 3],
  ['the first word at the start of the text', 1, 0],
])('goes back to %s', async (_name, wordIndex, expected) => {
  const { player, observed } = await openPlayer(['The tide rose. The boat left the old harbour.', 'We slept.'], {
    wordIndex,
  });
  player.skipToPreviousSentence();
  await flushPromises();
  expect(observed.wordIndex).toBe(expected);
});

it('adds up two quick skips forward', async () => {
  const { player, observed } = await openPlayer(['It rose. It fell. We left.']);
  player.skipToNextSentence();
  player.skipToNextSentence();
  await flushPromises();
  expect(observed.wordIndex).toBe(4);
});

it('offers a downloaded voice exactly the texts that it will speak', async () => {
  const { engine, playToEnd } = await openPlayer(['It rose. It fell.', 'We left.'], {
    wordIndex: 1,
    voice: createVoice('slt', 'downloaded'),
  });
  await playToEnd();
  const [readNextText] = engine.prepare.mock.lastCall;
  const offered = [await readNextText(), await readNextText(), await readNextText()];
  expect(offered).toEqual([...engine.requests.map(({ text }) => text), null]);
});

it('skips no word and overlaps no utterances under random commands', async () => {
  const WORD_COUNT = 120;
  const words = Array.from({ length: WORD_COUNT }, (_, index) => `W${index}${index % 7 === 6 ? '.' : ''}`);
  const blocks = [0, 10, 90].map((start, index, starts) => words.slice(start, starts[index + 1]).join(' '));
  const command = fc.record({
    name: fc.constantFrom('speak', 'speak', 'speak', 'play', 'play', 'pause', 'seek', 'rate', 'voice', 'staleDone'),
    value: fc.nat(WORD_COUNT - 1),
    isFlushed: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(command, { minLength: 20, maxLength: 60 }), async (commands) => {
      const { player, engine, observed, playToEnd } = await openPlayer(blocks);
      let options = { voice: createVoice('first'), language: 'en', rate: 1 };
      let firstUnheardIndex = 0;
      const checkHeardWords = () => {
        for (const word of engine.heardWords.splice(0)) {
          const wordIndex = parseInt(word.slice(1), 10);
          expect(wordIndex).toBeLessThanOrEqual(firstUnheardIndex);
          firstUnheardIndex = wordIndex + 1;
        }
      };
      const changeOptions = (change) => {
        player.setOptions((options = { ...options, ...change }));
        if (observed.status === 'playing') player.play();
      };
      const actions = {
        speak: (value) => Array.from({ length: 1 + (value % 9) }, engine.speakWord),
        play: () => player.play(),
        pause: () => player.pause(),
        seek: (value) => player.seek((firstUnheardIndex = value)),
        rate: (value) => changeOptions({ rate: 0.5 + (value % 7) / 4 }),
        voice: (value) => changeOptions({ voice: createVoice(['first', 'second', 'noBoundaries'][value % 3]) }),
        staleDone: () => engine.stopped.pop()?.onDone(),
      };
      for (const { name, value, isFlushed } of commands) {
        actions[name](value);
        if (isFlushed) await flushPromises();
        checkHeardWords();
        if (observed.status !== 'playing') expect(engine.active).toBeNull();
      }
      await flushPromises();
      await playToEnd();
      checkHeardWords();
      expect([firstUnheardIndex, engine.overlapCount]).toEqual([WORD_COUNT, 0]);
    }),
    { seed: 5, numRuns: 60 },
  );
});
