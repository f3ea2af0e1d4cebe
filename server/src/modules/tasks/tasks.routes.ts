import { PageQuerySchema } from '../../http/pagination.ts';
import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { createTaskComment, listTaskComments } from './taskComments.service.ts';
import {
  CreateTaskCommentInputSchema,
  CreateTaskInputSchema,
  TaskCommentPageSchema,
  TaskCommentResultSchema,
  TaskPageSchema,
  TaskQuerySchema,
  TaskSchema,
  UpdateTaskInputSchema,
} from './tasks.schemas.ts';
import { createTask, findTaskPage, getTask, updateTask } from './tasks.service.ts';

export const taskRoutes = createRouter();

taskRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/tasks',
    operationId: 'listTasks',
    tags: ['Tasks'],
    access: 'member',
    request: { query: TaskQuerySchema },
    responses: { 200: defineJsonResponse(TaskPageSchema) },
  }),
  async c => c.json(await findTaskPage(c.var.member, c.req.valid('query')), 200),
);

taskRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    tags: ['Tasks'],
    access: 'member',
    request: { body: defineJsonBody(CreateTaskInputSchema) },
    responses: defineCreateResponses(TaskSchema),
  }),
  async c => {
    const { record, isReplay } = await createTask(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

taskRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/tasks/{id}',
    operationId: 'getTask',
    tags: ['Tasks'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(TaskSchema) },
  }),
  async c => c.json(await getTask(c.var.member, c.req.valid('param').id), 200),
);

taskRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/tasks/{id}',
    operationId: 'updateTask',
    tags: ['Tasks'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(UpdateTaskInputSchema) },
    responses: { 200: defineJsonResponse(TaskSchema) },
  }),
  async c => {
    const { record } = await updateTask(c.var.member, c.req.valid('param').id, c.req.valid('json'));
    return c.json(record, 200);
  },
);

taskRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/tasks/{id}/comments',
    operationId: 'listTaskComments',
    tags: ['Tasks'],
    access: 'member',
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: { 200: defineJsonResponse(TaskCommentPageSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listTaskComments(c.var.member, id, c.req.valid('query')), 200);
  },
);

taskRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/comments',
    operationId: 'createTaskComment',
    tags: ['Tasks'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(CreateTaskCommentInputSchema) },
    responses: defineCreateResponses(TaskCommentResultSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { record, isReplay } = await createTaskComment(c.var.member, id, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);
