import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addSampleArticle } from '../../../dev/sampleLibrary';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices, restartStores } from '../../../test/testServices';
import { Text } from '../../components/Text';
import { getAllowance } from '../../stores/allowances';
import { closeLimitSheet, useLimitSheet } from '../../stores/limitSheet';
import { progressRecords } from '../../stores/progress';
import { setUsedSeconds } from '../../stores/timeUsage';
import { SpeedReaderScreen } from './SpeedReaderScreen';

// Every label on the screen but the flash is a kit Text, so its calls count the other renders.
jest.mock('../../components/Text', () => ({ Text: jest.fn(jest.requireActual('../../components/Text').Text) }));

const Stack = createNativeStackNavigator();
/** Words of one length and no punctuation, so that each flash lasts 200 ms at the default 300 WPM. */
const WORDS = Array.from({ length: 3000 }, (_, index) => `w${String(index).padStart(4, '0')}`).join(' ');

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function openSpeedReader(documentId: string, wordIndex?: number) {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="SpeedReader" component={SpeedReaderScreen} initialParams={{ documentId, wordIndex }} />
    </Stack.Navigator>,
  );
  await advanceTime(10);
  const stage = screen.queryByTestId('stage');
  if (stage) fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 342 } } });
}

let documentId: string;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10, 12) });
  await installTestServices();
  closeLimitSheet();
  documentId = await addSampleArticle('Tides', [WORDS]);
});

it('opens at word 1,234 after a pause there and a restart', async () => {
  await openSpeedReader(documentId, 1230);
  pressButton('Play');
  await advanceTime(900);
  pressButton('Pause');
  await advanceTime(0);
  screen.unmount();
  await restartStores();
  await openSpeedReader(documentId);
  expect(screen.getByTestId('flash')).toHaveTextContent('w1234');
});

it('saves no position when it is only opened', async () => {
  await openSpeedReader(documentId);
  screen.unmount();
  await advanceTime(0);
  expect(progressRecords.get(documentId)).toBeUndefined();
});

it('renders only the word for a flash', async () => {
  await openSpeedReader(documentId, 32);
  pressButton('Play');
  await advanceTime(100);
  jest.mocked(Text).mockClear();
  await advanceTime(600);
  expect(screen.getByTestId('flash')).toHaveTextContent('w0035');
  expect(Text).not.toHaveBeenCalled();
});

it('shows the sentence only while paused', async () => {
  await openSpeedReader(await addSampleArticle('Short', ['The boat left before dawn.']));
  expect(screen.getByText('The boat left before dawn.')).toBeOnTheScreen();
  pressButton('Play');
  await advanceTime(0);
  expect(screen.queryByText('The boat left before dawn.')).toBeNull();
});

it('cuts a long sentence to the words round the flash', async () => {
  await openSpeedReader(documentId, 50);
  expect(screen.getByText(/^…w0040 .* w0060…$/)).toBeOnTheScreen();
});

it('pauses in the background', async () => {
  await openSpeedReader(documentId);
  pressButton('Play');
  await advanceTime(500);
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([name, notify]) => name === 'change' && notify('background')),
  );
  await advanceTime(5000);
  expect(screen.getByTestId('flash')).toHaveTextContent('w0002');
});

it('pauses at exactly zero, and continues after a reward', async () => {
  setUsedSeconds('speedSeconds', 295);
  await openSpeedReader(documentId);
  pressButton('Play');
  await advanceTime(10_000);
  expect([getAllowance('speedSeconds').used, useLimitSheet.getState().request?.kind]).toEqual([300, 'speedSeconds']);
  expect(screen.getByText('0:00 left today')).toBeOnTheScreen();
  act(() => {
    setUsedSeconds('speedSeconds', 0);
    useLimitSheet.getState().request?.onGranted?.();
  });
  await advanceTime(0);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('explains a document that has no running text', async () => {
  await openSpeedReader(await addSampleArticle('Table', [{ kind: 'table', text: '1 2 3' }]));
  expect(screen.getByText(/no running text/)).toBeOnTheScreen();
});
