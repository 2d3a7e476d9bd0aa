import { z } from 'zod';
import { create } from 'zustand';
import { timestampSchema } from '../../domain/records';
import { signedInAccount } from '../session';
import { createLocalValue } from '../storage/createLocalValue';

const syncStateSchema = z.object({
  /** The account to which the cursor, the queue and the cloud files belong. Null before the first opt-in. */
  accountId: z.string().nullable(),
  isEnabled: z.boolean(),
  /** Empty before the first page. */
  cursor: z.string(),
  /** The server's time at its last reply. No record received from it is later. */
  lastContactAt: timestampSchema,
  /** The server's time when everything was last sent and received. */
  lastSyncAt: timestampSchema.nullable(),
  fileQuotaBytes: z.int().min(0),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  isEnabled: false,
  cursor: '',
  lastContactAt: 0,
  lastSyncAt: null,
  fileQuotaBytes: 0,
};

export const syncState = createLocalValue('syncState', syncStateSchema, INITIAL_SYNC_STATE);

export function updateSyncState(changes: Partial<SyncState>): Promise<void> {
  return syncState.set({ ...syncState.get(), ...changes });
}

/** Whether the signed-in account is the one that this library syncs with. */
export function isSyncAccountSignedIn(): boolean {
  return syncState.get().accountId === signedInAccount.get()?.id;
}

export function isSyncOn(): boolean {
  return syncState.get().isEnabled && isSyncAccountSignedIn();
}

export function useIsSyncOn(): boolean {
  const { isEnabled, accountId } = syncState.useValue();
  return signedInAccount.useValue()?.id === accountId && isEnabled;
}

export type SyncStatus = 'upToDate' | 'syncing' | 'waiting';

export interface SyncActivity {
  recordStatus: SyncStatus;
  fileStatus: SyncStatus;
  upload: { title: string; fraction: number } | null;
  /** What holds sync up, in the user's words, when it is not the connection. */
  problem: string | null;
  /** Some files exceed the account's quota. Records still sync. */
  isCloudFull: boolean;
}

export const useSyncActivity = create<SyncActivity>(() => ({
  recordStatus: 'syncing',
  fileStatus: 'upToDate',
  upload: null,
  problem: null,
  isCloudFull: false,
}));

export function getSyncStatus({ recordStatus, fileStatus }: SyncActivity): SyncStatus {
  return recordStatus === 'upToDate' ? fileStatus : recordStatus;
}

/** Ends a run whose account or opt-in has gone, before it writes anything more. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('sync was stopped');
}
