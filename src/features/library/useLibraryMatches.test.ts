import { act, renderHook } from '@testing-library/react-native';
import { useLibraryMatches } from './useLibraryMatches';

const ENTRIES = Array.from({ length: 100 }, (_, index) => ({
  document: { type: 'pdf' },
  foldedTitle: `tide ${index}`,
}));
const renderMatches = (query) => renderHook((text) => useLibraryMatches(ENTRIES, 'all', text), { initialProps: query });

it('counts the whole library while it lists only the first 60', () => {
  const { result } = renderMatches('');
  expect([result.current.matches.length, result.current.countLabel]).toEqual([60, '100 documents']);
});

it('lists the remaining matches on request', () => {
  const { result } = renderMatches('tide');
  expect(result.current.countLabel).toBe('60+ documents');
  act(() => result.current.loadMoreMatches());
  expect([result.current.matches.length, result.current.countLabel]).toEqual([100, '100 documents']);
});

it('returns to the initial limit when the query changes', () => {
  const { result, rerender } = renderMatches('tid');
  act(() => result.current.loadMoreMatches());
  rerender('tide');
  expect(result.current.matches).toHaveLength(60);
});
