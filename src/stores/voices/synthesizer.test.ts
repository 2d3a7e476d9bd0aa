import { installTestServices } from '../../../test/testServices';
import { createVoice } from '../../../test/voices/sampleVoices';
import { VOICE_ENGINES } from '../../domain/voices';
import { EngineStoppedError, connectEngine } from '../engineConnections';
import { getEnginePath, getVoicePath } from './storedVoices';
import { closeSynthesizer, synthesizeClip } from './synthesizer';

jest.mock('../engineConnections', () => ({ EngineStoppedError: class extends Error {}, connectEngine: jest.fn() }));

const AUDIO = Buffer.from(Array.from({ length: 500_000 }, (_, index) => index % 251));
const clara = createVoice('clara');
const miles = createVoice('miles');
const synthesize = jest.fn();
const close = jest.fn();
let files;
let methods;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.replaceProperty(VOICE_ENGINES, 'flite', { ...VOICE_ENGINES.flite, sizeBytes: 6 });
  ({ files } = await installTestServices());
  for (const path of [getEnginePath('flite'), getVoicePath(clara), getVoicePath(miles)])
    await files.writeFile(path, 'binary');
  methods = [];
  synthesize.mockReturnValue({ byteCount: AUDIO.length, durationSeconds: 1, words: [] });
  connectEngine.mockResolvedValue({
    close,
    async request(method, parameters) {
      methods.push(method);
      if (method === 'readAudio')
        return AUDIO.toString('base64', parameters.offset, parameters.offset + parameters.length);
      return method === 'synthesize' ? synthesize() : null;
    },
  });
});

afterEach(() => {
  closeSynthesizer();
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('writes audio that crosses in several parts', async () => {
  const { path } = await synthesizeClip(clara, 'Hello');
  expect(files.contents.get(path).equals(AUDIO)).toBe(true);
});

it('loads the engine once, and a voice when it changes', async () => {
  await Promise.all([clara, clara, miles].map((voice) => synthesizeClip(voice, 'Hello')));
  expect(methods.filter((method) => method.startsWith('load'))).toEqual(['loadEngine', 'loadVoice', 'loadVoice']);
});

it('starts the engine again after the system ends it', async () => {
  synthesize.mockRejectedValueOnce(new EngineStoppedError());
  await expect(synthesizeClip(clara, 'Hello')).resolves.toMatchObject({ durationSeconds: 1 });
  expect(connectEngine).toHaveBeenCalledTimes(2);
});

it('gives up when the engine is ended twice', async () => {
  synthesize.mockRejectedValue(new EngineStoppedError());
  await expect(synthesizeClip(clara, 'Hello')).rejects.toBeInstanceOf(EngineStoppedError);
});

it('unmounts the engine when it has no work', async () => {
  await synthesizeClip(clara, 'Hello');
  jest.advanceTimersByTime(20_000);
  expect(close).toHaveBeenCalledTimes(1);
});
