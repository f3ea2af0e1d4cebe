import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { HomeSummarySchema } from './home.schemas.ts';
import { getHomeSummary } from './home.service.ts';

export const homeRoutes = createRouter();

homeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHomeSummary',
    // The app counts tasks and items from its working set, so their changes need no refetch.
    tags: ['Home', 'Finance', 'Leave'],
    access: 'member',
    responses: { 200: defineJsonResponse(HomeSummarySchema) },
  }),
  async c => c.json(await getHomeSummary(c.var.member), 200),
);
