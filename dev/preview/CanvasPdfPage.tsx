import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist';
// Importing the worker's module makes pdf.js run it on the main thread, so it needs no URL of its own.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { useEffect, useRef, type ReactElement } from 'react';
import type { PdfPageViewProps } from '../../src/services/pdfPageView';
import { exposeControls } from '../controls';

/** Benchmarks turn drawing off: pdf.js runs on the app's thread, where a phone's native view does not. */
const settings = { isDrawing: true };
exposeControls('pages', settings);

let opened: { uri: string; pdf: Promise<PDFDocumentProxy> } | null = null;

function openPdf(uri: string): Promise<PDFDocumentProxy> {
  if (opened?.uri !== uri) opened = { uri, pdf: getDocument({ url: uri }).promise };
  return opened.pdf;
}

async function drawPage(uri: string, pageNumber: number, width: number, height: number): Promise<HTMLCanvasElement> {
  const page = await (await openPdf(uri)).getPage(pageNumber);
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: devicePixelRatio * Math.min(width / size.width, height / size.height) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Stands in for react-native-pdf. */
export function CanvasPdfPage({ uri, page, width, height, onLoad, onError }: PdfPageViewProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!settings.isDrawing) return onLoad();
    let isCurrent = true;
    drawPage(uri, page, width, height).then(
      (canvas) => {
        if (!isCurrent) return;
        box.current?.replaceChildren(canvas);
        onLoad();
      },
      () => isCurrent && onError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, page, width, height, onLoad, onError]);
  return <div ref={box} data-page={page} style={{ width, height, pointerEvents: 'none' }} />;
}
