import { Semaphore } from 'es-toolkit';

type RunBuild = (build: () => Promise<Buffer>) => Promise<Buffer>;

/** Limits how many files are built at once, because each is held in memory until it is complete. */
export function createBuildQueue(concurrency: number): RunBuild {
  const semaphore = new Semaphore(concurrency);
  return async build => {
    await semaphore.acquire();
    try {
      return await build();
    } finally {
      semaphore.release();
    }
  };
}
