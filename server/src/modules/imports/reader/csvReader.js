import { maxBy } from 'es-toolkit/array';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headerRow.js';

/** The encodings that the bytes alone can identify: Unicode, and Cyrillic or Greek text. */
const DISTINCT_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1251', 'windows-1253'];

/** On lists of names, the detector's confidence in a wrong code page reaches about 0.05. */
const REGIONAL_CONFIDENCE_BONUS = 0.06;

/**
 * @param {Buffer} bytes
 * @param {string} regionalEncoding
 */
function detectEncoding(bytes, regionalEncoding) {
  const candidates = chardet.detectAll(bytes, {
    includeEncodings: [...DISTINCT_ENCODINGS, regionalEncoding],
    ignoreThreshold: true,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  const bestCandidate = maxBy(
    candidates,
    ({ encoding, confidence }) =>
      confidence + (encoding?.toLowerCase() === regionalEncoding ? REGIONAL_CONFIDENCE_BONUS : 0),
  );
  return String(bestCandidate?.encoding).toLowerCase();
}

/**
 * Takes the header's delimiter, because titles and decimal commas suggest others.
 * @param {string} text
 * @param {string[]} headerKeys
 */
function findDelimiter(text, headerKeys) {
  const lines = text
    .split('\n')
    .filter(line => /\p{L}/u.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = lines.map(line => {
    const { data, meta } = Papa.parse(line);
    return { cells: data.flat(), delimiter: meta.delimiter };
  });
  return findHeader(candidates, headerKeys)?.delimiter;
}

/**
 * @param {Buffer} bytes
 * @param {import('./tableReader.ts').ReadOptions} options
 * @returns {import('./tableReader.ts').RawSheet}
 */
export function readCsv(bytes, { headerKeys, ...options }) {
  const encoding = options.encoding ?? detectEncoding(bytes, options.regionalEncoding);
  // A spreadsheet does not count the `sep=;` line as a row.
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse(text, {
    delimiter: findDelimiter(text, headerKeys),
    // The parser keeps the quotes of `a, "b"`, and of `="0042"`, which keeps zeros in Excel.
    transform: cell => cell.replace(/^(?:\s+|=)"([^"]*)"\s*$/, '$1'),
  });
  const quoteErrorIndexes = new Set(
    errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row),
  );
  return { name: '', data, encoding, quoteErrorIndexes };
}
