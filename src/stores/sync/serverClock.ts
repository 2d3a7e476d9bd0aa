import {
  CLOCK_TOLERANCE_MS,
  computeClockOffset,
  correctWriteTime,
  type ClockSample,
} from '../../domain/sync/clockCorrection';
import { getCorrectedTime, serverClockOffset } from '../device';
import { SYNCED_COLLECTIONS } from './collections';
import { syncState } from './syncState';

/** Follows the server's clock. When the device's was wrong, the writes that wait to be sent are corrected too. */
export async function correctClock(sample: ClockSample): Promise<void> {
  const offset = computeClockOffset(serverClockOffset.get(), sample);
  const offsetChange = offset - serverClockOffset.get();
  if (offsetChange === 0) return;
  // Nothing is awaited until every write has started, so no record is stamped between the two corrections.
  const writes = [serverClockOffset.set(offset)];
  if (Math.abs(offsetChange) > CLOCK_TOLERANCE_MS) {
    const { lastContactAt } = syncState.get();
    const now = getCorrectedTime();
    for (const { table } of SYNCED_COLLECTIONS) {
      const dirtyRecords = table.getAllStored().filter((record) => record.isDirty);
      writes.push(
        table.putRows(
          dirtyRecords.map((record) => ({
            ...record,
            updatedAt: correctWriteTime(record.updatedAt, offsetChange, lastContactAt, now),
          })),
        ),
      );
    }
  }
  await Promise.all(writes);
}
