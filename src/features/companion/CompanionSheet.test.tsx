import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { addSampleArticle } from '../../../dev/sampleLibrary';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { installTestServices, restartStores } from '../../../test/testServices';
import { chatMessages, clearChat } from '../../stores/chat';
import { acceptDisclosure, aiConsent, closeCompanion, openCompanion, withdrawConsent } from '../../stores/companion';
import { deleteDocument } from '../../stores/deleteDocument';
import { closeLimitSheet, useLimitSheet } from '../../stores/limitSheet';
import { navigation } from '../../stores/navigation';
import { CompanionSheet } from './CompanionSheet';
import { useRequests } from './requests';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const ANSWER = {
  source: 'generated',
  text: 'Herring.',
  quotations: [{ text: 'lands herring', offset: 36 }],
  isTruncated: false,
};

const createJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
const replyWith =
  (changes = {}) =>
  async () =>
    createJsonResponse({ ...ANSWER, ...changes });
const refuseWith = (status, code) => async () => createJsonResponse({ code, message: '' }, status);
const failOffline = () => Promise.reject(new TypeError('Network request failed'));
const stallUntilAborted = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));

let documentId;
let sentRequests;

/** Opens the chat. `replies` answer the POST requests in order. */
async function openChat(replies, selection?) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    if (request.method !== 'POST') return failOffline();
    sentRequests.push({ signal: request.signal, body: await request.json() });
    return replies.shift()(request);
  });
  renderWithProviders(<CompanionSheet />);
  act(() => openCompanion(documentId, selection));
  await screen.findByText(/^Reading (the|your)/);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function askQuestion(question = 'What does the fleet land?') {
  fireEvent.changeText(screen.getByLabelText('Ask a question'), question);
  await pressButton('Send');
}

beforeEach(async () => {
  closeCompanion();
  closeLimitSheet();
  const { tokens } = await installTestServices();
  await tokens.setToken('guest', 'token');
  await acceptDisclosure();
  documentId = await addSampleArticle('Harbour', ['The lamp burns paraffin.', 'The fleet lands herring.']);
  sentRequests = [];
});

afterEach(() => jest.restoreAllMocks());

it('asks again after the disclosure changes', async () => {
  await aiConsent.set({ ...aiConsent.get(), disclosureVersion: 0 });
  openCompanion(documentId);
  renderWithProviders(<CompanionSheet />);
  expect(await screen.findByText('Before you ask AI')).toBeTruthy();
});

it('sends only the selection', async () => {
  await openChat([replyWith()], { firstWordIndex: 4, lastWordIndex: 7 });
  await askQuestion();
  await screen.findByText('Sent: your selection.');
  expect(sentRequests[0].body.passage).toBe('The fleet lands herring.');
});

it('sends the whole text after the selection is removed', async () => {
  await openChat([replyWith()], { firstWordIndex: 4, lastWordIndex: 7 });
  await pressButton('Remove selection');
  await askQuestion();
  await screen.findByText('Sent: the whole article.');
  expect(sentRequests[0].body.passage).toBe('The lamp burns paraffin.\n\nThe fleet lands herring.');
});

it('shows only the quotations that are in the document', async () => {
  await openChat([replyWith({ quotations: [{ text: 'lands cod', offset: 36 }, ...ANSWER.quotations] })]);
  await askQuestion();
  await screen.findByText('“lands herring”');
  expect(screen.queryByText('“lands cod”')).toBeNull();
});

it('opens the reader at the words of a tapped quotation', async () => {
  await openChat([replyWith()]);
  const navigate = jest.spyOn(navigation.current, 'navigate').mockImplementation(() => undefined);
  await askQuestion();
  await pressButton(/lands herring/);
  const expected = { documentId, focus: { firstWordIndex: 6, lastWordIndex: 7 } };
  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Reader', expected, { pop: true }));
});

it('copies an answer with its quotations', async () => {
  await openChat([replyWith()]);
  await askQuestion();
  await pressButton('Copy answer');
  expect(setStringAsync).toHaveBeenCalledWith('Herring.\n\n“lands herring”');
});

it('reports the answer without the question', async () => {
  await openChat([replyWith(), async () => new Response(null, { status: 204 })]);
  await askQuestion();
  await pressButton('Report answer');
  fireEvent.press(await screen.findByRole('radio', { name: 'It’s wrong' }));
  await pressButton('Send report');
  await waitFor(() => expect(sentRequests).toHaveLength(2));
  expect(sentRequests[1].body).toEqual({
    kind: 'aiAnswer',
    reason: 'inaccurate',
    content: 'Herring.\n\n“lands herring”',
  });
});

it('counts the message as soon as it is sent', async () => {
  await openChat([stallUntilAborted]);
  await askQuestion();
  expect(await screen.findByText('0 left today')).toBeTruthy();
  await act(() => clearChat(documentId));
});

it('sends one message for a double tap', async () => {
  await openChat([replyWith(), replyWith()]);
  fireEvent.changeText(screen.getByLabelText('Ask a question'), 'What does the fleet land?');
  const button = screen.getByRole('button', { name: 'Send' });
  await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
  await screen.findByText('Herring.');
  expect(screen.getAllByText('What does the fleet land?')).toHaveLength(1);
});

it('gives up after 30 seconds, and restores the count', async () => {
  await openChat([stallUntilAborted]);
  await askQuestion();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText('The answer took too long. Retrying won’t cost extra.')).toBeTruthy();
  expect(screen.getByText('1 left today')).toBeTruthy();
});

it('repeats the same request on a retry after a restart', async () => {
  await openChat([failOffline]);
  await askQuestion();
  await screen.findByText('AI needs a connection');
  screen.unmount();
  useRequests.setState({ failures: {} });
  await restartStores();
  await openChat([replyWith()]);
  await pressButton('Retry');
  await screen.findByText('Herring.');
  expect(sentRequests[1].body).toEqual(sentRequests[0].body);
});

it('takes a new requestId when the server says that the old one is spent', async () => {
  await openChat([refuseWith(409, 'conflict'), replyWith()]);
  await askQuestion();
  await screen.findByText('Herring.');
  expect(sentRequests[1].body.requestId).not.toBe(sentRequests[0].body.requestId);
});

it('opens the Limit sheet when the server refuses the message', async () => {
  await openChat([refuseWith(402, 'limit_reached')]);
  await askQuestion();
  await waitFor(() => expect(useLimitSheet.getState().request?.kind).toBe('aiMessages'));
});

it('opens the Limit sheet, and sends nothing, for a summary without an allowance', async () => {
  await openChat([]);
  await pressButton('Summarise');
  expect(useLimitSheet.getState().request?.kind).toBe('aiSummaries');
  expect(sentRequests).toEqual([]);
});

it.each([
  ['consent is withdrawn', () => withdrawConsent()],
  ['the chat is cleared', () => clearChat(documentId)],
  ['the document is deleted', () => deleteDocument(documentId)],
])('cancels the request when %s', async (_, interruptRequest) => {
  await openChat([stallUntilAborted]);
  await askQuestion();
  await waitFor(() => expect(sentRequests).toHaveLength(1));
  await act(interruptRequest);
  expect(sentRequests[0].signal.aborted).toBe(true);
});

it('deletes the chat with its document', async () => {
  await openChat([replyWith()]);
  await askQuestion();
  await screen.findByText('Herring.');
  await act(() => deleteDocument(documentId));
  expect(chatMessages.getAll()).toEqual([]);
});

it('keeps a question that is too long, and says by how much', async () => {
  await openChat([]);
  fireEvent.changeText(screen.getByLabelText('Ask a question'), 'a'.repeat(2003));
  expect(screen.getByRole('alert')).toHaveTextContent('Questions can have 2,000 characters. Remove 3 characters.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
