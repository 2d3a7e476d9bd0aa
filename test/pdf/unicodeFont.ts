import { beginText, endText, moveText, PDFHexString, PDFString, setFontAndSize, showText } from 'pdf-lib';
import type { PDFPage } from 'pdf-lib';

const FULL_WIDTH_START = 0x2e80;
const FULL_WIDTH_END = 0xd7ff;

const formatHex = (code: number): string => code.toString(16).padStart(4, '0');

export function getUnicodeTextWidth(text: string, fontSize: number): number {
  const isFullWidth = (code: number): boolean => code >= FULL_WIDTH_START && code <= FULL_WIDTH_END;
  return [...text].reduce((sum, character) => sum + (isFullWidth(character.charCodeAt(0)) ? 1 : 0.5) * fontSize, 0);
}

/** Draws BMP text in a non-embedded CID font whose codes are the code points, so tests need no font file. */
export function drawUnicodeText(
  page: PDFPage,
  text: string,
  x: number,
  y: number,
  fontSize: number,
  isVertical: boolean,
): void {
  const { context } = page.doc;
  const codes = [...text].map((character) => formatHex(character.charCodeAt(0)));
  const mappings = [...new Set(codes)].map((code) => `1 beginbfchar <${code}> <${code}> endbfchar`);
  const characterMap = `begincmap 1 begincodespacerange <0000> <ffff> endcodespacerange ${mappings.join('\n')} endcmap`;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'TestUnicode',
    Encoding: isVertical ? 'Identity-V' : 'Identity-H',
    ToUnicode: context.register(context.flateStream(characterMap)),
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: 'TestUnicode',
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
        FontDescriptor: {
          FontName: 'TestUnicode',
          Flags: 4,
          Ascent: 880,
          Descent: -120,
          FontBBox: [0, -120, 1000, 880],
        },
        DW: 500,
        W: [FULL_WIDTH_START, FULL_WIDTH_END, 1000],
      },
    ],
  });
  page.pushOperators(
    beginText(),
    setFontAndSize(page.node.newFontDictionary('Unicode', context.register(font)), fontSize),
    moveText(x, y),
    showText(PDFHexString.of(codes.join(''))),
    endText(),
  );
}
