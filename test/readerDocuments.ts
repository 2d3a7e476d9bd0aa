import { addSampleArticle } from '../dev/sampleLibrary';
import { buildReadingText } from '../src/domain/readingText/builder';
import { getServices } from '../src/services/Services';
import { getDocumentPaths } from '../src/stores/documentPaths';
import { storeReadingText } from '../src/stores/readingTexts';
import { createPageBlocks } from './readingTexts';

export function storePageTexts(documentId: string, pageTexts: string[]) {
  const { files } = buildReadingText(createPageBlocks(pageTexts), pageTexts.length);
  return storeReadingText(documentId, (writeFiles) => writeFiles(files));
}

/** Stores a PDF as its extraction leaves it, with one paragraph a page, and returns its id. */
export async function addExtractedPdf(pageTexts: string[]) {
  const pageCount = pageTexts.length;
  const documentId = await addSampleArticle('Tides', pageTexts, { type: 'pdf', sourceUrl: null, pageCount });
  const paths = getDocumentPaths(documentId);
  await getServices().files.writeFile(paths.pdf, '%PDF-1.7');
  await getServices().files.writeFile(
    paths.info,
    JSON.stringify({ pageCount, pageSizes: [{ firstPage: 1, width: 420, height: 595 }] }),
  );
  await storePageTexts(documentId, pageTexts);
  return documentId;
}
