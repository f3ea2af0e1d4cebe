import { once } from 'node:events';
import { delay, range } from 'es-toolkit';
import fc from 'fast-check';
import { createApiClient } from '../../scripts/apiClient.ts';
import { createTestCompany } from '../factories/company.ts';
import { createCluster } from './cluster.ts';
import { createRetryingClient } from './retryingClient.ts';
import { findViolations } from './verification.ts';
import { createCompanyModel, generateSteps } from './workload.ts';

const CLIENT_COUNT = 50;
const COMPANY_COUNT = 3;
/** A client repeats its sequence of steps until the last fault is over. */
const SEQUENCE_LENGTH = 100;
const PROGRESS_INTERVAL_MS = 20;

async function createCompany(run) {
  const url = run.cluster.getUrl(0);
  const admin = await createTestCompany({ url, anonymous: createApiClient(url) });
  return { client: createRetryingClient(run, admin), model: await createCompanyModel(admin) };
}

async function waitForSteps({ counters, signal }, stepCount) {
  const targetCount = counters.stepCount + stepCount;
  while (counters.stepCount < targetCount) {
    signal.throwIfAborted();
    await delay(PROGRESS_INTERVAL_MS);
  }
}

/** Faults follow the clients' progress instead of a clock, so each one meets a full load. */
async function injectFaults(run, { seed, roundCount, stepsPerFault, onFault }) {
  const names = Object.keys(run.cluster.faults);
  const round = fc.shuffledSubarray(names, { minLength: names.length });
  for (const name of fc.sample(round, { seed, numRuns: roundCount }).flat()) {
    await waitForSteps(run, stepsPerFault);
    onFault?.(name);
    await run.cluster.faults[name]();
  }
  await waitForSteps(run, stepsPerFault);
}

async function runScenario(run, options) {
  await Promise.all([run.cluster.addServer(), run.cluster.addServer()]);
  const companies = await Promise.all(range(COMPANY_COUNT).map(() => createCompany(run)));
  let isFinished = false;

  async function runClient(index) {
    const { client, model } = companies[index % COMPANY_COUNT];
    const steps = generateSteps(options.seed + index, SEQUENCE_LENGTH);
    for (let stepIndex = 0; !isFinished; stepIndex += 1) {
      await steps[stepIndex % SEQUENCE_LENGTH](client, model);
      run.counters.stepCount += 1;
    }
  }

  await Promise.all([
    injectFaults(run, options).then(() => (isFinished = true)),
    ...range(CLIENT_COUNT).map(runClient),
  ]);
  const violations = await Promise.all(
    companies.map(({ client, model }) => findViolations(options.databaseUrl, client, model)),
  );
  return { ...run.counters, violations: violations.flat() };
}

/**
 * Runs two server processes under load, injects each kind of fault `roundCount` times, and verifies
 * the stored data. Rejects on a 500, an unexpected 4xx or a crash, and when `signal` aborts.
 */
export async function runFaults(options) {
  const controller = new AbortController();
  const run = {
    cluster: await createCluster(options.databaseUrl),
    signal: controller.signal,
    counters: {
      stepCount: 0,
      requestCount: 0,
      networkFailureCount: 0,
      unavailableCount: 0,
      replayCount: 0,
    },
  };
  try {
    return await Promise.race([
      runScenario(run, options),
      once(options.signal, 'abort').then(() => Promise.reject(options.signal.reason)),
    ]);
  } finally {
    controller.abort();
    await run.cluster.stop();
  }
}
