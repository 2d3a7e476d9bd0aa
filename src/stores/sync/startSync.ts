import { CommonActions } from '@react-navigation/native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { refreshAllowances } from '../allowances';
import { clearEntitlement } from '../entitlement';
import { navigation } from '../navigation';
import { signedInAccount } from '../session';
import { reportError } from '../toasts';
import { startSyncEngine, syncNow } from './engine';
import { lastMerge, type DocumentMerge } from './reconcileDocuments';

async function followAccountChange(): Promise<void> {
  if (!signedInAccount.get()) await clearEntitlement();
  await refreshAllowances();
}

/** Reopens the screens that show a duplicate on the document that it merged into. */
function followMerge({ fromId, toId }: DocumentMerge): void {
  const state = navigation.isReady() ? navigation.getRootState() : undefined;
  const showsDuplicate = ({ params }: { params?: object }): boolean =>
    params !== undefined && 'documentId' in params && params.documentId === fromId;
  if (!state?.routes.some(showsDuplicate)) return;
  const routes = state.routes.map((route) =>
    showsDuplicate(route) ? { key: `${route.name}-${toId}`, name: route.name, params: { documentId: toId } } : route,
  );
  navigation.dispatch(CommonActions.reset({ ...state, routes }));
}

/** Starts sync and what follows the signed-in account. Returns the function that stops them. */
export function startSync(): () => void {
  const subscriptions = [
    // Leaving the app is the last chance to send the reading position; returning, the first to receive one.
    AppState.addEventListener('change', syncNow),
    addNetworkStateListener(({ isConnected }) => isConnected && syncNow()),
    { remove: signedInAccount.subscribe(() => void followAccountChange().catch(reportError)) },
    { remove: lastMerge.subscribe(followMerge) },
    { remove: startSyncEngine() },
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
