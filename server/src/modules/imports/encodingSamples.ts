import { legacyHookDecode as decodeText } from '@exodus/bytes/encoding.js';
import { maxBy } from 'es-toolkit';
import { ENCODINGS, type ImportSummary } from './imports.schemas.ts';

const EXCERPT_BYTES = 16 * 1024;
const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const CELL_FRAGMENT = /[^,;"\t\r\n]{1,48}/g;

/** Decodes one cell in each encoding, so that the user can pick by sight. */
export function listEncodingSamples(bytes: Buffer): ImportSummary['encodingSamples'] {
  const text = bytes.toString('latin1');
  const index = text.search(NON_ASCII_CHARACTER);
  if (index < 0) {
    return [];
  }
  const excerpt = text.slice(Math.max(0, index - EXCERPT_BYTES), index + EXCERPT_BYTES);
  // Code pages share characters such as € and ü, so the cell with the most tells them apart best.
  const sample = maxBy(
    excerpt.match(CELL_FRAGMENT) ?? [],
    cell => new Set(cell.match(NON_ASCII_CHARACTER)).size,
  );
  const sampleBytes = Buffer.from(sample ?? '', 'latin1');
  return ENCODINGS.map(encoding => ({ encoding, text: decodeText(sampleBytes, encoding) }));
}
