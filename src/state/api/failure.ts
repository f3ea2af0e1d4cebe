import { FailureError, type ClientFailureCode } from '../../services/failure';
import type { ErrorCode, ErrorResponse } from './generated/endpoints';

export type FailureCode = ErrorCode | ClientFailureCode | 'write_not_rejected';

/** Why a request or a local write did not succeed. */
export interface Failure extends Omit<ErrorResponse, 'code' | 'requestId'> {
  code: FailureCode;
  status?: number;
}

/** Accepts what `Api` throws, what RTK Query's `unwrap` throws, and any other error. */
export function convertToFailure(error: unknown): Failure {
  if (error instanceof FailureError) {
    return error.failure as Failure;
  }
  if (typeof error === 'object' && error !== null && 'code' in error && !(error instanceof Error)) {
    return error as Failure;
  }
  return { code: 'unexpected_error', message: String(error) };
}

/** Whether the server rejected the request, so that sending it again unchanged is pointless. */
export function isRejection({ status = 0 }: Failure): boolean {
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}
