import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headerRow.js';

const DETECT_OPTIONS = {
  // Each further code page makes wrong guesses on short files more frequent.
  includeEncodings: [
    'utf-8',
    'utf-16-le',
    'utf-16-be',
    'windows-1250',
    'windows-1251',
    'windows-1252',
    'windows-1253',
    'windows-1254',
  ],
  maxBytes: Number.MAX_SAFE_INTEGER,
};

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
  const encoding =
    options.encoding ?? String(chardet.detect(bytes, DETECT_OPTIONS).encoding).toLowerCase();
  // A spreadsheet does not count the `sep=;` line as a row.
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse(text, { delimiter: findDelimiter(text, headerKeys) });
  const quoteErrorIndexes = new Set(
    errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row),
  );
  return { name: '', data, encoding, quoteErrorIndexes };
}
