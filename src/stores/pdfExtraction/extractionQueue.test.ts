import { TextDecoder as NodeTextDecoder } from 'node:util';
import { waitFor } from '@testing-library/react-native';
import { createInProcessMethods } from '../../../scripts/pdf/inProcessEngine';
import { readFlowParagraphs } from '../../../scripts/pdf/extractPdf';
import { createLockedPdf, createPlainPdf, createProsePdf, createTextlessPdf } from '../../../test/pdf';
import { installTestServices, restartStores } from '../../../test/testServices';
import { HOST_READY_MESSAGE } from '../../services/engineHost';
import { addPdf } from '../addPdf';
import { deleteDocument } from '../deleteDocument';
import { refreshDocumentFiles } from '../documentFiles';
import { getDocumentPaths } from '../documentPaths';
import { documents, markDocumentOpened, renameDocument } from '../documents';
import { useMountedEngines } from '../engineConnections';
import { cancelExtraction, extractionOutcomes, retryExtraction, useRunningExtraction } from '../extraction';
import { loadReadingText } from '../readingTexts';
import { useToastStore } from '../toasts';
import { startExtractionQueue } from './extractionQueue';

// The engine's WebView decodes UTF-16, which Expo's TextDecoder does not.
Object.defineProperty(globalThis, 'TextDecoder', { value: NodeTextDecoder });

const methods = createInProcessMethods();
const THREE_PAGES = ['High water is at noon.', 'The ferry waits.', 'Low water follows.'];

let files;
let stopQueue;
let stopHosting;
let requests;
/** Runs before each request is answered; returning `kill` ends the engine's process instead. */
let interceptRequest;

/** Answers each mounted view's messages with the real engine, in this process. */
function hostEngines() {
  return useMountedEngines.subscribe(({ engines }) => {
    for (const { viewRef, onMessage, onTerminated } of engines.filter((engine) => !engine.viewRef.current)) {
      viewRef.current = {
        async postMessage(message) {
          const { id, method, parameters } = JSON.parse(message);
          requests.push(`${method} ${parameters?.fileId}`);
          if ((await interceptRequest(method, parameters)) === 'kill') return onTerminated();
          onMessage(JSON.stringify({ id, result: (await methods[method]?.(parameters)) ?? null }));
        },
      };
      onMessage(HOST_READY_MESSAGE);
    }
  });
}

/** Runs `action` once, before the first request for text. */
function interceptFirstTextRequest(action) {
  interceptRequest = (method) => {
    if (method !== 'extractText') return undefined;
    interceptRequest = () => {};
    return action();
  };
}

async function addGeneratedPdf(pdf, name = 'scan.pdf') {
  files.externalFiles.set(name, (await pdf).bytes);
  return (await addPdf({ uri: name, name }, { isInLibrary: true })).documentId;
}

const waitUntil = (checkCondition) => waitFor(checkCondition, { interval: 5, timeout: 5_000 });

async function waitForOutcome(documentId) {
  await waitUntil(() => expect(extractionOutcomes.get(documentId)).toBeDefined());
  await waitForIdle();
  return extractionOutcomes.get(documentId).outcome;
}

const waitForIdle = () => waitUntil(() => expect(useMountedEngines.getState().engines).toEqual([]));
const readFlow = async (documentId) => readFlowParagraphs(await loadReadingText(documentId));
const listTextPaths = () => [...files.contents.keys()].filter((path) => /^temporary|\/text\//.test(path));

beforeEach(async () => {
  ({ files } = await installTestServices());
  requests = [];
  interceptRequest = () => {};
  stopHosting = hostEngines();
  stopQueue = startExtractionQueue();
});

afterEach(() => {
  stopQueue();
  stopHosting();
  jest.restoreAllMocks();
});

it('stores the summary, cover, links and text of an added PDF', async () => {
  const documentId = await addGeneratedPdf(createProsePdf({ pageCount: 2 }));

  expect(await waitForOutcome(documentId)).toBe('ready');

  const paths = getDocumentPaths(documentId);
  const { wordCount } = await loadReadingText(documentId);
  expect(documents.get(documentId)).toMatchObject({ title: 'Tide Tables', pageCount: 2, wordCount });
  expect([...files.contents.keys()]).toEqual(
    expect.arrayContaining([paths.info, paths.outline, paths.cover, `${paths.linksDirectory}/0.json`]),
  );
});

it('keeps a title that the user has chosen', async () => {
  interceptRequest = (method, parameters) => method === 'readSummary' && renameDocument(parameters.fileId, 'Mine');
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES, 'Tide Tables'));

  await waitForOutcome(documentId);

  expect(documents.get(documentId).title).toBe('Mine');
});

it.each([
  ['passwordRequired', createLockedPdf],
  ['noText', createTextlessPdf],
])('records %s and stores no text', async (expectedOutcome, createFile) => {
  expect(await waitForOutcome(await addGeneratedPdf(createFile()))).toBe(expectedOutcome);
  expect(listTextPaths()).toEqual([]);
});

it('reports progress up to 1', async () => {
  const progresses = [];
  const unsubscribe = useRunningExtraction.subscribe(
    ({ documentId, progress }) => documentId && progresses.push(progress),
  );

  await waitForOutcome(await addGeneratedPdf(createTextlessPdf(60)));
  unsubscribe();

  expect(progresses.some((progress) => progress > 0 && progress < 1)).toBe(true);
  expect(progresses.at(-1)).toBe(1);
});

it('reads the summary of a new PDF before it finishes the text of an earlier one', async () => {
  let secondId;
  interceptFirstTextRequest(async () => (secondId = await addGeneratedPdf(createPlainPdf(), 'second.pdf')));
  const firstId = await addGeneratedPdf(createTextlessPdf(60));

  await waitForOutcome(firstId);

  expect(requests.indexOf(`renderCover ${secondId}`)).toBeGreaterThan(0);
  expect(requests.indexOf(`renderCover ${secondId}`)).toBeLessThan(requests.lastIndexOf(`extractText ${firstId}`));
});

it('finishes a document that the user opens before the one under way', async () => {
  let secondId;
  interceptFirstTextRequest(async () => {
    secondId = await addGeneratedPdf(createPlainPdf(), 'second.pdf');
    await markDocumentOpened(secondId);
  });
  const firstId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));

  await waitForOutcome(firstId);

  expect(extractionOutcomes.getAll().map(({ id }) => id)).toEqual([secondId, firstId]);
});

it('leaves no text when cancelled, and extracts on retry', async () => {
  interceptFirstTextRequest(() => cancelExtraction(documents.getAll()[0].id));
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));

  expect(await waitForOutcome(documentId)).toBe('cancelled');
  expect(listTextPaths()).toEqual([]);

  await retryExtraction(documentId);
  expect(await waitForOutcome(documentId)).toBe('ready');
});

it('loses no page when the system ends the engine once', async () => {
  interceptFirstTextRequest(() => 'kill');
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));

  await waitForOutcome(documentId);

  expect(await readFlow(documentId)).toEqual(THREE_PAGES);
});

it('leaves out only the page that ends the engine every time', async () => {
  interceptRequest = (method, parameters) =>
    method === 'extractText' && parameters.lastPage >= 2 && !parameters.skippedPages.includes(2) && 'kill';
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));

  await waitForOutcome(documentId);

  expect(await readFlow(documentId)).toEqual(['High water is at noon.', 'Low water follows.']);
});

it('gives up on a file that ends the engine every time, and goes on to the next', async () => {
  interceptRequest = (method, parameters) =>
    method === 'openFile' && documents.get(parameters.fileId).title === 'bad' && 'kill';

  const badId = await addGeneratedPdf(createPlainPdf(THREE_PAGES), 'bad.pdf');
  const goodId = await addGeneratedPdf(createPlainPdf(), 'good.pdf');

  expect([await waitForOutcome(badId), await waitForOutcome(goodId)]).toEqual(['failed', 'ready']);
});

it('runs an interrupted extraction again at the next start', async () => {
  interceptFirstTextRequest(() => stopQueue());
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));
  await waitUntil(() => expect(requests).toContain(`extractText ${documentId}`));
  await waitForIdle();
  expect(listTextPaths()).toEqual([]);

  await restartStores();
  stopQueue = startExtractionQueue();

  expect(await waitForOutcome(documentId)).toBe('ready');
});

it('completes the record when the app was closed just after it stored the text', async () => {
  const documentId = await addGeneratedPdf(createPlainPdf(['The ferry waits.']));
  await waitForOutcome(documentId);
  await documents.update(documentId, { wordCount: 0 });

  await retryExtraction(documentId);
  await waitForOutcome(documentId);

  expect(documents.get(documentId).wordCount).toBe(3);
});

it('leaves no file of a document that is deleted meanwhile', async () => {
  interceptRequest = (method, parameters) => method === 'readSummary' && deleteDocument(parameters.fileId);
  const documentId = await addGeneratedPdf(createPlainPdf());

  await waitUntil(() => expect(requests).toContain(`closeFile ${documentId}`));
  await waitForIdle();

  expect([...files.contents.keys()]).toEqual([]);
  expect(extractionOutcomes.getAll()).toEqual([]);
});

it('waits for the file of a synced document', async () => {
  stopQueue();
  const documentId = await addGeneratedPdf(createPlainPdf());
  const { pdf } = getDocumentPaths(documentId);
  await files.movePath(pdf, 'download');
  stopQueue = startExtractionQueue();

  await files.movePath('download', pdf);
  await refreshDocumentFiles(documentId);

  expect(await waitForOutcome(documentId)).toBe('ready');
});

it('says that storage is full when the text cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  interceptFirstTextRequest(() => void jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('ENOSPC')));

  expect(await waitForOutcome(await addGeneratedPdf(createPlainPdf()))).toBe('failed');
  expect(useToastStore.getState().toast.message).toMatch(/out of storage/);
});

it('extracts a damaged text again', async () => {
  const documentId = await addGeneratedPdf(createPlainPdf(THREE_PAGES));
  await waitForOutcome(documentId);
  await files.writeFile(`${getDocumentPaths(documentId).textDirectory}/0.json`, '{"text":');

  await expect(readFlow(documentId)).rejects.toThrow('we’re preparing it again');

  await waitUntil(async () => expect(await readFlow(documentId)).toEqual(THREE_PAGES));
  expect(await waitForOutcome(documentId)).toBe('ready');
});
