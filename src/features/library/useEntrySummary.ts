import { formatCount, formatReadingTime } from '../../domain/formatting';
import { formatOpenedDate, type LibraryEntry } from '../../domain/library';
import { getServices } from '../../services/Services';
import { useExtractionState } from '../../stores/extraction';
import { progressRecords } from '../../stores/progress';
import { useNeedsDownload } from '../../stores/sync/documentContent';

export interface EntrySummary {
  typeLabel: string;
  /** The last opened date and the length, or what is wrong. */
  detail: string;
  hasProblem: boolean;
  needsDownload: boolean;
  percentage: number;
  accessibilityLabel: string;
}

/** What a row and a shelf tile say about a document. */
export function useEntrySummary({ document, openedAt }: LibraryEntry): EntrySummary {
  const percentage = Math.floor(progressRecords.useRow(document.id)?.progressPct ?? 0);
  const { status, progress } = useExtractionState(document.id);
  const hasProblem = status === 'corrupt' || status === 'passwordRequired' || status === 'tooManyPages';
  const needsDownload = useNeedsDownload(document);
  const typeLabel = document.type === 'pdf' ? 'PDF' : 'Article';

  const parts = [needsDownload ? 'Not downloaded' : formatOpenedDate(openedAt, getServices().clock.getTime())];
  if (progress !== null) parts.push(`Preparing ${Math.floor(progress * 100)}%`);
  else if (document.pageCount) parts.push(formatCount(document.pageCount, 'page'));
  else if (document.wordCount > 0) parts.push(formatReadingTime(document.wordCount));
  const detail = hasProblem ? 'Can’t open this file' : parts.join(' · ');

  const speedLabel = document.speedEnabled ? ', speed reading on' : '';
  const accessibilityLabel = `${document.title}, ${typeLabel}${speedLabel}, ${detail}, ${percentage}% read`;
  return { typeLabel, detail, hasProblem, needsDownload, percentage, accessibilityLabel };
}
