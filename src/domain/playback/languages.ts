import { getFlowSentences, joinFlowWords } from '../readingText/flow';
import type { ReadingText } from '../readingText/ReadingText';

const SAMPLE_LENGTH = 2000;
/** Trigrams say too little about a shorter sample to tell apart the languages of one script. */
const MIN_SAMPLE_LENGTH = 60;
/** The least score, relative to the best, at which the device's language wins. */
const CLOSE_SCORE = 0.97;

/** Each entry is the ISO 639-1 code, franc's ISO 639-3 code and the English name. Hermes has no `Intl.DisplayNames`. */
const LANGUAGES = (
  'am amh Amharic,ar arb Arabic,bg bul Bulgarian,bn ben Bengali,cs ces Czech,de deu German,el ell Greek,' +
  'en eng English,es spa Spanish,fa pes Persian,fr fra French,gu guj Gujarati,he heb Hebrew,hi hin Hindi,' +
  'hr hrv Croatian,hu hun Hungarian,id ind Indonesian,it ita Italian,ja jpn Japanese,kn kan Kannada,ko kor Korean,' +
  'ml mal Malayalam,mr mar Marathi,ms zlm Malay,my mya Burmese,ne npi Nepali,nl nld Dutch,pa pan Punjabi,' +
  'pl pol Polish,pt por Portuguese,ro ron Romanian,ru rus Russian,si sin Sinhala,sr srp Serbian,sv swe Swedish,' +
  'sw swh Swahili,ta tam Tamil,te tel Telugu,th tha Thai,tl tgl Filipino,tr tur Turkish,uk ukr Ukrainian,' +
  'ur urd Urdu,vi vie Vietnamese,zh cmn Chinese,ca cat Catalan,da dan Danish,fi fin Finnish,nb nob Norwegian,' +
  'sk slk Slovak,sl slv Slovenian'
)
  .split(',')
  .map((entry) => entry.split(' ') as [code: string, francCode: string, name: string]);

export function getLanguageName(code: string): string {
  return LANGUAGES.find((language) => language[0] === code)?.[2] ?? code.toUpperCase();
}

/** The ISO 639-1 code of the sample's language. A close call goes to `deviceLanguage`. */
export function detectLanguage(sample: string, deviceLanguage: string): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- franc builds its tables when loaded, which would delay every start
  const { francAll } = require('franc') as typeof import('franc');
  const codes = new Map(LANGUAGES.map(([code, francCode]) => [francCode, code]));
  const scores = francAll(sample, { only: [...codes.keys()], minLength: 1 });
  const deviceScore = scores.find(([francCode]) => codes.get(francCode) === deviceLanguage)?.[1];
  if (deviceScore !== undefined && (deviceScore >= CLOSE_SCORE || sample.length < MIN_SAMPLE_LENGTH))
    return deviceLanguage;
  return codes.get(scores[0]![0]) ?? deviceLanguage;
}

/** Samples the middle of the text, away from its front matter and references. */
export async function detectTextLanguage(text: ReadingText, deviceLanguage: string): Promise<string> {
  const chunk = await text.loadChunkAtWord(Math.floor(text.wordCount / 2));
  const prose = getFlowSentences(chunk, { skipCitations: true }).filter(({ blockKind }) => blockKind !== 'code');
  const sample = prose.map(({ words }) => joinFlowWords(words)).join(' ') || chunk.text;
  const start = Math.max(0, (sample.length - SAMPLE_LENGTH) >> 1);
  return detectLanguage(sample.slice(start, start + SAMPLE_LENGTH), deviceLanguage);
}
