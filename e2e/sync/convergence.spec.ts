import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import {
  NETWORKS,
  createAccountDevices,
  syncInTurn,
  type Device,
  type Network,
} from '../../test/syncDevice/createDevice';

const HOUR_MS = 3_600_000;

const deviceIndex = fc.nat({ max: 2 });
const networkName = fc.constantFrom('online', 'online', 'offline', 'losesReplies', 'repeatsRequests');
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      action: fc.constantFrom('create', 'edit', 'edit', 'delete', 'restart'),
      deviceIndex,
      choice: fc.nat({ max: 2 }),
    }),
  },
  // Up to three devices sync at the same time.
  {
    weight: 4,
    arbitrary: fc.record({
      action: fc.constant('sync'),
      networkNames: fc.array(networkName, { minLength: 3, maxLength: 3 }),
    }),
  },
  // An earlier push arrives again, long after it was sent.
  { weight: 1, arbitrary: fc.record({ action: fc.constant('replay'), choice: fc.nat({ max: 20 }) }) },
);

function listRecords(collection) {
  return [...collection.getAll()].sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns the highlight's id, or undefined when the device has none to change. */
async function writeHighlight(device: Device, action: string, choice: number, text: string) {
  // Devices add the same two PDFs, so their documents must merge.
  if (action === 'create') return device.addHighlight(await device.addDocument(`%PDF ${choice % 2}`), text);
  const known = [...device.highlights.getAll()].sort((first, second) => first.text.localeCompare(second.text));
  const id = known[choice % known.length]?.id;
  if (id) await (action === 'edit' ? device.highlights.update(id, { text }) : device.highlights.remove(id));
  return id;
}

/** Returns, by highlight, the text that any device last wrote to it, unless the last write was a delete. */
async function runSteps(devices: Device[], steps) {
  const lastWrites = new Map<string, string>();
  const pushes: Request[] = [];
  const recordPushes = (network: Network) => (request: Request) => {
    if (request.method === 'POST' && network !== NETWORKS.offline)
      pushes.push(new Request(request.clone(), { signal: null }));
    return network(request);
  };

  for (const [stepIndex, { action, deviceIndex, choice, networkNames }] of steps.entries()) {
    const device = devices[deviceIndex];
    const text = `write ${stepIndex}`;
    if (action === 'sync') {
      const runs = await Promise.allSettled(
        devices.map((each, index) => each.syncRecords(recordPushes(NETWORKS[networkNames[index]]))),
      );
      for (const run of runs) if (run.status === 'rejected') expect(run.reason.message).toContain('No connection');
    } else if (action === 'replay') {
      if (pushes.length > 0) expect((await fetch(pushes[choice % pushes.length].clone())).status).toBe(200);
    } else if (action === 'restart') {
      await device.loadStorage();
    } else {
      // Writes are a minute apart, far more than the error in a measured clock offset, so their order is certain.
      const id = await device.runAsMinutesAgo(steps.length - stepIndex, () =>
        writeHighlight(device, action, choice, text),
      );
      if (id && action === 'delete') lastWrites.delete(id);
      else if (id) lastWrites.set(id, text);
    }
  }
  return lastWrites;
}

test('three devices converge and lose no write, through faults and with clocks an hour off', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50 }), async (steps) => {
    const devices = await createAccountDevices(process.env.E2E_API_URL!, [0, HOUR_MS, -HOUR_MS]);
    const lastWrites = await runSteps(devices, steps);

    await syncInTurn(...devices, ...devices, ...devices);

    const [first, ...others] = devices;
    for (const other of others) {
      expect(listRecords(other.highlights)).toEqual(listRecords(first.highlights));
      expect(listRecords(other.documents)).toEqual(listRecords(first.documents));
    }
    expect(new Map(listRecords(first.highlights).map((record) => [record.id, record.text]))).toEqual(lastWrites);
    for (const { documentId } of first.highlights.getAll()) expect(first.documents.get(documentId)).toBeDefined();
    for (const { contentHash } of first.documents.getAll())
      expect(first.documents.getGroup(contentHash)).toHaveLength(1);
  });
  await fc.assert(property, {
    seed: Number(process.env.SYNC_SEED ?? 9),
    numRuns: Number(process.env.SYNC_RUN_COUNT ?? 12),
    endOnFailure: true,
  });
});
