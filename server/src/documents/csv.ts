import Papa from 'papaparse';
import type { ExportCell, ExportTable } from './table.ts';

/** Includes text that already starts with apostrophes, so that removing one restores any text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatCell(
  cell: ExportCell,
  decimalCount: number | undefined,
  decimalMark: string,
): string {
  if (typeof cell === 'number') {
    const digits = decimalCount === undefined ? String(cell) : cell.toFixed(decimalCount);
    // A trailing zero keeps 1.125 from being read as a thousand with a group separator.
    return digits.replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0').replace('.', decimalMark);
  }
  return cell && FORMULA_PATTERN.test(cell) ? `'${cell}` : (cell ?? '');
}

/** Writes UTF-8 with the decimal mark and delimiter that spreadsheets expect in `locale`. */
export async function* streamCsv(
  { columns, rowPages }: ExportTable,
  locale = 'en',
): AsyncGenerator<Buffer> {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const [decimalMark, delimiter] = hasDecimalComma ? [',', ';'] : ['.', ','];
  // A reader that splits at another delimiter must not find a formula after it.
  const quotes = (text: string) => /[,;\t]\s*[=+\-@]/.test(text);
  const formatLines = (rows: string[][]) => `${Papa.unparse(rows, { delimiter, quotes })}\r\n`;

  yield Buffer.from(
    Papa.BYTE_ORDER_MARK +
      formatLines([columns.map(({ header }) => formatCell(header, undefined, decimalMark))]),
  );
  for await (const rows of rowPages) {
    if (rows.length > 0) {
      yield Buffer.from(
        formatLines(
          rows.map(row =>
            row.map((cell, index) => formatCell(cell, columns[index]?.decimalCount, decimalMark)),
          ),
        ),
      );
    }
  }
}
