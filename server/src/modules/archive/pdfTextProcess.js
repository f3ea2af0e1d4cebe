// The entry point of a child process: `node pdfTextProcess.js <pdfPath>` prints the PDF's text.
// It is JavaScript so that it runs without a loader from both src/ and dist/.
import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { setInterval } from 'node:timers';
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

const MAX_PAGE_COUNT = 100;
const MAX_TEXT_LENGTH = 100_000;
const MAX_MEMORY_BYTES = 384 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

/** @param {string} pdfPath */
async function readText(pdfPath) {
  const bytes = new Uint8Array(await readFile(pdfPath));
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  const pageCount = Math.min(pdf.numPages, MAX_PAGE_COUNT);
  let text = '';
  for (let pageNumber = 1; pageNumber <= pageCount && text.length < MAX_TEXT_LENGTH; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item) {
        text += item.hasEOL ? `${item.str}\n` : item.str;
      }
    }
    text += '\n';
  }
  return text.slice(0, MAX_TEXT_LENGTH);
}

// V8's heap limit does not cover the buffers that a compressed stream expands into, so the main
// thread watches the memory of the whole process while a worker thread parses.
if (isMainThread) {
  new Worker(import.meta.filename, { workerData: process.argv[2] });
  setInterval(() => {
    if (process.memoryUsage.rss() > MAX_MEMORY_BYTES) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, MEMORY_CHECK_INTERVAL_MS).unref();
} else {
  process.stdout.write(await readText(workerData));
}
