/** Blank pages do not fill a larger file. */
const MAX_BLANK_FILE_BYTES = 2 * 1024 * 1024;
/** The content of a blank page only sets up the graphics state, in fewer bytes than this. */
const MAX_BLANK_STREAM_BYTES = 80;
const CONTENTS_REFERENCE = /\/Contents\s*\[?\s*(\d+) 0 R/g;
const OBJECT_HEADER = /(?<!\d)(\d+) 0 obj\s*<</g;
/** A content stream's dictionary has a length and at most a filter. */
const CONTENT_STREAM =
  /<<\s*(?:\/Filter\s*\/FlateDecode\s*)?\/Length (\d+)\s*(?:\/Filter\s*\/FlateDecode\s*)?>>\s*stream/g;

/**
 * Decides whether a file whose pages draw nothing at all is damaged. PDFium presents a page with missing or undecodable
 * content as a blank one, so the file itself is searched for content that the pages should have had.
 */
export function hasLostContent(bytes: Uint8Array): boolean {
  if (bytes.length > MAX_BLANK_FILE_BYTES) return true;
  const source = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  const findNumbers = (pattern: RegExp): number[] => Array.from(source.matchAll(pattern), (match) => Number(match[1]));
  const objectNumbers = new Set(findNumbers(OBJECT_HEADER));
  return (
    !source.trimEnd().endsWith('%%EOF') ||
    findNumbers(CONTENTS_REFERENCE).some((objectNumber) => !objectNumbers.has(objectNumber)) ||
    findNumbers(CONTENT_STREAM).some((length) => length > MAX_BLANK_STREAM_BYTES)
  );
}
