import type { PdfSummary } from '../../../src/domain/pdfEngine';
import type { PdfInfo } from '../../../src/domain/pdfInfo';
import type { OutlineEntry } from '../../../src/domain/readingText/format';
import { normalizeTitle } from '../../../src/domain/titles';
import { turnSize } from '../layout/geometry';
import { readString, SCRATCH_BYTES } from './loadPdfium';
import { readPageGeometry } from './pageGeometry';
import type { OpenDocument } from './PdfFile';
import { readTargetPage } from './readLinks';

/** Keeps the reply within one message. */
const MAX_OUTLINE_ENTRY_COUNT = 5000;
const MAX_OUTLINE_LEVEL = 12;

export function readSummary(opened: OpenDocument): PdfSummary {
  return { info: readInfo(opened), title: readTitle(opened), outline: readOutline(opened) };
}

function readInfo(opened: OpenDocument): PdfInfo {
  const pageCount = opened.pdfium.native.FPDF_GetPageCount(opened.document);
  const pageSizes: PdfInfo['pageSizes'] = [];
  for (let page = 1; page <= pageCount; page++) {
    const { crop, rotation } = readPageGeometry(opened, page);
    const { width, height } = turnSize(crop, rotation);
    const run = pageSizes.at(-1);
    if (run?.width !== width || run.height !== height) pageSizes.push({ firstPage: page, width, height });
  }
  return { pageCount, pageSizes };
}

function readTitle({ pdfium, document }: OpenDocument): string {
  const KEY_BYTES = 8;
  const keyAddress = pdfium.scratch + SCRATCH_BYTES - KEY_BYTES;
  pdfium.runtime.stringToUTF8('Title', keyAddress, KEY_BYTES);
  return readString(pdfium, 'utf16', (address, capacity) =>
    pdfium.native.FPDF_GetMetaText(document, keyAddress, address, capacity),
  );
}

function readOutline(opened: OpenDocument): OutlineEntry[] {
  const { pdfium, document } = opened;
  const { native } = pdfium;
  const entries: OutlineEntry[] = [];
  // A damaged outline can contain a cycle.
  const visited = new Set<number>();
  const addChildren = (parent: number, level: number): void => {
    let item = native.FPDFBookmark_GetFirstChild(document, parent);
    for (; item !== 0 && !visited.has(item); item = native.FPDFBookmark_GetNextSibling(document, item)) {
      if (visited.add(item).size > MAX_OUTLINE_ENTRY_COUNT) return;
      const title = normalizeTitle(
        readString(pdfium, 'utf16', (address, capacity) => native.FPDFBookmark_GetTitle(item, address, capacity)),
      );
      const page = readTargetPage(opened, native.FPDFBookmark_GetDest(document, item));
      const entry = { title, level, page, wordIndex: null };
      const index = entries.length;
      if (level < MAX_OUTLINE_LEVEL) addChildren(item, level + 1);
      // A heading with no destination of its own opens at its first child.
      entry.page ??= entries[index]?.page ?? null;
      if (title !== '' && entry.page !== null) entries.splice(index, 0, entry);
    }
  };
  addChildren(0, 1);
  return entries;
}
