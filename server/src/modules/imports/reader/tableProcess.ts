// The entry point of a child process. It takes `ReadOptions` as JSON in its argument, reads a file
// from stdin and prints a `ReadResult`.
import { buffer } from 'node:stream/consumers';
import { readCsv } from './csvReader.ts';
import { findHeader, HEADER_SEARCH_ROW_COUNT, isRecordRow, MAX_COLUMN_COUNT } from './headerRow.ts';
import type {
  ParsedCell,
  ParsedRow,
  RawCell,
  RawSheet,
  ReadOptions,
  ReadResult,
} from './tableReader.ts';
import { InflationLimitError, readWorkbook } from './workbookReader.ts';

const MAX_ROW_COUNT = 20_000;
/** Above every field's limit, so a shortened cell is still rejected as too long. */
const MAX_CELL_LENGTH = 200;
const MAX_MESSAGE_LENGTH = 200;
const ZIP_SIGNATURE = 'PK\x03\x04';
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

/** Makes text that looks the same equal: a wrapped cell, a no-break space, a separate accent. */
function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(/[^\S ]+/g, ' ')
    .trim();
}

function convertToCell(value: RawCell): ParsedCell {
  if (value instanceof Date) {
    return { date: String(value.toJSON()).slice(0, 10) };
  }
  return typeof value === 'number' && Number.isFinite(value)
    ? value
    : normalizeText(String(value ?? '')).slice(0, MAX_CELL_LENGTH);
}

/** Lists the non-empty rows, and stops once there are certainly too many. */
function listRows({ data, quoteErrorIndexes }: RawSheet): ParsedRow[] {
  const rows: ParsedRow[] = [];
  for (const [index, values] of data.entries()) {
    const cells = values.slice(0, MAX_COLUMN_COUNT).map(convertToCell);
    if (cells.some(cell => cell !== '')) {
      rows.push({ rowNumber: index + 1, cells, hasQuoteError: quoteErrorIndexes?.has(index) });
    }
    if (rows.length > HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT) {
      break;
    }
  }
  return rows;
}

async function extractTable(bytes: Buffer, options: ReadOptions): Promise<ReadResult> {
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const sheets = (isWorkbook ? await readWorkbook(bytes) : [readCsv(bytes, options)])
    .map(sheet => ({ ...sheet, rows: listRows(sheet) }))
    .filter(({ rows }) => rows.length > 0);
  const candidates = sheets
    .filter((_, index) => index === (options.sheetIndex ?? index))
    .flatMap(sheet => sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => ({ ...row, sheet })));
  const header = findHeader(candidates, options.headerKeys);
  if (header?.cells.some(cell => typeof cell === 'string' && CONTROL_CHARACTER.test(cell))) {
    return {
      code: 'import_unreadable',
      message: 'file is neither XLSX nor CSV in UTF-8 or a Windows code page',
    };
  }
  if (!header || isRecordRow(header.cells, options.headerKeys)) {
    return { code: 'import_unreadable', message: 'file has no header row of text' };
  }
  const { sheet, rowNumber, cells } = header;
  const rows = sheet.rows.filter(row => row.rowNumber > rowNumber || row.hasQuoteError);
  if (rows.length > MAX_ROW_COUNT) {
    return { code: 'import_too_large', message: `file has more than ${MAX_ROW_COUNT} rows` };
  }
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex: sheets.indexOf(sheet),
    encoding: sheet.encoding ?? null,
    hasDecodingError: sheet.hasDecodingError,
    header: { rowNumber, cells },
    rows,
  };
}

const result = await extractTable(
  await buffer(process.stdin),
  JSON.parse(String(process.argv[2])) as ReadOptions,
).catch((error: unknown): ReadResult => ({
  code: error instanceof InflationLimitError ? 'import_too_large' : 'import_unreadable',
  message: String(error).slice(0, MAX_MESSAGE_LENGTH),
}));
process.stdout.write(JSON.stringify(result));
