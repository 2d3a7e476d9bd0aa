import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { MANIFEST_FILE_NAME, type TextFile } from '../domain/readingText/format';
import { ReadingText } from '../domain/readingText/ReadingText';
import { TEMPORARY_DIRECTORY } from '../services/files';
import { createId } from '../services/ids';
import { getServices } from '../services/Services';
import { createDocumentFileQuery, refreshDocumentFiles } from './documentFiles';
import { getDocumentPaths } from './documentPaths';
import { queryClient } from './queryClient';

function createReadingTextQuery(documentId: string): UseQueryOptions<ReadingText | null> {
  const { textDirectory } = getDocumentPaths(documentId);
  return createDocumentFileQuery(documentId, `${textDirectory}/${MANIFEST_FILE_NAME}`, () =>
    ReadingText.open((name) => getServices().files.readText(`${textDirectory}/${name}`)),
  );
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
