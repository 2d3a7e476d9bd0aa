import type { SyncedRecord } from '../../domain/records';
import { bookmarks, highlights } from '../annotations';
import { documents } from '../documents';
import { progressRecords } from '../progress';
import { settingRecords } from '../settings';
import { goals, readingSessions, streakDays } from '../stats';
import type { Collection } from '../storage/createCollection';

export interface SyncedCollection extends Pick<Collection<SyncedRecord>, 'type' | 'schema' | 'table'> {
  /** The document that a record belongs to and is deleted with. */
  getDocumentId(record: SyncedRecord): string | null;
}

function describeCollection<Synced extends SyncedRecord>(
  { type, schema, table }: Collection<Synced>,
  getDocumentId: (record: Synced) => string | null = () => null,
): SyncedCollection {
  return { type, schema, table, getDocumentId };
}

/** In the order in which they are pushed: a document precedes the records that name it. */
export const SYNCED_COLLECTIONS: readonly SyncedCollection[] = [
  describeCollection(documents, (document) => document.id),
  describeCollection(progressRecords, (progress) => progress.id),
  describeCollection(bookmarks, (bookmark) => bookmark.documentId),
  describeCollection(highlights, (highlight) => highlight.documentId),
  describeCollection(settingRecords),
  describeCollection(goals),
  describeCollection(streakDays),
  describeCollection(readingSessions),
];
