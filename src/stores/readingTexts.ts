import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { UserError } from '../domain/errors';
import { MANIFEST_FILE_NAME, type TextFile } from '../domain/readingText/format';
import { ReadingText } from '../domain/readingText/ReadingText';
import { TEMPORARY_DIRECTORY } from '../services/files';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';
import { refreshDocumentFiles } from './documentFiles';
import { getDocumentPaths } from './documentPaths';
import { documents } from './documents';
import { extractionOutcomes, retryExtraction } from './extraction';
import { queryClient } from './queryClient';
import { findCloudFile } from './sync/cloudFiles';
import { reportError } from './toasts';

/** A text is discarded once a run, so that a fault which recurs cannot repeat the work without end. */
const discardedIds = new Set<string>();

/** A PDF's text is then extracted again, and an article's is offered for download. */
async function discardText(documentId: string): Promise<void> {
  if (discardedIds.has(documentId)) return;
  discardedIds.add(documentId);
  await getServices().files.removePath(getDocumentPaths(documentId).textDirectory);
  await refreshDocumentFiles(documentId);
  await retryExtraction(documentId);
}

function handleDamagedText(documentId: string, cause: unknown): never {
  const isPdf = documents.get(documentId)?.type === 'pdf';
  // Without a cloud copy, an article's other files are all that is left of it.
  if (isPdf || findCloudFile(documentId, 'text')) discardText(documentId).catch(reportError);
  const message = isPdf
    ? 'The text of this PDF was damaged, so we’re preparing it again.'
    : 'Part of this article is damaged and can’t be read.';
  throw new UserError(message, { cause });
}

async function openStoredText(documentId: string): Promise<ReadingText | null> {
  const { files } = getServices();
  const { textDirectory } = getDocumentPaths(documentId);
  // Read first: an extraction that ends during the next line has lost nothing.
  const wasExtracted = extractionOutcomes.get(documentId)?.outcome === 'ready';
  if ((await files.getSize(`${textDirectory}/${MANIFEST_FILE_NAME}`)) === null) {
    if (wasExtracted) retryExtraction(documentId).catch(reportError);
    return null;
  }
  return ReadingText.open(
    (name) => files.readText(`${textDirectory}/${name}`),
    (cause) => handleDamagedText(documentId, cause),
  );
}

function createReadingTextQuery(documentId: string): UseQueryOptions<ReadingText | null> {
  return {
    // `refreshDocumentFiles` invalidates the keys with this prefix.
    queryKey: ['documentFiles', documentId, 'readingText'],
    queryFn: () => openStoredText(documentId),
    staleTime: Infinity,
    structuralSharing: false,
  };
}

/** Null while the document has no reading text on this device. */
export function loadReadingText(documentId: string): Promise<ReadingText | null> {
  return queryClient.fetchQuery(createReadingTextQuery(documentId));
}

/** `data` is null while the document has no reading text on this device. */
export function useReadingText(documentId: string): UseQueryResult<ReadingText | null> {
  return useQuery(createReadingTextQuery(documentId));
}

/**
 * Stores a document's reading text. `produceFiles` writes into a temporary directory, which replaces the stored text
 * only when it resolves, so a failure or an interruption leaves no partial text.
 */
export async function storeReadingText(
  documentId: string,
  produceFiles: (writeFiles: (textFiles: readonly TextFile[]) => Promise<void>) => Promise<void>,
): Promise<void> {
  const { files } = getServices();
  const temporaryDirectory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    await produceFiles(async (textFiles) => {
      for (const { name, content } of textFiles) await files.writeFile(`${temporaryDirectory}/${name}`, content);
    });
    await files.movePath(temporaryDirectory, getDocumentPaths(documentId).textDirectory);
  } finally {
    await files.removePath(temporaryDirectory);
  }
  await refreshDocumentFiles(documentId);
}
