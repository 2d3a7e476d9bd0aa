import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { addSampleArticle } from '../../../dev/sampleLibrary';
import { addExtractedPdf } from '../../../test/readerDocuments';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices } from '../../../test/testServices';
import { createPageAnchor } from '../../domain/readingText/anchors';
import { getDocumentPaths } from '../../stores/documentPaths';
import { documents } from '../../stores/documents';
import { extractionOutcomes } from '../../stores/extraction';
import { useListening, useSpokenMark } from '../../stores/listening';
import { navigation } from '../../stores/navigation';
import { progressRecords, saveWordPosition } from '../../stores/progress';
import { loadReadingText } from '../../stores/readingTexts';
import { useToastStore } from '../../stores/toasts';
import { ReaderScreen } from './ReaderScreen';

const Stack = createNativeStackNavigator();
/** Four words a page. */
const PAGES = Array.from({ length: 100 }, (_, index) => `Entry ${index + 1} begins here.`);
const PdfPageView = jest.fn((props) => <View testID="native-page" {...props} />);
let files;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ files } = await installTestServices({ PdfPageView }));
  useListening.setState({ documentId: null, status: 'idle' });
  useSpokenMark.setState({ mark: null });
});

const advanceTime = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getNativePages = () => screen.getAllByTestId('native-page', { hidden: true }).map(({ props }) => props.page);
const getShownPage = () => screen.getByRole('img').props['aria-label'];
const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
};

/** Each query that settles renders the component that starts the next one. */
async function settleScreen() {
  for (let step = 0; step < 4; step += 1) await advanceTime(10);
}

async function openReader(documentId) {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Reader" component={ReaderScreen} initialParams={{ documentId }} />
      <Stack.Screen name="SpeedReader" component={View} />
    </Stack.Navigator>,
  );
  await settleScreen();
  return documentId;
}

async function scrubToPage(page) {
  fireEvent(screen.getByLabelText('Page'), 'slidingComplete', page);
  await settleScreen();
}

async function receiveProgress(documentId, page) {
  const stamp = { updatedAt: Date.now() + 1000, deleted: false, deviceId: 'other', isDirty: false };
  await act(() =>
    progressRecords.table.putRows([{ id: documentId, position: createPageAnchor(page), progressPct: page, ...stamp }]),
  );
  await settleScreen();
}

async function speakWord(documentId, wordIndex, sentence = { firstWordIndex: wordIndex, lastWordIndex: wordIndex }) {
  act(() => {
    useListening.setState({ documentId, status: 'playing' });
    useSpokenMark.setState({
      mark: { documentId, wordIndex, page: Math.floor(wordIndex / 4) + 1, isWordMarked: true, sentence },
    });
  });
  await advanceTime(0);
}

describe('position', () => {
  it('writes no progress on opening', async () => {
    const documentId = await openReader(await addExtractedPdf(PAGES));
    expect([getShownPage(), progressRecords.get(documentId)]).toEqual(['Page 1', undefined]);
  });

  it('gives the native views new pages only once the page has settled', async () => {
    await openReader(await addExtractedPdf(PAGES));
    await scrubToPage(40);
    await scrubToPage(50);
    expect(getNativePages()).toEqual([1, 2]);
    await advanceTime(300);
    expect(getNativePages()).toEqual([49, 50, 51]);
  });

  it('shows the page at which speed reading ended', async () => {
    const documentId = await openReader(await addExtractedPdf(PAGES));
    await pressButton('Speed');
    act(() => navigation.goBack());
    await act(async () => saveWordPosition(documentId, await loadReadingText(documentId), 41));
    await settleScreen();
    expect(getShownPage()).toBe('Page 11');
  });

  it('keeps the saved word through a switch of view and back', async () => {
    const documentId = await addExtractedPdf(PAGES);
    await saveWordPosition(documentId, await loadReadingText(documentId), 42);
    await openReader(documentId);
    await pressButton('Text view');
    await pressButton('Page view');
    expect(progressRecords.get(documentId).position).toMatchObject({ page: 11, wordIndex: 42 });
  });

  it('follows another device while the user has not moved', async () => {
    await receiveProgress(await openReader(await addExtractedPdf(PAGES)), 80);
    expect(getShownPage()).toBe('Page 80');
  });

  it('only offers the page of another device once the user has moved', async () => {
    const documentId = await openReader(await addExtractedPdf(PAGES));
    await scrubToPage(20);
    await receiveProgress(documentId, 80);
    expect([getShownPage(), useToastStore.getState().toast.message]).toEqual([
      'Page 20',
      'Your other device is at page 80',
    ]);
  });

  it('still turns the page when the progress cannot be stored', async () => {
    await openReader(await addExtractedPdf(PAGES));
    await scrubToPage(5);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await scrubToPage(20);
    expect([getShownPage(), useToastStore.getState().toast.message]).toEqual([
      'Page 20',
      expect.stringContaining('out of storage'),
    ]);
  });
});

describe('listening', () => {
  it('turns pages with the voice until the user moves away, and returns on request', async () => {
    const documentId = await openReader(await addExtractedPdf(PAGES));
    await speakWord(documentId, 4);
    expect(getShownPage()).toBe('Page 2');
    act(() => navigation.setParams({ focus: { firstWordIndex: 200, lastWordIndex: 200 } }));
    await settleScreen();
    await speakWord(documentId, 8);
    expect(getShownPage()).toBe('Page 51');
    await pressButton('Follow the voice');
    expect(getShownPage()).toBe('Page 3');
  });

  it('renders neither the page nor the toolbar at a word boundary', async () => {
    const documentId = await openReader(await addExtractedPdf(PAGES));
    const sentence = { firstWordIndex: 0, lastWordIndex: 3 };
    await speakWord(documentId, 0, sentence);
    await advanceTime(1000);
    const readProps = () =>
      [screen.getByRole('img'), screen.getByLabelText('Bookmark'), screen.getByTestId('mark-spokenWord')].map(
        ({ props }) => props,
      );
    const before = readProps();
    await speakWord(documentId, 1, sentence);
    expect(readProps().map((props, index) => props !== before[index])).toEqual([false, false, true]);
  });
});

describe('unavailable content', () => {
  it('asks for a missing file to be added again', async () => {
    const documentId = await addExtractedPdf(PAGES);
    await files.removePath(getDocumentPaths(documentId).pdf);
    await openReader(documentId);
    expect(screen.getByText('File unavailable, re-add it')).toBeOnTheScreen();
  });

  it('shows the first page before the engine has read the file', async () => {
    const documentId = await addSampleArticle('Tides', [], { type: 'pdf' });
    await files.removePath(getDocumentPaths(documentId).directory);
    await files.writeFile(getDocumentPaths(documentId).pdf, '%PDF-1.7');
    await openReader(documentId);
    expect(getNativePages()).toEqual([1]);
  });

  it('offers the text when the pages cannot be drawn', async () => {
    await openReader(await addExtractedPdf(PAGES));
    fireEvent(screen.getByTestId('native-page'), 'error');
    expect(screen.getByRole('button', { name: 'Read as text' })).toBeOnTheScreen();
  });

  it('explains a PDF without text, and does not make it a speed book', async () => {
    const documentId = await addExtractedPdf(PAGES);
    await files.removePath(getDocumentPaths(documentId).textDirectory);
    await extractionOutcomes.putRows([{ id: documentId, outcome: 'noText' }]);
    await openReader(documentId);
    await pressButton('Speed');
    expect(screen.getByText('This PDF has no text')).toBeOnTheScreen();
    expect(documents.get(documentId).speedEnabled).toBe(false);
  });
});
