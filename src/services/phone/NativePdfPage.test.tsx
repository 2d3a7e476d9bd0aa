import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativePdfPage } from './NativePdfPage';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }));

const getNativeView = () => screen.UNSAFE_getByType('RNPDFPdfView');
const sendMessage = (message) => fireEvent(getNativeView(), 'change', { nativeEvent: { message } });

function renderPage() {
  const props = {
    uri: 'file:///app/My%20Files/original.pdf',
    page: 7,
    width: 390,
    height: 550,
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfPage {...props} />);
  return props;
}

it('shows one page of the local file, without spacing', () => {
  renderPage();
  expect(getNativeView().props).toMatchObject({
    path: '/app/My Files/original.pdf',
    page: 7,
    singlePage: true,
    spacing: 0,
    trustAllCerts: false,
  });
});

it('reports that the page has loaded', () => {
  const { onLoad } = renderPage();
  sendMessage('loadComplete|1|390|550|[]');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('reports a file that cannot be opened', () => {
  const { onError } = renderPage();
  sendMessage('error|Password required or incorrect password.');
  expect(onError).toHaveBeenCalledTimes(1);
});

it('changes no native prop when it is resized', () => {
  const props = renderPage();
  const expected = getNativeView().props;
  screen.rerender(<NativePdfPage {...props} width={1170} height={1650} />);
  expect(getNativeView().props).toBe(expected);
});

it('gives another page a new native view', () => {
  const props = renderPage();
  const firstView = getNativeView();
  screen.rerender(<NativePdfPage {...props} page={8} />);
  expect(getNativeView() === firstView).toBe(false);
});

it('has the fit computed again once the page shows on iOS, and spares Android the reload', () => {
  renderPage();
  sendMessage('pageChanged|7|12');
  expect(getNativeView().props.maxScale).toBe({ ios: 3, android: 2 }[Platform.OS]);
});
