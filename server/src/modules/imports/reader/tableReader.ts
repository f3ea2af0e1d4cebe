import type { ExecFileException } from 'node:child_process';
import path from 'node:path';
import type { CellValue } from 'read-excel-file/node';
import { MAX_HEAP_MEGABYTES, runChildProcess } from '../../../childProcess.ts';
import { ApiError } from '../../../http/apiError.ts';

const TIMEOUT_MS = 60_000;

/** A blank cell is the empty string. Only a workbook has numbers and dates. */
export type ParsedCell = string | number | { date: string };

export interface ParsedRow {
  /** As a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  cells: ParsedCell[];
  hasQuoteError?: boolean;
}

export interface ParsedTable {
  sheetNames: string[];
  sheetIndex: number;
  /** Null for a workbook. */
  encoding: string | null;
  hasDecodingError?: boolean;
  header: ParsedRow;
  /** The non-empty rows below the header. */
  rows: ParsedRow[];
}

export type RawCell = CellValue | null;

export interface RawSheet {
  name: string;
  data: RawCell[][];
  encoding?: string;
  hasDecodingError?: boolean;
  quoteErrorIndexes?: Set<number | undefined>;
}

export interface ReadOptions {
  /** The known headers, by which the sheet and its header row are found. */
  headerKeys: string[];
  encoding?: string;
  sheetIndex?: number;
}

export type ReadResult =
  ParsedTable | { code: 'import_too_large' | 'import_unreadable'; message: string };

function rethrowLimitError(error: ExecFileException): never {
  if (error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
    throw new ApiError(
      'import_too_large',
      `reading the file takes more than ${MAX_HEAP_MEGABYTES} MB or ${TIMEOUT_MS} ms`,
    );
  }
  throw new Error('the table process failed', { cause: error });
}

/** Reads a CSV or XLSX file in a child process. */
export async function readTable(bytes: Buffer, options: ReadOptions): Promise<ParsedTable> {
  const stdout = await runChildProcess({
    modulePath: path.join(import.meta.dirname, 'tableProcess'),
    argument: JSON.stringify(options),
    stdin: bytes,
    timeoutMs: TIMEOUT_MS,
  }).catch(rethrowLimitError);
  const result = JSON.parse(stdout) as ReadResult;
  if ('code' in result) {
    throw new ApiError(result.code, result.message);
  }
  return result;
}
