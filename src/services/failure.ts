/** Failures that arise on the phone. The server's codes are listed in openapi.json. */
export type ClientFailureCode =
  'network_error' | 'timeout' | 'invalid_response' | 'storage_error' | 'unexpected_error';

export interface BaseFailure {
  code: string;
  message: string;
  /** The HTTP status, if the server answered. */
  status?: number;
}

/** Carries a failure, which is plain data so that Redux and the offline queue can store it. */
export class FailureError extends Error {
  readonly failure: BaseFailure;

  constructor(failure: BaseFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function createClientError(code: ClientFailureCode, cause: unknown): FailureError {
  return new FailureError({ code, message: String(cause) });
}

export function rethrowAsStorageError(cause: unknown): never {
  throw createClientError('storage_error', cause);
}

export function hasFailureCode(error: unknown, code: string): boolean {
  return error instanceof FailureError && error.failure.code === code;
}
