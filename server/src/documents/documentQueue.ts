import { Mutex } from 'es-toolkit';

const mutex = new Mutex();

/** Builds one PDF or workbook at a time, because each is held in memory until it is complete. */
export async function runInDocumentQueue(build: () => Promise<Buffer>): Promise<Buffer> {
  await mutex.acquire();
  try {
    return await build();
  } finally {
    mutex.release();
  }
}
