import { noop } from 'es-toolkit';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './apiError.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const checkBodySize = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw new ApiError('payload_too_large', `body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  },
});

/**
 * Node reads no more than a request's Content-Length, so a small one needs no check. The check
 * makes the Node adapter build a web Request and stream, which costs as much as a query.
 */
export const limitJsonBody: MiddlewareHandler = (c, next) =>
  Number(c.req.header('Content-Length')) <= MAX_JSON_BODY_BYTES ? next() : checkBodySize(c, next);

/**
 * Precedes the access check, so that a request which is held open cannot outlast its sender's
 * access. The validator reads the cached body, and reports a failed read.
 */
export const waitForJsonBody: MiddlewareHandler = async (c, next) => {
  await c.req.text().catch(noop);
  await next();
};
