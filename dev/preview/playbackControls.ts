import { pauseListening, startListening, stopListening, useListening, useSpokenMark } from '../../src/stores/listening';
import { queryClient } from '../../src/stores/queryClient';
import { exposeControls } from '../controls';

exposeControls('listening', {
  startListening,
  pauseListening,
  stopListening,
  getState: useListening.getState,
  getMark: () => useSpokenMark.getState().mark,
  /** Makes the next opening of a document read its files again. */
  clearFileCache: () => queryClient.clear(),
});
