import { z } from '@hono/zod-openapi';
import { sql } from 'kysely';
import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    access: 'public',
    responses: { 200: defineJsonResponse(z.object({ status: z.literal('ok') })) },
  }),
  async c => {
    await sql`select 1`.execute(c.var.app.db);
    return c.json({ status: 'ok' as const }, 200);
  },
);
