import { useSyncExternalStore } from 'react';
import { navigation } from '../../stores/navigation';

function subscribeToNavigation(listener: () => void): () => void {
  return navigation.addListener('state', listener);
}

function isOnTabs(): boolean {
  const state = navigation.isReady() ? navigation.getRootState() : undefined;
  return state?.routes[state.index]?.name === 'Tabs';
}

/** Whether the top screen is one of the tabs, under the dock. */
export function useIsOnTabs(): boolean {
  return useSyncExternalStore(subscribeToNavigation, isOnTabs);
}
