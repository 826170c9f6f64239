import type * as Pdfjs from 'pdfjs-dist';

// For the web only. The build copies pdf.js here, since Metro cannot bundle it or its worker.
const folder = '/pdfjs/';
const maxCanvasSide = 4096;

export async function openPdf(uri: string): Promise<Pdfjs.PDFDocumentProxy> {
  const script = `${folder}pdf.min.mjs`;
  const pdfjs: typeof Pdfjs = await import(/* @metro-ignore */ script);
  pdfjs.GlobalWorkerOptions.workerSrc = `${folder}pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await (await fetch(uri)).arrayBuffer(),
    standardFontDataUrl: `${folder}standard_fonts/`,
    cMapUrl: `${folder}cmaps/`,
    wasmUrl: `${folder}wasm/`,
    isEvalSupported: false,
  }).promise;
}

/** Draws a page as wide as the canvas is shown. Gives the page's text. */
export async function drawPage(
  pdf: Pdfjs.PDFDocumentProxy,
  number: number,
  canvas: HTMLCanvasElement,
): Promise<string> {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const pixelsAcross = canvas.clientWidth * Math.max(window.devicePixelRatio, 2);
  const viewport = page.getViewport({
    scale: Math.min(pixelsAcross / width, maxCanvasSide / Math.max(width, height)),
  });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}
