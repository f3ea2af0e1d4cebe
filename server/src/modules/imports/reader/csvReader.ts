import { legacyHookDecode as decodeText } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { findHeader, hasLetter, HEADER_SEARCH_ROW_COUNT } from './headerRow.ts';
import type { RawSheet, ReadOptions } from './tableReader.ts';

/** Takes the header's delimiter, because titles and decimal commas suggest others. */
function findDelimiter(text: string, headerKeys: string[]): string | undefined {
  const lines = text.split('\n').filter(hasLetter).slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = lines.map(line => {
    const { data, meta } = Papa.parse<string[]>(line);
    return { cells: data.flat(), delimiter: meta.delimiter };
  });
  return findHeader(candidates, headerKeys)?.delimiter;
}

export function readCsv(bytes: Buffer, { headerKeys, encoding = 'utf-8' }: ReadOptions): RawSheet {
  // A spreadsheet does not count the `sep=;` line as a row.
  const text = decodeText(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, headerKeys),
    // The parser keeps the quotes of `a, "b"`, and of `="0042"`, which keeps zeros in Excel.
    transform: cell => cell.replace(/^(?:\s+|=)"([^"]*)"\s*$/, '$1'),
  });
  const quoteErrorIndexes = new Set(
    errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row),
  );
  return { name: '', data, encoding, hasDecodingError: text.includes('\uFFFD'), quoteErrorIndexes };
}
