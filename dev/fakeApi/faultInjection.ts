import { ERROR_STATUSES } from '../../server/src/http/errorCatalogue.ts';
import type { Api, ApiRequest } from '../../src/services/api';
import { createClientError, FailureError } from '../../src/services/failure';

/** The faults to inject. They are read on every call, so a test can change them as it runs. */
export interface Faults {
  delayMs?: number;
  isOffline?: boolean;
  /** Answers with this 4xx or 5xx status instead of calling the `Api`. */
  status?: number;
  /** Calls the `Api`, then fails as if the response had been lost. */
  dropsResponse?: boolean;
  /** Limits the faults, except `isOffline`, to the requests that match. */
  appliesTo?(request: ApiRequest): boolean;
}

function createStatusError(status: number): FailureError {
  const [code] = Object.entries(ERROR_STATUSES).find(entry => entry[1] === status) ?? [
    'internal_error',
  ];
  return new FailureError({ code, status, message: `injected status ${status}` });
}

/** Wraps any `Api`, fake or real, with injected faults. */
export function injectFaults(api: Api, faults: Faults): Api {
  async function sendWithFaults<Result>(
    request: ApiRequest,
    send: () => Promise<Result>,
  ): Promise<Result> {
    const { delayMs, status, dropsResponse }: Faults =
      faults.appliesTo?.(request) === false ? {} : faults;
    if (delayMs) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (faults.isOffline) {
      throw createClientError('network_error', 'injected network failure');
    }
    if (status) {
      throw createStatusError(status);
    }
    const result = await send();
    if (dropsResponse) {
      throw createClientError('timeout', 'injected response loss');
    }
    return result;
  }

  return {
    request: request => sendWithFaults(request, () => api.request(request)),
    upload: request => sendWithFaults({ ...request, method: 'POST' }, () => api.upload(request)),
    download: request => sendWithFaults(request, () => api.download(request)),
    subscribe: listener =>
      api.subscribe({
        ...listener,
        onEvent: (name, payload) => !faults.isOffline && listener.onEvent(name, payload),
      }),
  };
}
