import { expect, test } from '@playwright/test';
import { NETWORKS, createAccountDevices, syncInTurn, type Device } from '../../test/syncDevice/createDevice';

const PDF_CONTENT = '%PDF tide tables '.repeat(40_000);

/** A has a PDF with a cover and a reading text, and B has its record. */
async function createPairWithPdf() {
  const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, [0, 0]);
  const directory = `documents/${await a.addDocument(PDF_CONTENT)}`;
  await a.files.writeFile(`${directory}/cover.jpg`, new Uint8Array([255, 216, 0]));
  await a.files.writeFile(`${directory}/text/manifest.json`, '{"formatVersion":1}');
  await a.files.writeFile(`${directory}/text/0.json`, '{"text":"été 我有"}');
  await syncInTurn(a, b);
  return { a, b, directory };
}

async function uploadAndAnnounce(from: Device, to: Device) {
  await from.syncAllFiles();
  await to.syncRecords();
  await to.syncAllFiles();
}

function listContents({ files }: Device) {
  return Object.fromEntries([...files.contents].map(([path, bytes]) => [path, bytes.toString('base64')]));
}

function downloadAll(device: Device) {
  return device.downloadDocuments(device.documents.getAll(), new AbortController().signal);
}

test('only the cover arrives before the first open', async () => {
  const { a, b, directory } = await createPairWithPdf();

  await uploadAndAnnounce(a, b);

  expect([...b.files.contents.keys()]).toEqual([`${directory}/cover.jpg`]);
});

test('a download gives the same PDF and reading text', async () => {
  const { a, b } = await createPairWithPdf();
  await uploadAndAnnounce(a, b);

  await downloadAll(b);

  expect(listContents(b)).toEqual(listContents(a));
});

test('an upload whose reply was lost is not sent again once the server has announced it', async () => {
  const { a } = await createPairWithPdf();
  a.conditions.network = NETWORKS.losesReplies;
  await expect(a.syncAllFiles()).rejects.toThrow('No connection');
  await a.syncRecords();
  const uploadedKinds: string[] = [];
  a.conditions.network = (request) => {
    uploadedKinds.push(new URL(request.url).pathname.split('/').at(-1)!);
    return fetch(request);
  };

  await a.syncAllFiles();

  expect(uploadedKinds).toEqual(['text', 'pdf']);
});

test('an interrupted download leaves no PDF, and resumes where it stopped', async () => {
  const { a, b, directory } = await createPairWithPdf();
  await uploadAndAnnounce(a, b);
  const isFirstPart = (request: Request) => request.headers.get('Range')!.startsWith('bytes=0-');
  b.conditions.network = (request) => (isFirstPart(request) ? fetch(request) : NETWORKS.offline());
  await expect(downloadAll(b)).rejects.toThrow('No connection');
  expect(await b.files.getSize(`${directory}/original.pdf`)).toBeNull();

  b.conditions.network = (request) => (isFirstPart(request) ? NETWORKS.offline() : fetch(request));
  await downloadAll(b);

  expect(listContents(b)).toEqual(listContents(a));
});

test('a download that does not match its hash is discarded', async () => {
  const { a, b, directory } = await createPairWithPdf();
  await uploadAndAnnounce(a, b);
  b.conditions.network = async (request) =>
    new Response(new Uint8Array(await (await fetch(request)).arrayBuffer()).reverse());

  await expect(downloadAll(b)).rejects.toThrow('The download was damaged');

  expect([...b.files.contents.keys()]).toEqual([`${directory}/cover.jpg`]);
});

test('a file past the quota stays on its device and holds up no other', async () => {
  const { a, b } = await createPairWithPdf();
  const smallId = await a.addDocument('%PDF small');
  await a.syncRecords();
  await a.updateSyncState({ fileQuotaBytes: 1000 });

  await uploadAndAnnounce(a, b);
  await downloadAll(b);

  expect(a.useSyncActivity.getState()).toMatchObject({ isCloudFull: true, fileStatus: 'upToDate' });
  expect([...b.files.contents.keys()].filter((path) => path.endsWith('.pdf'))).toEqual([
    `documents/${smallId}/original.pdf`,
  ]);
});
