import { PDFDocument, PDFName } from 'pdf-lib';
import { extractPdf, openReadingText, readFlowParagraphs } from '../../scripts/pdf/extractPdf';
import { MAX_PDF_BYTES } from '../../src/domain/pdfInfo';
import { openPdf } from '../../src/services/pdfEngineClient';
import * as pdfs from '../../test/pdf';
import { engine, extractGeneratedPdf } from '../../test/pdf/extractGeneratedPdf';
import * as pageReading from './pdfium/readPage';

const fileId = 'test';
const THREE_PAGES = ['High water is at noon.', 'The ferry waits.', 'Low water follows.'];

async function openGeneratedPdf(pdf) {
  const bytes = Buffer.from((await pdf).bytes);
  await openPdf(engine, {
    fileId,
    fileSize: bytes.length,
    readBase64: async (offset, length) => bytes.toString('base64', offset, offset + length),
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await engine.request('closeFile', { fileId });
});

it('reads the title and the nested outline', async () => {
  const outline = [
    { title: 'Tides', page: 1, children: [{ title: 'Neaps', page: 2 }] },
    { title: 'Charts', page: 2 },
  ];
  await openGeneratedPdf(pdfs.createPdf({ title: 'Marées', outline, pages: [{ lines: [] }, { lines: [] }] }));

  expect(await engine.request('readSummary', { fileId })).toMatchObject({
    title: 'Marées',
    outline: [
      { title: 'Tides', level: 1, page: 1 },
      { title: 'Neaps', level: 2, page: 2 },
      { title: 'Charts', level: 1, page: 2 },
    ],
  });
});

it('reads runs of page sizes, after crop and rotation', async () => {
  const turnedPage = { lines: [], rotation: 90, crop: { left: 10, top: 10, right: 310, bottom: 410 } };
  await openGeneratedPdf(pdfs.createPdf({ pages: [{ lines: [] }, { lines: [] }, turnedPage] }));

  expect((await engine.request('readSummary', { fileId })).info).toEqual({
    pageCount: 3,
    pageSizes: [
      { firstPage: 1, width: 420, height: 595 },
      { firstPage: 3, width: 400, height: 300 },
    ],
  });
});

it('reads links to pages and to the web on the displayed page, and no other scheme', async () => {
  const area = { left: 0, top: 0, right: 100, bottom: 40 };
  const targets = [{ page: 2 }, { url: 'https://example.org/a' }, { url: 'javascript:void 0' }];
  const page = { lines: [], width: 400, height: 400, rotation: 90, links: targets.map((target) => ({ area, target })) };
  await openGeneratedPdf(pdfs.createPdf({ pages: [page, { lines: [] }] }));

  const box = { left: 0.9, top: 0, right: 1, bottom: 0.25 };
  expect(await engine.request('readLinks', { fileId, firstPage: 1, lastPage: 2 })).toEqual({
    1: [
      { ...box, targetPage: 2 },
      { ...box, url: 'https://example.org/a' },
    ],
  });
});

it('draws the cover in the shape of the displayed page', async () => {
  await openGeneratedPdf(pdfs.createRotatedPdf(90));
  expect(Buffer.from(await engine.request('renderCover', { fileId }), 'base64').toString()).toBe('600x424');
});

it('gives a PDF without an outline one from its headings', async () => {
  const { text } = await extractGeneratedPdf(pdfs.createProsePdf({ hasOutline: false }));

  expect(await text.loadHeadings()).toMatchObject([
    { title: 'Chapter 1', level: 1, page: 1 },
    { title: 'Chapter 2', level: 1, page: 4 },
  ]);
});

it('reads a file that has only an owner password', async () => {
  const pdf = pdfs.createPdf({ userPassword: '', pages: [{ lines: pdfs.stackLines(['Rates rise in May.']) }] });
  expect((await extractGeneratedPdf(pdf)).flow).toEqual(['Rates rise in May.']);
});

it.each([
  ['passwordRequired', 'a locked file', pdfs.createLockedPdf],
  ['noText', 'a file of pictures', pdfs.createTextlessPdf],
  ['noText', 'a blank page', () => pdfs.createPdf({ pages: [{ lines: [] }] })],
  ['corrupt', 'a file without objects', pdfs.createCorruptPdf],
  ['corrupt', 'an empty file', () => ({ bytes: new Uint8Array() })],
  ['corrupt', 'a web page', () => ({ bytes: Buffer.from('<!doctype html><h1>404</h1>') })],
])('reports %s for %s', async (expectedOutcome, _, createFile) => {
  expect((await extractPdf(engine, (await createFile()).bytes)).outcome).toBe(expectedOutcome);
});

it('refuses a PDF of 10,001 pages without reading one', async () => {
  const document = await PDFDocument.create();
  const { ref } = document.addPage();
  document.catalog.Pages().set(PDFName.of('Kids'), document.context.obj(new Array(10_001).fill(ref)));
  document.catalog.Pages().set(PDFName.of('Count'), document.context.obj(10_001));
  const readPage = jest.spyOn(pageReading, 'readPage');

  expect((await extractPdf(engine, await document.save())).outcome).toBe('tooManyPages');
  expect(readPage).not.toHaveBeenCalled();
});

it('refuses a file past the size limit before it receives any bytes', async () => {
  await expect(engine.request('createFile', { fileId, fileSize: MAX_PDF_BYTES + 1 })).rejects.toThrow('exceeds');
});

it('keeps the other pages when PDFium traps on one', async () => {
  const { readPage } = pageReading;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(pageReading, 'readPage').mockImplementation((opened, page) => {
    if (page === 2) throw new WebAssembly.RuntimeError('unreachable');
    return readPage(opened, page);
  });

  const { flow } = await extractGeneratedPdf(pdfs.createPlainPdf(THREE_PAGES));

  expect(flow).toEqual(['High water is at noon.', 'Low water follows.']);
});

it('leaves out the pages that the app asks it to skip', async () => {
  await openGeneratedPdf(pdfs.createPlainPdf(THREE_PAGES));

  const files = [];
  let batch;
  do {
    batch = await engine.request('extractText', { fileId, lastPage: 3, skippedPages: [1] });
    files.push(...batch.files);
  } while (!batch.result);

  expect(await readFlowParagraphs(await openReadingText(files))).toEqual(['The ferry waits.', 'Low water follows.']);
});

it('keeps every page of a book that is longer than the lookahead, in order', async () => {
  const { flow } = await extractGeneratedPdf(pdfs.createProsePdf({ pageCount: 90 }));

  const entryNumbers = flow.flatMap((paragraph) => /^Entry (\d+) begins/.exec(paragraph)?.[1] ?? []).map(Number);

  expect(entryNumbers).toEqual(Array.from({ length: 90 }, (_, index) => index + 1));
  expect(flow).not.toContain('Tide Tables');
});
