import nativeModule from 'expo-speech/build/ExponentSpeech';
import { AppState, Platform } from 'react-native';
import { createTestText } from '../../../test/readingTexts';
import { FlowSequence } from '../../domain/playback/FlowSequence';
import { SpeechPlayer } from '../../domain/playback/SpeechPlayer';
import { createUtterances } from '../../domain/playback/utterances';
import { chooseDefaultVoice } from '../../domain/playback/voices';
import { createDeviceSpeech } from './speech';

jest.mock('expo-speech/build/ExponentSpeech', () => ({
  __esModule: true,
  default: new (jest.requireActual('../../../test/scriptedSpeechModule').ScriptedSpeechModule)(),
}));

const isAndroid = Platform.OS === 'android';
const flushEvents = () => jest.advanceTimersByTimeAsync(0);
const getSpokenTexts = () => nativeModule.spoken.map(({ text }) => text);

function speak(request) {
  const listener = { onWord: jest.fn(), onDone: jest.fn(), onInterrupted: jest.fn(), onError: jest.fn() };
  const speech = createDeviceSpeech();
  speech.speak({ text: 'one two three', startOffset: 0, voiceId: null, language: 'en', rate: 1, ...request }, listener);
  return { speech, listener };
}

async function startPlayer(paragraph: string) {
  const speech = createDeviceSpeech();
  const observed = { status: 'paused', word: null, isWordExact: null };
  const utterances = new FlowSequence(await createTestText([paragraph]), { skipCitations: false }, createUtterances);
  const player = new SpeechPlayer(speech, utterances, {
    onStatus: (status) => Object.assign(observed, { status }),
    onPosition: (word, isWordExact) => Object.assign(observed, { word, isWordExact }),
    onWordsPassed: () => undefined,
  });
  player.setOptions({ voice: (await speech.listVoices())[1], language: 'en', rate: 1 });
  player.seek(0);
  player.play();
  await flushEvents();
  return { player, observed };
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule.reset();
});

it('resumes "one two three" at "three", marked at offset 8', async () => {
  const { player, observed } = await startPlayer('one two three');
  nativeModule.reachWord('three');
  player.pause();
  await flushEvents();
  player.play();
  await flushEvents();
  nativeModule.reachWord('three');
  expect(getSpokenTexts()).toEqual(['one two three', 'three']);
  expect(observed.word).toMatchObject({ wordIndex: 2, offset: 8 });
});

it('adds the start offset to boundaries', () => {
  const { listener } = speak({ startOffset: 4 });
  nativeModule.reachWord('three');
  expect(listener.onWord).toHaveBeenCalledWith(8);
});

it('ignores a completion that is reported after a stop', async () => {
  nativeModule.reportsCompletionAfterStop = true;
  const { speech, listener } = speak({});
  speech.stop();
  await flushEvents();
  expect(listener.onDone).not.toHaveBeenCalled();
});

it('replaces the current utterance instead of queueing behind it', () => {
  const { speech, listener } = speak({});
  speech.speak({ text: 'four', startOffset: 0, voiceId: null, language: 'en', rate: 1 }, listener);
  expect(nativeModule.queue.map(({ text }) => text)).toEqual(['four']);
});

it('marks each sentence and advances when the engine sends no boundaries', async () => {
  const { observed } = await startPlayer('The tide rose. The boat left. We slept.');
  nativeModule.finishUtterance();
  await flushEvents();
  expect(getSpokenTexts()).toEqual(['The tide rose.', 'The boat left.']);
  expect(observed).toMatchObject({ isWordExact: false, word: { sentence: { firstWordIndex: 3, lastWordIndex: 5 } } });
});

it('lists voices when the first list is empty', async () => {
  nativeModule.emptyVoiceListCount = 1;
  const listing = createDeviceSpeech().listVoices();
  await jest.runAllTimersAsync();
  expect(await listing).toHaveLength(2);
});

it('defaults to neither a network voice nor a novelty voice', async () => {
  const voice = chooseDefaultVoice(await createDeviceSpeech().listVoices(), 'en', 'US');
  expect(voice?.id).toBe(isAndroid ? 'en-us-x-sfg-local' : 'com.apple.voice.compact.en-US.Samantha');
});

it('reports text over the platform’s limit as an error', () => {
  const { listener } = speak({ text: 'word '.repeat(1000) });
  expect(listener.onError).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('speaks the whole of a sentence that is over Android’s limit', async () => {
  const sentence = `${'word '.repeat(900)}end.`;
  const { observed } = await startPlayer(sentence);
  while (nativeModule.queue.length > 0) {
    nativeModule.finishUtterance();
    await flushEvents();
  }
  expect(getSpokenTexts().join(' ')).toBe(sentence);
  expect(observed.status).toBe('finished');
});

it('reports an error when iOS silently refuses a removed voice', async () => {
  const { listener } = speak({ voiceId: 'removed' });
  await jest.runAllTimersAsync();
  expect(listener.onError).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it('maps double speed onto the platform’s scale', () => {
  speak({ rate: 2 });
  expect(nativeModule.spoken[0].rate).toBeCloseTo(isAndroid ? 2 : 1.333);
});

it('pauses at the spoken word when the platform stops the utterance', async () => {
  const { observed } = await startPlayer('one two three');
  nativeModule.reachWord('two');
  nativeModule.finishUtterance('Exponent.speakingStopped');
  await flushEvents();
  expect(observed).toMatchObject({ status: 'paused', word: { wordIndex: 1 } });
});

it('pauses on return to the app when the engine ended without an event', async () => {
  const { observed } = await startPlayer('one two three');
  nativeModule.queue = [];
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await flushEvents();
  expect(observed.status).toBe('paused');
});

it('fails when the engine reports an error', async () => {
  const { observed } = await startPlayer('one two three');
  nativeModule.finishUtterance('Exponent.speakingError');
  expect(observed.status).toBe('failed');
});
