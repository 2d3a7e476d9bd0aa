import { buildReadingText, type SourceBlock } from '../src/domain/readingText/builder';
import type { DocumentRecord, RecordFields } from '../src/domain/records';
import { createId } from '../src/services/ids';
import { getServices } from '../src/services/Services';
import { documents } from '../src/stores/documents';
import { storeReadingText } from '../src/stores/readingTexts';

/** Stores an article without the server, and returns its id. A string is a paragraph. */
export async function addSampleArticle(
  title: string,
  blocks: (string | SourceBlock)[],
  fields: Partial<RecordFields<DocumentRecord>> = {},
): Promise<string> {
  const id = createId();
  const { files, manifest } = buildReadingText(
    blocks.map((block) => (typeof block === 'string' ? { kind: 'paragraph', text: block } : block)),
  );
  await storeReadingText(id, (writeFiles) => writeFiles(files));
  await documents.save({
    id,
    type: 'article',
    title,
    isTitleAutomatic: false,
    sourceUrl: `https://example.org/${id}`,
    contentHash: id,
    fileSize: 0,
    pageCount: null,
    wordCount: manifest.wordCount,
    speedEnabled: false,
    isInLibrary: true,
    createdAt: getServices().clock.getTime(),
    ...fields,
  });
  return id;
}
