import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { splitWords } from '../../src/domain/readingText/words';
import { VOICE_ENGINES } from '../../src/domain/voices';
import { createVoiceFile, measureLoudness, readFliteProgram } from '../../test/voices/flite';
import { synthesizeSpeech } from './synthesize';

let program;
let voice;

beforeAll(async () => {
  program = await WebAssembly.compile(readFliteProgram());
  voice = await createVoiceFile(program);
});

it('pins the size and hash of the installed engine', () => {
  const bytes = readFliteProgram();
  expect(VOICE_ENGINES.flite).toEqual({
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
});

it('gives each word its offset in the original text', async () => {
  const { words } = await synthesizeSpeech(program, voice, '“Café” costs £5—naïve, no?');
  expect(words.map(({ offset }) => offset)).toEqual([0, 7, 13, 16, 23]);
});

it('reports the duration of its audio', async () => {
  const { audio, durationSeconds } = await synthesizeSpeech(program, voice, 'The tide is out.');
  expect((audio.length - 44) / 32_000).toBeCloseTo(durationSeconds, 1);
});

it('starts a word where the sound resumes, after words that are read by their context', async () => {
  const { audio, words } = await synthesizeSpeech(
    program,
    voice,
    'In 1854 Dr. Lee paid Henry VIII $5 million for it. Always',
  );
  const { startSeconds } = words.at(-1);
  expect(measureLoudness(audio, startSeconds - 0.08, startSeconds - 0.02)).toBeLessThan(0.02);
  expect(measureLoudness(audio, startSeconds + 0.04, startSeconds + 0.12)).toBeGreaterThan(0.05);
});

it('speaks text that looks like a command-line option', async () => {
  const { durationSeconds } = await synthesizeSpeech(program, voice, '--version');
  expect(durationSeconds).toBeGreaterThan(0.5);
});

it('times every word of any text in increasing order, within the audio', async () => {
  const characters = fc.constantFrom(...'aeSt19   \n.,"\'()[]-—$£€°•é北😀\u00AD\u0000');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: characters, maxLength: 14, size: 'max' }), async (text) => {
      const { words, durationSeconds } = await synthesizeSpeech(program, voice, text);
      const times = [...words.map(({ startSeconds }) => startSeconds), durationSeconds];
      expect(words).toHaveLength(splitWords(text).length);
      expect(times.every((time, index) => time > (times[index - 1] ?? 0))).toBe(true);
    }),
    { seed: 10, numRuns: 25 },
  );
});

it('refuses a file that is not a voice', async () => {
  await expect(synthesizeSpeech(program, new Uint8Array(100), 'Hello')).rejects.toThrow(
    'does not have expected header',
  );
});

it('refuses a text above the limit', async () => {
  await expect(synthesizeSpeech(program, voice, 'a'.repeat(1001))).rejects.toThrow('above the limit of 1000');
});
