import { signedInAccount } from '../session';
import { forgetCloudFiles } from './cloudFiles';
import { SYNCED_COLLECTIONS } from './collections';
import { resetReplication } from './replicate';
import { INITIAL_SYNC_STATE, isSyncAccountSignedIn, syncState, updateSyncState } from './syncState';

/** What was deleted before an account's opt-in is neither uploaded to it nor deleted from it. */
async function discardDeletedRecords(): Promise<void> {
  for (const { table } of SYNCED_COLLECTIONS) {
    await table.removeRows(table.getAllStored().flatMap(({ id, deleted }) => (deleted ? id : [])));
  }
}

/** The opt-in. For an account that this library has not synced with, it queues the whole library. */
export async function turnOnSync(): Promise<void> {
  const account = signedInAccount.get();
  if (!account) throw new Error('turnOnSync was called with no account signed in');
  if (isSyncAccountSignedIn()) return updateSyncState({ isEnabled: true });
  await discardDeletedRecords();
  await resetReplication();
  await updateSyncState({ accountId: account.id, isEnabled: true, lastSyncAt: null });
}

export function turnOffSync(): Promise<void> {
  return updateSyncState({ isEnabled: false });
}

/** Call it when the account that this library syncs with has been deleted. */
export async function forgetSyncAccount(): Promise<void> {
  await syncState.set(INITIAL_SYNC_STATE);
  await forgetCloudFiles();
}
