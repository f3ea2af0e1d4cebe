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
  CreateFormSubmissionInputSchema,
  FormSubmissionDetailSchema,
  FormSubmissionPageSchema,
  NumberAnswerSchema,
  TextAnswerSchema,
} from './forms.schemas.ts';
import { createSubmission, getSubmission, listSubmissions } from './formSubmissions.service.ts';

export const formSubmissionRoutes = createRouter();

// FormValues refers to these two by name.
formSubmissionRoutes.openAPIRegistry.register('FormTextAnswer', TextAnswerSchema);
formSubmissionRoutes.openAPIRegistry.register('FormNumberAnswer', NumberAnswerSchema);

formSubmissionRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/forms/templates/{id}/submissions',
    operationId: 'listFormSubmissions',
    tags: ['Forms'],
    access: 'member',
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: { 200: defineJsonResponse(FormSubmissionPageSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listSubmissions(c.var.member, id, c.req.valid('query')), 200);
  },
);

formSubmissionRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/forms/templates/{id}/submissions',
    operationId: 'createFormSubmission',
    tags: ['Forms'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(CreateFormSubmissionInputSchema) },
    responses: defineCreateResponses(FormSubmissionDetailSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { record, isReplay } = await createSubmission(c.var.member, id, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

formSubmissionRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/forms/submissions/{id}',
    operationId: 'getFormSubmission',
    tags: ['Forms'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(FormSubmissionDetailSchema) },
  }),
  async c => c.json(await getSubmission(c.var.member, c.req.valid('param').id), 200),
);
