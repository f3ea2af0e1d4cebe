import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { AppContext, MemberContext, UserContext } from '../context.ts';
import { ApiError } from './apiError.ts';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    requestId: string;
    app: AppContext;
    /** Set on routes whose `access` is `user`. */
    user: UserContext;
    /** Set on routes whose `access` is `member`, `finance` or `admin`. */
    member: MemberContext;
  };
}

export type Router = OpenAPIHono<AppEnv>;

const MAX_REPORTED_ISSUE_COUNT = 100;

function createValidationError(error: z.ZodError): ApiError {
  const entries = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => [issue.path.join('.'), issue.message] as const);
  const message = entries.map(([field, reason]) => `${field || 'body'}: ${reason}`).join('; ');
  return new ApiError('invalid_value', message, { fieldErrors: Object.fromEntries(entries) });
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (result.success) {
        return;
      }
      const error = createValidationError(result.error);
      throw result.target === 'param' ? new ApiError('not_found', error.message) : error;
    },
  });
}
