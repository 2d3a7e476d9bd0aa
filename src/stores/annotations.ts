import { bookmarkSchema, highlightSchema } from '../domain/records';
import { createCollection } from './storage/createCollection';

export const bookmarks = createCollection('bookmark', bookmarkSchema, { getGroupKey: (record) => record.documentId });

export const highlights = createCollection('highlight', highlightSchema, {
  getGroupKey: (record) => record.documentId,
});
