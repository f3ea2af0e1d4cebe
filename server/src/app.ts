import type { AppContext } from './context.ts';
import { ApiError } from './http/apiError.ts';
import { handleError } from './http/errorHandler.ts';
import { logRequest } from './http/requestLogger.ts';
import { createRouter, type Router } from './http/router.ts';
import { createApiRouter } from './routes.ts';

export function createApp(context: AppContext): Router {
  const app = createRouter();
  app.use((c, next) => {
    c.set('app', context);
    c.env.outgoing.setHeader('Cache-Control', 'no-store');
    c.env.outgoing.setHeader('X-Content-Type-Options', 'nosniff');
    return next();
  });
  app.use(logRequest);
  app.route('/', createApiRouter());
  app.notFound(c => handleError(new ApiError('not_found', 'no route matches the path'), c));
  app.onError(handleError);
  return app;
}
