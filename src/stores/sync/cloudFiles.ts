import { z } from 'zod';
import type { ApiSchemas } from '../../services/api/client';
import { createTable } from '../storage/createTable';
import { decodeLiveRecord, type WireRecord } from './wireRecords';

/** The collection in which the server announces files. */
const FILE_COLLECTION = 'file';

export type FileKind = ApiSchemas['FileKind'];

const cloudFileSchema = z.object({
  /** `DOCUMENT_ID:KIND` */
  id: z.string(),
  sha256: z.hash('sha256'),
  byteCount: z.int().min(0),
});

export type CloudFile = z.infer<typeof cloudFileSchema>;

export function getCloudFileId(documentId: string, kind: FileKind): string {
  return `${documentId}:${kind}`;
}

export function getDocumentIdOfFile(cloudFileId: string): string {
  return cloudFileId.split(':', 1)[0]!;
}

/** The files that the server holds, grouped by document. */
export const cloudFiles = createTable('cloudFile', cloudFileSchema, {
  getGroupKey: ({ id }) => getDocumentIdOfFile(id),
});

export function findCloudFile(documentId: string, kind: FileKind): CloudFile | undefined {
  return cloudFiles.get(getCloudFileId(documentId, kind));
}

export function sumBytes(files: readonly CloudFile[]): number {
  return files.reduce((total, { byteCount }) => total + byteCount, 0);
}

export async function applyCloudFileRecords(wireRecords: readonly WireRecord[]): Promise<void> {
  const records = wireRecords.filter(({ collection }) => collection === FILE_COLLECTION);
  await cloudFiles.removeRows(records.filter(({ deleted }) => deleted).map(({ id }) => id));
  await cloudFiles.putRows(
    records.filter(({ deleted }) => !deleted).flatMap((record) => decodeLiveRecord(cloudFileSchema, record) ?? []),
  );
}

export function forgetCloudFiles(): Promise<void> {
  return cloudFiles.removeRows(cloudFiles.getAll().map(({ id }) => id));
}
