import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const PROCESS_ENTRY_PATH = path.join(import.meta.dirname, 'pdfTextProcess.js');

/**
 * Reads a PDF's text in a child process, which keeps the parser's time and memory out of the
 * server. Rejects if the PDF is damaged or encrypted, or exceeds the time or memory limit.
 */
export async function extractPdfText(pdfPath: string, timeoutMs: number): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [PROCESS_ENTRY_PATH, pdfPath], {
    env: {},
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  return stdout;
}
