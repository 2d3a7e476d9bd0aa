import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { foldText } from './foldText';
import type { DocumentRecord } from './records';

export const LIBRARY_FILTERS = ['all', 'pdf', 'article', 'speed'] as const;
export const LIBRARY_SORTS = ['opened', 'added', 'title'] as const;

export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface LibraryEntry {
  document: DocumentRecord;
  openedAt: number | null;
  foldedTitle: string;
}

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<LibrarySort, (first: LibraryEntry, second: LibraryEntry) => number> = {
  opened: (first, second) =>
    (second.openedAt ?? second.document.createdAt) - (first.openedAt ?? first.document.createdAt),
  added: (first, second) => second.document.createdAt - first.document.createdAt,
  title: (first, second) => titleCollator.compare(first.document.title, second.document.title),
};

/** Folding is the costly part of a search, so each version of a record is folded once. */
const foldedTitles = new WeakMap<DocumentRecord, string>();

function getFoldedTitle(document: DocumentRecord): string {
  if (!foldedTitles.has(document)) foldedTitles.set(document, foldText(document.title));
  return foldedTitles.get(document)!;
}

export function createLibraryEntries(
  documents: readonly DocumentRecord[],
  visits: readonly { id: string; openedAt: number }[],
  sort: LibrarySort,
): LibraryEntry[] {
  const openedTimes = new Map(visits.map(({ id, openedAt }) => [id, openedAt]));
  return documents
    .filter((document) => document.isInLibrary)
    .map((document) => ({
      document,
      openedAt: openedTimes.get(document.id) ?? null,
      foldedTitle: getFoldedTitle(document),
    }))
    .sort(COMPARATORS[sort]);
}

export function filterLibraryEntries(entries: readonly LibraryEntry[], filter: LibraryFilter): LibraryEntry[] {
  return entries.filter(
    ({ document }) => filter === 'all' || (filter === 'speed' ? document.speedEnabled : document.type === filter),
  );
}

/** The first `limit` entries whose title has every word of `query`, ignoring case and accents. */
export function searchLibraryEntries(entries: readonly LibraryEntry[], query: string, limit: number): LibraryEntry[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  const matches: LibraryEntry[] = [];
  for (const entry of entries) {
    if (matches.length === limit) break;
    if (terms.every((term) => entry.foldedTitle.includes(term))) matches.push(entry);
  }
  return matches;
}

export function findLastOpenedEntry(entries: readonly LibraryEntry[]): LibraryEntry | undefined {
  return entries.reduce<LibraryEntry | undefined>(
    (latest, entry) => ((entry.openedAt ?? 0) > (latest?.openedAt ?? 0) ? entry : latest),
    undefined,
  );
}

/** `Today`, `Yesterday`, `4 Jan`, `4 Jan 2024`, or `New` for a document that was never opened. */
export function formatOpenedDate(openedAt: number | null, now: number): string {
  if (openedAt === null) return 'New';
  const dayCount = differenceInCalendarDays(now, openedAt);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(openedAt, isSameYear(now, openedAt) ? 'd MMM' : 'd MMM yyyy');
}
