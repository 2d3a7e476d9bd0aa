import type { SpeechVoice } from './speech';

const QUALITY_RANKS: Record<SpeechVoice['quality'], number> = { enhanced: 0, standard: 1, basic: 2 };

/** Codes that voices report in place of a language's ISO 639-1 code. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', fil: 'tl', no: 'nb', cmn: 'zh', yue: 'zh' };

/** The ISO 639-1 code of a tag such as `en-GB`. */
export function getBaseLanguage(tag: string): string {
  const code = tag.toLowerCase().split(/[-_]/)[0]!;
  return LANGUAGE_ALIASES[code] ?? code;
}

export function getRegion(tag: string): string | null {
  return /[-_]([A-Z]{2})(?:$|[-_])/.exec(tag)?.[1] ?? null;
}

/** Orders voices best first. A network voice sends the text off the phone, so it comes last. */
export function sortVoices(voices: readonly SpeechVoice[], region: string | null): SpeechVoice[] {
  const computeRanks = (voice: SpeechVoice): number[] => [
    Number(voice.needsNetwork),
    Number(voice.source === 'downloaded'),
    Number(voice.quality === 'basic'),
    Number(getRegion(voice.language) !== region),
    QUALITY_RANKS[voice.quality],
  ];
  return voices
    .map((voice) => ({ voice, key: `${computeRanks(voice).join('')} ${voice.name}` }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ voice }) => voice);
}

/** The best voice for `language` that works offline, or null. `region` is the device's, such as `GB`. */
export function chooseDefaultVoice(
  voices: readonly SpeechVoice[],
  language: string,
  region: string | null,
): SpeechVoice | null {
  const candidates = voices.filter((voice) => !voice.needsNetwork && getBaseLanguage(voice.language) === language);
  return sortVoices(candidates, region)[0] ?? null;
}
