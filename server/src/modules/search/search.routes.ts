import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { SearchQuerySchema, SearchResultsSchema } from './search.schemas.ts';
import { searchCompany } from './search.service.ts';

export const searchRoutes = createRouter();

searchRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/search',
    operationId: 'searchCompany',
    tags: ['Search', 'Archive', 'Finance', 'Forms'],
    access: 'member',
    request: { query: SearchQuerySchema },
    responses: { 200: defineJsonResponse(SearchResultsSchema) },
  }),
  async c => c.json(await searchCompany(c.var.member, c.req.valid('query').query), 200),
);
