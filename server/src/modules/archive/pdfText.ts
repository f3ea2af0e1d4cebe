import path from 'node:path';
import { runChildProcess } from '../../childProcess.ts';

/** Rejects if the PDF is damaged or encrypted, or exceeds the time or memory limit. */
export function extractPdfText(pdfPath: string, timeoutMs: number): Promise<string> {
  return runChildProcess({
    modulePath: path.join(import.meta.dirname, 'pdfTextProcess'),
    argument: pdfPath,
    timeoutMs,
  });
}
