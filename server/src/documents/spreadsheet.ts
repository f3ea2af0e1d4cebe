import type { AppContext } from '../context.ts';
import { createFileResponse } from '../http/fileResponse.ts';
import { streamCsv } from './csv.ts';
import type { ExportTable } from './table.ts';
import { buildWorkbook } from './xlsx.ts';

export const SPREADSHEET_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
} as const;

interface SpreadsheetOptions {
  format: keyof typeof SPREADSHEET_MIME_TYPES;
  locale?: string;
}

/** Sends `table` as a workbook of limited size, or streams it as CSV of any size. */
export async function createSpreadsheetResponse(
  { workQueues }: AppContext,
  table: ExportTable,
  { format, locale }: SpreadsheetOptions,
): Promise<Response> {
  return createFileResponse({
    fileName: `${table.name}.${format}`,
    mimeType: SPREADSHEET_MIME_TYPES[format],
    content:
      format === 'csv'
        ? streamCsv(table, locale)
        : await workQueues.workbooks.run(() => buildWorkbook(table)),
  });
}
