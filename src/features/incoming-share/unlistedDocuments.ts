import { subDays } from 'date-fns';
import { getServices } from '../../services/Services';
import { bookmarks, highlights } from '../../stores/annotations';
import { deleteDocument } from '../../stores/deleteDocument';
import { documentVisits, documents } from '../../stores/documents';

const RETENTION_DAYS = 7;

/**
 * Removes the copies of PDFs that were opened from another app and never added. One with highlights or bookmarks
 * joins the library instead, because those exist nowhere else.
 */
export async function removeStaleUnlistedDocuments(): Promise<void> {
  const cutoffTime = subDays(getServices().clock.getTime(), RETENTION_DAYS).getTime();
  for (const { id, isInLibrary, createdAt } of documents.getAll()) {
    if (isInLibrary || (documentVisits.get(id)?.openedAt ?? createdAt) > cutoffTime) continue;
    const isAnnotated = highlights.getGroup(id).length > 0 || bookmarks.getGroup(id).length > 0;
    await (isAnnotated ? documents.update(id, { isInLibrary: true }) : deleteDocument(id));
  }
}
