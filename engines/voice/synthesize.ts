import { splitWords } from '../../src/domain/readingText/words';
import { MAX_SYNTHESIS_LENGTH, type SpeechTimings } from '../../src/domain/voiceEngine';
import { alignWords, type ExpectedPhone, type SpokenPhone } from './alignWords';
import { runFlite } from './runFlite';
import { isSpokenToken, spellWord } from './spellWord';

const PAUSE_PHONE = 'pau';

export interface Speech extends SpeechTimings {
  /** A WAV file. */
  audio: Uint8Array;
}

/** Parses the output of `-psdur`: `name:endSeconds` for each phone, pauses included. */
function parseSpokenPhones(line: string): { phones: SpokenPhone[]; durationSeconds: number } {
  const phones: SpokenPhone[] = [];
  let startSeconds = 0;
  for (const [, name, endSeconds] of line.matchAll(/(\S+):([\d.]+)/g)) {
    if (name !== PAUSE_PHONE) phones.push({ name: name!, startSeconds });
    startSeconds = Number(endSeconds);
  }
  return { phones, durationSeconds: startSeconds };
}

/** Pronounces every token as a paragraph of its own, in Flite's fastest built-in voice, which has the same lexicon. */
async function findExpectedPhones(program: WebAssembly.Module, spellings: string[][]): Promise<ExpectedPhone[]> {
  const tokens = spellings.flatMap((spelling, wordIndex) =>
    spelling.filter(isSpokenToken).map((text) => ({ text, wordIndex })),
  );
  if (tokens.length === 0) return [];
  const { outputLines } = await runFlite(program, ['-voice', 'kal', '-ps', '-f', 'tokens.txt', '-o', 'none'], {
    'tokens.txt': new TextEncoder().encode(`${tokens.map((token) => token.text).join('\n\n')}\n`),
  });
  if (outputLines.length !== tokens.length) {
    throw new Error(`flite pronounced ${outputLines.length} tokens, expected ${tokens.length}`);
  }
  return tokens.flatMap(({ wordIndex }, tokenIndex) =>
    outputLines[tokenIndex]!.split(' ')
      .filter((name) => name !== '' && name !== PAUSE_PHONE)
      .map((name) => ({ name, wordIndex })),
  );
}

/** Speaks `text` in `voice`, a Flite voice file, and times each of its words. */
export async function synthesizeSpeech(program: WebAssembly.Module, voice: Uint8Array, text: string): Promise<Speech> {
  if (text.length > MAX_SYNTHESIS_LENGTH) {
    throw new Error(`text has ${text.length} characters, above the limit of ${MAX_SYNTHESIS_LENGTH}`);
  }
  const words = splitWords(text);
  const spellings = words.map(({ start, end }) => spellWord(text.slice(start, end)));
  const result = await runFlite(
    program,
    ['-voice', './voice.flitevox', '-psdur', '-t', spellings.flat().join(' '), '-o', 'speech.wav'],
    { 'voice.flitevox': voice },
  );
  const { phones, durationSeconds } = parseSpokenPhones(result.outputLines.join(' '));
  const starts = alignWords(await findExpectedPhones(program, spellings), phones, words.length, durationSeconds);
  return {
    audio: result.readFile('speech.wav'),
    durationSeconds,
    words: words.map(({ start }, wordIndex) => ({ offset: start, startSeconds: starts[wordIndex]! })),
  };
}
