/** Draws one page of a PDF, fitted to a box of the given size. It takes no touches. */
export interface PdfPageViewProps {
  uri: string;
  /** From 1. */
  page: number;
  width: number;
  height: number;
  onLoad: () => void;
  onError: () => void;
}
