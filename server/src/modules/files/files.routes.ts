import { createFileResponse, defineFileResponse } from '../../http/fileResponse.ts';
import { defineMultipartBody } from '../../http/multipart.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { getFileDownload, getThumbnailDownload } from './downloads.service.ts';
import { ACCEPTED_MIME_TYPES } from './files.rules.ts';
import {
  CombinePagesInputSchema,
  FileRefParamsSchema,
  UploadedFileSchema,
} from './files.schemas.ts';
import { combinePages, uploadFile } from './uploads.service.ts';

export const fileRoutes = createRouter();

fileRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/archive/uploads',
    operationId: 'uploadFile',
    tags: ['Files'],
    access: 'member',
    request: { body: defineMultipartBody() },
    responses: { 201: defineJsonResponse(UploadedFileSchema, 'Created') },
  }),
  async c => c.json(await uploadFile(c.var.member, c.env.incoming), 201),
);

fileRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/archive/uploads/combine',
    operationId: 'combinePages',
    tags: ['Files'],
    access: 'member',
    request: { body: defineJsonBody(CombinePagesInputSchema) },
    responses: { 201: defineJsonResponse(UploadedFileSchema, 'Created') },
  }),
  async c => c.json(await combinePages(c.var.member, c.req.valid('json').fileRefs), 201),
);

fileRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/files/{fileRef}',
    operationId: 'downloadFile',
    tags: ['Files'],
    access: 'member',
    request: { params: FileRefParamsSchema },
    responses: { 200: defineFileResponse(ACCEPTED_MIME_TYPES) },
  }),
  async c => createFileResponse(await getFileDownload(c.var.member, c.req.valid('param').fileRef)),
);

fileRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/archive/files/{fileRef}/thumbnail',
    operationId: 'downloadThumbnail',
    tags: ['Files'],
    access: 'member',
    request: { params: FileRefParamsSchema },
    responses: { 200: defineFileResponse(['image/jpeg']) },
  }),
  async c =>
    createFileResponse(await getThumbnailDownload(c.var.member, c.req.valid('param').fileRef)),
);
