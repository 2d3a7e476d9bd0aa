import { FAKE_WORD_DURATION_MS, createFakeSpeech } from '../../dev/speech.fake';
import { addSampleArticle } from '../../dev/sampleLibrary';
import { createSentences } from '../../test/pdf/layOutText';
import { installTestServices, restartStores } from '../../test/testServices';
import { getAllowance } from './allowances';
import { deleteDocument } from './deleteDocument';
import { closeLimitSheet, useLimitSheet } from './limitSheet';
import * as listening from './listening';
import { progressRecords } from './progress';
import { readingSessions } from './stats';
import { setUsedSeconds } from './timeUsage';
import { useToastStore } from './toasts';

const { pauseListening, resumeListening, selectVoice, startListening, stopListening, useListening, useSpokenMark } =
  listening;
const PROSE = Array.from({ length: 8 }, (_, index) => createSentences(25, index * 25).join(' '));

let speech;
let audio;
let documentId: string;

const advanceWords = (wordCount: number) => jest.advanceTimersByTimeAsync(wordCount * FAKE_WORD_DURATION_MS + 20);
const getStatus = () => useListening.getState().status;
const getSpokenIndex = () => useSpokenMark.getState().mark?.wordIndex;

async function listen(id = documentId, wordIndex?: number) {
  startListening(id, wordIndex);
  await advanceWords(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10, 12) });
  speech = createFakeSpeech();
  audio = {
    isPlaying: false,
    openSession: async (_title, listener) => {
      audio.listener = listener;
      const pause = () => (audio.isPlaying = false);
      return { play: () => audio.play(), pause, close: pause };
    },
    play: () => (audio.isPlaying = true),
  };
  await installTestServices({ speech, audio });
  documentId = await addSampleArticle('Tides', PROSE);
});

afterEach(() => {
  stopListening();
  closeLimitSheet();
});

it('continues at word 1,234 after a pause and a restart', async () => {
  await listen(documentId, 1230);
  await advanceWords(4);
  pauseListening();
  await advanceWords(0);
  stopListening();
  await restartStores();
  await listen();
  expect(getSpokenIndex()).toBe(1234);
});

it('saves the position while it plays', async () => {
  await listen();
  await advanceWords(20);
  expect(progressRecords.get(documentId)?.position.wordIndex).toBe(16);
});

it('marks the document finished at its end, and then starts from its beginning', async () => {
  const shortId = await addSampleArticle('Short', ['The tide rose. The boat left.']);
  await listen(shortId);
  await advanceWords(7);
  expect([getStatus(), progressRecords.get(shortId)?.progressPct]).toEqual(['finished', 100]);
  await listen(shortId);
  expect(getSpokenIndex()).toBe(0);
});

it('keeps the first document’s word when another starts', async () => {
  await listen();
  await advanceWords(3);
  const otherId = await addSampleArticle('Other', PROSE);
  await listen(otherId);
  await advanceWords(3);
  expect([progressRecords.get(documentId)?.position.wordIndex, useSpokenMark.getState().mark?.documentId]).toEqual([
    3,
    otherId,
  ]);
});

it('records the words heard', async () => {
  await listen();
  await advanceWords(30);
  stopListening();
  expect(readingSessions.getAll()).toMatchObject([{ mode: 'listen', words: 30 }]);
});

it('pauses for a call and continues after it', async () => {
  await listen();
  await advanceWords(2);
  audio.listener.onPlayingChange(false);
  await advanceWords(10);
  expect([getStatus(), getSpokenIndex()]).toEqual(['paused', 2]);
  audio.listener.onPlayingChange(true);
  await advanceWords(1);
  expect([getStatus(), getSpokenIndex()]).toEqual(['playing', 3]);
});

it('says so when the system refuses audio', async () => {
  audio.play = () => {
    throw new Error('session activation failed');
  };
  await listen();
  expect(useListening.getState()).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringContaining('on a call'),
  });
});

it('stays silent when it is paused while loading', async () => {
  startListening(documentId);
  pauseListening();
  await advanceWords(2);
  expect([getStatus(), speech.requests]).toEqual(['paused', []]);
});

it('closes when the document is deleted', async () => {
  await listen();
  await deleteDocument(documentId);
  await advanceWords(1);
  expect([getStatus(), audio.isPlaying, progressRecords.get(documentId)]).toEqual(['idle', false, undefined]);
});

it('explains a document that has no running text', async () => {
  await listen(await addSampleArticle('Table', [{ kind: 'table', text: '1 2 3' }]));
  expect([getStatus(), useToastStore.getState().toast?.message]).toEqual([
    'idle',
    expect.stringContaining('no running text'),
  ]);
});

it('pauses when the sleep timer ends', async () => {
  await listen();
  listening.setSleepTimer(5);
  await jest.advanceTimersByTimeAsync(299_000);
  expect(getStatus()).toBe('playing');
  await jest.advanceTimersByTimeAsync(2000);
  expect(useListening.getState()).toMatchObject({ status: 'paused', sleepTime: null });
});

it('applies a new rate from the spoken word', async () => {
  await listen();
  await advanceWords(1);
  listening.setSpeechRate(2);
  await advanceWords(0);
  expect(speech.requests.at(-1)).toMatchObject({ rate: 2, startOffset: 'The '.length });
});

describe('the allowance', () => {
  it('pauses at exactly zero, and continues after a reward', async () => {
    setUsedSeconds('ttsSeconds', 1795);
    await listen();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([getStatus(), getSpokenIndex(), getAllowance('ttsSeconds').used]).toEqual(['paused', 15, 1800]);
    setUsedSeconds('ttsSeconds', 0);
    useLimitSheet.getState().request?.onGranted?.();
    await advanceWords(1);
    expect([getStatus(), getSpokenIndex()]).toEqual(['playing', 16]);
  });

  it('is not charged while paused', async () => {
    await listen();
    await jest.advanceTimersByTimeAsync(3000);
    pauseListening();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getAllowance('ttsSeconds').used).toBe(3);
  });

  it('cannot be passed from the lock screen', async () => {
    setUsedSeconds('ttsSeconds', 1799);
    await listen();
    await jest.advanceTimersByTimeAsync(2000);
    audio.isPlaying = true;
    audio.listener.onPlayingChange(true);
    await advanceWords(1);
    expect([getStatus(), audio.isPlaying]).toEqual(['paused', false]);
  });
});

describe('the voice', () => {
  const FRENCH = [
    'Le bateau a quitté le port avant l’aube, et les marins ont regardé le marais disparaître derrière eux.',
  ];

  it('follows the document’s language', async () => {
    await listen(await addSampleArticle('Marées', FRENCH));
    expect(speech.requests[0]).toMatchObject({ voiceId: 'fake.amelie', language: 'fr' });
  });

  it('is remembered', async () => {
    selectVoice(speech.voices[0]);
    await restartStores();
    await listen();
    expect(speech.requests[0].voiceId).toBe('fake.daniel');
  });

  it('returns to the default when the chosen one is removed', async () => {
    selectVoice(speech.voices[0]);
    speech.voices = speech.voices.slice(1);
    await listen();
    expect(speech.requests[0].voiceId).toBe('fake.samantha');
  });

  it('names what to install when it is missing, and plays once it is there', async () => {
    const { voices } = speech;
    speech.voices = voices.slice(0, 2);
    await listen(await addSampleArticle('Marées', FRENCH));
    expect(useListening.getState().failureMessage).toMatch(/^No French voice is installed\. Add one in Settings/);
    speech.voices = voices;
    resumeListening();
    await advanceWords(0);
    expect(getStatus()).toBe('playing');
  });

  it('says what to install when the phone has no engine', async () => {
    speech.voices = [];
    await listen();
    expect(useListening.getState().failureMessage).toMatch(/^This phone has no voices\. Install/);
  });
});
