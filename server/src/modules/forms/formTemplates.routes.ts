import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  CreateFormTemplateInputSchema,
  FormTemplatePageSchema,
  FormTemplateQuerySchema,
  FormTemplateSchema,
  UpdateFormTemplateInputSchema,
} from './forms.schemas.ts';
import {
  createTemplate,
  discardDraft,
  getTemplate,
  listTemplates,
  publishTemplate,
  retireTemplate,
  updateTemplate,
} from './formTemplates.service.ts';

export const formTemplateRoutes = createRouter();

formTemplateRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/forms/templates',
    operationId: 'listFormTemplates',
    tags: ['Forms'],
    access: 'member',
    request: { query: FormTemplateQuerySchema },
    responses: { 200: defineJsonResponse(FormTemplatePageSchema) },
  }),
  async c => c.json(await listTemplates(c.var.member, c.req.valid('query')), 200),
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/forms/templates',
    operationId: 'createFormTemplate',
    tags: ['Forms'],
    access: 'admin',
    request: { body: defineJsonBody(CreateFormTemplateInputSchema) },
    responses: defineCreateResponses(FormTemplateSchema),
  }),
  async c => {
    const { record, isReplay } = await createTemplate(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/forms/templates/{id}',
    operationId: 'getFormTemplate',
    tags: ['Forms'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(FormTemplateSchema) },
  }),
  async c => c.json(await getTemplate(c.var.member, c.req.valid('param').id), 200),
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/forms/templates/{id}',
    operationId: 'updateFormTemplate',
    tags: ['Forms'],
    access: 'admin',
    description:
      'The name and the fields go into the draft. everyoneSeesSubmissions applies at once.',
    request: { params: IdParamsSchema, body: defineJsonBody(UpdateFormTemplateInputSchema) },
    responses: { 200: defineJsonResponse(FormTemplateSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await updateTemplate(c.var.member, id, c.req.valid('json')), 200);
  },
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/forms/templates/{id}/publish',
    operationId: 'publishFormTemplate',
    tags: ['Forms'],
    access: 'admin',
    description:
      'Freezes the draft. A retired template without a draft returns at its last version.',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(FormTemplateSchema) },
  }),
  async c => c.json(await publishTemplate(c.var.member, c.req.valid('param').id), 200),
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/forms/templates/{id}/retire',
    operationId: 'retireFormTemplate',
    tags: ['Forms'],
    access: 'admin',
    description: 'Withdraws the published version and discards the draft.',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(FormTemplateSchema) },
  }),
  async c => c.json(await retireTemplate(c.var.member, c.req.valid('param').id), 200),
);

formTemplateRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/forms/templates/{id}/draft',
    operationId: 'discardFormTemplateDraft',
    tags: ['Forms'],
    access: 'admin',
    description: 'A template that was never published is deleted with its draft.',
    request: { params: IdParamsSchema },
    responses: { 204: { description: 'Discarded' } },
  }),
  async c => {
    await discardDraft(c.var.member, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
