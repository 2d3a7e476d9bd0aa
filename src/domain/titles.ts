import { MAX_TITLE_LENGTH } from './records';

/** Titles that authoring tools write by default, or that only repeat the name of a source file. */
const PLACEHOLDER_TITLE =
  /^(?:untitled|unknown|no title|title|document|presentation|powerpoint presentation|slide|layout|book|print)[\s\d_-]*$|^microsoft (?:word|powerpoint|excel) - |\.(?:docx?|pptx?|xlsx?|pdf|dvi|tex|indd|qx[dp]|odt|rtf|txt|e?ps|fm)$|^[a-z]:\\|^[\da-f-]{16,}$/i;

/** Collapses white space and control characters, and applies the length limit. */
export function normalizeTitle(title: string): string {
  return Array.from(title.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
}

export function getTitleFromFileName(fileName: string): string {
  return normalizeTitle(fileName.replace(/\.pdf$/i, '')) || 'Untitled PDF';
}

/** Returns a PDF's own title, or null when it says nothing about the document. */
export function findMeaningfulTitle(pdfTitle: string): string | null {
  const title = normalizeTitle(pdfTitle);
  return /\p{L}/u.test(title) && !PLACEHOLDER_TITLE.test(title) ? title : null;
}
