import { BARCODE_SYMBOLS } from '../../dev/testing/barcodeSymbols';
import { decodeBarcode } from './decodeBarcode';

const WIDTH = 720;
const HEIGHT = 540;
const BAR_HEIGHT_MODULES = 30;
const INK_PIXEL = 0xff383430;
const PAPER_PIXEL = 0xffc0c8d0;

/** Draws `rows` with modules of `moduleSize` pixels, turned by `degrees` and `offset` pixels off centre. */
function drawFrame(rows, { moduleSize = 4, degrees = 0, offset = 0 } = {}) {
  const matrix = rows.length === 1 ? Array(BAR_HEIGHT_MODULES).fill(rows[0]) : rows;
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const { floor } = Math;
  const { buffer } = new Uint32Array(WIDTH * HEIGHT).map((_, index) => {
    const x = ((index % WIDTH) + 0.5 - WIDTH / 2 - offset) / moduleSize;
    const y = (floor(index / WIDTH) + 0.5 - HEIGHT / 2 - offset) / moduleSize;
    const row = matrix[floor(y * cosine - x * sine + matrix.length / 2)];
    return row?.[floor(x * cosine + y * sine + row.length / 2)] === '1' ? INK_PIXEL : PAPER_PIXEL;
  });
  return { width: WIDTH, height: HEIGHT, buffer };
}

describe.each(Object.entries(BARCODE_SYMBOLS))('%s', (_symbology, { text, rows }) => {
  it.each([
    ['upright', {}],
    ['rotated by 90°', { degrees: 90 }],
    ['upside down', { degrees: 180 }],
    ['tilted by 8°', { degrees: 8 }],
    ['small and off centre', { moduleSize: 2, offset: 90 }],
    ['small and rotated by 90°', { moduleSize: 2, degrees: 90, offset: -90 }],
  ])('decodes a symbol that is %s', (_description, placement) => {
    expect(decodeBarcode(drawFrame(rows, placement))).toBe(text);
  });
});

it('returns null for a frame without a symbol', () => {
  expect(decodeBarcode(drawFrame([]))).toBeNull();
});

it('returns null for a barcode that is partly outside the frame', () => {
  expect(
    decodeBarcode(drawFrame(BARCODE_SYMBOLS.ean13.rows, { moduleSize: 7, offset: 90 })),
  ).toBeNull();
});
