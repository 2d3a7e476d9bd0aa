import type { DocumentRecord } from '../records';

/** The document into which the others with its `contentHash` merge. Every device chooses the same one. */
export function chooseSurvivor(duplicates: readonly DocumentRecord[]): DocumentRecord | undefined {
  return [...duplicates].sort(
    (first, second) =>
      Number(second.isInLibrary) - Number(first.isInLibrary) ||
      first.createdAt - second.createdAt ||
      (first.id < second.id ? -1 : 1),
  )[0];
}

/** `survivor` with what the user chose on `duplicate`, or null when that adds nothing. */
export function mergeDocumentFields(survivor: DocumentRecord, duplicate: DocumentRecord): DocumentRecord | null {
  const takesTitle = survivor.isTitleAutomatic && !duplicate.isTitleAutomatic;
  const takesSpeedReading = !survivor.speedEnabled && duplicate.speedEnabled;
  if (!takesTitle && !takesSpeedReading) return null;
  return {
    ...survivor,
    ...(takesTitle && { title: duplicate.title, isTitleAutomatic: false }),
    ...(takesSpeedReading && { speedEnabled: true }),
  };
}
