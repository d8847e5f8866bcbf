// Runs in a browser or a web view.
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A larger canvas comes out blank on an iPhone, and exhausts a cheap Android. */
const MOST_PIXELS = 12_000_000;
const STRIP_ROWS = 64;
const WHITE = 0xffffffff;

/** How much of a page could be drawn. */
export type Drawn = 'whole' | 'partly' | 'blank';

/** Looks at a strip at a time, since most pages have ink near their top. */
function isBlank(canvas: HTMLCanvasElement): boolean {
  const context = canvas.getContext('2d');
  for (let top = 0; context && top < canvas.height; top += STRIP_ROWS) {
    const { data } = context.getImageData(0, top, canvas.width, Math.min(STRIP_ROWS, canvas.height - top));
    if (new Uint32Array(data.buffer).some((pixel) => pixel !== WHITE && pixel !== 0)) return false;
  }
  return true;
}

/**
 * The reader leaves out what it cannot decode, and reports success. It keeps a null in a lost picture's place, but no
 * trace of a lost stencil, which is how many scanners store a page: that shows only as a page without ink.
 */
export async function drawPage(
  source: PDFPageProxy,
  widthPx: number,
): Promise<{ canvas: HTMLCanvasElement; drawn: Drawn }> {
  const { width, height } = source.getViewport({ scale: 1 });
  const viewport = source.getViewport({ scale: Math.min(widthPx / width, Math.sqrt(MOST_PIXELS / (width * height))) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display: block; width: 100%';
  await source.render({ canvas, viewport }).promise;
  const lostPicture = [...source.objs].some(([, picture]) => picture === null);
  source.cleanup();
  return { canvas, drawn: isBlank(canvas) ? 'blank' : lostPicture ? 'partly' : 'whole' };
}
