'use dom';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type ReactElement, type TouchEvent, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Drawn, drawPage } from './pdf-drawing';
import { canReadPdf, openPdf, type ReadPart } from './pdf-reading';
import { LOADED_MARK } from './reader-start';

Object.assign(globalThis, { [LOADED_MARK]: true });

const WIDEST_PAGE_PX = 900;
/** While a pinch goes on, the page that is drawn is only stretched. */
const REDRAW_AFTER_MS = 60;

type Props = {
  sizeBytes: number;
  page: number;
  zoom: number;
  label: string;
  readPart: ReadPart;
  onOpened(pages: number): Promise<void>;
  onDrawn(page: number, drawn: Drawn): Promise<void>;
  onPinch(factor: number): Promise<void>;
  /** The file cannot be opened. */
  onDamaged(): Promise<void>;
  /** No file can be opened here. */
  onUnsupported(): Promise<void>;
  dom?: DOMProps;
};

function spreadOf({ touches }: TouchEvent): number {
  const [one, other] = [touches[0], touches[1]];
  return one && other ? Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY) : 0;
}

/** Draws one page, and only that one. On a phone it runs in a web view. */
export default function PdfPage({
  sizeBytes,
  page,
  zoom,
  label,
  readPart,
  onOpened,
  onDrawn,
  onPinch,
  onDamaged,
  onUnsupported,
}: Props): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const frame = useRef<HTMLDivElement>(null);
  const sheet = useRef<HTMLDivElement>(null);
  const spread = useRef(0);
  const read = useEffectEvent(readPart);
  const opened = useEffectEvent(onOpened);
  const damaged = useEffectEvent(onDamaged);
  const unsupported = useEffectEvent(onUnsupported);
  const report = useEffectEvent(onDrawn);

  useEffect(() => {
    if (!canReadPdf()) return void unsupported();
    const task = openPdf(sizeBytes, read, damaged);
    task.promise
      .then(async (loaded) => {
        setPdf(loaded);
        await opened(loaded.numPages);
      })
      .catch(async () => {
        if (!task.destroyed) await damaged();
      });
    return () => void task.destroy();
  }, [sizeBytes]);

  useEffect(() => {
    let wanted = true;
    async function draw(loaded: PDFDocumentProxy, holder: HTMLDivElement): Promise<void> {
      const widthPx = Math.min(frame.current?.clientWidth ?? 0, WIDEST_PAGE_PX) * zoom * devicePixelRatio;
      const result = await loaded
        .getPage(page)
        .then((source) => drawPage(source, widthPx))
        .catch(() => null);
      if (!wanted) return;
      if (holder.dataset.page !== String(page)) frame.current?.scrollTo({ top: 0 });
      holder.dataset.page = String(page);
      holder.replaceChildren(...(result ? [result.canvas] : []));
      await report(page, result?.drawn ?? 'blank');
    }
    const timer = setTimeout(() => pdf && sheet.current && draw(pdf, sheet.current), REDRAW_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [pdf, page, zoom]);

  function pinch(event: TouchEvent): void {
    const now = spreadOf(event);
    if (now && spread.current) void onPinch(now / spread.current);
    spread.current = now;
  }

  return (
    <div
      ref={frame}
      onTouchStart={pinch}
      onTouchMove={pinch}
      onTouchEnd={pinch}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', touchAction: 'pan-x pan-y' }}
    >
      <div
        ref={sheet}
        role="img"
        aria-label={label}
        style={{ width: `calc(min(100%, ${WIDEST_PAGE_PX}px) * ${zoom})`, margin: '0 auto' }}
      />
    </div>
  );
}
