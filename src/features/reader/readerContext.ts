import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ReaderController } from './ReaderController';
import type { ReaderState } from './readerState';

export const ReaderContext = createContext<ReaderController | null>(null);

export function useReader(): ReaderController {
  const reader = useContext(ReaderContext);
  if (!reader) throw new Error('useReader was called outside ReaderContext');
  return reader;
}

export function useReaderState<Value>(selectValue: (state: ReaderState) => Value): Value {
  return useStore(useReader().store, selectValue);
}
