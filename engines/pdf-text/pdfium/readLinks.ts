import type { PdfLink } from '../../../src/domain/pdfInfo';
import { turnRectangle } from '../layout/geometry';
import { readString } from './loadPdfium';
import { readPageGeometry, readRectangle } from './pageGeometry';
import type { OpenDocument } from './PdfFile';

const GO_TO_ACTION = 1;
/** Other schemes, such as `javascript:` and `file:`, must never reach the system from a document. */
const SAFE_URL = /^(?:https?:\/\/|mailto:)/i;
/** An index page can have this many. */
const MAX_ANNOTATION_COUNT = 1000;

export function readTargetPage({ pdfium, document }: OpenDocument, destination: number): number | null {
  const pageIndex = destination === 0 ? -1 : pdfium.native.FPDFDest_GetDestPageIndex(document, destination);
  return pageIndex >= 0 && pageIndex < pdfium.native.FPDF_GetPageCount(document) ? pageIndex + 1 : null;
}

/** Does not parse the page's content. */
export function readLinks(opened: OpenDocument, page: number): PdfLink[] {
  const { native, scratch } = opened.pdfium;
  const annotationCount = Math.min(MAX_ANNOTATION_COUNT, native.EPDFPage_GetAnnotCountRaw(opened.document, page - 1));
  const { crop, rotation } = readPageGeometry(opened, page);
  const toFraction = (points: number, extent: number): number => Math.min(1, Math.max(0, points / extent));
  const roundFraction = (fraction: number): number => Math.round(fraction * 1e4) / 1e4;
  const links: PdfLink[] = [];
  for (let index = 0; index < annotationCount; index++) {
    const annotation = native.EPDFPage_GetAnnotRaw(opened.document, page - 1, index);
    if (annotation === 0) continue;
    const target = readTarget(opened, native.FPDFAnnot_GetLink(annotation));
    if (target && native.FPDFAnnot_GetRect(annotation, scratch)) {
      const area = readRectangle(opened);
      const fractions = {
        left: toFraction(area.left - crop.left, crop.width),
        top: toFraction(crop.top - area.top, crop.height),
        right: toFraction(area.right - crop.left, crop.width),
        bottom: toFraction(crop.top - area.bottom, crop.height),
      };
      const { left, top, right, bottom } = turnRectangle(fractions, { width: 1, height: 1 }, rotation);
      const box = {
        left: roundFraction(left),
        top: roundFraction(top),
        right: roundFraction(right),
        bottom: roundFraction(bottom),
      };
      if (right > left && bottom > top) links.push({ ...box, ...target });
    }
    native.FPDFPage_CloseAnnot(annotation);
  }
  return links;
}

function readTarget(opened: OpenDocument, link: number): { targetPage: number } | { url: string } | null {
  if (link === 0) return null;
  const { pdfium, document } = opened;
  const action = pdfium.native.FPDFLink_GetAction(link);
  if (action === 0 || pdfium.native.FPDFAction_GetType(action) === GO_TO_ACTION) {
    const targetPage = readTargetPage(opened, pdfium.native.FPDFLink_GetDest(document, link));
    return targetPage === null ? null : { targetPage };
  }
  const url = readString(pdfium, 'utf8', (address, capacity) =>
    pdfium.native.FPDFAction_GetURIPath(document, action, address, capacity),
  ).trim();
  return SAFE_URL.test(url) ? { url } : null;
}
