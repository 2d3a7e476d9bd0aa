import { z } from 'zod';
import { anchorSchema } from './readingText/anchors';

export const MAX_TITLE_LENGTH = 200;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);

/** The fields that every synced record has. The collection's write function sets all but `id`. */
export const syncedRecordSchema = z.object({
  id: z.string().min(1),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** The device that made the last write; it breaks ties. */
  deviceId: z.string(),
  /** Whether the server has yet to acknowledge the last write. It never leaves the device. */
  isDirty: z.boolean(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** What a caller supplies to write a synced record. */
export type RecordFields<Synced extends SyncedRecord> = Omit<Synced, Exclude<keyof SyncedRecord, 'id'>>;

export const documentSchema = syncedRecordSchema.extend({
  // The id names the document's directory.
  id: z.uuid(),
  type: z.enum(['pdf', 'article']),
  title: z.string().min(1),
  /** True until the user renames the document, so that the PDF's own title can replace the file name. */
  isTitleAutomatic: z.boolean(),
  sourceUrl: z.string().nullable(),
  /** SHA-256 of a PDF's bytes, or of an article's normalised URL. */
  contentHash: z.string(),
  /** 0 for an article. */
  fileSize: z.int().min(0),
  pageCount: z.int().min(1).nullable(),
  wordCount: z.int().min(0),
  speedEnabled: z.boolean(),
  /** False for a PDF opened from another app until the user adds it. Such a document is neither listed nor synced. */
  isInLibrary: z.boolean(),
  createdAt: timestampSchema,
});

export type DocumentRecord = z.infer<typeof documentSchema>;

/** Its id is the document's id. */
export const progressSchema = syncedRecordSchema.extend({
  position: anchorSchema,
  progressPct: z.number().min(0).max(100),
});

export type ProgressRecord = z.infer<typeof progressSchema>;

export const bookmarkSchema = syncedRecordSchema.extend({
  documentId: z.string(),
  position: anchorSchema,
  label: z.string(),
  createdAt: timestampSchema,
});

export type BookmarkRecord = z.infer<typeof bookmarkSchema>;

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const highlightSchema = syncedRecordSchema.extend({
  documentId: z.string(),
  /** The first and the last word. */
  start: anchorSchema,
  end: anchorSchema,
  /** Offsets into the text that `start.textHash` names. */
  startOffset: z.int().min(0),
  endOffset: z.int().min(0),
  text: z.string(),
  color: z.enum(HIGHLIGHT_COLORS),
  note: z.string().nullable(),
  createdAt: timestampSchema,
});

export type HighlightRecord = z.infer<typeof highlightSchema>;

/** Its id is the setting's key. */
export const settingRecordSchema = syncedRecordSchema.extend({
  value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
});

export type SettingRecord = z.infer<typeof settingRecordSchema>;
