import once from 'lodash/once';
import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/services/views';
import { readBlob } from './fileStorage';

const RENDER_SCALE = 1.5;
const PAGES_STYLE = { position: 'absolute', inset: 0, overflowY: 'auto' } as const;

/** The part of pdf.js that is used here. */
interface PdfPage {
  getViewport(options: { scale: number }): { width: number; height: number };
  render(options: { canvas: HTMLCanvasElement; viewport: object }): { promise: Promise<void> };
}

declare const pdfjsLib: {
  getDocument(source: { data: ArrayBuffer }): {
    promise: Promise<{ numPages: number; getPage(pageNumber: number): Promise<PdfPage> }>;
  };
};

/** pdf.js is an ES module that Metro cannot bundle. Loading it defines `pdfjsLib`. */
const loadPdfJs = once(
  () =>
    new Promise((onload, onerror) => {
      const script = document.createElement('script');
      document.head.append(
        Object.assign(script, { type: 'module', src: '/pdfjs/pdfjs.mjs', onload, onerror }),
      );
    }),
);

async function renderPage(page: PdfPage): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  await loadPdfJs();
  const pdf = await pdfjsLib.getDocument({ data: await (await readBlob(uri)).arrayBuffer() })
    .promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(renderPage)),
  );
}

export function PdfView({ uri, style, onPageChange, onError }: PdfViewProps): ReactElement {
  const pagesRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });

  useEffect(() => {
    renderPages(uri).then(
      canvases => showPages(canvases),
      () => reportError(),
    );
  }, [uri]);

  function reportPage({ currentTarget }: UIEvent) {
    const { scrollTop, clientHeight, scrollHeight, childElementCount } = currentTarget;
    onPageChange(
      Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * childElementCount),
      childElementCount,
    );
  }

  return (
    <View style={style}>
      <div
        ref={pagesRef}
        role="document"
        aria-label="PDF pages"
        tabIndex={0}
        onScroll={reportPage}
        style={PAGES_STYLE}
      />
    </View>
  );
}
