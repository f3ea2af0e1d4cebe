import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  CreateCurrentAccountInputSchema,
  CreateFinanceEntryInputSchema,
  CurrentAccountDetailSchema,
  CurrentAccountPageSchema,
  CurrentAccountQuerySchema,
  CurrentAccountSchema,
  FinanceEntryDetailSchema,
  FinanceInsightsSchema,
  StatementPageSchema,
  StatementQuerySchema,
  UpdateCurrentAccountInputSchema,
  VoidFinanceEntryInputSchema,
} from './finance.schemas.ts';
import {
  createCurrentAccount,
  createFinanceEntry,
  deleteCurrentAccount,
  getCurrentAccount,
  getFinanceEntry,
  getFinanceInsights,
  listCurrentAccounts,
  listStatementEntries,
  updateCurrentAccount,
  voidFinanceEntry,
} from './finance.service.ts';

export const financeRoutes = createRouter();

financeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/finance/accounts',
    operationId: 'listCurrentAccounts',
    tags: ['Finance'],
    access: 'finance',
    request: { query: CurrentAccountQuerySchema },
    responses: { 200: defineJsonResponse(CurrentAccountPageSchema) },
  }),
  async c => c.json(await listCurrentAccounts(c.var.member, c.req.valid('query')), 200),
);

financeRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/finance/accounts',
    operationId: 'createCurrentAccount',
    tags: ['Finance'],
    access: 'finance',
    request: { body: defineJsonBody(CreateCurrentAccountInputSchema) },
    responses: defineCreateResponses(CurrentAccountSchema),
  }),
  async c => {
    const { record, isReplay } = await createCurrentAccount(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/finance/accounts/{id}',
    operationId: 'getCurrentAccount',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(CurrentAccountDetailSchema) },
  }),
  async c => c.json(await getCurrentAccount(c.var.member, c.req.valid('param').id), 200),
);

financeRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/finance/accounts/{id}',
    operationId: 'updateCurrentAccount',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema, body: defineJsonBody(UpdateCurrentAccountInputSchema) },
    responses: { 200: defineJsonResponse(CurrentAccountSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await updateCurrentAccount(c.var.member, id, c.req.valid('json')), 200);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/finance/accounts/{id}',
    operationId: 'deleteCurrentAccount',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Deleted' } },
  }),
  async c => {
    await deleteCurrentAccount(c.var.member, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/finance/accounts/{id}/entries',
    operationId: 'listStatementEntries',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema, query: StatementQuerySchema },
    responses: { 200: defineJsonResponse(StatementPageSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listStatementEntries(c.var.member, id, c.req.valid('query')), 200);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/finance/accounts/{id}/entries',
    operationId: 'createFinanceEntry',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema, body: defineJsonBody(CreateFinanceEntryInputSchema) },
    responses: defineCreateResponses(FinanceEntryDetailSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { record, isReplay } = await createFinanceEntry(c.var.member, id, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/finance/entries/{id}',
    operationId: 'getFinanceEntry',
    tags: ['Finance'],
    access: 'finance',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(FinanceEntryDetailSchema) },
  }),
  async c => c.json(await getFinanceEntry(c.var.member, c.req.valid('param').id), 200),
);

financeRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/finance/entries/{id}/void',
    operationId: 'voidFinanceEntry',
    tags: ['Finance'],
    access: 'finance',
    request: {
      params: IdParamsSchema,
      body: { ...defineJsonBody(VoidFinanceEntryInputSchema), required: false },
    },
    responses: { 200: defineJsonResponse(FinanceEntryDetailSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await voidFinanceEntry(c.var.member, id, c.req.valid('json')), 200);
  },
);

financeRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/finance/insights',
    operationId: 'getFinanceInsights',
    tags: ['Finance'],
    access: 'finance',
    responses: { 200: defineJsonResponse(FinanceInsightsSchema) },
  }),
  async c => c.json(await getFinanceInsights(c.var.member), 200),
);
