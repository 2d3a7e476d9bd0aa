import type { ReactElement } from 'react';
import { IconButton } from '../../../components/Button';
import { ReadingHeader } from '../../../components/Header';
import { formatNumber, formatReadingTime } from '../../../domain/formatting';
import { documents } from '../../../stores/documents';
import { leaveReader } from '../DocumentGate';
import { useReader, useReaderState } from '../readerContext';
import { useContents } from '../useContents';

function useSubtitle(pageCount: number | null): string {
  const { entries, findSectionIndex } = useContents();
  return useReaderState(({ position, viewMode, text }) => {
    if (position.page === null) {
      return text ? `${formatReadingTime(text.wordCount - (position.wordIndex ?? 0))} left` : '';
    }
    const section = viewMode === 'page' ? entries[findSectionIndex(position)] : undefined;
    return section?.title ?? `Page ${formatNumber(position.page)}${pageCount ? ` of ${formatNumber(pageCount)}` : ''}`;
  });
}

export function ReaderHeader(): ReactElement {
  const reader = useReader();
  const document = documents.useRow(reader.documentId);
  const sourceUrl = document?.type === 'article' ? document.sourceUrl : null;
  const isPageView = useReaderState((state) => state.viewMode === 'page');
  const subtitle = useSubtitle(document?.pageCount ?? null);

  const switchView = (): void => {
    if (!isPageView) reader.setViewMode('page');
    else if (reader.requireText()) reader.setViewMode('text');
  };
  const actions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => reader.requireText() && reader.openSheet({ name: 'search' })}
      />
      <IconButton icon="text-outline" label="Display options" onPress={() => reader.openSheet({ name: 'display' })} />
      {!!sourceUrl && (
        <IconButton
          icon="open-outline"
          label="Open original"
          onPress={() => reader.openSheet({ name: 'link', url: sourceUrl })}
        />
      )}
      {document?.type === 'pdf' && (
        <IconButton
          icon={isPageView ? 'reader-outline' : 'document-outline'}
          label={isPageView ? 'Text view' : 'Page view'}
          onPress={switchView}
        />
      )}
    </>
  );
  return <ReadingHeader title={document?.title ?? ''} subtitle={subtitle} onBack={leaveReader} actions={actions} />;
}
