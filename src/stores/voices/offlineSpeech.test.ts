import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';
import { installTestServices } from '../../../test/testServices';
import { createVoice, setPremium, storeReadyVoice } from '../../../test/voices/sampleVoices';
import { useToastStore } from '../toasts';
import { withOfflineVoices } from './offlineSpeech';
import { synthesizeClip } from './synthesizer';

jest.mock('./synthesizer');

const SELECTION = { voiceId: 'downloaded:clara', language: 'en' };
const createDeviceVoice = (language) => ({
  id: language,
  name: language,
  language,
  source: 'device',
  quality: 'standard',
  needsNetwork: false,
});
let files;
let device;
let playClip;
let stopClip;
let listener;
let speech;

beforeEach(async () => {
  jest.clearAllMocks();
  stopClip = jest.fn();
  playClip = jest.fn(() => stopClip);
  ({ files } = await installTestServices({ audio: { playClip } }));
  await setPremium(true);
  await storeReadyVoice(createVoice('clara'));
  setAppState('active');
  // Every clip lasts a minute, and its words start a second apart.
  synthesizeClip.mockImplementation(async (_voice, text) => {
    await files.writeFile(`clips/${text}`, '');
    const words = [...text.matchAll(/\S+/g)].map((match, index) => ({
      offset: match.index,
      startSeconds: index + 0.2,
    }));
    return { path: `clips/${text}`, durationSeconds: 60, words };
  });
  device = { listVoices: async () => ['en-US', 'fr-FR'].map(createDeviceVoice), speak: jest.fn(), stop: jest.fn() };
  listener = { onWord: jest.fn(), onDone: jest.fn(), onInterrupted: jest.fn(), onError: jest.fn() };
  speech = withOfflineVoices(device);
});

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange(state));
}

async function speakText(text, changes = {}) {
  speech.speak({ ...SELECTION, text, startOffset: 0, rate: 1, ...changes }, listener);
  await flushPromises();
}

/** Starts an endless document, whose texts are "0", "1" and so on. */
function startDocument(firstIndex = 0) {
  let index = firstIndex;
  speech.prepare(async () => String(index++), SELECTION);
  return speakText(String(firstIndex));
}

async function speakTexts(firstIndex, lastIndex) {
  for (let index = firstIndex; index <= lastIndex; index++) await speakText(String(index));
}

const listSynthesizedTexts = () => synthesizeClip.mock.calls.map(([, text]) => text);
const listDeviceTexts = () => device.speak.mock.calls.map(([{ text }]) => text);

describe('voices', () => {
  it("lists a downloaded voice after the device's", async () => {
    expect((await speech.listVoices()).map(({ id }) => id)).toEqual(['en-US', 'fr-FR', 'downloaded:clara']);
  });

  it('does not list it for a Standard user', async () => {
    await setPremium(false);
    expect(await speech.listVoices()).toHaveLength(2);
  });

  it('leaves a device voice to the device', async () => {
    await speakText('Hello', { voiceId: 'en-US' });
    expect([listDeviceTexts(), listSynthesizedTexts()]).toEqual([['Hello'], []]);
  });
});

describe('playback', () => {
  it('reports each word once, as its start time passes', async () => {
    await speakText('The tide is out');
    for (const seconds of [0.3, 0.9, 1.2, 1.5, 2.4, 3.3]) playClip.mock.lastCall[1].onProgress(seconds);
    expect(listener.onWord.mock.calls.flat()).toEqual([0, 4, 9, 12]);
  });

  it('resumes at a word and at the requested rate, without synthesising again', async () => {
    await speakText('The tide is out');
    await speakText('The tide is out', { startOffset: 9, rate: 1.5 });
    expect(playClip.mock.lastCall[0]).toMatchObject({ startSeconds: 2.2, rate: 1.5 });
    expect(synthesizeClip).toHaveBeenCalledTimes(1);
  });

  it('stops the clip', async () => {
    await speakText('Hello');
    speech.stop();
    expect(stopClip).toHaveBeenCalledTimes(1);
  });

  it('plays nothing when it is stopped during synthesis', async () => {
    const speaking = speakText('Hello');
    speech.stop();
    await speaking;
    expect(playClip).not.toHaveBeenCalled();
  });
});

describe('fallback to the device voice', () => {
  it('applies to a document in another language', async () => {
    await speakText('Bonjour', { language: 'fr' });
    expect(device.speak).toHaveBeenCalledWith(expect.objectContaining({ text: 'Bonjour', voiceId: 'fr-FR' }), listener);
  });

  it('applies once Premium has ended', async () => {
    await startDocument();
    await setPremium(false);
    await speakText('1');
    expect(listDeviceTexts()).toEqual(['1']);
  });

  it('applies in the background only after the buffer has run out', async () => {
    await startDocument();
    setAppState('background');
    await speakTexts(1, 32);
    expect(listDeviceTexts()).toEqual(['31', '32']);
  });

  it('applies when the screen locks while a clip is awaited', async () => {
    synthesizeClip.mockReturnValue(new Promise(() => undefined));
    await speakText('Hello');
    setAppState('background');
    await flushPromises();
    expect(listDeviceTexts()).toEqual(['Hello']);
  });

  it('applies when synthesis fails, and says so', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    synthesizeClip.mockRejectedValue(new Error('out of memory'));
    await speakText('Hello');
    expect(listDeviceTexts()).toEqual(['Hello']);
    expect(useToastStore.getState().toast.message).toContain('your phone’s voice took over');
  });
});

describe('buffer', () => {
  it('holds 30 minutes after the first text', async () => {
    await startDocument();
    expect(listSynthesizedTexts()).toEqual(Array.from({ length: 31 }, (_, index) => String(index)));
  });

  it('is refilled only when it falls to 25 minutes', async () => {
    await startDocument();
    await speakTexts(1, 5);
    expect(listSynthesizedTexts().at(-1)).toBe('30');
    await speakText('6');
    expect(listSynthesizedTexts().at(-1)).toBe('35');
  });

  it('keeps at most 35 minutes of files, and synthesises each text once', async () => {
    await startDocument();
    await speakTexts(1, 100);
    expect(files.contents.size).toBe(35);
    expect(new Set(listSynthesizedTexts()).size).toBe(synthesizeClip.mock.calls.length);
  });

  it('stays within that bound after a jump', async () => {
    await startDocument();
    await startDocument(500);
    expect(files.contents.size).toBe(35);
  });

  it('skips the texts that the device voice spoke in the background', async () => {
    await startDocument();
    setAppState('background');
    await speakTexts(1, 80);
    synthesizeClip.mockClear();
    setAppState('active');
    await speakText('81');
    expect(listSynthesizedTexts().slice(0, 3)).toEqual(['81', '82', '83']);
  });
});
