import { ERROR_STATUSES, type ErrorCode } from './errorCatalogue.ts';

export interface ErrorDetails {
  /** Technical messages by the dotted path of the rejected field. */
  fieldErrors?: Record<string, string>;
  currentQuantity?: string;
  remainingDays?: number;
  leaveYear?: number;
  companyIds?: string[];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof ERROR_STATUSES)[ErrorCode];
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Creates an error that the app shows beside `field`. */
export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { fieldErrors: { [field]: message } });
}

/** Returns `record`, or throws 404. `description` names it, as in `itemId 7f3…`. */
export function requireFound<Record>(record: Record | undefined, description: string): Record {
  if (record === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return record;
}
