import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { refreshAllowances } from '../allowances';
import { clearEntitlement } from '../entitlement';
import { signedInAccount } from '../session';
import { reportError } from '../toasts';
import { startSyncEngine, syncNow } from './engine';

async function followAccountChange(): Promise<void> {
  if (!signedInAccount.get()) await clearEntitlement();
  await refreshAllowances();
}

/** Starts sync and what follows the signed-in account. Returns the function that stops them. */
export function startSync(): () => void {
  const subscriptions = [
    // Leaving the app is the last chance to send the reading position; returning, the first to receive one.
    AppState.addEventListener('change', syncNow),
    addNetworkStateListener(({ isConnected }) => isConnected && syncNow()),
    { remove: signedInAccount.subscribe(() => void followAccountChange().catch(reportError)) },
    { remove: startSyncEngine() },
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
