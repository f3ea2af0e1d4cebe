// The entry point of a child process. It prints the text of the PDF whose path is its argument.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

const MAX_PAGE_COUNT = 100;
const MAX_TEXT_LENGTH = 100_000;
const MAX_MEMORY_BYTES = 384 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

async function readText(pdfPath: string): Promise<string> {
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

/**
 * V8's heap limit does not cover the buffers that a compressed stream expands into. The check has
 * its own thread, because parsing blocks this one, and is a string, because that thread has no loader.
 */
async function startMemoryWatchdog(): Promise<void> {
  const script = `setInterval(() => {
    if (process.memoryUsage.rss() > ${MAX_MEMORY_BYTES}) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, ${MEMORY_CHECK_INTERVAL_MS});`;
  const worker = new Worker(script, { eval: true });
  await once(worker, 'online');
  worker.unref();
}

await startMemoryWatchdog();
process.stdout.write(await readText(String(process.argv[2])));
