import { expect, test } from '@playwright/test';
import { NETWORKS, createAccountDevices, createCredentials, syncInTurn } from '../../test/syncDevice/createDevice';

const HOUR_MS = 3_600_000;

/** Two devices that share one document with one highlight. */
async function createSyncedPair(clockErrorsMs = [0, 0]) {
  const credentials = createCredentials();
  const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, clockErrorsMs, credentials);
  const documentId = await a.addDocument('%PDF tide tables');
  const highlightId = await a.addHighlight(documentId, 'salt');
  await syncInTurn(a, b);
  return { a, b, credentials, documentId, highlightId };
}

test('a device that opens a document without moving takes the other device’s page', async () => {
  const { a, b, documentId } = await createSyncedPair();
  await a.savePagePosition(documentId, 20);
  await syncInTurn(a, b);

  await a.savePagePosition(documentId, 80);
  await b.markDocumentOpened(documentId);
  await b.savePagePosition(documentId, 20);
  await syncInTurn(a, b, a);

  expect([a, b].map((device) => device.progressRecords.get(documentId)?.position.page)).toEqual([80, 80]);
});

for (const order of ['A first', 'B first']) {
  test(`B’s later edit beats one from A, whose clock is an hour fast, when ${order} syncs`, async () => {
    const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, [HOUR_MS, 0]);
    await a.runAsMinutesAgo(1, () => a.settingRecords.save({ id: 'fontSize', value: 20 }));
    await b.settingRecords.save({ id: 'fontSize', value: 24 });

    await (order === 'A first' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));

    expect([a.getSetting('fontSize'), b.getSetting('fontSize')]).toEqual([24, 24]);
  });
}

test('an edit survives the device’s clock being changed before it is sent', async () => {
  const { a, b, highlightId } = await createSyncedPair();
  await b.highlights.update(highlightId, { text: 'sea salt' });

  b.conditions.clockErrorMs = HOUR_MS;
  await syncInTurn(b, a);

  expect(a.listHighlightTexts()).toEqual(['sea salt']);
});

test('a highlight deleted offline stays deleted when another device pushes its old copy', async () => {
  const { a, b, highlightId } = await createSyncedPair();
  await a.highlights.remove(highlightId);
  await b.highlights.table.putRows([{ ...b.highlights.get(highlightId)!, isDirty: true }]);

  await syncInTurn(b, a, b);

  expect([a.listHighlightTexts(), b.listHighlightTexts()]).toEqual([[], []]);
});

test('a delete sends none of the record’s fields', async () => {
  const { a, documentId } = await createSyncedPair();
  await a.deleteDocument(documentId);
  const sentData: string[] = [];

  await a.syncRecords(async (request) => {
    if (request.method === 'POST') sentData.push(...(await request.clone().json()).records.map(({ data }) => data));
    return fetch(request);
  });

  expect(sentData).toEqual(['', '']);
});

test('a delete reaches a full account, and the records that were refused follow it', async () => {
  const { a, b, documentId, highlightId } = await createSyncedPair();
  await a.addHighlight(documentId, 'tide');
  await a.highlights.remove(highlightId);
  let isFull = true;

  await a.syncRecords(async (request) => {
    if (request.method === 'POST') isFull &&= (await request.clone().json()).records.some(({ deleted }) => !deleted);
    const isRefused = isFull && request.method === 'POST';
    return isRefused ? Response.json({ code: 'quota_exceeded', message: '' }, { status: 413 }) : fetch(request);
  });
  await b.syncRecords();

  expect(b.listHighlightTexts()).toEqual(['tide']);
});

test('an edit made while its record is being pushed is sent too', async () => {
  const { a, b, highlightId } = await createSyncedPair();
  await a.highlights.update(highlightId, { text: 'first' });

  await a.syncRecords(async (request) => {
    if (request.method === 'POST') await a.highlights.update(highlightId, { text: 'second' });
    return fetch(request);
  });
  await b.syncRecords();

  expect(b.listHighlightTexts()).toEqual(['second']);
});

test('an edit queued offline survives a restart', async () => {
  const { a, b, documentId } = await createSyncedPair();
  await a.addHighlight(documentId, 'tide');
  await expect(a.syncRecords(NETWORKS.offline)).rejects.toThrow('No connection');

  await a.loadStorage();
  await syncInTurn(a, b);

  expect(b.listHighlightTexts()).toEqual(['salt', 'tide']);
});

test('the default and the onboarding theme of a second device reset no setting', async () => {
  const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, [0, 0]);
  await a.settingRecords.save({ id: 'theme', value: 'sepia' });
  await a.settingRecords.save({ id: 'defaultWpm', value: 500 });
  await b.onboardingTheme.set('dark');

  await syncInTurn(a, b, a);

  for (const device of [a, b])
    expect([device.getSetting('theme'), device.getSetting('defaultWpm')]).toEqual(['sepia', 500]);
});

test('the same PDF on two devices becomes one document with both sets of annotations', async () => {
  const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, [0, 1000]);
  const firstId = await a.addDocument('%PDF tide tables');
  await a.addHighlight(firstId, 'salt');
  const secondId = await b.addDocument('%PDF tide tables');
  await b.addHighlight(secondId, 'tide');
  await b.renameDocument(secondId, 'My tables');
  await b.savePagePosition(secondId, 7);

  await syncInTurn(a, b, a);

  for (const device of [a, b]) {
    const [document, ...others] = device.documents.getAll();
    expect([document.title, others]).toEqual(['My tables', []]);
    expect(device.highlights.getGroup(document.id)).toHaveLength(2);
    expect(device.progressRecords.get(document.id)?.position.page).toBe(7);
    expect(await device.files.readText(`documents/${document.id}/original.pdf`)).toBe('%PDF tide tables');
  }
});

test('an unsent highlight survives its document being merged on another device', async () => {
  const [a, b] = await createAccountDevices(process.env.E2E_API_URL!, [0, 0]);
  const survivorId = await a.runAsMinutesAgo(1, () => a.addDocument('%PDF tide tables'));
  const duplicateId = await b.addDocument('%PDF tide tables');
  await syncInTurn(b, a);
  await b.addHighlight(duplicateId, 'unsent');

  await syncInTurn(b, a);

  expect(a.highlights.getGroup(survivorId).map(({ text }) => text)).toEqual(['unsent']);
});

test('deleting a document removes its files and unsent highlights on the other device', async () => {
  const { a, b, documentId } = await createSyncedPair();
  await a.addHighlight(documentId, 'unsent');
  await b.deleteDocument(documentId);

  await syncInTurn(b, a, b);

  expect([a.documents.getAll(), a.listHighlightTexts(), b.listHighlightTexts()]).toEqual([[], [], []]);
  expect(a.files.contents.size).toBe(0);
});

test('a PDF that was only opened is not synced until it is added to the library', async () => {
  const { a, b } = await createSyncedPair();
  await a.addHighlight(await a.addDocument('%PDF payslip', { isInLibrary: false }), 'private');
  await syncInTurn(a, b);
  expect([b.documents.getAll().length, b.listHighlightTexts()]).toEqual([1, ['salt']]);

  await a.addDocument('%PDF payslip');
  await syncInTurn(a, b);

  expect([b.documents.getAll().length, b.listHighlightTexts()]).toEqual([2, ['private', 'salt']]);
});

test('more than a batch and a page of records arrive, past one that is too large', async () => {
  const { a, b, documentId } = await createSyncedPair();
  await a.addHighlight(documentId, 'x'.repeat(300_000));
  for (let index = 0; index < 1100; index++) await a.addHighlight(documentId, `highlight ${index}`);

  await syncInTurn(a, b);

  expect(b.highlights.getAll()).toHaveLength(1101);
  expect(a.useSyncActivity.getState().problem).toBe('A highlight is too long to sync, so it stays on this device.');
});

test('a device whose cursor the server no longer knows sends its records again', async () => {
  const { a, b, highlightId } = await createSyncedPair();
  // The state after a restore: a write that was acknowledged and that the server lacks.
  await a.highlights.table.putRows([{ ...a.highlights.get(highlightId)!, id: 'lost', text: 'tide' }]);
  await a.updateSyncState({ cursor: 'earlier-epoch.7' });

  await syncInTurn(a, b);

  expect(b.listHighlightTexts()).toEqual(['salt', 'tide']);
});

test('edits queued for one account reach another only after the opt-in, without what was deleted', async () => {
  const { a, documentId, highlightId } = await createSyncedPair();
  const otherCredentials = createCredentials();
  const [other] = await createAccountDevices(process.env.E2E_API_URL!, [0], otherCredentials);
  await a.addHighlight(documentId, 'queued');
  await a.highlights.remove(highlightId);

  await a.signIn(otherCredentials);
  expect(a.isSyncOn()).toBe(false);

  await a.turnOnSync();
  await syncInTurn(a, other);
  expect(other.highlights.table.getAllStored().map(({ text }) => text)).toEqual(['queued']);
  expect(other.documents.getAll()).toHaveLength(1);
});

test('a 401 signs the device out and keeps its library', async () => {
  const { a, b, credentials } = await createSyncedPair();
  await a.deleteAccount(credentials.password);

  await expect(b.syncRecords()).rejects.toThrow('401');

  expect([b.getAccount(), b.isSyncOn(), b.listHighlightTexts()]).toEqual([null, false, ['salt']]);
});
