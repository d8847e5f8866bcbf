// Runs in a browser or a web view. The worker's module is part of the bundle, so that reading works offline.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import {
  fetchData,
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Bytes `start` up to `end`, in Base64, since only text crosses into a web view. */
export type ReadPart = (start: number, end: number) => Promise<string>;

/** The decoders that scanned manuals need. */
const DECODERS: Record<string, number> = {
  'jbig2.wasm': require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': require('pdfjs-dist/wasm/openjpeg.wasm'),
};

class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const decoder = DECODERS[filename];
    if (!decoder) throw new Error(`${filename} is not part of the app.`);
    // It knows no other name for binary data, and would answer with text.
    return fetchData(Asset.fromModule(decoder).uri, 'bytes');
  }
}

/** Chrome before 119 and Safari before 17.4 lack this, the newest thing that the reader needs and does not bring. */
export const canReadPdf = (): boolean => 'withResolvers' in Promise;

/** Opens a PDF that is read a part at a time, as its pages are wanted. */
export function openPdf(sizeBytes: number, readPart: ReadPart, onUnreadable: () => void): PDFDocumentLoadingTask {
  const range = new PDFDataRangeTransport(sizeBytes, null);
  range.requestDataRange = (start, end) =>
    void readPart(start, end)
      .then((part) => range.onDataRange(start, toByteArray(part)))
      .catch(onUnreadable);
  return getDocument({
    range,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    BinaryDataFactory: BundledData,
  });
}
