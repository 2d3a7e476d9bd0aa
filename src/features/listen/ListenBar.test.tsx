import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { addSampleArticle } from '../../../dev/sampleLibrary';
import { FAKE_WORD_DURATION_MS, createFakeSpeech } from '../../../dev/speech.fake';
import { createSentences } from '../../../test/pdf/layOutText';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices } from '../../../test/testServices';
import { useFloatingBarSpace } from '../../components/bottomInset';
import { startListening, stopListening, useListening, useSpokenMark } from '../../stores/listening';
import { ListenBar } from './ListenBar';

const onRender = jest.fn();
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(20);
}

let speech;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10, 12) });
  speech = createFakeSpeech();
  const session = { play: jest.fn(), pause: jest.fn(), close: jest.fn() };
  await installTestServices({ speech, audio: { openSession: async () => session } });
  const documentId = await addSampleArticle('Tides', [createSentences(400).join(' ')]);
  renderWithProviders(
    <Profiler id="bar" onRender={onRender}>
      <ListenBar dockSpace={70} />
    </Profiler>,
  );
  act(() => startListening(documentId));
  await advanceTime(20);
});

afterEach(() => act(stopListening));

it('does not render for a word boundary', async () => {
  onRender.mockClear();
  await advanceTime(20 * FAKE_WORD_DURATION_MS);
  expect(useSpokenMark.getState().mark?.wordIndex).toBe(20);
  expect(onRender).not.toHaveBeenCalled();
});

it('reserves its height until it closes', async () => {
  fireEvent(screen.getByLabelText('Listening'), 'layout', { nativeEvent: { layout: { height: 118 } } });
  expect(useFloatingBarSpace.getState()).toBe(126);
  await pressButton('Stop listening');
  expect(useFloatingBarSpace.getState()).toBe(0);
});

it('pauses for a voice preview, and continues in its own voice', async () => {
  await pressButton('Voice');
  await pressButton('Preview Daniel');
  expect([useListening.getState().status, speech.requests.at(-1).voiceId]).toEqual(['paused', 'fake.daniel']);
  await pressButton('Stop the preview of Daniel');
  expect([useListening.getState().status, speech.requests.at(-1).voiceId]).toEqual(['playing', 'fake.samantha']);
});

it('continues in a voice that is chosen during its preview', async () => {
  await pressButton('Voice');
  await pressButton('Preview Daniel');
  fireEvent.press(screen.getByRole('radio', { name: /^Daniel/ }));
  await advanceTime(20);
  expect(useListening.getState()).toMatchObject({ status: 'playing', voiceId: 'fake.daniel' });
});
