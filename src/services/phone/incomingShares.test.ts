import { waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { createPhoneIncomingShares } from './incomingShares';

const SHARE_URL = 'pagelark://expo-sharing';
const LINK_PAYLOAD = { shareType: 'text', mimeType: 'text/plain', value: 'Tides https://example.org/a' };
const PDF_PAYLOAD = { shareType: 'file', mimeType: 'application/pdf', value: 'file:///group/Tide%20tables.pdf' };

let mockPayloads = [];
let mockDeletedUris = [];
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
  getResolvedSharedPayloadsAsync: jest.fn(async () => [{ originalName: 'Attachment.pdf' }]),
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { exists: true, delete: () => mockDeletedUris.push(uri) };
  },
}));

function startService({ initialUrl = null, payloads = [], onShare = () => undefined } = {}) {
  mockPayloads = payloads;
  mockDeletedUris = [];
  const listeners = {};
  const addListener = (name, listener) => ((listeners[name] = listener), { remove: () => undefined });
  jest.mocked(Sharing.getResolvedSharedPayloadsAsync).mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  jest.spyOn(Linking, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  const shares = [];
  const service = createPhoneIncomingShares();
  const subscribe = () => service.subscribe(async (share) => void (shares.push(share), onShare(share)));
  const unsubscribe = subscribe();
  /** Deliveries are in order, so once a marker has arrived every earlier share has. */
  const readShares = async () => {
    listeners.url({ url: 'content://marker' });
    await waitFor(() => expect(shares.at(-1)?.file?.uri).toBe('content://marker'), { interval: 1 });
    return shares.splice(0).slice(0, -1);
  };
  return { listeners, readShares, subscribe, unsubscribe };
}

it('delivers the link that started the app, without resolving it', async () => {
  const { readShares } = startService({ initialUrl: SHARE_URL, payloads: [LINK_PAYLOAD] });
  expect(await readShares()).toEqual([{ kind: 'text', text: 'Tides https://example.org/a' }]);
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('delivers a share once when its URL and the foreground event both arrive', async () => {
  const { listeners, readShares } = startService();
  await readShares();
  mockPayloads = [PDF_PAYLOAD];
  listeners.url({ url: SHARE_URL });
  listeners.change('active');
  expect(await readShares()).toEqual([{ kind: 'pdf', file: { uri: PDF_PAYLOAD.value, name: 'Tide tables.pdf' } }]);
});

it('keeps a shared file until it has been handled', async () => {
  const payloadCounts = [];
  await startService({ payloads: [PDF_PAYLOAD], onShare: () => payloadCounts.push(mockPayloads.length) }).readShares();
  expect(payloadCounts).toEqual([1, 0]);
});

it('keeps a share that arrives while another is being handled', async () => {
  await startService({
    payloads: [PDF_PAYLOAD],
    onShare: () => (mockPayloads[0] === PDF_PAYLOAD ? (mockPayloads = [LINK_PAYLOAD]) : null),
  }).readShares();
  expect(mockPayloads).toEqual([LINK_PAYLOAD]);
});

it('asks the provider for the name of a shared file with an opaque URI', async () => {
  const { readShares } = startService({ payloads: [{ ...PDF_PAYLOAD, value: 'content://mail/attachments/17' }] });
  expect((await readShares())[0].file.name).toBe('Attachment.pdf');
});

it('reports a file that is no PDF as unsupported', async () => {
  const { readShares } = startService({
    payloads: [{ shareType: 'image', mimeType: 'image/png', value: 'file:///a.png' }],
  });
  expect(await readShares()).toEqual([{ kind: 'unsupported' }]);
});

it.each([
  ['file:///app/Documents/Inbox/r%C3%A9sum%C3%A9%20%232%20100%25.pdf', 'résumé #2 100%.pdf'],
  ['content://storage/document/primary%3ADownload%2FREPORT.PDF', 'REPORT.PDF'],
  ['content://storage/document/primary%3Areport.pdf?grant=1', 'report.pdf'],
  ['content://files/C++ & 100%.pdf', 'C++ & 100%.pdf'],
  ['content://media/external/file/17', ''],
])('opens %s on a cold start, named %j', async (uri, name) => {
  expect(await startService({ initialUrl: uri }).readShares()).toEqual([{ kind: 'pdf', file: { uri, name } }]);
});

it('removes the inbox copy on iOS, and no other file', async () => {
  const { listeners, readShares } = startService({ initialUrl: 'file:///app/Documents/Inbox/a.pdf' });
  listeners.url({ url: 'file:///cloud/b.pdf' });
  await readShares();
  expect(mockDeletedUris).toEqual(Platform.OS === 'ios' ? ['file:///app/Documents/Inbox/a.pdf'] : []);
});

it('does not open the launch file again for a second subscriber', async () => {
  const { readShares, subscribe, unsubscribe } = startService({ initialUrl: 'content://files/a.pdf' });
  await readShares();
  unsubscribe();
  subscribe();
  expect(await readShares()).toEqual([]);
});
