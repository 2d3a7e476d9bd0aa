import { toByteArray } from 'base64-js';
import { findMeaningfulTitle } from '../../domain/titles';
import type { PdfEngine } from '../../services/pdfEngineClient';
import { getServices } from '../../services/Services';
import { PAGES_PER_LINKS_FILE, getLinksFileName, refreshDocumentFiles } from '../documentFiles';
import { getDocumentPaths } from '../documentPaths';
import { documents } from '../documents';
import { amendDocument } from './amendDocument';

/** Stores what the library and the page view need first: page count, page sizes, title and outline. */
export async function storeSummary(engine: PdfEngine, documentId: string): Promise<void> {
  const { files } = getServices();
  const paths = getDocumentPaths(documentId);
  const { info, title, outline } = await engine.request('readSummary', { fileId: documentId });
  const automaticTitle = documents.get(documentId)?.isTitleAutomatic ? findMeaningfulTitle(title) : null;
  await amendDocument(documentId, { pageCount: info.pageCount, ...(automaticTitle && { title: automaticTitle }) });
  await files.writeFile(paths.outline, JSON.stringify(outline));
  await files.writeFile(paths.info, JSON.stringify(info));
  await refreshDocumentFiles(documentId);
}

export async function storeCover(engine: PdfEngine, documentId: string): Promise<void> {
  const base64 = await engine.request('renderCover', { fileId: documentId });
  if (base64 === null) return;
  await getServices().files.writeFile(getDocumentPaths(documentId).cover, toByteArray(base64));
  await refreshDocumentFiles(documentId);
}

/** `checkpoint` runs between requests; it throws to stop the work. */
export async function storeLinks(
  engine: PdfEngine,
  documentId: string,
  pageCount: number,
  checkpoint: () => Promise<void>,
): Promise<void> {
  const { linksDirectory } = getDocumentPaths(documentId);
  for (let firstPage = 1; firstPage <= pageCount; firstPage += PAGES_PER_LINKS_FILE) {
    const lastPage = Math.min(pageCount, firstPage + PAGES_PER_LINKS_FILE - 1);
    const links = await engine.request('readLinks', { fileId: documentId, firstPage, lastPage });
    if (Object.keys(links).length > 0) {
      await getServices().files.writeFile(`${linksDirectory}/${getLinksFileName(firstPage)}`, JSON.stringify(links));
    }
    await checkpoint();
  }
  await refreshDocumentFiles(documentId);
}
