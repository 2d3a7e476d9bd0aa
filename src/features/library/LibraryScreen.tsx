import { useCallback, useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { createLibraryEntries, type LibraryFilter } from '../../domain/library';
import { documentVisits, documents } from '../../stores/documents';
import { DocumentList } from './DocumentList';
import { EmptyLibrary } from './EmptyLibrary';
import { FilterChips } from './FilterChips';
import { LibraryHeader } from './LibraryHeader';
import { librarySort } from './libraryPreferences';
import { PdfBatchCard } from './PdfBatchCard';

interface LibraryScreenProps {
  /** The streak button in the header. */
  streak?: ReactNode;
  /** The ad above the list. */
  banner?: ReactNode;
}

export function LibraryScreen({ streak, banner }: LibraryScreenProps): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const records = documents.useAll();
  const visits = documentVisits.useAll();
  const sort = librarySort.useValue();
  const entries = useMemo(() => createLibraryEntries(records, visits, sort), [records, visits, sort]);
  const showAll = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);

  if (entries.length === 0) {
    return (
      <Screen>
        <Header title="Library" />
        <PdfBatchCard />
        <EmptyLibrary />
      </Screen>
    );
  }
  return (
    <Screen>
      <LibraryHeader query={query} onChangeQuery={setQuery} streak={streak} />
      <PdfBatchCard />
      <FilterChips filter={filter} onChange={setFilter} />
      <DocumentList entries={entries} filter={filter} query={deferredQuery} banner={banner} onShowAll={showAll} />
    </Screen>
  );
}
