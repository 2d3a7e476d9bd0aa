import type { Box } from './readingText/format';

export const MAX_PDF_BYTES = 250 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 10_000;

/** In points, after crop and rotation. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PdfInfo {
  pageCount: number;
  /** Runs of pages of one size, in order; the first run starts at page 1. */
  pageSizes: (PageSize & { firstPage: number })[];
}

export type PdfLink = Box & ({ targetPage: number } | { url: string });

export function getPageSize({ pageSizes }: PdfInfo, page: number): PageSize {
  return pageSizes.findLast((run) => run.firstPage <= page) ?? pageSizes[0]!;
}
