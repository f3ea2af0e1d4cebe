import iconv from 'iconv-lite';
import { ENCODINGS, type ImportSummary } from './imports.schemas.ts';

const CONTEXT_BYTES = 24;

/** Decodes the first cell that is not ASCII in each encoding, so that the user can pick by sight. */
export function listEncodingSamples(bytes: Buffer): ImportSummary['encodingSamples'] {
  const index = bytes.toString('latin1').search(/\P{ASCII}/u);
  if (index < 0) {
    return [];
  }
  const excerpt = bytes.subarray(Math.max(0, index - CONTEXT_BYTES), index + CONTEXT_BYTES);
  return ENCODINGS.map(encoding => {
    const cells = iconv.decode(excerpt, encoding).split(/[,;"\t\r\n]/);
    return { encoding, text: cells.find(cell => /\P{ASCII}/u.test(cell)) ?? '' };
  });
}
