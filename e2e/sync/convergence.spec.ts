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
      choice: fc.nat({ max: 5 }),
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

function describeVersion({ text, deleted }): string {
  return deleted ? `${text} (deleted)` : text;
}

function listRecords(collection) {
  return collection.table.getAllStored().sort((first, second) => first.id.localeCompare(second.id));
}

async function runSteps(devices: Device[], steps) {
  /** By highlight, the writes that no later write has knowingly replaced. Its final version must be one of them. */
  const candidates = new Map<string, Set<string>>();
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
    } else if (action === 'create') {
      // Devices add the same two PDFs, so their documents must merge.
      candidates.set(await device.addHighlight(await device.addDocument(`%PDF ${choice % 2}`), text), new Set([text]));
    } else {
      const known = [...device.highlights.getAll()].sort((first, second) => first.text.localeCompare(second.text));
      const highlight = known[choice % known.length];
      if (!highlight) continue;
      await (action === 'edit'
        ? device.highlights.update(highlight.id, { text })
        : device.highlights.remove(highlight.id));
      candidates.get(highlight.id)!.delete(describeVersion(highlight));
      candidates.get(highlight.id)!.add(describeVersion(device.highlights.table.getStored(highlight.id)!));
    }
  }
  return candidates;
}

test('three devices converge and lose no write, through faults and with clocks an hour off', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50 }), async (steps) => {
    const devices = await createAccountDevices(process.env.E2E_API_URL!, [0, HOUR_MS, -HOUR_MS]);
    const candidates = await runSteps(devices, steps);

    await syncInTurn(...devices, ...devices, ...devices);

    const [first, ...others] = devices;
    for (const other of others) {
      expect(listRecords(other.highlights)).toEqual(listRecords(first.highlights));
      expect(listRecords(other.documents)).toEqual(listRecords(first.documents));
    }
    for (const [id, versions] of candidates)
      expect([...versions]).toContain(describeVersion(first.highlights.table.getStored(id)!));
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
