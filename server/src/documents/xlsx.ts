import { sumBy } from 'es-toolkit';
import writeExcelFile, { type Cell as SheetCell, type Row } from 'write-excel-file/node';
import { ApiError } from '../http/apiError.ts';
import { COLORS } from './colors.ts';
import type { Cell, Table, TableColumn } from './table.ts';

const MAX_ROW_COUNT = 20_000;
const MAX_CELL_COUNT = 120_000;
const MAX_CHARACTER_COUNT = 5_000_000;
const DEFAULT_COLUMN_WIDTH = 16;

function buildSheetCell(cell: Cell | undefined, { type, decimalCount }: TableColumn): SheetCell {
  if (typeof cell === 'number') {
    const format = decimalCount === undefined ? undefined : `#,##${(0).toFixed(decimalCount)}`;
    return { type: Number, value: cell, format };
  }
  if (cell && type) {
    return type === 'date'
      ? { type: Date, value: new Date(cell), format: 'yyyy-mm-dd' }
      : { type: Date, value: new Date(`${cell}Z`), format: 'yyyy-mm-dd hh:mm' };
  }
  return cell ? { type: String, value: cell } : null;
}

export async function buildWorkbook({ name, columns, rowPages }: Table): Promise<Buffer> {
  const maxRowCount = Math.min(MAX_ROW_COUNT, Math.floor(MAX_CELL_COUNT / columns.length));
  const rows: Cell[][] = [];
  let characterCount = 0;
  for await (const page of rowPages) {
    rows.push(...page);
    characterCount += sumBy(page.flat(), cell => (typeof cell === 'string' ? cell.length : 0));
    if (rows.length > maxRowCount || characterCount > MAX_CHARACTER_COUNT) {
      throw new ApiError(
        'export_too_large',
        `format xlsx holds at most ${maxRowCount} rows and ${MAX_CHARACTER_COUNT} characters; use format csv`,
      );
    }
  }

  const headerRow: Row = columns.map(({ header }) => ({
    type: String,
    value: header,
    fontWeight: 'bold',
    textColor: COLORS.onPrimary,
    backgroundColor: COLORS.primary,
  }));
  const bodyRows = rows.map(row =>
    columns.map((column, index) => buildSheetCell(row[index], column)),
  );
  return writeExcelFile([headerRow, ...bodyRows], {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
  }).toBuffer();
}
