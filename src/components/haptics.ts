import { selectionAsync } from 'expo-haptics';

/** The light tick for toggles and selection. A phone without a haptic engine rejects, which is harmless. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}
