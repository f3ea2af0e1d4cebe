import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { AppEnv } from './router.ts';

/** Logs the route pattern instead of the URL, which can hold a code or search text. */
export const logRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const requestId = randomUUID();
  const startTime = performance.now();
  c.set('requestId', requestId);
  c.env.outgoing.setHeader('X-Request-Id', requestId);
  await next();
  const entry = {
    requestId,
    method: c.req.method,
    route: routePath(c),
    status: c.res.status,
    durationMs: Math.round(performance.now() - startTime),
  };
  // The log is written synchronously, so the response goes out first.
  setImmediate(() => c.var.app.logger.info(entry, 'request completed'));
};
