import { PageQuerySchema } from '../../http/pagination.ts';
import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  AttachmentParamsSchema,
  AttachmentTargetParamsSchema,
  DocumentPageSchema,
  DocumentUsagePageSchema,
} from './archive.schemas.ts';
import {
  attachDocument,
  detachDocument,
  listAttachments,
  listDocumentUsages,
} from './attachments.service.ts';

export const attachmentRoutes = createRouter();

attachmentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/attachments/{recordType}/{recordId}',
    operationId: 'listAttachments',
    tags: ['Archive'],
    access: 'member',
    request: { params: AttachmentTargetParamsSchema, query: PageQuerySchema },
    responses: { 200: defineJsonResponse(DocumentPageSchema) },
  }),
  async c =>
    c.json(await listAttachments(c.var.member, c.req.valid('param'), c.req.valid('query')), 200),
);

attachmentRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/attachments/{recordType}/{recordId}/{documentId}',
    operationId: 'attachDocument',
    tags: ['Archive'],
    access: 'member',
    request: { params: AttachmentParamsSchema },
    responses: { 204: { description: 'Attached' } },
  }),
  async c => {
    await attachDocument(c.var.member, c.req.valid('param'));
    return c.body(null, 204);
  },
);

attachmentRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/attachments/{recordType}/{recordId}/{documentId}',
    operationId: 'detachDocument',
    tags: ['Archive'],
    access: 'member',
    request: { params: AttachmentParamsSchema },
    responses: { 204: { description: 'Detached. The document stays in the archive.' } },
  }),
  async c => {
    await detachDocument(c.var.member, c.req.valid('param'));
    return c.body(null, 204);
  },
);

attachmentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/documents/{id}/usages',
    operationId: 'listDocumentUsages',
    tags: ['Archive'],
    access: 'member',
    request: { params: IdParamsSchema, query: PageQuerySchema },
    responses: { 200: defineJsonResponse(DocumentUsagePageSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listDocumentUsages(c.var.member, id, c.req.valid('query')), 200);
  },
);
