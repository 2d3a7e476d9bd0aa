import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { phoneFiles } from '../src/services/phone/files';
import { queryClient } from '../src/stores/queryClient';
import { createPlainPdf } from './pdf';

// Everything mocked here is native. expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-asset', () => ({
  Asset: Object.assign(class {}, {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/cache/engine.html' }) }),
  }),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }), useNetworkState: () => ({}) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-file-system/legacy', () => ({
  async readAsStringAsync(uri, { position, length }) {
    const { File: NativeFile } = jest.requireActual('expo-file-system');
    return Buffer.from(await new NativeFile(uri).bytes()).toString('base64', position, position + length);
  },
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/mock/document', CacheDir: '/mock/cache' }, hash: jest.fn() },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
  const { NativeWebView, webViewCommands } = jest.requireActual('./nativeWebView');
  return { __esModule: true, default: NativeWebView, Commands: webViewCommands };
});
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

configure({ asyncUtilTimeout: 30_000 });
queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
jest.requireActual('../index');
const App = registerComponent.mock.lastCall[1]();

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function addPdfAfterOnboarding() {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write((await createPlainPdf(['The tide came in.', 'The boat left.'], 'Tide Tables')).bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: 'download.pdf' }] });
  render(<App />);
  await pressButton('Skip');
  await pressButton('Start reading');
  await pressButton('Add PDF');
}

beforeEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
  await phoneFiles.removePath('documents');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  new File(Paths.cache, 'engine.html').write(readFileSync(`${__dirname}/../engines/pdf-text/build/engine.html`));
  BlobUtil.fs.hash.mockImplementation(async (path) =>
    createHash('sha256')
      .update(await new File(`file://${path}`).bytes())
      .digest('hex'),
  );
});

it('adds a PDF, extracts it in the WebView and opens it in the native page view', async () => {
  await addPdfAfterOnboarding();
  await pressButton(/^Tide Tables, PDF, New · 2 pages/);
  await act(async () => {
    for (const view of screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout)) {
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} });
    }
  });

  await waitFor(() => {
    const [nativePage] = screen.UNSAFE_root.findAll((node) => node.type === 'RNPDFPdfView' && node.props.page === 1);
    expect(nativePage.props.path).toMatch(/^\/mock\/document\/documents\/[\w-]+\/original\.pdf$/);
  });
});

it('extracts again in a new WebView when the system ends its process', async () => {
  await addPdfAfterOnboarding();
  const { props } = await screen.findByTestId('engine-web-view', { includeHiddenElements: true });
  act(() => (props.onContentProcessDidTerminate ?? props.onRenderProcessGone)({ nativeEvent: {} }));

  expect(await screen.findByRole('button', { name: /^Tide Tables, PDF, New · 2 pages/ })).toBeOnTheScreen();
});
