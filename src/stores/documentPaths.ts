export const DOCUMENTS_DIRECTORY = 'documents';

export interface DocumentPaths {
  directory: string;
  pdf: string;
  cover: string;
  info: string;
  outline: string;
  linksDirectory: string;
  textDirectory: string;
}

/** The paths follow from the id, so no record stores one. */
export function getDocumentPaths(documentId: string): DocumentPaths {
  const directory = `${DOCUMENTS_DIRECTORY}/${documentId}`;
  return {
    directory,
    pdf: `${directory}/original.pdf`,
    cover: `${directory}/cover.jpg`,
    info: `${directory}/info.json`,
    outline: `${directory}/outline.json`,
    linksDirectory: `${directory}/links`,
    textDirectory: `${directory}/text`,
  };
}
