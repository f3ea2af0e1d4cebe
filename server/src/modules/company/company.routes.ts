import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import {
  CompanyOptionsSchema,
  CompanySchema,
  CreateCompanyInputSchema,
} from './company.schemas.ts';
import { createCompany } from './company.service.ts';
import { CURRENCIES } from './currencies.ts';
import { listTimeZones } from './timeZones.ts';

export const companyRoutes = createRouter();

companyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/companies',
    operationId: 'createCompany',
    tags: ['Company'],
    access: 'user',
    request: { body: defineJsonBody(CreateCompanyInputSchema) },
    responses: defineCreateResponses(CompanySchema),
  }),
  async c => {
    const { record, isReplay } = await createCompany(c.var.user, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

companyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/company',
    operationId: 'getCompany',
    tags: ['Company'],
    access: 'member',
    responses: { 200: defineJsonResponse(CompanySchema) },
  }),
  c => c.json(c.var.member.company, 200),
);

companyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/companies/options',
    operationId: 'getCompanyOptions',
    access: 'user',
    responses: { 200: defineJsonResponse(CompanyOptionsSchema) },
  }),
  c => c.json({ currencies: CURRENCIES, timeZones: listTimeZones() }, 200),
);
