import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { ReauthenticationSchema } from '../auth/auth.schemas.ts';
import {
  CompanyOptionsSchema,
  CompanySchema,
  CreateCompanyInputSchema,
  UpdateCompanyInputSchema,
} from './company.schemas.ts';
import { createCompany, deleteCompany, updateCompany } from './company.service.ts';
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

companyRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/company',
    operationId: 'updateCompany',
    tags: ['Company', 'Leave'],
    access: 'admin',
    request: { body: defineJsonBody(UpdateCompanyInputSchema) },
    responses: { 200: defineJsonResponse(CompanySchema) },
  }),
  async c => c.json(await updateCompany(c.var.member, c.req.valid('json')), 200),
);

companyRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/company',
    operationId: 'deleteCompany',
    access: 'admin',
    request: { body: defineJsonBody(ReauthenticationSchema) },
    responses: { 204: { description: 'Deleted' } },
  }),
  async c => {
    await deleteCompany(c.var.member, c.req.valid('json'));
    return c.body(null, 204);
  },
);
