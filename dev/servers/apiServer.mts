import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export const MAIL_FROM = 'Firmhand <mail@firmhand.example>';

export async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline) {
      throw new Error(`${apiUrl}/health did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
