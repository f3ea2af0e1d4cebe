import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import { ApiError } from '../../../http/apiError.ts';

const PROCESS_ENTRY_PATH = path.join(import.meta.dirname, 'tableProcess.js');
const MAX_HEAP_MEGABYTES = 256;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const TIMEOUT_MS = 60_000;

/** A blank cell is the empty string. Only a workbook has numbers and dates. */
export type Cell = string | number | { date: string };

export interface TableRow {
  /** As a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  cells: Cell[];
  hasQuoteError?: boolean;
}

export interface Table {
  sheetNames: string[];
  sheetIndex: number;
  encoding: string | null;
  header: TableRow;
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

export interface RawSheet {
  name: string;
  data: unknown[][];
  encoding?: string;
  quoteErrorIndexes?: Set<number | undefined>;
}

export interface ReadOptions {
  /** The known headers, by which the sheet and its header row are found. */
  headerKeys: string[];
  encoding?: string;
  /** The code page that a CSV file most likely has, unless it is Unicode. */
  regionalEncoding: string;
  sheetIndex?: number;
}

export type ReadResult =
  Table | { code: 'import_too_large' | 'import_unreadable'; message: string };

function rethrowLimitError(error: ExecFileException): never {
  if (error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
    throw new ApiError(
      'import_too_large',
      `reading the file takes more than ${MAX_HEAP_MEGABYTES} MB or ${TIMEOUT_MS} ms`,
    );
  }
  throw new Error('the table process failed', { cause: error });
}

/** Reads a CSV or XLSX file in a child process, which keeps its time and memory out of the server. */
export async function readTable(bytes: Buffer, options: ReadOptions): Promise<Table> {
  const execution = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, PROCESS_ENTRY_PATH, JSON.stringify(options)],
    { env: {}, timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES },
  );
  // The pipe breaks only if the process has ended, which rejects `execution`.
  execution.child.stdin?.on('error', noop).end(bytes);
  const { stdout } = await execution.catch(rethrowLimitError);
  const result = JSON.parse(stdout) as ReadResult;
  if ('code' in result) {
    throw new ApiError(result.code, result.message);
  }
  return result;
}
