import { useMemo, useState } from 'react';
import { formatCount } from '../../domain/formatting';
import {
  filterLibraryEntries,
  searchLibraryEntries,
  type LibraryEntry,
  type LibraryFilter,
} from '../../domain/library';

/** FlashList computes a layout for every item in `data`, so a keystroke hands it at most this many. */
const INITIAL_LIMIT = 60;

interface LibraryMatches {
  matches: LibraryEntry[];
  countLabel: string;
  /** Doubles the number of matches, if there may be more. */
  loadMoreMatches: () => void;
}

export function useLibraryMatches(entries: LibraryEntry[], filter: LibraryFilter, query: string): LibraryMatches {
  const [extension, setExtension] = useState({ filter, query, limit: INITIAL_LIMIT });
  if (extension.filter !== filter || extension.query !== query) setExtension({ filter, query, limit: INITIAL_LIMIT });
  const { limit } = extension;
  const candidates = useMemo(() => filterLibraryEntries(entries, filter), [entries, filter]);
  const matches = useMemo(() => searchLibraryEntries(candidates, query, limit), [candidates, query, limit]);
  const isAtLimit = matches.length === limit;

  let countLabel = formatCount(candidates.length, 'document');
  if (query.trim() !== '') countLabel = isAtLimit ? `${limit}+ documents` : formatCount(matches.length, 'document');
  return {
    matches,
    countLabel,
    loadMoreMatches: () => {
      if (isAtLimit) setExtension({ filter, query, limit: 2 * limit });
    },
  };
}
