import { degrees, PDFDocument, PDFName, PDFString, rgb, StandardFonts } from 'pdf-lib';
import type { PDFFont, PDFPage, PDFRef } from 'pdf-lib';

import { encryptPdf } from './encryptPdf';
import { drawUnicodeText, getUnicodeTextWidth } from './unicodeFont';

/** All coordinates are points from the top left of the uncropped, unrotated page. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LineSpec {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize?: number;
  /** `unicode` and `vertical` take any character, in drawing order; they extract correctly but render blank. */
  font?: keyof typeof STANDARD_FONTS | 'unicode' | 'vertical';
  /** Degrees anticlockwise. The words of an angled or vertical line are not listed in `GeneratedPdf.words`. */
  angle?: number;
}

export interface PageSpec {
  lines: LineSpec[];
  width?: number;
  height?: number;
  rotation?: 0 | 90 | 180 | 270;
  crop?: Area;
  rectangles?: Area[];
  links?: { area: Area; target: { page: number } | { url: string } }[];
}

export interface OutlineSpec {
  title: string;
  page: number;
  children?: OutlineSpec[];
}

export interface PdfSpec {
  pages: PageSpec[];
  title?: string;
  outline?: OutlineSpec[];
  /** Encrypts the file. An empty string gives an owner-password file, which opens without a password. */
  userPassword?: string;
}

/** A drawn word. `x` and `y` are its centre, as fractions of the displayed (cropped and rotated) page. */
export interface GeneratedWord {
  text: string;
  page: number;
  x: number;
  y: number;
}

export interface GeneratedPdf {
  bytes: Uint8Array;
  /** The visible words, in drawing order. */
  words: GeneratedWord[];
}

export const PAGE_WIDTH = 420;
export const PAGE_HEIGHT = 595;
export const FONT_SIZE = 11;

const STANDARD_FONTS = {
  regular: StandardFonts.TimesRoman,
  bold: StandardFonts.TimesRomanBold,
  italic: StandardFonts.TimesRomanItalic,
  monospace: StandardFonts.Courier,
};

/** Builds a PDF. The same spec always gives the same bytes. */
export async function createPdf(spec: PdfSpec): Promise<GeneratedPdf> {
  const document = await PDFDocument.create({ updateMetadata: false });
  if (spec.title !== undefined) document.setTitle(spec.title);
  const fonts = new Map(Object.entries(STANDARD_FONTS).map(([key, name]) => [key, document.embedStandardFont(name)]));
  const pages = spec.pages.map(({ width = PAGE_WIDTH, height = PAGE_HEIGHT }) => document.addPage([width, height]));
  const words = spec.pages.flatMap((pageSpec, index) => drawPage(pageSpec, index, pages, fonts));
  if (spec.outline?.length) {
    const root = document.context.nextRef();
    document.context.assign(root, document.context.obj(addOutlineItems(spec.outline, root, pages)));
    document.catalog.set(PDFName.of('Outlines'), root);
  }
  if (spec.userPassword !== undefined) await encryptPdf(document, spec.userPassword);
  return { bytes: await document.save({ useObjectStreams: false, objectsPerTick: Infinity }), words };
}

function drawPage(spec: PageSpec, pageIndex: number, pages: PDFPage[], fonts: Map<string, PDFFont>): GeneratedWord[] {
  const page = pages[pageIndex]!;
  const { context } = page.doc;
  const height = page.getHeight();
  const crop = spec.crop ?? { left: 0, top: 0, right: page.getWidth(), bottom: height };
  page.setCropBox(crop.left, height - crop.bottom, crop.right - crop.left, crop.bottom - crop.top);
  page.setRotation(degrees(spec.rotation ?? 0));
  for (const { left, top, right, bottom } of spec.rectangles ?? []) {
    const color = rgb(0.55, 0.65, 0.75);
    page.drawRectangle({ x: left, y: height - bottom, width: right - left, height: bottom - top, color });
  }
  for (const { area, target } of spec.links ?? []) {
    const action =
      'url' in target
        ? { S: 'URI', URI: PDFString.of(target.url) }
        : { S: 'GoTo', D: [pages[target.page - 1]!.ref, 'Fit'] };
    const Rect = [area.left, height - area.bottom, area.right, height - area.top];
    page.node.addAnnot(context.register(context.obj({ Subtype: 'Link', Rect, Border: [0, 0, 0], A: action })));
  }
  return spec.lines.flatMap((line) => {
    const { text, x, y, fontSize: size = FONT_SIZE, angle = 0 } = line;
    const font = fonts.get(line.font ?? 'regular');
    if (font) {
      page.setFont(font);
      page.drawText(text, { x, y: height - y, size, rotate: degrees(angle) });
    } else {
      drawUnicodeText(page, text, x, height - y, size, line.font === 'vertical');
    }
    if (angle !== 0 || line.font === 'vertical') return [];
    // pdf-lib applies kerning when it measures a string but not when it draws one, so characters are measured singly.
    const measure = (part: string): number =>
      font ? [...part].reduce((sum, c) => sum + font.widthOfTextAtSize(c, size), 0) : getUnicodeTextWidth(part, size);
    let cursor = x;
    return text.split(' ').flatMap((word) => {
      const width = measure(word);
      const u = (cursor + width / 2 - crop.left) / (crop.right - crop.left);
      const v = (y - 0.3 * size - crop.top) / (crop.bottom - crop.top);
      cursor += width + measure(' ');
      if (word === '' || u < 0 || u > 1 || v < 0 || v > 1) return [];
      const centres = {
        0: { x: u, y: v },
        90: { x: 1 - v, y: u },
        180: { x: 1 - u, y: 1 - v },
        270: { x: v, y: 1 - u },
      };
      return [{ text: word, page: pageIndex + 1, ...centres[spec.rotation ?? 0] }];
    });
  });
}

function addOutlineItems(items: OutlineSpec[], parent: PDFRef, pages: PDFPage[]): Record<string, PDFRef> {
  const { context } = pages[0]!.doc;
  const refs = items.map(() => context.nextRef());
  items.forEach(({ title, page, children }, index) => {
    const item = context.obj({
      Title: PDFString.of(title),
      Parent: parent,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: [pages[page - 1]!.ref, 'Fit'],
      ...(children?.length ? addOutlineItems(children, refs[index]!, pages) : {}),
    });
    context.assign(refs[index]!, item);
  });
  return { First: refs[0]!, Last: refs.at(-1)! };
}
