import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { addSampleArticle } from '../dev/sampleLibrary';
import { installTestServices } from '../test/testServices';
import { App } from './App';
import { documents } from './stores/documents';

let mockScreenError;

jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('./stores/startApp', () => ({ ...jest.requireActual('./stores/startApp'), startBackgroundWork() {} }));
jest.mock('./navigation/AppShell', () => ({
  AppShell() {
    const { Text } = jest.requireActual('react-native');
    const titles = jest
      .requireActual('./stores/documents')
      .documents.useAll()
      .map(({ title }) => title);
    if (mockScreenError) throw mockScreenError;
    return <Text>{titles.join()}</Text>;
  },
}));

configure({ asyncUtilTimeout: 30_000 });

const pressBack = async () => fireEvent.press(await screen.findByRole('button', { name: 'Back to Library' }));

beforeEach(async () => {
  mockScreenError = null;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await installTestServices();
  await addSampleArticle('Lenses', ['The tide came in.']);
});

it('returns to the whole library after a screen fails', async () => {
  mockScreenError = new Error('render failed');
  render(<App />);
  expect(await screen.findByText('Your library, highlights and progress are safe.')).toBeOnTheScreen();
  mockScreenError = null;
  await pressBack();
  expect(await screen.findByText('Lenses')).toBeOnTheScreen();
});

it('loads the library again after a failed start', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  render(<App />);
  await pressBack();
  expect(await screen.findByText('Lenses')).toBeOnTheScreen();
});

it('names a full disk as the cause of a failed start', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database or disk is full'));
  render(<App />);
  expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
});

it('asks for an update, and keeps the library, when a later release wrote the storage', async () => {
  await AsyncStorage.setItem('formatVersion', '99');
  render(<App />);
  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(`document:${documents.getAll()[0].id}`)).toContain('Lenses');
});
