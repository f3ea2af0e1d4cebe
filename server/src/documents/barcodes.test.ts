import { sum } from 'es-toolkit';
import { expect, it } from 'vitest';
import { encodeBarcode } from './barcodes.ts';

const CODE_128_STOP_PATTERN = [2, 3, 3, 1, 1, 1, 2];

it.each([
  ['EAN-13', '4006381333931', 95],
  ['UPC-A', '036000291452', 95],
  ['EAN-8', '96385074', 67],
])('encodes a valid %s number in its own symbology', (_name, code, expectedModuleCount) => {
  expect(sum(encodeBarcode(code).widths)).toBe(expectedModuleCount);
});

it.each(['TAPE-48', '4006381333932', '^FNC1'])('encodes %s as Code 128', code => {
  expect(encodeBarcode(code).widths.slice(-7)).toEqual(CODE_128_STOP_PATTERN);
});

it.each(['ΒΙΔΑ-4', 'A'.repeat(64)])('encodes %s as QR', code => {
  expect(encodeBarcode(code).kind).toBe('matrix');
});
