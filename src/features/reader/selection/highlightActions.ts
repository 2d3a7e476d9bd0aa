import { UserError } from '../../../domain/errors';
import { formatNumber } from '../../../domain/formatting';
import { createExportFileName, formatHighlightsMarkdown } from '../../../domain/reader/highlightExport';
import { compareRanges } from '../../../domain/reader/marks';
import { readPassage } from '../../../domain/reader/passages';
import { createWordAnchor } from '../../../domain/readingText/anchors';
import type { HighlightColor, HighlightRecord } from '../../../domain/records';
import { TEMPORARY_DIRECTORY } from '../../../services/files';
import { createId } from '../../../services/ids';
import { getServices } from '../../../services/Services';
import { highlights } from '../../../stores/annotations';
import { documents } from '../../../stores/documents';
import { reportError, showToast } from '../../../stores/toasts';
import type { ReaderController } from '../ReaderController';
import type { Selection } from '../readerState';

/** These two keep a record far below the size of one sync request. */
export const MAX_HIGHLIGHT_WORD_COUNT = 2000;
export const MAX_NOTE_LENGTH = 5000;

/** The highlight that was tapped, or else the one on exactly the selected words. */
export function findSelectedHighlight(reader: ReaderController, selection: Selection): HighlightRecord | undefined {
  const id =
    selection.highlightId ?? reader.state.highlightMarks.find((mark) => compareRanges(mark, selection) === 0)?.id;
  return highlights.get(id ?? '');
}

/** Changes the selected highlight, or creates one on the selected words. */
export async function saveHighlight(
  reader: ReaderController,
  selection: Selection,
  changes: { color?: HighlightColor; note?: string | null },
): Promise<void> {
  const existing = findSelectedHighlight(reader, selection);
  if (existing) return highlights.update(existing.id, changes);
  const { text } = reader.state;
  if (!text) throw new UserError('The text of this document is not available.');
  if (selection.lastWordIndex - selection.firstWordIndex >= MAX_HIGHLIGHT_WORD_COUNT) {
    throw new UserError(`A highlight can hold up to ${formatNumber(MAX_HIGHLIGHT_WORD_COUNT)} words.`);
  }
  const offsets = await text.readRange(selection);
  await highlights.save({
    id: createId(),
    documentId: reader.documentId,
    start: await createWordAnchor(text, selection.firstWordIndex),
    end: await createWordAnchor(text, selection.lastWordIndex),
    startOffset: offsets.start,
    endOffset: offsets.end,
    text: await readPassage(text, selection),
    color: changes.color ?? 'yellow',
    note: changes.note ?? null,
    createdAt: getServices().clock.getTime(),
  });
}

export function highlightSelection(reader: ReaderController, color: HighlightColor): void {
  const { selection } = reader.state;
  reader.clearSelection();
  if (selection) saveHighlight(reader, selection, { color }).catch(reportError);
}

export async function deleteHighlight(record: HighlightRecord): Promise<void> {
  await highlights.remove(record.id);
  const restoreHighlight = (): void => void highlights.save(record).catch(reportError);
  showToast({ message: 'Highlight deleted', action: { label: 'Undo', onPress: restoreHighlight } });
}

export async function exportHighlights(documentId: string): Promise<void> {
  const { files, shareSheet } = getServices();
  const title = documents.get(documentId)?.title ?? '';
  const name = createExportFileName(title);
  // The receiving app may read the file after the sheet has closed, so it stays until the next start.
  const path = `${TEMPORARY_DIRECTORY}/${createId()}/${name}`;
  await files.writeFile(path, formatHighlightsMarkdown(title, highlights.getGroup(documentId)));
  const uri = await files.resolveUri(path);
  await shareSheet.shareFile({ uri, name, mimeType: 'text/markdown', uti: 'net.daringfireball.markdown' });
}
