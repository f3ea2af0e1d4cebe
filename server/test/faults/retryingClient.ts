import { delay } from 'es-toolkit';
import { createApiClient } from '../../scripts/apiClient.ts';

const RETRY_DELAY_MS = 100;

/** Like the app's queue, repeats a request unchanged after a network failure or a 503. */
export function createRetryingClient({ cluster, counters, signal }, credentials) {
  async function sendRequest(method, path, body?) {
    for (;;) {
      signal.throwIfAborted();
      const client = createApiClient(cluster.getUrl(counters.requestCount++), credentials);
      const response = await client.request(method, path, body).catch(() => null);
      if (!response) {
        counters.networkFailureCount += 1;
      } else if (response.status === 503) {
        counters.unavailableCount += 1;
      } else if (response.status >= 500) {
        await delay(RETRY_DELAY_MS);
        const logLine = cluster.errorLogLines.find(line => line.includes(response.body.requestId));
        throw new Error(`${method} ${path} returned ${response.status}: ${logLine}`);
      } else {
        counters.replayCount += Number(body?.id !== undefined && response.status === 200);
        return response;
      }
      await delay(RETRY_DELAY_MS);
    }
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}
