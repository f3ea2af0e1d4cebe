import { PageQuerySchema } from '../../http/pagination.ts';
import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { FileRefParamsSchema } from '../files/files.schemas.ts';
import {
  CreateDocumentInputSchema,
  DocumentDetailSchema,
  DocumentPageSchema,
  DocumentQuerySchema,
  DocumentSchema,
  FolderPageSchema,
  TagListSchema,
  UpdateDocumentInputSchema,
} from './archive.schemas.ts';
import {
  createDocument,
  deleteDocumentFile,
  getDocumentDetail,
  listDocuments,
  updateDocument,
} from './archive.service.ts';
import { attachmentRoutes } from './attachments.routes.ts';
import { findFolderPage, findFrequentTags } from './documentGroups.queries.ts';

export const archiveRoutes = createRouter();

archiveRoutes.route('/', attachmentRoutes);

archiveRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/documents',
    operationId: 'listDocuments',
    tags: ['Archive'],
    access: 'member',
    request: { query: DocumentQuerySchema },
    responses: { 200: defineJsonResponse(DocumentPageSchema) },
  }),
  async c => c.json(await listDocuments(c.var.member, c.req.valid('query')), 200),
);

archiveRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/archive/documents',
    operationId: 'createDocument',
    tags: ['Archive'],
    access: 'member',
    request: { body: defineJsonBody(CreateDocumentInputSchema) },
    responses: defineCreateResponses(DocumentSchema),
  }),
  async c => {
    const { record, isReplay } = await createDocument(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

archiveRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/documents/{id}',
    operationId: 'getDocument',
    tags: ['Archive'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(DocumentDetailSchema) },
  }),
  async c => c.json(await getDocumentDetail(c.var.member, c.req.valid('param').id), 200),
);

archiveRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/archive/documents/{id}',
    operationId: 'updateDocument',
    tags: ['Archive'],
    access: 'member',
    request: { params: IdParamsSchema, body: defineJsonBody(UpdateDocumentInputSchema) },
    responses: { 200: defineJsonResponse(DocumentSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await updateDocument(c.var.member, id, c.req.valid('json')), 200);
  },
);

archiveRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/archive/files/{fileRef}',
    operationId: 'deleteDocumentFile',
    tags: ['Archive'],
    access: 'member',
    request: { params: FileRefParamsSchema },
    responses: { 204: { description: 'The file, its document and its attachments are deleted' } },
  }),
  async c => {
    await deleteDocumentFile(c.var.member, c.req.valid('param').fileRef);
    return c.body(null, 204);
  },
);

archiveRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/folders',
    operationId: 'listFolders',
    tags: ['Archive'],
    access: 'member',
    request: { query: PageQuerySchema },
    responses: { 200: defineJsonResponse(FolderPageSchema) },
  }),
  async c => c.json(await findFolderPage(c.var.member, c.req.valid('query')), 200),
);

archiveRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/tags',
    operationId: 'listTags',
    tags: ['Archive'],
    access: 'member',
    responses: {
      200: defineJsonResponse(TagListSchema, 'The tags that the newest documents use most'),
    },
  }),
  async c => c.json({ items: await findFrequentTags(c.var.member) }, 200),
);
