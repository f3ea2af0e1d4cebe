import bwipjs from 'bwip-js';
import { sum } from 'es-toolkit';
import type { Pdf } from './pdf.ts';

/** More modules than this would be narrower than 0.22 mm on a label, which scanners misread. */
const MAX_LINEAR_MODULE_COUNT = 240;
const MAX_MODULE_WIDTH = 1.2;
const RETAIL_SYMBOLOGIES: Record<number, string> = { 8: 'ean8', 12: 'upca', 13: 'ean13' };

export type BarcodeSymbol =
  | { kind: 'linear'; /** Alternating bar and space widths, in modules. */ widths: number[] }
  | { kind: 'matrix'; modules: number[]; columnCount: number };

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The check of EAN and UPC numbers, on which leading zeros have no effect. */
export function hasValidCheckDigit(code: string): boolean {
  const products = [...code].reverse().map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  return /^\d+$/.test(code) && sum(products) % 10 === 0;
}

function encodeSymbol(symbology: string, code: string): BarcodeSymbol {
  const [symbol] = bwipjs.raw(symbology, code, {});
  if (!symbol) {
    throw new Error(`symbology ${symbology} produced no symbol for code ${code}`);
  }
  return 'sbs' in symbol
    ? { kind: 'linear', widths: symbol.sbs }
    : { kind: 'matrix', modules: symbol.pixs, columnCount: symbol.pixx };
}

/** Encodes a retail number as EAN or UPC, short ASCII text as Code 128 and any other text as QR. */
export function encodeBarcode(code: string): BarcodeSymbol {
  const retailSymbology = RETAIL_SYMBOLOGIES[code.length];
  if (retailSymbology && hasValidCheckDigit(code)) {
    return encodeSymbol(retailSymbology, code);
  }
  const symbol = /^[ -~]+$/.test(code) ? encodeSymbol('code128', code) : undefined;
  return symbol?.kind === 'linear' && sum(symbol.widths) <= MAX_LINEAR_MODULE_COUNT
    ? symbol
    : encodeSymbol('qrcode', code);
}

/** Centres bars in `box`, or fills its height with a matrix. The caller leaves the quiet zone. */
export function drawBarcode(pdf: Pdf, symbol: BarcodeSymbol, box: Box): void {
  if (symbol.kind === 'linear') {
    const moduleCount = sum(symbol.widths);
    const moduleWidth = Math.min(MAX_MODULE_WIDTH, box.width / moduleCount);
    let x = box.x + (box.width - moduleCount * moduleWidth) / 2;
    symbol.widths.forEach((width, index) => {
      if (index % 2 === 0) {
        pdf.rect(x, box.y, width * moduleWidth, box.height);
      }
      x += width * moduleWidth;
    });
  } else {
    const { modules, columnCount } = symbol;
    const size = box.height / columnCount;
    modules.forEach((isDark, index) => {
      if (isDark) {
        pdf.rect(
          box.x + (index % columnCount) * size,
          box.y + Math.floor(index / columnCount) * size,
          size,
          size,
        );
      }
    });
  }
  pdf.fill('black');
}
