import type { UploadRequest } from '../api';
import { createClientError, FailureError, type BaseFailure } from '../failure';

const REQUEST_TIMEOUT_MS = 10_000;

export interface RawResponse {
  status: number;
  /** The X-Request-Id header, which only our API sets. */
  requestId: string | null;
  text: string;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Moves files between the phone's storage and the server without loading them into JavaScript. */
export interface FileTransfer {
  upload(options: TransferOptions & Pick<UploadRequest, 'file'>): Promise<RawResponse>;
  /**
   * Stores the body at `path` of `FileStorage` if it arrived whole and `isSuccessResponse` holds.
   * Otherwise it stores nothing and returns the body as `text`.
   */
  download(options: TransferOptions & { path: string }): Promise<RawResponse>;
}

export function isSuccessResponse(response: Omit<RawResponse, 'text'>): boolean {
  return response.status >= 200 && response.status < 300 && response.requestId !== null;
}

/**
 * Runs `send`, and aborts it when `cancelSignal` is aborted or once `timeoutMs` pass without a call
 * of `resetTimeout`.
 */
export async function sendWithTimeout(
  send: (signal: AbortSignal, resetTimeout: () => void) => Promise<RawResponse>,
  timeoutMs = REQUEST_TIMEOUT_MS,
  cancelSignal?: AbortSignal,
): Promise<RawResponse> {
  if (cancelSignal?.aborted) {
    throw createClientError('network_error', 'cancelSignal was aborted before the request');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  // React Native lacks `AbortSignal.any`.
  cancelSignal?.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, timeoutMs);
  try {
    return await send(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    });
  } catch (error) {
    if (error instanceof FailureError) {
      throw error;
    }
    const hasTimedOut = controller.signal.aborted && !cancelSignal?.aborted;
    throw createClientError(hasTimedOut ? 'timeout' : 'network_error', error);
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}

export function sendJson(
  url: string,
  { method, headers, body }: { method?: string; headers?: Record<string, string>; body?: unknown },
): Promise<RawResponse> {
  return sendWithTimeout(async signal => {
    const response = await fetch(url, {
      method,
      signal,
      headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const requestId = response.headers.get('X-Request-Id');
    return { status: response.status, requestId, text: await response.text() };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorBody(body: unknown): body is BaseFailure {
  return typeof body === 'object' && body !== null && 'code' in body && 'requestId' in body;
}

/** Returns the body of a successful response of our API, and throws for anything else. */
export function parseResponse<Body>(response: RawResponse): Body {
  const { status, text } = response;
  const body = text === '' ? null : parseJson(text);
  if (isSuccessResponse(response) && body !== undefined) {
    return body as Body;
  }
  if (isErrorBody(body)) {
    throw new FailureError({ ...body, status });
  }
  if (status === 413) {
    throw new FailureError({ code: 'payload_too_large', message: 'rejected by a proxy', status });
  }
  throw createClientError('invalid_response', `status ${status} did not come from the API`);
}
