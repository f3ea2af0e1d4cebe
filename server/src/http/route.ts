import type { RouteConfig, z } from '@hono/zod-openapi';
import { requireAccess, type Access } from './access.ts';
import { limitJsonBody, waitForJsonBody } from './bodyLimit.ts';
import { ErrorResponseSchema } from './schemas.ts';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description = 'OK',
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** The responses of a create that takes the client's id. */
export function defineCreateResponses<Schema extends z.ZodType>(
  schema: Schema,
): Record<200 | 201, JsonContent<Schema> & { description: string }> {
  return {
    200: defineJsonResponse(schema, 'Replay of an applied request'),
    201: defineJsonResponse(schema, 'Created'),
  };
}

/**
 * Declares a route. The declaration drives validation, the access check and openapi.json. In the
 * app, a mutation refetches the queries that share one of its `tags`.
 */
export function defineRoute<
  const Path extends string,
  Route extends RouteConfig & { path: Path; operationId: string; access: Access },
>(declaration: Route): Route {
  const { access, ...route } = declaration;
  const hasJsonBody = route.request?.body?.content['application/json'] !== undefined;
  const routeConfig: RouteConfig = {
    ...route,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    middleware: [...(hasJsonBody ? [limitJsonBody, waitForJsonBody] : []), requireAccess(access)],
    responses: { ...route.responses, default: defineJsonResponse(ErrorResponseSchema, 'Error') },
  };
  // Handlers are typed by the declaration alone; errors are thrown, never returned.
  return routeConfig as Route;
}
