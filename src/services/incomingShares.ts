import type { ExternalFile } from './picker';

/** What another app hands over with Share or "Open with". */
export type IncomingShare =
  { kind: 'text'; text: string } | { kind: 'pdf'; file: ExternalFile } | { kind: 'unsupported' };

/** A shared file is readable only until the returned promise settles. */
export type ShareHandler = (share: IncomingShare) => Promise<void>;

export interface IncomingShareService {
  /** Delivers the share that started the app and each later one, once and in order. Returns the unsubscribe function. */
  subscribe(handleShare: ShareHandler): () => void;
}
