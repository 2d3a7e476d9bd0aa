import { fireEvent, screen } from '@testing-library/react-native';
import { addSampleArticle } from '../../../dev/sampleLibrary';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices } from '../../../test/testServices';
import { LibraryScreen } from './LibraryScreen';

beforeEach(() => installTestServices());

it('offers both ways to add when the library is empty', async () => {
  renderWithProviders(<LibraryScreen />);
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add PDF' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import article' })).toBeOnTheScreen();
});

it('opens the options of a document on a long press', async () => {
  await addSampleArticle('Tides', ['The tide came in.']);
  renderWithProviders(<LibraryScreen />);
  fireEvent(await screen.findByRole('button', { name: /^Tides, Article/ }), 'longPress');
  expect(await screen.findByRole('button', { name: 'Enable speed reading' })).toBeOnTheScreen();
});
