import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

/** The height that the dock takes above the safe area; 0 outside the tabs. */
export const DockSpaceContext = createContext(0);

/** The height that the listen bar takes above the dock or the safe area; 0 while it is closed. */
export const useFloatingBarSpace = create<number>(() => 0);

/** The space that a screen keeps free at its bottom: the safe area, the dock and the listen bar. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + useContext(DockSpaceContext) + useFloatingBarSpace();
}
