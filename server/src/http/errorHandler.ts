import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import {
  isForeignKeyViolation,
  isPrimaryKeyViolation,
  isTransientDatabaseError,
} from '../db/databaseErrors.ts';
import { ApiError } from './apiError.ts';
import type { AppEnv } from './router.ts';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('malformed_request', error.message);
  }
  if (isPrimaryKeyViolation(error)) {
    return new ApiError('id_conflict', 'id belongs to a record that the server created');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'a referenced record was deleted during the request');
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable; retry the request');
  }
  return new ApiError('internal_error', 'unexpected error; the log has it under this requestId');
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const { code, message, status, details } = convertToApiError(error);
  const { requestId, app } = c.var;
  if (status >= 500) {
    app.logger.error({ requestId, error }, 'request failed');
  }
  if (status === 413) {
    // The rest of the body stays unread, so the connection cannot serve another request.
    c.header('Connection', 'close');
  }
  if (details.retryAfterSeconds) {
    c.header('Retry-After', String(details.retryAfterSeconds));
  }
  return c.json({ code, message, requestId, ...details }, status);
}
