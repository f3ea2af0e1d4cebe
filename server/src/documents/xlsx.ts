// Writes SpreadsheetML page by page. Building a whole workbook in one call blocks
// the process for about a second and takes 80 MiB at 20,000 rows.
import { buffer } from 'node:stream/consumers';
import { chunk } from 'es-toolkit';
import { DAY_MS } from '../clock.ts';
import { ApiError } from '../http/apiError.ts';
import type { ExportCell, ExportTable, ExportColumn } from './table.ts';
import {
  buildFixedParts,
  escapeCellText,
  HEADER_STYLE_INDEX,
  listColumnStyleIndexes,
  SHEET_NAMESPACE,
  XML_DECLARATION,
} from './xlsxParts.ts';
import { streamZip } from './zip.ts';

const MAX_CELL_COUNT = 500_000;
const MAX_CHARACTER_COUNT = 5_000_000;
const DEFAULT_COLUMN_WIDTH = 16;
/** A date cell counts days from 30 December 1899. */
const UNIX_EPOCH_SERIAL = 25_569;

/** The index of each distinct text in the workbook's shared string table. */
type StringIndexes = Map<string, number>;

/** Returns A for 0, Z for 25 and AA for 26. */
function getColumnName(index: number): string {
  return (
    (index >= 26 ? getColumnName(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26))
  );
}

/** Returns the cell's type attribute and its value. */
function encodeCell(
  cell: string | number,
  type: ExportColumn['type'],
  stringIndexes: StringIndexes,
): ['n' | 's', number] {
  if (typeof cell === 'number') {
    return ['n', cell];
  }
  if (type) {
    return ['n', Date.parse(type === 'date' ? cell : `${cell}Z`) / DAY_MS + UNIX_EPOCH_SERIAL];
  }
  const index = stringIndexes.get(cell) ?? stringIndexes.size;
  stringIndexes.set(cell, index);
  return ['s', index];
}

async function* streamSheet(
  { columns, rowPages }: ExportTable,
  stringIndexes: StringIndexes,
): AsyncGenerator<string> {
  const styleIndexes = listColumnStyleIndexes(columns);
  let rowNumber = 0;
  let characterCount = 0;

  function formatCell(cell: ExportCell, index: number): string {
    if (cell === null || cell === '') {
      return '';
    }
    characterCount += typeof cell === 'string' ? cell.length : 0;
    const isHeader = rowNumber === 1;
    const [type, value] = encodeCell(
      cell,
      isHeader ? undefined : columns[index]?.type,
      stringIndexes,
    );
    return `<c r="${getColumnName(index)}${rowNumber}" s="${isHeader ? HEADER_STYLE_INDEX : styleIndexes[index]}" t="${type}"><v>${value}</v></c>`;
  }

  function formatRow(row: ExportCell[]): string {
    if (rowNumber * columns.length > MAX_CELL_COUNT || characterCount > MAX_CHARACTER_COUNT) {
      throw new ApiError(
        'export_too_large',
        `format xlsx holds at most ${MAX_CELL_COUNT} cells and ${MAX_CHARACTER_COUNT} characters; use format csv`,
      );
    }
    rowNumber++;
    return `<row r="${rowNumber}">${row.map(formatCell).join('')}</row>`;
  }

  const widths = columns.map(
    ({ width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${SHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData>${formatRow(columns.map(column => column.header))}`;
  for await (const rows of rowPages) {
    yield rows.map(formatRow).join('');
  }
  yield '</sheetData></worksheet>';
}

function* streamSharedStrings(stringIndexes: StringIndexes): Generator<string> {
  yield `${XML_DECLARATION}<sst xmlns="${SHEET_NAMESPACE}">`;
  for (const texts of chunk([...stringIndexes.keys()], 1000)) {
    yield texts
      .map(text => `<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`)
      .join('');
  }
  yield '</sst>';
}

export function buildWorkbook(table: ExportTable): Promise<Buffer> {
  const stringIndexes: StringIndexes = new Map();
  return buffer(
    streamZip([
      ...Object.entries(buildFixedParts(table)).map(([name, xml]) => ({
        name,
        content: [XML_DECLARATION + xml],
      })),
      // The sheet comes first, because writing it fills the string table.
      { name: 'xl/worksheets/sheet1.xml', content: streamSheet(table, stringIndexes) },
      { name: 'xl/sharedStrings.xml', content: streamSharedStrings(stringIndexes) },
    ]),
  );
}
