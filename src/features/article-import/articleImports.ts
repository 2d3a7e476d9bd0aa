import pLimit from 'p-limit';
import { hashLink } from '../../domain/articleLinks';
import { buildReadingText, type SourceBlock } from '../../domain/readingText/builder';
import type { TextFile } from '../../domain/readingText/format';
import { normalizeTitle } from '../../domain/titles';
import type { ApiSchemas } from '../../services/api/client';
import { createId } from '../../services/ids';
import { getServices } from '../../services/Services';
import { refreshAllowances } from '../../stores/allowances';
import { getDocumentPaths } from '../../stores/documentPaths';
import { documents, findDocumentByHash } from '../../stores/documents';
import { storeReadingText } from '../../stores/readingTexts';
import { callApi } from '../../stores/session';

/** A fetched article that is ready to save. */
export interface ArticleDraft {
  importId: string;
  url: string;
  title: string;
  siteName: string;
  blocks: SourceBlock[];
  wordCount: number;
  textFiles: TextFile[];
}

/** One at a time, so that the same article saved twice at once makes one entry. */
const runExclusively = pLimit(1);

function decodeBlocks({ text, blocks }: ApiSchemas['FetchedArticle']): SourceBlock[] {
  return blocks.map(({ kind, level, ordinal, start, end }) => ({
    kind,
    level,
    text: (ordinal ? `${ordinal}. ` : '') + text.slice(start, end),
  }));
}

/** The id of the library's article for `link`. */
export function findSavedArticleId(link: string): string | undefined {
  return findDocumentByHash(hashLink(link))?.id;
}

/** Asks the server for the article. This uses no import, and the phone sends no request to `link`. */
export async function fetchArticle(link: string, signal?: AbortSignal): Promise<ArticleDraft> {
  const article = await callApi((api) => api.POST('/articles/fetch', { body: { url: link } }), { signal });
  const blocks = decodeBlocks(article);
  const { files, manifest } = buildReadingText(blocks);
  return {
    importId: article.importId,
    url: article.url,
    title: normalizeTitle(article.title),
    siteName: article.siteName,
    blocks,
    wordCount: manifest.wordCount,
    textFiles: files,
  };
}

async function storeAndCommit(documentId: string, draft: ArticleDraft): Promise<void> {
  // The text goes first, so that a full disk costs no import. The record goes last, so that a refusal stores nothing.
  await storeReadingText(documentId, (writeFiles) => writeFiles(draft.textFiles));
  const path = { importId: draft.importId };
  await callApi((api) => api.POST('/articles/imports/{importId}/commit', { params: { path } }));
  await documents.save({
    id: documentId,
    type: 'article',
    title: draft.title,
    isTitleAutomatic: false,
    sourceUrl: draft.url,
    contentHash: hashLink(draft.url),
    fileSize: 0,
    pageCount: null,
    wordCount: draft.wordCount,
    speedEnabled: false,
    isInLibrary: true,
    createdAt: getServices().clock.getTime(),
  });
}

/** Uses one import and returns the document's id. Repeating it, after a failure or a success, uses no more. */
export function saveArticle(draft: ArticleDraft): Promise<string> {
  return runExclusively(async () => {
    const savedId = findSavedArticleId(draft.url);
    if (savedId) return savedId;
    const documentId = createId();
    try {
      await storeAndCommit(documentId, draft);
    } catch (error) {
      await getServices().files.removePath(getDocumentPaths(documentId).directory);
      throw error;
    }
    void refreshAllowances();
    return documentId;
  });
}
