import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createTemporaryDatabase, dropDatabase } from '../../scripts/databases.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { runFaults } from './faultRun.ts';

/** Shorter than the lifetime of the clients' access tokens. */
const RUN_TIMEOUT_MS = 10 * MINUTE_MS;
const STEPS_PER_FAULT = 400;

const { values } = parseArgs({ options: { seed: { type: 'string' }, rounds: { type: 'string' } } });
const { seed, rounds } = z
  .object({
    seed: z.coerce.number().int().default(randomInt(1_000_000)),
    rounds: z.coerce.number().int().min(1).default(4),
  })
  .parse(values);

const controller = new AbortController();
setTimeout(
  () => controller.abort(new Error(`run exceeded ${RUN_TIMEOUT_MS} ms`)),
  RUN_TIMEOUT_MS,
).unref();

console.log(`seed ${seed}`);
const databaseUrl = await createTemporaryDatabase('faults');
process.on('SIGINT', () => controller.abort());
try {
  const { violations, ...counters } = await runFaults({
    databaseUrl,
    seed,
    roundCount: rounds,
    stepsPerFault: STEPS_PER_FAULT,
    signal: controller.signal,
    onFault: name => console.log(`fault: ${name}`),
  });
  console.table(counters);
  console.log([...violations, `${violations.length} violations`].join('\n'));
  process.exitCode = violations.length > 0 ? 1 : 0;
} finally {
  await dropDatabase(databaseUrl);
}
