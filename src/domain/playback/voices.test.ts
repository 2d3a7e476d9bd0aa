import { detectLanguage } from './languages';
import { chooseDefaultVoice } from './voices';

const createVoice = (id: string, language: string, fields = {}) => ({
  id,
  name: id,
  language,
  source: 'device',
  quality: 'standard',
  needsNetwork: false,
  ...fields,
});

describe('the default voice', () => {
  it.each([
    ['has the document’s language', [createVoice('a', 'en-GB'), createVoice('b', 'fr-FR')], 'fr', 'b'],
    ['has the device’s region', [createVoice('a', 'en-AU'), createVoice('b', 'en-GB')], 'en', 'b'],
    ['is enhanced', [createVoice('a', 'en-GB'), createVoice('b', 'en-GB', { quality: 'enhanced' })], 'en', 'b'],
    ['matches Android’s code for Hebrew', [createVoice('a', 'iw-IL')], 'he', 'a'],
    ['never needs the network', [createVoice('a', 'en-GB', { needsNetwork: true })], 'en', undefined],
  ])('%s', (_name, voices, language, expected) => {
    expect(chooseDefaultVoice(voices, language, 'GB')?.id).toBe(expected);
  });
});

describe('the language', () => {
  it.each([
    ['The boat left the harbour before dawn, and the crew watched the marsh fade behind them.', 'de', 'en'],
    [
      'Le bateau a quitté le port avant l’aube, et les marins ont regardé le marais disparaître derrière eux.',
      'en',
      'fr',
    ],
    [
      'Das Boot verließ den Hafen vor der Dämmerung, und die Mannschaft sah das Ufer hinter sich verschwinden.',
      'en',
      'de',
    ],
    [
      'El barco salió del puerto antes del amanecer y la tripulación vio cómo la costa se perdía a lo lejos.',
      'en',
      'es',
    ],
    ['我有三本书。', 'en', 'zh'],
    ['Tide tables', 'en', 'en'],
    ['1984', 'en', 'en'],
  ])('of "%s" on a device in %s is %s', (sample, deviceLanguage, expected) => {
    expect(detectLanguage(sample, deviceLanguage)).toBe(expected);
  });
});
