import { PageQuerySchema } from '../../http/pagination.ts';
import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  CreateStockItemInputSchema,
  CreateStockMovementInputSchema,
  StockItemPageSchema,
  StockItemQuerySchema,
  StockItemSchema,
  StockMovementPageSchema,
  StockMovementResultSchema,
  UpdateStockItemInputSchema,
} from './stock.schemas.ts';
import {
  createStockItem,
  createStockMovement,
  findItemPage,
  getStockItem,
  listStockMovements,
  updateStockItem,
} from './stock.service.ts';

export const stockRoutes = createRouter();

stockRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/stock/items',
    operationId: 'listStockItems',
    tags: ['Stock'],
    access: 'member',
    request: { query: StockItemQuerySchema },
    responses: { 200: defineJsonResponse(StockItemPageSchema) },
  }),
  async c => c.json(await findItemPage(c.var.member, c.req.valid('query')), 200),
);

stockRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/stock/items',
    operationId: 'createStockItem',
    tags: ['Stock'],
    access: 'member',
    request: { body: defineJsonBody(CreateStockItemInputSchema) },
    responses: defineCreateResponses(StockItemSchema),
  }),
  async c => {
    const { record, isReplay } = await createStockItem(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

stockRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/stock/items/{id}',
    operationId: 'getStockItem',
    tags: ['Stock'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(StockItemSchema) },
  }),
  async c => c.json(await getStockItem(c.var.member, c.req.valid('param').id), 200),
);

stockRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/stock/items/{id}',
    operationId: 'updateStockItem',
    tags: ['Stock'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(UpdateStockItemInputSchema) },
    responses: { 200: defineJsonResponse(StockItemSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { record } = await updateStockItem(c.var.member, id, c.req.valid('json'));
    return c.json(record, 200);
  },
);

stockRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/stock/items/{id}/movements',
    operationId: 'listStockMovements',
    tags: ['Stock'],
    access: 'member',
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: { 200: defineJsonResponse(StockMovementPageSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listStockMovements(c.var.member, id, c.req.valid('query')), 200);
  },
);

stockRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/stock/items/{id}/movements',
    operationId: 'createStockMovement',
    tags: ['Stock'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(CreateStockMovementInputSchema) },
    responses: defineCreateResponses(StockMovementResultSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { record, isReplay } = await createStockMovement(c.var.member, id, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);
