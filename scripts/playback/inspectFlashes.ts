// Prints the speed reader's schedule for a UTF-8 text file, in which a blank line ends a paragraph.
import { readFile } from 'node:fs/promises';
import { splitAtFocus } from '../../src/domain/playback/fixation';
import { createFlashSequence } from '../../src/domain/playback/FlashPlayer';
import { computeDurationMs } from '../../src/domain/playback/pacing';
import { buildReadingText } from '../../src/domain/readingText/builder';
import type { FlowSentence } from '../../src/domain/readingText/flow';
import { WPM_RANGE } from '../../src/domain/settings';
import { openReadingText } from '../pdf/extractPdf';

const USAGE = 'usage: npm run -s inspect:flashes -- TEXT_FILE WPM WORDS_PER_FLASH';

interface ScheduledFlash {
  text: string;
  focusText: string;
  durationMs: number;
  sentenceIndex: number;
}

function parseInteger(name: string, argument: string, minimum: number, maximum: number): number {
  const value = Number(argument);
  if (Number.isInteger(value) && value >= minimum && value <= maximum) return value;
  throw new Error(`${name} must be an integer from ${minimum} to ${maximum}, not "${argument}"\n${USAGE}`);
}

async function readUtf8File(path: string): Promise<string> {
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`TEXT_FILE ${path} is not valid UTF-8`);
  }
}

async function computeSchedule(
  content: string,
  wordsPerMinute: number,
  wordsPerFlash: number,
): Promise<ScheduledFlash[]> {
  const paragraphs = content
    .split(/(?:\r\n|\r(?!\n)|\n)\s*[\r\n]/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  const blocks = paragraphs.filter(Boolean).map((text) => ({ kind: 'paragraph' as const, text }));
  if (blocks.length === 0) return [];
  const text = await openReadingText(buildReadingText(blocks).files);
  const flashes = createFlashSequence(text, { skipCitations: false }, wordsPerFlash);
  const schedule: ScheduledFlash[] = [];
  let sentence: FlowSentence | null = null;
  let sentenceIndex = -1;
  for (let flash = await flashes.findItemFrom(0); flash; flash = await flashes.findItemFrom(flash.lastWordIndex + 1)) {
    if (flash.sentence !== sentence) sentenceIndex += 1;
    sentence = flash.sentence;
    const durationMs = Number(computeDurationMs(flash.timeShare, wordsPerMinute).toFixed(3));
    schedule.push({ text: flash.text, focusText: splitAtFocus(flash.text).focus, durationMs, sentenceIndex });
  }
  return schedule;
}

async function inspectFlashes([path, wpmArgument, countArgument, ...extraArguments]: string[]): Promise<void> {
  if (!path || wpmArgument === undefined || countArgument === undefined || extraArguments.length > 0)
    throw new Error(USAGE);
  const wordsPerMinute = parseInteger('WPM', wpmArgument, WPM_RANGE.minimum, WPM_RANGE.maximum);
  const wordsPerFlash = parseInteger('WORDS_PER_FLASH', countArgument, 1, 3);
  const schedule = await computeSchedule(await readUtf8File(path), wordsPerMinute, wordsPerFlash);
  console.log(schedule.length === 0 ? '[]' : `[\n${schedule.map((flash) => JSON.stringify(flash)).join(',\n')}\n]`);
}

inspectFlashes(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
