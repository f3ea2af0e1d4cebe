import { setImmediate } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { createWorkQueue } from './workQueues.ts';

const createPendingPromise = () => new Promise(noop);

it('starts no more calls than its concurrency', async () => {
  const queue = createWorkQueue({ concurrency: 2 });
  const work = vi.fn(createPendingPromise);

  queue.run(work);
  queue.run(work);
  queue.run(work);
  await setImmediate();

  expect(work).toHaveBeenCalledTimes(2);
});

it('rejects a call beyond maxPendingCount', async () => {
  const queue = createWorkQueue({ concurrency: 1, maxPendingCount: 2 });
  queue.run(createPendingPromise);
  queue.run(createPendingPromise);

  await expect(queue.run(createPendingPromise)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('runs a call after one that failed', async () => {
  const queue = createWorkQueue({ concurrency: 1, maxPendingCount: 1 });
  await queue.run(() => Promise.reject(new Error('work failed'))).catch(noop);

  expect(await queue.run(async () => 'result')).toBe('result');
});
